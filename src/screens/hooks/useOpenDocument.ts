import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Document } from '../../store/database/documentRepository';
import type { RootNavigation } from '../navigation/routes';

/** Opens a diagram in the viewer and a PDF in the annotator. */
export function useOpenDocument(): (document: Document, searchText?: string) => void {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(
    ({ id: documentId, kind }, searchText) => {
      if (kind === 'pdf') navigation.navigate('Annotator', { documentId });
      else navigation.navigate('Viewer', { documentId, searchText });
    },
    [navigation],
  );
}
