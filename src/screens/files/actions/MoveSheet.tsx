import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlusIcon from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Folder } from '../../../store/database/folderRepository';
import {
  getFolderQuery,
  getItemName,
  getParentFolderId,
  type FolderItem,
  type StoredItem,
} from '../../../store/files/folderListing';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/NavigationRow';
import { Sheet, SHEET_PADDING } from '../../components/Sheet';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../theme/appTheme';
import { Breadcrumb } from '../Breadcrumb';
import { NewFolderDialog } from './NewFolderDialog';

interface FolderPickerProps {
  /** Empty while the sheet is closed. */
  items: StoredItem[];
  /** `destination` is undefined for the root folder. */
  onConfirm(itemIds: string[], destination: Folder | undefined): void;
}

export function MoveSheet({ onClose, ...pickerProps }: FolderPickerProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation('files');
  const { items } = pickerProps;
  return (
    <Sheet
      isOpen={items.length > 0}
      onClose={onClose}
      layout="list"
      title={t('move.title', { count: items.length, name: items[0] && getItemName(items[0]) })}
    >
      <FolderPicker {...pickerProps} />
    </Sheet>
  );
}

/** Starts at the items' common parent, or else at the root. Neither can be inside a folder that is being moved. */
function getStartFolderId(items: StoredItem[]): string | null {
  const parentIds = items.map(getParentFolderId);
  return new Set(parentIds).size === 1 ? parentIds[0] : null;
}

function FolderPicker({ items, onConfirm }: FolderPickerProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const [folderId, setFolderId] = useState(getStartFolderId(items));
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const { data: listing } = useQuery({
    ...getFolderQuery(useAppStore(), folderId, 'name', 0),
    placeholderData: keepPreviousData,
  });
  const itemIds = items.map(({ id }) => id);
  const destination = listing?.path.at(-1);
  const isCurrentLocation = items.every(item => getParentFolderId(item) === (destination?.id ?? null));

  function renderFolder({ item: folder }: { item: FolderItem }): ReactElement {
    return (
      <NavigationRow
        title={folder.name}
        subtitle={t('itemCount', { count: folder.itemCount })}
        leading={<IconTile icon={FolderIcon} />}
        disabled={itemIds.includes(folder.id)}
        onPress={() => setFolderId(folder.id)}
        style={styles.padded}
      />
    );
  }

  return (
    <>
      <View style={styles.locationBar}>
        <Breadcrumb path={listing?.path ?? []} onOpenFolder={setFolderId} />
        <IconButton icon={FolderPlusIcon} label={t('newFolder')} onPress={() => setIsCreatingFolder(true)} />
      </View>
      <BottomSheetFlatList
        data={listing?.folders}
        renderItem={renderFolder}
        ListEmptyComponent={
          listing && (
            <AppText color="onSurfaceVariant" style={styles.emptyText}>
              {t('move.noFolders')}
            </AppText>
          )
        }
      />
      <BottomBar style={styles.padded}>
        <Button
          label={t('move.confirm')}
          disabled={listing === undefined || isCurrentLocation}
          onPress={() => onConfirm(itemIds, destination)}
        />
      </BottomBar>
      <NewFolderDialog
        isOpen={isCreatingFolder}
        parentId={folderId}
        onClose={() => setIsCreatingFolder(false)}
        onCreate={folder => setFolderId(folder.id)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  locationBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  padded: { paddingLeft: SHEET_PADDING, paddingRight: SHEET_PADDING },
  emptyText: { padding: 32, textAlign: 'center' },
}));
