import type { GlyphRunItem, PositionedGlyph, Stroke } from '../graphics/displayList';
import { formatNumber } from '../graphics/formatNumber';
import { getGlyphOutline, isGlyphRunEmpty } from '../graphics/glyphTransform';
import type { ContentStream } from './ContentStream';
import { drawPath, setPaint, setStroke } from './drawPath';
import { toPdfNumber } from './pdfObjects';
import { GLYPH_UNITS_PER_EM, type SubsetFont } from './SubsetFont';

const FILL_TEXT_MODE = '0 Tr';
const FILL_AND_STROKE_TEXT_MODE = '2 Tr';

/** Splits `glyphs` wherever the baseline changes, and leaves out the glyphs without text. */
function groupByBaseline(glyphs: PositionedGlyph[]): PositionedGlyph[][] {
  const groups: PositionedGlyph[][] = [];
  let baselineY: number | undefined;
  for (const glyph of glyphs) {
    if (glyph.text === '') continue;
    if (glyph.y !== baselineY) groups.push([]);
    groups[groups.length - 1].push(glyph);
    baselineY = glyph.y;
  }
  return groups;
}

/** Returns the operators that show `glyphs`, with a correction wherever a position differs from the font's advances. */
function formatBaselineText(run: GlyphRunItem, glyphs: PositionedGlyph[], font: SubsetFont): string {
  const horizontalScale = toPdfNumber(run.horizontalScale ?? 1);
  const glyphUnitsPerPoint = GLYPH_UNITS_PER_EM / (toPdfNumber(run.fontSize) * horizontalScale);
  const origin = glyphs[0];
  const operands: string[] = [];
  let textPosition = 0;
  for (const glyph of glyphs) {
    const glyphPosition = Math.round((glyph.x - origin.x) * glyphUnitsPerPoint);
    if (glyphPosition !== textPosition) operands.push(`>${formatNumber(textPosition - glyphPosition)}<`);
    const cellWidth = glyph.advance && toPdfNumber(Math.round(glyph.advance * glyphUnitsPerPoint));
    const { code, advanceWidth } = font.includeGlyph(glyph, cellWidth);
    operands.push(code);
    textPosition = glyphPosition + advanceWidth;
  }
  const textMatrix = [horizontalScale, 0, run.slant ?? 0, -1, origin.x, origin.y].map(formatNumber).join(' ');
  return `${textMatrix} Tm [<${operands.join('')}>] TJ`;
}

export function drawGlyphRun(stream: ContentStream, run: GlyphRunItem): void {
  if (isGlyphRunEmpty(run)) return;
  const { fill, outlineWidth } = run;
  const stroke: Stroke | undefined = outlineWidth
    ? { paint: fill, width: outlineWidth, cap: 'butt', join: 'round' }
    : undefined;
  const font = stream.resourcePool.getFont(run.font);

  setPaint(stream, 'fill', fill);
  if (stroke) setStroke(stream, stroke);
  stream.write(`BT ${stream.addResource('Font', font.ref)} ${formatNumber(run.fontSize)} Tf`);
  if (stroke) stream.write(FILL_AND_STROKE_TEXT_MODE);
  for (const glyphs of groupByBaseline(run.glyphs)) stream.write(formatBaselineText(run, glyphs, font));
  if (stroke) stream.write(FILL_TEXT_MODE);
  stream.write('ET');

  // A shaper can draw one character with several glyphs. Readers invent text for a glyph that has none, which breaks
  // search, so such a glyph becomes a path.
  for (const glyph of run.glyphs) {
    if (glyph.text !== '') continue;
    const path = getGlyphOutline(run, glyph);
    drawPath(stream, { type: 'path', path, fill, stroke });
  }
}
