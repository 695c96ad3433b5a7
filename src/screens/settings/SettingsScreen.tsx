import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TabHeader } from '../components/TabHeader';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import { CloudSection } from '../upload/CloudSection';
import { AboutSection } from './AboutSection';
import { DefaultsSection } from './DefaultsSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { screenPadding } = useScreenLayout();
  return (
    <>
      <TabHeader title={t('tabs.settings')} />
      <ScrollView contentContainerStyle={screenPadding}>
        <View style={styles.sections}>
          <CloudSection />
          <DefaultsSection />
          <StorageSection />
          <AboutSection />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The header already leaves most of the space that the first section's label has above it.
  sections: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, marginTop: -10, paddingBottom: 24 },
});
