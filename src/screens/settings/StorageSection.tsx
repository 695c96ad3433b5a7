import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clearCache, getStorageUsageQuery } from '../../store/settings/storageUsage';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { SectionLabel } from '../components/SectionLabel';
import { TextButton } from '../components/TextButton';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from '../hooks/useAppStore';
import { useLocaleFormatter } from '../hooks/useLocaleFormatter';
import { StorageChart } from './StorageChart';

export function StorageSection(): ReactElement {
  const { t } = useTranslation('settings');
  const store = useAppStore();
  const showToast = useShowToast();
  const { formatSize } = useLocaleFormatter();
  const { data: usage, isError } = useQuery({ ...getStorageUsageQuery(store), enabled: useIsFocused() });
  const clearing = useMutation({
    mutationFn: () => clearCache(store),
    onSuccess: () => showToast(t('storage.cacheCleared')),
    onError: () => showToast(t('storage.cacheNotCleared')),
  });
  const title = usage
    ? t('storage.used', { size: formatSize(usage.diagrams + usage.pdfs + usage.cache) })
    : t(isError ? 'storage.notMeasured' : 'storage.measuring');

  return (
    <>
      <SectionLabel>{t('storage.title')}</SectionLabel>
      <Card>
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <TextButton
              label={t('storage.clearCache')}
              disabled={usage?.cache === 0 || clearing.isPending}
              onPress={() => clearing.mutate()}
            />
          </View>
          {usage && <StorageChart usage={usage} />}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
