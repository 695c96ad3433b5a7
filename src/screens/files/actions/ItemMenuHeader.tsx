import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getFileName } from '../../../store/database/documentRepository';
import type { DocumentItem, LibraryItem } from '../../../store/files/folderListing';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useInitialFocus } from '../../hooks/useInitialFocus';
import { useAppTheme } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { DocumentThumbnail } from '../../thumbnails/DocumentThumbnail';
import { useDocumentDescription } from '../list/useDocumentDescription';

export function ItemMenuHeader({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation('files');
  const headerRef = useInitialFocus<View>();
  return (
    <View ref={headerRef} accessible>
      {item.type === 'document' ? (
        <DocumentHeader document={item} />
      ) : (
        <ListRow
          title={item.name}
          subtitle={t('itemCount', { count: item.itemCount })}
          leading={<IconTile icon={FolderIcon} size={44} />}
          style={styles.row}
        />
      )}
    </View>
  );
}

function DocumentHeader({ document }: { document: DocumentItem }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { size, date, reason } = useDocumentDescription(document);
  const pageCount = document.pageCount === null ? [] : [t('pageCount', { count: document.pageCount })];
  const tone = document.parseStatus === 'unsupported' ? 'warning' : 'error';
  return (
    <>
      <ListRow
        title={getFileName(document)}
        subtitle={[...pageCount, size, date].join(' · ')}
        leading={<DocumentThumbnail document={document} width={60} height={44} />}
        style={styles.row}
      />
      {reason !== undefined && (
        <View style={[styles.reason, { backgroundColor: colors[`${tone}Container`] }]}>
          <AppText variant="label" color={tone}>
            {reason}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: 8, paddingHorizontal: 0 },
  reason: { marginBottom: 12, padding: 14, borderRadius: RADII.field },
});
