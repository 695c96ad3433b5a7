import type { UseQueryOptions } from '@tanstack/react-query';
import type { PageLayer } from '../../utils/visio/inspect/PageIndex';
import type { DiagramPage } from '../database/pageRepository';
import {
  deleteLayerOverride,
  getLayerOverrides,
  upsertLayerOverride,
  type LayerOverrides,
} from '../database/viewStateRepository';
import type { StoreContext } from '../StoreContext';

export function getLayerOverridesQuery(
  { database }: StoreContext,
  documentId: string,
): UseQueryOptions<LayerOverrides> {
  return { queryKey: ['layerOverrides', documentId], queryFn: () => getLayerOverrides(database, documentId) };
}

/** Returns the layers of `page`, with `isVisible` as the user has switched them. */
export function applyLayerOverrides({ pageIndex, layers }: DiagramPage, overrides: LayerOverrides): PageLayer[] {
  const visibleLayerIds = overrides.get(pageIndex);
  return visibleLayerIds ? layers.map(layer => ({ ...layer, isVisible: visibleLayerIds.includes(layer.id) })) : layers;
}

/** A page that is switched back to the file's visibility loses its override, so that its first drawing is reused. */
export async function setVisibleLayers(
  context: StoreContext,
  { documentId, pageIndex, layers }: DiagramPage,
  visibleLayerIds: readonly number[],
): Promise<void> {
  const matchesFile = layers.every(layer => layer.isVisible === visibleLayerIds.includes(layer.id));
  if (matchesFile) await deleteLayerOverride(context.database, documentId, pageIndex);
  else await upsertLayerOverride(context.database, documentId, pageIndex, visibleLayerIds);
  await context.queryClient.invalidateQueries({ queryKey: getLayerOverridesQuery(context, documentId).queryKey });
}
