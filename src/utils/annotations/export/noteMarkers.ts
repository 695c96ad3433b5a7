import { WHITE } from '../../graphics/color';
import { createSolidPaint, type DisplayItem } from '../../graphics/displayList';
import { clamp, inflateRect, type Rect, type Size } from '../../graphics/geometry';
import { createEllipsePath } from '../../graphics/path';
import type { FontLibrary } from '../../text/FontLibrary';
import type { AnnotationGeometry } from '../Annotation';
import { DARK_TEXT_COLOR } from '../annotationColors';
import { centerRectInPage } from '../annotationGeometry';
import { layoutAnnotationText, positionItems } from '../annotationText';

const MIN_DIAMETER_PT = 10;
/** Keeps a marker legible when a large plan is printed on office paper. */
const MAX_DIAMETER_PER_PAGE_SIDE = 1 / 40;

/** A text that flattening removes from its annotation, and moves to the notes page. */
export interface Note extends AnnotationGeometry {
  pageIndex: number;
  text: string;
  /** Can be empty. */
  authorName: string;
}

/** Returns the marker's square: at the start of a stroke, or else at the annotation's top-right corner. */
export function getMarkerRect({ rect, points }: Note, pageSize: Size): Rect {
  const maxDiameter = Math.max(MIN_DIAMETER_PT, Math.min(pageSize.width, pageSize.height) * MAX_DIAMETER_PER_PAGE_SIDE);
  const diameter = clamp(Math.max(rect.width, rect.height) / 2, MIN_DIAMETER_PT, maxDiameter);
  const center = points?.[0] ?? { x: rect.x + rect.width, y: rect.y };
  return centerRectInPage(center, { width: diameter, height: diameter }, pageSize);
}

/** Draws `noteNumber` in a dark disc that fills the square `rect`. */
export async function buildMarker(noteNumber: number, rect: Rect, fontLibrary: FontLibrary): Promise<DisplayItem[]> {
  const digits = String(noteNumber);
  const fontSize = rect.width * Math.min(0.58, 1.05 / digits.length);
  const layout = await layoutAnnotationText(fontLibrary, digits, { fontSize, color: WHITE, isBold: true }, rect.width);
  return [
    { type: 'path', path: createEllipsePath(inflateRect(rect, rect.width / 16)), fill: createSolidPaint(WHITE) },
    { type: 'path', path: createEllipsePath(rect), fill: createSolidPaint(DARK_TEXT_COLOR) },
    positionItems(layout.items, rect.x + (rect.width - layout.width) / 2, rect.y + (rect.height - layout.height) / 2),
  ];
}
