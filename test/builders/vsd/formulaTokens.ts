import { encodeFloat64s, encodeInt32s } from './encodeStreams';

export function encodeStringToken(text: string): Buffer {
  return Buffer.of(0x60, text.length, ...Buffer.from(`${text}\0`, 'utf16le'));
}

/** This is also how a cell stores a number with its unit. */
export function encodeNumberToken(value: number, unitCode: number = 0x20): Buffer {
  return Buffer.of(unitCode, ...encodeFloat64s(value));
}

export function encodeCallToken(functionId: number): Buffer {
  return Buffer.of(0x7a, functionId, 0, 0, 0x40);
}

/** Refers to the first cell of a section of another shape. */
export function encodeSectionReferenceToken(shapeId: number, sectionNumber: number): Buffer {
  return Buffer.of(0x70, ...encodeInt32s(shapeId, 0), sectionNumber, 0, 0);
}

export function encodeTriggerToken(shapeId: number): Buffer {
  return Buffer.of(0x74, ...encodeInt32s(0x6000004e, shapeId));
}
