import type { UseQueryOptions } from '@tanstack/react-query';
import { SerialQueue } from '../../utils/tasks/SerialQueue';
import type { DiagramPage } from '../database/pageRepository';
import {
  deleteLayerOverride,
  getLayerOverrides,
  upsertLayerOverride,
  type LayerOverrides,
} from '../database/viewStateRepository';
import { invalidatePageSources } from '../pages/contentQueries';
import type { StoreContext } from '../StoreContext';

/** A switch reads the page's layers before it writes them, so two must not interleave. */
const switchQueue = new SerialQueue();

export function getLayerOverridesQuery(
  { database }: StoreContext,
  documentId: string,
): UseQueryOptions<LayerOverrides> {
  return { queryKey: ['layerOverrides', documentId], queryFn: () => getLayerOverrides(database, documentId) };
}

export function getVisibleLayerIds({ pageIndex, layers }: DiagramPage, overrides: LayerOverrides): readonly number[] {
  return overrides.get(pageIndex) ?? layers.filter(layer => layer.isVisible).map(layer => layer.id);
}

/** Shows or hides `layerIds`, and leaves the page's other layers as they are. */
export function switchLayers(
  context: StoreContext,
  page: DiagramPage,
  layerIds: readonly number[],
  isVisible: boolean,
): Promise<void> {
  return switchQueue.runTask(async () => {
    const overrides = await getLayerOverrides(context.database, page.documentId);
    const otherLayerIds = getVisibleLayerIds(page, overrides).filter(layerId => !layerIds.includes(layerId));
    await setVisibleLayerIds(context, page, isVisible ? [...otherLayerIds, ...new Set(layerIds)] : otherLayerIds);
  });
}

/** A page that is switched back to the file's visibility loses its override, so that its first drawing is reused. */
export async function setVisibleLayerIds(
  context: StoreContext,
  page: DiagramPage,
  visibleLayerIds: readonly number[],
): Promise<void> {
  const matchesFile = page.layers.every(layer => layer.isVisible === visibleLayerIds.includes(layer.id));
  if (matchesFile) return resetVisibleLayers(context, page);
  await upsertLayerOverride(context.database, page.documentId, page.pageIndex, visibleLayerIds);
  await invalidateLayers(context, page);
}

export async function resetVisibleLayers(context: StoreContext, page: DiagramPage): Promise<void> {
  await deleteLayerOverride(context.database, page.documentId, page.pageIndex);
  await invalidateLayers(context, page);
}

async function invalidateLayers(context: StoreContext, { documentId, pageIndex }: DiagramPage): Promise<void> {
  await context.queryClient.invalidateQueries({ queryKey: getLayerOverridesQuery(context, documentId).queryKey });
  invalidatePageSources(context, documentId, pageIndex);
}
