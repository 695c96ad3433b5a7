import ArrowDownAZIcon from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownWideNarrowIcon from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SORT_ORDER_PREFERENCE, SORT_ORDERS } from '../../store/files/listPreferences';
import { AppText } from '../components/AppText';
import { ChoiceSheet } from '../components/ChoiceSheet';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { usePreference } from '../hooks/usePreference';
import { MIN_TOUCH_TARGET } from '../theme/tokens';

const SORT_ICONS = { date: ArrowDownWideNarrowIcon, name: ArrowDownAZIcon };

export function SortButton(): ReactElement {
  const { t } = useTranslation('files');
  const [sortOrder, setSortOrder] = usePreference(SORT_ORDER_PREFERENCE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={t('sort.label', { order: t(`sort.${sortOrder}`) })}
        onPress={openSheet}
        style={styles.button}
      >
        <Icon icon={SORT_ICONS[sortOrder]} color="primary" size={16} />
        <AppText variant="label" color="primary">
          {t(`sort.${sortOrder}`)}
        </AppText>
      </Touchable>
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('sort.title')}
        choices={SORT_ORDERS.map(value => ({
          value,
          title: t(`sort.${value}`),
          subtitle: t(`sort.direction.${value}`),
          icon: SORT_ICONS[value],
        }))}
        selectedValue={sortOrder}
        onChange={setSortOrder}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 4 },
});
