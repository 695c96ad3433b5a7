import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { PROGRESS_DELAY_MS } from '../theme/tokens';
import { AppText } from './AppText';

/** Fills its parent while content loads. */
export function LoadingState({ message }: { message: string }): ReactElement {
  const isIndicatorVisible = useDelayedFlag(true, PROGRESS_DELAY_MS);
  return (
    <View style={styles.container}>
      {isIndicatorVisible && (
        <>
          <ActivityIndicator size={28} aria-label={message} />
          <AppText color="onSurfaceVariant">{message}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
});
