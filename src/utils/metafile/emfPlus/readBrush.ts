import type { ByteReader } from '../../binary/ByteReader';
import { createImageDisplayList } from '../../graphics/displayList';
import { multiplyMatrices } from '../../graphics/matrix';
import { createHatchPaint } from '../patterns';
import type { Playback } from '../Playback';
import { createConstantBrush, readBrushTransform, readColor, type Brush } from './brushData';
import { VERSION_BYTES } from './readGeometry';
import { readLinearGradient, readPathGradient } from './readGradient';
import { readImage } from './readImage';
import { UnsupportedFeatureError } from './UnsupportedFeatureError';

const BRUSH_TYPES = { solid: 0, hatch: 1, texture: 2, pathGradient: 3, linearGradient: 4 };

function readHatchBrush(reader: ByteReader): Brush {
  const hatchStyle = reader.readUint32();
  const paint = createHatchPaint(hatchStyle, readColor(reader), readColor(reader));
  if (!paint) throw new UnsupportedFeatureError(`hatch style ${hatchStyle}`);
  return createConstantBrush(paint);
}

async function readTextureBrush(reader: ByteReader, playback: Playback): Promise<Brush> {
  const flags = reader.readUint32();
  // The wrap mode comes first.
  const brushTransform = readBrushTransform(reader.skip(4), flags);
  const image = await readImage(reader, playback.context);
  if (image.type !== 'bitmap') throw new UnsupportedFeatureError('metafile texture');
  const tile = createImageDisplayList(image.bitmap);
  return {
    getPaint: (_path, transform) => ({ type: 'pattern', tile, transform: multiplyMatrices(transform, brushTransform) }),
  };
}

export async function readBrush(reader: ByteReader, playback: Playback): Promise<Brush> {
  const brushType = reader.skip(VERSION_BYTES).readUint32();
  switch (brushType) {
    case BRUSH_TYPES.solid:
      return createConstantBrush(readColor(reader));
    case BRUSH_TYPES.hatch:
      return readHatchBrush(reader);
    case BRUSH_TYPES.texture:
      return readTextureBrush(reader, playback);
    case BRUSH_TYPES.pathGradient:
      return readPathGradient(reader, playback);
    case BRUSH_TYPES.linearGradient:
      return readLinearGradient(reader);
    default:
      throw new UnsupportedFeatureError(`brush type ${brushType}`);
  }
}
