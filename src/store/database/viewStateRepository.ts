import type { SqlDatabase } from '../../api/device/SqlDatabase';
import type { ViewportPosition } from '../../utils/viewport/viewportPosition';

/** The visible layer ids by page index. A page without an entry has the visibility that the file stores. */
export type LayerOverrides = ReadonlyMap<number, readonly number[]>;

export async function findViewPosition(
  database: SqlDatabase,
  documentId: string,
): Promise<ViewportPosition | undefined> {
  const [row] = await database.execute<{ position: string }>(
    'SELECT position FROM view_positions WHERE document_id = ?',
    [documentId],
  );
  return row && JSON.parse(row.position);
}

export async function upsertViewPosition(
  database: SqlDatabase,
  documentId: string,
  position: ViewportPosition,
): Promise<void> {
  await database.execute('INSERT OR REPLACE INTO view_positions (document_id, position) VALUES (?, ?)', [
    documentId,
    JSON.stringify(position),
  ]);
}

export async function getLayerOverrides(database: SqlDatabase, documentId: string): Promise<LayerOverrides> {
  const rows = await database.execute<{ page_index: number; visible_layer_ids: string }>(
    'SELECT page_index, visible_layer_ids FROM layer_overrides WHERE document_id = ?',
    [documentId],
  );
  return new Map(rows.map(row => [row.page_index, JSON.parse(row.visible_layer_ids)]));
}

export async function upsertLayerOverride(
  database: SqlDatabase,
  documentId: string,
  pageIndex: number,
  visibleLayerIds: readonly number[],
): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO layer_overrides (document_id, page_index, visible_layer_ids) VALUES (?, ?, ?)',
    [documentId, pageIndex, JSON.stringify(visibleLayerIds)],
  );
}

export async function deleteLayerOverride(database: SqlDatabase, documentId: string, pageIndex: number): Promise<void> {
  await database.execute('DELETE FROM layer_overrides WHERE document_id = ? AND page_index = ?', [
    documentId,
    pageIndex,
  ]);
}
