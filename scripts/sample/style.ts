import { POINTS_PER_INCH } from '../../src/utils/graphics/units';
import type { CellSpecs, PageSpec, SectionSpec } from '../../test/builders/vsdx/diagramSpec';

export const COLORS = {
  white: '#ffffff',
  navy: '#1e3a5f',
  text: '#1c2833',
  slate: '#43586b',
  muted: '#64778a',
  steel: '#a9b8c6',
  lightGray: '#e9eef3',
  lightBlue: '#dde8f5',
  red: '#c4513a',
  indicator: '#7be0a0',
  power: '#8e44ad',
  wood: '#dcc19b',
};

export const ZONES = {
  office: { name: 'Office', color: '#3673ba', tint: '#edf4fc' },
  serverRoom: { name: 'Server room', color: '#3d8449', tint: '#eff7ef' },
  plantFloor: { name: 'Plant floor', color: '#b5720f', tint: '#fdf5e9' },
};
export type Zone = (typeof ZONES)['office'];

export const LAYERS: PageSpec['layers'] = [{ name: 'Network' }, { name: 'Zones' }, { name: 'Power', isVisible: false }];
export const ON_NETWORK_LAYER = { layerIds: [0] };
export const ON_ZONES_LAYER = { layerIds: [1] };
export const ON_POWER_LAYER = { layerIds: [2] };

/** Lengths are points. A shape has no fill or line unless its color is given. */
export interface ShapeStyle {
  fill?: string;
  line?: string;
  lineWidth?: number;
  isDashed?: boolean;
  radius?: number;
}

export interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
  alignment?: 'left' | 'center' | 'right';
}

const DASHED_LINE_PATTERN = 9;
const HORIZONTAL_ALIGNMENTS = { left: 0, center: 1, right: 2 };

export function toInches(lengthPt: number): number {
  return lengthPt / POINTS_PER_INCH;
}

export function createStyleCells({ fill, line, lineWidth = 1, isDashed, radius = 0 }: ShapeStyle): CellSpecs {
  const linePattern = isDashed ? DASHED_LINE_PATTERN : 1;
  return {
    FillForegnd: fill,
    FillPattern: fill ? 1 : 0,
    LineColor: line,
    LinePattern: line ? linePattern : 0,
    LineWeight: toInches(lineWidth),
    Rounding: toInches(radius),
  };
}

export function createTextSections({ size, color, isBold, alignment = 'center' }: TextStyle): SectionSpec[] {
  return [
    { name: 'Character', rows: [{ cells: { Color: color, Style: isBold ? 1 : 0, Size: toInches(size) } }] },
    { name: 'Paragraph', rows: [{ cells: { HorzAlign: HORIZONTAL_ALIGNMENTS[alignment] } }] },
  ];
}
