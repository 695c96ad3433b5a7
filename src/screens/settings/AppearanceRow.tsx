import MoonIcon from 'lucide-react-native/icons/moon';
import SunIcon from 'lucide-react-native/icons/sun';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APPEARANCE_PREFERENCE, APPEARANCES } from '../../store/preferences/appearance';
import { ChoiceSheet } from '../components/ChoiceSheet';
import { Icon } from '../components/Icon';
import { NavigationRow } from '../components/NavigationRow';
import { usePreference } from '../hooks/usePreference';

const APPEARANCE_ICONS = { system: SunMoonIcon, light: SunIcon, dark: MoonIcon };

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('settings');
  const [appearance, setAppearance] = usePreference(APPEARANCE_PREFERENCE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <NavigationRow
        title={t('appearance.title')}
        leading={<Icon icon={SunMoonIcon} color="onSurfaceVariant" />}
        value={t(`appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('appearance.title')}
        choices={APPEARANCES.map(value => ({ value, title: t(`appearance.${value}`), icon: APPEARANCE_ICONS[value] }))}
        selectedValue={appearance}
        onChange={setAppearance}
      />
    </>
  );
}
