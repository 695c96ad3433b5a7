import { BLACK, createColor, getColorChannels, WHITE, type Color } from '../../graphics/color';
import { createSolidPaint, type Paint, type SolidPaint, type Stroke } from '../../graphics/displayList';
import { PIXELS_TO_POINTS } from '../../graphics/hatch';
import { decodeDib } from '../../images/decodeDib';
import { limitRowCount, type Dib } from '../../images/dib';
import { getMeanScale } from '../../graphics/matrix';
import { createHatchPaint } from '../patterns';
import { HAIRLINE_WIDTH_PT, MIN_LINE_WIDTH_PT, type MixMode, type Playback } from '../Playback';
import type { Brush } from './gdiObjects';
import { OPAQUE_BACKGROUND_MODE, type GdiState } from './GdiState';

/** The dashes of a hairline are measured in several pixels, not in its width. */
const MIN_DASH_UNIT_PT = 1.5;
/** A dither pattern repeats within 8 x 8 pixels, so this many give its mean color. */
const SAMPLED_PIXEL_COUNT = 64 * 64;

const patternsByBrush = new WeakMap<Brush, { key: string; paint: Paint | undefined }>();

function getMeanColor(dib: Dib): Color {
  const { data, width, height } = decodeDib(limitRowCount(dib, Math.ceil(SAMPLED_PIXEL_COUNT / dib.width)));
  const sums = [0, 0, 0, 0];
  data.forEach((sample, offset) => (sums[offset % 4] += sample));
  const [red, green, blue] = sums.map(sum => Math.round(sum / (width * height)));
  return createColor(red, green, blue);
}

/** Returns the most transparent paint that gives `color` on white, because AND never lightens what lies below. */
function createDarkeningPaint(color: Color): SolidPaint {
  const { red, green, blue } = getColorChannels(color);
  const opacity = 1 - Math.min(red, green, blue) / 255;
  const unblend = (channel: number): number => (opacity === 0 ? 0 : Math.round(255 - (255 - channel) / opacity));
  return createSolidPaint(createColor(unblend(red), unblend(green), unblend(blue)), opacity);
}

function createColorPaint(color: Color, mixMode: MixMode): SolidPaint {
  if (mixMode === 'and') return createDarkeningPaint(color);
  return createSolidPaint(color, mixMode === 'or' && color === BLACK ? 0 : 1);
}

function createTiledPaint(dib: Dib, playback: Playback): Paint {
  const tile = { width: dib.width, height: dib.height, items: [] };
  playback.brushTiles.push({ dib, tile });
  return { type: 'pattern', tile, transform: PIXELS_TO_POINTS };
}

function createBitmapPaint(dib: Dib, mixMode: MixMode, playback: Playback): Paint {
  // A dither pattern that is combined with the destination stands for translucency.
  if (mixMode === 'and') return createDarkeningPaint(getMeanColor(dib));
  if (mixMode !== 'or') return createTiledPaint(dib, playback);
  const { color, opacity } = createDarkeningPaint(getMeanColor(dib) ^ WHITE);
  return createSolidPaint(color ^ WHITE, opacity);
}

function createPatternPaint(brush: Brush, state: GdiState, mixMode: MixMode, playback: Playback): Paint | undefined {
  const { bitmap, color = BLACK, hatchStyle = 0 } = brush;
  const { textColor, backgroundColor, backgroundMode } = state;
  if (bitmap) {
    return createBitmapPaint(
      brush.isMonochrome ? { ...bitmap, palette: [textColor, backgroundColor] } : bitmap,
      mixMode,
      playback,
    );
  }
  const background = backgroundMode === OPAQUE_BACKGROUND_MODE ? createSolidPaint(backgroundColor) : undefined;
  return createHatchPaint(hatchStyle, createSolidPaint(color), background) ?? createSolidPaint(color);
}

export function getBrushPaint(brush: Brush, state: GdiState, mixMode: MixMode, playback: Playback): Paint | undefined {
  if (!brush.bitmap && brush.hatchStyle === undefined) {
    return brush.color === undefined ? undefined : createColorPaint(brush.color, mixMode);
  }
  const key = [state.textColor, state.backgroundColor, state.backgroundMode, mixMode].join();
  const cachedPattern = patternsByBrush.get(brush);
  const paint = cachedPattern?.key === key ? cachedPattern.paint : createPatternPaint(brush, state, mixMode, playback);
  patternsByBrush.set(brush, { key, paint });
  return paint;
}

/** `color` replaces the color of the state's pen. */
export function getPenStroke({ pen, transform, miterLimit }: GdiState, color: Color, mixMode: MixMode): Stroke {
  const width = Math.max(pen.width * getMeanScale(transform), pen.width <= 1 ? HAIRLINE_WIDTH_PT : MIN_LINE_WIDTH_PT);
  const dashLengths = pen.dashPattern?.map(
    length => length * (pen.width <= 1 ? Math.max(width, MIN_DASH_UNIT_PT) : width),
  );
  return {
    paint: createColorPaint(color, mixMode),
    width,
    cap: pen.cap,
    join: pen.join,
    miterLimit: pen.join === 'miter' ? miterLimit : undefined,
    dashLengths,
  };
}
