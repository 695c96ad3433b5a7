import { POINTS_PER_INCH } from '../../../src/utils/graphics/units';
import type { StyleSheetSpec } from './diagramSpec';

/** The "No Style" sheet of a new drawing, reduced to the cells that affect its appearance. */
export const ROOT_STYLE_SHEET: StyleSheetSpec = {
  id: 0,
  name: 'No Style',
  cells: {
    EnableLineProps: 1,
    EnableFillProps: 1,
    EnableTextProps: 1,
    LineWeight: 0.75 / POINTS_PER_INCH,
    LineColor: 0,
    LinePattern: 1,
    LineCap: 0,
    FillForegnd: 1,
    FillBkgnd: 0,
    FillPattern: 1,
    LeftMargin: 0,
    RightMargin: 0,
    TopMargin: 0,
    BottomMargin: 0,
    VerticalAlign: 1,
    DisplayMode: 2,
  },
  sections: [
    {
      name: 'Character',
      rows: [{ cells: { Font: 'Calibri', Color: 0, Style: 0, FontScale: 1, Size: 12 / POINTS_PER_INCH } }],
    },
    { name: 'Paragraph', rows: [{ cells: { SpLine: -1.2, HorzAlign: 1 } }] },
  ],
};
