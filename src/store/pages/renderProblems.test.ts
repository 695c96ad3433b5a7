import { buildDiagramPages } from '../../../test/builders/diagramPage';
import type { RenderWarning } from '../../utils/graphics/RenderWarning';
import { summarizeRenderProblems } from './renderProblems';

const FONT_WARNING: RenderWarning = { type: 'unknownFont', detail: 'Frutiger' };
const SHAPE_WARNING: RenderWarning = { type: 'undrawableShape', detail: 'geometry', shapeId: 7 };

it('counts a font once for the whole diagram', () => {
  const pages = buildDiagramPages({ warnings: [FONT_WARNING] }, { warnings: [FONT_WARNING] });

  expect(summarizeRenderProblems(pages)).toEqual([{ type: 'unknownFont', subjects: ['Frutiger'] }]);
});

it('counts a shape with two warnings once', () => {
  const pages = buildDiagramPages({ warnings: [SHAPE_WARNING, { ...SHAPE_WARNING, detail: 'text' }] });

  expect(summarizeRenderProblems(pages)[0].subjects).toHaveLength(1);
});

it('counts shapes with the same id on two pages separately', () => {
  const pages = buildDiagramPages({ warnings: [SHAPE_WARNING] }, { warnings: [SHAPE_WARNING] });

  expect(summarizeRenderProblems(pages)[0].subjects).toHaveLength(2);
});

it('puts the most serious problem first', () => {
  const pages = buildDiagramPages({ warnings: [FONT_WARNING, SHAPE_WARNING] }, { renderStatus: 'failed' });

  expect(summarizeRenderProblems(pages).map(problem => problem.type)).toEqual([
    'failedPage',
    'undrawableShape',
    'unknownFont',
  ]);
});
