import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { AnnotationEditor } from '../../../store/annotations/AnnotationEditor';
import { isStorageFullError } from '../../../store/storage/freeStorage';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';

const MAX_STATUS_FONT_SCALE = 1.4;

/** The header's subtitle. */
export function SaveStatus({ editor }: { editor: AnnotationEditor }): ReactElement {
  const { t } = useTranslation('annotator');
  const status = useStore(editor.autosaver.state, state => state.status);
  return (
    <View style={styles.status}>
      {status === 'saved' && <Icon icon={CheckIcon} color="onSurfaceVariant" size={14} />}
      <AppText
        variant="caption"
        color={status === 'failed' ? 'error' : 'onSurfaceVariant'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
        style={styles.text}
      >
        {t(`save.${status}`)}
      </AppText>
    </View>
  );
}

export function SaveFailureBanner({ editor }: { editor: AnnotationEditor }): ReactNode {
  const { t } = useTranslation(['annotator', 'common']);
  const state = useStore(editor.autosaver.state);
  if (state.status !== 'failed') return null;
  return (
    <Banner
      tone="error"
      message={t(isStorageFullError(state.error) ? 'save.storageFull' : 'save.unexpected')}
      action={{ label: t('common:retry'), onPress: () => editor.autosaver.saveNow() }}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flexShrink: 1 },
});
