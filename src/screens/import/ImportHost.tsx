import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { canOpenDocument, type Document } from '../../store/database/documentRepository';
import type { ImportEntry } from '../../store/import/ImportQueue';
import { useAppStore } from '../hooks/useAppStore';
import { useBackgroundRenderingPause } from '../hooks/useBackgroundRenderingPause';
import { ImportSheet } from './ImportSheet';
import { useOpenImportedDocument } from './useOpenImportedDocument';
import { useStartImport } from './useStartImport';

/** A single file goes straight to its screen, unless there is a problem to show. */
function getDocumentToOpen(entries: ImportEntry[]): Document | undefined {
  if (entries.length !== 1) return undefined;
  const [{ state }] = entries;
  return 'document' in state && canOpenDocument(state.document) ? state.document : undefined;
}

/** Imports the files that other apps send, and shows every import above the current screen. */
export function ImportHost(): ReactElement {
  const { imports, services } = useAppStore();
  const startImport = useStartImport();
  const openDocument = useOpenImportedDocument();
  const entries = useStore(imports.entries);
  const documentToOpen = getDocumentToOpen(entries);
  // The viewer continues this pause until it shows the page.
  useBackgroundRenderingPause(
    documentToOpen !== undefined || (entries.length === 1 && entries[0].state.status === 'reading'),
  );

  useEffect(
    () =>
      services.incomingFiles.subscribe(files => {
        Keyboard.dismiss();
        startImport(files, { folderId: null, isFromOtherApp: true });
      }),
    [services, startImport],
  );

  useEffect(() => {
    if (documentToOpen) openDocument(documentToOpen);
  }, [documentToOpen, openDocument]);

  return <ImportSheet entries={documentToOpen ? [] : entries} />;
}
