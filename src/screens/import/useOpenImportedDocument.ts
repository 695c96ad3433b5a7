import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Document } from '../../store/database/documentRepository';
import { useAppStore } from '../hooks/useAppStore';
import { useOpenDocument } from '../hooks/useOpenDocument';

/** Closes the import sheet, and opens a document in place of any other that is open. */
export function useOpenImportedDocument(): (document: Document) => void {
  const { imports } = useAppStore();
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  return useCallback(
    document => {
      imports.clearEntries();
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Files' }));
      openDocument(document);
    },
    [imports, navigation, openDocument],
  );
}
