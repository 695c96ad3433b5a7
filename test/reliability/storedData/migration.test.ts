import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { SqlJsDatabase } from '../../../dev/fakes/SqlJsDatabase';
import { loadImage } from '../../../src/store/annotations/annotationImages';
import { openPdf } from '../../../src/store/annotations/openPdf';
import { getToolStyle } from '../../../src/store/annotations/toolStyles';
import { listAccounts } from '../../../src/store/database/cloudAccountRepository';
import { selectDocuments } from '../../../src/store/database/documentRepository';
import { migrateDatabase } from '../../../src/store/database/migrateDatabase';
import { MIGRATIONS } from '../../../src/store/database/migrations';
import { listPages } from '../../../src/store/database/pageRepository';
import { listJobs } from '../../../src/store/database/uploadJobRepository';
import { findViewPosition, getLayerOverrides } from '../../../src/store/database/viewStateRepository';
import { searchLibrary } from '../../../src/store/files/searchLibrary';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { findLibraryViolations } from '../../support/libraryViolations';
import { createAppProcess, FAULT_TYPES, injectFaultAtEachWrite, restartApp } from '../injectFault';
import { CHANGED_PREFERENCES } from './changedPreferences';

async function createVersion1Services(): Promise<TestServices> {
  const services = createTestServices();
  const directory = path.join(__dirname, 'version1');
  for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
    const filePath = path.join(entry.parentPath, entry.name);
    if (entry.isFile()) await services.fileSystem.writeFile(path.relative(directory, filePath), readFileSync(filePath));
  }
  const database = new (await initSqlJs()).Database();
  database.exec(readFileSync(`${directory}.sql`, 'utf8'));
  return { ...services, openDatabase: async () => new SqlJsDatabase(database) };
}

async function openVersion1() {
  const store = await restartApp(await createVersion1Services());
  const [diagram] = await selectDocuments(store.database, "kind = 'vsdx'");
  const [pdf] = await selectDocuments(store.database, "kind = 'pdf'");
  return { store, database: store.database, diagram, pdf };
}

async function readSchema(services: TestServices) {
  return (await restartApp(services)).database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe('stored data of format version 1', () => {
  it('migrates to the schema of a new installation', async () => {
    expect(await readSchema(await createVersion1Services())).toEqual(await readSchema(createTestServices()));
  });

  it('keeps its documents in their folders', async () => {
    const { database, diagram } = await openVersion1();

    const { documents } = await searchLibrary(database, 'Site', 'name');

    const common = { name: 'Site', location: ['Site A', 'Étage 2'], pageCount: 3 };
    expect(documents.sort((a, b) => a.kind.localeCompare(b.kind))).toMatchObject([
      { ...common, kind: 'pdf', parseStatus: 'ok', sourceDocumentId: diagram.id },
      { ...common, kind: 'vsdx', parseStatus: 'partial' },
    ]);
  });

  it('has a complete file for each row, and no other', async () => {
    expect(await findLibraryViolations((await openVersion1()).store)).toEqual([]);
  });

  it('keeps its pages and their text', async () => {
    const { database, diagram } = await openVersion1();

    expect(await listPages(database, diagram.id)).toMatchObject([
      { name: 'Plan', renderStatus: 'ok', layers: [{ id: 0, name: 'Labels', isVisible: true }] },
      { name: 'Racks', renderStatus: 'failed', problem: 'damaged' },
      { name: 'Power', renderStatus: 'ok' },
    ]);
    expect((await searchLibrary(database, 'power label', 'name')).documents).toMatchObject([
      { textMatch: { pageIndex: 2 } },
    ]);
  });

  it('keeps its view state', async () => {
    const { database, diagram } = await openVersion1();

    expect(await findViewPosition(database, diagram.id)).toEqual({
      pageIndex: 2,
      center: { x: 144, y: 504 },
      scale: 3,
      isFitted: false,
    });
    expect(await getLayerOverrides(database, diagram.id)).toEqual(new Map([[2, []]]));
  });

  it('keeps its annotations and their photo', async () => {
    const { store, pdf } = await openVersion1();

    const { annotations } = (await openPdf(store, pdf)).editor;

    const rect = { x: 100, y: 100, width: 200, height: 100 };
    const points = [
      { x: 100, y: 100 },
      { x: 300, y: 200 },
    ];
    expect(annotations).toMatchObject([
      { type: 'image', pageIndex: 0, rect },
      ...['ink', 'arrow', 'line'].map(type => ({ type, pageIndex: 2, points, color: '#E5322D', strokeWidth: 2 })),
      ...['oval', 'rectangle', 'highlight'].map(type => ({ type, rect })),
      { type: 'note', text: 'Check this' },
      { type: 'stamp', stampLabel: 'APPROVED' },
    ]);
    expect(await loadImage(store, pdf.id, annotations[0].imagePath)).toMatchObject({ width: 30, height: 40 });
  });

  it('keeps its preferences', async () => {
    const { preferences } = (await openVersion1()).store;

    for (const [preference, expectedValue] of CHANGED_PREFERENCES)
      expect(preferences.getValue(preference)).toEqual(expectedValue);
    expect(getToolStyle(preferences, 'ink').strokeWidth).toBe(7);
  });

  it('keeps its accounts, and finishes the interrupted upload', async () => {
    const { database } = await openVersion1();

    expect(await listAccounts(database)).toMatchObject([{ status: 'connected' }, { status: 'connected' }]);
    expect(await listJobs(database)).toMatchObject([{ state: 'done' }, { state: 'done' }]);
  });
});

describe.each(FAULT_TYPES)('after %s at any write and a restart', faultType => {
  it('the first launch completes the schema', async () => {
    const expectedSchema = await readSchema(createTestServices());

    await injectFaultAtEachWrite(faultType, {
      createServices: async () => createTestServices(),
      runProcess: createAppProcess(async () => undefined),
      checkDevice: async services => expect(await readSchema(services)).toEqual(expectedSchema),
    });
  });

  it('each later migration has changed the stored rows once', async () => {
    const laterMigrations = ['a', 'b'].map(name => [
      `UPDATE annotations SET text = text || ' ${name}'`,
      `ALTER TABLE annotations ADD COLUMN ${name} TEXT`,
    ]);
    async function upgradeDatabase(services: TestServices) {
      const database = await services.openDatabase();
      await migrateDatabase(database, [...MIGRATIONS, ...laterMigrations]);
      return database.execute('SELECT text FROM annotations WHERE text IS NOT NULL');
    }

    await injectFaultAtEachWrite(faultType, {
      createServices: createVersion1Services,
      runProcess: upgradeDatabase,
      checkDevice: async services => expect(await upgradeDatabase(services)).toEqual([{ text: 'Check this a b' }]),
    });
  });
});
