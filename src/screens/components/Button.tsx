import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
};

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
}

export function Button({ label, variant = 'primary', icon, style, ...touchableProps }: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable {...touchableProps} style={[styles.button, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} color={foreground} />}
      <AppText variant="button" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
