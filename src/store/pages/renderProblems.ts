import type { RenderWarning } from '../../utils/graphics/RenderWarning';
import type { DiagramPage } from '../database/pageRepository';

/** The most serious first. */
const PROBLEM_TYPES = [
  'failedPage',
  'damagedContent',
  'offPageContent',
  'undrawableShape',
  'undrawableImage',
  'missingGlyph',
  'unknownFont',
  'omittedEffect',
] as const;

export interface RenderProblem {
  type: (typeof PROBLEM_TYPES)[number];
  /** Identifies each affected page or shape. For fonts and characters, these are their names. */
  subjects: string[];
}

type RenderedPage = Pick<DiagramPage, 'pageIndex' | 'renderStatus' | 'warnings'>;

function getSubject({ type, detail, shapeId }: RenderWarning, pageIndex: number): string {
  if (type === 'unknownFont' || type === 'missingGlyph') return detail;
  return shapeId === undefined ? `page ${pageIndex}` : `page ${pageIndex} shape ${shapeId}`;
}

function listSubjects({ pageIndex, renderStatus, warnings }: RenderedPage, type: RenderProblem['type']): string[] {
  if (type === 'failedPage') return renderStatus === 'failed' ? [`page ${pageIndex}`] : [];
  return warnings.filter(warning => warning.type === type).map(warning => getSubject(warning, pageIndex));
}

/** Returns what makes a diagram `partial`. A shape, font or character with several warnings counts once. */
export function summarizeRenderProblems(pages: readonly RenderedPage[]): RenderProblem[] {
  return PROBLEM_TYPES.map(type => ({
    type,
    subjects: [...new Set(pages.flatMap(page => listSubjects(page, type)))],
  })).filter(problem => problem.subjects.length > 0);
}
