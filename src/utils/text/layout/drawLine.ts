import {
  createSolidPaint,
  type DisplayItem,
  type GlyphRunItem,
  type PositionedGlyph,
} from '../../graphics/displayList';
import type { Point } from '../../graphics/geometry';
import { drawDecorations } from './drawDecorations';
import { getBaselineShift, getGlyphSize, sumAdvances, type LayoutGlyph } from './LayoutGlyph';
import { getVerticalBaselineOffset, isUpright, turnGlyphs } from './verticalText';

/** The tangent of 12 degrees, the angle of Arial Italic and Segoe UI Italic. */
const SYNTHETIC_ITALIC_SLANT = 0.2126;
const SYNTHETIC_BOLD_OUTLINE_EM = 1 / 35;

/** Returns the items for `glyphs`, which are in visual order and start at `origin` on the baseline. */
export function drawLine(glyphs: readonly LayoutGlyph[], origin: Point): DisplayItem[] {
  const items: DisplayItem[] = [];
  let x = origin.x;
  for (const run of splitRuns(glyphs)) {
    const { format } = run[0];
    const runOrigin = { x, y: origin.y + getVerticalBaselineOffset(run[0]) - getBaselineShift(format) };
    const width = sumAdvances(run);
    const glyphRun = createGlyphRun(run, runOrigin);
    if (glyphRun.glyphs.length > 0 && glyphRun.fontSize > 0)
      items.push(isUpright(run[0]) ? turnGlyphs(glyphRun) : glyphRun);
    const decorations = run[0].glyph.isInvisible ? undefined : drawDecorations(format, runOrigin, width);
    if (decorations) items.push(decorations);
    x += width;
  }
  return items;
}

function splitRuns(glyphs: readonly LayoutGlyph[]): LayoutGlyph[][] {
  const runs: LayoutGlyph[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= glyphs.length; index++) {
    if (index < glyphs.length && canShareRun(glyphs[startIndex], glyphs[index])) continue;
    runs.push(glyphs.slice(startIndex, index));
    startIndex = index;
  }
  return runs;
}

function canShareRun(first: LayoutGlyph, second: LayoutGlyph): boolean {
  return (
    first.format === second.format &&
    first.glyph.face === second.glyph.face &&
    first.glyph.horizontalScale === second.glyph.horizontalScale &&
    first.glyph.isInvisible === second.glyph.isInvisible &&
    (!first.format.style.isVertical || isUpright(first) === isUpright(second))
  );
}

function createGlyphRun(run: readonly LayoutGlyph[], origin: Point): GlyphRunItem {
  const { face } = run[0].glyph;
  const { style } = run[0].format;
  const glyphSize = getGlyphSize(style);
  const { horizontalScale = 1, letterSpacing = 0 } = style;
  const emWidth = glyphSize * horizontalScale;
  const glyphs: PositionedGlyph[] = [];
  let x = origin.x;
  for (let index = 0; index < run.length; index++) {
    const { glyph, advance } = run[index];
    // A tab has an advance, and is drawn as a space so that it separates words in extracted text.
    if (!glyph.isInvisible || advance > 0) {
      glyphs.push({
        glyphId: glyph.glyphId,
        text: glyph.isInvisible ? ' ' : glyph.text,
        x: x + glyph.offsetX * emWidth,
        y: origin.y - glyph.offsetY * glyphSize,
        advance:
          glyph.offsetX > 0 || letterSpacing > 0
            ? (glyph.advance - glyph.offsetX) * emWidth + letterSpacing
            : undefined,
      });
    }
    x += advance;
  }
  return {
    type: 'glyphRun',
    font: face.fontFace,
    fontSize: glyphSize * face.sizeScale,
    glyphs,
    fill: createSolidPaint(style.color, style.opacity),
    horizontalScale: run[0].glyph.horizontalScale * horizontalScale,
    slant: face.isSyntheticItalic ? SYNTHETIC_ITALIC_SLANT : undefined,
    outlineWidth: face.isSyntheticBold ? SYNTHETIC_BOLD_OUTLINE_EM * glyphSize : undefined,
  };
}
