import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewProps } from 'react-native';
import { hasStroke, isDrawingType, isShapeType, type AnnotationStyle } from '../../../utils/annotations/Annotation';
import {
  MAX_OPACITY,
  MAX_STROKE_WIDTH,
  MIN_OPACITY,
  MIN_STROKE_WIDTH,
  STROKE_WIDTH_STEP,
} from '../../../utils/annotations/annotationLimits';
import { ColorSwatches } from '../../components/ColorSwatches';
import { SliderRow } from '../../components/SliderRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useShowToast } from '../../components/ToastProvider';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/appTheme';
import { SHADOWS } from '../../theme/tokens';
import { useCurrentStyle, useToolState, type ControllerProps } from '../useToolState';
import { ShapeChoices } from './ShapeChoices';

const MARGIN = 10;
const OPACITY_STEP_PERCENT = 5;

interface StylePanelProps extends ControllerProps, Pick<ViewProps, 'onLayout'> {
  /** The viewport's dp per point. */
  scale: number;
}

/** Styles the selection, or else the tool. It floats over the pages next to the toolbar, and is not modal. */
export function StylePanel({ controller, scale, onLayout }: StylePanelProps): ReactElement {
  const { t } = useTranslation(['annotator', 'common']);
  const styles = useStyles();
  const showToast = useShowToast();
  const { localeTag } = useServices().deviceInfo;
  const { isWide, isShort, insets } = useScreenLayout();
  const { tool, selection, isStylusOnly } = useToolState(controller);
  const { color, strokeWidth, opacity } = useCurrentStyle(controller, scale);
  const type = selection?.type ?? tool;
  const opacityPercent = Math.round(opacity * 100);

  const slideIdRef = useRef(Symbol());
  const endSlide = (): void => void (slideIdRef.current = Symbol());

  function changeStyle(changes: Partial<AnnotationStyle>, gestureId?: symbol): void {
    controller.changeStyle(changes, scale, gestureId).catch(() => showToast(t('common:settingNotSaved')));
  }

  return (
    <View
      style={[
        styles.area,
        isWide && styles.areaBelowHeader,
        isShort && styles.areaBesidePage,
        { left: insets.left, right: insets.right },
      ]}
    >
      <View onLayout={onLayout} style={styles.panel}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {isShapeType(tool) && (
            <ShapeChoices selectedType={tool} onChange={shapeType => controller.selectTool(shapeType)} />
          )}
          {type !== 'image' && (
            <View style={styles.colors}>
              <ColorSwatches selectedColor={color} onChange={nextColor => changeStyle({ color: nextColor })} />
            </View>
          )}
          {hasStroke(type) && (
            <SliderRow
              label={t('style.width')}
              valueText={t('style.widthValue', { width: strokeWidth.toLocaleString(localeTag) })}
              value={strokeWidth}
              minimumValue={MIN_STROKE_WIDTH}
              maximumValue={MAX_STROKE_WIDTH}
              step={STROKE_WIDTH_STEP}
              onValueChange={value => changeStyle({ strokeWidth: value }, slideIdRef.current)}
              onSlidingComplete={endSlide}
            />
          )}
          <SliderRow
            label={t('style.opacity')}
            valueText={t('style.opacityValue', { percent: opacityPercent })}
            value={opacityPercent}
            minimumValue={MIN_OPACITY * 100}
            maximumValue={MAX_OPACITY * 100}
            step={OPACITY_STEP_PERCENT}
            onValueChange={percent => changeStyle({ opacity: percent / 100 }, slideIdRef.current)}
            onSlidingComplete={endSlide}
          />
          {isStylusOnly !== undefined && isDrawingType(tool) && (
            <SwitchRow
              title={t('style.stylusOnly')}
              value={isStylusOnly}
              onChange={value => controller.setStylusOnly(value)}
            />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  area: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: MARGIN,
    pointerEvents: 'box-none',
  },
  areaBelowHeader: { justifyContent: 'flex-start' },
  areaBesidePage: { alignItems: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: 20,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { paddingVertical: 8 },
  colors: { paddingHorizontal: 8, paddingVertical: 2 },
}));
