import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import LayersIcon from 'lucide-react-native/icons/layers';
import SearchIcon from 'lucide-react-native/icons/search';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import type { ViewedDiagram } from '../ViewedDiagram';
import { MainButtons } from './MainButtons';
import type { ViewerActions } from './ViewerActions';

/** With larger text, the full labels of the main buttons leave no room for the title. */
const MAX_FONT_SCALE_FOR_FULL_LABELS = 1.4;

interface ViewerHeaderProps {
  diagram: ViewedDiagram;
  actions: ViewerActions;
  areLayersOpen: boolean;
  /** Set where the screen has no bottom bar. */
  hasMainButtons: boolean;
}

export function ViewerHeader({ diagram, actions, areLayersOpen, hasMainButtons }: ViewerHeaderProps): ReactElement {
  const { document, pages } = diagram;
  const { t } = useTranslation(['viewer', 'common', 'inspect']);
  const { isWide } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const isCompact = !isWide || fontScale > MAX_FONT_SCALE_FOR_FULL_LABELS;
  const pageCount = t('common:pageCount', { count: pages.length });
  return (
    <ScreenHeader title={document.name} subtitle={t('subtitle', { kind: document.kind.toUpperCase(), pageCount })}>
      <IconButton icon={SearchIcon} label={t('inspect:find.title')} onPress={actions.openFind} />
      {pages.some(page => page.layers.length > 0) && (
        <IconButton
          icon={LayersIcon}
          label={t('inspect:layers.title')}
          isTonal={areLayersOpen}
          aria-expanded={areLayersOpen}
          onPress={actions.toggleLayers}
        />
      )}
      {hasMainButtons && <IconButton icon={ShareIcon} label={t('common:share')} onPress={actions.openShare} />}
      <IconButton icon={EllipsisIcon} label={t('more')} onPress={actions.openMenu} />
      {hasMainButtons && (
        <View style={styles.mainButtons}>
          <MainButtons actions={actions} isCompact={isCompact} buttonStyle={styles.mainButton} />
        </View>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  mainButtons: { flexDirection: 'row', gap: 10, marginHorizontal: 10 },
  mainButton: { minHeight: MIN_TOUCH_TARGET },
});
