import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { createListReader, getLocalName, type XmlAttributes } from '../../xml/ElementReader';
import type { PageContents } from '../model/VisioDocument';
import { readPageContents } from '../sheetXml/readPageContents';
import type { SheetSyntax } from '../sheetXml/SheetSyntax';
import type { XmlTotals } from '../sheetXml/XmlTotals';
import type { OpcPackage } from './OpcPackage';
import { readSheetChild } from './readSheetChild';

/** Reads a page or master part. */
export async function readContentsPart(
  opcPackage: OpcPackage,
  partName: string,
  timeSlicer: TimeSlicer,
  totals?: XmlTotals,
): Promise<PageContents> {
  const syntax: SheetSyntax = {
    readSheetChild,
    createForeignDataReader: setLoader =>
      createListReader('Rel', attributes =>
        setLoader(pictureTimeSlicer =>
          loadPicture(opcPackage, partName, getRelationshipId(attributes), pictureTimeSlicer),
        ),
      ),
  };
  return readPageContents(await opcPackage.readXml(partName, timeSlicer, totals), syntax, timeSlicer);
}

/** Returns the `r:id` attribute of a `Rel` element, whatever its prefix. */
export function getRelationshipId(attributes: XmlAttributes): string | undefined {
  return Object.entries(attributes).find(([name]) => getLocalName(name) === 'id')?.[1];
}

async function loadPicture(
  opcPackage: OpcPackage,
  sourcePartName: string,
  relationshipId: string | undefined,
  timeSlicer: TimeSlicer | undefined,
): Promise<Uint8Array> {
  const { partName } = await opcPackage.getRelationship(sourcePartName, relationshipId);
  // An embedded object refers to its preview picture.
  const [previewPartName] = await opcPackage.findRelatedParts(partName, 'image');
  return opcPackage.readSharedBytes(previewPartName ?? partName, timeSlicer);
}
