import FolderIcon from 'lucide-react-native/icons/folder';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FolderItem } from '../../../store/files/folderListing';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { formatLocation } from './formatLocation';
import { ACCESSORY_INSET, ItemAccessory } from './ItemAccessory';
import { ItemCard } from './ItemCard';
import { useItemControls } from './ItemControls';
import { ItemTouchable } from './ItemTouchable';

/** A narrower card keeps its width for the name. Its menu opens by a long press, and from the breadcrumb. */
const MIN_WIDTH_WITH_MENU_BUTTON = 220;

export const FolderCard = memo(function FolderCard({
  folder,
  width,
}: {
  folder: FolderItem;
  width: number;
}): ReactElement {
  const { t } = useTranslation('files');
  const hasAccessory = useItemControls().selection.isActive || width >= MIN_WIDTH_WITH_MENU_BUTTON;
  const subtitle = formatLocation(t, folder) ?? t('itemCount', { count: folder.itemCount });
  return (
    <ItemCard width={width}>
      <ItemTouchable
        item={folder}
        spokenDetails={[t('folder'), subtitle]}
        style={[styles.content, hasAccessory && styles.contentBesideAccessory]}
      >
        <IconTile icon={FolderIcon} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {folder.name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="head">
            {subtitle}
          </AppText>
        </View>
      </ItemTouchable>
      {hasAccessory && <ItemAccessory item={folder} />}
    </ItemCard>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingRight: 4 },
  contentBesideAccessory: { paddingRight: ACCESSORY_INSET },
  texts: { flex: 1 },
});
