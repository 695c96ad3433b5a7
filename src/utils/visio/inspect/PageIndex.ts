import type { Point, Rect } from '../../graphics/geometry';
import type { Matrix } from '../../graphics/matrix';

/**
 * What find and tap need to know about one page. It is plain JSON, so it can be stored and used without the engine.
 * Coordinates are those of the page's display list for the screen.
 */
export interface PageIndex {
  /** The layers that at least one shape of the page belongs to. */
  layers: PageLayer[];
  /** Back to front, each group before its members. It includes the objects of the background pages. */
  objects: PageObject[];
  /** Maps the printed page to the overview that the screen shows, when it shows one. */
  overviewTransform?: Matrix;
}

export interface PageLayer {
  id: number;
  name: string;
  /** As the file stores it. */
  isVisible: boolean;
  isPrintable: boolean;
}

/** A shape or group that the user sees as one thing. */
export interface PageObject {
  /** The index in `PageIndex.objects`. */
  id: number;
  /** The shape's id, then those of its members that are glued or have comments. Empty on a background page. */
  shapeIds: number[];
  /** The best short label: from the text, or else a name in the data, of the shape or of its master. It can be empty. */
  name: string;
  text: string;
  /** Where the text starts. In a large shape, this is the part to bring into view. */
  textAnchor?: TextAnchor;
  masterName?: string;
  bounds: Rect;
  /** A polygon, or the route of a line or connector when `isLine` is set. */
  outline: Point[];
  isLine: boolean;
  /** Empty when the object is on no layer. Otherwise it is shown while any of them is visible. */
  layerIds: number[];
  data: ShapeDataRow[];
  links: ShapeLink[];
  neighbors: Neighbor[];
  /** The text, data values and master name after `normalizeSearchText`, one to a line. */
  searchText: string;
}

export interface TextAnchor extends Point {
  fontSize: number;
}

export interface ShapeDataRow {
  label: string;
  /** Formatted for display. */
  value: string;
}

/** A `url` has the scheme `http`, `https`, `mailto` or `tel`. */
export type LinkTarget = { type: 'page'; pageIndex: number } | { type: 'url'; url: string };

export interface ShapeLink {
  /** The link's description, or else its address or page name. */
  label: string;
  target: LinkTarget;
}

export interface LinkArea {
  rect: Rect;
  target: LinkTarget;
}

/** An object at the other end of a connector. A connector's own neighbors are the objects at its two ends. */
export interface Neighbor {
  objectId: number;
  /** The text of the connector between the two objects. */
  connectorText?: string;
}

export interface DiagramComment {
  pageIndex: number;
  /** One of `PageObject.shapeIds`. Absent for a comment on the page. */
  shapeId?: number;
  authorName?: string;
  /** ISO 8601, in the author's local time unless it has an offset. */
  createdAt?: string;
  /** Visio also saves comments that are empty. */
  text: string;
}
