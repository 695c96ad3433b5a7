// Builds the release bundles of both platforms with the steps of the native builds: Metro, then hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { findForbiddenSources } from './bundle/findForbiddenSources';
import { runMetro } from './bundle/runMetro';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function rejectForbiddenSources(outputDirectory: string): void {
  const { sources } = JSON.parse(readFileSync(`${outputDirectory}/index.map`, 'utf8')) as { sources: string[] };
  const forbiddenSources = findForbiddenSources(sources, process.cwd());
  if (forbiddenSources.length > 0) {
    throw new Error(`${outputDirectory}/index.bundle contains development code: ${forbiddenSources.join(', ')}`);
  }
}

function compileBytecode(outputDirectory: string): void {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, `${outputDirectory}/index.bundle`], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = `out/bundle/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runMetro('index.js', platform, outputDirectory);
  rejectForbiddenSources(outputDirectory);
  compileBytecode(outputDirectory);
}
