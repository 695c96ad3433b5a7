import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { convertDiagramToDocument } from '../../store/convert/convertDiagram';
import { getOutputFileNameQuery, planConversion } from '../../store/convert/planConversion';
import { CONVERT_SETTINGS_PREFERENCE, getInitialSettings } from '../../store/convert/rememberedSettings';
import type { ConvertSettings } from '../../utils/pdf/convertSettings';
import { useAppStore } from '../hooks/useAppStore';
import { usePreference } from '../hooks/usePreference';
import type { RootNavigation, RootScreenProps } from '../navigation/routes';
import { DiagramLoader } from '../viewer/DiagramLoader';
import type { ViewedDiagram } from '../viewer/ViewedDiagram';
import { ConversionDialogs } from './ConversionDialogs';
import { ConversionNotices } from './ConversionNotices';
import { ConvertFrame } from './ConvertFrame';
import { ConvertPreview } from './ConvertPreview';
import { OutputSettingsCards } from './OutputSettingsCards';
import { PageRangeCard } from './PageRangeCard';
import { useConversionTask } from './useConversionTask';

export function ConvertScreen({ route }: RootScreenProps<'Convert'>): ReactElement {
  const { documentId, currentPageIndex } = route.params;
  return (
    <DiagramLoader documentId={documentId}>
      {diagram => <ConvertForm diagram={diagram} currentPageIndex={currentPageIndex} />}
    </DiagramLoader>
  );
}

interface ConvertFormProps {
  diagram: ViewedDiagram;
  currentPageIndex: number;
}

function ConvertForm({
  diagram: { document, pages, layerOverrides },
  currentPageIndex,
}: ConvertFormProps): ReactElement {
  const { t } = useTranslation('convert');
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const { data: fileName } = useQuery(getOutputFileNameQuery(store, document));
  const [remembered, setRemembered] = usePreference(CONVERT_SETTINGS_PREFERENCE);
  const [settings, setSettings] = useState(() => getInitialSettings(remembered, document.id));
  const plan = planConversion(pages, settings, currentPageIndex);
  const outputPages = plan.status === 'ready' ? plan.outputPages : [];
  const pageIndexes = outputPages.map(({ page }) => page.pageIndex);

  const conversion = useConversionTask(
    options => convertDiagramToDocument(store, document, { ...options, pageIndexes, settings }),
    ({ pdfDocument }) => {
      setRemembered({ settings, documentId: document.id });
      navigation.replace('Annotator', { documentId: pdfDocument.id });
    },
  );

  function changeSettings(changes: Partial<ConvertSettings>): void {
    setSettings(previousSettings => ({ ...previousSettings, ...changes }));
  }

  function startConversion(): void {
    Keyboard.dismiss();
    conversion.startConversion();
  }

  return (
    <>
      <ConvertFrame
        fileName={fileName}
        onConvert={plan.status === 'ready' ? startConversion : undefined}
        renderPreview={style => (
          <ConvertPreview
            document={document}
            plan={plan}
            settings={settings}
            initialPageIndex={currentPageIndex}
            style={style}
          />
        )}
        notices={<ConversionNotices outputPages={outputPages} layerOverrides={layerOverrides} />}
      >
        <PageRangeCard
          pageRange={settings.pageRange}
          pageCount={pages.length}
          errorReason={plan.status === 'invalidRange' ? plan.reason : undefined}
          onChange={pageRange => changeSettings({ pageRange })}
        />
        <OutputSettingsCards
          settings={settings}
          marginErrorText={
            plan.status === 'marginTooLarge' ? t('margins.tooLarge', { name: plan.page.name }) : undefined
          }
          onChange={changeSettings}
        />
      </ConvertFrame>
      <ConversionDialogs conversion={conversion} title={t('converting')} message={fileName} />
    </>
  );
}
