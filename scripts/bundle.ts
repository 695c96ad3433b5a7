// Builds the release bundles of both platforms with the steps of the native builds: Metro, then hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { findForbiddenSources } from './bundle/findForbiddenSources';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runMetro(platform: string, outputDirectory: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--max-workers': '2',
    '--bundle-output': `${outputDirectory}/index.bundle`,
    '--sourcemap-output': `${outputDirectory}/index.map`,
    '--assets-dest': outputDirectory,
  };
  const cliArguments = ['node_modules/react-native/cli.js', 'bundle', ...Object.entries(options).flat()];
  execFileSync(process.execPath, cliArguments, { stdio: 'inherit' });
}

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
  runMetro(platform, outputDirectory);
  rejectForbiddenSources(outputDirectory);
  compileBytecode(outputDirectory);
}
