import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface MessageStateProps {
  /** An illustration, or an `IconTile` of size 64. */
  graphic: ReactElement;
  title: string;
  message?: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

/** An empty or error state that fills its parent. */
export function MessageState({ graphic, title, message, children }: MessageStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {graphic}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="onSurfaceVariant" style={styles.message}>
          {message}
        </AppText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  title: { marginTop: 20, textAlign: 'center' },
  message: { maxWidth: 300, marginTop: 6, textAlign: 'center' },
  actions: { minWidth: 240, gap: 8, marginTop: 24 },
});
