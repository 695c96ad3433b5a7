import type { ReactElement } from 'react';
import { createThemedStyles } from '../theme/appTheme';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_TARGET, RADII } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  /** Shows the icon in the accent color on a tinted background. */
  isTonal?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize,
  isTonal,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      feedback={isTonal ? 'opacity' : 'highlight'}
      {...touchableProps}
      style={[styles.button, isTonal && styles.tonal, style]}
    >
      <Icon icon={icon} color={isTonal ? 'primary' : color} size={iconSize} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADII.field,
  },
  tonal: { backgroundColor: colors.primaryContainer },
}));
