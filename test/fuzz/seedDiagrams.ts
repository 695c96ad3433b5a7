// Small diagrams that use many features, so that most mutations reach code beyond the readers.
import { ChunkType } from '../../src/utils/visio/vsd/chunkTypes';
import { buildVsdPolyline, type VsdOptions } from '../builders/vsd/buildVsd';
import type { VsdxSpec } from '../builders/vsdx/buildVsdx';
import { createConnector, createRectangle } from '../builders/vsdx/diagramSpec';

const THEME_COLORS_XML = ['dk1', 'lt1', 'accent1', 'accent2']
  .map(name => `<a:${name}><a:srgbClr val="4472C4"/></a:${name}>`)
  .join('');
const THEME_COLOR_XML = '<a:schemeClr val="phClr"><a:tint val="50000"/><a:satMod val="120000"/></a:schemeClr>';
const THEME_XML = `<a:theme xmlns:a="a"><a:themeElements>
  <a:clrScheme>${THEME_COLORS_XML}</a:clrScheme>
  <a:fontScheme><a:minorFont><a:latin typeface="Arial"/></a:minorFont></a:fontScheme>
  <a:fmtScheme>
    <a:fillStyleLst><a:gradFill><a:gsLst><a:gs pos="0">${THEME_COLOR_XML}</a:gs></a:gsLst><a:lin ang="0"/></a:gradFill></a:fillStyleLst>
    <a:lnStyleLst><a:ln w="9525" cap="rnd"><a:solidFill>${THEME_COLOR_XML}</a:solidFill><a:prstDash val="dash"/></a:ln></a:lnStyleLst>
  </a:fmtScheme>
</a:themeElements></a:theme>`.replace(/>\s+</g, '><');

const LABEL = createRectangle({
  id: 1,
  cells: { Angle: 0.3, FillPattern: 26, ShdwPattern: 1, TxtWidth: 1, TextBkgnd: 2, DefaultTabStop: 0.5 },
  text: [
    { type: 'character', rowIndex: 0 },
    { type: 'text', text: 'Pump\tA b\n' },
    { type: 'field', rowIndex: 0, cachedText: '2' },
  ],
  sections: [
    { name: 'Character', rows: [{ cells: { Font: 'Arial', Size: 0.2, Style: 4, FontScale: 1, Letterspace: 0 } }] },
    { name: 'Paragraph', rows: [{ cells: { SpLine: -1.2, IndLeft: 0.1, HorzAlign: 3, Bullet: 1 } }] },
    { name: 'Field', rows: [{ cells: { Value: { value: 2, formula: 'PAGENUMBER()' }, Format: '0.00 u' } }] },
  ],
  data: { Due: { Value: { value: 45000, unit: 'DATE' }, Type: 5, Format: 'd MMM yyyy' } },
  links: [{ address: 'https://example.com' }, { pageName: 'Plan' }],
  layerIds: [0],
});

const THEMED_CELLS = {
  ColorSchemeIndex: 33,
  EffectSchemeIndex: 33,
  FontSchemeIndex: 33,
  QuickStyleFillMatrix: 1,
  QuickStyleLineMatrix: 1,
  QuickStyleFillColor: 2,
  FillForegnd: 'Themed',
  FillGradientEnabled: 'Themed',
  LineWeight: 'Themed',
  LinePattern: 'Themed',
  LineCap: 'Themed',
};

const CONNECTOR = createConnector({
  points: [
    { x: 3, y: 1 },
    { x: 4, y: 1 },
    { x: 4, y: 3 },
  ],
  cells: { EndArrow: 4, Rounding: 0.1, LinePattern: 2 },
  beginShapeId: 1,
  endShapeId: 2,
});

export const XML_SEED: VsdxSpec = {
  themeXml: THEME_XML,
  colors: { 24: '#336699' },
  styleSheets: [
    { id: 0, cells: { LineWeight: 0.01 } },
    { id: 3, styleId: 0, cells: { LineColor: 24 } },
  ],
  masters: [{ id: 2, name: 'Valve', shapes: [{ id: 5, children: [createRectangle({ id: 6, cells: THEMED_CELLS })] }] }],
  pages: [
    {
      name: 'Plan',
      backgroundPageId: 1,
      layers: [{ name: 'Labels' }],
      shapes: [LABEL, { id: 2, masterId: 2, children: [{ masterShapeId: 6, styleId: 3 }] }, CONNECTOR],
    },
    { isBackground: true, shapes: [{ masterId: 2 }] },
  ],
  comments: [{ pageId: 0, shapeId: 1, authorName: 'Reviewer', createdAt: '2024-05-14T09:30:00', text: 'Check' }],
};

const CURVE_CELLS = { X: 1, Y: 0.5, A: 0.2, B: 0.7, C: 1, D: 2 };
const CURVE_ROW_TYPES = ['moveTo', 'arcTo', 'ellipticalArcTo', 'splineStart', 'splineKnot', 'ellipse', 'infiniteLine'];

const BINARY_SHAPE = {
  id: 5,
  name: 'Pump',
  text: 'Pump\tA\n',
  cells: { PinX: 2, PinY: 2, Width: 2, Height: 1, BeginX: 1, LineColor: '#ff0000', EndArrow: 4, FillPattern: 30 },
  sections: [
    buildVsdPolyline([0, 0], [1, 1]),
    {
      type: ChunkType.geometryList,
      rows: [
        { type: ChunkType.geometryFlags },
        ...CURVE_ROW_TYPES.map(name => ({ type: ChunkType[name], cells: CURVE_CELLS })),
      ],
    },
    { type: ChunkType.propertyList, rows: [{ type: ChunkType.property, name: 'Tag', cells: { Value: 'P-7' } }] },
  ],
};

const BINARY_REVIEWER = { type: ChunkType.reviewer, cells: { Name: 'Reviewer', ReviewerID: 1 } };
const BINARY_COMMENT = { type: ChunkType.annotation, cells: { ReviewerID: 1, Date: 45000, Comment: 'Check' } };

export const BINARY_SEED: VsdOptions = {
  documentSheet: { sections: [{ type: ChunkType.reviewerList, rows: [BINARY_REVIEWER] }] },
  masters: [{ id: 2, name: 'Pump', shapes: [BINARY_SHAPE] }],
  pages: [
    {
      sections: [{ type: ChunkType.annotationList, rows: [BINARY_COMMENT] }],
      shapes: [{ id: 1, children: [BINARY_SHAPE, { id: 6, masterId: 2, masterShapeId: 5 }] }],
    },
  ],
};
