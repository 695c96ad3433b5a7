// Writes the input of migration.test.ts for the current format version. docs/limits.md has the command.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { storeImage } from '../../../src/store/annotations/annotationImages';
import { closePdf, openPdf } from '../../../src/store/annotations/openPdf';
import { updateToolStyle } from '../../../src/store/annotations/toolStyles';
import { convertDiagramToDocument } from '../../../src/store/convert/convertDiagram';
import { MIGRATIONS } from '../../../src/store/database/migrations';
import { getPage } from '../../../src/store/database/pageRepository';
import { createFolder } from '../../../src/store/files/nameItems';
import { runEngineStep } from '../../../src/store/pages/runEngineStep';
import { markAsOrphaned } from '../../../src/store/storage/orphanedFiles';
import { setVisibleLayerIds } from '../../../src/store/viewState/layerVisibility';
import { saveViewPosition } from '../../../src/store/viewState/viewPosition';
import { createAnnotation } from '../../builders/annotations';
import { createPhoto } from '../../support/annotatorData';
import { createTestStore } from '../../support/createTestStore';
import { importDocument, type TestStore } from '../../support/libraryData';
import { addEndedUpload, linkAccount, queuePdfUpload, stallUploads } from '../../support/uploadData';
import { createSiteFile, DAMAGED_SECOND_PAGE } from '../../support/viewerData';
import { CHANGED_PREFERENCES } from './changedPreferences';

async function changePreferences({ preferences }: TestStore) {
  for (const [preference, value] of CHANGED_PREFERENCES) await preferences.setValue(preference, value);
  await updateToolStyle(preferences, 'ink', { strokeWidth: 7 }, 1);
}

async function annotatePdf(store: TestStore, pdfDocument) {
  const openedPdf = await openPdf(store, pdfDocument);
  const { imagePath } = await storeImage(store, pdfDocument.id, await createPhoto());
  openedPdf.editor.addAnnotation(createAnnotation('image', { imagePath }));
  for (const type of ['ink', 'arrow', 'line', 'oval', 'rectangle', 'highlight', 'note', 'stamp']) {
    openedPdf.editor.addAnnotation(createAnnotation(type, { pageIndex: 2 }));
  }
  await closePdf(store, openedPdf);
}

/** Leaves an upload, a drawing step and an import unfinished, as a killed process does. */
async function startUnfinishedWork(store: TestStore, diagramId: string, pdfId: string) {
  const account = await linkAccount(store, 'gdrive');
  await Promise.all([stallUploads(store.services.cloudProviders.gdrive, 3), queuePdfUpload(store, pdfId, account.id)]);
  runEngineStep(store.database, diagramId, 'draw page 0', () => new Promise(() => undefined));
  await markAsOrphaned(store, 'unfinished-import');
}

async function dumpDatabase({ database }: TestStore) {
  const objects = await database.execute(
    'SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY rowid',
  );
  const statements = [`PRAGMA user_version = ${MIGRATIONS.length}`, ...objects.map(({ sql }) => sql)];
  for (const { name } of objects.filter(({ type }) => type === 'table')) {
    const columns = await database.execute('SELECT name FROM pragma_table_info(?)', [name]);
    const rows = await database.execute(`SELECT ${columns.map(column => `quote(${column.name})`).join()} FROM ${name}`);
    statements.push(...rows.map(row => `INSERT INTO ${name} VALUES (${Object.values(row).join(', ')})`));
  }
  return statements.map(statement => `${statement};\n`).join('');
}

it('writes the database and the files', async () => {
  const store = await createTestStore();
  const folder = await createFolder(store, (await createFolder(store, null, 'Site A')).id, 'Étage 2');
  const diagram = await importDocument(store, createSiteFile({ parts: DAMAGED_SECOND_PAGE }), folder.id);
  await setVisibleLayerIds(store, await getPage(store.database, diagram.id, 2), []);
  await saveViewPosition(store, diagram.id, { pageIndex: 2, center: { x: 144, y: 504 }, scale: 3, isFitted: false });
  const { pdfDocument } = await convertDiagramToDocument(store, diagram, { failedPageText: 'Failed' });
  await annotatePdf(store, pdfDocument);
  await addEndedUpload(store, pdfDocument.id, 'done');
  await changePreferences(store);
  await startUnfinishedWork(store, diagram.id, pdfDocument.id);

  const directory = path.join(__dirname, `version${MIGRATIONS.length}`);
  rmSync(directory, { recursive: true, force: true });
  for (const [storagePath, { bytes }] of store.services.fileSystem.filesByPath) {
    if (storagePath.startsWith('cache/')) continue;
    mkdirSync(path.join(directory, path.dirname(storagePath)), { recursive: true });
    writeFileSync(path.join(directory, storagePath), bytes);
  }
  const dump = await dumpDatabase(store);
  writeFileSync(`${directory}.sql`, dump);

  const tableNames = Array.from(dump.matchAll(/CREATE TABLE (\w+)/g), match => match[1]);
  expect(tableNames.filter(name => !dump.includes(`INSERT INTO ${name} VALUES`))).toEqual([]);
});
