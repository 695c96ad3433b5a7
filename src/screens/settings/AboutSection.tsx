import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { NavigationRow } from '../components/NavigationRow';
import { useServices } from '../hooks/useServices';
import type { RootNavigation } from '../navigation/routes';
import { ReportProblemRow } from '../share/ReportProblemRow';
import { AppIcon } from './AppIcon';

export function AboutSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation<RootNavigation>();
  const { appVersion, buildNumber } = useServices().deviceInfo;
  return (
    <Card style={styles.card}>
      <ReportProblemRow />
      <NavigationRow
        title={t('about.appName')}
        subtitle={t('about.version', { appVersion, buildNumber })}
        leading={<AppIcon size={36} />}
        onPress={() => navigation.navigate('Licenses')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 16 },
});
