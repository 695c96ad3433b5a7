import { nanoid } from 'nanoid';
import { getNameKey, InvalidNameError, parseName } from '../../utils/names/itemName';
import { getDocument, listDocumentNameKeys, updateDocument } from '../database/documentRepository';
import {
  buildFolderInsert,
  buildFolderUpdate,
  getFolder,
  listFolderNameKeys,
  type Folder,
} from '../database/folderRepository';
import type { StoreContext } from '../StoreContext';
import { changeLibrary } from './changeLibrary';

/** `currentName` is among `takenNameKeys`, but an item may keep its own name or change its case. */
function parseUniqueName(text: string, takenNameKeys: ReadonlySet<string>, currentName: string = ''): string {
  const name = parseName(text);
  const nameKey = getNameKey(name);
  if (takenNameKeys.has(nameKey) && nameKey !== getNameKey(currentName)) throw new InvalidNameError('duplicate', name);
  return name;
}

/** Rejects with `InvalidNameError`. */
export function createFolder(context: StoreContext, parentId: string | null, text: string): Promise<Folder> {
  const { database } = context;
  return changeLibrary(context, async () => {
    const name = parseUniqueName(text, await listFolderNameKeys(database, parentId));
    const now = new Date().toISOString();
    const folder = { id: nanoid(), name, parentId, createdAt: now, updatedAt: now };
    await database.runTransaction([buildFolderInsert(folder)]);
    return folder;
  });
}

/** Rejects with `InvalidNameError`. */
export function renameFolder(context: StoreContext, folderId: string, text: string): Promise<void> {
  const { database } = context;
  return changeLibrary(context, async () => {
    const folder = await getFolder(database, folderId);
    const name = parseUniqueName(text, await listFolderNameKeys(database, folder.parentId), folder.name);
    await database.runTransaction([buildFolderUpdate(folderId, { name, updatedAt: new Date().toISOString() })]);
  });
}

/** Rejects with `InvalidNameError`. `text` may end with the document's own extension. */
export function renameDocument(context: StoreContext, documentId: string, text: string): Promise<void> {
  const { database } = context;
  return changeLibrary(context, async () => {
    const document = await getDocument(database, documentId);
    const takenNameKeys = await listDocumentNameKeys(database, document.folderId, document.kind);
    const textWithoutExtension = text.trim().replace(new RegExp(`\\.${document.extension}$`, 'i'), '');
    await updateDocument(database, documentId, {
      name: parseUniqueName(textWithoutExtension, takenNameKeys, document.name),
    });
  });
}
