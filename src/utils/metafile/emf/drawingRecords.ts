import type { ByteReader } from '../../binary/ByteReader';
import { inflateRect } from '../../graphics/geometry';
import { createEllipsePath, createRectPath, type Path } from '../../graphics/path';
import { createSweptArcPath } from '../arcPath';
import type { DeviceContext } from '../gdi/DeviceContext';
import { createGdiArcPath, drawArc, drawPixel, drawPolygons, drawRoundedRect, type GdiArc } from '../gdi/drawShapes';
import type { RecordHandlers } from '../Playback';
import {
  createBezierFigure,
  createCubicSegments,
  createLineSegments,
  createOpenFigure,
  createTypedPointPath,
} from '../pointPaths';
import {
  readArray,
  readColorRef,
  readCoordinates,
  readCornerRect,
  readFloat,
  readPoint32,
  type Coordinates,
  type CoordinateType,
} from '../readValues';
import { BOUNDS_BYTES, EMF_RECORDS } from './emfRecordTypes';
import { fillGradient } from './fillGradient';
import { getObject } from './objectRecords';
import { readRegionPath } from './stateRecords';

const POINT_TYPE_BITS = { typeMask: 0x6, moveType: 0x6, curveType: 0x4, closeFlag: 0x1 };
const REGION_SIZE_BYTES = 4;

function readPoints(reader: ByteReader, coordinateType: CoordinateType): Coordinates {
  return readCoordinates(reader, reader.skip(BOUNDS_BYTES).readUint32(), coordinateType);
}

function readPointLists(reader: ByteReader, coordinateType: CoordinateType): Coordinates[] {
  const listCount = reader.skip(BOUNDS_BYTES).readUint32();
  // The total number of points precedes the number in each list.
  const pointCounts = readArray(reader.skip(4), listCount, () => reader.readUint32());
  return pointCounts.map(pointCount => readCoordinates(reader, pointCount, coordinateType));
}

function readArc(reader: ByteReader): GdiArc {
  return { rect: readCornerRect(reader), start: readPoint32(reader), end: readPoint32(reader) };
}

/** Draws a line from the current position to the start of `arc`, and then the arc. */
function continueWithArc(device: DeviceContext, arc: Path): void {
  device.continueFigure(arc.map(segment => (segment.type === 'move' ? { ...segment, type: 'line' } : segment)));
}

/** Each record that holds a list of points exists with 32-bit and with 16-bit coordinates. */
function createPointListHandlers(suffix: '' | '16', coordinateType: CoordinateType): RecordHandlers<DeviceContext> {
  return {
    [EMF_RECORDS[`polyline${suffix}`]]: (reader, device) =>
      device.drawPath(createOpenFigure(readPoints(reader, coordinateType)), 'stroke'),
    [EMF_RECORDS[`polyBezier${suffix}`]]: (reader, device) =>
      device.drawPath(createBezierFigure(readPoints(reader, coordinateType)), 'stroke'),
    [EMF_RECORDS[`polylineTo${suffix}`]]: (reader, device) =>
      device.continueFigure(createLineSegments(readPoints(reader, coordinateType))),
    [EMF_RECORDS[`polyBezierTo${suffix}`]]: (reader, device) =>
      device.continueFigure(createCubicSegments(readPoints(reader, coordinateType))),
    [EMF_RECORDS[`polygon${suffix}`]]: (reader, device) => drawPolygons(device, [readPoints(reader, coordinateType)]),
    [EMF_RECORDS[`polyPolygon${suffix}`]]: (reader, device) =>
      drawPolygons(device, readPointLists(reader, coordinateType)),
    [EMF_RECORDS[`polyPolyline${suffix}`]]: (reader, device) =>
      device.drawPath(readPointLists(reader, coordinateType).flatMap(createOpenFigure), 'stroke'),
    [EMF_RECORDS[`polyDraw${suffix}`]]: (reader, device) => {
      const coordinates = Array.from(readPoints(reader, coordinateType));
      const types = [POINT_TYPE_BITS.moveType, ...reader.readBytes(coordinates.length / 2)];
      const { x, y } = device.state.position;
      device.continueFigure(createTypedPointPath([x, y, ...coordinates], types, POINT_TYPE_BITS).slice(1));
    },
  };
}

export const DRAWING_RECORD_HANDLERS: RecordHandlers<DeviceContext> = {
  ...createPointListHandlers('', Int32Array),
  ...createPointListHandlers('16', Int16Array),
  [EMF_RECORDS.moveTo]: (reader, device) => device.moveTo(readPoint32(reader)),
  [EMF_RECORDS.lineTo]: (reader, device) => device.continueFigure([{ type: 'line', ...readPoint32(reader) }]),
  [EMF_RECORDS.rectangle]: (reader, device) => device.drawPath(createRectPath(readCornerRect(reader)), 'fillAndStroke'),
  [EMF_RECORDS.ellipse]: (reader, device) =>
    device.drawPath(createEllipsePath(readCornerRect(reader)), 'fillAndStroke'),
  [EMF_RECORDS.roundRect]: (reader, device) => drawRoundedRect(device, readCornerRect(reader), readPoint32(reader)),
  [EMF_RECORDS.arc]: (reader, device) => drawArc(device, readArc(reader), 'open'),
  [EMF_RECORDS.chord]: (reader, device) => drawArc(device, readArc(reader), 'chord'),
  [EMF_RECORDS.pie]: (reader, device) => drawArc(device, readArc(reader), 'pie'),
  [EMF_RECORDS.arcTo]: (reader, device) => continueWithArc(device, createGdiArcPath(device, readArc(reader), 'open')),
  [EMF_RECORDS.angleArc]: (reader, device) => {
    const bounds = inflateRect({ ...readPoint32(reader), width: 0, height: 0 }, reader.readUint32());
    continueWithArc(device, createSweptArcPath(bounds, -readFloat(reader), -readFloat(reader), 'open'));
  },
  [EMF_RECORDS.setPixel]: (reader, device) => drawPixel(device, readPoint32(reader), readColorRef(reader)),
  [EMF_RECORDS.gradientFill]: fillGradient,
  [EMF_RECORDS.paintRgn]: (reader, device) =>
    device.fillWithBrush(
      readRegionPath(reader.skip(BOUNDS_BYTES + REGION_SIZE_BYTES), device.state.transform),
      device.state.brush,
    ),
  [EMF_RECORDS.fillRgn]: (reader, device) => {
    const brush = getObject(device, reader.skip(BOUNDS_BYTES + REGION_SIZE_BYTES).readUint32());
    if (brush?.type === 'brush') device.fillWithBrush(readRegionPath(reader, device.state.transform), brush);
  },

  [EMF_RECORDS.beginPath]: (_reader, device) => device.beginPath(),
  [EMF_RECORDS.endPath]: (_reader, device) => device.endPath(),
  [EMF_RECORDS.abortPath]: (_reader, device) => device.endPath(),
  [EMF_RECORDS.closeFigure]: (_reader, device) => device.closeFigure(),
  [EMF_RECORDS.fillPath]: (_reader, device) => device.paintRecordedPath('fill'),
  [EMF_RECORDS.strokePath]: (_reader, device) => device.paintRecordedPath('stroke'),
  [EMF_RECORDS.strokeAndFillPath]: (_reader, device) => device.paintRecordedPath('fillAndStroke'),
};
