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
  const maxWidth = MAX_CONTENT_WIDTH + screenPadding.paddingLeft + screenPadding.paddingRight;
  return (
    <>
      <View style={[styles.column, { maxWidth }]}>
        <TabHeader title={t('tabs.settings')} />
      </View>
      <ScrollView>
        <View style={[styles.column, styles.sections, screenPadding, { maxWidth }]}>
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
  column: { alignSelf: 'center', width: '100%' },
  // The header already leaves most of the space that the first section's label has above it.
  sections: { marginTop: -10, paddingBottom: 24 },
});
