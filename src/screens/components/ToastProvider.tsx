import { createContext, useCallback, useContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { MAX_CONTENT_WIDTH, RADII } from '../theme/tokens';

const DURATION_MS = 5000;
/** Clears the tab bar and the Import button above it. */
const BOTTOM_OFFSET = 132;

interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

type ShowToast = (message: string, action?: ToastAction) => void;

const ShowToastContext = createContext<ShowToast>(() => undefined);

export function useShowToast(): ShowToast {
  return useContext(ShowToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const [isVisible, setIsVisible] = useState(false);
  const bottom = Math.max(BOTTOM_OFFSET, useKeyboardHeight());
  const showToast = useCallback<ShowToast>((message, action) => {
    setToast(previousToast => ({ id: (previousToast?.id ?? 0) + 1, message, action }));
    setIsVisible(true);
    // Snackbar is a live region, which only Android reads.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible={isVisible}
          duration={DURATION_MS}
          action={toast.action}
          onDismiss={() => setIsVisible(false)}
          wrapperStyle={[styles.wrapper, { bottom }]}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH },
  toast: { marginHorizontal: 16, borderRadius: RADII.button },
});
