import CheckIcon from 'lucide-react-native/icons/check';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getItemName, type LibraryItem } from '../../../store/files/folderListing';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../theme/appTheme';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { useItemControls } from './ItemControls';

/** The width at the trailing edge that an item's text must leave free. */
export const ACCESSORY_INSET = 38;

interface ItemAccessoryProps {
  item: LibraryItem;
  style?: StyleProp<ViewStyle>;
}

/** The menu button, or the check mark during a selection. It lies over the trailing edge of its parent. */
export function ItemAccessory({ item, style }: ItemAccessoryProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { selection, showMenu } = useItemControls();
  const isSelected = selection.isSelected(item.id);
  return (
    <View style={[styles.accessory, style]}>
      {selection.isActive ? (
        <View style={[styles.checkMark, isSelected && styles.selectedCheckMark]}>
          {isSelected && <Icon icon={CheckIcon} color="onPrimary" size={16} />}
        </View>
      ) : (
        <IconButton
          icon={EllipsisIcon}
          color="onSurfaceVariant"
          label={t('menu.label', { name: getItemName(item) })}
          onPress={() => showMenu(item)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  accessory: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    pointerEvents: 'box-none',
  },
  checkMark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
  selectedCheckMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
