import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useAppTheme } from '../theme/appTheme';
import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

/** A notice across the full width of a screen, below its header. */
export function Banner({
  message,
  tone = 'warning',
  icon = TriangleAlertIcon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { screenPadding } = useScreenLayout();
  const backgroundColor = useAppTheme().colors[`${tone}Container`];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, screenPadding, { backgroundColor }]}>
      <Icon icon={icon} color={tone} size={18} />
      <AppText role="alert" variant="caption" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton label={action.label} color={tone} onPress={action.onPress} />}
      {onDismiss && (
        <IconButton
          icon={XIcon}
          iconSize={18}
          label={t('dismiss')}
          color={tone}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 44 },
  message: { flex: 1, paddingVertical: 8 },
  dismissButton: { marginRight: -12 },
});
