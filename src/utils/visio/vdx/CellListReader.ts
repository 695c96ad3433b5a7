import type { ElementReader, XmlAttributes } from '../../xml/ElementReader';
import { INHERITED_FORMULA, type Cells } from '../model/shapeSheet';

export type FontNamesById = ReadonlyMap<string, string>;

/** In these cells, id 0 means no font, even where the font table has an entry 0. */
const OPTIONAL_FONT_CELL_NAMES = new Set(['AsianFont', 'ComplexScriptFont', 'BulletFont']);

/** Reads an element whose children are cells, such as `<XForm><PinX Unit="MM">1.5</PinX></XForm>`. */
export class CellListReader implements ElementReader {
  constructor(
    private readonly cells: Cells,
    private readonly fontNamesById: FontNamesById,
    private readonly cellNameSuffix: string = '',
  ) {}

  readChild(name: string, getAttributes: () => XmlAttributes): ElementReader {
    return new CellReader(this, name + this.cellNameSuffix, getAttributes());
  }

  addCell(name: string, text: string, { F: formula, Unit: unit, V: nullMarker }: XmlAttributes): void {
    // A formula without a stored result leaves the inherited value in place, as a .vsdx cell without `V` does.
    if (text === '' && formula === INHERITED_FORMULA && nullMarker === undefined && unit !== 'STR') return;
    this.cells.set(name, { value: this.resolveFontId(name, text), formula, unit });
  }

  private resolveFontId(cellName: string, text: string): string {
    const isFontId = cellName === 'Font' || (text !== '0' && OPTIONAL_FONT_CELL_NAMES.has(cellName));
    return isFontId ? (this.fontNamesById.get(text) ?? '') : text;
  }
}

// A class, not `createTextReader`, because three closures per cell are slow on Hermes.
class CellReader implements ElementReader {
  private text: string = '';

  constructor(
    private readonly list: CellListReader,
    private readonly name: string,
    private readonly attributes: XmlAttributes,
  ) {}

  readText(text: string): void {
    this.text += text;
  }

  close(): void {
    this.list.addCell(this.name, this.text, this.attributes);
  }
}
