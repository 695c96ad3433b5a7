import { ByteReader } from '../../binary/ByteReader';
import type { Rect } from '../../graphics/geometry';
import { createRectPath } from '../../graphics/path';
import { enforceLimit } from '../../limits';
import { combineClips, createClip, EMPTY_CLIP, NO_CLIP, type Clip, type ClipArea, type ClipMode } from '../clip';
import { createTypedPointPath } from '../pointPaths';
import { readCoordinates, readFloatPoint, readPoint16, readSizedRect, type Coordinates } from '../readValues';
import { UnsupportedFeatureError } from './UnsupportedFeatureError';

/** The CombineMode enumeration, whose values also identify the inner nodes of a region. */
export const CLIP_MODES: (ClipMode | undefined)[] = ['replace', 'intersect', 'union', 'xor', 'exclude', 'complement'];

const RELATIVE_POINTS_FLAG = 0x800;
/** The specification calls this bit of a path's flags reserved. GDI+ stores the fill mode in it. */
const WINDING_FILL_FLAG = 0x2000;
const INTEGER_POINTS_FLAG = 0x4000;
const POINT_TYPE_BITS = { typeMask: 0x7, moveType: 0x0, curveType: 0x3, closeFlag: 0x80 };
const REGION_NODE_TYPES = { rect: 0x10000000, path: 0x10000001, empty: 0x10000002, infinite: 0x10000003 };

/** Every object starts with the version of GDI+ that wrote it. */
export const VERSION_BYTES = 4;

export function readPoints(reader: ByteReader, pointCount: number, flags: number): Coordinates {
  if (flags & RELATIVE_POINTS_FLAG) throw new UnsupportedFeatureError('relative coordinates');
  return readCoordinates(reader, pointCount, flags & INTEGER_POINTS_FLAG ? Int16Array : Float32Array);
}

export function readRect(reader: ByteReader, flags: number = 0): Rect {
  return readSizedRect(reader, flags & INTEGER_POINTS_FLAG ? readPoint16 : readFloatPoint);
}

export function readPath(reader: ByteReader): ClipArea {
  const pointCount = reader.skip(VERSION_BYTES).readUint32();
  const flags = reader.readUint32();
  const path = createTypedPointPath(
    readPoints(reader, pointCount, flags),
    reader.readBytes(pointCount),
    POINT_TYPE_BITS,
  );
  return { path, fillRule: flags & WINDING_FILL_FLAG ? 'nonzero' : 'evenodd' };
}

/** Reads a path that is preceded by its size. */
export function readNestedPath(reader: ByteReader): ClipArea {
  return readPath(new ByteReader(reader.readBytes(reader.readUint32())));
}

function readRegionNode(reader: ByteReader, depth: number): Clip {
  enforceLimit('nestingDepth', depth);
  const nodeType = reader.readUint32();
  switch (nodeType) {
    case REGION_NODE_TYPES.rect:
      return createClip(createRectPath(readRect(reader)));
    case REGION_NODE_TYPES.path:
      return [readNestedPath(reader)];
    case REGION_NODE_TYPES.empty:
      return EMPTY_CLIP;
    case REGION_NODE_TYPES.infinite:
      return NO_CLIP;
    default:
      return combineClips(readRegionNode(reader, depth + 1), readRegionNode(reader, depth + 1), CLIP_MODES[nodeType]);
  }
}

export function readRegion(reader: ByteReader): Clip {
  // The number of nodes follows the version.
  return readRegionNode(reader.skip(VERSION_BYTES + 4), 0);
}
