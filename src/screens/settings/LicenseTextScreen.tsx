import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { ScreenHeader } from '../components/ScreenHeader';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { RootScreenProps } from '../navigation/routes';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';

export function LicenseTextScreen({ route }: RootScreenProps<'LicenseText'>): ReactElement {
  const { name, license, text } = route.params.notice;
  const { insets, screenPadding } = useScreenLayout();
  return (
    <>
      <ScreenHeader title={name} subtitle={license} />
      <ScrollView contentContainerStyle={[screenPadding, { paddingBottom: insets.bottom }]}>
        <View style={styles.paragraphs}>
          {text.split('\n').map((paragraph, index) => (
            <AppText key={index} selectable variant="caption">
              {paragraph}
            </AppText>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  paragraphs: { alignSelf: 'center', gap: 12, width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingVertical: 16 },
});
