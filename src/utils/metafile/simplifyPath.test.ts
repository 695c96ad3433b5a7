import { createSolidPaint } from '../graphics/displayList';
import { createPolylinePath, transformPath } from '../graphics/path';
import { simplifyPathItem } from './simplifyPath';

const PAINT = createSolidPaint(0);
const HAIRLINE = { paint: PAINT, width: 0.25, cap: 'round', join: 'round' };
/** Long enough to be simplified. It ends at the origin. */
const LONG_PATH = createPolylinePath(Array.from({ length: 40 }, (_, index) => ({ x: 39 - index, y: 0 })));

/** Returns what becomes of `segments` at the end of a long path, in points. */
function simplifySegments(...segments) {
  const { transform, items } = simplifyPathItem({ type: 'path', path: [...LONG_PATH, ...segments], fill: PAINT });
  return transformPath(transform, items[0].path.slice(LONG_PATH.length));
}

it('rounds to a hundredth of a point', () => {
  expect(simplifySegments({ type: 'line', x: 1.254, y: 2.496 })).toEqual([{ type: 'line', x: 1.25, y: 2.5 }]);
});

it.each([
  ['is flat', 'line', { x1: 1, y1: 0.01, x2: 2, y2: 0 }],
  ['is bent', 'cubic', { x1: 1, y1: 0, x2: 2, y2: 0.02 }],
  ['runs past its end', 'cubic', { x1: 1, y1: 0, x2: 9, y2: 0 }],
])('draws a curve that %s as a %s', (_, expectedType, controlPoints) => {
  expect(simplifySegments({ type: 'cubic', ...controlPoints, x: 3, y: 0 })).toMatchObject([
    { type: expectedType, x: 3 },
  ]);
});

it('keeps a loop that ends at its start', () => {
  const loop = { type: 'cubic', x1: 5, y1: 5, x2: -5, y2: 5, x: 0, y: 0 };

  expect(simplifySegments(loop)).toEqual([loop]);
});

it('omits a line that is too short to see', () => {
  expect(simplifySegments({ type: 'line', x: 0.004, y: 0 })).toEqual([]);
});

it('keeps a dot', () => {
  expect(simplifySegments({ type: 'move', x: 5, y: 5 }, { type: 'line', x: 5, y: 5 })).toHaveLength(2);
});

it('keeps the width of a stroke', () => {
  const { transform, items } = simplifyPathItem({ type: 'path', path: LONG_PATH, stroke: HAIRLINE });

  expect(transform.a * items[0].stroke.width).toBe(0.25);
});

it.each([
  ['a wide stroke', { stroke: { ...HAIRLINE, width: 2 } }],
  ['dashes', { stroke: { ...HAIRLINE, dashLengths: [1, 1] } }],
  ['a gradient', { fill: { type: 'linearGradient' } }],
])('does not change a path with %s', (_, style) => {
  const item = { type: 'path', path: LONG_PATH, ...style };

  expect(simplifyPathItem(item)).toBe(item);
});
