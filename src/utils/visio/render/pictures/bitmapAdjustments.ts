import { clamp } from '../../../graphics/geometry';
import type { RenderWarning } from '../../../graphics/RenderWarning';
import type { ResolvedCells } from '../../inheritance/ResolvedShape';

const NEUTRAL_LEVEL = 0.5;
const MIN_GAMMA = 1 / 32;
/** At full contrast the slope is infinite. This one already leaves only black and white. */
const MAX_CONTRAST_SLOPE = 255;
const FILTER_CELL_NAMES = ['Blur', 'Sharpen', 'Denoise'];

/** Visio ignores a value outside the range from 0 to 1. */
function getFraction(cells: ResolvedCells, cellName: string, defaultValue: number): number {
  const value = cells.getNumber(cellName, defaultValue);
  return value >= 0 && value <= 1 ? value : defaultValue;
}

export function getBitmapOpacity(cells: ResolvedCells): number {
  return 1 - getFraction(cells, 'Transparency', 0);
}

/** Returns the effect of brightness, contrast and gamma on each channel value, or undefined if they have none. */
export function getToneCurve(cells: ResolvedCells): number[] | undefined {
  const brightness = getFraction(cells, 'Brightness', NEUTRAL_LEVEL);
  const contrast = getFraction(cells, 'Contrast', NEUTRAL_LEVEL);
  const gamma = Math.max(cells.getNumber('Gamma', 1), MIN_GAMMA);
  if (brightness === NEUTRAL_LEVEL && contrast === NEUTRAL_LEVEL && gamma === 1) return undefined;

  const slope = contrast <= NEUTRAL_LEVEL ? 2 * contrast : Math.min(0.5 / (1 - contrast), MAX_CONTRAST_SLOPE);
  // The brightness shift applies once before the contrast and once after it.
  const shift = brightness - NEUTRAL_LEVEL;
  return Array.from({ length: 256 }, (_, value) => {
    const level = clamp(slope * (value / 255 + shift - 0.5) + 0.5 + shift, 0, 1);
    return Math.round(255 * level ** (1 / gamma));
  });
}

export function getOmittedFilterWarnings(cells: ResolvedCells): RenderWarning[] {
  return FILTER_CELL_NAMES.filter(cellName => getFraction(cells, cellName, 0) > 0).map(cellName => ({
    type: 'omittedEffect',
    detail: cellName,
  }));
}
