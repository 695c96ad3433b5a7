import FileXIcon from 'lucide-react-native/icons/file-x';
import XIcon from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExportedFile } from '../../store/share/outgoingFiles';
import { AppText } from '../components/AppText';
import { Backdrop } from '../components/Backdrop';
import { BottomBar } from '../components/BottomBar';
import { HeaderBar } from '../components/HeaderBar';
import { IconButton } from '../components/IconButton';
import { IconTile } from '../components/IconTile';
import { MessageState } from '../components/MessageState';
import { ModalLayer } from '../components/ModalLayer';
import { useLocaleFormatter } from '../hooks/useLocaleFormatter';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../theme/appTheme';

interface PreviewProps {
  destinationButtons: ReactElement;
  onClose(): void;
}

/** Shows the outgoing PDF over the whole screen, in the system's PDF view, as its recipient will see it. */
export function SharePreview({ file, ...props }: PreviewProps & { file: ExportedFile | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <ModalLayer isOpen={file !== undefined} onRequestClose={props.onClose} content={file}>
      {lastFile => (
        <Backdrop isVisible={file !== undefined} style={styles.background}>
          {lastFile && <PreviewContent key={lastFile.path} file={lastFile} {...props} />}
        </Backdrop>
      )}
    </ModalLayer>
  );
}

function PreviewContent({ file, destinationButtons, onClose }: PreviewProps & { file: ExportedFile }): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const styles = useStyles();
  const { fileSystem, PdfView } = useServices();
  const { formatSize } = useLocaleFormatter();
  const { insets } = useScreenLayout();
  const [pageCount, setPageCount] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const size = formatSize(file.sizeBytes);
  return (
    <>
      <HeaderBar>
        <IconButton icon={XIcon} label={t('closePreview')} onPress={onClose} />
        <View style={styles.fill}>
          <AppText role="heading" variant="button" numberOfLines={1}>
            {file.fileName}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {pageCount === undefined ? size : `${t('common:pageCount', { count: pageCount })} · ${size}`}
          </AppText>
        </View>
      </HeaderBar>
      {hasFailed ? (
        <MessageState
          graphic={<IconTile icon={FileXIcon} tone="error" size={64} />}
          title={t('previewFailed')}
          message={t('previewFailedMessage')}
        />
      ) : (
        <PdfView
          uri={fileSystem.getFileUri(file.path)}
          onLoad={setPageCount}
          onError={() => setHasFailed(true)}
          style={[styles.fill, { marginLeft: insets.left, marginRight: insets.right }]}
        />
      )}
      <BottomBar>{destinationButtons}</BottomBar>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: { backgroundColor: colors.canvas },
  fill: { flex: 1 },
}));
