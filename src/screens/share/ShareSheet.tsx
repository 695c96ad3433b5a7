import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getAvailableFormat,
  planExport,
  planPreview,
  planPrint,
  SHARE_FORMAT_PREFERENCE,
  type ShareSources,
} from '../../store/share/exportPlan';
import { ProgressDialog } from '../components/ProgressDialog';
import { SectionLabel } from '../components/SectionLabel';
import { Sheet } from '../components/Sheet';
import { usePreference } from '../hooks/usePreference';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { DestinationButtons } from './DestinationButtons';
import { FormatCard } from './FormatCard';
import { ShareHeader } from './ShareHeader';
import { SharePreview } from './SharePreview';
import { ShareProblemDialog } from './ShareProblemDialog';
import { useShareFlow, type Destination } from './useShareFlow';

/** It is open when it mounts. */
export function ShareSheet({ sources }: { sources: ShareSources }): ReactElement {
  const { document } = sources;
  const { t } = useTranslation('share');
  // In landscape, the three formats fit only without the section labels.
  const hasLabels = !useScreenLayout().isShort;
  const [isOpen, setIsOpen] = useState(true);
  const [preferredFormat, setPreferredFormat] = usePreference(SHARE_FORMAT_PREFERENCE);
  const [includesNotesPage, setIncludesNotesPage] = useState(true);
  const flow = useShareFlow(() => setIsOpen(false));

  const format = getAvailableFormat(sources, preferredFormat);
  const choice = { format, includesNotesPage };
  const printPlan = planPrint(sources, choice);
  const previewPlan = planPreview(sources, choice);

  function closeSheet(): void {
    flow.task.cancelTask();
    setIsOpen(false);
  }

  function sendFile(destination: Destination): void {
    const plan = destination === 'print' ? printPlan : planExport(sources, choice);
    if (plan) flow.startAction({ target: destination, format, plan });
  }

  const destinationButtons = <DestinationButtons canPrint={printPlan !== undefined} onSelect={sendFile} />;
  const labeledButtons = (
    <View style={styles.footer}>
      <SectionLabel>{t('sendTo')}</SectionLabel>
      {destinationButtons}
    </View>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen && flow.previewFile === undefined}
        onClose={closeSheet}
        footer={hasLabels ? labeledButtons : destinationButtons}
      >
        <ShareHeader
          document={document}
          annotationCount={document.kind === 'pdf' ? sources.annotationCount : 0}
          onPreview={previewPlan && (() => flow.startAction({ target: 'preview', format, plan: previewPlan }))}
        />
        {hasLabels ? <SectionLabel>{t('format')}</SectionLabel> : <View style={styles.gap} />}
        <FormatCard
          sources={sources}
          choice={choice}
          onChangeFormat={setPreferredFormat}
          onChangeNotesPage={setIncludesNotesPage}
        />
      </Sheet>
      <SharePreview file={flow.previewFile} destinationButtons={destinationButtons} onClose={flow.closePreview} />
      <ProgressDialog task={flow.task} title={t('preparing')} message={document.name} />
      <ShareProblemDialog problem={flow.problem} onClose={flow.dismissProblem} />
    </>
  );
}

const styles = StyleSheet.create({
  // The label brings its own space above.
  footer: { marginTop: -14 },
  gap: { height: 8 },
});
