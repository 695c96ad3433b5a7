import type { XmlElement } from '../../xml/XmlElement';
import type { CellSource } from '../inheritance/CellSource';
import type { Sheet } from '../model/shapeSheet';
import { evaluateQuickStyle } from './quickStyle';
import { readQuickStyle, type ThemeIndexes } from './selectorCells';
import { getThemedRowPrefix, type ThemedValues } from './ThemedValues';
import { selectTheme } from './themeSelection';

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

  getThemedValues(cells: CellSource, indexes: ThemeIndexes): ThemedValues {
    const hasScheme = indexes.colorScheme + indexes.fontScheme + indexes.effectScheme + indexes.connectorScheme > 0;
    if (!hasScheme || this.themeRoots.length === 0) return this.defaultValues;

    const quickStyle = readQuickStyle(cells);
    const selectionKey = `${Object.values(indexes).join()};${Object.values(quickStyle).join()}`;
    let values = this.valuesBySelectionKey.get(selectionKey);
    if (!values) {
      const theme = selectTheme(this.themeRoots, indexes, quickStyle.isConnector);
      values = new Map([...this.defaultValues, ...evaluateQuickStyle(quickStyle, theme)]);
      this.valuesBySelectionKey.set(selectionKey, values);
    }
    return values;
  }
}
