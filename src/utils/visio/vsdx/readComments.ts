import { createListReader, createTextReader, type XmlAttributes } from '../../xml/ElementReader';
import type { VisioComment } from '../model/VisioDocument';
import { parseInteger } from '../sheetXml/attributes';
import { DOCUMENT_PART_NAME } from './zipDirectory';
import type { OpcPackage } from './OpcPackage';

export async function readComments(opcPackage: OpcPackage): Promise<VisioComment[]> {
  const [partName] = await opcPackage.findRelatedParts(DOCUMENT_PART_NAME, 'comments');
  if (partName === undefined) return [];

  const authorNamesById = new Map<string | undefined, string | undefined>();
  const entries: { attributes: XmlAttributes; text: string }[] = [];
  const authorListReader = createListReader('AuthorEntry', attributes => {
    authorNamesById.set(attributes.ID, attributes.Name);
  });
  const commentListReader = createListReader('CommentEntry', attributes =>
    createTextReader(text => entries.push({ attributes, text })),
  );
  await opcPackage.parsePart(partName, {
    readChild: name => (name === 'AuthorList' ? authorListReader : commentListReader),
  });

  return entries.map(({ attributes, text }) => ({
    pageId: parseInteger(attributes.PageID) ?? 0,
    shapeId: parseInteger(attributes.ShapeID),
    authorName: authorNamesById.get(attributes.AuthorID),
    createdAt: attributes.Date,
    text,
  }));
}
