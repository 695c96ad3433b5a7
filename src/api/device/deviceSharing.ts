import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import Share, { Social } from 'react-native-share';
import { getErrorMessage } from '../../utils/errors';
import { getFileName, getFileUri } from './devicePaths';
import type { MailDraft, Mailer, MailFields, OutgoingFile, SystemShare } from './OutgoingFile';

// react-native-share has no specific error code for this case.
const NO_MAIL_ACCOUNT_MESSAGE = 'Mail services are not available.';

export const deviceSystemShare: SystemShare = {
  shareFile: openShareSheet,
};

export const deviceMailer: Mailer = {
  async openDraft(draft) {
    if (Platform.OS === 'ios') return openIosMailComposer(draft);
    // On Android, Social.Email opens only Gmail. Every mail app reads these fields from the share intent.
    await openShareSheet(draft.attachment, draft);
    return 'opened';
  },
};

async function openShareSheet(file: OutgoingFile, mailFields?: MailFields): Promise<void> {
  await Share.open({
    email: mailFields?.recipient,
    subject: mailFields?.subject,
    // On iOS, even an empty message is shared as a second item.
    message: Platform.OS === 'ios' && mailFields?.body === '' ? undefined : mailFields?.body,
    url: getFileUri(file.path),
    type: file.mimeType,
    failOnCancel: false,
    // On Android these are package names. The app would otherwise be offered its own file.
    excludedActivityTypes: [getBundleId()],
  });
}

async function openIosMailComposer({
  recipient,
  subject,
  body,
  attachment,
}: MailDraft): ReturnType<Mailer['openDraft']> {
  try {
    await Share.shareSingle({
      social: Social.Email,
      email: recipient,
      subject,
      message: body,
      url: getFileUri(attachment.path),
      type: attachment.mimeType,
      // The library appends the extension of `url`. Without `filename`, it uses the percent-encoded name.
      filename: getFileName(attachment.path).replace(/\.[^.]+$/, ''),
    });
    return 'opened';
  } catch (error) {
    if (getErrorMessage(error) === NO_MAIL_ACCOUNT_MESSAGE) return 'noMailAccount';
    throw error;
  }
}
