import { strToU8, zipSync } from 'fflate';
import type { VisioComment } from '../../../src/utils/visio/model/VisioDocument';
import type { CellSpecs, DiagramSpec, MasterSpec, PageSpec, SectionSpec, ShapeSpec } from './diagramSpec';
import { PackageWriter, type PackageParts } from './PackageWriter';
import {
  escapeXml,
  listCells,
  writeColors,
  writeContents,
  writeElement,
  writeMaster,
  writePage,
  writeStyleSheets,
  type SheetWriter,
} from './sheetXml';

export interface VsdxSpec extends DiagramSpec {
  /** The root element of a DrawingML theme part. */
  themeXml?: string;
  /** Replaces or adds ZIP entries, as in `{ 'visio/pages/page2.xml': 'damaged' }`. */
  parts?: PackageParts;
}

const DOCUMENT_PART_NAME = 'visio/document.xml';
const PAGES_PART_NAME = 'visio/pages/pages.xml';
const MASTERS_PART_NAME = 'visio/masters/masters.xml';
const OFFICE_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006';
const ROOT_ATTRIBUTES = {
  xmlns: 'http://schemas.microsoft.com/office/visio/2012/main',
  'xmlns:r': `${OFFICE_NAMESPACE}/relationships`,
  'xml:space': 'preserve',
};
const ROOT_NAMES_BY_PART_TYPE = {
  document: 'VisioDocument',
  pages: 'Pages',
  page: 'PageContents',
  masters: 'Masters',
  master: 'MasterContents',
  comments: 'Comments',
};
/** A fixed time makes the output reproducible. */
const ENTRY_TIME = new Date(2024, 0, 1);

export function buildVsdx(spec: VsdxSpec = {}): Uint8Array {
  return zipParts(buildVsdxParts(spec));
}

export function zipParts(parts: PackageParts): Uint8Array {
  const entries = Object.entries(parts).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries), { mtime: ENTRY_TIME });
}

export function buildVsdxParts(spec: VsdxSpec = {}): PackageParts {
  const { pages = [{}], masters, comments, themeXml, majorVersion = 16 } = spec;
  const packageWriter = new PackageWriter();
  const styleSheetsXml = writeStyleSheets(spec, createSheetWriter(packageWriter, DOCUMENT_PART_NAME));
  addVisioPart(packageWriter, '', { type: 'document', name: DOCUMENT_PART_NAME }, [writeColors(spec), styleSheetsXml]);
  packageWriter.addPart('', {
    name: 'docProps/app.xml',
    content: writeElement('Properties', { xmlns: `${OFFICE_NAMESPACE}/extended-properties` }, [
      writeElement('AppVersion', {}, `${majorVersion}.0000`),
    ]),
    contentType: 'application/vnd.openxmlformats-officedocument.extended-properties+xml',
    relationshipType: `${OFFICE_NAMESPACE}/relationships/extended-properties`,
  });
  if (masters) addMasters(packageWriter, masters);
  addPages(packageWriter, pages);
  if (comments) addComments(packageWriter, comments);
  if (themeXml) {
    packageWriter.addPart(DOCUMENT_PART_NAME, {
      name: 'visio/theme/theme1.xml',
      content: themeXml,
      contentType: 'application/vnd.openxmlformats-officedocument.theme+xml',
      relationshipType: `${OFFICE_NAMESPACE}/relationships/theme`,
    });
  }
  return { ...packageWriter.getParts(), ...spec.parts };
}

/** Returns the `Rel` element that refers to the part from `sourcePartName`. */
function addVisioPart(
  packageWriter: PackageWriter,
  sourcePartName: string,
  { type, name }: { type: keyof typeof ROOT_NAMES_BY_PART_TYPE; name: string },
  childrenXml: string | string[],
): string {
  const relationshipId = packageWriter.addPart(sourcePartName, {
    name,
    content: writeElement(ROOT_NAMES_BY_PART_TYPE[type], ROOT_ATTRIBUTES, childrenXml),
    contentType: `application/vnd.ms-visio.${type === 'document' ? 'drawing.main' : type}+xml`,
    relationshipType: `http://schemas.microsoft.com/visio/2010/relationships/${type}`,
  });
  return writeElement('Rel', { 'r:id': relationshipId });
}

function addContents(
  packageWriter: PackageWriter,
  type: 'page' | 'master',
  index: number,
  shapes: ShapeSpec[],
): string {
  const name = `visio/${type}s/${type}${index + 1}.xml`;
  const contentsXml = writeContents(shapes, createSheetWriter(packageWriter, name));
  return addVisioPart(
    packageWriter,
    type === 'page' ? PAGES_PART_NAME : MASTERS_PART_NAME,
    { type, name },
    contentsXml,
  );
}

function addPages(packageWriter: PackageWriter, pages: PageSpec[]): void {
  const writer = createSheetWriter(packageWriter, PAGES_PART_NAME);
  const pagesXml = pages.map((page, index) =>
    writePage(page, index, addContents(packageWriter, 'page', index, page.shapes ?? []), writer),
  );
  addVisioPart(packageWriter, DOCUMENT_PART_NAME, { type: 'pages', name: PAGES_PART_NAME }, pagesXml);
}

function addMasters(packageWriter: PackageWriter, masters: MasterSpec[]): void {
  const writer = createSheetWriter(packageWriter, MASTERS_PART_NAME);
  const mastersXml = masters.map((master, index) =>
    writeMaster(master, addContents(packageWriter, 'master', index, master.shapes), writer),
  );
  addVisioPart(packageWriter, DOCUMENT_PART_NAME, { type: 'masters', name: MASTERS_PART_NAME }, mastersXml);
}

function addComments(packageWriter: PackageWriter, comments: VisioComment[]): void {
  const authorsXml = comments.map(({ authorName }, index) =>
    writeElement('AuthorEntry', { Name: authorName, ID: index + 1 }),
  );
  const commentsXml = comments.map(({ pageId, shapeId, createdAt, text }, index) => {
    const attributes = { AuthorID: index + 1, PageID: pageId, ShapeID: shapeId, Date: createdAt, CommentID: index };
    return writeElement('CommentEntry', attributes, escapeXml(text));
  });
  addVisioPart(packageWriter, DOCUMENT_PART_NAME, { type: 'comments', name: 'visio/comments.xml' }, [
    writeElement('AuthorList', {}, authorsXml),
    writeElement('CommentList', {}, commentsXml),
  ]);
}

function createSheetWriter(packageWriter: PackageWriter, partName: string): SheetWriter {
  let pictureCount = 0;
  return {
    writeCells,
    writeSection,
    writePicture(bytes) {
      const relationshipId = packageWriter.addPart(partName, {
        name: `visio/media/${partName.replace(/\W/g, '-')}-image${++pictureCount}.png`,
        content: bytes,
        contentType: 'image/png',
        relationshipType: `${OFFICE_NAMESPACE}/relationships/image`,
      });
      return writeElement('Rel', { 'r:id': relationshipId });
    },
  };
}

function writeCells(cells?: CellSpecs): string {
  return listCells(cells)
    .map(({ name, value, unit, formula }) => writeElement('Cell', { N: name, V: value, U: unit, F: formula }))
    .join('');
}

function writeSection({ name, index, isDeleted, cells, rows = [] }: SectionSpec): string {
  const rowsXml = rows.map(row =>
    writeElement('Row', { T: row.type, N: row.name, IX: row.index, Del: row.isDeleted }, writeCells(row.cells)),
  );
  return writeElement('Section', { N: name, IX: index, Del: isDeleted }, [writeCells(cells), ...rowsXml]);
}
