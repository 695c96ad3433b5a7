import {
  BottomSheetHandle,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

function DecorativeBackground({ pointerEvents, style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, { pointerEvents }]} />;
}

function DecorativeHandle(props: BottomSheetHandleProps): ReactElement {
  return (
    <BottomSheetHandle
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

/**
 * By default, a `BottomSheet`'s container hides its children from VoiceOver, and its background and handle are read as
 * adjustable controls that have no actions.
 */
export const SHEET_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  backgroundComponent: DecorativeBackground,
  handleComponent: DecorativeHandle,
} satisfies Partial<BottomSheetProps>;
