import type { ByteReader } from '../../binary/ByteReader';
import { createColor, getColorChannels, type Color } from '../../graphics/color';
import { createSolidPaint, type Paint } from '../../graphics/displayList';
import { getRectCorners, type Point } from '../../graphics/geometry';
import { multiplyMatrices, type Matrix } from '../../graphics/matrix';
import { createPolygonPath, transformPath } from '../../graphics/path';
import { ImageFormatError } from '../../images/ImageFormatError';
import { createRectBetween } from '../coordinates';
import type { DeviceContext } from '../gdi/DeviceContext';
import { readArray, readPoint32 } from '../readValues';
import { BOUNDS_BYTES } from './emfRecordTypes';

interface Vertex extends Point {
  color: Color;
}

const GRADIENT_MODES = { horizontal: 0, vertical: 1, triangle: 2 };

function readVertex(reader: ByteReader): Vertex {
  const point = readPoint32(reader);
  const [red, green, blue] = readArray(reader, 4, () => reader.readUint16() >> 8);
  return { ...point, color: createColor(red, green, blue) };
}

/** Returns each vertex's level in the color channel that varies most, scaled to the range from 0 to 1. */
function getGradientOffsets(vertices: Vertex[]): number[] {
  const getRange = (levels: number[]): number => Math.max(...levels) - Math.min(...levels);
  const [levels] = (['red', 'green', 'blue'] as const)
    .map(channel => vertices.map(vertex => getColorChannels(vertex.color)[channel]))
    .sort((first, second) => getRange(second) - getRange(first));
  return levels.map(level => (level - Math.min(...levels)) / (getRange(levels) || 1));
}

/** Returns the linear gradient that has each vertex's color at that vertex. */
function createTrianglePaint(vertices: Vertex[], transform: Matrix): Paint {
  const offsets = getGradientOffsets(vertices);
  const [start, middle, end] = vertices
    .map((vertex, index) => ({ ...vertex, offset: offsets[index] }))
    .sort((first, second) => first.offset - second.offset);
  if (end.offset === 0) return createSolidPaint(start.color);
  const a = end.x - start.x;
  const b = end.y - start.y;
  // The second axis runs through the middle vertex along a line of constant color.
  const c = middle.x - start.x - middle.offset * a;
  const d = middle.y - start.y - middle.offset * b;
  return {
    type: 'linearGradient',
    stops: [start, middle, end].map(({ offset, color }) => ({ offset, color, opacity: 1 })),
    transform: multiplyMatrices(transform, { a, b, c, d, e: start.x, f: start.y }),
  };
}

function getRectVertices(start: Vertex, end: Vertex, mode: number): Vertex[] {
  const axis = mode === GRADIENT_MODES.horizontal ? 'x' : 'y';
  return getRectCorners(createRectBetween(start, end)).map(corner => ({
    ...corner,
    color: corner[axis] === start[axis] ? start.color : end.color,
  }));
}

/** Plays an EMR_GRADIENTFILL record. */
export async function fillGradient(reader: ByteReader, device: DeviceContext): Promise<void> {
  const [vertexCount, shapeCount, mode] = readArray(reader.skip(BOUNDS_BYTES), 3, () => reader.readUint32());
  const vertices = readArray(reader, vertexCount, readVertex);
  const readIndexedVertex = (): Vertex => {
    const index = reader.readUint32();
    if (index >= vertexCount) throw new ImageFormatError(`vertex index ${index} exceeds vertexCount ${vertexCount}`);
    return vertices[index];
  };
  const { timeSlicer } = device.playback.context;
  const { transform } = device.state;
  for (let shapeIndex = 0; shapeIndex < shapeCount; shapeIndex++) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const polygon =
      mode === GRADIENT_MODES.triangle
        ? readArray(reader, 3, readIndexedVertex)
        : getRectVertices(readIndexedVertex(), readIndexedVertex(), mode);
    const path = transformPath(transform, createPolygonPath(polygon));
    device.addItem({ type: 'path', path, fill: createTrianglePaint(polygon.slice(0, 3), transform) });
  }
}
