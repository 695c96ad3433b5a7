import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { prepareMarkup } from '../../store/convert/prepareMarkup';
import type { Document } from '../../store/database/documentRepository';
import type { ViewportPosition } from '../../utils/viewport/viewportPosition';
import { useShowToast } from '../components/ToastProvider';
import { useConversionTask, type ConversionTask } from '../convert/useConversionTask';
import { useAppStore } from '../hooks/useAppStore';
import type { RootNavigation } from '../navigation/routes';

/** Returns the task that opens the diagram's PDF in the annotator, at the position that the viewer shows. */
export function useMarkup(document: Document, getPosition: () => ViewportPosition): ConversionTask {
  const { t } = useTranslation('viewer');
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const showToast = useShowToast();
  return useConversionTask(
    options => prepareMarkup(store, document, getPosition(), options),
    ({ documentId, position, hasOtherLayers }) => {
      navigation.navigate('Annotator', { documentId, position });
      if (hasOtherLayers) showToast(t('otherLayers'));
    },
  );
}
