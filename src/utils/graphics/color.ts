/** An sRGB color as 0xRRGGBB. */
export type Color = number;

export const BLACK: Color = 0x000000;
export const WHITE: Color = 0xffffff;

/** Each channel is an integer from 0 to 255. */
export interface ColorChannels {
  red: number;
  green: number;
  blue: number;
}

export function createColor(red: number, green: number, blue: number): Color {
  return (red << 16) | (green << 8) | blue;
}

export function getColorChannels(color: Color): ColorChannels {
  return { red: color >> 16, green: (color >> 8) & 0xff, blue: color & 0xff };
}

/** Applies `mixChannel` to each pair of channels, and rounds the results. */
export function mixColors(firstColor: Color, secondColor: Color, mixChannel: (a: number, b: number) => number): Color {
  const first = getColorChannels(firstColor);
  const second = getColorChannels(secondColor);
  const getChannel = (channel: keyof ColorChannels): number => Math.round(mixChannel(first[channel], second[channel]));
  return createColor(getChannel('red'), getChannel('green'), getChannel('blue'));
}

/** Returns undefined unless `text` has the form `#RRGGBB`. */
export function parseHexColor(text: string): Color | undefined {
  return /^#[0-9a-f]{6}$/i.test(text) ? parseInt(text.slice(1), 16) : undefined;
}

export function formatHexColor(color: Color): string {
  return `#${color.toString(16).padStart(6, '0')}`;
}
