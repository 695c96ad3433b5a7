import type { Color } from '../../graphics/color';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { XmlElement } from '../../xml/XmlElement';
import type { Shape, Sheet, StyleSheet } from './shapeSheet';

/** What every reader produces. Page and master contents are parsed on demand; the caller caches what it needs again. */
export interface VisioDocument {
  /** The version of the application that saved the file, as semver, such as `14.0.0`. */
  visioVersion: string | null;
  /** The file's own color table. Indexes 0 to 23 that it lacks have Visio's default colors. */
  colorsByIndex: Map<number, Color>;
  documentSheet?: Sheet;
  styleSheetsById: Map<number, StyleSheet>;
  mastersById: Map<number, Master>;
  /** Foreground and background pages, in the file's order. */
  pages: Page[];
  /** Returns the root element of each DrawingML theme part. */
  loadThemes(): Promise<XmlElement[]>;
  loadComments(): Promise<VisioComment[]>;
}

export interface Master {
  id: number;
  name?: string;
  universalName?: string;
  /** Nonzero for a custom fill pattern, line pattern or line end. */
  patternFlags: number;
  /** Needed only when `patternFlags` is nonzero. */
  pageSheet?: Sheet;
  loadContents(timeSlicer: TimeSlicer): Promise<PageContents>;
}

export interface Page {
  id: number;
  name: string;
  universalName?: string;
  isBackground: boolean;
  backgroundPageId?: number;
  pageSheet: Sheet;
  loadContents(timeSlicer: TimeSlicer): Promise<PageContents>;
}

export interface PageContents {
  /** Back to front. */
  shapes: Shape[];
  connections: Connection[];
  /** Set when the file is damaged and `shapes` holds only what could be read. */
  damageReason?: string;
}

/** One glued end: `fromShapeId` is the connector, and `fromCellName` is its end, such as `BeginX`. */
export interface Connection {
  fromShapeId: number;
  fromCellName: string;
  toShapeId: number;
}

export interface VisioComment {
  pageId: number;
  shapeId?: number;
  authorName?: string;
  /** ISO 8601. */
  createdAt?: string;
  text: string;
}

/** A `pageIndex` anywhere in the app is a position in this list. */
export function getForegroundPages(document: VisioDocument): Page[] {
  return document.pages.filter(page => !page.isBackground);
}
