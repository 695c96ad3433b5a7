import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { IconButton } from '../../components/IconButton';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { PageList } from '../../pages/PageList';
import type { PageListProps } from '../../pages/PageTile';
import { RADII } from '../../theme/tokens';
import { MainButtons } from './MainButtons';
import type { ViewerActions } from './ViewerActions';

const THUMBNAIL_SIZE = { width: 76, height: 56 };

interface ViewerBottomBarProps {
  pageList: PageListProps;
  actions: ViewerActions;
}

/** The page strip and the main actions of a phone in portrait. */
export function ViewerBottomBar({ pageList, actions }: ViewerBottomBarProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, screenPadding } = useScreenLayout();
  return (
    <BottomBar style={styles.bar}>
      {pageList.pageCount > 1 && <PageList {...pageList} isHorizontal thumbnailSize={THUMBNAIL_SIZE} />}
      <View style={[styles.buttons, screenPadding]}>
        <IconButton
          icon={ShareIcon}
          label={t('share')}
          isTonal
          onPress={actions.openShare}
          style={styles.shareButton}
        />
        <MainButtons actions={actions} isCompact={isNarrow} buttonStyle={styles.mainButton} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingLeft: 0, paddingRight: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  shareButton: { width: 50, height: 'auto', minHeight: 50, borderRadius: RADII.button },
  mainButton: { flexGrow: 1, paddingHorizontal: 10 },
});
