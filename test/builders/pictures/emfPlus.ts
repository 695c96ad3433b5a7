// The record types are literals from [MS-EMFPLUS]. Each builder returns an EMF comment that holds one record.
import { buildEmfRecord } from './emf';
import { encodeFloat32s, encodeInt16s, encodeInt32s, joinAligned } from './littleEndian';

const VERSION = encodeInt32s(0xdbc01002);

function buildEmfPlusRecord(type: number, flags: number, ...parts: Uint8Array[]) {
  const body = joinAligned(parts, 4);
  const record = Buffer.concat([encodeInt16s(type, flags), encodeInt32s(12 + body.length, body.length), body]);
  return buildEmfRecord(70, encodeInt32s(4 + record.length), Buffer.from('EMF+'), record);
}

/** An object's index in the table equals its type. */
function buildObject(objectType: number, ...parts: Uint8Array[]) {
  return buildEmfPlusRecord(0x4008, (objectType << 8) | objectType, VERSION, ...parts);
}

function buildPen(color: number, width: number, { startCap = 0, endCap = 0, lineStyle = 0 } = {}) {
  const fields = [encodeInt32s(0, 0x26, 0), encodeFloat32s(width), encodeInt32s(startCap, endCap, lineStyle)];
  return buildObject(2, ...fields, VERSION, encodeInt32s(0, color));
}

function buildPath(coordinates: number[], pathFlags = 0) {
  const types = Array.from({ length: coordinates.length / 2 }, (_, index) => (index === 0 ? 0 : 1));
  return buildObject(3, encodeInt32s(types.length, pathFlags), encodeFloat32s(...coordinates), Buffer.from(types));
}

const STROKE_PATH_WITH_PEN = buildEmfPlusRecord(0x4015, 3, encodeInt32s(2));
const FILL_FRAME_WITH_BRUSH = buildEmfPlusRecord(0x400a, 0, encodeInt32s(1, 1), encodeFloat32s(0, 0, 100, 100));

/** Colors are 0xAARRGGBB, and a `rect` is x, y, width and height. */
export const emfPlus = {
  beginFile: ({ isDual = true } = {}) => buildEmfPlusRecord(0x4001, Number(isDual), VERSION, encodeInt32s(1, 96, 96)),
  getDeviceContext: () => buildEmfPlusRecord(0x4004, 0),
  saveState: () => buildEmfPlusRecord(0x4025, 0, encodeInt32s(0)),
  restoreState: () => buildEmfPlusRecord(0x4026, 0, encodeInt32s(0)),
  setWorldTransform: (...matrix: number[]) => buildEmfPlusRecord(0x402a, 0, encodeFloat32s(...matrix)),
  setPageUnit: (unit: number) => buildEmfPlusRecord(0x4030, unit, encodeFloat32s(1)),
  setClipRect: (combineMode: number, rect: number[]) =>
    buildEmfPlusRecord(0x4032, combineMode << 8, encodeFloat32s(...rect)),

  fillRect: (color: number, rect = [0, 0, 100, 100]) =>
    buildEmfPlusRecord(0x400a, 0x8000, encodeInt32s(color, 1), encodeFloat32s(...rect)),
  fillPolygonPath: (color: number, coordinates: number[], pathFlags = 0) => [
    buildPath(coordinates, pathFlags),
    buildEmfPlusRecord(0x4014, 0x8003, encodeInt32s(color)),
  ],
  drawPath: (color: number, width: number, coordinates: number[]) => [
    buildPen(color, width),
    buildPath(coordinates),
    STROKE_PATH_WITH_PEN,
  ],
  /** Strokes the path of the last `fillPolygonPath`. */
  strokeLastPath: (color: number, width: number) => [buildPen(color, width), STROKE_PATH_WITH_PEN],
  /** Fills the frame with a gradient that runs from x = 0 to `length`. */
  fillWithGradient: (startColor: number, endColor: number, { length = 100, wrapMode = 0 } = {}) => [
    buildObject(
      1,
      encodeInt32s(4, 0, wrapMode),
      encodeFloat32s(0, 0, length, 100),
      encodeInt32s(startColor, endColor, 0, 0),
    ),
    FILL_FRAME_WITH_BRUSH,
  ],
  /** Fills the frame with a gradient from the polygon through `coordinates` to the center of the frame. */
  fillWithPathGradient: (centerColor: number, edgeColor: number, coordinates: number[]) => [
    buildObject(
      1,
      encodeInt32s(3, 0, 4, centerColor),
      encodeFloat32s(50, 50),
      encodeInt32s(1, edgeColor, coordinates.length / 2),
      encodeFloat32s(...coordinates),
    ),
    FILL_FRAME_WITH_BRUSH,
  ],
  drawLine: (color: number, width: number, penOptions = {}) => [
    buildPen(color, width, penOptions),
    buildEmfPlusRecord(0x400d, 2, encodeInt32s(2), encodeFloat32s(0, 25, 50, 25)),
  ],
  drawText: (text: string, x: number, y: number) => [
    buildObject(6, encodeFloat32s(10), encodeInt32s(0, 0, 0, 5), Buffer.from('Arial', 'utf16le')),
    buildEmfPlusRecord(
      0x4036,
      0x8006,
      encodeInt32s(0xff000000, 1, 0, text.length),
      Buffer.from(text, 'utf16le'),
      encodeFloat32s(...[...text].flatMap((_, index) => [x + 8 * index, y])),
    ),
  ],

  encodeBitmapObject: (fileBytes: Uint8Array) => Buffer.concat([VERSION, encodeInt32s(1, 0, 0, 0, 0, 1), fileBytes]),
  encodeMetafileObject: (fileBytes: Uint8Array) =>
    Buffer.concat([VERSION, encodeInt32s(2, 3, fileBytes.length), fileBytes]),
  /** Defines the image in two records, as GDI+ does with a large object. */
  drawImage: (objectBytes: Uint8Array, sourceRect: number[], targetRect: number[]) => [
    buildEmfPlusRecord(0x4008, 0x8505, encodeInt32s(objectBytes.length), objectBytes.subarray(0, 32)),
    buildEmfPlusRecord(0x4008, 0x8505, encodeInt32s(objectBytes.length), objectBytes.subarray(32)),
    buildEmfPlusRecord(0x401a, 5, encodeInt32s(0, 2), encodeFloat32s(...sourceRect, ...targetRect)),
  ],
};
