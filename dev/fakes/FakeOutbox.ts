import { CACHE_DIRECTORY, type FileSystem, type StoragePath } from '../../src/api/device/FileSystem';
import type { MailDraft, Mailer, OutgoingFile, Printer, SystemShare } from '../../src/api/device/OutgoingFile';

export interface SentFile {
  destination: 'share' | 'mail' | 'print';
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  draft?: MailDraft;
}

/** Stands in for the share sheet, the mail composer and the print dialog, and keeps the file that each received. */
export class FakeOutbox implements SystemShare, Mailer, Printer {
  hasMailAccount: boolean = true;
  readonly sentFiles: SentFile[] = [];
  onFileSent?: (file: SentFile) => void;

  constructor(private readonly fileSystem: FileSystem) {}

  shareFile(file: OutgoingFile): Promise<void> {
    return this.recordFile('share', file);
  }

  async openDraft(draft: MailDraft): Promise<'opened' | 'noMailAccount'> {
    if (!this.hasMailAccount) return 'noMailAccount';
    await this.recordFile('mail', draft.attachment, draft);
    return 'opened';
  }

  printPdf(path: StoragePath): Promise<void> {
    return this.recordFile('print', { path, mimeType: 'application/pdf' });
  }

  private async recordFile(
    destination: SentFile['destination'],
    { path, mimeType }: OutgoingFile,
    draft?: MailDraft,
  ): Promise<void> {
    if (destination !== 'print' && !path.startsWith(`${CACHE_DIRECTORY}/`)) {
      throw new Error(`path '${path}' is outside the cache, so other apps cannot read it`);
    }
    const name = path.slice(path.lastIndexOf('/') + 1);
    const sentFile = { destination, name, mimeType, bytes: await this.fileSystem.readFile(path), draft };
    this.sentFiles.push(sentFile);
    this.onFileSent?.(sentFile);
  }
}
