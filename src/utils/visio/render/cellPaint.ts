import type { Color } from '../../graphics/color';
import { createSolidPaint, type SolidPaint } from '../../graphics/displayList';
import { clamp } from '../../graphics/geometry';
import type { ResolvedCells } from '../inheritance/ResolvedShape';

/** Reads a color cell together with its transparency cell, such as `LineColor` and `LineColorTrans`. */
export function readCellPaint(cells: ResolvedCells, colorCellName: string, defaultColor: Color): SolidPaint {
  const opacity = clamp(1 - cells.getNumber(`${colorCellName}Trans`, 0), 0, 1);
  return createSolidPaint(cells.getColor(colorCellName, defaultColor), opacity);
}
