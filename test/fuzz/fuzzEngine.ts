import fc from 'fast-check';
import { convertToPdf } from '../../src/utils/pdf/convertToPdf';
import { DEFAULT_CONVERT_SETTINGS } from '../../src/utils/pdf/convertSettings';
import { writeSvg } from '../../src/utils/svg/writeSvg';
import type { Diagram, DiagramFormat } from '../../src/utils/visio/Diagram';
import { getFileProblem } from '../../src/utils/visio/fileProblem';
import { identifyFile } from '../../src/utils/visio/identifyFile';
import { openDiagram } from '../../src/utils/visio/openDiagram';
import { testTimeSlicer } from '../builders/testTimeSlicer';
import { testEnvironment } from '../builders/vsdx/openTestDiagram';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 50);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const SWALLOWED_DEFECT_PATTERN = /\b(Type|Range)Error\b/;
/** The first test of a file also loads the engine, which Jest may have to transform. */
const TIMEOUT_PER_RUN_MS = 5000;

jest.setTimeout(RUN_COUNT * TIMEOUT_PER_RUN_MS);

/** Draws, indexes and converts each generated file. Fails unless every step gives a finite result or a typed error. */
export async function fuzzEngine<Input>(
  format: DiagramFormat,
  inputs: fc.Arbitrary<Input>,
  buildFile: (input: Input) => Uint8Array,
) {
  const onPageDrawn = jest.fn();
  const property = fc.asyncProperty(inputs, input =>
    processFile(buildFile(input), format, onPageDrawn).catch(rethrowUntypedError),
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  // Inputs that the readers always refuse would test nothing after them.
  expect(onPageDrawn).toHaveBeenCalled();
}

async function processFile(bytes: Uint8Array, format: DiagramFormat, onPageDrawn: () => void) {
  await identifyFile(`mutated.${format}`, bytes);
  const diagram = await openDiagram(bytes, format, testEnvironment);
  const pageIndexes = [...diagram.pages.keys()];
  for (const pageIndex of pageIndexes) await processPage(diagram, pageIndex).then(onPageDrawn, rethrowUntypedError);
  const request = { pageIndexes, settings: DEFAULT_CONVERT_SETTINGS, title: 'Mutated', failedPageText: 'Failed' };
  await convertToPdf(
    diagram,
    { ...request, onPageError: (_index, error) => rethrowUntypedError(error) },
    testEnvironment,
  );
  await diagram.loadComments();
}

async function processPage(diagram: Diagram, pageIndex: number) {
  const page = await diagram.buildDisplayList(pageIndex, { target: 'screen' });
  expect(page.warnings.filter(({ detail }) => SWALLOWED_DEFECT_PATTERN.test(detail))).toEqual([]);
  expect(listNonFiniteKeys([page, await diagram.indexPage(pageIndex)])).toEqual([]);
  await writeSvg(page.displayList, { ...testEnvironment, timeSlicer: testTimeSlicer });
}

function rethrowUntypedError(error: unknown) {
  if (getFileProblem(error) === 'unexpectedError') throw error;
}

function listNonFiniteKeys(value: unknown) {
  const keys: string[] = [];
  JSON.stringify(value, (key, entry) => {
    if (typeof entry === 'number' && !Number.isFinite(entry)) keys.push(key);
    return key === 'font' || key === 'image' ? undefined : entry;
  });
  return keys;
}
