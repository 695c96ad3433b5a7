// The screen shows the SVG in a browser, and a recipient sees the PDF in another program. The two must look the same.
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { launchChromium } from '../../scripts/browser/launchChromium';
import { readPdfPage } from '../../scripts/fidelity/poppler';
import { compareRasters } from '../../scripts/fidelity/visualError';
import { writeDiffImage } from '../../scripts/fidelity/writeDiffImage';
import { createSolidPaint } from '../../src/utils/graphics/displayList';
import { createRotation, createTranslation } from '../../src/utils/graphics/matrix';
import { createEllipsePath } from '../../src/utils/graphics/path';
import { PdfWriter } from '../../src/utils/pdf/PdfWriter';
import { BLUE, buildBlockDib, createSolidImage, GREEN, packDib, RED } from '../builders/pictures/bitmaps';
import {
  buildGlyphRuns,
  buildGradient,
  buildImageItem,
  buildOutlineItem,
  buildPattern,
  buildRectItem,
} from '../builders/pictures/displayItems';
import { createTestContext, TEST_SIZE, writeTestSvg } from '../builders/pictures/rasterize';
import { getOutputPath } from './corpus';

const DIFF_DIRECTORY = path.resolve(__dirname, '../../out/corpus/svg-parity');
/** The two renderers antialias differently, so each draws at this multiple of the size, and is then blurred. */
const OVERSAMPLING = 3;
const DRAWING_LONG_SIDE_PX = 1000;
const MAX_DRAWING_ERROR = 0.01;

let browser;

beforeAll(async () => {
  await mkdir(DIFF_DIRECTORY, { recursive: true });
  browser = await launchChromium();
});

afterAll(() => browser?.close());

async function rasterizeSvg(svg: string, viewport) {
  const page = await browser.newPage({ viewport });
  const source = `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
  await page.setContent(`<img src="${source}" style="position: fixed; inset: 0; width: 100%; height: 100%">`);
  const screenshot = await page.screenshot({ timeout: 0 });
  await page.close();
  return screenshot;
}

/** Unlike pdftoppm, pdftocairo does not round the widths of lines to whole pixels. */
function rasterizePdf(pdfPath: string, { width, height }) {
  const sizeArguments = ['-scale-to-x', `${width}`, '-scale-to-y', `${height}`];
  return execFileSync('pdftocairo', ['-png', '-singlefile', ...sizeArguments, pdfPath, '-'], { maxBuffer: Infinity });
}

/** Returns the visual error between `svg` and the first page of the PDF, and writes a diff image named `name`. */
async function measureDifference(name: string, svg: string, pdfPath: string, longSidePx: number) {
  const pdfPage = await readPdfPage(pdfPath, 1);
  const scale = longSidePx / Math.max(pdfPage.width, pdfPage.height);
  const size = { width: Math.round(pdfPage.width * scale), height: Math.round(pdfPage.height * scale) };
  const largeSize = { width: OVERSAMPLING * size.width, height: OVERSAMPLING * size.height };
  const downscaleImage = async png => ({
    ...size,
    pixels: await sharp(png)
      .resize({ ...size, fit: 'fill', kernel: 'linear' })
      .blur(1)
      .removeAlpha()
      .raw()
      .toBuffer(),
  });

  const pdfRaster = await downscaleImage(rasterizePdf(pdfPath, largeSize));
  const svgRaster = await downscaleImage(await rasterizeSvg(svg, largeSize));
  const { visualError, mismatchMask } = compareRasters(pdfRaster, svgRaster);
  await writeDiffImage(path.join(DIFF_DIRECTORY, `${name}.png`), pdfRaster, svgRaster, mismatchMask);
  return visualError;
}

it.each([
  'teams-logical-architecture',
  'space-air-ground-network',
  'company-org-chart',
  'campus-lan-scheme-ru',
  'helmet-detection-flow-th',
])('draws the first page of %s alike', async slug => {
  const svg = await readFile(getOutputPath('reference', `${slug}.page-1.svg`), 'utf8');

  const visualError = await measureDifference(
    slug,
    svg,
    getOutputPath('reference', `${slug}.pdf`),
    DRAWING_LONG_SIDE_PX,
  );

  expect(visualError).toBeLessThan(MAX_DRAWING_ERROR);
});

function buildGroup(items, properties) {
  return { type: 'group', items, ...properties };
}

const OVERLAPPING_SQUARES = [buildRectItem(RED, [10, 10, 50, 50]), buildRectItem(GREEN, [40, 40, 50, 50])];
const RING = [10, 30].flatMap(inset =>
  createEllipsePath({ x: inset, y: inset, width: 100 - 2 * inset, height: 100 - 2 * inset }),
);

const ITEM_BUILDERS_BY_FEATURE = {
  'translucent linear gradient': () => [buildRectItem(buildGradient('linearGradient', 0))],
  'translucent radial gradient': () => [buildRectItem(buildGradient('radialGradient', 0.3))],
  'translucent gradient stroke': () => [buildOutlineItem(buildGradient('linearGradient', 0.2))],
  'translucent stroke over a fill': () => [
    { ...buildOutlineItem(createSolidPaint(RED, 0.5)), fill: createSolidPaint(BLUE) },
  ],
  'dashed stroke': () => [buildOutlineItem(RED, { width: 8, cap: 'round', join: 'bevel', dashLengths: [25, 17] })],
  'pattern in a translucent group': () => [
    buildGroup([buildRectItem(buildPattern())], { opacity: 0.7, transform: createTranslation(5, 5) }),
  ],
  'group opacity': () => [buildGroup(OVERLAPPING_SQUARES, { opacity: 0.5 })],
  multiply: () => [buildGroup(OVERLAPPING_SQUARES, { blendMode: 'multiply' })],
  'even-odd clip': () => [buildGroup(OVERLAPPING_SQUARES, { clip: { path: RING, fillRule: 'evenodd' } })],
  'shared items after a translucent fill': () => [
    buildRectItem(createSolidPaint(BLUE, 0.2)),
    buildGroup(OVERLAPPING_SQUARES, { hasSharedItems: true }),
  ],
  'translucent image': async () => [
    { ...(await buildImageItem(packDib(buildBlockDib(Array(10).fill(Array(10).fill(RED)))))), opacity: 0.5 },
  ],
  'PNG with a palette': async () => [
    await buildImageItem(await createSolidImage('teal', 99, 99).removeAlpha().png({ palette: true }).toBuffer()),
  ],
  'synthetic bold italic': async () =>
    (await buildGlyphRuns('Hi')).map(run => ({ ...run, slant: 0.3, outlineWidth: 6, horizontalScale: 0.7 })),
};

it.each(Object.keys(ITEM_BUILDERS_BY_FEATURE))('draws the feature "%s" alike', async feature => {
  const backdrop = buildRectItem(0x80c0ff, [0, 30, 100, 40]);
  const items = [backdrop, buildGroup(await ITEM_BUILDERS_BY_FEATURE[feature](), { transform: createRotation(0.1) })];
  const document = await PDFDocument.create();
  const writer = new PdfWriter(document, createTestContext());
  await writer.addPage({ ...TEST_SIZE, items });
  await writer.finish();
  const pdfPath = path.join(DIFF_DIRECTORY, `${feature}.pdf`);
  await writeFile(pdfPath, await document.save());

  expect(await measureDifference(feature, await writeTestSvg(items), pdfPath, 200)).toBe(0);
});
