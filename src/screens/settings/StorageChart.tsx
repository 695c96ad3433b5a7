import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STORAGE_CATEGORIES, type StorageCategory, type StorageUsage } from '../../store/settings/storageUsage';
import { AppText } from '../components/AppText';
import { useLocaleFormatter } from '../hooks/useLocaleFormatter';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/colors';

const CATEGORY_COLORS: Record<StorageCategory, ColorName> = {
  diagrams: 'blue',
  pdfs: 'error',
  cache: 'onSurfaceVariant',
};

/** A stacked bar with its legend. */
export function StorageChart({ usage }: { usage: StorageUsage }): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useAppTheme();
  const { formatSize } = useLocaleFormatter();
  const usedCategories = STORAGE_CATEGORIES.filter(category => usage[category] > 0);
  return (
    <>
      <View aria-hidden style={[styles.bar, usedCategories.length === 0 && { backgroundColor: colors.surfaceVariant }]}>
        {usedCategories.map(category => (
          <View
            key={category}
            style={[styles.segment, { flexGrow: usage[category], backgroundColor: colors[CATEGORY_COLORS[category]] }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {STORAGE_CATEGORIES.map(category => (
          <View key={category} style={styles.legendEntry}>
            <View style={[styles.dot, { backgroundColor: colors[CATEGORY_COLORS[category]] }]} />
            <AppText variant="caption" color="onSurfaceVariant">
              {t(`storage.${category}`, { size: formatSize(usage[category]) })}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, overflow: 'hidden', borderRadius: 4 },
  segment: { flexBasis: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, paddingTop: 10, paddingBottom: 12 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
