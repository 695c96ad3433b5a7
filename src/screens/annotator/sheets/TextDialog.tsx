import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextEdit } from '../../../store/annotations/TextEdit';
import { MAX_TEXT_LENGTH } from '../../../utils/annotations/annotationLimits';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useToolState, type ControllerProps } from '../useToolState';

/** The counter appears once the limit is near. */
const MIN_COUNTED_LENGTH = 0.8 * MAX_TEXT_LENGTH;

function TextForm({ textEdit }: { textEdit: TextEdit }): ReactElement {
  const { t } = useTranslation('annotator');
  const { original } = textEdit;
  const [length, setLength] = useState(original.text?.length ?? 0);
  const [isTextShown, setIsTextShown] = useState(original.isTextShown);

  function changeText(text: string): void {
    setLength(text.length);
    void textEdit.applyChanges({ text });
  }

  function changeIsTextShown(value: boolean): void {
    setIsTextShown(value);
    void textEdit.applyChanges({ isTextShown: value });
  }

  return (
    <View>
      <TextField
        label={t(original.type === 'note' ? 'text.noteField' : 'text.commentField')}
        placeholder={t('text.placeholder')}
        defaultValue={original.text ?? ''}
        onChangeText={changeText}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        autoFocus
      />
      {length >= MIN_COUNTED_LENGTH && (
        <AppText
          variant="caption"
          color={length >= MAX_TEXT_LENGTH ? 'error' : 'onSurfaceVariant'}
          style={styles.counter}
        >
          {t('text.length', { length, maxLength: MAX_TEXT_LENGTH })}
        </AppText>
      )}
      {original.type === 'note' && (
        <SwitchRow
          title={t('text.showOnPage')}
          value={isTextShown}
          onChange={changeIsTextShown}
          style={styles.switch}
        />
      )}
    </View>
  );
}

/** Edits a note or a comment. Every way of closing it keeps the text, and Undo takes the edit back. */
export function TextDialog({ controller }: ControllerProps): ReactElement {
  const { t } = useTranslation(['annotator', 'common']);
  const { textEdit } = useToolState(controller);
  const closeDialog = (): void => controller.finishTextEdit();
  // A file from another app can replace the screen while the dialog is open.
  useEffect(() => () => controller.finishTextEdit(), [controller]);
  return (
    <Dialog
      isOpen={textEdit !== undefined}
      onClose={closeDialog}
      title={t(textEdit?.original.type === 'note' ? 'text.noteTitle' : 'text.commentTitle')}
      actions={[{ label: t('common:done'), onPress: closeDialog }]}
    >
      {textEdit && <TextForm key={textEdit.original.id} textEdit={textEdit} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  counter: { marginTop: 6, marginHorizontal: 4, textAlign: 'right' },
  switch: { marginTop: 4, marginBottom: -12, paddingHorizontal: 4 },
});
