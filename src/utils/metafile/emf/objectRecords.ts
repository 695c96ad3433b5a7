import type { ByteReader } from '../../binary/ByteReader';
import { getDashLengths } from '../../graphics/getDashLengths';
import type { DeviceContext } from '../gdi/DeviceContext';
import { checkColorUsage } from '../gdi/drawBitmap';
import { createBrush, createPen, NULL_BRUSH_STYLE, STOCK_OBJECTS, type GdiObject, type Pen } from '../gdi/gdiObjects';
import { readFont } from '../gdi/readFont';
import type { RecordHandlers } from '../Playback';
import { readArray, readColorRef, readPoint32 } from '../readValues';
import { BITMAP_REFERENCE_BYTES, readReferencedBitmap } from './bitmapRecords';
import { EMF_RECORDS } from './emfRecordTypes';

const FIRST_STOCK_OBJECT_INDEX = 0x80000000;
const GEOMETRIC_PEN_FLAG = 0x10000;
const COLOR_USAGE_BYTES = 4;

export function getObject(device: DeviceContext, index: number): GdiObject | undefined {
  return device.objectsByIndex.get(index) ?? STOCK_OBJECTS[index - FIRST_STOCK_OBJECT_INDEX];
}

function readExtendedPen(reader: ByteReader): Pen {
  const penStyle = reader.skip(BITMAP_REFERENCE_BYTES).readUint32();
  const width = reader.readUint32();
  const brushStyle = reader.readUint32();
  const pen = createPen(penStyle, penStyle & GEOMETRIC_PEN_FLAG ? width : 0, readColorRef(reader));
  if (brushStyle === NULL_BRUSH_STYLE) pen.color = undefined;
  // The hatch style comes first. Some writers end the record there.
  const dashCount = reader.skip(4).remainingBytes > 0 ? reader.readUint32() : 0;
  if (dashCount > 0) pen.dashPattern = readArray(reader, dashCount, () => reader.readUint32() / (pen.width || 1));
  // Only the predefined dashes of a wide pen include their caps.
  else if (pen.dashPattern && pen.width > 1) pen.dashPattern = getDashLengths(pen.dashPattern, 1, pen.cap);
  return pen;
}

/** Returns the handler of a record that holds an index in the object table and then the object. */
function createObjectHandler(
  readObject: (reader: ByteReader, device: DeviceContext) => GdiObject,
): RecordHandlers<DeviceContext>[number] {
  return (reader, device) => {
    device.objectsByIndex.set(reader.readUint32(), readObject(reader, device));
  };
}

export const OBJECT_RECORD_HANDLERS: RecordHandlers<DeviceContext> = {
  [EMF_RECORDS.createPen]: createObjectHandler(reader =>
    createPen(reader.readUint32(), readPoint32(reader).x, readColorRef(reader)),
  ),
  [EMF_RECORDS.extCreatePen]: createObjectHandler(readExtendedPen),
  [EMF_RECORDS.createBrushIndirect]: createObjectHandler(reader =>
    createBrush(reader.readUint32(), readColorRef(reader), reader.readUint32()),
  ),
  [EMF_RECORDS.createMonoBrush]: createObjectHandler(reader => ({
    type: 'brush',
    bitmap: readReferencedBitmap(reader.skip(COLOR_USAGE_BYTES)),
    isMonochrome: true,
  })),
  [EMF_RECORDS.createDibPatternBrush]: createObjectHandler((reader, device) => {
    checkColorUsage(device, reader.readUint32());
    return { type: 'brush', bitmap: readReferencedBitmap(reader) };
  }),
  [EMF_RECORDS.extCreateFontIndirect]: createObjectHandler(reader => readFont(reader, 'emf')),
  [EMF_RECORDS.selectObject]: (reader, device) => device.selectObject(getObject(device, reader.readUint32())),
};
