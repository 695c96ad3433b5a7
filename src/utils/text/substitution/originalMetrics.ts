// Vertical metrics of the original fonts, from their OS/2 tables.

/** In em. Every value is positive. */
export interface VerticalMetrics {
  /** The extent of the character cell on Windows. */
  ascent: number;
  descent: number;
  /** The part of the font size that lies above the baseline: the typographic ascent over ascent plus descent. */
  ascentShare: number;
  superscriptRise: number;
}

function createMetrics(ascent: number, descent: number, ascentShare: number, superscriptRise: number): VerticalMetrics {
  return { ascent, descent, ascentShare, superscriptRise };
}

export const VERTICAL_METRICS = {
  arial: createMetrics(0.905, 0.212, 0.776, 0.477),
  calibri: createMetrics(0.952, 0.269, 0.75, 0.3),
  cambria: createMetrics(0.95, 0.222, 0.778, 0.3),
  cordia: createMetrics(0.893, 0.254, 0.779, 0.164),
  courier: createMetrics(0.833, 0.3, 0.765, 0.421),
  roboto: createMetrics(0.95, 0.25, 0.75, 0.477),
  segoe: createMetrics(1.079, 0.251, 0.776, 0.477),
  simSun: createMetrics(0.859, 0.141, 0.859, 0.3),
  symbol: createMetrics(1.005, 0.22, 0.762, 0.453),
  times: createMetrics(0.891, 0.216, 0.762, 0.453),
  verdana: createMetrics(1.005, 0.21, 0.787, 0.453),
  yaHei: createMetrics(1.058, 0.262, 0.762, 0.3),
} as const;
