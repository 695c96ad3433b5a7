// Lenient readers for dictionaries that other apps wrote. A value of the wrong type counts as absent.
import { PDFArray, PDFDict, PDFHexString, PDFName, PDFNumber, PDFString, type PDFObject } from 'pdf-lib';
import { getBoundingRect, type Point, type Rect } from '../../graphics/geometry';

/** Follows `keys` through nested dictionaries. */
export function getValue(dictionary: PDFObject | undefined, ...keys: string[]): PDFObject | undefined {
  let value = dictionary;
  for (const key of keys) value = value instanceof PDFDict ? value.lookup(PDFName.of(key)) : undefined;
  return value;
}

export function toNumber(value: PDFObject | undefined): number | undefined {
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Decodes a text string or a name. */
export function toText(value: PDFObject | undefined): string {
  const hasText = value instanceof PDFString || value instanceof PDFHexString || value instanceof PDFName;
  return hasText ? value.decodeText() : '';
}

export function toElements(value: PDFObject | undefined): (PDFObject | undefined)[] {
  return value instanceof PDFArray ? value.asArray().map((_element, index) => value.lookup(index)) : [];
}

export function toNumbers(value: PDFObject | undefined): number[] {
  return toElements(value).map(element => toNumber(element) ?? 0);
}

export function toPoints(value: PDFObject | undefined): Point[] {
  const numbers = toNumbers(value);
  const points: Point[] = [];
  for (let index = 1; index < numbers.length; index += 2) points.push({ x: numbers[index - 1], y: numbers[index] });
  return points;
}

export function toRect(value: PDFObject | undefined): Rect | undefined {
  const corners = toPoints(value);
  return corners.length === 2 ? getBoundingRect(corners) : undefined;
}
