import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import {
  BLUE,
  buildBmp,
  buildColorDib,
  buildDib,
  buildIco,
  createSolidImage,
  packDib,
  RED,
} from '../../../../../test/builders/pictures/bitmaps';
import { buildEmf, emf } from '../../../../../test/builders/pictures/emf';
import { emfPlus } from '../../../../../test/builders/pictures/emfPlus';
import { buildInk, buildInkStroke, INK_PEN } from '../../../../../test/builders/pictures/ink';
import { createTestContext } from '../../../../../test/builders/pictures/rasterize';
import { buildPlaceableWmf, wmf } from '../../../../../test/builders/pictures/wmf';
import { createScale } from '../../../graphics/matrix';
import { PdfWriter } from '../../../pdf/PdfWriter';
import { writeSvg } from '../../../svg/writeSvg';
import { decodePicture } from './decodePicture';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 150);
const ALLOWED_OUTCOMES = /^(written|ImageFormatError|OutOfBoundsError|LimitExceededError)/;
const DIB = buildColorDib([[RED, BLUE]]);

const BUILDERS_BY_FORMAT = {
  EMF: () =>
    buildEmf(
      [emf.setMapMode(8), emf.setWindowExtent(2, 2), emf.setWorldTransform(2, 0, 0, 2, 1, 1), emf.saveState()],
      [emf.beginPath(), emf.drawPolygon(0, 0, 90, 0, 0, 90), emf.endPath(), emf.selectClipPath(1)],
      emf.selectPen(BLUE, 2, 1),
      emf.selectBitmapBrush(DIB),
      emf.selectFont({ height: 12 }),
      [emf.drawPie(0, 0, 50, 50, 0, 0, 9, 50), emf.drawText('ab', 5, 5), emf.restoreState(-1)],
      [emf.drawBitmap(DIB, 0x8800c6), emf.drawBitmap(DIB, 0xee0086), emf.blendBitmap(DIB)],
    ),
  'EMF+': () =>
    buildEmf(
      [emfPlus.beginFile(), emfPlus.setPageUnit(3), emfPlus.setWorldTransform(1, 0, 0, 1, 2, 2)],
      emfPlus.setClipRect(4, [0, 0, 9, 9]),
      emfPlus.fillWithGradient(0x80ff0000, 0xff0000ff, { length: 30 }),
      emfPlus.fillPolygonPath(0xffff0000, [0, 0, 9, 0, 0, 9]),
      emfPlus.drawLine(0xffff0000, 2),
      emfPlus.drawText('ab', 5, 20),
      emfPlus.drawImage(emfPlus.encodeMetafileObject(buildEmf(emf.lineTo(9, 9))), [0, 0, 50, 50], [0, 0, 9, 9]),
    ),
  WMF: () =>
    buildPlaceableWmf(
      wmf.setWindowExtent(50, 50),
      wmf.createFont(128),
      wmf.selectObject(0),
      wmf.drawText([65, 66], 5, 5, [6, 6]),
      wmf.createRegion([[0, 9, 0, 9]]),
      wmf.paintRegion(1),
      wmf.drawPolygon(0, 0, 9, 0, 0, 9),
      wmf.drawBitmap(DIB, 1),
    ),
  BMP: () =>
    buildBmp(
      buildDib({ width: 4, bitsPerPixel: 8, compression: 1, colorTable: [RED], rows: [[0, 3, 0, 0, 0, 0, 1, 0]] }),
    ),
  ICO: () => buildIco(packDib(buildColorDib([[RED], [RED]]))),
  PNG: () => createSolidImage('red').png({ palette: true }).toBuffer(),
  JPEG: () => createSolidImage('red').jpeg().toBuffer(),
  TIFF: () => createSolidImage('red').tiff({ compression: 'lzw' }).toBuffer(),
  ink: () => buildInk(INK_PEN, buildInkStroke([0, 9, 5], [0, 9, 20])),
};

async function decodeAndWrite(bytes) {
  const context = createTestContext();
  const cells = { getNumber: (_, defaultValue) => defaultValue };
  const foreignData = { type: 'Ink', loadBytes: async () => bytes };
  const { displayList } = await decodePicture(foreignData, { cells, placement: createScale(100, 100) }, context);
  await writeSvg(displayList, context.timeSlicer);
  await new PdfWriter(await PDFDocument.create(), context).addPage(displayList);
  return 'written';
}

it.each(Object.keys(BUILDERS_BY_FORMAT))('gives a result or a typed error for a mutated %s file', async format => {
  const originalBytes = await BUILDERS_BY_FORMAT[format]();
  const mutations = fc.array(fc.tuple(fc.noBias(fc.nat(originalBytes.length - 1)), fc.nat(255)), {
    minLength: 1,
    maxLength: 6,
  });

  const property = fc.asyncProperty(mutations, async changes => {
    const bytes = Uint8Array.from(originalBytes);
    for (const [offset, value] of changes) bytes[offset] = value;
    expect(await decodeAndWrite(bytes).catch(error => `${error.name} ${error.stack}`)).toMatch(ALLOWED_OUTCOMES);
  });

  await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
});
