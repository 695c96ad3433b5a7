import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Document } from '../../store/database/documentRepository';
import { AppText } from '../components/AppText';
import { ModalTitle } from '../components/ModalTitle';
import { TextButton } from '../components/TextButton';
import { useLocaleFormatter } from '../hooks/useLocaleFormatter';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { DocumentThumbnail } from '../thumbnails/DocumentThumbnail';

interface ShareHeaderProps {
  document: Document;
  annotationCount: number;
  /** Undefined when the chosen format has no preview. */
  onPreview: (() => void) | undefined;
}

export function ShareHeader({ document, annotationCount, onPreview }: ShareHeaderProps): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const { formatSize } = useLocaleFormatter();
  const { isNarrow } = useScreenLayout();
  const details = [
    document.pageCount === null
      ? document.extension.toUpperCase()
      : t('common:pageCount', { count: document.pageCount }),
    annotationCount > 0 ? t('common:annotationCount', { count: annotationCount }) : formatSize(document.sizeBytes),
  ];
  return (
    <View style={styles.header}>
      {!isNarrow && <DocumentThumbnail document={document} width={64} height={46} />}
      <View style={styles.titles}>
        <ModalTitle numberOfLines={2}>{document.name}</ModalTitle>
        <AppText variant="caption" color="onSurfaceVariant">
          {details.join(' · ')}
        </AppText>
      </View>
      <TextButton label={t('preview')} disabled={!onPreview} onPress={onPreview} style={styles.previewButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  previewButton: { paddingRight: 4 },
});
