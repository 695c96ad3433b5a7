import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { TextField, type TextFieldProps } from './TextField';

interface TextPromptDialogProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message?: string;
  initialText?: string;
  submitLabel: string;
  fieldProps: TextFieldProps;
  /** The dialog closes when this resolves. When it rejects, the text stays and the error appears below it. */
  onSubmit(text: string): Promise<unknown>;
  describeError(error: unknown): string;
}

/** Asks for one line of text. */
export function TextPromptDialog({
  isOpen,
  onClose,
  title,
  message,
  initialText = '',
  submitLabel,
  fieldProps,
  onSubmit,
  describeError,
}: TextPromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const [editedText, setEditedText] = useState<string>();
  const submission = useMutation({ mutationFn: (text: string) => onSubmit(text), onSuccess: closeDialog });
  const errorText = submission.isError ? describeError(submission.error) : undefined;

  function changeText(text: string | undefined): void {
    setEditedText(text);
    if (submission.isError) submission.reset();
  }

  function closeDialog(): void {
    changeText(undefined);
    onClose();
  }

  function submitText(): void {
    if (!submission.isPending) submission.mutate(editedText ?? initialText);
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={closeDialog}
      title={title}
      message={message}
      actions={[
        { label: t('cancel'), variant: 'tonal', onPress: closeDialog },
        { label: submitLabel, onPress: submitText },
      ]}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        {...fieldProps}
        // A dialog's content updates one render late, through its portal, which moves the cursor of a controlled input.
        defaultValue={initialText}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        errorText={errorText}
      />
    </Dialog>
  );
}
