import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportEntry } from '../../store/import/ImportQueue';
import { Dialog } from '../components/Dialog';
import { useAppStore } from '../hooks/useAppStore';
import { useLocaleFormatter } from '../hooks/useLocaleFormatter';

/** Asks whether to import the file among `entries` that waits for confirmation, if there is one. */
export function LargeFileDialog({ entries }: { entries: ImportEntry[] }): ReactElement {
  const { t } = useTranslation(['fileImport', 'common']);
  const { imports } = useAppStore();
  const { formatSize } = useLocaleFormatter();
  const largeFile = entries
    .flatMap(({ id, request, state }) =>
      state.status === 'confirming' ? { ...state, id, fileName: request.name.fileName } : [],
    )
    .at(0);
  const isOnlyFile = entries.length === 1;

  function declineFile(): void {
    if (isOnlyFile) imports.clearEntries();
    else if (largeFile) imports.cancelEntry(largeFile.id);
  }

  return (
    <Dialog
      isOpen={largeFile !== undefined}
      onClose={declineFile}
      title={t('largeFile.title')}
      message={
        largeFile && t('largeFile.message', { fileName: largeFile.fileName, size: formatSize(largeFile.sizeBytes) })
      }
      actions={[
        { label: t(isOnlyFile ? 'common:cancel' : 'largeFile.skip'), variant: 'tonal', onPress: declineFile },
        { label: t('largeFile.accept'), onPress: () => largeFile?.accept() },
      ]}
    />
  );
}
