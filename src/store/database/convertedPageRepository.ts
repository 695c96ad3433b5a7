import type { SqlDatabase, SqlStatement } from '../../api/device/SqlDatabase';
import type { PageLayout } from '../../utils/pdf/pageLayout';
import { buildInsert, buildSelectList } from './rowStatements';

/** Which diagram page a page of a converted PDF shows, and where on the paper. */
export interface PageOrigin extends Omit<PageLayout, 'paperSize'> {
  sourcePageIndex: number;
  /** The result of `getLayerKey` for the layers that were shown. */
  layerKey: string;
}

export interface ConvertedPage extends PageOrigin {
  /** The PDF. */
  documentId: string;
  pageIndex: number;
}

const CONVERTED_PAGE_SELECT_LIST = buildSelectList('converted_pages', [
  'documentId',
  'pageIndex',
  'sourcePageIndex',
  'layerKey',
  'scale',
  'offsetX',
  'offsetY',
] satisfies (keyof ConvertedPage)[]);

export function buildConvertedPageInsert(page: ConvertedPage): SqlStatement {
  return buildInsert('converted_pages', { ...page });
}

/** Returns the page that shows `sourcePageIndex` in the most recently updated PDF that has one. */
export async function findLatestConvertedPage(
  database: SqlDatabase,
  sourceDocumentId: string,
  sourcePageIndex: number,
): Promise<ConvertedPage | undefined> {
  const [page] = await database.execute<ConvertedPage>(
    `SELECT ${CONVERTED_PAGE_SELECT_LIST}
     FROM converted_pages JOIN documents ON documents.id = converted_pages.document_id
     WHERE source_document_id = ? AND source_page_index = ?
     ORDER BY updated_at DESC, documents.rowid DESC LIMIT 1`,
    [sourceDocumentId, sourcePageIndex],
  );
  return page;
}
