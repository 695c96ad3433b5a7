import { clamp } from './geometry';
import type { Matrix } from './matrix';

/** The largest magnitude that every PDF reader accepts. It also keeps numbers out of exponent notation. */
const MAX_MAGNITUDE = 2 ** 31 - 1;
/** A scale factor multiplies its rounding error by the coordinates, so it needs more digits than they do. */
const SCALE_FRACTION_DIGITS = 8;

function limitMagnitude(value: number): number {
  if (!Number.isFinite(value)) throw new RangeError(`value ${value} is not a finite number`);
  return clamp(value, -MAX_MAGNITUDE, MAX_MAGNITUDE);
}

/** Formats `value` with at most three decimals, in a notation that SVG and PDF share. */
export function formatNumber(value: number): string {
  return `${Math.round(limitMagnitude(value) * 1000) / 1000}`;
}

function formatScale(value: number): string {
  return Number.isInteger(value) ? formatNumber(value) : limitMagnitude(value).toFixed(SCALE_FRACTION_DIGITS);
}

/** Returns the six components, separated by spaces. */
export function formatMatrix({ a, b, c, d, e, f }: Matrix): string {
  return [a, b, c, d, e, f].map(formatScale).join(' ');
}
