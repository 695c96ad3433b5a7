import type { FillRule } from '../graphics/displayList';
import { getBoundingRect, intersectRects, type Point, type Rect } from '../graphics/geometry';
import { createTranslation, transformPoint, type Matrix } from '../graphics/matrix';
import { createRectPath, transformPath, type Path } from '../graphics/path';
import { enforceLimit } from '../limits';

export interface ClipArea {
  path: Path;
  fillRule: FillRule;
}

/** The intersection of its areas. Without any, nothing is clipped. */
export type Clip = readonly ClipArea[];

export type ClipMode = 'replace' | 'intersect' | 'union' | 'xor' | 'exclude' | 'complement';

export const NO_CLIP: Clip = [];
export const EMPTY_CLIP: Clip = [{ path: [], fillRule: 'nonzero' }];

const RECT_SEGMENT_COUNT = 5;
/** Reaches beyond the edges of any picture. */
const UNBOUNDED_PATH = createRectPath({ x: -100, y: -100, width: 32_000, height: 32_000 });

export function createClip(path: Path, fillRule: FillRule = 'nonzero'): Clip {
  return [{ path, fillRule }];
}

/** Stands in for the whole intersection, where an operation needs it as one path. */
function getInnermostPath(clip: Clip): Path {
  return clip.length === 0 ? UNBOUNDED_PATH : clip[clip.length - 1].path;
}

function invertClip(clip: Clip): Clip {
  return createClip([...UNBOUNDED_PATH, ...getInnermostPath(clip)], 'evenodd');
}

function findUprightRect(area: ClipArea | undefined): Rect | undefined {
  const corners =
    area?.path.length === RECT_SEGMENT_COUNT
      ? area.path.filter(segment => segment.type === 'move' || segment.type === 'line')
      : [];
  const isUpright = corners.every(
    ({ x, y }, index) => x === corners[(index + 1) % 4]?.x || y === corners[(index + 1) % 4]?.y,
  );
  return corners.length === 4 && isUpright ? getBoundingRect(corners) : undefined;
}

/** Merges consecutive rectangles, because some programs intersect the clip once for each thing that they draw. */
function intersectClips(current: Clip, operand: Clip): Clip {
  const operandRect = operand.length === 1 ? findUprightRect(operand[0]) : undefined;
  const currentRect = operandRect && findUprightRect(current[current.length - 1]);
  if (!operandRect || !currentRect) {
    enforceLimit('nestingDepth', current.length + operand.length);
    return [...current, ...operand];
  }
  const rect = intersectRects(currentRect, operandRect);
  return rect ? [...current.slice(0, -1), ...createClip(createRectPath(rect))] : EMPTY_CLIP;
}

function uniteClips(current: Clip, operand: Clip): Clip {
  if (operand.length === 0) return NO_CLIP;
  return current.map(({ path }) => ({ path: [...path, ...getInnermostPath(operand)], fillRule: 'nonzero' }));
}

/** Returns the clip after `operand` has been applied to `current`. */
export function combineClips(current: Clip, operand: Clip, mode: ClipMode = 'intersect'): Clip {
  switch (mode) {
    case 'replace':
      return operand;
    case 'intersect':
      return intersectClips(current, operand);
    case 'union':
      return uniteClips(current, operand);
    case 'xor':
      return createClip([...getInnermostPath(current), ...getInnermostPath(operand)], 'evenodd');
    case 'exclude':
      return combineClips(current, invertClip(operand));
    case 'complement':
      return combineClips(operand, invertClip(current));
  }
}

export function transformClip(transform: Matrix, clip: Clip): Clip {
  return clip.map(({ path, fillRule }) => ({ path: transformPath(transform, path), fillRule }));
}

/** Moves `clip` by `offset`, which `transform` maps to output coordinates. */
export function offsetClip(clip: Clip, offset: Point, transform: Matrix): Clip {
  const { x, y } = transformPoint({ ...transform, e: 0, f: 0 }, offset);
  return transformClip(createTranslation(x, y), clip);
}
