import { degrees, PDFString } from 'pdf-lib';
import { addPdfAnnotation, createAnnotation } from '../../../test/builders/annotations';
import { inspectPdf } from '../../../test/builders/pdfInspection';
import { createPhoto, failTransactions, openTestPdf, type PreparePages } from '../../../test/support/annotatorData';
import { createTestStore } from '../../../test/support/createTestStore';
import { listStoredPaths } from '../../../test/support/libraryData';
import { listAnnotations } from '../database/annotationRepository';
import { getDocument, updateDocument } from '../database/documentRepository';
import { loadImage, storeImage } from './annotationImages';
import { loadAnnotationSummary } from './annotationSummary';
import { exportPdf } from './exportPdf';

const EXPORT_OPTIONS = {
  mode: 'annotations',
  labels: { title: 'Notes', formatPageNumber: String },
  failedPageText: 'Failed',
} as const;

async function openEditor(preparePages?: PreparePages) {
  const store = await createTestStore();
  const { document, editor } = await openTestPdf(store, preparePages);
  return {
    store,
    document,
    editor,
    listStoredAnnotations: () => listAnnotations(store.database, document.id, editor.pages),
    listImagePaths: () => listStoredPaths(store.services).filter(path => path.includes('/images/')),
    async addImage() {
      const { imagePath } = await storeImage(store, document.id, await createPhoto());
      return editor.addAnnotation(createAnnotation('image', { imagePath }));
    },
  };
}

describe('saving', () => {
  it('stores every field of an annotation', async () => {
    const { store, editor, listStoredAnnotations } = await openEditor();
    editor.addAnnotation(
      createAnnotation('note', { pageIndex: 1, text: "'); DROP TABLE annotations; --", isTextShown: true }),
    );
    editor.addAnnotation(createAnnotation('stamp', { stampCaption: 'Jan 4, 2027', opacity: 0.5 }));
    editor.addAnnotation(createAnnotation('ink'));

    await store.annotations.closeEditor(editor);

    expect(await listStoredAnnotations()).toEqual(editor.annotations);
  });

  it('stores the rectangle on a rotated page in unrotated user space', async () => {
    const { store, editor } = await openEditor(([page]) => page.setRotation(degrees(90)));
    editor.addAnnotation(createAnnotation('oval', { rect: { x: 10, y: 20, width: 30, height: 40 } }));

    await store.annotations.savePendingEdits();

    expect(await store.database.execute('SELECT rect FROM annotations')).toEqual([
      { rect: '{"x":20,"y":10,"w":40,"h":30}' },
    ]);
  });

  it('stores an annotation whose deletion was undone at its former depth', async () => {
    const { store, editor, listStoredAnnotations } = await openEditor();
    const [oval, line] = [
      editor.addAnnotation(createAnnotation('oval')),
      editor.addAnnotation(createAnnotation('line')),
    ];
    editor.removeAnnotation(oval.id);
    await store.annotations.savePendingEdits();

    editor.undoEdit();
    await store.annotations.savePendingEdits();

    expect(await listStoredAnnotations()).toEqual([oval, line]);
  });

  it('marks the document as modified', async () => {
    const { store, document, editor } = await openEditor();
    await updateDocument(store.database, document.id, { updatedAt: new Date(0).toISOString() });
    editor.addAnnotation(createAnnotation('oval'));

    await store.annotations.savePendingEdits();

    expect(Date.parse((await getDocument(store.database, document.id)).updatedAt)).toBeGreaterThan(0);
  });

  it('keeps the edits of a closed editor until a save succeeds', async () => {
    const { store, editor, listStoredAnnotations } = await openEditor();
    const oval = editor.addAnnotation(createAnnotation('oval'));
    const transactionSpy = failTransactions(store.database);
    await store.annotations.closeEditor(editor);

    transactionSpy.mockRestore();
    await store.annotations.savePendingEdits();

    expect(await listStoredAnnotations()).toEqual([oval]);
  });

  it('stops retrying once the document is deleted', async () => {
    const { store, editor } = await openEditor();
    editor.addAnnotation(createAnnotation('oval'));
    await store.database.execute('DELETE FROM documents');

    await store.annotations.closeEditor(editor);

    expect(editor.autosaver.state.getState().status).toBe('saved');
  });
});

describe('an image', () => {
  it('is stored upright, with at most 2048 px on its long side', async () => {
    const { store, document } = await openEditor();

    const { imagePath } = await storeImage(store, document.id, await createPhoto(4096, 128));

    expect(await loadImage(store, document.id, imagePath)).toMatchObject({ width: 64, height: 2048 });
  });

  it('is stored without its metadata', async () => {
    const { store, document } = await openEditor();

    const { imagePath } = await storeImage(store, document.id, await createPhoto());

    expect(Buffer.from((await loadImage(store, document.id, imagePath)).bytes).includes('SiteCamera')).toBe(false);
  });

  it('keeps its file while its deletion can be undone', async () => {
    const { store, editor, addImage, listImagePaths } = await openEditor();
    editor.removeAnnotation((await addImage()).id);

    await store.annotations.savePendingEdits();

    expect(listImagePaths()).toHaveLength(1);
  });

  it('loses its file when it is deleted and the editor closes', async () => {
    const { store, editor, addImage, listImagePaths } = await openEditor();
    const keptImage = await addImage();
    editor.removeAnnotation((await addImage()).id);

    await store.annotations.closeEditor(editor);

    expect(listImagePaths()).toEqual([expect.stringContaining(keptImage.imagePath!)]);
  });

  it('keeps its file when its deletion could not be saved', async () => {
    const { store, editor, addImage, listImagePaths } = await openEditor();
    const image = await addImage();
    await store.annotations.savePendingEdits();
    failTransactions(store.database);

    editor.removeAnnotation(image.id);
    await store.annotations.closeEditor(editor);

    expect(listImagePaths()).toHaveLength(1);
  });
});

describe('an edit that cannot be saved', () => {
  async function addUnsavedNote() {
    const { store, document, editor } = await openEditor();
    failTransactions(store.database);
    editor.addAnnotation(createAnnotation('note'));
    return { store, document };
  }

  it('is exported', async () => {
    const { store, document } = await addUnsavedNote();

    const { pages } = await inspectPdf((await exportPdf(store, document, EXPORT_OPTIONS)).bytes);

    expect(pages[0].Annots).toMatchObject([{ Contents: 'Check this' }]);
  });

  it('counts in the summary', async () => {
    const { store, document } = await addUnsavedNote();

    expect(await loadAnnotationSummary(store, document)).toEqual({
      annotationCount: 1,
      hasText: true,
      isReadOnly: false,
    });
  });
});

it.each([
  ['Text', true],
  ['Link', false],
])('summarizes a PDF that came with the contents of a %s annotation with hasText %s', async (subtype, hasText) => {
  const entries = { Subtype: subtype, Contents: PDFString.of('Revision B') };
  const { store, document } = await openEditor(pages => addPdfAnnotation(pages[1], entries));

  expect(await loadAnnotationSummary(store, document)).toMatchObject({ hasText });
});

it('leaves the stored PDF unchanged by an export', async () => {
  const { store, document, addImage } = await openEditor();
  const originalBytes = (await store.services.fileSystem.readFile(document.filePath)).slice();
  await addImage();

  await exportPdf(store, document, EXPORT_OPTIONS);

  expect(await store.services.fileSystem.readFile(document.filePath)).toEqual(originalBytes);
});
