// Compares rendered PDFs with the PDFs that Visio exported from the same drawings. docs/rendering.md defines the scores.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '../src/utils/errors';
import { resolveCallerPath } from './engine/resolveCallerPath';
import {
  getMeanScore,
  scoreDrawings,
  type DrawingScore,
  type ReferenceDrawing,
  type Score,
} from './fidelity/scoreDrawings';

const USAGE = `Usage: npm run fidelity -- <directory of rendered PDFs> --manifest <file>
         [--only <regular expression>] [--diff-directory <directory>] [--json <file>]`;

async function main(): Promise<void> {
  const stringOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    options: { manifest: stringOption, only: stringOption, 'diff-directory': stringOption, json: stringOption },
    allowPositionals: true,
  });
  if (values.manifest === undefined || positionals.length !== 1) throw new Error(USAGE);

  const manifestPath = resolveCallerPath(values.manifest);
  const manifest: ReferenceDrawing[] = JSON.parse(await readFile(manifestPath, 'utf8'));
  const drawings = manifest.filter(({ file }) => new RegExp(values.only ?? '').test(file));
  const diffDirectory = values['diff-directory'] && resolveCallerPath(values['diff-directory']);
  if (diffDirectory) await mkdir(diffDirectory, { recursive: true });
  const scores = await scoreDrawings(drawings, {
    referenceDirectory: path.dirname(manifestPath),
    renderedDirectory: resolveCallerPath(positionals[0]),
    diffDirectory,
  });

  printScores(scores);
  if (values.json !== undefined) await writeFile(resolveCallerPath(values.json), formatJson(scores));
}

function printScores(scores: readonly DrawingScore[]): void {
  for (const score of scores.toSorted((a, b) => a.visualError - b.visualError)) {
    console.log(formatRow(score.file, score), score.failure ?? '');
  }
  for (const extension of new Set(scores.map(score => path.extname(score.file)))) {
    console.log(formatRow(`Mean of ${extension}`, getMeanScore(scores, extension)));
  }
}

function formatRow(label: string, { visualError, textError }: Score): string {
  return `${label.padEnd(40)} visual ${formatPercent(visualError)}   text ${formatPercent(textError)}`;
}

function formatPercent(error: number | null): string {
  return (error === null ? '-' : `${(error * 100).toFixed(1)}%`).padStart(6);
}

function formatJson(scores: readonly DrawingScore[]): string {
  const roundErrors = (_key: string, value: unknown): unknown =>
    typeof value === 'number' ? Number(value.toFixed(4)) : value;
  return `${JSON.stringify(scores, roundErrors)}\n`;
}

main().catch(error => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
