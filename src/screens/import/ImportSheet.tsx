import { useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canOpenDocument } from '../../store/database/documentRepository';
import { getFolderPathQuery } from '../../store/files/libraryQueries';
import { isEntryFinished, type ImportEntry } from '../../store/import/ImportQueue';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Sheet } from '../components/Sheet';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppStore } from '../hooks/useAppStore';
import { ImportRow } from './ImportRow';
import { LargeFileDialog } from './LargeFileDialog';

function getTitle(t: TFunction<'fileImport'>, entries: ImportEntry[]): string {
  const count = entries.length;
  if (!entries.every(isEntryFinished)) return t('title.importing', { count });
  const documents = entries.flatMap(({ state }) => ('document' in state ? state.document : []));
  if (documents.length === 0) return t('title.notImported', { count });
  const readyCount = documents.filter(canOpenDocument).length;
  if (readyCount === 0) return t('title.notOpened', { count });
  return t(readyCount === count ? 'title.imported' : 'title.partlyImported', { readyCount, count });
}

export function ImportSheet({ entries }: { entries: ImportEntry[] }): ReactElement {
  const { t } = useTranslation(['fileImport', 'files', 'common']);
  const store = useAppStore();
  const { data: folderPath } = useQuery(getFolderPathQuery(store, entries[0]?.request.folderId ?? null));
  const isOpen = entries.length > 0;
  const isFinished = entries.every(isEntryFinished);
  const hasDestination = !isFinished || entries.some(({ state }) => state.status === 'imported');
  const folderName = folderPath?.at(-1)?.name ?? t('files:allFiles');
  const title = getTitle(t, entries);
  const closeSheet = (): void => store.imports.clearEntries();
  useAnnouncement(isOpen ? title : undefined);

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        isDismissable={isFinished}
        title={title}
        footer={
          <Button
            label={t(isFinished ? 'common:done' : 'common:cancel')}
            variant={isFinished ? 'primary' : 'tonal'}
            onPress={closeSheet}
          />
        }
        subtitle={hasDestination ? t(isFinished ? 'location' : 'destination', { folderName }) : undefined}
      >
        <Card>
          {entries.map(entry => (
            <ImportRow key={entry.id} entry={entry} />
          ))}
        </Card>
      </Sheet>
      <LargeFileDialog entries={entries} />
    </>
  );
}
