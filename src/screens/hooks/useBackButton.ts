import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Handles Android's back button while `isEnabled`. The handler that was enabled last wins. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return undefined;
    return backButton.subscribe(() => {
      handlePress();
      return true;
    });
  }, [backButton, isEnabled]);
}
