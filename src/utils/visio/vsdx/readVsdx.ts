import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { createListReader, type XmlAttributes } from '../../xml/ElementReader';
import { parseXmlTree } from '../../xml/parseXmlTree';
import type { XmlElement } from '../../xml/XmlElement';
import type { Page, PageContents, VisioDocument } from '../model/VisioDocument';
import { createMasterHeader, createPageHeader, type MasterHeader, type PageHeader } from '../sheetXml/attributes';
import { createDocumentTables, createDocumentTablesReader } from '../sheetXml/documentTables';
import { createPageSheetReader } from '../sheetXml/SheetSyntax';
import { createPageTotals } from '../sheetXml/XmlTotals';
import { DOCUMENT_PART_NAME } from './zipDirectory';
import { OpcPackage } from './OpcPackage';
import { readComments } from './readComments';
import { getRelationshipId, readContentsPart } from './readContentsPart';
import { readSheetChild } from './readSheetChild';

const APPLICATION_PROPERTIES_PART_NAME = 'docprops/app.xml';

/** Reads a .vsdx, .vsdm or .vstx file. Pages, masters, themes and pictures are inflated when they are first needed. */
export async function readVsdx(bytes: Uint8Array, timeSlicer: TimeSlicer): Promise<VisioDocument> {
  const opcPackage = await OpcPackage.open(bytes);
  const tables = createDocumentTables();
  await opcPackage.parsePart(DOCUMENT_PART_NAME, createDocumentTablesReader(tables, readSheetChild), timeSlicer);
  const masters = await readListPart(opcPackage, 'Master', createMasterHeader, timeSlicer);
  return {
    ...tables,
    visioVersion: await readVisioVersion(opcPackage),
    mastersById: new Map(masters.map(master => [master.id, master])),
    pages: await readListPart(opcPackage, 'Page', createPageHeader, timeSlicer),
    loadThemes: () => readThemes(opcPackage),
    loadComments: () => readComments(opcPackage),
  };
}

/** Reads pages.xml or masters.xml, whose items each hold a page sheet and refer to a part with the shapes. */
async function readListPart<Header extends PageHeader | MasterHeader>(
  opcPackage: OpcPackage,
  itemName: 'Page' | 'Master',
  createHeader: (attributes: XmlAttributes, index: number) => Header,
  timeSlicer: TimeSlicer,
): Promise<(Header & Pick<Page, 'loadContents'>)[]> {
  const items: (Header & Pick<Page, 'loadContents'>)[] = [];
  const relationshipType = itemName === 'Page' ? 'pages' : 'masters';
  const [listPartName] = await opcPackage.findRelatedParts(DOCUMENT_PART_NAME, relationshipType);
  if (listPartName === undefined) return items;

  const listReader = createListReader(itemName, attributes => {
    let relationshipId: string | undefined;

    async function loadContents(contentsTimeSlicer: TimeSlicer): Promise<PageContents> {
      // An item without shapes needs no part.
      if (relationshipId === undefined) return { shapes: [], connections: [] };
      const { partName } = await opcPackage.getRelationship(listPartName, relationshipId);
      return readContentsPart(opcPackage, partName, contentsTimeSlicer, createPageTotals(item));
    }

    const item = { ...createHeader(attributes, items.length), loadContents };
    items.push(item);
    return {
      readChild(name, getAttributes) {
        if (name === 'Rel') relationshipId = getRelationshipId(getAttributes());
        return name === 'PageSheet' ? createPageSheetReader(item, getAttributes(), readSheetChild) : undefined;
      },
    };
  });
  await opcPackage.parsePart(listPartName, listReader, timeSlicer);
  return items;
}

async function readVisioVersion(opcPackage: OpcPackage): Promise<string | null> {
  if (!opcPackage.hasPart(APPLICATION_PROPERTIES_PART_NAME)) return null;
  const majorVersion = /AppVersion>\s*(\d+)/.exec(await opcPackage.readXml(APPLICATION_PROPERTIES_PART_NAME))?.[1];
  return majorVersion === undefined ? null : `${Number(majorVersion)}.0.0`;
}

async function readThemes(opcPackage: OpcPackage): Promise<XmlElement[]> {
  const partNames = await opcPackage.findRelatedParts(DOCUMENT_PART_NAME, 'theme');
  return Promise.all(partNames.sort().map(async partName => parseXmlTree(await opcPackage.readXml(partName))));
}
