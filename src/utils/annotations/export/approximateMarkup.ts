import type { PDFObject } from 'pdf-lib';
import { createColor, formatHexColor } from '../../graphics/color';
import { clamp, getBoundingRect, interpolatePoints, type Point, type Rect } from '../../graphics/geometry';
import { transformPoint } from '../../graphics/matrix';
import { EMPTY_CONTENT, type AnnotationDraft } from '../Annotation';
import { ANNOTATION_COLORS } from '../annotationColors';
import { createPointsGeometry } from '../annotationGeometry';
import { getValue, toElements, toNumber, toNumbers, toPoints, toText } from './dictionaryValues';
import type { ExportPage } from './ExportContext';

const NOTE_ICON_SIDE_PT = 20;

/** A color has one component for gray, three for RGB and four for CMYK. */
function readColor(markup: PDFObject): string | undefined {
  const components = toNumbers(getValue(markup, 'C'));
  if (components.length === 0) return undefined;
  const levels = components.length === 4 ? components.map(ink => 1 - ink - components[3]) : components;
  const [red, green = red, blue = red] = levels.map(level => Math.round(clamp(level, 0, 1) * 255));
  return formatHexColor(createColor(red, green, blue));
}

/** Each quadrilateral is ordered top left, top right, bottom left, bottom right. */
function splitQuadrilaterals(points: Point[]): Point[][] {
  return Array.from({ length: Math.floor(points.length / 4) }, (_value, index) =>
    points.slice(4 * index, 4 * index + 4),
  );
}

/**
 * Returns annotations of ours that look like `markup`, another app's annotation without an appearance stream. `rect` is
 * its rectangle on the displayed page. The result is empty for a subtype that has no counterpart.
 */
export function approximateMarkup(
  markup: PDFObject,
  rect: Rect,
  { pageIndex, geometry }: ExportPage,
): AnnotationDraft[] {
  const subtype = toText(getValue(markup, 'Subtype'));
  const isYellowByDefault = subtype === 'Text' || subtype === 'Highlight';
  const base = {
    ...EMPTY_CONTENT,
    pageIndex,
    rect,
    points: null,
    color: readColor(markup) ?? (isYellowByDefault ? ANNOTATION_COLORS.yellow : ANNOTATION_COLORS.black),
    strokeWidth: toNumber(getValue(markup, 'BS', 'W')) ?? toNumbers(getValue(markup, 'Border'))[2] ?? 1,
    opacity: toNumber(getValue(markup, 'CA')) ?? 1,
  };
  const toPagePoints = (value: PDFObject | undefined): Point[] =>
    toPoints(value).map(point => transformPoint(geometry.userSpaceToPage, point));
  const createStrokes = (type: 'ink' | 'line' | 'arrow', pointLists: Point[][]): AnnotationDraft[] =>
    pointLists.filter(points => points.length > 1).map(points => ({ ...base, ...createPointsGeometry(points), type }));
  const quadrilaterals = splitQuadrilaterals(toPagePoints(getValue(markup, 'QuadPoints')));

  switch (subtype) {
    case 'Text':
      return [{ ...base, type: 'note', rect: { ...rect, width: NOTE_ICON_SIDE_PT, height: NOTE_ICON_SIDE_PT } }];
    case 'FreeText': {
      const text = toText(getValue(markup, 'Contents'));
      return [{ ...base, type: 'note', color: ANNOTATION_COLORS.white, text, isTextShown: true }];
    }
    case 'Stamp':
      return [{ ...base, type: 'stamp', stampLabel: toText(getValue(markup, 'Name')) || 'Draft' }];
    case 'Square':
    case 'Circle':
      return [{ ...base, type: subtype === 'Circle' ? 'oval' : 'rectangle' }];
    case 'Highlight':
      return quadrilaterals.map(corners => ({ ...base, type: 'highlight', rect: getBoundingRect(corners) }));
    case 'Underline':
    case 'Squiggly':
      return createStrokes(
        'line',
        quadrilaterals.map(corners => corners.slice(2)),
      );
    case 'StrikeOut':
      return createStrokes(
        'line',
        quadrilaterals.map(([a, b, c, d]) => [interpolatePoints(a, c, 0.5), interpolatePoints(b, d, 0.5)]),
      );
    case 'Ink':
      return createStrokes('ink', toElements(getValue(markup, 'InkList')).map(toPagePoints));
    case 'Line': {
      const ends = toPagePoints(getValue(markup, 'L'));
      const endings = toElements(getValue(markup, 'LE')).map(toText);
      const arrows = [[...ends].reverse(), ends].filter((_points, index) => endings[index]?.endsWith('Arrow'));
      return arrows.length > 0 ? createStrokes('arrow', arrows) : createStrokes('line', [ends]);
    }
    case 'Polygon':
    case 'PolyLine': {
      const vertices = toPagePoints(getValue(markup, 'Vertices'));
      const edges = vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]]);
      return createStrokes('line', subtype === 'Polygon' ? edges : edges.slice(0, -1));
    }
    default:
      return [];
  }
}
