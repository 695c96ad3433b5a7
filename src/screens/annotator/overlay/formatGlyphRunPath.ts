import type { GlyphRunItem } from '../../../utils/graphics/displayList';
import { getGlyphTransform } from '../../../utils/graphics/glyphTransform';
import { invertMatrix, transformPoint, type Matrix } from '../../../utils/graphics/matrix';
import { parseGlyphPath } from '../../../utils/graphics/parseGlyphPath';
import type { Path } from '../../../utils/graphics/path';
import type { FontFace } from '../../../utils/text/FontFace';

const ORIGIN = { x: 0, y: 0 };

const outlinesByGlyphKey = new Map<string, string>();

/** Uses only relative commands, so that the result can follow a move to any origin. */
function formatRelativePath(path: Path): string {
  let subpathStart = ORIGIN;
  let current = ORIGIN;
  const formatOffset = (x: number, y: number): string =>
    `${Math.round(x) - Math.round(current.x)} ${Math.round(y) - Math.round(current.y)} `;
  let pathData = '';
  for (const segment of path) {
    if (segment.type === 'close') pathData += 'z';
    else if (segment.type === 'line') pathData += `l${formatOffset(segment.x, segment.y)}`;
    else if (segment.type === 'move') pathData += `m${formatOffset(segment.x, segment.y)}`;
    else {
      const { x1, y1, x2, y2, x, y } = segment;
      pathData += `c${formatOffset(x1, y1)}${formatOffset(x2, y2)}${formatOffset(x, y)}`;
    }
    if (segment.type === 'move') subpathStart = segment;
    current = segment.type === 'close' ? subpathStart : segment;
  }
  return pathData;
}

function getGlyphOutline(font: FontFace, glyphId: number): string {
  const key = `${font.postScriptName}/${glyphId}`;
  const outline = outlinesByGlyphKey.get(key) ?? formatRelativePath(parseGlyphPath(font.getGlyphPathData(glyphId)));
  outlinesByGlyphKey.set(key, outline);
  return outline;
}

/**
 * Returns the outlines of a run as one SVG path in font units, because each SVG element is a native view. A note is
 * formatted again after each keystroke, so the outlines are cached and only joined here.
 */
export function formatGlyphRunPath(run: GlyphRunItem): { pathData: string; transform: Matrix } {
  const transform = getGlyphTransform(run, ORIGIN);
  const runToFontUnits = invertMatrix(transform);
  const outlines = run.glyphs.map(glyph => {
    const { x, y } = transformPoint(runToFontUnits, glyph);
    return `M${Math.round(x)} ${Math.round(y)} ${getGlyphOutline(run.font, glyph.glyphId)}`;
  });
  return { pathData: outlines.join(''), transform };
}
