import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext, type EdgeInsets } from 'react-native-safe-area-context';

export function createFixedSafeArea(insets: EdgeInsets): ComponentType<PropsWithChildren> {
  return function FixedSafeArea({ children }: PropsWithChildren): ReactElement {
    return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
  };
}
