import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLicensesQuery } from '../../store/settings/aboutQueries';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { NavigationRow } from '../components/NavigationRow';
import { ScreenHeader } from '../components/ScreenHeader';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/routes';
import { createThemedStyles } from '../theme/appTheme';

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { insets, screenPadding } = useScreenLayout();
  const { data: notices, status, refetch } = useQuery(getLicensesQuery(useServices().bundledAssets));
  return (
    <>
      <ScreenHeader title={t('licenses.title')} subtitle={t('licenses.subtitle')} />
      {status === 'pending' && <LoadingState message={t('licenses.loading')} />}
      {status === 'error' && <ErrorState title={t('licenses.notLoaded')} onRetry={refetch} />}
      {status === 'success' && (
        <FlashList
          data={notices}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          renderItem={({ item: notice }) => (
            <NavigationRow
              title={notice.name}
              value={notice.license}
              onPress={() => navigation.navigate('LicenseText', { notice })}
              style={[styles.row, screenPadding]}
            />
          )}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant, backgroundColor: colors.surface },
}));
