// The artwork of notes, stamps and images, in units of its own. `buildAppearance` scales it to the annotation.
import { BLACK, WHITE, type Color } from '../graphics/color';
import {
  createSolidPaint,
  type DisplayItem,
  type DisplayList,
  type SolidPaint,
  type Stroke,
} from '../graphics/displayList';
import { clamp, inflateRect, type Size } from '../graphics/geometry';
import { createLinePath, createRoundedRectPath, type Path } from '../graphics/path';
import type { FontLibrary } from '../text/FontLibrary';
import { isTextBox, type AnnotationContent, type AnnotationType } from './Annotation';
import { DARK_TEXT_COLOR, getTextColor, parseAnnotationColor } from './annotationColors';
import { layoutAnnotationText, positionItems } from './annotationText';

const NOTE_ICON_SIZE: Size = { width: 28, height: 28 };

const TEXT_BOX = { fontSize: 12, padding: 6, minTextWidth: 150, maxTextWidth: 340, borderWidth: 1, tintOpacity: 0.2 };
const STAMP = { labelSize: 15, captionSize: 8, paddingX: 9, paddingY: 5, borderWidth: 1.8, tintOpacity: 0.09 };
/** Wider than any stamp label, so that only an overlong name wraps. */
const MAX_STAMP_TEXT_WIDTH = 640;
const CORNER_RADIUS = 4;

export interface ArtworkSource extends AnnotationContent {
  type: AnnotationType;
  color: string;
}

function createStroke(paint: SolidPaint, width: number): Stroke {
  return { paint, width, cap: 'round', join: 'round' };
}

function createSpeechBubblePath(): Path {
  const path = createRoundedRectPath({ x: 0.5, y: 0.5, width: 27, height: 21.5 }, 5);
  const bottomEdgeIndex = 5;
  path.splice(bottomEdgeIndex, 0, { type: 'line', x: 13, y: 22 }, { type: 'line', x: 5.5, y: 27.5 });
  return path;
}

function buildNoteIcon(color: Color): DisplayList {
  const items: DisplayItem[] = [
    {
      type: 'path',
      path: createSpeechBubblePath(),
      fill: createSolidPaint(color),
      stroke: createStroke(createSolidPaint(BLACK, 0.4), 1),
    },
    {
      type: 'path',
      path: [...createLinePath(7, 8.5, 21, 8.5), ...createLinePath(7, 14, 16.5, 14)],
      stroke: createStroke(createSolidPaint(getTextColor(color), 0.8), 1.7),
    },
  ];
  return { ...NOTE_ICON_SIZE, items };
}

/** A tinted, outlined box. Its backing keeps the text readable over a dense drawing. */
function buildBackground(
  size: Size,
  color: Color,
  backingColor: Color,
  { borderWidth, tintOpacity }: { borderWidth: number; tintOpacity: number },
): DisplayItem[] {
  const path = createRoundedRectPath(inflateRect({ x: 0, y: 0, ...size }, -borderWidth / 2), CORNER_RADIUS);
  const stroke = createStroke(createSolidPaint(color), borderWidth);
  return [
    { type: 'path', path, fill: createSolidPaint(backingColor, 0.9) },
    { type: 'path', path, fill: createSolidPaint(color, tintOpacity), stroke },
  ];
}

async function buildTextBox(text: string, color: Color, fontLibrary: FontLibrary): Promise<DisplayList> {
  const { fontSize, padding, minTextWidth, maxTextWidth } = TEXT_BOX;
  // A long text gets longer lines, so that its box stays wider than tall.
  const maxWidth = clamp(Math.sqrt(text.length) * fontSize, minTextWidth, maxTextWidth);
  const layout = await layoutAnnotationText(fontLibrary, text, { fontSize, color: DARK_TEXT_COLOR }, maxWidth);
  const size = { width: layout.width + 2 * padding, height: layout.height + 2 * padding };
  const background = buildBackground(size, color, WHITE, TEXT_BOX);
  return { ...size, items: [...background, positionItems(layout.items, padding, padding)] };
}

async function buildStamp(source: ArtworkSource, color: Color, fontLibrary: FontLibrary): Promise<DisplayList> {
  const rows = [{ text: source.stampLabel ?? '', fontSize: STAMP.labelSize }];
  if (source.stampCaption !== null) rows.push({ text: source.stampCaption, fontSize: STAMP.captionSize });
  const layouts = await Promise.all(
    rows.map(({ text, fontSize }) =>
      layoutAnnotationText(fontLibrary, text, { fontSize, color, isBold: true }, MAX_STAMP_TEXT_WIDTH),
    ),
  );
  const width = Math.max(...layouts.map(layout => layout.width)) + 2 * STAMP.paddingX;
  const textItems: DisplayItem[] = [];
  let y = STAMP.paddingY;
  for (const layout of layouts) {
    textItems.push(positionItems(layout.items, (width - layout.width) / 2, y));
    y += layout.height;
  }
  const size = { width, height: y + STAMP.paddingY };
  return { ...size, items: [...buildBackground(size, color, color === WHITE ? BLACK : WHITE, STAMP), ...textItems] };
}

/** Sources with equal keys have equal artwork, whatever their position, size and opacity. */
export function getArtworkKey(source: ArtworkSource): string {
  const { type, color, text, stampLabel, stampCaption, imagePath } = source;
  return imagePath ?? JSON.stringify([type, color, isTextBox(source) && text, stampLabel, stampCaption]);
}

/** `source` is a note or a stamp. */
export async function buildArtwork(source: ArtworkSource, fontLibrary: FontLibrary): Promise<DisplayList> {
  const color = parseAnnotationColor(source.color);
  if (source.type === 'stamp') return buildStamp(source, color, fontLibrary);
  return isTextBox(source) ? buildTextBox(source.text ?? '', color, fontLibrary) : buildNoteIcon(color);
}
