import { parseHexColor, type Color } from '../../graphics/color';

/** [MS-VSDX] 2.2.7.6. */
const DEFAULT_COLORS: readonly Color[] = [
  0x000000, 0xffffff, 0xff0000, 0x00ff00, 0x0000ff, 0xffff00, 0xff00ff, 0x00ffff, 0x800000, 0x008000, 0x000080,
  0x808000, 0x800080, 0x008080, 0xc0c0c0, 0xe6e6e6, 0xcdcdcd, 0xb3b3b3, 0x9a9a9a, 0x808080, 0x666666, 0x4d4d4d,
  0x333333, 0x1a1a1a,
];

/** Converts the value of a color cell, `#RRGGBB` or a table index, to a color. */
export class ColorTable {
  private readonly colorsByCellValue = new Map<string | number, Color | undefined>();

  constructor(private readonly colorsByIndex: ReadonlyMap<number, Color>) {}

  findColor(cellValue: string | number): Color | undefined {
    let color = this.colorsByCellValue.get(cellValue);
    if (color === undefined) {
      const index = parseInt(String(cellValue), 10);
      color = parseHexColor(String(cellValue)) ?? this.colorsByIndex.get(index) ?? DEFAULT_COLORS[index];
      this.colorsByCellValue.set(cellValue, color);
    }
    return color;
  }
}
