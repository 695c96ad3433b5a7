import PaletteIcon from 'lucide-react-native/icons/palette';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ANNOTATION_COLOR_PREFERENCE } from '../../store/settings/annotationDefaults';
import { ANNOTATION_COLORS, type AnnotationColorName } from '../../utils/annotations/annotationColors';
import { ColorSwatch, ColorSwatches } from '../components/ColorSwatches';
import { Icon } from '../components/Icon';
import { NavigationRow } from '../components/NavigationRow';
import { Sheet } from '../components/Sheet';
import { usePreference } from '../hooks/usePreference';

export function AnnotationColorRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [color, setColor] = usePreference(ANNOTATION_COLOR_PREFERENCE);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const colorName = (Object.keys(ANNOTATION_COLORS) as AnnotationColorName[]).find(
    name => ANNOTATION_COLORS[name] === color,
  );

  function chooseColor(nextColor: string): void {
    setColor(nextColor);
    setIsSheetOpen(false);
  }

  return (
    <>
      <NavigationRow
        title={t('annotationColor.title')}
        leading={<Icon icon={PaletteIcon} color="onSurfaceVariant" />}
        value={<ColorSwatch color={color} size={22} />}
        accessibilityValue={{ text: colorName && t(`common:colors.${colorName}`) }}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('annotationColor.title')}
        subtitle={t('annotationColor.explanation')}
      >
        <ColorSwatches selectedColor={color} onChange={chooseColor} />
      </Sheet>
    </>
  );
}
