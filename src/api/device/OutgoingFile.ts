import type { StoragePath } from './FileSystem';

export interface OutgoingFile {
  /**
   * Below `cache/`, because Android exposes no other directory. The last segment is the name that recipients see. It
   * needs an extension, and like every segment it is limited to 255 bytes of UTF-8.
   */
  path: StoragePath;
  mimeType: string;
}

export interface MailFields {
  recipient?: string;
  subject: string;
  body: string;
}

export interface SystemShare {
  /** Also resolves when the user cancels. The receiving app may read the file later. */
  shareFile(file: OutgoingFile, mailFields?: MailFields): Promise<void>;
}

export interface MailDraft extends MailFields {
  attachment: OutgoingFile;
}

export interface Mailer {
  openDraft(draft: MailDraft): Promise<'opened' | 'noMailAccount'>;
}

export interface PrintOptions {
  jobName: string;
  /** The paper orientation that the dialog starts with. */
  isLandscape: boolean;
}

export interface Printer {
  /** Opens the system print dialog. Also resolves when the user cancels. */
  printPdf(path: StoragePath, options: PrintOptions): Promise<void>;
}
