import type { RenderWarning } from '../../utils/graphics/RenderWarning';
import type { DiagramPage } from '../database/pageRepository';

type ProblemType = RenderWarning['type'] | 'failedPage';

const SEVERITIES: Record<ProblemType, number> = {
  failedPage: 10,
  damagedContent: 9,
  oversizedImage: 8,
  offPageContent: 7,
  undrawableShape: 6,
  undrawableImage: 5,
  missingGlyph: 4,
  approximatedShape: 3,
  unknownFont: 2,
  omittedEffect: 1,
};

export interface RenderProblem {
  type: ProblemType;
  /** Identifies each affected page or shape. For fonts, characters and limits, these are their names. */
  subjects: string[];
}

function getSubject({ type, detail, shapeId }: RenderWarning, pageIndex: number): string {
  if (type === 'unknownFont' || type === 'missingGlyph' || type === 'oversizedImage') return detail;
  return shapeId === undefined ? `page ${pageIndex}` : `page ${pageIndex} shape ${shapeId}`;
}

/** Returns what makes a diagram `partial`, the most serious first. A subject with several warnings counts once. */
export function summarizeRenderProblems(pages: readonly DiagramPage[]): RenderProblem[] {
  const subjectsByType = new Map<ProblemType, Set<string>>();
  function addSubject(type: ProblemType, subject: string): void {
    subjectsByType.set(type, (subjectsByType.get(type) ?? new Set<string>()).add(subject));
  }

  for (const { pageIndex, renderStatus, warnings } of pages) {
    if (renderStatus === 'failed') addSubject('failedPage', `page ${pageIndex}`);
    for (const warning of warnings) addSubject(warning.type, getSubject(warning, pageIndex));
  }
  const problems = Array.from(subjectsByType, ([type, subjects]) => ({ type, subjects: [...subjects] }));
  return problems.sort((a, b) => SEVERITIES[b.type] - SEVERITIES[a.type]);
}
