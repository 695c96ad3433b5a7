import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Folder } from '../../store/database/folderRepository';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { MIN_TOUCH_TARGET } from '../theme/tokens';

interface BreadcrumbProps {
  path: Folder[];
  onOpenFolder(folderId: string | null): void;
  /** Makes the last folder a button. */
  onShowMenu?(): void;
}

/** The way from the root to the last folder of `path`. A long one scrolls, and starts at its end. */
export function Breadcrumb({ path, onOpenFolder, onShowMenu }: BreadcrumbProps): ReactElement {
  const { t } = useTranslation('files');
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  const segments = [{ id: null, name: t('allFiles') }, ...path];
  const currentName = segments[segments.length - 1].name;
  const currentText = (
    <AppText variant="labelStrong" numberOfLines={1} style={styles.name}>
      {currentName}
    </AppText>
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      {segments.slice(0, -1).map(({ id, name }) => (
        <Touchable key={id ?? ''} onPress={() => onOpenFolder(id)} style={styles.segment}>
          <AppText variant="label" color="primary" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <Icon icon={ChevronRightIcon} color="onSurfaceVariant" size={14} />
        </Touchable>
      ))}
      {onShowMenu ? (
        <Touchable aria-label={t('menu.label', { name: currentName })} onPress={onShowMenu} style={styles.segment}>
          {currentText}
          <Icon icon={ChevronDownIcon} color="onSurfaceVariant" size={14} />
        </Touchable>
      ) : (
        <View style={styles.segment}>{currentText}</View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 4,
  },
  // Leaves part of the parent folder in view on the narrowest phones.
  name: { maxWidth: 160 },
});
