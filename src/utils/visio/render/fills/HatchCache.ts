import type { PatternPaint, SolidPaint } from '../../../graphics/displayList';
import { createHatchPattern, drawHatchDots, drawHatchLines, type LineHatch } from '../../../graphics/hatch';

const LINE_HATCHES: Record<number, LineHatch | undefined> = {
  2: { directions: ['rising'], spacing: 8, width: 1 },
  3: { directions: ['horizontal', 'vertical'], spacing: 8, width: 1 },
  4: { directions: ['rising', 'falling'], spacing: 8, width: 1 },
  5: { directions: ['falling'], spacing: 8, width: 1 },
  6: { directions: ['horizontal'], spacing: 8, width: 1 },
  7: { directions: ['vertical'], spacing: 8, width: 1 },
  13: { directions: ['horizontal'], spacing: 4, width: 2 },
  14: { directions: ['vertical'], spacing: 4, width: 2 },
  15: { directions: ['falling'], spacing: 4, width: Math.SQRT2 },
  16: { directions: ['rising'], spacing: 4, width: Math.SQRT2 },
  19: { directions: ['horizontal'], spacing: 4, width: 1 },
  20: { directions: ['vertical'], spacing: 4, width: 1 },
  21: { directions: ['falling'], spacing: 4, width: Math.SQRT1_2 },
  22: { directions: ['rising'], spacing: 4, width: Math.SQRT1_2 },
  23: { directions: ['horizontal', 'vertical'], spacing: 4, width: 1 },
  24: { directions: ['rising', 'falling'], spacing: 4, width: 0.6 },
};

const DOT_HATCHES: Record<number, number[] | undefined> = {
  8: [0x77, 0xdd, 0x77, 0xdd, 0x77, 0xdd, 0x77, 0xdd],
  9: [0x55, 0xaa, 0x55, 0xaa, 0x55, 0xaa, 0x55, 0xaa],
  10: [0x88, 0x22, 0x88, 0x22, 0x88, 0x22, 0x88, 0x22],
  11: [0x88, 0x00, 0x22, 0x00, 0x88, 0x00, 0x22, 0x00],
  12: [0x10, 0x00, 0x01, 0x00, 0x10, 0x00, 0x01, 0x00],
  17: [0x99, 0x66, 0x66, 0x99, 0x99, 0x66, 0x66, 0x99],
  18: [0xff, 0x66, 0xff, 0x99, 0xff, 0x66, 0xff, 0x99],
};

/** Creates the hatches of one page. Equal hatches share a paint, so that a writer embeds their tile once. */
export class HatchCache {
  private readonly paintsByKey = new Map<string, PatternPaint | undefined>();

  /** Returns the foreground of `FillPattern` 2 to 24, with transparent gaps. */
  findPaint(fillPattern: number, foreground: SolidPaint): PatternPaint | undefined {
    const key = `${fillPattern},${foreground.color},${foreground.opacity}`;
    if (!this.paintsByKey.has(key)) this.paintsByKey.set(key, createHatchPaint(fillPattern, foreground));
    return this.paintsByKey.get(key);
  }
}

function createHatchPaint(fillPattern: number, foreground: SolidPaint): PatternPaint | undefined {
  const lineHatch = LINE_HATCHES[fillPattern];
  const dotRows = DOT_HATCHES[fillPattern];
  const item = lineHatch ? drawHatchLines(lineHatch, foreground) : dotRows && drawHatchDots(dotRows, foreground);
  return item && createHatchPattern([item]);
}
