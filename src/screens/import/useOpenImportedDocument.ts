import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Document } from '../../store/database/documentRepository';
import { useAppStore } from '../hooks/useAppStore';
import { useOpenDocument } from '../hooks/useOpenDocument';
import { useCancelShareRequest } from '../share/ShareRequestProvider';

/** Closes the import sheet, and opens a document in place of any other document, sheet or dialog. */
export function useOpenImportedDocument(): (document: Document) => void {
  const { imports } = useAppStore();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const cancelShareRequest = useCancelShareRequest();
  return useCallback(
    document => {
      const isFromOtherApp = imports.entries.getState().some(({ request }) => request.isFromOtherApp);
      imports.clearEntries();
      cancelShareRequest();
      // A new Files screen shows the root folder, which has the document, and has no open sheet or selection.
      if (isFromOtherApp) navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs' }] }));
      else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Files' }));
      openDocument(document);
    },
    [imports, navigation, openDocument, cancelShareRequest],
  );
}
