import {
  getMeanScore,
  scoreDrawings,
  type DrawingScore,
  type ReferenceDrawing,
} from '../../scripts/fidelity/scoreDrawings';
import { getCorpusPath, getOutputPath, readManifest } from './corpus';
import recordedScores from './fidelityScores.json';

// Poppler versions rasterize thin lines slightly differently.
const FILE_TOLERANCE = 0.01;
const MEAN_TOLERANCE = 0.002;

let scores: DrawingScore[];

beforeAll(async () => {
  scores = await scoreDrawings(readManifest<ReferenceDrawing>('reference'), {
    referenceDirectory: getCorpusPath('reference'),
    renderedDirectory: getOutputPath('reference'),
  });
});

it('has a recorded score for every reference drawing', () => {
  expect(recordedScores.map(score => score.file)).toEqual(scores.map(score => score.file));
});

it.each(recordedScores)('draws $file as well as recorded', recordedScore => {
  const score = scores.find(({ file }) => file === recordedScore.file);

  expect(score.failure).toBeUndefined();
  expect(score.visualError).toBeLessThanOrEqual(recordedScore.visualError + FILE_TOLERANCE);
  expect(score.textError ?? 0).toBeLessThanOrEqual((recordedScore.textError ?? 0) + FILE_TOLERANCE);
});

it.each(['.vsdx', '.vsd'])('keeps the mean errors of %s files', extension => {
  const mean = getMeanScore(scores, extension);
  const recordedMean = getMeanScore(recordedScores, extension);

  expect(mean.visualError).toBeLessThanOrEqual(recordedMean.visualError + MEAN_TOLERANCE);
  expect(mean.textError).toBeLessThanOrEqual(recordedMean.textError + MEAN_TOLERANCE);
});
