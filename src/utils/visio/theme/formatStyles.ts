// Each function translates one DrawingML style of a theme to the values of the cells that it controls.
import { formatHexColor } from '../../graphics/color';
import type { XmlElement } from '../../xml/XmlElement';
import { readThemeColor, type ColorContext, type ThemeColor } from './themeColor';
import { getThemedRowPrefix, type ThemedValues } from './ThemedValues';
import { findElement, readFraction, readInches, readNumber, readTurns } from './themeXml';

const LINE_CAPS = ['rnd', 'flat', 'sq'];
const COMPOUND_TYPES = ['sng', 'dbl', 'thickThin', 'thinThick', 'tri'];

/** `FillGradientDir` values, by the vertical and then the horizontal third of the shape that holds the focus. */
const RADIAL_DIRECTIONS = [
  [7, 5, 6],
  [3, 3, 3],
  [2, 4, 1],
];
const RECTANGULAR_DIRECTIONS = [
  [12, 10, 11],
  [10, 10, 10],
  [9, 10, 8],
];
const PATH_DIRECTION = 13;

/** The theme part does not store the color behind a hatch. This is the one that most built-in themes use. */
const DEFAULT_FILL_BACKGROUND: ThemeColor = { color: 0x4d4d4d, transparency: 0 };

export function applyFillStyle(values: ThemedValues, fill: XmlElement, colors: ColorContext): void {
  const placeholder = { color: colors.placeholderColor, transparency: 0 };
  const foreground = readThemeColor(findElement(fill, 'fgClr') ?? fill, colors) ?? placeholder;
  setColor(values, 'FillForegnd', foreground);
  setColor(values, 'FillBkgnd', readThemeColor(findElement(fill, 'bgClr'), colors) ?? DEFAULT_FILL_BACKGROUND);
  values.set('FillPattern', fill.name === 'noFill' ? 0 : 1);
  values.set('RotateGradientWithShape', readNumber(fill, 'rotWithShape', 1));
  applyGradient(values, 'FillGradient', fill, colors);
}

export function applyLineStyle(values: ThemedValues, line: XmlElement, colors: ColorContext): void {
  const placeholder = { color: colors.placeholderColor, transparency: 0 };
  setColor(values, 'LineColor', readThemeColor(findElement(line, 'solidFill'), colors) ?? placeholder);
  values.set('LineWeight', readInches(line, 'w'));
  values.set('LineCap', Math.max(LINE_CAPS.indexOf(line.attributes.cap ?? ''), 0));
  values.set('CompoundType', Math.max(COMPOUND_TYPES.indexOf(line.attributes.cmpd ?? ''), 0));
  applyGradient(values, 'LineGradient', findElement(line, 'gradFill'), colors);
}

/** `lineStyle` holds the line properties that DrawingML cannot express. */
export function applyLineStyleExtension(values: ThemedValues, lineStyle: XmlElement): void {
  const line = findElement(lineStyle, 'lineEx');
  values.set('LinePattern', readNumber(line, 'pattern', 1));
  values.set('Rounding', readInches(line, 'rndg'));
  values.set('BeginArrow', readNumber(line, 'start'));
  values.set('BeginArrowSize', readNumber(line, 'startSize', 2));
  values.set('EndArrow', readNumber(line, 'end'));
  values.set('EndArrowSize', readNumber(line, 'endSize', 2));
  const sketch = findElement(lineStyle, 'sketch');
  values.set('SketchEnabled', sketch ? 1 : 0);
  values.set('SketchLineWeight', readInches(sketch, 'lnWeight'));
}

export function applyEffectStyle(values: ThemedValues, effectStyle: XmlElement, colors: ColorContext): void {
  const effects = findElement(effectStyle, 'effectLst');
  const shadow = findElement(effects, 'outerShdw');
  const shadowColor = readThemeColor(shadow, colors);
  if (shadowColor) {
    const distance = readInches(shadow, 'dist');
    const angle = readTurns(shadow, 'dir') * 2 * Math.PI;
    setColor(values, 'ShdwForegnd', shadowColor);
    values.set('ShdwPattern', 1);
    values.set('ShapeShdwType', 1);
    values.set('ShapeShdwOffsetX', distance * Math.cos(angle));
    values.set('ShapeShdwOffsetY', -distance * Math.sin(angle));
    values.set('ShapeShdwScaleFactor', readFraction(shadow, 'sx', 1));
    values.set('ShapeShdwBlur', readInches(shadow, 'blurRad'));
  }
  const glow = findElement(effects, 'glow');
  const glowColor = readThemeColor(glow, colors);
  if (glowColor) setColor(values, 'GlowColor', glowColor);
  values.set('GlowSize', readInches(glow, 'rad'));
  values.set('SoftEdgesSize', readInches(findElement(effects, 'softEdge'), 'rad'));
  values.set('ReflectionSize', readFraction(findElement(effects, 'reflection'), 'endPos'));
  values.set('BevelTopType', findElement(effectStyle, 'sp3d', 'bevelT') ? 1 : 0);
}

export function applyFontStyle(values: ThemedValues, fontProperties: XmlElement, colors: ColorContext): void {
  const fontColor = readThemeColor(findElement(fontProperties, 'color'), colors);
  if (fontColor) values.set('Character.Color', formatHexColor(fontColor.color));
  values.set('Character.Style', readNumber(fontProperties, 'style'));
}

export function applyFontScheme(values: ThemedValues, fontScheme: XmlElement): void {
  for (const [elementName, cellName] of [
    ['latin', 'Character.Font'],
    ['ea', 'Character.AsianFont'],
    ['cs', 'Character.ComplexScriptFont'],
  ]) {
    const typeface = findElement(fontScheme, 'minorFont', elementName)?.attributes.typeface;
    if (typeface) values.set(cellName, typeface);
  }
}

function setColor(values: ThemedValues, cellName: string, { color, transparency }: ThemeColor): void {
  values.set(cellName, formatHexColor(color));
  values.set(`${cellName}Trans`, transparency);
}

function applyGradient(
  values: ThemedValues,
  sectionName: 'FillGradient' | 'LineGradient',
  fill: XmlElement | undefined,
  colors: ColorContext,
): void {
  const stops = findElement(fill, 'gsLst')?.children ?? [];
  values.set(`${sectionName}Enabled`, stops.length > 0 ? 1 : 0);
  if (stops.length === 0) return;
  values.set(`${sectionName}Dir`, getGradientDirection(findElement(fill, 'path')));
  values.set(`${sectionName}Angle`, readTurns(findElement(fill, 'lin'), 'ang') * 2 * Math.PI);
  stops.forEach((stop, rowIndex) => {
    const prefix = getThemedRowPrefix(sectionName, rowIndex);
    const stopColor = readThemeColor(stop, colors);
    if (stopColor) setColor(values, `${prefix}GradientStopColor`, stopColor);
    values.set(`${prefix}GradientStopPosition`, readFraction(stop, 'pos'));
  });
}

function getGradientDirection(path: XmlElement | undefined): number {
  if (!path) return 0;
  if (path.attributes.path === 'shape') return PATH_DIRECTION;
  const focus = findElement(path, 'fillToRect');
  const [column, row] = ['l', 't'].map(side => Math.sign(readFraction(focus, side) - 0.5) + 1);
  return (path.attributes.path === 'rect' ? RECTANGULAR_DIRECTIONS : RADIAL_DIRECTIONS)[row][column];
}
