// The XML that .vsdx and .vdx have in common.

import type { Cell, TextToken } from '../../../src/utils/visio/model/shapeSheet';
import type { CellSpecs, DiagramSpec, MasterSpec, PageSpec, SectionSpec, ShapeSpec, SheetSpec } from './diagramSpec';
import { ROOT_STYLE_SHEET } from './rootStyleSheet';

type Attributes = Record<string, string | number | boolean | undefined>;

/** Writes the elements that differ between the two formats. */
export interface SheetWriter {
  writeCells(cells: CellSpecs): string;
  /** The section and its rows have their default indexes filled in. */
  writeSection(section: SectionSpec): string;
  writePicture(bytes: Uint8Array): string;
}

const FIRST_AUTOMATIC_SHAPE_ID = 1000;
const TEXT_MARKER_NAMES = { character: 'cp', paragraph: 'pp', tabs: 'tp' };

export const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>\n';

export function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/"/g, '&quot;');
}

/** An attribute that is undefined or false is omitted, and true is written as 1. */
export function writeElement(name: string, attributes: Attributes, content: string | string[] = ''): string {
  const attributesXml = Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== false)
    .map(([attributeName, value]) => ` ${attributeName}="${value === true ? 1 : escapeXml(String(value))}"`)
    .join('');
  const contentXml = [content].flat().join('');
  return contentXml === '' ? `<${name}${attributesXml}/>` : `<${name}${attributesXml}>${contentXml}</${name}>`;
}

export function listCells(cells: CellSpecs = {}): (Partial<Cell> & { name: string })[] {
  return Object.entries(cells)
    .filter(([, cell]) => cell !== undefined)
    .map(([name, cell]) => (typeof cell === 'object' ? { name, ...cell } : { name, value: cell }));
}

export function writeColors({ colors = {} }: DiagramSpec): string {
  const entries = Object.entries(colors).map(([index, color]) => writeElement('ColorEntry', { IX: index, RGB: color }));
  return entries.length === 0 ? '' : writeElement('Colors', {}, entries);
}

export function writeStyleSheets({ styleSheets = [] }: DiagramSpec, writer: SheetWriter): string {
  const allStyleSheets = styleSheets.some(({ id }) => id === 0) ? styleSheets : [ROOT_STYLE_SHEET, ...styleSheets];
  const elements = allStyleSheets.map(styleSheet => {
    const attributes = { ID: styleSheet.id, NameU: styleSheet.name, ...getStyleAttributes(styleSheet.styleId) };
    return writeElement('StyleSheet', attributes, writeSheet(styleSheet, writer));
  });
  return writeElement('StyleSheets', {}, elements);
}

/** `contentsXml` holds the shapes, or the reference to the part that does. */
export function writePage(page: PageSpec, pageIndex: number, contentsXml: string, writer: SheetWriter): string {
  const attributes = {
    ID: page.id ?? pageIndex,
    NameU: page.name,
    Name: page.name,
    Background: page.isBackground,
    BackPage: page.backgroundPageId,
  };
  return writeElement('Page', attributes, [writePageSheet(page, writer), contentsXml]);
}

export function writeMaster(master: MasterSpec, contentsXml: string, writer: SheetWriter): string {
  const attributes = {
    ID: master.id,
    NameU: master.universalName ?? master.name,
    Name: master.name,
    PatternFlags: master.patternFlags,
  };
  return writeElement('Master', attributes, [writePageSheet(master, writer), contentsXml]);
}

/** Writes the `Shapes` and `Connects` elements of a page or master. */
export function writeContents(shapes: readonly ShapeSpec[], writer: SheetWriter): string {
  const connects: string[] = [];
  let nextShapeId = FIRST_AUTOMATIC_SHAPE_ID;

  function writeShape(shape: ShapeSpec): string {
    const id = shape.id ?? nextShapeId++;
    if (shape.beginShapeId !== undefined) connects.push(writeConnect(id, 'BeginX', shape.beginShapeId));
    if (shape.endShapeId !== undefined) connects.push(writeConnect(id, 'EndX', shape.endShapeId));
    const { text, picture, children } = shape;
    return writeElement('Shape', { ID: id, ...getShapeAttributes(shape) }, [
      writeSheet(createShapeSheet(shape), writer),
      text === undefined ? '' : writeText(text),
      picture ? writeElement('ForeignData', { ForeignType: picture.type }, writer.writePicture(picture.bytes)) : '',
      children ? writeElement('Shapes', {}, children.map(writeShape)) : '',
    ]);
  }

  const shapesXml = writeElement('Shapes', {}, shapes.map(writeShape));
  return connects.length === 0 ? shapesXml : shapesXml + writeElement('Connects', {}, connects);
}

function writeConnect(connectorId: number, cellName: 'BeginX' | 'EndX', shapeId: number): string {
  const from = { FromSheet: connectorId, FromCell: cellName, FromPart: cellName === 'BeginX' ? 9 : 12 };
  return writeElement('Connect', { ...from, ToSheet: shapeId, ToCell: 'PinX', ToPart: 3 });
}

function getStyleAttributes(styleId: number | undefined): Attributes {
  return { LineStyle: styleId, FillStyle: styleId, TextStyle: styleId };
}

function getShapeAttributes(shape: ShapeSpec): Attributes {
  const isInstance = shape.masterId !== undefined || shape.masterShapeId !== undefined;
  const leafType = shape.picture ? 'Foreign' : 'Shape';
  return {
    NameU: shape.name,
    Name: shape.name,
    Type: shape.type ?? (shape.children ? 'Group' : leafType),
    Master: shape.masterId,
    MasterShape: shape.masterShapeId,
    Del: shape.isDeleted,
    ...getStyleAttributes(shape.styleId ?? (isInstance ? undefined : 0)),
  };
}

function createShapeSheet({ cells, sections = [], data, links, layerIds }: ShapeSpec): SheetSpec {
  const allSections = [...sections];
  if (data) {
    const rows = Object.entries(data).map(([label, row]) => ({
      name: label.replace(/\s/g, '_'),
      cells: { Label: label, ...(typeof row === 'string' ? { Value: { value: row, unit: 'STR' } } : row) },
    }));
    allSections.push({ name: 'Property', rows });
  }
  if (links) {
    const rows = links.map(({ address = '', pageName = '', description = '' }, index) => ({
      name: `Row_${index + 1}`,
      cells: { Description: description, Address: address, SubAddress: pageName },
    }));
    allSections.push({ name: 'Hyperlink', rows });
  }
  return { cells: { LayerMember: layerIds?.join(';'), ...cells }, sections: allSections };
}

function writePageSheet(page: PageSpec, writer: SheetWriter): string {
  const { widthIn = 11, heightIn = 8.5, cells, sections = [], layers } = page;
  const layerRows = layers?.map(({ name, isVisible = true, isPrintable = true }) => ({
    cells: { Name: name, Color: 255, Visible: Number(isVisible), Print: Number(isPrintable), NameUniv: name },
  }));
  const sheet = {
    cells: { PageWidth: widthIn, PageHeight: heightIn, PageScale: 1, DrawingScale: 1, ...cells },
    sections: layerRows ? [...sections, { name: 'Layer', rows: layerRows }] : sections,
  };
  return writeElement('PageSheet', getStyleAttributes(0), writeSheet(sheet, writer));
}

function writeSheet({ cells = {}, sections = [] }: SheetSpec, writer: SheetWriter): string {
  let geometryCount = 0;
  const sectionsXml = sections.map(section => {
    const isGeometry = section.name === 'Geometry';
    const firstRowIndex = isGeometry ? 1 : 0;
    const rows = section.rows?.map((row, position) => (row.name ? row : { index: firstRowIndex + position, ...row }));
    return writer.writeSection({ index: isGeometry ? geometryCount++ : undefined, ...section, rows });
  });
  return writer.writeCells(cells) + sectionsXml.join('');
}

function writeText(text: string | TextToken[]): string {
  return writeElement('Text', {}, typeof text === 'string' ? escapeXml(text) : text.map(writeTextToken));
}

function writeTextToken(token: TextToken): string {
  if (token.type === 'text') return escapeXml(token.text);
  if (token.type === 'field') return writeElement('fld', { IX: token.rowIndex }, escapeXml(token.cachedText ?? ''));
  return writeElement(TEXT_MARKER_NAMES[token.type], { IX: token.rowIndex });
}
