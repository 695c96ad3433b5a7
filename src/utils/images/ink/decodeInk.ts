// Microsoft's Ink Serialized Format: a sequence of tagged entries, with lengths in hundredths of a millimeter.
import { ByteReader } from '../../binary/ByteReader';
import { BLACK, createColor } from '../../graphics/color';
import { getControlPointBounds } from '../../graphics/displayBounds';
import { createSolidPaint, type DisplayList, type PathItem, type Stroke } from '../../graphics/displayList';
import { inflateRect, uniteRects, type Rect } from '../../graphics/geometry';
import { createScale, createTranslation, IDENTITY_MATRIX, type Matrix } from '../../graphics/matrix';
import { createPolylinePath, transformPath, type Path } from '../../graphics/path';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { ImageFormatError } from '../ImageFormatError';
import { readCoordinates, readVarint } from './inkValues';

interface InkStroke {
  path: Path;
  stroke: Stroke;
  bounds?: Rect;
}

const TAGS = {
  inkSpaceRect: 0,
  penTable: 2,
  pen: 3,
  penIndex: 9,
  stroke: 10,
  descriptorIndex: 13,
  transformTable: 15,
  transform: 16,
  uniformScale: 17,
  scale: 18,
  translation: 20,
  scaleAndTranslation: 21,
  transformIndex: 23,
  metricIndex: 26,
  widthFraction: 27,
  color: 68,
  width: 69,
  height: 70,
  transparency: 80,
  rasterOperation: 87,
  firstCustom: 100,
};
const DEFAULT_PEN_SIZE = 53;
const HIGHLIGHTER_RASTER_OPERATION = 9;
const HIGHLIGHTER_OPACITY = 0.5;

function readSizedEntry(reader: ByteReader, tag: number): ByteReader {
  // The size of a compressed entry does not count its first byte, which names the algorithm.
  const isCompressed = tag === TAGS.widthFraction || tag >= TAGS.firstCustom;
  return new ByteReader(reader.readBytes(readVarint(reader) + (isCompressed ? 1 : 0)));
}

function readTable<Entry>(reader: ByteReader, readEntry: (reader: ByteReader) => Entry): Entry[] {
  const entries: Entry[] = [];
  while (reader.remainingBytes > 0) entries.push(readEntry(reader));
  return entries;
}

function createPen(valuesByTag: Map<number, number>): Stroke {
  const colorRef = valuesByTag.get(TAGS.color) ?? BLACK;
  const color = createColor(colorRef & 0xff, (colorRef >> 8) & 0xff, (colorRef >> 16) & 0xff);
  const isHighlighter = valuesByTag.get(TAGS.rasterOperation) === HIGHLIGHTER_RASTER_OPERATION;
  const opacity = isHighlighter ? HIGHLIGHTER_OPACITY : 1 - (valuesByTag.get(TAGS.transparency) ?? 0) / 255;
  const width = Math.max(valuesByTag.get(TAGS.width) ?? DEFAULT_PEN_SIZE, valuesByTag.get(TAGS.height) ?? 1);
  return { paint: createSolidPaint(color, opacity), width, cap: 'round', join: 'round' };
}

function readPen(parentReader: ByteReader): Stroke {
  const reader = readSizedEntry(parentReader, TAGS.pen);
  const valuesByTag = new Map<number, number>();
  while (reader.remainingBytes > 0) {
    const tag = readVarint(reader);
    if (tag === TAGS.widthFraction || tag >= TAGS.firstCustom) readSizedEntry(reader, tag);
    else if (tag === TAGS.transparency) valuesByTag.set(tag, reader.readUint8());
    else valuesByTag.set(tag, tag === TAGS.rasterOperation ? reader.readUint32() : readVarint(reader));
  }
  return createPen(valuesByTag);
}

function readTransform(reader: ByteReader, tag: number): Matrix {
  const readValue = (): number => reader.readFloat32();
  if (tag === TAGS.scale) return createScale(readValue(), readValue());
  if (tag === TAGS.translation) return createTranslation(readValue(), readValue());
  if (tag === TAGS.scaleAndTranslation)
    return { ...createScale(readValue(), readValue()), e: readValue(), f: readValue() };
  if (tag === TAGS.transform)
    return { a: readValue(), b: readValue(), c: readValue(), d: readValue(), e: readValue(), f: readValue() };
  if (tag !== TAGS.uniformScale) throw new ImageFormatError(`ink has unsupported transform tag ${tag}`);
  const scale = readValue();
  return createScale(scale, scale);
}

/** The pressure and the other values that follow the coordinates are not drawn. */
function readStrokePath(reader: ByteReader): Path {
  const pointCount = readVarint(reader);
  const xCoordinates = readCoordinates(reader, pointCount);
  const points = readCoordinates(reader, pointCount).map((y, index) => ({ x: xCoordinates[index], y }));
  // A dot needs a segment, to which the round caps attach.
  return createPolylinePath(pointCount === 1 ? [...points, ...points] : points);
}

async function readStrokes(reader: ByteReader, timeSlicer: TimeSlicer): Promise<InkStroke[]> {
  const strokes: InkStroke[] = [];
  const indexesByTag = new Map<number, number>();
  let pens: Stroke[] = [];
  let transforms: Matrix[] = [];
  while (reader.remainingBytes > 0) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const tag = readVarint(reader);
    if (tag === TAGS.stroke) {
      const transform = transforms[indexesByTag.get(TAGS.transformIndex) ?? 0] ?? IDENTITY_MATRIX;
      const stroke = pens[indexesByTag.get(TAGS.penIndex) ?? 0] ?? createPen(new Map());
      const path = transformPath(transform, readStrokePath(readSizedEntry(reader, tag)));
      strokes.push({ path, stroke, bounds: getControlPointBounds(path) });
    } else if ([TAGS.penIndex, TAGS.descriptorIndex, TAGS.transformIndex, TAGS.metricIndex].includes(tag)) {
      indexesByTag.set(tag, readVarint(reader));
    } else if (tag === TAGS.pen) {
      pens = [readPen(reader)];
    } else if (tag === TAGS.penTable) {
      pens = readTable(readSizedEntry(reader, tag), readPen);
    } else if (tag === TAGS.transformTable) {
      transforms = readTable(readSizedEntry(reader, tag), table => readTransform(table, readVarint(table)));
    } else if (tag >= TAGS.transform && tag < TAGS.transformIndex) {
      transforms = [readTransform(reader, tag)];
    } else if (tag === TAGS.inkSpaceRect) {
      for (let sideIndex = 0; sideIndex < 4; sideIndex++) readVarint(reader);
    } else {
      readSizedEntry(reader, tag);
    }
  }
  return strokes;
}

/** Returns the pen strokes, in a display list that is just large enough for them. */
export async function decodeInk(bytes: Uint8Array, timeSlicer: TimeSlicer): Promise<DisplayList> {
  const reader = new ByteReader(bytes);
  const version = readVarint(reader);
  if (version !== 0) throw new ImageFormatError(`ink has unknown version ${version}`);
  const strokes = await readStrokes(new ByteReader(reader.readBytes(readVarint(reader))), timeSlicer);

  const strokeBounds = strokes.flatMap(({ bounds }) => bounds ?? []);
  const pointBounds = strokeBounds.length > 0 ? uniteRects(strokeBounds) : { x: 0, y: 0, width: 0, height: 0 };
  const penWidth = strokes.reduce((width, item) => Math.max(width, item.stroke.width), 1);
  const { x, y, width, height } = inflateRect(pointBounds, penWidth / 2);
  if (!Number.isFinite(width * height) || width * height === 0)
    throw new ImageFormatError(`ink has width ${width} and height ${height}`);
  const items = strokes.map(({ path, stroke }): PathItem => ({ type: 'path', path, stroke }));
  return { width, height, items: [{ type: 'group', transform: createTranslation(-x, -y), items }] };
}
