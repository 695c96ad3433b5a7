import { LIST_LAYOUT_PREFERENCE, type ListLayout } from '../../store/files/listPreferences';
import { usePreference } from '../hooks/usePreference';
import { useScreenLayout } from '../hooks/useScreenLayout';

interface FilesLayout {
  /** Search and Import sit beside the title, instead of below it and over the list. */
  hasSingleRowHeader: boolean;
  listLayout: ListLayout;
  setListLayout(listLayout: ListLayout): void;
}

export function useFilesLayout(): FilesLayout {
  const { isTablet, isShort } = useScreenLayout();
  const [chosenLayout, setListLayout] = usePreference(LIST_LAYOUT_PREFERENCE);
  return {
    hasSingleRowHeader: isTablet || isShort,
    listLayout: chosenLayout ?? (isTablet ? 'grid' : 'list'),
    setListLayout,
  };
}
