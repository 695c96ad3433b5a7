import type { DocumentItem, FolderItem, ItemListing } from '../../../store/files/folderListing';
import type { ListLayout } from '../../../store/files/listPreferences';

/** One line of the virtualized list. */
export type ListingRow = { key: string } & (
  | { type: 'folderCards'; folders: FolderItem[] }
  | { type: 'documentCards'; documents: DocumentItem[] }
  | { type: 'documentCount'; documentCount: number }
  | { type: 'document'; document: DocumentItem; isFirst: boolean; isLast: boolean }
);

function splitIntoChunks<Item>(items: Item[], chunkLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

function buildDocumentRows(documents: DocumentItem[], layout: ListLayout, columnCount: number): ListingRow[] {
  if (layout === 'grid') {
    return splitIntoChunks(documents, columnCount).map(chunk => ({
      type: 'documentCards',
      key: chunk[0].id,
      documents: chunk,
    }));
  }
  return documents.map((document, index) => ({
    type: 'document',
    key: document.id,
    document,
    isFirst: index === 0,
    isLast: index === documents.length - 1,
  }));
}

export function buildListingRows(
  { folders, documents, documentCount }: ItemListing,
  layout: ListLayout,
  columnCount: number,
): ListingRow[] {
  const rows = splitIntoChunks(folders, columnCount).map((chunk): ListingRow => ({
    type: 'folderCards',
    key: chunk[0].id,
    folders: chunk,
  }));
  if (layout === 'list' && folders.length > 0 && documents.length > 0) {
    rows.push({ type: 'documentCount', key: 'documentCount', documentCount });
  }
  return rows.concat(buildDocumentRows(documents, layout, columnCount));
}
