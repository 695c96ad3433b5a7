import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/colors';

const STROKE_WIDTH = 1.8;

/** Import icons one by one, from `lucide-react-native/icons/<name>`, because Metro bundles a whole index module. */
export type IconComponent = ComponentType<{ size: number; color: string; strokeWidth: number }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'onSurface', size = 22 }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
