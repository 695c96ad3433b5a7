import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DiagramPage } from '../../../store/database/pageRepository';
import type { DiagramComment } from '../../../utils/visio/inspect/PageIndex';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListSheet } from '../../components/ListSheet';
import { useLocaleFormatter } from '../../hooks/useLocaleFormatter';
import { SheetRow } from './SheetRow';

interface CommentsSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Null when they are damaged. */
  comments: readonly DiagramComment[] | null;
  pages: readonly DiagramPage[];
  onSelectComment(comment: DiagramComment): void;
}

export function CommentsSheet({ isOpen, onClose, comments, pages, onSelectComment }: CommentsSheetProps): ReactElement {
  const { t } = useTranslation('inspect');
  const { formatDate } = useLocaleFormatter();

  function renderComment(comment: DiagramComment): ReactElement {
    const { authorName, createdAt, text, shapeId, pageIndex } = comment;
    return (
      <SheetRow
        onPress={() => {
          onClose();
          onSelectComment(comment);
        }}
      >
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.author}>
            {authorName || t('comments.unknownAuthor')}
          </AppText>
          {createdAt !== undefined && !Number.isNaN(Date.parse(createdAt)) && (
            <AppText variant="caption" color="onSurfaceVariant">
              {formatDate(createdAt)}
            </AppText>
          )}
        </View>
        <AppText color={text ? 'onSurface' : 'onSurfaceVariant'}>{text || t('comments.emptyText')}</AppText>
        <View style={styles.line}>
          <AppText variant="caption" color="primary" numberOfLines={1} style={styles.location}>
            {t(shapeId === undefined ? 'link.goToPage' : 'comments.goToShape', { name: pages[pageIndex].name })}
          </AppText>
          <Icon icon={ChevronRightIcon} color="primary" size={14} />
        </View>
      </SheetRow>
    );
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('comments.title')}
      subtitle={comments ? t('comments.count', { count: comments.length }) : t('comments.unreadable')}
      items={comments ?? []}
      renderItem={renderComment}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  author: { flex: 1, marginRight: 10 },
  location: { flexShrink: 1 },
});
