import MousePointerIcon from 'lucide-react-native/icons/mouse-pointer-2';
import ShapesIcon from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { isShapeType } from '../../../utils/annotations/Annotation';
import { ColorSwatch } from '../../components/ColorSwatches';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { createThemedStyles } from '../../theme/appTheme';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { ANNOTATION_ICONS } from '../annotationIcons';
import { useCurrentStyle, useToolState, type ControllerProps } from '../useToolState';

const BUTTON_NAMES = ['select', 'note', 'highlight', 'ink', 'shape', 'stamp', 'image'] as const;
const BUTTON_ICONS = { ...ANNOTATION_ICONS, select: MousePointerIcon, shape: ShapesIcon };
const DIVIDER_WIDTH = 1;
const DIVIDER_MARGIN = 2;
/** Fits the tools and the style button without scrolling. */
export const TOOLBAR_WIDTH = (BUTTON_NAMES.length + 1) * MIN_TOUCH_TARGET + DIVIDER_WIDTH + 2 * DIVIDER_MARGIN;

type ButtonName = (typeof BUTTON_NAMES)[number];

interface ToolbarProps extends ControllerProps {
  /** The viewport's dp per point. */
  scale: number;
  onOpenPicker(type: 'stamp' | 'image'): void;
}

/** The tools, which scroll where they do not fit, and the button for their color and style. */
export function Toolbar({ controller, scale, onOpenPicker }: ToolbarProps): ReactElement {
  const { t } = useTranslation('annotator');
  const styles = useStyles();
  const { isNarrow } = useScreenLayout();
  const { tool, lastShapeType, isStylePanelOpen } = useToolState(controller);
  const { color } = useCurrentStyle(controller, scale);
  const activeName = isShapeType(tool) ? 'shape' : tool;

  function handlePress(name: ButtonName): void {
    if (name === 'stamp' || name === 'image') {
      controller.selectTool('select');
      onOpenPicker(name);
    } else if (name === activeName && name !== 'select') {
      controller.toggleStylePanel();
    } else {
      controller.selectTool(name === 'shape' ? lastShapeType : name);
    }
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.tools, isNarrow && styles.scrollingTools]}
      >
        {BUTTON_NAMES.map(name => (
          <IconButton
            key={name}
            icon={BUTTON_ICONS[name]}
            label={t(`tools.${name}`)}
            aria-selected={name === activeName}
            isTonal={name === activeName}
            onPress={() => handlePress(name)}
          />
        ))}
      </ScrollView>
      <View style={styles.divider} />
      <Touchable
        aria-label={t('style.open')}
        aria-expanded={isStylePanelOpen}
        onPress={() => controller.toggleStylePanel()}
        style={styles.styleButton}
      >
        <View style={[styles.ring, isStylePanelOpen && styles.activeRing]}>
          <ColorSwatch color={color} size={22} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  tools: { flexGrow: 1, justifyContent: 'space-around' },
  // With this gap, the edge of a 320 pt screen cuts through an icon, which shows that the row scrolls.
  scrollingTools: { gap: 3 },
  divider: {
    width: DIVIDER_WIDTH,
    height: 24,
    marginHorizontal: DIVIDER_MARGIN,
    backgroundColor: colors.outlineVariant,
  },
  styleButton: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.outlineVariant, borderRadius: 15 },
  activeRing: { borderColor: colors.primary },
}));
