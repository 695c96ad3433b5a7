import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '../src/utils/errors';
import { createNodeEnvironment } from './engine/createNodeEnvironment';
import { renderFile } from './engine/renderFile';
import { resolveCallerPath } from './engine/resolveCallerPath';

const USAGE = 'Usage: npm run render -- <file>... --output-directory <directory>';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'output-directory': { type: 'string' } },
    allowPositionals: true,
  });
  if (values['output-directory'] === undefined || positionals.length === 0) throw new Error(USAGE);

  const outputDirectory = resolveCallerPath(values['output-directory']);
  await mkdir(outputDirectory, { recursive: true });
  const environment = createNodeEnvironment();
  for (const filePath of positionals.map(resolveCallerPath)) {
    try {
      const { parseStatus, pages, warnings } = await renderFile(filePath, outputDirectory, environment);
      console.log(`${path.basename(filePath)}: ${parseStatus}, ${pages.length} pages, ${warnings.length} warnings`);
    } catch (error) {
      console.error(`${filePath}:`, error);
      process.exitCode = 1;
    }
  }
}

main().catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
