import FileIcon from 'lucide-react-native/icons/file';
import FileXIcon from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportEntry } from '../../store/import/ImportQueue';
import { AppText } from '../components/AppText';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { ProgressBar } from '../components/ProgressBar';
import { ImportedDocumentRow, LEADING_SIZE } from './ImportedDocumentRow';

export function ImportRow({ entry: { request, state } }: { entry: ImportEntry }): ReactElement {
  const { t } = useTranslation(['fileImport', 'fileProblems']);
  const title = request.name.fileName;
  const fileTile = <IconTile icon={FileIcon} size={LEADING_SIZE} />;
  const errorTile = <IconTile icon={FileXIcon} tone="error" size={LEADING_SIZE} />;
  switch (state.status) {
    case 'imported':
    case 'existing':
      return <ImportedDocumentRow importedDocument={state.document} isExisting={state.status === 'existing'} />;
    case 'rejected':
      return (
        <ListRow title={title} subtitle={t(`fileProblems:${state.problem}`)} subtitleColor="error" leading={errorTile}>
          {state.detectedKind && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('fileProblems:detectedKind', { kind: state.detectedKind })}
            </AppText>
          )}
        </ListRow>
      );
    case 'stopped':
      return (
        <ListRow
          title={title}
          subtitle={t(`problems.${state.problem}.message`)}
          subtitleColor="error"
          leading={errorTile}
        >
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`problems.${state.problem}.nextStep`)}
          </AppText>
        </ListRow>
      );
    case 'copying':
    case 'reading':
      return (
        <ListRow title={title} subtitle={t(`status.${state.status}`)} leading={fileTile}>
          <ProgressBar label={title} progress={undefined} style={styles.progressBar} />
        </ListRow>
      );
    default:
      return (
        <ListRow
          title={title}
          subtitle={t(state.status === 'canceled' ? 'status.skipped' : 'status.waiting')}
          leading={fileTile}
        />
      );
  }
}

const styles = StyleSheet.create({
  progressBar: { marginTop: 6 },
});
