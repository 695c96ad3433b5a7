import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/appTheme';
import { RADII, SHADOWS } from '../theme/tokens';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button, type ButtonVariant } from './Button';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

export interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  disabled?: boolean;
  onPress(): void;
}

interface DialogProps {
  isOpen: boolean;
  /** Called for the back button. A tap outside does not close a dialog, because it may hold typed text. */
  onClose(): void;
  title: string;
  message?: string;
  /** From left to right, so the main action is last. */
  actions: DialogAction[];
  children?: ReactNode;
}

/** A modal dialog that stays above the keyboard. Its children cannot read the screen's own contexts. */
export function Dialog(props: DialogProps): ReactElement {
  return (
    <ModalLayer isOpen={props.isOpen} onRequestClose={props.onClose} content={props}>
      {lastOpenProps => <DialogSurface {...lastOpenProps} isOpen={props.isOpen} />}
    </ModalLayer>
  );
}

function DialogSurface({ isOpen, title, message, actions, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView sets the bottom padding itself.
  const safeAreaStyle = { paddingTop: insets.top, marginBottom: insets.bottom };
  return (
    <Backdrop isVisible={isOpen}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, safeAreaStyle]}>
        <View role="dialog" style={styles.dialog}>
          <ScrollView bounces={false} keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
            <ModalTitle>{title}</ModalTitle>
            {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
            {children}
            <View style={styles.actions}>
              {actions.map(action => (
                <Button key={action.label} {...action} style={styles.action} />
              ))}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 20 },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    marginVertical: 8,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: 12, padding: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 8 },
  action: { flexGrow: 1, minWidth: '40%' },
}));
