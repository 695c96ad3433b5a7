import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ShapeDataRow } from '../../../utils/visio/inspect/PageIndex';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';

/** A value that does not fit beside its label wraps below it. */
export function DataRow({ label, value, onCopy }: ShapeDataRow & { onCopy(text: string): void }): ReactElement {
  const { t } = useTranslation('inspect');
  return (
    <Touchable
      feedback="highlight"
      aria-label={t('shape.dataRow', { label, value })}
      accessibilityHint={t('shape.copyHint')}
      onPress={() => onCopy(value)}
      style={styles.row}
    >
      <AppText color="onSurfaceVariant" style={styles.text}>
        {label}
      </AppText>
      <AppText style={styles.text}>{value}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 2,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { maxWidth: '100%' },
});
