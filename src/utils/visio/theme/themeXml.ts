import type { XmlElement } from '../../xml/XmlElement';

// DrawingML stores lengths in English Metric Units, fractions in 1/100000 and angles in 1/60000 of a degree.
const EMUS_PER_INCH = 914_400;
const FRACTION_DENOMINATOR = 100_000;
const ANGLE_UNITS_PER_TURN = 21_600_000;

/** Follows `path`, a list of child element names. */
export function findElement(element: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
  return path.reduce((parent, name) => parent?.children.find(child => child.name === name), element);
}

/** Finds one of Visio's additions to DrawingML, which are stored in `extLst`. */
export function findExtension(element: XmlElement | undefined, name: string): XmlElement | undefined {
  const extensions = findElement(element, 'extLst')?.children ?? [];
  return extensions.flatMap(extension => extension.children).find(child => child.name === name);
}

export function readNumber(element: XmlElement | undefined, attributeName: string, defaultValue: number = 0): number {
  const value = Number(element?.attributes[attributeName]);
  return Number.isFinite(value) ? value : defaultValue;
}

export function readInches(element: XmlElement | undefined, attributeName: string): number {
  return readNumber(element, attributeName) / EMUS_PER_INCH;
}

export function readFraction(element: XmlElement | undefined, attributeName: string, defaultValue: number = 0): number {
  return readNumber(element, attributeName, defaultValue * FRACTION_DENOMINATOR) / FRACTION_DENOMINATOR;
}

/** Returns a clockwise angle as a share of a full turn. */
export function readTurns(element: XmlElement | undefined, attributeName: string): number {
  return readNumber(element, attributeName) / ANGLE_UNITS_PER_TURN;
}
