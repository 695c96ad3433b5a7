import type { ByteReader } from '../../binary/ByteReader';
import { createEllipsePath, createRectPath } from '../../graphics/path';
import type { DeviceContext } from '../gdi/DeviceContext';
import { drawArc, drawPixel, drawPolygons, drawRoundedRect, type GdiArc } from '../gdi/drawShapes';
import { decodeSpacedText, drawText, TEXT_OPTIONS } from '../gdi/drawText';
import type { GdiObject } from '../gdi/gdiObjects';
import type { RecordHandlers } from '../Playback';
import { createOpenFigure } from '../pointPaths';
import { readArray, readColorRef, readCoordinates, readCornerRect, readPoint16, type Coordinates } from '../readValues';
import { readReversedCornerRect, readReversedPoint } from './readWmf';
import { WMF_RECORDS } from './wmfRecordTypes';

function readPoints(reader: ByteReader): Coordinates {
  return readCoordinates(reader, reader.readUint16(), Int16Array);
}

function readArc(reader: ByteReader): GdiArc {
  return { end: readReversedPoint(reader), start: readReversedPoint(reader), rect: readReversedCornerRect(reader) };
}

function fillRegion(device: DeviceContext, regionIndex: number, brush: GdiObject | undefined): void {
  const region = device.objectsByIndex.get(regionIndex);
  if (region?.type === 'region' && brush?.type === 'brush') device.fillWithBrush(region.path, brush);
}

/** A string is padded to an even length. */
function readStringBytes(reader: ByteReader, byteCount: number): Uint8Array {
  return reader.readBytes(byteCount + (byteCount % 2)).subarray(0, byteCount);
}

function drawPlainText(reader: ByteReader, device: DeviceContext): Promise<void> {
  const spacedText = decodeSpacedText(readStringBytes(reader, reader.readUint16()), device.state.font.charset);
  return drawText(device, { ...spacedText, origin: readReversedPoint(reader), options: 0 });
}

function drawSpacedText(reader: ByteReader, device: DeviceContext): Promise<void> {
  const origin = readReversedPoint(reader);
  const byteCount = reader.readUint16();
  const options = reader.readUint16();
  const rect = options & (TEXT_OPTIONS.opaque | TEXT_OPTIONS.clipped) ? readCornerRect(reader, readPoint16) : undefined;
  const bytes = readStringBytes(reader, byteCount);
  const advances =
    reader.remainingBytes < 2 * byteCount ? undefined : readArray(reader, byteCount, () => reader.readInt16());
  return drawText(device, { ...decodeSpacedText(bytes, device.state.font.charset, advances), origin, options, rect });
}

export const DRAWING_RECORD_HANDLERS: RecordHandlers<DeviceContext> = {
  [WMF_RECORDS.moveTo]: (reader, device) => device.moveTo(readReversedPoint(reader)),
  [WMF_RECORDS.lineTo]: (reader, device) => device.continueFigure([{ type: 'line', ...readReversedPoint(reader) }]),
  [WMF_RECORDS.polyline]: (reader, device) => device.drawPath(createOpenFigure(readPoints(reader)), 'stroke'),
  [WMF_RECORDS.polygon]: (reader, device) => drawPolygons(device, [readPoints(reader)]),
  [WMF_RECORDS.polyPolygon]: (reader, device) => {
    const pointCounts = readArray(reader, reader.readUint16(), () => reader.readUint16());
    const polygons = pointCounts.map(pointCount => readCoordinates(reader, pointCount, Int16Array));
    drawPolygons(device, polygons);
  },
  [WMF_RECORDS.rectangle]: (reader, device) =>
    device.drawPath(createRectPath(readReversedCornerRect(reader)), 'fillAndStroke'),
  [WMF_RECORDS.ellipse]: (reader, device) =>
    device.drawPath(createEllipsePath(readReversedCornerRect(reader)), 'fillAndStroke'),
  [WMF_RECORDS.roundRect]: (reader, device) => {
    const cornerDiameter = readReversedPoint(reader);
    drawRoundedRect(device, readReversedCornerRect(reader), cornerDiameter);
  },
  [WMF_RECORDS.arc]: (reader, device) => drawArc(device, readArc(reader), 'open'),
  [WMF_RECORDS.chord]: (reader, device) => drawArc(device, readArc(reader), 'chord'),
  [WMF_RECORDS.pie]: (reader, device) => drawArc(device, readArc(reader), 'pie'),
  [WMF_RECORDS.setPixel]: (reader, device) => {
    const color = readColorRef(reader);
    drawPixel(device, readReversedPoint(reader), color);
  },
  [WMF_RECORDS.paintRegion]: (reader, device) => fillRegion(device, reader.readUint16(), device.state.brush),
  [WMF_RECORDS.fillRegion]: (reader, device) =>
    fillRegion(device, reader.readUint16(), device.objectsByIndex.get(reader.readUint16())),
  [WMF_RECORDS.textOut]: drawPlainText,
  [WMF_RECORDS.extTextOut]: drawSpacedText,
};
