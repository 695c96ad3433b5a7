import { useEffect, useEffectEvent } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ToolController } from '../../store/annotations/ToolController';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { ViewportProps } from '../viewport/ViewportProps';
import { FLOATING_CONTROLS_HEIGHT } from './chrome/FloatingControls';
import type { PdfNavigation } from './usePdfNavigation';
import { useToolState } from './useToolState';

interface ViewportInsetsResult {
  insetProps: Pick<ViewportProps, 'contentInsets' | 'obscuredInsets'>;
  handlePanelLayout(event: LayoutChangeEvent): void;
}

/** Tells the viewport what covers it, and moves a selection out from under the panel that styles it. */
export function useViewportInsets(
  controller: ToolController,
  { viewportRef }: PdfNavigation,
  isFindOpen: boolean,
): ViewportInsetsResult {
  const { isWide, insets } = useScreenLayout();
  const { selection, isStylePanelOpen } = useToolState(controller);
  const keyboardHeight = useKeyboardHeight();
  const [panelSize, handlePanelLayout] = useMeasuredSize();
  // A tool's panel does not count: it closes when a stroke starts, and the page must not move then.
  const panelHeight = isStylePanelOpen && selection ? panelSize.height : 0;

  const revealSelection = useEffectEvent(() => {
    if (!selection) return;
    viewportRef.current?.revealRect({ pageIndex: selection.pageIndex, rect: selection.rect, keepsZoom: true });
  });
  useEffect(() => {
    if (panelHeight > 0) revealSelection();
  }, [panelHeight]);

  // A wide screen has its toolbar and panel at the top, so its pages reach under the home indicator.
  const safeBottom = isWide ? insets.bottom : 0;
  const coveredHeights = [
    safeBottom + FLOATING_CONTROLS_HEIGHT,
    isWide ? 0 : panelHeight,
    isFindOpen ? keyboardHeight : 0,
  ];
  return {
    insetProps: {
      contentInsets: { left: insets.left, right: insets.right, bottom: safeBottom },
      obscuredInsets: { top: isWide ? panelHeight : 0, bottom: Math.max(...coveredHeights) },
    },
    handlePanelLayout,
  };
}
