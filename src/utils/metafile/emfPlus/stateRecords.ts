import type { ByteReader } from '../../binary/ByteReader';
import {
  createRotation,
  createScale,
  createTranslation,
  IDENTITY_MATRIX,
  multiplyMatrices,
  transformRect,
  type Matrix,
} from '../../graphics/matrix';
import { createRectPath } from '../../graphics/path';
import { RADIANS_PER_DEGREE } from '../../graphics/units';
import { combineClips, createClip, NO_CLIP, offsetClip, transformClip, type Clip } from '../clip';
import { mapRect } from '../coordinates';
import { readFloat, readFloatPoint, readMatrix } from '../readValues';
import { EMF_PLUS_RECORDS } from './emfPlusRecordTypes';
import type { EmfPlusHandlers, Graphics } from './Graphics';
import { CLIP_MODES, readRect } from './readGeometry';

const APPLY_AFTER_FLAG = 0x2000;

function createTransformHandler(readTransform: (reader: ByteReader) => Matrix): EmfPlusHandlers[number] {
  return (reader, graphics, flags) => {
    const current = graphics.state.worldTransform;
    const change = readTransform(reader);
    const worldTransform =
      flags & APPLY_AFTER_FLAG ? multiplyMatrices(change, current) : multiplyMatrices(current, change);
    graphics.setState({ worldTransform });
  };
}

function setClip(graphics: Graphics, worldClip: Clip, flags: number): void {
  const operand = transformClip(graphics.getTransform(), worldClip);
  graphics.setState({ clip: combineClips(graphics.state.clip, operand, CLIP_MODES[(flags >> 8) & 0xf]) });
}

export const STATE_RECORD_HANDLERS: EmfPlusHandlers = {
  [EMF_PLUS_RECORDS.object]: (reader, graphics, flags) => graphics.objects.playObjectRecord(reader, flags),
  [EMF_PLUS_RECORDS.save]: (reader, graphics) => graphics.saveState(reader.readUint32()),
  [EMF_PLUS_RECORDS.restore]: (reader, graphics) => graphics.restoreState(reader.readUint32()),
  [EMF_PLUS_RECORDS.endContainer]: (reader, graphics) => graphics.restoreState(reader.readUint32()),
  [EMF_PLUS_RECORDS.beginContainerNoParams]: (reader, graphics) =>
    graphics.beginContainer(reader.readUint32(), IDENTITY_MATRIX),
  [EMF_PLUS_RECORDS.beginContainer]: (reader, graphics, flags) => {
    const target = readRect(reader);
    const source = transformRect(graphics.getUnitTransform(flags), readRect(reader));
    graphics.beginContainer(reader.readUint32(), mapRect(source, target));
  },

  [EMF_PLUS_RECORDS.setWorldTransform]: (reader, graphics) => graphics.setState({ worldTransform: readMatrix(reader) }),
  [EMF_PLUS_RECORDS.resetWorldTransform]: (_reader, graphics) => graphics.setState({ worldTransform: IDENTITY_MATRIX }),
  [EMF_PLUS_RECORDS.multiplyWorldTransform]: createTransformHandler(readMatrix),
  [EMF_PLUS_RECORDS.translateWorldTransform]: createTransformHandler(reader =>
    createTranslation(readFloat(reader), readFloat(reader)),
  ),
  [EMF_PLUS_RECORDS.scaleWorldTransform]: createTransformHandler(reader =>
    createScale(readFloat(reader), readFloat(reader)),
  ),
  [EMF_PLUS_RECORDS.rotateWorldTransform]: createTransformHandler(reader =>
    createRotation(readFloat(reader) * RADIANS_PER_DEGREE),
  ),
  [EMF_PLUS_RECORDS.setPageTransform]: (reader, graphics, flags) => {
    const scale = readFloat(reader);
    graphics.setState({ pageTransform: multiplyMatrices(graphics.getUnitTransform(flags), createScale(scale, scale)) });
  },

  [EMF_PLUS_RECORDS.resetClip]: (_reader, graphics) => graphics.setState({ clip: NO_CLIP }),
  [EMF_PLUS_RECORDS.setClipRect]: (reader, graphics, flags) =>
    setClip(graphics, createClip(createRectPath(readRect(reader))), flags),
  [EMF_PLUS_RECORDS.setClipPath]: (_reader, graphics, flags) =>
    setClip(graphics, [graphics.objects.getObject('path', flags)], flags),
  [EMF_PLUS_RECORDS.setClipRegion]: (_reader, graphics, flags) =>
    setClip(graphics, graphics.objects.getObject('region', flags), flags),
  [EMF_PLUS_RECORDS.offsetClip]: (reader, graphics) =>
    graphics.setState({ clip: offsetClip(graphics.state.clip, readFloatPoint(reader), graphics.getTransform()) }),
};
