import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import fileProblems from '../../src/screens/locales/en/fileProblems.json';
import { getErrorMessage } from '../../src/utils/errors';
import type { RenderWarning } from '../../src/utils/graphics/RenderWarning';
import { DEFAULT_CONVERT_SETTINGS } from '../../src/utils/pdf/convertSettings';
import { convertToPdf } from '../../src/utils/pdf/convertToPdf';
import { writeSvg } from '../../src/utils/svg/writeSvg';
import { TimeSlicer } from '../../src/utils/tasks/TimeSlicer';
import type { Diagram, DiagramFormat, EngineEnvironment, PageSummary } from '../../src/utils/visio/Diagram';
import { getFileProblem } from '../../src/utils/visio/fileProblem';
import { identifyFile, type FileIdentity } from '../../src/utils/visio/identifyFile';
import { openDiagram } from '../../src/utils/visio/openDiagram';
import { getParseStatus, type PageResult } from '../../src/utils/visio/parseStatus';

export interface RenderReport {
  parseStatus: 'ok' | 'partial' | 'failed' | 'unsupported' | 'rejected';
  parseError: string | null;
  visioVersion: string | null;
  warnings: (RenderWarning & { pageNumber: number })[];
  pages: (PageSummary & Pick<PageResult, 'renderStatus'>)[];
}

interface RenderJob {
  filePath: string;
  /** The path of every output file, without its extensions. */
  outputPathPrefix: string;
  environment: EngineEnvironment;
}

const FAILED_PAGE_TEXT = "This page couldn't be drawn.";

/** Writes `<name>.json`, and for a diagram that opens also `<name>.pdf` and `<name>.page-<n>.svg`. */
export async function renderFile(
  filePath: string,
  outputDirectory: string,
  environment: EngineEnvironment,
): Promise<RenderReport> {
  const job = { filePath, outputPathPrefix: path.join(outputDirectory, path.parse(filePath).name), environment };
  const report = await identifyAndRender(job);
  await writeFile(`${job.outputPathPrefix}.json`, `${JSON.stringify(report, null, 2)}\n`);
  return report;
}

async function identifyAndRender(job: RenderJob): Promise<RenderReport> {
  // A plain Uint8Array, as in the app: Buffer overrides some of its methods.
  const bytes = new Uint8Array(await readFile(job.filePath));
  const identity = await identifyFile(path.basename(job.filePath), bytes);
  if (identity.status === 'rejected') return createEmptyReport('rejected', describeRejection(identity));
  if (identity.kind === 'pdf') return createEmptyReport('rejected', fileProblems.invalidDiagram);
  if (identity.status === 'accepted') return renderDiagram(bytes, identity.kind, job);

  const { problem, visioVersion } = identity;
  const report = { ...createEmptyReport('unsupported', fileProblems[problem]), visioVersion };
  if (problem !== 'visio2013') return report;
  // Later editions write the same format, so these files are still drawn for scoring.
  const { warnings, pages } = await renderDiagram(bytes, identity.kind, job);
  return { ...report, warnings, pages };
}

async function renderDiagram(bytes: Uint8Array, format: DiagramFormat, job: RenderJob): Promise<RenderReport> {
  let diagram: Diagram;
  try {
    diagram = await openDiagram(bytes, format, job.environment);
  } catch (error) {
    return createEmptyReport('failed', reportError(job.filePath, error));
  }

  const pageIndexes = [...diagram.pages.keys()];
  const pageResults: (PageResult & { errorText?: string })[] = [];
  for (const pageIndex of pageIndexes) pageResults.push(await writePageSvg(diagram, pageIndex, job));

  const parseStatus = getParseStatus(pageResults);
  if (parseStatus !== 'failed') {
    const title = path.basename(job.outputPathPrefix);
    const request = { pageIndexes, settings: DEFAULT_CONVERT_SETTINGS, title, failedPageText: FAILED_PAGE_TEXT };
    await writeFile(`${job.outputPathPrefix}.pdf`, await convertToPdf(diagram, request, job.environment));
  }
  return {
    parseStatus,
    parseError: pageResults.find(result => result.errorText)?.errorText ?? null,
    visioVersion: diagram.visioVersion,
    warnings: pageResults.flatMap(({ warnings }, index) => warnings.map(item => ({ ...item, pageNumber: index + 1 }))),
    pages: diagram.pages.map((page, index) => ({ ...page, renderStatus: pageResults[index].renderStatus })),
  };
}

async function writePageSvg(
  diagram: Diagram,
  pageIndex: number,
  job: RenderJob,
): Promise<PageResult & { errorText?: string }> {
  try {
    const { displayList, warnings } = await diagram.buildDisplayList(pageIndex, { target: 'screen' });
    const { imageProcessor, yieldToEventLoop } = job.environment;
    const svg = await writeSvg(displayList, { imageProcessor, timeSlicer: new TimeSlicer(yieldToEventLoop) });
    await writeFile(`${job.outputPathPrefix}.page-${pageIndex + 1}.svg`, svg);
    return { renderStatus: 'ok', warnings };
  } catch (error) {
    const errorText = reportError(`${job.filePath}, page ${pageIndex + 1}`, error);
    return { renderStatus: 'failed', warnings: [], errorText };
  }
}

/** Prints the technical cause, and returns the text that the app would show. */
function reportError(source: string, error: unknown): string {
  const problem = getFileProblem(error);
  console.error(`${source}:`, problem === 'unexpectedError' ? error : getErrorMessage(error));
  return fileProblems[problem];
}

function describeRejection({ problem, detectedKind }: Extract<FileIdentity, { status: 'rejected' }>): string {
  if (detectedKind === undefined) return fileProblems[problem];
  return `${fileProblems[problem]}\n${fileProblems.detectedKind.replace('{{kind}}', detectedKind)}`;
}

function createEmptyReport(parseStatus: RenderReport['parseStatus'], parseError: string): RenderReport {
  return { parseStatus, parseError, visioVersion: null, warnings: [], pages: [] };
}
