import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createSampleFile } from '../../../store/import/createSampleFile';
import { MessageState } from '../../components/MessageState';
import { TextButton } from '../../components/TextButton';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useServices } from '../../hooks/useServices';
import { useStartImport } from '../../import/useStartImport';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { ImportButton } from '../ImportButton';
import { DiagramStackIllustration } from './DiagramStackIllustration';

export function EmptyLibrary(): ReactElement {
  const { t } = useTranslation('files');
  const services = useServices();
  const startImport = useStartImport();
  const { isShort, isNarrow, isTablet } = useScreenLayout();
  const phoneWidth = isNarrow ? 240 : 290;
  const illustration = <DiagramStackIllustration width={isTablet ? 400 : phoneWidth} />;
  // In landscape the illustration moves beside the text, so that both buttons stay in view.
  return (
    <View style={styles.container}>
      {isShort && <View style={styles.sideIllustration}>{illustration}</View>}
      <MessageState
        graphic={isShort ? <View /> : illustration}
        title={t('emptyLibrary.title')}
        message={t('emptyLibrary.message')}
      >
        <ImportButton folderId={null} />
        <TextButton
          label={t('emptyLibrary.sample')}
          onPress={() => startImport([createSampleFile(services)], { folderId: null })}
        />
      </MessageState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  sideIllustration: { alignSelf: 'center' },
});
