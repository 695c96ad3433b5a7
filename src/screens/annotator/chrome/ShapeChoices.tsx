import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SHAPE_TYPES, type ShapeType } from '../../../utils/annotations/Annotation';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { ANNOTATION_ICONS } from '../annotationIcons';

interface ShapeChoicesProps {
  selectedType: ShapeType;
  onChange(type: ShapeType): void;
}

export function ShapeChoices({ selectedType, onChange }: ShapeChoicesProps): ReactElement {
  const { t } = useTranslation('annotator');
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.row}>
      {SHAPE_TYPES.map(type => {
        const isSelected = type === selectedType;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.choice, isSelected && styles.selectedChoice]}
          >
            <Icon icon={ANNOTATION_ICONS[type]} color={color} />
            <AppText variant="small" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`tools.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: 4, paddingHorizontal: 12, paddingVertical: 4 },
  choice: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: RADII.field },
  selectedChoice: { backgroundColor: colors.primaryContainer },
}));
