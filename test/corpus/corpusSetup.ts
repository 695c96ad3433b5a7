import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { getCorpusPath, getOutputPath, readManifest, type Collection } from './corpus';

const PROCESS_COUNT = Math.min(4, availableParallelism());

/** Renders the corpus once for all test files. `CORPUS_REUSE_OUTPUT=1` keeps the output of the last run instead. */
export default async function renderCorpus(): Promise<void> {
  if (process.env.CORPUS_REUSE_OUTPUT === '1') return;
  await renderCollection('diagrams');
  await renderCollection('reference');
}

async function renderCollection(collection: Collection): Promise<void> {
  // Sorting by size gives the processes similar shares of the work.
  const filePaths = readManifest(collection)
    .map(({ file }) => getCorpusPath(collection, file))
    .sort((a, b) => statSync(b).size - statSync(a).size);
  const batches = Array.from({ length: PROCESS_COUNT }, (_batch, batchIndex) =>
    filePaths.filter((_filePath, fileIndex) => fileIndex % PROCESS_COUNT === batchIndex),
  );
  rmSync(getOutputPath(collection), { recursive: true, force: true });
  await Promise.all(batches.map(batch => runRenderScript(batch, getOutputPath(collection))));
}

/** Ignores the exit code: a file that the script could not finish has no report, which fails that file's tests. */
async function runRenderScript(filePaths: string[], outputDirectory: string): Promise<void> {
  const nodeArguments = ['--import', 'tsx', 'scripts/render.ts', ...filePaths, '--output-directory', outputDirectory];
  const cwd = path.resolve(__dirname, '../..');
  await once(spawn(process.execPath, nodeArguments, { cwd, stdio: ['ignore', 'ignore', 'inherit'] }), 'close');
}
