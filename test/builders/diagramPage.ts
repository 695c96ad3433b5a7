import type { DiagramPage } from '../../src/store/database/pageRepository';

/** Returns stored pages of 11 by 8.5 inches that were drawn without a warning, with `overrides` applied. */
export function buildDiagramPages(...overrides: Partial<DiagramPage>[]): DiagramPage[] {
  return overrides.map((fields, pageIndex) => ({
    documentId: 'diagram',
    pageIndex,
    name: `Page-${pageIndex + 1}`,
    widthIn: 11,
    heightIn: 8.5,
    renderStatus: 'ok',
    rendererVersion: 1,
    svgPath: null,
    problem: null,
    warnings: [],
    layers: [],
    ...fields,
  }));
}
