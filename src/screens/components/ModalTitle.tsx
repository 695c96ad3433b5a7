import type { ReactElement } from 'react';
import type { Text, TextProps } from 'react-native';
import { useInitialFocus } from '../hooks/useInitialFocus';
import { AppText } from './AppText';

/** The title of a sheet or dialog. */
export function ModalTitle(textProps: Pick<TextProps, 'children' | 'numberOfLines'>): ReactElement {
  const textRef = useInitialFocus<Text>();
  return <AppText {...textProps} ref={textRef} role="heading" variant="title" />;
}
