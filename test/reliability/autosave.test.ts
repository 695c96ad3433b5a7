import { loadImage, storeImage } from '../../src/store/annotations/annotationImages';
import { closePdf, openPdf } from '../../src/store/annotations/openPdf';
import { selectDocuments } from '../../src/store/database/documentRepository';
import { createAnnotation } from '../builders/annotations';
import { createPhoto, openTestPdf } from '../support/annotatorData';
import { createServicesWithLibrary, type TestStore } from '../support/libraryData';
import { findLibraryViolations } from '../support/libraryViolations';
import { createAppProcess, FAULT_TYPES, injectFaultAtEachWrite, restartApp } from './injectFault';

const INITIAL_STATE = ['Old note'];
const FINAL_STATE = ['photo of 30 x 40', 'Edited note'];

async function openOnlyPdf(store: TestStore) {
  const [document] = await selectDocuments(store.database, 'true');
  return openPdf(store, document);
}

async function addPdfWithNote(store: TestStore) {
  const openedPdf = await openTestPdf(store);
  openedPdf.editor.addAnnotation(createAnnotation('note', { text: 'Old note' }));
  await closePdf(store, openedPdf);
}

/** Returns whether the user was told that the edits are saved. */
async function editNoteAndAddPhoto(store: TestStore) {
  const { editor } = await openOnlyPdf(store);
  const { imagePath } = await storeImage(store, editor.documentId, await createPhoto());
  editor.updateAnnotation(editor.annotations[0].id, { text: 'Edited note' });
  editor.addAnnotation(createAnnotation('image', { imagePath }));
  await editor.autosaver.saveNow();
  return editor.autosaver.state.getState().status === 'saved';
}

async function readAnnotations(store: TestStore) {
  const openedPdf = await openOnlyPdf(store);
  await closePdf(store, openedPdf);
  const { annotations, documentId } = openedPdf.editor;
  return Promise.all(
    annotations.map(async ({ text, imagePath }) => {
      if (imagePath === null) return text;
      const { width, height } = await loadImage(store, documentId, imagePath);
      return `photo of ${width} x ${height}`;
    }),
  );
}

it.each(FAULT_TYPES)('after %s at any write and a restart, the last saved annotations are whole', async faultType => {
  let isReportedAsSaved: boolean;

  await injectFaultAtEachWrite(faultType, {
    createServices() {
      isReportedAsSaved = false;
      return createServicesWithLibrary(addPdfWithNote);
    },
    runProcess: createAppProcess(async store => (isReportedAsSaved = await editNoteAndAddPhoto(store))),
    async checkDevice(services, isInterrupted) {
      const store = await restartApp(services);

      expect(await readAnnotations(store)).toEqual(isReportedAsSaved || !isInterrupted ? FINAL_STATE : INITIAL_STATE);
      expect(await findLibraryViolations(store)).toEqual([]);
    },
  });
});
