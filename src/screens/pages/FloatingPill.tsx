import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconComponent } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET } from '../theme/tokens';

interface FloatingPillProps {
  label: string;
  leadingIcon?: IconComponent;
  trailingIcon?: IconComponent;
  onPress?(): void;
}

/** A label that floats over a page. It is a button when it has `onPress`. */
export function FloatingPill({ label, leadingIcon, trailingIcon, onPress }: FloatingPillProps): ReactElement {
  const styles = useStyles();
  const pill = (
    <View style={styles.pill}>
      {leadingIcon && <Icon icon={leadingIcon} color="onOverlay" size={16} />}
      <AppText variant="label" color="onOverlay" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color="onOverlay" size={16} />}
    </View>
  );
  if (!onPress) return <View style={[styles.touchTarget, styles.inert]}>{pill}</View>;
  return (
    <Touchable onPress={onPress} style={styles.touchTarget}>
      {pill}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_TARGET },
  inert: { pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: MIN_TOUCH_TARGET,
    backgroundColor: colors.overlay,
  },
  label: { flexShrink: 1 },
}));
