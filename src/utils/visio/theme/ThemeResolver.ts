import type { XmlElement } from '../../xml/XmlElement';
import type { ResolvedCells } from '../inheritance/ResolvedShape';
import type { Sheet } from '../model/shapeSheet';
import { applyQuickStyle, QUICK_STYLE_CELL_NAMES } from './quickStyle';
import { getThemedRowPrefix, type ThemedValues } from './ThemedValues';
import { selectTheme, THEME_CELL_NAMES, type ThemeCellName } from './themeSelection';

/** A theme cell with this value takes the value of the page's cell. */
const PAGE_THEME_INDEX = 65534;
const AUTOMATIC_QUICK_STYLE_TYPE = 0;
const CONNECTOR_QUICK_STYLE_TYPE = 3;

/** Evaluates `Themed` cells, once for each combination of theme and quick style that a document uses. */
export class ThemeResolver {
  /** What a theme leaves unspecified, or everything where there is no theme, comes from the root style sheet. */
  private readonly defaultValues: ThemedValues = new Map();
  private readonly valuesBySelectionKey = new Map<string, ThemedValues>();

  constructor(
    private readonly themeRoots: readonly XmlElement[],
    rootStyleSheet: Sheet | undefined,
  ) {
    const characterRow = rootStyleSheet?.sections.find(section => section.name === 'Character')?.rows[0];
    const characterPrefix = getThemedRowPrefix('Character', 0);
    rootStyleSheet?.cells.forEach((cell, cellName) => this.defaultValues.set(cellName, cell.value));
    characterRow?.cells.forEach((cell, cellName) => this.defaultValues.set(characterPrefix + cellName, cell.value));
  }

  getThemedValues(cells: ResolvedCells, pageCells: ResolvedCells, hasConnectorStyle: boolean): ThemedValues {
    if (this.themeRoots.length === 0) return this.defaultValues;

    function getIndex(cellName: ThemeCellName): number {
      const index = cells.getNumber(cellName, PAGE_THEME_INDEX);
      return index === PAGE_THEME_INDEX ? pageCells.getNumber(cellName, 0) : index;
    }

    const quickStyleType = cells.getNumber('QuickStyleType', AUTOMATIC_QUICK_STYLE_TYPE);
    const isConnector =
      quickStyleType === AUTOMATIC_QUICK_STYLE_TYPE ? hasConnectorStyle : quickStyleType === CONNECTOR_QUICK_STYLE_TYPE;
    const quickStyle = QUICK_STYLE_CELL_NAMES.map(cellName => cells.getString(cellName));
    const selectionKey = `${isConnector};${THEME_CELL_NAMES.map(getIndex).join()};${quickStyle.join()}`;
    let values = this.valuesBySelectionKey.get(selectionKey);
    if (!values) {
      values = new Map(this.defaultValues);
      applyQuickStyle(values, cells, selectTheme(this.themeRoots, getIndex, isConnector));
      this.valuesBySelectionKey.set(selectionKey, values);
    }
    return values;
  }
}
