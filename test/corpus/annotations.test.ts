import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { MemoryFileSystem } from '../../dev/fakes/MemoryFileSystem';
import { createNodeEnvironment } from '../../scripts/engine/createNodeEnvironment';
import type { PageGeometry } from '../../src/utils/annotations/Annotation';
import { buildArtwork } from '../../src/utils/annotations/artwork';
import { writeAnnotatedPdf, type ExportMode } from '../../src/utils/annotations/export/writeAnnotatedPdf';
import { getBoundingRect, getRectCorners, inflateRect, type Rect } from '../../src/utils/graphics/geometry';
import { createAnnotation } from '../builders/annotations';
import { loadPdfInNode } from '../support/rasterizer/loadPdfInNode';
import { getCorpusPath, readManifest } from './corpus';

const PIXELS_PER_POINT = 3;
const MAX_ERROR_PT = 1;
/** No corpus file uses these, so the pixels of each color belong to one annotation. */
const COLORS = { rectangle: '#FA0AC8', image: '#0AFAB4', note: '#B4FA0A', stamp: '#780AFA' };

const environment = createNodeEnvironment();
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'foldout-annotations-'));
const unencryptedFiles = readManifest('pdfs')
  .map(({ file }) => file)
  .filter(file => spawnSync('qpdf', ['--is-encrypted', getCorpusPath('pdfs', file)]).status !== 0);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** A white square whose top-left quarter has a color, so that a rotated or mirrored copy shows. */
async function createCornerImage() {
  const svg = `<svg width="200" height="200"><rect width="100" height="100" fill="${COLORS.image}"/></svg>`;
  const bytes = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
  return { mimeType: 'image/png', bytes: new Uint8Array(bytes), width: 200, height: 200 } as const;
}

/** Returns four annotations at different offsets on the page, and the rectangle that each paints in its color. */
async function placeAnnotations({ width, height }: PageGeometry, pageIndex: number) {
  const side = Math.min(width, height) / 6;
  const getSquare = (x: number, y: number) => ({ x: x * width, y: y * height, width: side, height: side });
  const [rectangle, image, note, stamp] = [
    createAnnotation('rectangle', { pageIndex, color: COLORS.rectangle, rect: getSquare(0.1, 0.15) }),
    createAnnotation('image', { pageIndex, rect: getSquare(0.7, 0.1) }),
    createAnnotation('note', {
      pageIndex,
      color: COLORS.note,
      rect: { ...getSquare(0.05, 0.6), width: 16, height: 16 },
    }),
    createAnnotation('stamp', { pageIndex, color: COLORS.stamp }),
  ];
  const artwork = await buildArtwork(stamp, environment.fontLibrary);
  stamp.rect = { ...getSquare(0.4, 0.75), width: 3 * side, height: (3 * side * artwork.height) / artwork.width };
  const expectedBounds = {
    rectangle: inflateRect(rectangle.rect, rectangle.strokeWidth / 2),
    image: { ...image.rect, width: side / 2, height: side / 2 },
    // The icon's outline has another color.
    note: inflateRect(note.rect, -0.6),
    stamp: stamp.rect,
  };
  return { pageIndex, annotations: [image, rectangle, note, stamp], expectedBounds };
}

/** Returns a function that gives the bounds of the pixels of one color, in the displayed page's points. */
async function renderWithPoppler(filePath: string, pageIndex: number, page: PageGeometry) {
  const longSidePx = Math.round(Math.max(page.width, page.height) * PIXELS_PER_POINT);
  const pixelSide = Math.max(page.width, page.height) / longSidePx;
  const pageRange = ['-f', `${pageIndex + 1}`, '-l', `${pageIndex + 1}`];
  const options = [...pageRange, '-cropbox', '-scale-to', `${longSidePx}`, '-png', '-q', filePath];
  const png = execFileSync('pdftoppm', options, { maxBuffer: Infinity });
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return (color: string) => {
    const pixel = Buffer.from(color.slice(1), 'hex');
    const centers = [];
    for (let offset = data.indexOf(pixel); offset !== -1; offset = data.indexOf(pixel, offset + 1)) {
      if (offset % 3 !== 0) continue;
      const [column, row] = [(offset / 3) % info.width, Math.floor(offset / 3 / info.width)];
      centers.push({ x: (column + 0.5) * pixelSide, y: (row + 0.5) * pixelSide });
    }
    return inflateRect(getBoundingRect(centers), pixelSide / 2);
  };
}

function getEdgeError(actual: Rect, expected: Rect) {
  const expectedCorners = getRectCorners(expected);
  const errors = getRectCorners(actual).flatMap(({ x, y }, index) => [
    x - expectedCorners[index].x,
    y - expectedCorners[index].y,
  ]);
  return Math.max(...errors.map(Math.abs));
}

/** Leaves out the file name and the byte offsets, which an export changes. */
function listQpdfProblems(filePath: string) {
  const { stderr } = spawnSync('qpdf', ['--check', filePath], { encoding: 'utf8' });
  return stderr
    .replaceAll(filePath, '')
    .replace(/offset \d+/g, '')
    .split('\n')
    .filter(Boolean);
}

async function exportWithAnnotations(file: string, mode: ExportMode) {
  const bytes = new Uint8Array(readFileSync(getCorpusPath('pdfs', file)));
  const fileSystem = new MemoryFileSystem();
  await fileSystem.writeFile(file, bytes);
  const { pages } = await loadPdfInNode(fileSystem, file);
  const pageIndexes = [...pages.keys()].filter(pageIndex => pageIndex < 4 || pageIndex === pages.length - 1);
  const placements = await Promise.all(pageIndexes.map(pageIndex => placeAnnotations(pages[pageIndex], pageIndex)));
  const request = {
    mode,
    pages,
    annotations: placements.flatMap(placement => placement.annotations),
    authorName: '',
    labels: { title: 'Notes', formatPageNumber: String },
    loadImage: createCornerImage,
  };
  const outputPath = path.join(outputDirectory, `${mode}-${file}`);
  writeFileSync(outputPath, await writeAnnotatedPdf(bytes, request, environment));
  return { outputPath, pages, placements };
}

describe.each(unencryptedFiles)('%s', file => {
  describe.each(['annotations', 'flattened'] as const)('exported with mode %s', mode => {
    let exported: Awaited<ReturnType<typeof exportWithAnnotations>>;

    beforeAll(async () => {
      exported = await exportWithAnnotations(file, mode);
    });

    it('shows each annotation upright and within 1 pt of its position on screen, in Poppler', async () => {
      const misplacements = [];
      for (const { pageIndex, expectedBounds } of exported.placements) {
        const getColorBounds = await renderWithPoppler(exported.outputPath, pageIndex, exported.pages[pageIndex]);
        for (const [type, expected] of Object.entries(expectedBounds)) {
          const errorPt = getEdgeError(getColorBounds(COLORS[type]), expected);
          if (!(errorPt <= MAX_ERROR_PT)) misplacements.push({ pageIndex, type, errorPt });
        }
      }

      expect(misplacements).toEqual([]);
    });

    it('adds no warning to those of qpdf --check', () => {
      expect(listQpdfProblems(getCorpusPath('pdfs', file))).toEqual(
        expect.arrayContaining(listQpdfProblems(exported.outputPath)),
      );
    });
  });
});
