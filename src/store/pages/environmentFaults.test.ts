import { buildColorDib, buildBmp, RED } from '../../../test/builders/pictures/bitmaps';
import { buildEmf, emf } from '../../../test/builders/pictures/emf';
import { emfPlus } from '../../../test/builders/pictures/emfPlus';
import { buildVsdx } from '../../../test/builders/vsdx/buildVsdx';
import { createRectangle } from '../../../test/builders/vsdx/diagramSpec';
import { createTestStore } from '../../../test/support/createTestStore';
import { importDocument } from '../../../test/support/libraryData';
import { EnvironmentError } from '../../utils/errors';
import { convertDiagramToBytes } from '../convert/convertDiagram';
import { getDocument } from '../database/documentRepository';

/** Large enough to go through the image processor. */
const DIB = buildColorDib(Array(200).fill(Array(200).fill(RED)));
const RECT = [0, 0, 200, 200];
/** Latin text needs no font file. */
const GREEK_TEXT = 'Αντλία';

function createPictureShape(bytes: Uint8Array) {
  return createRectangle({ picture: { type: 'Bitmap', bytes } });
}

function failImageProcessor({ imageProcessor }) {
  return jest.spyOn(imageProcessor, 'transcodeImage').mockRejectedValue(new EnvironmentError('timeout'));
}

function failFontLoading({ bundledAssets }) {
  return jest.spyOn(bundledAssets, 'readAsset').mockRejectedValue(new Error('EIO'));
}

describe.each([
  ['the image processor for a bitmap', failImageProcessor, createPictureShape(buildBmp(DIB))],
  ['the image processor for an EMF bitmap', failImageProcessor, createPictureShape(buildEmf(emf.drawBitmap(DIB)))],
  [
    'the image processor for an EMF+ bitmap',
    failImageProcessor,
    createPictureShape(
      buildEmf(emfPlus.beginFile(), emfPlus.drawImage(emfPlus.encodeBitmapObject(buildBmp(DIB)), RECT, RECT)),
    ),
  ],
  ['font loading for a label', failFontLoading, createRectangle({ text: GREEK_TEXT })],
  ['font loading for EMF text', failFontLoading, createPictureShape(buildEmf(emf.drawText(GREEK_TEXT, 0, 0)))],
])('a failure of %s', (_, injectFailure, shape) => {
  async function importWithFailure() {
    const store = await createTestStore();
    const failureSpy = injectFailure(store.services);
    const bytes = buildVsdx({ pages: [{ shapes: [shape] }] });
    return { store, failureSpy, document: await importDocument(store, { name: 'Plan.vsdx', bytes }) };
  }

  it('leaves the imported document pending', async () => {
    expect((await importWithFailure()).document.parseStatus).toBe('pending');
  });

  it('caches no page', async () => {
    const { store, document } = await importWithFailure();

    await expect(store.pages.getRasterSource(document, 0)).rejects.toThrow(EnvironmentError);
  });

  it('fails a conversion as a whole', async () => {
    const { store, document } = await importWithFailure();

    await expect(convertDiagramToBytes(store, document, { failedPageText: '' })).rejects.toThrow(EnvironmentError);
  });

  it('leaves no warning after a successful retry', async () => {
    const { store, failureSpy, document } = await importWithFailure();
    failureSpy.mockRestore();

    await store.pages.prepareDocument(document.id);

    expect((await getDocument(store.database, document.id)).parseStatus).toBe('ok');
  });
});
