import type { ByteReader } from '../../binary/ByteReader';
import { decodeUtf16Text } from '../../binary/windowsText';
import { getMeanScale, IDENTITY_MATRIX, multiplyMatrices } from '../../graphics/matrix';
import { createEllipsePath, createRectPath, type Path } from '../../graphics/path';
import { layoutTextLine } from '../../text/layoutPlainText';
import { createSweptArcPath, type ArcClosure } from '../arcPath';
import { NO_CLIP, transformClip, type Clip } from '../clip';
import { validateMatrix } from '../coordinates';
import { createBezierFigure, createClosedFigure, createOpenFigure } from '../pointPaths';
import { readArray, readFloat, readFloatPoint, readMatrix, type Coordinates } from '../readValues';
import { createConstantBrush, readColor, type Brush } from './brushData';
import { EMF_PLUS_RECORDS } from './emfPlusRecordTypes';
import type { EmfPlusHandlers, Graphics } from './Graphics';
import { readPoints, readRect } from './readGeometry';
import { UnsupportedFeatureError } from './UnsupportedFeatureError';

const INLINE_COLOR_FLAG = 0x8000;
const CLOSED_LINES_FLAG = 0x2000;
const DRIVER_STRING_OPTIONS = { unicode: 0x1, vertical: 0x2, firstPositionOnly: 0x4 };

function readFillBrush(reader: ByteReader, graphics: Graphics, flags: number): Brush {
  if (flags & INLINE_COLOR_FLAG) return createConstantBrush(readColor(reader));
  return graphics.objects.getObject('brush', reader.readUint32());
}

function readPointList(reader: ByteReader, flags: number): Coordinates {
  return readPoints(reader, reader.readUint32(), flags);
}

function readRectsPath(reader: ByteReader, flags: number): Path {
  return readArray(reader, reader.readUint32(), () => readRect(reader, flags)).flatMap(createRectPath);
}

function readArcPath(reader: ByteReader, flags: number, closure: ArcClosure): Path {
  const [startDegrees, sweepDegrees] = readArray(reader, 2, readFloat);
  return createSweptArcPath(readRect(reader, flags), startDegrees, sweepDegrees, closure);
}

function fillRegion(graphics: Graphics, brush: Brush, region: Clip): void {
  const path = createRectPath({ x: 0, y: 0, ...graphics.playback.outputSize });
  const transform = graphics.getTransform();
  graphics.addItem({ type: 'path', path, fill: brush.getPaint(path, transform) }, transformClip(transform, region));
}

/** Draws text whose record gives each character's position on the baseline. */
async function drawDriverString(reader: ByteReader, graphics: Graphics, flags: number): Promise<void> {
  const font = graphics.objects.getObject('font', flags);
  const paint = readFillBrush(reader, graphics, flags).getPaint([], IDENTITY_MATRIX);
  const [options, hasMatrix, characterCount] = readArray(reader, 3, () => reader.readUint32());
  if (characterCount === 0) return;
  const text = decodeUtf16Text(reader.readBytes(2 * characterCount));
  const positions = readArray(
    reader,
    options & DRIVER_STRING_OPTIONS.firstPositionOnly ? 1 : characterCount,
    readFloatPoint,
  );
  const { a, b, c, d } = hasMatrix ? readMatrix(reader) : IDENTITY_MATRIX;
  const [origin] = positions;
  const isHorizontalUnicode =
    (options & (DRIVER_STRING_OPTIONS.unicode | DRIVER_STRING_OPTIONS.vertical)) === DRIVER_STRING_OPTIONS.unicode;
  const isStraight = a === 1 && b === 0 && c === 0 && d === 1 && positions.every(({ y }) => y === origin.y);
  if (!isHorizontalUnicode || !isStraight || paint.type !== 'solid')
    throw new UnsupportedFeatureError('transformed text');

  // The text is laid out at its output size, because the writers round positions to a fixed number of decimals.
  const worldToOutput = graphics.getTransform();
  const scale = getMeanScale(worldToOutput);
  const transform = validateMatrix(
    multiplyMatrices(worldToOutput, { a: 1 / scale, b: 0, c: 0, d: 1 / scale, e: origin.x, f: origin.y }),
  );
  const fontSize = graphics.convertToWorldLength(font.style.fontSize, font.unit) * scale;
  const advances =
    positions.length === 1 ? undefined : positions.map(({ x }, index) => ((positions[index + 1]?.x ?? x) - x) * scale);
  const { context } = graphics.playback;
  const style = { ...font.style, fontSize, color: paint.color, opacity: paint.opacity };
  const layout = await layoutTextLine(context.fontLibrary, text, style, { advances });
  for (const warning of layout.warnings) context.addWarning(warning);
  graphics.addItem({ type: 'group', transform, items: layout.items });
}

export const DRAWING_RECORD_HANDLERS: EmfPlusHandlers = {
  [EMF_PLUS_RECORDS.clear]: (reader, graphics) => fillRegion(graphics, createConstantBrush(readColor(reader)), NO_CLIP),
  [EMF_PLUS_RECORDS.fillRegion]: (reader, graphics, flags) =>
    fillRegion(graphics, readFillBrush(reader, graphics, flags), graphics.objects.getObject('region', flags)),
  [EMF_PLUS_RECORDS.fillRects]: (reader, graphics, flags) =>
    graphics.fillPath(readFillBrush(reader, graphics, flags), readRectsPath(reader, flags), 'nonzero'),
  [EMF_PLUS_RECORDS.fillPolygon]: (reader, graphics, flags) =>
    graphics.fillPath(readFillBrush(reader, graphics, flags), createClosedFigure(readPointList(reader, flags))),
  [EMF_PLUS_RECORDS.fillEllipse]: (reader, graphics, flags) =>
    graphics.fillPath(readFillBrush(reader, graphics, flags), createEllipsePath(readRect(reader, flags))),
  [EMF_PLUS_RECORDS.fillPie]: (reader, graphics, flags) =>
    graphics.fillPath(readFillBrush(reader, graphics, flags), readArcPath(reader, flags, 'pie')),
  [EMF_PLUS_RECORDS.fillPath]: (reader, graphics, flags) => {
    const { path, fillRule } = graphics.objects.getObject('path', flags);
    graphics.fillPath(readFillBrush(reader, graphics, flags), path, fillRule);
  },

  [EMF_PLUS_RECORDS.drawRects]: (reader, graphics, flags) => graphics.strokePath(flags, readRectsPath(reader, flags)),
  [EMF_PLUS_RECORDS.drawLines]: (reader, graphics, flags) => {
    const points = readPointList(reader, flags);
    graphics.strokePath(flags, flags & CLOSED_LINES_FLAG ? createClosedFigure(points) : createOpenFigure(points));
  },
  [EMF_PLUS_RECORDS.drawBeziers]: (reader, graphics, flags) =>
    graphics.strokePath(flags, createBezierFigure(readPointList(reader, flags))),
  [EMF_PLUS_RECORDS.drawEllipse]: (reader, graphics, flags) =>
    graphics.strokePath(flags, createEllipsePath(readRect(reader, flags))),
  [EMF_PLUS_RECORDS.drawPie]: (reader, graphics, flags) =>
    graphics.strokePath(flags, readArcPath(reader, flags, 'pie')),
  [EMF_PLUS_RECORDS.drawArc]: (reader, graphics, flags) =>
    graphics.strokePath(flags, readArcPath(reader, flags, 'open')),
  [EMF_PLUS_RECORDS.drawPath]: (reader, graphics, flags) =>
    graphics.strokePath(reader.readUint32(), graphics.objects.getObject('path', flags).path),
  [EMF_PLUS_RECORDS.drawDriverString]: drawDriverString,
};
