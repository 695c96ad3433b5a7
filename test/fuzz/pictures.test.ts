import {
  BLUE,
  buildBmp,
  buildColorDib,
  buildDib,
  buildIco,
  createSolidImage,
  packDib,
  RED,
} from '../builders/pictures/bitmaps';
import { buildEmf, emf } from '../builders/pictures/emf';
import { emfPlus } from '../builders/pictures/emfPlus';
import { buildInk, buildInkStroke, INK_PEN } from '../builders/pictures/ink';
import { buildPlaceableWmf, wmf } from '../builders/pictures/wmf';
import { buildVsdx } from '../builders/vsdx/buildVsdx';
import { createRectangle } from '../builders/vsdx/diagramSpec';
import { fuzzEngine } from './fuzzEngine';
import { mutateBytes } from './mutations';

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
      emfPlus.fillWithPathGradient(0xffff0000, 0xff0000ff, [0, 0, 99, 0, 50, 99]),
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
  GIF: () => createSolidImage('red').gif().toBuffer(),
  'PNG with alpha': () => createSolidImage('#ff000080').png().toBuffer(),
  TIFF: () => createSolidImage('red').tiff({ compression: 'lzw' }).toBuffer(),
  ink: () => buildInk(INK_PEN, buildInkStroke([0, 9, 5], [0, 9, 20])),
};

it.each(Object.keys(BUILDERS_BY_FORMAT))(
  'the engine gives a result or a typed error for a mutated %s',
  async format => {
    // The signature decides the format, and the type `Ink` only applies to bytes without one.
    await fuzzEngine('vsdx', mutateBytes(await BUILDERS_BY_FORMAT[format]()), bytes =>
      buildVsdx({
        pages: [{ shapes: [createRectangle({ cells: { ShdwPattern: 1 }, picture: { type: 'Ink', bytes } })] }],
      }),
    );
  },
);
