import type { ByteReader } from '../../binary/ByteReader';
import type { Point } from '../../graphics/geometry';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../../graphics/matrix';
import { transformPath, type Path } from '../../graphics/path';
import { createClip, NO_CLIP, offsetClip, type ClipMode } from '../clip';
import type { DeviceContext } from '../gdi/DeviceContext';
import type { RecordHandlers } from '../Playback';
import { readColorRef, readCoordinates, readCornerRect, readMatrix, readPoint32 } from '../readValues';
import { RegionOutline } from '../RegionOutline';
import { BOUNDS_BYTES, EMF_RECORDS } from './emfRecordTypes';

/** The RegionMode enumeration. */
const CLIP_MODES: (ClipMode | undefined)[] = [undefined, 'intersect', 'union', 'xor', 'exclude', 'replace'];
const TRANSFORM_MODES = { identity: 1, applyBefore: 2, applyAfter: 3 };
const CLOCKWISE_ARC_DIRECTION = 2;

/** Reads a RegionData object, which is a header and a list of rectangles. */
export function readRegionPath(reader: ByteReader, transform: Matrix): Path {
  const rectCount = reader.skip(8).readUint32();
  const edges = readCoordinates(reader.skip(4 + BOUNDS_BYTES), 2 * rectCount, Int32Array);
  const outline = new RegionOutline(transform);
  for (let offset = 0; offset < edges.length; offset += 4) {
    outline.addRect(edges[offset], edges[offset + 1], edges[offset + 2], edges[offset + 3]);
  }
  return outline.finishPath();
}

function selectClipRegion(reader: ByteReader, device: DeviceContext): void {
  const hasRegion = reader.readUint32() > 0;
  const mode = CLIP_MODES[reader.readUint32()];
  // A clipping region is in device pixels.
  const { deviceToOutput } = device;
  device.combineClip(
    hasRegion ? createClip(transformPath(deviceToOutput, readRegionPath(reader, deviceToOutput))) : NO_CLIP,
    mode,
  );
}

function modifyWorldTransform(reader: ByteReader, device: DeviceContext): void {
  const currentTransform = device.state.mapping.worldTransform;
  let worldTransform = readMatrix(reader);
  const mode = reader.readUint32();
  if (mode === TRANSFORM_MODES.identity) worldTransform = IDENTITY_MATRIX;
  else if (mode === TRANSFORM_MODES.applyBefore) worldTransform = multiplyMatrices(currentTransform, worldTransform);
  else if (mode === TRANSFORM_MODES.applyAfter) worldTransform = multiplyMatrices(worldTransform, currentTransform);
  device.setMapping({ worldTransform });
}

function readScale(reader: ByteReader): Point {
  return { x: reader.readInt32() / reader.readInt32(), y: reader.readInt32() / reader.readInt32() };
}

export const STATE_RECORD_HANDLERS: RecordHandlers<DeviceContext> = {
  [EMF_RECORDS.saveDc]: (_reader, device) => device.saveState(),
  [EMF_RECORDS.restoreDc]: (reader, device) => device.restoreState(reader.readInt32()),
  [EMF_RECORDS.setBkMode]: (reader, device) => device.setState('backgroundMode', reader.readUint32()),
  [EMF_RECORDS.setBkColor]: (reader, device) => device.setState('backgroundColor', readColorRef(reader)),
  [EMF_RECORDS.setTextColor]: (reader, device) => device.setState('textColor', readColorRef(reader)),
  [EMF_RECORDS.setTextAlign]: (reader, device) => device.setState('textAlignment', reader.readUint32()),
  [EMF_RECORDS.setPolyFillMode]: (reader, device) => device.setState('fillMode', reader.readUint32()),
  [EMF_RECORDS.setRop2]: (reader, device) => device.setState('penOperation', reader.readUint32()),
  [EMF_RECORDS.setMiterLimit]: (reader, device) => device.setState('miterLimit', Math.max(1, reader.readUint32())),
  [EMF_RECORDS.setArcDirection]: (reader, device) =>
    device.setState('isArcClockwise', reader.readUint32() === CLOCKWISE_ARC_DIRECTION),

  [EMF_RECORDS.setMapMode]: (reader, device) => device.setMapping({ mapMode: reader.readUint32() }),
  [EMF_RECORDS.setWindowOrg]: (reader, device) => device.setMapping({ windowOrigin: readPoint32(reader) }),
  [EMF_RECORDS.setViewportOrg]: (reader, device) => device.setMapping({ viewportOrigin: readPoint32(reader) }),
  [EMF_RECORDS.setWindowExt]: (reader, device) => device.setExtent('windowExtent', readPoint32(reader)),
  [EMF_RECORDS.setViewportExt]: (reader, device) => device.setExtent('viewportExtent', readPoint32(reader)),
  [EMF_RECORDS.scaleWindowExt]: (reader, device) => device.scaleExtent('windowExtent', readScale(reader)),
  [EMF_RECORDS.scaleViewportExt]: (reader, device) => device.scaleExtent('viewportExtent', readScale(reader)),
  [EMF_RECORDS.setWorldTransform]: (reader, device) => device.setMapping({ worldTransform: readMatrix(reader) }),
  [EMF_RECORDS.modifyWorldTransform]: modifyWorldTransform,

  [EMF_RECORDS.intersectClipRect]: (reader, device) =>
    device.combineClip(device.createRectClip(readCornerRect(reader)), 'intersect'),
  [EMF_RECORDS.excludeClipRect]: (reader, device) =>
    device.combineClip(device.createRectClip(readCornerRect(reader)), 'exclude'),
  [EMF_RECORDS.selectClipPath]: (reader, device) => device.clipToRecordedPath(CLIP_MODES[reader.readUint32()]),
  [EMF_RECORDS.extSelectClipRgn]: selectClipRegion,
  [EMF_RECORDS.offsetClipRgn]: (reader, { state }) => {
    state.clip = offsetClip(state.clip, readPoint32(reader), state.transform);
  },
  [EMF_RECORDS.setMetaRgn]: (_reader, device) => {
    device.setState('metaClip', device.getClip());
    device.setState('clip', NO_CLIP);
  },
};
