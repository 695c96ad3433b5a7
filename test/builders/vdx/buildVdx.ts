import type { VisioComment } from '../../../src/utils/visio/model/VisioDocument';
import type { CellSpecs, DiagramSpec, PageSpec, SectionSpec } from '../vsdx/diagramSpec';
import {
  escapeXml,
  listCells,
  writeColors,
  writeContents,
  writeElement,
  writeMaster,
  writePage,
  writeStyleSheets,
  XML_DECLARATION,
  type SheetWriter,
} from '../vsdx/sheetXml';

export const VISIO_2003_NAMESPACE = 'http://schemas.microsoft.com/visio/2003/core';

/** A cell belongs to the first element whose pattern matches its name. */
const CELL_GROUPS: [elementName: string, cellNamePattern: RegExp][] = [
  ['XForm', /^((Loc)?Pin[XY]|Width|Height|Angle|Flip[XY])$/],
  ['XForm1D', /^(Begin|End)[XY]$/],
  ['TextXForm', /^Txt/],
  ['Line', /^(Line|Rounding|BeginArrow|EndArrow)/],
  ['Fill', /^Fill|Shdw/],
  ['TextBlock', /Margin$|^VerticalAlign|^TextBkgnd/],
  ['PageProps', /^(Page|Drawing)/],
  ['LayerMem', /^LayerMember$/],
  ['Foreign', /^Img/],
  ['StyleProp', /^Enable/],
  ['Group', /^DisplayMode$/],
  ['Misc', /./],
];
const ROW_NAMES_BY_SECTION_NAME: Record<string, string> = { Character: 'Char', Paragraph: 'Para', Property: 'Prop' };
const MAJOR_VERSION_SHIFT = 26;

export function buildVdx(spec: DiagramSpec = {}): Uint8Array {
  return encodeUtf8(buildVdxXml(spec));
}

export function encodeUtf8(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text));
}

export function buildVdxXml(spec: DiagramSpec = {}): string {
  const { pages = [{}], masters = [], comments = [], majorVersion = 14 } = spec;
  const writer = new VdxSheetWriter();
  const reviewerRows = comments.map(({ authorName }, index) => ({ cells: { Name: authorName, ReviewerID: index } }));
  const styleSheetsXml = writeStyleSheets(spec, writer);
  const mastersXml = masters.map(master => writeMaster(master, writeContents(master.shapes, writer), writer));
  const pagesXml = pages.map((page, index) =>
    writePage(
      addAnnotations(page, page.id ?? index, comments),
      index,
      writeContents(page.shapes ?? [], writer),
      writer,
    ),
  );
  const rootXml = writeElement('VisioDocument', { xmlns: VISIO_2003_NAMESPACE }, [
    writeElement('DocumentProperties', {}, [
      writeElement('BuildNumberEdited', {}, String(majorVersion << MAJOR_VERSION_SHIFT)),
    ]),
    writeColors(spec),
    writer.writeFaceNames(),
    styleSheetsXml,
    writeElement('DocumentSheet', {}, writer.writeSection({ name: 'Reviewer', rows: reviewerRows })),
    writeElement('Masters', {}, mastersXml),
    writeElement('Pages', {}, pagesXml),
  ]);
  return XML_DECLARATION + rootXml;
}

function addAnnotations(page: PageSpec, pageId: number, comments: VisioComment[]): PageSpec {
  const rows = comments.flatMap((comment, index) =>
    comment.pageId === pageId ? [{ cells: { ReviewerID: index, Date: comment.createdAt, Comment: comment.text } }] : [],
  );
  return { ...page, sections: [...(page.sections ?? []), { name: 'Annotation', rows }] };
}

class VdxSheetWriter implements SheetWriter {
  private readonly fontNames: string[] = [];

  writeCells(cells: CellSpecs): string {
    const cellsByGroupName: Record<string, CellSpecs> = {};
    for (const { name, ...cell } of listCells(cells)) {
      const [groupName] = CELL_GROUPS.filter(([, pattern]) => pattern.test(name))[0];
      cellsByGroupName[groupName] = { ...cellsByGroupName[groupName], [name]: cell };
    }
    return Object.entries(cellsByGroupName)
      .map(([groupName, groupCells]) => writeElement(groupName, {}, this.writeCellElements(groupCells)))
      .join('');
  }

  writeSection({ name, index, isDeleted, cells, rows = [] }: SectionSpec): string {
    const rowsXml = rows.map(row => {
      const attributes = { IX: row.index, NameU: row.name, Del: row.isDeleted };
      const elementName = row.type ?? ROW_NAMES_BY_SECTION_NAME[name] ?? name;
      return writeElement(elementName, attributes, this.writeCellElements(row.cells));
    });
    if (name !== 'Geometry') return rowsXml.join('');
    return writeElement('Geom', { IX: index, Del: isDeleted }, [...this.writeCellElements(cells), ...rowsXml]);
  }

  writePicture(bytes: Uint8Array): string {
    return Buffer.from(bytes).toString('base64').replace(/.{76}/g, '$&\n');
  }

  /** Lists the fonts of the cells written so far. */
  writeFaceNames(): string {
    const faceNamesXml = this.fontNames.map((name, index) => writeElement('FaceName', { ID: index + 1, Name: name }));
    return writeElement('FaceNames', {}, faceNamesXml);
  }

  private writeCellElements(cells?: CellSpecs): string[] {
    return listCells(cells).map(({ name, value = '', unit, formula }) => {
      const text = name.endsWith('Font') ? this.getFontId(String(value)) : value;
      return writeElement(name, { Unit: unit, F: formula }, escapeXml(String(text)));
    });
  }

  private getFontId(fontName: string): number {
    if (!this.fontNames.includes(fontName)) this.fontNames.push(fontName);
    return this.fontNames.indexOf(fontName) + 1;
  }
}
