import type { Point } from './geometry';
import { createQuadraticSegment, type Path } from './path';

const COMMAND_PATTERN = /[MLQZ][^MLQZ]*/g;

/** Converts the result of `FontFace.getGlyphPathData`. */
export function parseGlyphPath(pathData: string): Path {
  let end: Point = { x: 0, y: 0 };
  return (pathData.match(COMMAND_PATTERN) ?? []).map(command => {
    if (command === 'Z') return { type: 'close' };
    const values = command.slice(1).split(' ').map(Number);
    const start = end;
    end = { x: values[values.length - 2], y: values[values.length - 1] };
    if (command[0] === 'Q') return createQuadraticSegment(start, { x: values[0], y: values[1] }, end);
    return { type: command[0] === 'M' ? 'move' : 'line', x: end.x, y: end.y };
  });
}
