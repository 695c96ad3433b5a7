import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { createListReader, createTextReader, type ElementReader, type XmlAttributes } from '../../xml/ElementReader';
import { parseXml } from '../../xml/parseXml';
import { XmlSyntaxError } from '../../xml/XmlSyntaxError';
import type { Connection, Master, Page, PageContents, VisioDocument } from '../model/VisioDocument';
import {
  createMasterHeader,
  createPageHeader,
  parseInteger,
  type MasterHeader,
  type PageHeader,
} from '../sheetXml/attributes';
import { createDocumentTables, createDocumentTablesReader } from '../sheetXml/documentTables';
import { createConnectsReader, readPageContents } from '../sheetXml/readPageContents';
import { createPageSheetReader } from '../sheetXml/SheetSyntax';
import { createPageTotals, XmlTotals } from '../sheetXml/XmlTotals';
import { createVdxSyntax } from './createVdxSyntax';
import { findUnlistedConnections, removePageSize, restoreZeroLocalPins } from './exportRepairs';
import { readAnnotations } from './readAnnotations';
import { openVdxSource, type VdxSource } from './VdxSource';

const DIA_SIGNATURE = '<!-- Created by Dia';
/** The top 6 bits of `BuildNumberEdited` are the major version. */
const MAJOR_VERSION_SHIFT = 26;

/** Reads a .vdx file. The shapes of a page or master are parsed when they are first needed. */
export async function readVdx(bytes: Uint8Array, timeSlicer: TimeSlicer): Promise<VisioDocument> {
  const source = await openVdxSource(bytes, timeSlicer);
  const sharedTotals = new XmlTotals();
  await sharedTotals.addElements(source.outlineXml, timeSlicer);
  const outlineReader = new OutlineReader(source, sharedTotals, source.outlineXml.includes(DIA_SIGNATURE));
  const documentReader = createListReader('VisioDocument', () => outlineReader);
  try {
    await parseXml(source.outlineXml, documentReader, timeSlicer);
  } catch (error) {
    if (!(error instanceof XmlSyntaxError) || outlineReader.pages.length === 0) throw error;
    outlineReader.damageReason = error.message;
  }
  return outlineReader.createDocument();
}

/** Reads the children of `VisioDocument` from the `outlineXml` of a `VdxSource`. */
class OutlineReader implements ElementReader {
  readonly pages: Page[] = [];
  /** Pages can be missing after an error in the outline, so every page reports it. */
  damageReason?: string;
  private visioVersion: string | null = null;
  private readonly mastersById = new Map<number, Master>();
  private readonly annotatedPageIdsByPage = new Map<Page, number | undefined>();
  private readonly usedListIndexes = new Set<number>();
  private readonly fontNamesById = new Map<string, string>();
  private readonly syntax = createVdxSyntax(this.fontNamesById);
  private readonly tables = createDocumentTables();
  private readonly tablesReader = createDocumentTablesReader(this.tables, this.syntax.readSheetChild);

  constructor(
    private readonly source: VdxSource,
    private readonly sharedTotals: XmlTotals,
    private readonly isDiaExport: boolean,
  ) {}

  readChild(name: string, getAttributes: () => XmlAttributes): ElementReader | undefined {
    switch (name) {
      case 'DocumentProperties':
        return createListReader('BuildNumberEdited', () => createTextReader(text => this.setVersion(Number(text))));
      case 'Fonts':
        return createListReader('FontEntry', attributes => this.addFont(attributes));
      case 'FaceNames':
        return createListReader('FaceName', attributes => this.addFont(attributes));
      case 'Masters':
        return createListReader('Master', attributes => this.readMaster(attributes));
      case 'Pages':
        return createListReader('Page', attributes => this.readPage(attributes));
      default:
        return this.tablesReader.readChild(name, getAttributes);
    }
  }

  createDocument(): VisioDocument {
    const { tables, visioVersion, mastersById, pages } = this;
    if (this.isDiaExport) pages.forEach(removePageSize);
    return {
      ...tables,
      visioVersion,
      mastersById,
      pages,
      loadThemes: async () => [],
      loadComments: async () =>
        pages.flatMap(page =>
          readAnnotations(this.annotatedPageIdsByPage.get(page) ?? page.id, page.pageSheet, tables.documentSheet),
        ),
    };
  }

  private setVersion(buildNumber: number): void {
    const majorVersion = buildNumber >>> MAJOR_VERSION_SHIFT;
    if (majorVersion > 0) this.visioVersion = `${majorVersion}.0.0`;
  }

  private addFont({ ID: id, Name: name }: XmlAttributes): void {
    if (id !== undefined && name !== undefined) this.fontNamesById.set(id, name);
  }

  private readMaster(attributes: XmlAttributes): ElementReader {
    const { item: master, reader } = this.createItem(createMasterHeader(attributes, this.mastersById.size));
    this.mastersById.set(master.id, master);
    return reader;
  }

  private readPage(attributes: XmlAttributes): ElementReader {
    const { item: page, reader } = this.createItem(createPageHeader(attributes, this.pages.length));
    this.pages.push(page);
    this.annotatedPageIdsByPage.set(page, parseInteger(attributes.AssociatedPage));
    return reader;
  }

  /** Returns a page or master, and the reader that completes it. */
  private createItem<Header extends PageHeader | MasterHeader>(
    header: Header,
  ): { item: Header & Pick<Page, 'loadContents'>; reader: ElementReader } {
    const connections: Connection[] = [];
    const listIndexes: number[] = [];

    const item = {
      ...header,
      loadContents: (timeSlicer: TimeSlicer) =>
        this.readContents(listIndexes, connections, createPageTotals(header) ?? this.sharedTotals, timeSlicer),
    };
    const readChild: ElementReader['readChild'] = (name, getAttributes) => {
      if (name === 'PageSheet') return createPageSheetReader(item, getAttributes(), this.syntax.readSheetChild);
      if (name === 'Connects') return createConnectsReader(connections);
      if (name === 'Shapes') this.addShapeList(listIndexes, Number(getAttributes().ListIndex));
      return undefined;
    };
    return { item, reader: { readChild } };
  }

  /** A file could repeat a list any number of times with `ListIndex` attributes of its own. */
  private addShapeList(listIndexes: number[], listIndex: number): void {
    if (!this.usedListIndexes.has(listIndex)) listIndexes.push(listIndex);
    this.usedListIndexes.add(listIndex);
  }

  private async readContents(
    listIndexes: readonly number[],
    connections: Connection[],
    totals: XmlTotals,
    timeSlicer: TimeSlicer,
  ): Promise<PageContents> {
    const listXmls: string[] = [];
    for (const listIndex of listIndexes) listXmls.push(await this.source.decodeShapeList(listIndex, timeSlicer));
    const contentsXml = ['<PageContents>', ...listXmls, '</PageContents>'].join('');
    await totals.addElements(contentsXml, timeSlicer);
    const { shapes, damageReason = this.damageReason } = await readPageContents(contentsXml, this.syntax, timeSlicer);
    if (this.isDiaExport) restoreZeroLocalPins(shapes);
    return { shapes, connections: connections.concat(findUnlistedConnections(shapes, connections)), damageReason };
  }
}
