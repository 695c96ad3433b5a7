import type { PageIndex, PageObject } from '../visio/inspect/PageIndex';

/** Returns the ids of the layers that the file stores as visible. */
export function getStoredVisibleLayerIds(index: PageIndex): number[] {
  return index.layers.filter(layer => layer.isVisible).map(layer => layer.id);
}

export function isObjectVisible({ layerIds }: PageObject, visibleLayerIds: readonly number[]): boolean {
  return layerIds.length === 0 || layerIds.some(layerId => visibleLayerIds.includes(layerId));
}
