import type { RenderWarning } from '../graphics/RenderWarning';

export interface PageResult {
  renderStatus: 'ok' | 'failed';
  warnings: readonly RenderWarning[];
}

/** Returns a document's status once all of its pages have been rendered. */
export function getParseStatus(pageResults: readonly PageResult[]): 'ok' | 'partial' | 'failed' {
  if (pageResults.every(page => page.renderStatus === 'failed')) return 'failed';
  return pageResults.some(page => page.renderStatus === 'failed' || page.warnings.length > 0) ? 'partial' : 'ok';
}
