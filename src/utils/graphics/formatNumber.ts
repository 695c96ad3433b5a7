import type { Matrix } from './matrix';
import type { PathSegment } from './path';

/** The largest magnitude that every PDF reader accepts. It also keeps numbers out of exponent notation. */
const MAX_MAGNITUDE = 2 ** 31 - 1;
const LENGTH_FRACTION_DIGITS = 3;
/** A scale factor multiplies its rounding error by the coordinates, so it needs more digits than they do. */
const SCALE_FRACTION_DIGITS = 8;

function formatFixed(value: number, fractionDigits: number): string {
  if (value === (value | 0)) return '' + value;
  // On Hermes, toFixed takes less than half the time of rounding and converting to the shortest string.
  if (value > -MAX_MAGNITUDE && value < MAX_MAGNITUDE) return value.toFixed(fractionDigits);
  if (!Number.isFinite(value)) throw new RangeError(`value ${value} is not a finite number`);
  return String(Math.sign(value) * MAX_MAGNITUDE);
}

/** Formats `value` as an integer or with three decimals, in a notation that SVG and PDF share. */
export function formatNumber(value: number): string {
  return formatFixed(value, LENGTH_FRACTION_DIGITS);
}

/** Returns the six components, separated by spaces. */
export function formatMatrix({ a, b, c, d, e, f }: Matrix): string {
  return [a, b, c, d, e, f].map(value => formatFixed(value, SCALE_FRACTION_DIGITS)).join(' ');
}

/** Returns the control points and the end point of `segment`, separated by spaces. */
export function formatSegmentPoints(segment: Exclude<PathSegment, { type: 'close' }>): string {
  const endPoint = `${formatNumber(segment.x)} ${formatNumber(segment.y)}`;
  if (segment.type !== 'cubic') return endPoint;
  const { x1, y1, x2, y2 } = segment;
  return `${formatNumber(x1)} ${formatNumber(y1)} ${formatNumber(x2)} ${formatNumber(y2)} ${endPoint}`;
}
