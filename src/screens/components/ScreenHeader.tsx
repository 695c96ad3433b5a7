import { useNavigation } from '@react-navigation/native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Bars keep most of their height for the content, as the system's navigation bars do. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | ReactElement;
  leadingButton?: 'back' | 'close';
  /** Makes the title a button. */
  onOpenTitleMenu?(): void;
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, subtitle, leadingButton = 'back', onOpenTitleMenu, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titles = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="button"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {onOpenTitleMenu && <Icon icon={ChevronDownIcon} color="onSurfaceVariant" size={16} />}
      </View>
      {typeof subtitle === 'string' ? (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      ) : (
        subtitle
      )}
    </>
  );
  return (
    <HeaderBar>
      <IconButton
        icon={leadingButton === 'back' ? ChevronLeftIcon : XIcon}
        label={t(leadingButton)}
        onPress={() => navigation.goBack()}
      />
      {onOpenTitleMenu ? (
        <Touchable onPress={onOpenTitleMenu} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
});
