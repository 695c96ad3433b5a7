import {
  createSolidPaint,
  type DisplayItem,
  type GlyphRunItem,
  type PositionedGlyph,
} from '../../graphics/displayList';
import type { Point } from '../../graphics/geometry';
import type { Matrix } from '../../graphics/matrix';
import { EAST_ASIAN_PATTERN } from '../scripts';
import { drawDecorations } from './drawDecorations';
import { getBaselineShift, getGlyphSize, sumAdvances, type LayoutGlyph } from './LayoutGlyph';
import { IDEOGRAPH_ASCENT_EM } from './measureLineBox';

/** The tangent of 12 degrees, the angle of Arial Italic and Segoe UI Italic. */
const SYNTHETIC_ITALIC_SLANT = 0.2126;
const SYNTHETIC_BOLD_OUTLINE_EM = 1 / 35;

const QUARTER_TURN_COUNTERCLOCKWISE: Matrix = { a: 0, b: -1, c: 1, d: 0, e: 0, f: 0 };

/** Brackets, dashes and half-width forms, which follow the direction of a vertical line. */
const SIDEWAYS_PATTERN = /[\u3008-\u3011\u3014-\u301c\u30fc（）－：；＜＝＞［］＿\uff5b-\uffdf]/;

/** Returns the items for `glyphs`, which are in visual order and start at `origin` on the baseline. */
export function drawLine(glyphs: readonly LayoutGlyph[], origin: Point): DisplayItem[] {
  const items: DisplayItem[] = [];
  let x = origin.x;
  for (const run of splitRuns(glyphs)) {
    const { style } = run[0].format;
    const runOrigin = { x, y: origin.y - getBaselineShift(run[0].format) };
    const width = sumAdvances(run);
    const glyphRun = createGlyphRun(run, runOrigin);
    if (glyphRun.glyphs.length > 0 && glyphRun.fontSize > 0)
      items.push(isUpright(run[0]) ? turnGlyphs(glyphRun) : glyphRun);
    const decorations = drawDecorations(style, runOrigin, width);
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
  if (first.format !== second.format || first.glyph.face !== second.glyph.face) return false;
  if (first.glyph.horizontalScale !== second.glyph.horizontalScale) return false;
  return !first.format.style.isVertical || isUpright(first) === isUpright(second);
}

function isUpright({ glyph, format }: LayoutGlyph): boolean {
  return format.style.isVertical === true && EAST_ASIAN_PATTERN.test(glyph.text) && !SIDEWAYS_PATTERN.test(glyph.text);
}

function createGlyphRun(run: readonly LayoutGlyph[], origin: Point): GlyphRunItem {
  const { face } = run[0].glyph;
  const { style } = run[0].format;
  const glyphSize = getGlyphSize(style);
  const horizontalScale = style.horizontalScale ?? 1;
  const glyphs: PositionedGlyph[] = [];
  let x = origin.x;
  for (let index = 0; index < run.length; index++) {
    const { glyph, advance } = run[index];
    // A tab has an advance, and is drawn as a space so that it separates words in extracted text.
    if (!glyph.isInvisible || advance > 0) {
      glyphs.push({
        glyphId: glyph.glyphId,
        text: glyph.isInvisible ? ' ' : glyph.text,
        x: x + glyph.offsetX * glyphSize * horizontalScale,
        y: origin.y - glyph.offsetY * glyphSize,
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

/** Turns each glyph counterclockwise about the center of its em square. */
function turnGlyphs(glyphRun: GlyphRunItem): DisplayItem {
  const ascent = IDEOGRAPH_ASCENT_EM * glyphRun.fontSize;
  const descent = glyphRun.fontSize - ascent;
  const glyphs = glyphRun.glyphs.map(glyph => ({ ...glyph, x: -glyph.y - descent, y: glyph.x + ascent }));
  return { type: 'group', transform: QUARTER_TURN_COUNTERCLOCKWISE, items: [{ ...glyphRun, glyphs }] };
}
