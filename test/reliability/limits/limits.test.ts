import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import fileProblems from '../../../src/screens/locales/en/fileProblems.json';
import { DIAGRAM_CASES, PICTURE_CASES, RECURSIVE_CASES } from './limitCases';

const MAX_HEAP_MEGABYTES = 400;
/** Includes the buffers outside the heap, and Node itself. */
const MAX_PROCESS_MEGABYTES = 1200;
/** For all files of one format, on a busy machine. Without its limit, a single case would take longer. */
const TIMEOUT_MS = 180_000;

/** Renders the files of `fileBuilders` in a child process with a capped heap and a timeout. */
async function renderInChildProcess(format: string, fileBuilders: (() => Uint8Array)[]) {
  const directory = await mkdtemp(path.join(tmpdir(), 'foldout-limits-'));
  try {
    const filePaths = fileBuilders.map((_builder, index) => path.join(directory, `${index}.${format}`));
    for (const [index, filePath] of filePaths.entries()) await writeFile(filePath, fileBuilders[index]());
    const nodeOptions = [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--import=tsx'];
    const command = [...nodeOptions, path.join(__dirname, 'renderFiles.ts'), ...filePaths];
    const { stdout } = await promisify(execFile)(process.execPath, command, { timeout: TIMEOUT_MS });
    const lines = stdout.split('\n');
    return new Map(fileBuilders.map((builder, index) => [builder, JSON.parse(lines[index])]));
  } finally {
    await rm(directory, { recursive: true });
  }
}

describe.each(['vsdx', 'vdx', 'vsd'])('a .%s', format => {
  const selectCases = cases => cases.filter(testCase => format in testCase.at(-1));
  let reportsByBuilder;

  beforeAll(async () => {
    const cases = selectCases([...RECURSIVE_CASES, ...PICTURE_CASES, ...DIAGRAM_CASES]);
    reportsByBuilder = await renderInChildProcess(
      format,
      cases.map(testCase => testCase.at(-1)[format]),
    );
  }, 2 * TIMEOUT_MS);

  it.each(selectCases(DIAGRAM_CASES))('with %s fails with the message for %s', (_description, limitName, builders) => {
    expect(reportsByBuilder.get(builders[format])).toMatchObject({
      parseStatus: 'failed',
      parseError: fileProblems[limitName],
    });
  });

  it.each(selectCases(PICTURE_CASES))('with %s opens with a warning for %s', (_description, limitName, builders) => {
    expect(reportsByBuilder.get(builders[format]).warnings).toMatchObject([
      { type: 'oversizedImage', detail: limitName },
    ]);
  });

  it.each(selectCases(RECURSIVE_CASES))('with %s opens', (_description, builders) => {
    expect(reportsByBuilder.get(builders[format])).toMatchObject({ parseStatus: 'ok', parseError: null, warnings: [] });
  });

  it('stays under the memory cap in every case', () => {
    const peaks = Array.from(reportsByBuilder.values(), ({ peakMegabytes }) => peakMegabytes);

    expect(Math.max(...peaks)).toBeLessThan(MAX_PROCESS_MEGABYTES);
  });
});
