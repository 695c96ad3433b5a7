import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFileName } from '../../store/database/documentRepository';
import {
  canAddNotesPage,
  SHARE_FORMATS,
  type ShareChoice,
  type ShareFormat,
  type ShareSources,
} from '../../store/share/exportPlan';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { RadioRow } from '../components/RadioRow';
import { SwitchRow } from '../components/SwitchRow';

interface FormatCardProps {
  sources: ShareSources;
  choice: ShareChoice;
  onChangeFormat(format: ShareFormat): void;
  onChangeNotesPage(includesNotesPage: boolean): void;
}

export function FormatCard({ sources, choice, onChangeFormat, onChangeNotesPage }: FormatCardProps): ReactElement {
  const { t } = useTranslation('share');
  const formats = SHARE_FORMATS.filter(format => sources.pdfSource !== undefined || format === 'original');
  return (
    <>
      <Card role="radiogroup" aria-label={t('format')}>
        {formats.map(format => (
          <RadioRow
            key={format}
            title={t(`formats.${format}`)}
            subtitle={describeFormat(t, format, sources)}
            isSelected={format === choice.format}
            onPress={() => onChangeFormat(format)}
          />
        ))}
      </Card>
      {canAddNotesPage(sources, choice.format) && (
        <Card style={styles.notesCard}>
          <SwitchRow
            title={t('notesPage')}
            subtitle={t(choice.includesNotesPage ? 'notesPageOn' : 'notesPageOff')}
            value={choice.includesNotesPage}
            onChange={onChangeNotesPage}
          />
        </Card>
      )}
      {sources.pdfSource === undefined && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.explanation}>
          {t(sources.document.kind === 'pdf' ? 'onlyOriginal.pdf' : 'onlyOriginal.diagram')}
        </AppText>
      )}
    </>
  );
}

function describeFormat(t: TFunction<'share'>, format: ShareFormat, sources: ShareSources): string {
  const { document, original, pdfSource, annotationCount } = sources;
  if (format === 'original' || !pdfSource) {
    if (original.kind !== 'pdf') return t('subtitles.diagram');
    return t(annotationCount > 0 ? 'subtitles.pdfWithoutAnnotations' : 'subtitles.plainPdf');
  }
  if (pdfSource.kind !== 'pdf') return t(`subtitles.converted.${format}`, { count: pdfSource.pageCount ?? 1 });
  if (annotationCount === 0) return t(`subtitles.unannotated.${format}`);
  if (pdfSource.id === document.id) return t(`subtitles.annotated.${format}`);
  return t(`subtitles.otherFile.${format}`, { fileName: getFileName(pdfSource), count: annotationCount });
}

const styles = StyleSheet.create({
  notesCard: { marginTop: 10 },
  explanation: { paddingTop: 8, paddingHorizontal: 4 },
});
