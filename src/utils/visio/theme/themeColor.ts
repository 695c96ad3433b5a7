import { BLACK, createColor, getColorChannels, parseHexColor, WHITE, type Color } from '../../graphics/color';
import { clamp } from '../../graphics/geometry';
import type { XmlElement } from '../../xml/XmlElement';
import { findElement, readFraction, readTurns } from './themeXml';

export interface ThemeColor {
  color: Color;
  transparency: number;
}

/** What the color references of a style resolve to. */
export interface ColorContext {
  colorScheme?: XmlElement;
  /** Replaces `phClr`. */
  placeholderColor: Color;
}

/** Three components from 0 to 1: red, green and blue, or hue, saturation and luminance. */
type Components = number[];

const SCHEME_COLOR_ALIASES: Record<string, string | undefined> = { tx1: 'dk1', tx2: 'dk2', bg1: 'lt1', bg2: 'lt2' };

/** Evaluates the DrawingML color inside `parent`, with its transforms (ISO/IEC 29500-1, 20.1.2.3). */
export function readThemeColor(parent: XmlElement | undefined, context: ColorContext): ThemeColor | undefined {
  const element = parent?.children.find(child => child.name.endsWith('Clr'));
  const baseColor = element && readBaseColor(element, context);
  if (!element || !baseColor) return undefined;
  const [red, green, blue] = element.children.reduce(applyTransform, baseColor).map(value => Math.round(value * 255));
  return {
    color: createColor(red, green, blue),
    transparency: 1 - readFraction(findElement(element, 'alpha'), 'val', 1),
  };
}

/** Reads a color of a color scheme, which cannot refer to another color. */
export function readSchemeColor(parent: XmlElement | undefined): Color | undefined {
  return readThemeColor(parent, { placeholderColor: BLACK })?.color;
}

function readBaseColor(element: XmlElement, context: ColorContext): Components | undefined {
  const { val: value = '', lastClr: lastColor = '' } = element.attributes;
  switch (element.name) {
    case 'srgbClr':
      return splitColor(parseHexColor(`#${value}`));
    case 'sysClr':
      return splitColor(parseHexColor(`#${lastColor}`));
    case 'prstClr':
      return splitColor(value === 'white' ? WHITE : BLACK);
    case 'scrgbClr':
      return ['r', 'g', 'b'].map(name => encodeGamma(readFraction(element, name)));
    case 'hslClr':
      return convertHslToRgb([readTurns(element, 'hue'), readFraction(element, 'sat'), readFraction(element, 'lum')]);
    case 'schemeClr':
      if (value === 'phClr') return splitColor(context.placeholderColor);
      return splitColor(readSchemeColor(findElement(context.colorScheme, SCHEME_COLOR_ALIASES[value] ?? value)));
    default:
      return undefined;
  }
}

function splitColor(color: Color | undefined): Components | undefined {
  if (color === undefined) return undefined;
  const { red, green, blue } = getColorChannels(color);
  return [red / 255, green / 255, blue / 255];
}

function applyTransform(rgb: Components, transform: XmlElement): Components {
  const amount = readFraction(transform, 'val');
  const [hue, saturation, luminance] = convertRgbToHsl(rgb);
  switch (transform.name) {
    // Office mixes with white and black in linear light.
    case 'tint':
      return rgb.map(value => encodeGamma(decodeGamma(value) * amount + 1 - amount));
    case 'shade':
      return rgb.map(value => encodeGamma(decodeGamma(value) * amount));
    case 'hueMod':
      return convertHslToRgb([hue * amount, saturation, luminance]);
    case 'hueOff':
      return convertHslToRgb([hue + readTurns(transform, 'val'), saturation, luminance]);
    case 'satMod':
      return convertHslToRgb([hue, saturation * amount, luminance]);
    case 'satOff':
      return convertHslToRgb([hue, saturation + amount, luminance]);
    case 'lumMod':
      return convertHslToRgb([hue, saturation, luminance * amount]);
    case 'lumOff':
      return convertHslToRgb([hue, saturation, luminance + amount]);
    case 'comp':
      return convertHslToRgb([hue + 0.5, saturation, luminance]);
    case 'gray':
      return convertHslToRgb([hue, 0, luminance]);
    case 'inv':
      return rgb.map(value => 1 - value);
    default:
      return rgb;
  }
}

function decodeGamma(value: number): number {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function encodeGamma(value: number): number {
  return clamp(value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055, 0, 1);
}

function convertRgbToHsl([red, green, blue]: Components): Components {
  const maximum = Math.max(red, green, blue);
  const chroma = maximum - Math.min(red, green, blue);
  const luminance = maximum - chroma / 2;
  if (chroma === 0) return [0, 0, luminance];
  let sector = (red - green) / chroma + 4;
  if (maximum === red) sector = (green - blue) / chroma + (green < blue ? 6 : 0);
  else if (maximum === green) sector = (blue - red) / chroma + 2;
  return [sector / 6, chroma / (1 - Math.abs(2 * luminance - 1)), luminance];
}

/** Like Office, it lets the saturation exceed 1 and clamps the resulting channels. */
function convertHslToRgb([hue, saturation, unclampedLuminance]: Components): Components {
  const luminance = clamp(unclampedLuminance, 0, 1);
  const amplitude = Math.max(saturation, 0) * Math.min(luminance, 1 - luminance);
  return [0, 8, 4].map(channelOffset => {
    const position = (channelOffset + (hue - Math.floor(hue)) * 12) % 12;
    return clamp(luminance - amplitude * clamp(Math.min(position - 3, 9 - position), -1, 1), 0, 1);
  });
}
