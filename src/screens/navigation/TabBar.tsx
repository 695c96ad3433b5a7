import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import FolderIcon from 'lucide-react-native/icons/folder';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET } from '../theme/tokens';

const TABS = [
  { routeName: 'Files', labelKey: 'tabs.files', icon: FolderIcon },
  { routeName: 'Settings', labelKey: 'tabs.settings', icon: SettingsIcon },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { insets, isShort } = useScreenLayout();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isShort && styles.shortTab]}
          >
            <Icon icon={icon} color={color} size={24} />
            <AppText variant="small" color={color} maxFontSizeMultiplier={1.4}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, maxWidth: 195, minHeight: 52, paddingTop: 4 },
  shortTab: { flexDirection: 'row', gap: 8, minHeight: MIN_TOUCH_TARGET, paddingTop: 0 },
}));
