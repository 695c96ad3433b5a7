import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemName, type LibraryItem } from '../../../store/files/folderListing';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/appTheme';
import { useItemControls } from './ItemControls';

interface ItemTouchableProps extends Pick<TouchableProps, 'children' | 'style'> {
  item: LibraryItem;
  /** What a screen reader says after the item's name. */
  spokenDetails: (string | undefined)[];
}

/** A tap opens or selects the item, and a long press shows its menu. */
export function ItemTouchable({ item, spokenDetails, style, children }: ItemTouchableProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { systemActions } = useServices();
  const { selection, openItem, showMenu } = useItemControls();
  const name = getItemName(item);
  const isSelected = selection.isSelected(item.id);

  const modeProps: TouchableProps = selection.isActive
    ? { role: 'checkbox', 'aria-checked': isSelected, onPress: () => selection.toggleItem(item.id) }
    : {
        onPress: () => openItem(item),
        onLongPress: () => {
          systemActions.triggerLightHaptic();
          showMenu(item);
        },
        accessibilityActions: [{ name: 'showMenu', label: t('menu.label', { name }) }],
        onAccessibilityAction: () => showMenu(item),
      };

  return (
    <Touchable
      {...modeProps}
      aria-label={[name, ...spokenDetails].filter(Boolean).join(', ')}
      feedback="highlight"
      style={[style, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  selected: { backgroundColor: colors.primaryContainer },
}));
