import { useQuery } from '@tanstack/react-query';
import FlagIcon from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFileName, type Document } from '../../store/database/documentRepository';
import { getReportableDiagramsQuery } from '../../store/share/reportableDiagrams';
import { Dialog } from '../components/Dialog';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { ListSheet } from '../components/ListSheet';
import { NavigationRow } from '../components/NavigationRow';
import { useAppStore } from '../hooks/useAppStore';
import { useLocaleFormatter } from '../hooks/useLocaleFormatter';
import { DocumentThumbnail } from '../thumbnails/DocumentThumbnail';
import { useReportProblem } from './ShareRequestProvider';

/** The row in Settings that asks which diagram to report. */
export function ReportProblemRow(): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const reportProblem = useReportProblem();
  const { formatSize, formatDate } = useLocaleFormatter();
  const [isPicking, setIsPicking] = useState(false);
  const { data: diagrams = [], status } = useQuery({
    ...getReportableDiagramsQuery(useAppStore()),
    enabled: isPicking,
  });
  const closePicker = (): void => setIsPicking(false);

  function renderDiagram(diagram: Document): ReactElement {
    return (
      <ListRow
        title={getFileName(diagram)}
        subtitle={`${formatSize(diagram.sizeBytes)} · ${formatDate(diagram.updatedAt)}`}
        leading={<DocumentThumbnail document={diagram} width={60} height={44} />}
        onPress={() => {
          closePicker();
          reportProblem(diagram);
        }}
        style={styles.diagramRow}
      />
    );
  }

  return (
    <>
      <NavigationRow
        title={t('report.title')}
        leading={<Icon icon={FlagIcon} color="onSurfaceVariant" />}
        onPress={() => setIsPicking(true)}
      />
      <ListSheet
        isOpen={isPicking && diagrams.length > 0}
        onClose={closePicker}
        title={t('report.pickerTitle')}
        items={diagrams}
        renderItem={renderDiagram}
      />
      <Dialog
        isOpen={isPicking && status !== 'pending' && diagrams.length === 0}
        onClose={closePicker}
        title={t('report.title')}
        message={t(status === 'error' ? 'report.notLoaded' : 'report.noDiagrams')}
        actions={[{ label: t('common:ok'), onPress: closePicker }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  diagramRow: { paddingHorizontal: 0 },
});
