import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ANNOTATION_COLORS, type AnnotationColorName } from '../../utils/annotations/annotationColors';
import { createThemedStyles } from '../theme/appTheme';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { Touchable } from './Touchable';

const COLOR_NAMES = Object.keys(ANNOTATION_COLORS) as AnnotationColorName[];

interface ColorSwatchProps {
  /** `#RRGGBB`. */
  color: string;
  size: number;
}

export function ColorSwatch({ color, size }: ColorSwatchProps): ReactElement {
  const styles = useStyles();
  const needsOutline = color === ANNOTATION_COLORS.white || color === ANNOTATION_COLORS.black;
  return (
    <View
      style={[
        { width: size, height: size, borderRadius: size / 2, backgroundColor: color },
        needsOutline && styles.outline,
      ]}
    />
  );
}

interface ColorSwatchesProps {
  selectedColor: string;
  onChange(color: string): void;
}

/** The annotation palette. It scrolls where it does not fit. */
export function ColorSwatches({ selectedColor, onChange }: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {COLOR_NAMES.map(colorName => {
        const color = ANNOTATION_COLORS[colorName];
        const isSelected = color === selectedColor;
        return (
          <Touchable
            key={colorName}
            role="radio"
            aria-label={t(`colors.${colorName}`)}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={styles.touchTarget}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <ColorSwatch color={color} size={28} />
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexGrow: 1, justifyContent: 'space-between' },
  touchTarget: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: 18 },
  selectedRing: { borderColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.outline },
}));
