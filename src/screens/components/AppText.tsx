import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../theme/tokens';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'onSurface', style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}
