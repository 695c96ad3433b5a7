import type { AppServices } from '../../api/AppServices';
import type { MailDraft } from '../../api/device/OutgoingFile';
import { loadPdfPages } from '../../api/rasterizer/withRasterDocument';
import type { ExportedFile } from './outgoingFiles';

/** Opens the mail composer, or the system's share sheet on a device without a mail account. */
export async function emailFile({ mailer, systemShare }: AppServices, draft: MailDraft): Promise<void> {
  if ((await mailer.openDraft(draft)) === 'noMailAccount') await systemShare.shareFile(draft.attachment, draft);
}

export async function printFile({ pageRasterizer, printer }: AppServices, pdfFile: ExportedFile): Promise<void> {
  const [{ width, height }] = await loadPdfPages(pageRasterizer, pdfFile.path);
  await printer.printPdf(pdfFile.path, { jobName: pdfFile.fileName, isLandscape: width > height });
}
