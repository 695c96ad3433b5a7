import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/appTheme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `highlight` suits controls without a background of their own. */
  feedback?: 'opacity' | 'highlight';
}

/** A button that shows its pressed and disabled states. */
export function Touchable({ style, feedback = 'opacity', ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback], pressableProps.disabled && styles.disabled]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  opacity: { opacity: 0.7 },
  highlight: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: 0.4 },
}));
