import CopyIcon from 'lucide-react-native/icons/copy';
import MessageSquarePlusIcon from 'lucide-react-native/icons/message-square-plus';
import PaletteIcon from 'lucide-react-native/icons/palette';
import SquarePenIcon from 'lucide-react-native/icons/square-pen';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTextBox, type Annotation } from '../../../utils/annotations/Annotation';
import { getFrameRect, getMenuPosition, getSelectionShape } from '../../../utils/annotations/selectionHandles';
import type { Size } from '../../../utils/graphics/geometry';
import { toScreenRect } from '../../../utils/viewport/pageTransform';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { createThemedStyles } from '../../theme/appTheme';
import { MIN_TOUCH_TARGET, RADII, SHADOWS } from '../../theme/tokens';
import { usePageTransform } from '../../viewport/usePageTransform';
import type { ControllerProps } from '../useToolState';

const BUTTON_ROW_SIZE = { width: 4 * MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET };
const WIDTH_WITH_TEXT = 232;

interface SelectionMenuProps extends ControllerProps {
  selection: Annotation;
  viewportSize: Size;
}

/** The text of the selected annotation and the actions on it, in a card that follows it. */
export function SelectionMenu({ controller, selection, viewportSize }: SelectionMenuProps): ReactElement {
  const { t } = useTranslation(['annotator', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [menuSize, handleLayout] = useMeasuredSize(BUTTON_ROW_SIZE);
  const pageTransform = usePageTransform(selection.pageIndex);
  const shape = getSelectionShape(selection);
  const area = {
    x: insets.left,
    y: 0,
    width: viewportSize.width - insets.left - insets.right,
    height: viewportSize.height,
  };

  const animatedStyle = useAnimatedStyle(() => {
    const transform = pageTransform.get();
    const { x, y } = getMenuPosition(toScreenRect(transform, getFrameRect(shape, transform.scale)), menuSize, area);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  const hasText = selection.text !== null;
  const showsText = hasText && !isTextBox(selection);
  const commentLabel = t(hasText ? 'selection.editComment' : 'selection.addComment');
  return (
    <Animated.View onLayout={handleLayout} style={[styles.menu, showsText && styles.menuWithText, animatedStyle]}>
      {showsText && (
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={4}>
            {selection.text}
          </AppText>
        </View>
      )}
      <View style={styles.buttons}>
        <IconButton icon={PaletteIcon} label={t('selection.style')} onPress={() => controller.toggleStylePanel()} />
        <IconButton
          icon={hasText ? SquarePenIcon : MessageSquarePlusIcon}
          label={selection.type === 'note' ? t('selection.editNote') : commentLabel}
          onPress={() => controller.startTextEdit(selection)}
        />
        <IconButton
          icon={CopyIcon}
          label={t('selection.duplicate')}
          onPress={() => controller.duplicateAnnotation(selection, pageTransform.get().scale)}
        />
        <IconButton
          icon={TrashIcon}
          color="error"
          label={t('common:delete')}
          onPress={() => controller.editor.removeAnnotation(selection.id)}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  menu: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  menuWithText: { width: WIDTH_WITH_TEXT },
  text: { paddingHorizontal: 14, paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  buttons: { flexDirection: 'row', justifyContent: 'space-around' },
}));
