import { formatMatrix, formatNumber } from './formatNumber';
import { createScale } from './matrix';

it.each([
  [12, '12'],
  [-0, '0'],
  [-1.23456, '-1.235'],
  [1e-9, '0.000'],
  [1e30, '2147483647'],
])('formats %d as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

it.each([NaN, Infinity, -Infinity])('rejects %d', value => {
  expect(() => formatNumber(value)).toThrow(RangeError);
});

it('keeps the digits of a small scale factor', () => {
  expect(formatMatrix(createScale(0.0001234, 2))).toBe('0.00012340 0 0 2 0 0');
});
