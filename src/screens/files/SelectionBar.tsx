import FolderInputIcon from 'lucide-react-native/icons/folder-input';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LibraryItem } from '../../store/files/folderListing';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import type { ItemAction } from './actions/ItemAction';

interface SelectionBarProps {
  items: LibraryItem[];
  onAction(action: ItemAction): void;
}

export function SelectionBar({ items, onAction }: SelectionBarProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const buttonProps = { disabled: items.length === 0, style: styles.button };
  return (
    <BottomBar style={styles.bar}>
      <Button
        {...buttonProps}
        label={t('menu.move')}
        icon={FolderInputIcon}
        variant="tonal"
        onPress={() => onAction({ type: 'move', items })}
      />
      <Button
        {...buttonProps}
        label={t('common:delete')}
        icon={TrashIcon}
        variant="destructive"
        onPress={() => onAction({ type: 'delete', items })}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // The tab bar below it clears the home indicator.
  bar: { flexDirection: 'row', justifyContent: 'center', gap: 12, paddingBottom: 10 },
  button: { flex: 1, maxWidth: 240, minHeight: MIN_TOUCH_TARGET },
});
