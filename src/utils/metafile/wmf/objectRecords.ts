import type { ByteReader } from '../../binary/ByteReader';
import { readDib } from '../../images/dib';
import type { DeviceContext } from '../gdi/DeviceContext';
import { checkColorUsage } from '../gdi/drawBitmap';
import { createBrush, createPen, type Brush, type GdiObject, type Region } from '../gdi/gdiObjects';
import { readFont } from '../gdi/readFont';
import type { RecordHandlers } from '../Playback';
import { readColorRef, readPoint16 } from '../readValues';
import { RegionOutline } from '../RegionOutline';
import { WMF_RECORDS } from './wmfRecordTypes';

const DEVICE_PATTERN_BRUSH_STYLE = 3;
const REGION_SCAN_COUNT_OFFSET = 16;
const REGION_SCANS_OFFSET = 28;

/** A scan is a horizontal band and the intervals in it that belong to the region. Its count stands at both ends. */
function readScan(reader: ByteReader, outline: RegionOutline): void {
  const coordinateCount = reader.readUint16();
  const top = reader.readInt16();
  const bottom = reader.readInt16();
  for (let index = 0; index < coordinateCount >> 1; index++) {
    outline.addRect(reader.readInt16(), top, reader.readInt16(), bottom);
  }
  reader.skip(2);
}

function readRegion(reader: ByteReader, device: DeviceContext): Region {
  const scanCount = reader.seek(REGION_SCAN_COUNT_OFFSET).readUint16();
  const outline = new RegionOutline(device.state.transform);
  reader.seek(REGION_SCANS_OFFSET);
  for (let index = 0; index < scanCount; index++) readScan(reader, outline);
  return { type: 'region', path: outline.finishPath() };
}

function readBitmapBrush(reader: ByteReader, device: DeviceContext): Brush {
  const brushStyle = reader.readUint16();
  const colorUsage = reader.readUint16();
  if (brushStyle !== DEVICE_PATTERN_BRUSH_STYLE) checkColorUsage(device, colorUsage);
  const bitmap = readDib(reader.readBytes(reader.remainingBytes));
  return {
    type: 'brush',
    bitmap,
    isMonochrome: brushStyle === DEVICE_PATTERN_BRUSH_STYLE && bitmap.bitsPerPixel === 1,
  };
}

/** Returns the handler of a record whose object takes the lowest free index, even if the record is damaged. */
function createObjectHandler(
  readObject: (reader: ByteReader, device: DeviceContext) => GdiObject,
): RecordHandlers<DeviceContext>[number] {
  return (reader, device) => {
    device.objectsByIndex.set(device.allocateObjectIndex(), readObject(reader, device));
  };
}

export const OBJECT_RECORD_HANDLERS: RecordHandlers<DeviceContext> = {
  [WMF_RECORDS.createPenIndirect]: createObjectHandler(reader =>
    createPen(reader.readUint16(), readPoint16(reader).x, readColorRef(reader)),
  ),
  [WMF_RECORDS.createBrushIndirect]: createObjectHandler(reader =>
    createBrush(reader.readUint16(), readColorRef(reader), reader.readUint16()),
  ),
  [WMF_RECORDS.dibCreatePatternBrush]: createObjectHandler(readBitmapBrush),
  [WMF_RECORDS.createPatternBrush]: createObjectHandler((_reader, device) => {
    device.warnOfOmission('WMF record createPatternBrush');
    return { type: 'brush' };
  }),
  [WMF_RECORDS.createFontIndirect]: createObjectHandler(reader => readFont(reader, 'wmf')),
  [WMF_RECORDS.createRegion]: createObjectHandler(readRegion),
  [WMF_RECORDS.createPalette]: createObjectHandler(() => ({ type: 'ignored' })),
  [WMF_RECORDS.selectObject]: (reader, device) => device.selectObject(device.objectsByIndex.get(reader.readUint16())),
  [WMF_RECORDS.deleteObject]: (reader, device) => device.deleteObject(reader.readUint16()),
};
