import { clamp } from '../graphics/geometry';
import type { Annotation } from './Annotation';

export const MIN_STROKE_WIDTH = 0.5;
export const MAX_STROKE_WIDTH = 20;
export const STROKE_WIDTH_STEP = 0.5;
export const MIN_OPACITY = 0.1;
export const MAX_OPACITY = 1;
/** In UTF-16 units, which is what a text field's `maxLength` counts. */
export const MAX_TEXT_LENGTH = 2000;
export const MAX_STAMP_LABEL_LENGTH = 40;

function limitText(text: string | null): string | null {
  if (text === null || text.trim() === '') return null;
  // The limit can fall inside a surrogate pair.
  return text.slice(0, MAX_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/** Clamps the stroke width, opacity and text length. Blank text becomes null. */
export function applyLimits(annotation: Annotation): Annotation {
  return {
    ...annotation,
    strokeWidth: clamp(annotation.strokeWidth, MIN_STROKE_WIDTH, MAX_STROKE_WIDTH),
    opacity: clamp(annotation.opacity, MIN_OPACITY, MAX_OPACITY),
    text: limitText(annotation.text),
  };
}
