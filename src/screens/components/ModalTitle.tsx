import { useEffect, useRef, type ReactElement } from 'react';
import type { Text, TextProps } from 'react-native';
import { useServices } from '../hooks/useServices';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { AppText } from './AppText';

/** A screen reader does not focus a view that is still transparent or off screen. */
const FOCUS_DELAY_MS = 2 * MOTION_DURATION_MS;

/** The title of a sheet or dialog. It takes the screen reader's focus, which only a native modal moves by itself. */
export function ModalTitle(textProps: Pick<TextProps, 'children' | 'numberOfLines'>): ReactElement {
  const { systemActions } = useServices();
  const textRef = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (textRef.current) systemActions.setScreenReaderFocus(textRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [systemActions]);

  return <AppText {...textProps} ref={textRef} role="heading" variant="title" />;
}
