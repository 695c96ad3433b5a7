import { createEllipsePath, createLinePath, createRectPath, type Path } from '../../../graphics/path';

/** The end point of the line is at (0, 0), and the line runs along the positive x axis. An arrow is 2 units wide. */
export interface LineEndShape {
  filledPath?: Path;
  strokedPath?: Path;
  /** How far before its end point the line stops. */
  setback: number;
}

const MARK_RADIUS = 0.75;

function createChevron(length: number, tipX: number = 0, halfWidth: number = 1): Path {
  return [
    { type: 'move', x: tipX + length, y: halfWidth },
    { type: 'line', x: tipX, y: 0 },
    { type: 'line', x: tipX + length, y: -halfWidth },
  ];
}

function createTriangle(length: number, tipX: number = 0): Path {
  return [...createChevron(length, tipX), { type: 'close' }];
}

/** Closes the `sides` of an arrow of length 2 with a curve that crosses the line at `baseX`. */
function addCurvedBase(sides: Path, baseX: number): Path {
  const controlX = 2 + ((baseX - 2) * 4) / 3;
  return [...sides, { type: 'cubic', x1: controlX, y1: -0.37, x2: controlX, y2: 0.37, x: 2, y: 1 }, { type: 'close' }];
}

function createDiamond(tipX: number): Path {
  return [...createChevron(2.25, tipX, 1.125), { type: 'line', x: tipX + 4.5, y: 0 }, { type: 'close' }];
}

function createCircle(centerX: number): Path {
  return createEllipsePath({
    x: centerX - MARK_RADIUS,
    y: -MARK_RADIUS,
    width: 2 * MARK_RADIUS,
    height: 2 * MARK_RADIUS,
  });
}

function createBars(...positions: number[]): Path {
  return positions.flatMap(x => createLinePath(x, -MARK_RADIUS, x, MARK_RADIUS));
}

const CURVED_SIDES: Path = [
  { type: 'move', x: 2, y: 1 },
  { type: 'cubic', x1: 1.53, y1: 0.38, x2: 0.79, y2: 0.01, x: 0, y: 0 },
  { type: 'cubic', x1: 0.79, y1: -0.01, x2: 1.53, y2: -0.38, x: 2, y: -1 },
];
const SQUARE = createRectPath({ x: -MARK_RADIUS, y: -MARK_RADIUS, width: 2 * MARK_RADIUS, height: 2 * MARK_RADIUS });
const CROWS_FOOT = createChevron(-1.5, 1.5, MARK_RADIUS);
const END_CIRCLE = createCircle(MARK_RADIUS);
const OPTIONAL_MARK = [...createLinePath(0, 0, 1.5, 0), ...createCircle(2.25)];

/** By the value of `BeginArrow` and `EndArrow`. The proportions are those of Visio's PDF and SVG exports. */
export const LINE_END_SHAPES: Record<number, LineEndShape | undefined> = {
  1: { strokedPath: createChevron(1), setback: 0 },
  2: { filledPath: createTriangle(1), setback: 1 },
  3: { strokedPath: createChevron(2), setback: 0 },
  4: { filledPath: createTriangle(2), setback: 2 },
  5: { filledPath: addCurvedBase(createChevron(2), 1.75), setback: 1.75 },
  6: { filledPath: addCurvedBase(createChevron(2), 2.25), setback: 2.25 },
  7: { strokedPath: CURVED_SIDES, setback: 0 },
  8: { filledPath: addCurvedBase(CURVED_SIDES, 1.75), setback: 1.75 },
  9: { strokedPath: createLinePath(1, -1, -1, 1), setback: 0 },
  10: { filledPath: createCircle(0), setback: MARK_RADIUS },
  11: { filledPath: SQUARE, setback: MARK_RADIUS },
  12: { strokedPath: createChevron(3), setback: 0 },
  13: { filledPath: createTriangle(3), setback: 3 },
  14: { strokedPath: createTriangle(3), setback: 3 },
  15: { strokedPath: createTriangle(1), setback: 1 },
  16: { strokedPath: createTriangle(2), setback: 2 },
  17: { strokedPath: addCurvedBase(createChevron(2), 1.75), setback: 1.75 },
  18: { strokedPath: addCurvedBase(createChevron(2), 2.25), setback: 2.25 },
  19: { strokedPath: addCurvedBase(CURVED_SIDES, 1.65), setback: 1.65 },
  20: { strokedPath: createCircle(0), setback: MARK_RADIUS },
  21: { strokedPath: SQUARE, setback: MARK_RADIUS },
  22: { strokedPath: createDiamond(0), setback: 4.5 },
  23: { strokedPath: createLinePath(2.5, 1, 1.5, -1), setback: 0 },
  24: { strokedPath: createBars(1.5), setback: 0 },
  25: { strokedPath: createBars(1.5, 2.25), setback: 0 },
  26: { strokedPath: createBars(1.5, 2.25, 3), setback: 0 },
  27: { strokedPath: CROWS_FOOT, setback: 0 },
  28: { strokedPath: [...CROWS_FOOT, ...createBars(2)], setback: 0 },
  29: { strokedPath: [...CROWS_FOOT, ...OPTIONAL_MARK], setback: 3 },
  30: { strokedPath: [...createBars(0.75), ...OPTIONAL_MARK], setback: 3 },
  31: { strokedPath: [...END_CIRCLE, ...createBars(2.25)], setback: 1.5 },
  32: { strokedPath: [...END_CIRCLE, ...createBars(2.25, 3)], setback: 1.5 },
  33: { strokedPath: [...END_CIRCLE, ...createBars(2.25, 3, 3.75)], setback: 1.5 },
  34: { strokedPath: [...END_CIRCLE, ...createDiamond(1.5)], setback: 6 },
  35: { filledPath: END_CIRCLE, strokedPath: createBars(2.25), setback: 1.5 },
  36: { filledPath: END_CIRCLE, strokedPath: createBars(2.25, 3), setback: 1.5 },
  37: { filledPath: END_CIRCLE, strokedPath: createBars(2.25, 3, 3.75), setback: 1.5 },
  38: { filledPath: END_CIRCLE, strokedPath: createDiamond(1.5), setback: 6 },
  39: { filledPath: [...createTriangle(2), ...createTriangle(2, 2)], setback: 4 },
  40: { strokedPath: [...createTriangle(2), ...createTriangle(2, 2)], setback: 4 },
  41: { strokedPath: END_CIRCLE, setback: 1.5 },
  42: { filledPath: END_CIRCLE, setback: 1.5 },
  43: { strokedPath: [...createChevron(2), ...createChevron(2, 2)], setback: 0 },
  44: { strokedPath: [...createChevron(2), ...createBars(3)], setback: 0 },
  45: { strokedPath: [...createChevron(2), ...createChevron(2, 2), ...createBars(5)], setback: 0 },
};
