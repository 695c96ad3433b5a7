import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../theme/appTheme';
import { RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { useShowToast } from './ToastProvider';

interface LinkDialogProps {
  /** The dialog is open while this is set. Its scheme is `http`, `https`, `mailto` or `tel`. */
  url: string | undefined;
  onClose(): void;
}

/** Shows the address of a document's link, and opens it once the user confirms. */
export function LinkDialog({ url, onClose }: LinkDialogProps): ReactElement {
  const { t } = useTranslation(['inspect', 'common']);
  const { systemActions } = useServices();
  const showToast = useShowToast();
  const styles = useStyles();

  function openLink(): void {
    onClose();
    if (url !== undefined) systemActions.openUrl(url).catch(() => showToast(t('link.cannotOpen')));
  }

  return (
    <Dialog
      isOpen={url !== undefined}
      onClose={onClose}
      title={t('link.title')}
      message={t('link.message')}
      actions={[
        { label: t('common:cancel'), variant: 'tonal', onPress: onClose },
        { label: t('link.open'), onPress: openLink },
      ]}
    >
      <AppText selectable style={styles.address}>
        {url}
      </AppText>
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  address: { overflow: 'hidden', padding: 12, borderRadius: RADII.field, backgroundColor: colors.surfaceVariant },
}));
