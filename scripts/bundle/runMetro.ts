import { execFileSync } from 'node:child_process';

/** Writes `index.bundle` and `index.map` with the options of a native release build. */
export function runMetro(entryFile: string, platform: string, outputDirectory: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': entryFile,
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
