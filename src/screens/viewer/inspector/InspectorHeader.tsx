import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface InspectorHeaderProps {
  title: string;
  subtitle?: string;
  closeLabel: string;
  onClose(): void;
  /** The actions before the close button. */
  children?: ReactNode;
}

export function InspectorHeader({
  title,
  subtitle,
  closeLabel,
  onClose,
  children,
}: InspectorHeaderProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
      <IconButton icon={XIcon} label={closeLabel} color="onSurfaceVariant" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  titles: { flex: 1 },
  // Keeps a right-to-left name above its subtitle.
  title: { alignSelf: 'flex-start' },
});
