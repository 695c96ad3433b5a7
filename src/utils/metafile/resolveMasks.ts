// GDI has no transparency, so programs mask with sequences of bitwise operations, which SVG and PDF do not have.
import { appendAll } from '../appendAll';
import { BLACK } from '../graphics/color';
import type { Matrix } from '../graphics/matrix';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { createClip } from './clip';
import type { BitmapOperation, DrawOperation } from './Playback';

export type MaskedOperation = DrawOperation & { mask?: BitmapOperation };

interface Match {
  replacements: MaskedOperation[];
  /** The index of the first operation after the matched ones. */
  endIndex: number;
}

const PLACEMENT_TOLERANCE_PT = 0.5;

function haveSamePlacement(first: Matrix, second: Matrix): boolean {
  const distance = Math.hypot(first.a - second.a, first.d - second.d, first.e - second.e, first.f - second.f);
  return distance < PLACEMENT_TOLERANCE_PT;
}

/** Matches a mask that blackens (AND) or whitens (OR) an outline, followed by the bitmap that fills the outline. */
function matchBitmapMask(operations: DrawOperation[], index: number): Match | undefined {
  const mask: DrawOperation | undefined = operations[index];
  const bitmap: DrawOperation | undefined = operations[index + 1];
  if (mask?.type !== 'bitmap' || bitmap?.type !== 'bitmap') return undefined;
  const isMaskPair = ['and or', 'and xor', 'or and'].includes(`${mask.mixMode} ${bitmap.mixMode}`);
  if (!isMaskPair || !haveSamePlacement(mask.transform, bitmap.transform)) return undefined;
  return { replacements: [{ ...bitmap, mixMode: 'copy', mask }], endIndex: index + 2 };
}

function skipXorOperations(operations: DrawOperation[], startIndex: number): number {
  let index = startIndex;
  while (operations[index]?.mixMode === 'xor') index++;
  return index;
}

/** Matches a black or dithered outline, followed by the XOR operations that it clips. */
function matchPathMask(operations: DrawOperation[], index: number): Match | undefined {
  const mask: DrawOperation | undefined = operations[index];
  if (mask?.type !== 'item' || mask.item.type !== 'path') return undefined;
  const { path, fill, fillRule } = mask.item;
  const endIndex = skipXorOperations(operations, index + 1);
  if (fill?.type !== 'solid' || fill.color !== BLACK || endIndex === index + 1) return undefined;

  const clip = [...mask.clip, ...createClip(path, fillRule)];
  const replacements = operations
    .slice(index + 1, endIndex)
    .map(operation => ({ ...operation, mixMode: 'copy' as const, clip, opacity: fill.opacity }));
  return { replacements, endIndex };
}

/** Matches content that is drawn twice with XOR, which cancels out except where the mask in between is black. */
function matchXorSequence(operations: DrawOperation[], index: number): Match {
  const maskIndex = skipXorOperations(operations, index);
  const match = matchBitmapMask(operations, maskIndex) ?? matchPathMask(operations, maskIndex);
  return match ?? { replacements: operations.slice(index, maskIndex), endIndex: maskIndex };
}

/** Replaces each masking sequence by its content with a mask or a clip. */
export async function resolveMasks(operations: DrawOperation[], timeSlicer: TimeSlicer): Promise<MaskedOperation[]> {
  const results: MaskedOperation[] = [];
  let index = 0;
  while (index < operations.length) {
    if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
    const operation = operations[index];
    const match =
      operation.mixMode === 'xor' ? matchXorSequence(operations, index) : matchBitmapMask(operations, index);
    if (match) appendAll(results, match.replacements);
    else results.push(operation);
    index = match?.endIndex ?? index + 1;
  }
  return results;
}
