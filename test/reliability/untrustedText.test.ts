import { getExportLabels } from '../../src/screens/annotator/getExportLabels';
import { i18n } from '../../src/screens/locales/i18n';
import { exportPdf } from '../../src/store/annotations/exportPdf';
import { closePdf } from '../../src/store/annotations/openPdf';
import { convertDiagramToBytes } from '../../src/store/convert/convertDiagram';
import { getPage } from '../../src/store/database/pageRepository';
import { createFolder } from '../../src/store/files/nameItems';
import { searchLibrary } from '../../src/store/files/searchLibrary';
import { AUTHOR_NAME_PREFERENCE } from '../../src/store/settings/annotationDefaults';
import { writeOutgoingPdf } from '../../src/store/share/outgoingFiles';
import { createAnnotation } from '../builders/annotations';
import { inspectPdf } from '../builders/pdfInspection';
import { createRectangle } from '../builders/vsdx/diagramSpec';
import { openTestPdf } from '../support/annotatorData';
import { createTestStore } from '../support/createTestStore';
import { createDiagramFile, importDocument, listStoredPaths } from '../support/libraryData';
import { createSiteFile, readPdfPages } from '../support/viewerData';

const SYNTAX_TEXTS = [
  `</g><script>alert("1")</script>]]>&amp;`,
  `) Tj ET endstream endobj /JS (\\`,
  `'); DROP TABLE documents; -- %_ ?1`,
  '../../documents/..\\a',
  "$t(common:retry) {{count}} {{- name}} $& $'",
];
const CONTROL_TEXT = 'a\u0001b\u001b[0m\r\nHeader: c\u202ed';
const LONE_SURROGATE_TEXT = 'a\udc00b\ud800c';

async function importDiagramWithText(text: string) {
  const store = await createTestStore();
  const file = createSiteFile({ pages: [{ name: text, shapes: [createRectangle({ text, width: 9 })] }] });
  return { store, diagram: await importDocument(store, file) };
}

/** Saves a note and a stamp by an author, all with `text`, and exports them from the database. */
async function exportAnnotations(text: string, mode: 'annotations' | 'flattenedWithNotes') {
  const store = await createTestStore();
  const openedPdf = await openTestPdf(store);
  await store.preferences.setValue(AUTHOR_NAME_PREFERENCE, text);
  openedPdf.editor.addAnnotation(createAnnotation('note', { text }));
  openedPdf.editor.addAnnotation(createAnnotation('stamp', { stampLabel: text }));
  await closePdf(store, openedPdf);
  return {
    services: store.services,
    bytes: (await exportPdf(store, openedPdf.document, { mode, labels: getExportLabels(), failedPageText: '' })).bytes,
  };
}

async function readFlattenedPages(text: string) {
  const { services, bytes } = await exportAnnotations(text, 'flattenedWithNotes');
  await services.fileSystem.writeFile('flattened.pdf', bytes);
  return readPdfPages(services, 'flattened.pdf');
}

function listTemplates(resources: object, keyPrefix: string): [key: string, template: string][] {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : listTemplates(value, `${keyPrefix}${key}.`),
  );
}

describe.each(SYNTAX_TEXTS)('the text %j', text => {
  it('stays text in the labels and bookmarks of a converted PDF', async () => {
    const { store, diagram } = await importDiagramWithText(text);

    const { bytes } = await convertDiagramToBytes(store, diagram, { failedPageText: 'Failed' });

    const { pages, catalog } = await inspectPdf(bytes);
    expect([pages[0].text, catalog.Outlines.First.Title]).toEqual([text, text]);
  });

  it('adds only glyph outlines to the SVG', async () => {
    const { store, diagram } = await importDiagramWithText(text);

    const svg = await store.services.fileSystem.readText((await getPage(store.database, diagram.id, 0)).svgPath);

    expect(svg.replace(/<\/?(svg|defs|g|path|use)\b[^<>]*>/g, '')).toBe('');
  });

  it('is found in labels and folder names, and matches nothing else', async () => {
    const { store } = await importDiagramWithText(text);
    await importDocument(store);
    await Promise.all([text, 'Site B'].map(name => createFolder(store, null, name)));

    const listing = await searchLibrary(store.database, text, 'name');

    expect(listing).toMatchObject({ folders: [{ name: text }], documents: [{ name: 'Site' }] });
  });

  it('stays text in a flattened stamp and on the notes page', async () => {
    const pages = await readFlattenedPages(text);

    expect([pages[0].text, pages[2].text]).toEqual([expect.stringContaining(text), expect.stringContaining(text)]);
  });

  it('is inserted unchanged into every string of the interface', () => {
    const placeholderPattern = /\{\{(?!count)(\w+)\}\}/g;
    const templates = Object.entries(i18n.getDataByLanguage('en')).flatMap(([namespace, resources]) =>
      listTemplates(resources, `${namespace}:`),
    );

    for (const [key, template] of templates) {
      const names = Array.from(template.matchAll(placeholderPattern), match => match[1]);
      const translate = (value: string) =>
        i18n.t(key, { count: 2, ...Object.fromEntries(names.map(name => [name, value])) });
      expect(translate(text)).toBe(translate('VALUE').replaceAll('VALUE', () => text));
    }
  });
});

it.each([...SYNTAX_TEXTS, CONTROL_TEXT])('exports %j unchanged as a note and its author', async text => {
  const { bytes } = await exportAnnotations(text, 'annotations');

  expect((await inspectPdf(bytes)).pages[0].Annots[0]).toMatchObject({ Contents: text, T: text });
});

it.each([CONTROL_TEXT, LONE_SURROGATE_TEXT, 'a\0b'])('flattens annotations with %j', async text => {
  expect(await readFlattenedPages(text)).toHaveLength(3);
});

it.each(['%', '_', 'P%p', 'P_mp', '\0', LONE_SURROGATE_TEXT])('takes %j for no wildcard in a search', async text => {
  const store = await createTestStore();
  await importDocument(store, createDiagramFile('Pump.vsdx', ['Pump']));

  expect((await searchLibrary(store.database, text, 'name')).documents).toEqual([]);
});

describe.each([...SYNTAX_TEXTS, CONTROL_TEXT, LONE_SURROGATE_TEXT, 'a\0b', '..%2F..%2Fa'])('the file name %j', name => {
  async function importNamedFile() {
    const store = await createTestStore();
    return { services: store.services, document: await importDocument(store, createDiagramFile(`${name}.vsdx`)) };
  }

  it('is no part of a stored path', async () => {
    const { services } = await importNamedFile();

    expect(listStoredPaths(services).filter(path => !/^([\w-]+\/)+[\w.-]+$/.test(path))).toEqual([]);
  });

  it('is shared as one path segment without controls or lone surrogates', async () => {
    const { services, document } = await importNamedFile();

    const { path } = await writeOutgoingPdf(services.fileSystem, document, new Uint8Array(1));

    expect(path).toMatch(/^cache\/outgoing\/[\w-]+\/[\w-]+\/[^./][^/\\]*\.pdf$/);
    expect(encodeURIComponent(path)).not.toMatch(/%[01]/);
  });
});
