import { readFileSync } from 'node:fs';
import { openSync, type Font } from 'fontkit';

/** A square of `ICON_UNITS`. Its first element is the rounded background, and the others are the artwork. */
export const ICON_SVG = readFileSync('assets/icon.svg', 'utf8');
const ICON_UNITS = 96;

const [BACKGROUND_ELEMENT = '', ...ARTWORK_ELEMENTS] = ICON_SVG.match(/<[^>]+\/>/g) ?? [];
const ARTWORK = ARTWORK_ELEMENTS.join('');
/** The colors of the diagram that is drawn on the folded sheet. */
const DIAGRAM_COLORS = /#0A6B74|#E5322D/g;

/** Launchers show the central 72 dp of an adaptive icon's layers. */
export const ADAPTIVE_ICON_SIZE_DP = 108;
const ADAPTIVE_ICON_UNITS = (ICON_UNITS * ADAPTIVE_ICON_SIZE_DP) / 72;

/** Android clips the logo to a central circle of 192 dp, which the icon and the name have to fit. */
export const LAUNCH_LOGO_SIZE_DP = 288;
const LAUNCH_ICON_SIZE_DP = 112;
const LAUNCH_ICON_TOP_DP = 62;
const LAUNCH_FONT_SIZE_DP = 30;
const LAUNCH_BASELINE_DP = 218;

/** iOS applies its own corner mask. */
export function buildSquareIconSvg(): string {
  return buildSvg(ICON_UNITS, BACKGROUND_ELEMENT.replace(/ rx="\d+"/, '') + ARTWORK);
}

export function buildAdaptiveForegroundSvg(): string {
  return buildAdaptiveLayerSvg(ARTWORK);
}

/** Android uses only the alpha channel of a themed icon, so the diagram is cut out of the sheet. */
export function buildMonochromeSvg(): string {
  const mask = `<mask id="sheet">${ARTWORK.replace(DIAGRAM_COLORS, '#000')}</mask>`;
  return buildAdaptiveLayerSvg(`${mask}<rect width="${ICON_UNITS}" height="${ICON_UNITS}" mask="url(#sheet)"/>`);
}

export function buildLaunchLogoSvg(textColor: string): string {
  const iconLeftDp = (LAUNCH_LOGO_SIZE_DP - LAUNCH_ICON_SIZE_DP) / 2;
  const iconTransform = `translate(${iconLeftDp} ${LAUNCH_ICON_TOP_DP}) scale(${LAUNCH_ICON_SIZE_DP / ICON_UNITS})`;
  const icon = `<g transform="${iconTransform}">${BACKGROUND_ELEMENT}${ARTWORK}</g>`;
  return buildSvg(LAUNCH_LOGO_SIZE_DP, `${icon}<g fill="${textColor}">${buildAppNameOutlines()}</g>`);
}

/** Outlines make the result independent of the fonts that are installed. */
function buildAppNameOutlines(): string {
  const font = openSync('assets/fonts/Inter-Bold.ttf') as Font;
  const { glyphs, positions, advanceWidth } = font.layout('Foldout');
  const scale = LAUNCH_FONT_SIZE_DP / font.unitsPerEm;
  let x = (LAUNCH_LOGO_SIZE_DP - advanceWidth * scale) / 2;
  let outlines = '';
  for (const [index, glyph] of glyphs.entries()) {
    const transform = `translate(${x} ${LAUNCH_BASELINE_DP}) scale(${scale} ${-scale})`;
    outlines += `<path transform="${transform}" d="${glyph.path.toSVG()}"/>`;
    x += positions[index].xAdvance * scale;
  }
  return outlines;
}

function buildAdaptiveLayerSvg(content: string): string {
  const margin = (ADAPTIVE_ICON_UNITS - ICON_UNITS) / 2;
  return buildSvg(ADAPTIVE_ICON_UNITS, `<g transform="translate(${margin} ${margin})">${content}</g>`);
}

function buildSvg(size: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${content}</svg>`;
}
