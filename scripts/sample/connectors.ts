import type { ShapeSpec } from '../../test/builders/vsdx/diagramSpec';
import { pageCanvas } from './Canvas';
import { MASTERS } from './masters';
import { ON_NETWORK_LAYER, ON_POWER_LAYER } from './style';

export function createCable(coordinates: number[], beginShapeId: number, endShapeId: number): ShapeSpec {
  return pageCanvas.createConnector(MASTERS.cable, coordinates, { ...ON_NETWORK_LAYER, beginShapeId, endShapeId });
}

export function createPowerFeed(coordinates: number[], beginShapeId: number, endShapeId: number): ShapeSpec {
  return pageCanvas.createConnector(MASTERS.powerFeed, coordinates, { ...ON_POWER_LAYER, beginShapeId, endShapeId });
}
