import type { GlyphRunItem, PositionedGlyph } from './displayList';
import type { Point } from './geometry';
import type { Matrix } from './matrix';
import { parseGlyphPath } from './parseGlyphPath';
import { transformPath, type Path } from './path';

/** A smaller font size or scale would be written as 0. */
const MIN_GLYPH_SCALE = 0.001;

/** Maps font units, with y pointing up, to the run's coordinates for a glyph whose origin is `origin`. */
export function getGlyphTransform(run: GlyphRunItem, origin: Point): Matrix {
  const scale = run.fontSize / run.font.metrics.unitsPerEm;
  return {
    a: scale * (run.horizontalScale ?? 1),
    b: 0,
    c: scale * (run.slant ?? 0),
    d: -scale,
    e: origin.x,
    f: origin.y,
  };
}

/** Returns the outline in the run's coordinates. */
export function getGlyphOutline(run: GlyphRunItem, glyph: PositionedGlyph): Path {
  return transformPath(getGlyphTransform(run, glyph), parseGlyphPath(run.font.getGlyphPathData(glyph.glyphId)));
}

export function isGlyphRunEmpty({ glyphs, fontSize, horizontalScale = 1 }: GlyphRunItem): boolean {
  return glyphs.length === 0 || fontSize < MIN_GLYPH_SCALE || horizontalScale < MIN_GLYPH_SCALE;
}
