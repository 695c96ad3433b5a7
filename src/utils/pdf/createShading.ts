import type { GradientStop, LinearGradientPaint, RadialGradientPaint } from '../graphics/displayList';
import { clamp } from '../graphics/geometry';
import { toPdfNumber, type PdfDictionary } from './pdfObjects';

export type GradientPaint = LinearGradientPaint | RadialGradientPaint;

const EXPONENTIAL_FUNCTION_TYPE = 2;
const STITCHING_FUNCTION_TYPE = 3;
const GEOMETRY_ENTRIES: Record<GradientPaint['type'], PdfDictionary> = {
  linearGradient: { ShadingType: 2, Coords: [0, 0, 1, 0] },
  radialGradient: { ShadingType: 3, Coords: [0, 0, 0, 0, 0, 1] },
};

interface Interval {
  startOffset: number;
  startStop: GradientStop;
  endStop: GradientStop;
}

/** Divides the range from 0 to 1 into the intervals of nonzero length that a stitching function requires. */
function getIntervals(stops: GradientStop[]): Interval[] {
  const intervals: Interval[] = [];
  let startOffset = 0;
  let startStop = stops[0];
  for (const endStop of [...stops, { ...stops[stops.length - 1], offset: 1 }]) {
    const endOffset = toPdfNumber(clamp(endStop.offset, startOffset, 1));
    if (endOffset > startOffset) intervals.push({ startOffset, startStop, endStop });
    startOffset = endOffset;
    startStop = endStop;
  }
  return intervals;
}

/**
 * Returns a shading in the gradient's own coordinates, before its transform.
 * `getComponents` returns a stop's gray level or its red, green and blue, each from 0 to 1.
 */
export function createShading(
  { type, stops }: GradientPaint,
  getComponents: (stop: GradientStop) => number[],
): PdfDictionary {
  const intervals = getIntervals(stops);
  const functions = intervals.map(({ startStop, endStop }) => ({
    FunctionType: EXPONENTIAL_FUNCTION_TYPE,
    Domain: [0, 1],
    N: 1,
    C0: getComponents(startStop).map(toPdfNumber),
    C1: getComponents(endStop).map(toPdfNumber),
  }));
  const stitchingFunction = {
    FunctionType: STITCHING_FUNCTION_TYPE,
    Domain: [0, 1],
    Functions: functions,
    Bounds: intervals.slice(1).map(interval => interval.startOffset),
    Encode: intervals.flatMap(() => [0, 1]),
  };
  return {
    ...GEOMETRY_ENTRIES[type],
    ColorSpace: functions[0].C0.length === 1 ? 'DeviceGray' : 'DeviceRGB',
    Extend: [true, true],
    Function: functions.length === 1 ? functions[0] : stitchingFunction,
  };
}
