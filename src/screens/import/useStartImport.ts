import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExternalFile } from '../../api/device/ExternalFile';
import type { ImportRequest } from '../../store/import/importFile';
import { parseImportName } from '../../store/import/importName';
import { useAppStore } from '../hooks/useAppStore';

type StartImport = (files: ExternalFile[], options: Omit<ImportRequest, 'file' | 'name'>) => void;

/** `ImportHost` shows the progress and the results. */
export function useStartImport(): StartImport {
  const { t } = useTranslation('fileImport');
  const { imports } = useAppStore();
  return useCallback(
    (files, options) => {
      imports.importFiles(files.map(file => ({ ...options, file, name: parseImportName(file.name, t('untitled')) })));
    },
    [imports, t],
  );
}
