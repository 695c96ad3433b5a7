import type { StoragePath } from '../../api/device/FileSystem';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../api/device/SqlDatabase';
import type { RenderWarning } from '../../utils/graphics/RenderWarning';
import type { PageSummary } from '../../utils/visio/Diagram';
import type { FileProblem } from '../../utils/visio/fileProblem';
import type { PageLayer } from '../../utils/visio/inspect/PageIndex';
import { buildSelectList } from './rowStatements';

/** The outcome of drawing a page as the file stores it. */
interface RenderRecord {
  renderStatus: 'pending' | 'ok' | 'failed';
  rendererVersion: number | null;
  /** It is in the cache, so the file may be gone. */
  svgPath: StoragePath | null;
  problem: FileProblem | null;
  warnings: RenderWarning[];
  layers: PageLayer[];
}

export interface DiagramPage extends PageSummary, RenderRecord {
  documentId: string;
  pageIndex: number;
}

export interface PageRenderResult extends RenderRecord {
  /** Every label and data value of the page, one to a line. */
  text: string;
  searchText: string;
}

const PAGE_SELECT_LIST = buildSelectList('diagram_pages', [
  'documentId',
  'pageIndex',
  'name',
  'widthIn',
  'heightIn',
  'renderStatus',
  'rendererVersion',
  'svgPath',
  'problem',
  'warnings',
  'layers',
] satisfies (keyof DiagramPage)[]);

type PageRow = Omit<DiagramPage, 'warnings' | 'layers'> & { warnings: string; layers: string };

async function selectPages(database: SqlDatabase, condition: string, parameters: SqlValue[]): Promise<DiagramPage[]> {
  const rows = await database.execute<PageRow>(
    `SELECT ${PAGE_SELECT_LIST} FROM diagram_pages WHERE ${condition} ORDER BY page_index`,
    parameters,
  );
  return rows.map(row => ({ ...row, warnings: JSON.parse(row.warnings), layers: JSON.parse(row.layers) }));
}

export function listPages(database: SqlDatabase, documentId: string): Promise<DiagramPage[]> {
  return selectPages(database, 'document_id = ?', [documentId]);
}

export async function findPage(
  database: SqlDatabase,
  documentId: string,
  pageIndex: number,
): Promise<DiagramPage | undefined> {
  const [page] = await selectPages(database, 'document_id = ? AND page_index = ?', [documentId, pageIndex]);
  return page;
}

export async function getPage(database: SqlDatabase, documentId: string, pageIndex: number): Promise<DiagramPage> {
  const page = await findPage(database, documentId, pageIndex);
  if (page === undefined) throw new RangeError(`documentId ${documentId} has no page with pageIndex ${pageIndex}`);
  return page;
}

export function buildPendingPageInsert(
  documentId: string,
  pageIndex: number,
  { name, widthIn, heightIn }: PageSummary,
): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO diagram_pages (document_id, page_index, name, width_in, height_in) VALUES (?, ?, ?, ?, ?)',
    parameters: [documentId, pageIndex, name, widthIn, heightIn],
  };
}

export async function savePageResult(
  database: SqlDatabase,
  documentId: string,
  pageIndex: number,
  result: PageRenderResult,
): Promise<void> {
  const { renderStatus, rendererVersion, svgPath, problem, warnings, layers, text, searchText } = result;
  await database.execute(
    `UPDATE diagram_pages
     SET render_status = ?, renderer_version = ?, svg_path = ?, problem = ?, warnings = ?, layers = ?, text = ?,
       search_text = ?
     WHERE document_id = ? AND page_index = ?`,
    [
      renderStatus,
      rendererVersion,
      svgPath,
      problem,
      JSON.stringify(warnings),
      JSON.stringify(layers),
      text,
      searchText,
      documentId,
      pageIndex,
    ],
  );
}
