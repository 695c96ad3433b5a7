import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

/** Bars keep most of their height for the content, as the system's navigation bars do. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | ReactElement;
  leadingButton?: 'back' | 'close';
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, leadingButton = 'back', children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        icon={leadingButton === 'back' ? ChevronLeftIcon : XIcon}
        label={t(leadingButton)}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="button" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </AppText>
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
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
