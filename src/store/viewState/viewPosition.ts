import type { UseQueryOptions } from '@tanstack/react-query';
import type { ViewportPosition } from '../../utils/viewport/viewportPosition';
import { findViewPosition, upsertViewPosition } from '../database/viewStateRepository';
import type { StoreContext } from '../StoreContext';

/** Where a diagram or PDF was left, or null. It is read once for each time that a screen opens the document. */
export function getViewPositionQuery(
  { database }: StoreContext,
  documentId: string,
): UseQueryOptions<ViewportPosition | null> {
  return {
    queryKey: ['viewPosition', documentId],
    queryFn: async () => (await findViewPosition(database, documentId)) ?? null,
    gcTime: 0,
  };
}

/** Never rejects: reading must go on with a full disk, and the document then reopens at an earlier position. */
export function saveViewPosition(
  { database }: StoreContext,
  documentId: string,
  position: ViewportPosition,
): Promise<void> {
  return upsertViewPosition(database, documentId, position).catch(() => undefined);
}
