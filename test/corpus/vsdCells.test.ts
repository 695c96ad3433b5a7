import type { ResolvedCells, ResolvedShape, ResolvedSheet } from '../../src/utils/visio/inheritance/ResolvedShape';
import { ChunkType } from '../../src/utils/visio/vsd/chunkTypes';
import { ROW_LAYOUTS } from '../../src/utils/visio/vsd/rowLayouts';
import { SINGLE_ROW_TYPES } from '../builders/vsd/SheetEncoder';
import { getCorpusPath } from './corpus';
import { resolvePages } from './vsdPages';

// Unit tests write cells with the layouts that read them. Only Visio's own XML shows that those layouts are right.
const EQUIVALENT_FILES = [
  { vsdFile: 'aspose-flowchart-2007-vsd.vsd', vdxFile: 'aspose-flowchart-vdx.vdx', fileVersion: 11 },
  { vsdFile: 'pronom-rooms-2003-v11.vsd', vdxFile: 'pronom-rooms-2003-vdx.vdx', fileVersion: 11 },
  { vsdFile: 'pronom-rooms-2003-v6.vsd', vdxFile: 'pronom-rooms-2003-vdx.vdx', fileVersion: 6 },
  { vsdFile: 'pronom-space-2002-v6.vsd', vdxFile: 'pronom-space-2002-vdx.vdx', fileVersion: 6 },
];
const COLOR_ENCODINGS = ['color', 'layerColor', 'textBackground'];

function normalizeValue(cells: ResolvedCells, cellName: string) {
  const { value = 0, unit = '' } = cells.getCell(cellName) ?? {};
  // XML has an area in its display unit.
  if (unit === 'FT^2') return `${Number(value) / 144}${unit}`;
  return Number.isNaN(Number(value)) ? value : Math.round(Number(value) * 1e5 + 0.1) / 1e5 + 0;
}

async function describeDrawing(file: string, fileVersion: number) {
  function describeCells(cells: ResolvedCells, rowType: number) {
    const layouts = ROW_LAYOUTS[rowType].cells.filter(layout => (layout.fileVersion ?? fileVersion) === fileVersion);
    return layouts.map(
      ({ name, encoding }) =>
        `${name} ${COLOR_ENCODINGS.includes(encoding) ? cells.getColor(name, -1) : normalizeValue(cells, name)}`,
    );
  }

  function describeRows(sheet: ResolvedSheet, sectionName: string, rowType: number) {
    return sheet.getRows(sectionName).map(row => describeCells(row, rowType));
  }

  function describeShape(shape: ResolvedShape) {
    return {
      id: shape.id,
      type: shape.type,
      masterName: shape.masterName,
      cells: SINGLE_ROW_TYPES.filter(type => type !== ChunkType.pageProperties).map(type => describeCells(shape, type)),
      character: describeCells(shape.getTextRow('Character', 0), ChunkType.character),
      paragraph: describeCells(shape.getTextRow('Paragraph', 0), ChunkType.paragraph),
      fields: describeRows(shape, 'Field', ChunkType.field),
      properties: describeRows(shape, 'Property', ChunkType.property),
      hyperlinks: describeRows(shape, 'Hyperlink', ChunkType.hyperlink),
      geometry: shape.getGeometrySections().map(section => ({
        flags: describeCells(section, ChunkType.geometryFlags),
        // A NURBS row has the cell names of every other geometry row.
        rows: section.rows.map(row => [row.type, ...describeCells(row, ChunkType.nurbsTo)]),
      })),
    };
  }

  return (await resolvePages(getCorpusPath('diagrams', file))).map(({ pageSheet, shapes }) => ({
    cells: describeCells(pageSheet, ChunkType.pageProperties),
    layers: describeRows(pageSheet, 'Layer', ChunkType.layer),
    shapes: shapes.map(describeShape),
  }));
}

it.each(EQUIVALENT_FILES)('$vsdFile has the cell values of $vdxFile', async ({ vsdFile, vdxFile, fileVersion }) => {
  expect(await describeDrawing(vsdFile, fileVersion)).toEqual(await describeDrawing(vdxFile, fileVersion));
});

it('finds the connections that the .vsdx copy lists', async () => {
  const readConnections = async (file: string) =>
    new Set((await resolvePages(getCorpusPath('diagrams', file))).flatMap(page => page.connections));

  expect(await readConnections('aspose-flowchart-2010-vsd.vsd')).toEqual(
    await readConnections('aspose-flowchart-vsdx.vsdx'),
  );
});
