// The attributes of sheets, shapes, rows, pages and masters, which VSDX and VDX write alike.

import { enforceLimit } from '../../limits';
import type { XmlAttributes } from '../../xml/ElementReader';
import type { Row, Section, Shape, ShapeType, Sheet, StyleSheet } from '../model/shapeSheet';
import type { Master, Page } from '../model/VisioDocument';

export type PageHeader = Omit<Page, 'loadContents'>;
export type MasterHeader = Omit<Master, 'loadContents'>;

const SHAPE_TYPES: readonly ShapeType[] = ['Shape', 'Group', 'Foreign', 'Guide'];

export function parseInteger(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const value = parseInt(text, 10);
  return Number.isNaN(value) ? undefined : value;
}

function parseBoolean(text: string | undefined): boolean {
  return text === '1' || text === 'true';
}

export function createSheet(attributes: XmlAttributes): Sheet {
  return {
    cells: new Map(),
    sections: [],
    lineStyleId: parseInteger(attributes.LineStyle),
    fillStyleId: parseInteger(attributes.FillStyle),
    textStyleId: parseInteger(attributes.TextStyle),
  };
}

export function createStyleSheet(attributes: XmlAttributes): StyleSheet {
  return {
    ...createSheet(attributes),
    id: parseInteger(attributes.ID) ?? 0,
    name: attributes.NameU ?? attributes.Name,
  };
}

export function createShape(attributes: XmlAttributes): Shape {
  return {
    ...createSheet(attributes),
    id: parseInteger(attributes.ID) ?? 0,
    name: attributes.Name ?? attributes.NameU,
    type: SHAPE_TYPES.find(type => type === attributes.Type),
    masterId: parseInteger(attributes.Master),
    masterShapeId: parseInteger(attributes.MasterShape),
    isDeleted: parseBoolean(attributes.Del),
    children: [],
  };
}

export function createSection(name: string, attributes: XmlAttributes): Section {
  return {
    name,
    index: parseInteger(attributes.IX) ?? 0,
    isDeleted: parseBoolean(attributes.Del),
    cells: new Map(),
    rows: [],
  };
}

export function createRow(attributes: XmlAttributes, name: string | undefined, type: string | undefined): Row {
  return {
    index: parseInteger(attributes.IX),
    name,
    type: type === 'PolyLineTo' ? 'PolylineTo' : type,
    isDeleted: parseBoolean(attributes.Del),
    cells: new Map(),
  };
}

export function createPageHeader(attributes: XmlAttributes, pageIndex: number): PageHeader {
  enforceLimit('pageCount', pageIndex + 1);
  return {
    id: parseInteger(attributes.ID) ?? pageIndex,
    name: attributes.Name || attributes.NameU || `Page-${pageIndex + 1}`,
    universalName: attributes.NameU,
    // A reviewer's markup overlay names the page that it annotates, and is no page of the drawing.
    isBackground: parseBoolean(attributes.Background) || attributes.AssociatedPage !== undefined,
    backgroundPageId: parseInteger(attributes.BackPage),
    pageSheet: createSheet({}),
  };
}

export function createMasterHeader(attributes: XmlAttributes, masterIndex: number): MasterHeader {
  enforceLimit('partCount', masterIndex + 1);
  return {
    id: parseInteger(attributes.ID) ?? 0,
    name: attributes.Name ?? attributes.NameU,
    universalName: attributes.NameU,
    patternFlags: parseInteger(attributes.PatternFlags) ?? 0,
  };
}
