import { BLACK } from '../../graphics/color';
import type { SolidPaint } from '../../graphics/displayList';
import type { RenderOptions } from '../Diagram';
import type { ResolvedCells, ResolvedSheet } from '../inheritance/ResolvedShape';
import { readCellPaint } from './cellPaint';

export interface Layer {
  /** The index of the layer's row, which `LayerMember` cells refer to. */
  id: number;
  name: string;
  /** As stored in the file. */
  isVisible: boolean;
  isPrinted: boolean;
  /** Replaces the colors of the shapes on this layer. */
  paint?: SolidPaint;
}

export type VisibilityOptions = Pick<RenderOptions, 'target' | 'visibleLayerIds'>;

const NO_LAYER_COLOR = '255';

export function getLayers(pageSheet: ResolvedSheet): Layer[] {
  return pageSheet.getRows('Layer').map((row, rowIndex) => ({
    id: row.index ?? rowIndex,
    name: row.getString('Name') || row.getString('NameUniv') || '',
    isVisible: row.getNumber('Visible', 1) !== 0,
    isPrinted: row.getNumber('Print', 1) !== 0,
    paint: findLayerPaint(row),
  }));
}

/** Returns the layers of the shape's `LayerMember` cell, such as `0;2`. */
export function getMemberLayers(shape: ResolvedCells, layers: readonly Layer[]): Layer[] {
  const membership = layers.length > 0 ? shape.getString('LayerMember') : undefined;
  if (!membership) return [];
  const layerIds = new Set(membership.split(';').map(id => parseInt(id, 10)));
  return layers.filter(layer => layerIds.has(layer.id));
}

/** A shape is shown if it is on no layer, or if one of its layers is shown. */
export function areLayersShown(
  memberLayers: readonly Layer[],
  { target, visibleLayerIds }: VisibilityOptions,
): boolean {
  if (memberLayers.length === 0) return true;
  const isVisible = memberLayers.some(layer => visibleLayerIds?.includes(layer.id) ?? layer.isVisible);
  return isVisible && (target === 'screen' || memberLayers.some(layer => layer.isPrinted));
}

/** A shape takes the color of its layers only if they all have the same one. */
export function findCommonLayerPaint(memberLayers: readonly Layer[]): SolidPaint | undefined {
  const paint = memberLayers[0]?.paint;
  return paint && memberLayers.every(layer => layer.paint?.color === paint.color) ? paint : undefined;
}

function findLayerPaint(row: ResolvedCells): SolidPaint | undefined {
  if ((row.getString('Color') || NO_LAYER_COLOR) === NO_LAYER_COLOR) return undefined;
  return readCellPaint(row, 'Color', BLACK);
}
