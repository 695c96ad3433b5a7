import LockIcon from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { IconTile } from '../components/IconTile';
import { MessageState } from '../components/MessageState';
import { TextField } from '../components/TextField';

interface PasswordPromptProps {
  /** The field starts with it, selected, so that the user can correct or replace it. */
  rejectedPassword: string | undefined;
  onSubmit(password: string): void;
}

/** Stands in for a locked PDF, and asks for its password as soon as it mounts. */
export function PasswordPrompt({ rejectedPassword, onSubmit }: PasswordPromptProps): ReactElement {
  const { t } = useTranslation(['annotator', 'common']);
  const [isDialogOpen, setIsDialogOpen] = useState(true);
  const [password, setPassword] = useState(rejectedPassword ?? '');
  const errorText = password === rejectedPassword ? t('password.incorrect') : undefined;

  function closeDialog(): void {
    setIsDialogOpen(false);
    setPassword(rejectedPassword ?? '');
  }

  return (
    <>
      {!isDialogOpen && (
        <MessageState
          graphic={<IconTile icon={LockIcon} size={64} />}
          title={t('password.lockedTitle')}
          message={t('password.lockedMessage')}
        >
          <Button label={t('password.enter')} onPress={() => setIsDialogOpen(true)} />
        </MessageState>
      )}
      <Dialog
        isOpen={isDialogOpen}
        onClose={closeDialog}
        title={t('password.enter')}
        message={t('password.explanation')}
        actions={[
          { label: t('common:cancel'), variant: 'tonal', onPress: closeDialog },
          { label: t('password.open'), disabled: password === '', onPress: () => onSubmit(password) },
        ]}
      >
        <TextField
          label={t('password.field')}
          placeholder={t('password.field')}
          errorText={errorText}
          secureTextEntry
          autoFocus
          selectTextOnFocus
          defaultValue={rejectedPassword}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={setPassword}
          onSubmitEditing={() => onSubmit(password)}
        />
      </Dialog>
    </>
  );
}
