import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

/** The large title at the top of a tab. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const { insets, isTablet, screenPadding } = useScreenLayout();
  return (
    <View style={[styles.header, screenPadding, { marginTop: insets.top + (isTablet ? 12 : 0) }]}>
      <AppText role="heading" variant="largeTitle" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 58 },
  title: { flex: 1 },
});
