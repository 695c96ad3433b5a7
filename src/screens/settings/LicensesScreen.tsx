import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLicensesQuery } from '../../store/settings/aboutQueries';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { LoadingState } from '../components/LoadingState';
import { MessageState } from '../components/MessageState';
import { NavigationRow } from '../components/NavigationRow';
import { ScreenHeader } from '../components/ScreenHeader';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/routes';
import { createThemedStyles } from '../theme/appTheme';

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const { insets, screenPadding } = useScreenLayout();
  const { data: notices, status, refetch } = useQuery(getLicensesQuery(useServices().bundledAssets));
  return (
    <>
      <ScreenHeader title={t('licenses.title')} subtitle={t('licenses.subtitle')} />
      {status === 'pending' && <LoadingState message={t('licenses.loading')} />}
      {status === 'error' && (
        <MessageState
          graphic={<IconTile icon={TriangleAlertIcon} tone="error" size={64} />}
          title={t('licenses.notLoaded')}
        >
          <Button label={t('common:retry')} onPress={() => refetch()} />
        </MessageState>
      )}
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
