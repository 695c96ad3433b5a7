import { CACHE_DIRECTORY, type FileSystem, type StoragePath } from '../../src/api/device/FileSystem';
import type {
  MailDraft,
  Mailer,
  MailFields,
  OutgoingFile,
  Printer,
  PrintOptions,
  SystemShare,
} from '../../src/api/device/OutgoingFile';

interface Delivery {
  destination: 'share' | 'mail' | 'print';
  draft?: MailFields;
  printOptions?: PrintOptions;
}

export interface SentFile extends Delivery {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Stands in for the share sheet, the mail composer and the print dialog, and keeps the file that each received. */
export class FakeOutbox implements SystemShare, Mailer, Printer {
  hasMailAccount: boolean = true;
  readonly sentFiles: SentFile[] = [];
  onFileSent?: (file: SentFile) => void;

  constructor(private readonly fileSystem: FileSystem) {}

  shareFile(file: OutgoingFile, draft?: MailFields): Promise<void> {
    return this.recordFile(file, { destination: 'share', draft });
  }

  async openDraft(draft: MailDraft): Promise<'opened' | 'noMailAccount'> {
    if (!this.hasMailAccount) return 'noMailAccount';
    await this.recordFile(draft.attachment, { destination: 'mail', draft });
    return 'opened';
  }

  printPdf(path: StoragePath, printOptions: PrintOptions): Promise<void> {
    return this.recordFile({ path, mimeType: 'application/pdf' }, { destination: 'print', printOptions });
  }

  private async recordFile({ path, mimeType }: OutgoingFile, delivery: Delivery): Promise<void> {
    if (delivery.destination !== 'print' && !path.startsWith(`${CACHE_DIRECTORY}/`)) {
      throw new Error(`path '${path}' is outside the cache, so other apps cannot read it`);
    }
    const name = path.slice(path.lastIndexOf('/') + 1);
    const sentFile = { ...delivery, name, mimeType, bytes: await this.fileSystem.readFile(path) };
    this.sentFiles.push(sentFile);
    this.onFileSent?.(sentFile);
  }
}
