import type { DeviceInfo } from '../../api/device/systemServices';
import { getDocument, getFileName, type Document } from '../database/documentRepository';
import { listPages, type DiagramPage } from '../database/pageRepository';
import type { StoreContext } from '../StoreContext';
import { copyOutgoingFile } from './outgoingFiles';
import { emailFile } from './sendFile';

// Android passes the body in an intent, whose size is limited.
const MAX_WARNING_COUNT = 30;
const MAX_WARNING_LENGTH = 200;

export interface ProblemReport {
  documentId: string;
  /** The page that the user was looking at. */
  pageIndex?: number;
  subject: string;
  /** Precedes the diagnostics, which are for the developers and so are not translated. */
  introduction: string;
}

/** Opens a mail draft to the support address, with the document's file attached. */
export async function reportProblem({ database, services }: StoreContext, report: ProblemReport): Promise<void> {
  const document = await getDocument(database, report.documentId);
  const pages = await listPages(database, document.id);
  const lines = [
    report.introduction,
    ...describeDevice(services.deviceInfo),
    ...describeDocument(document, report.pageIndex),
    ...describeWarnings(pages),
  ];
  await emailFile(services, {
    recipient: services.supportAddress,
    subject: report.subject,
    body: lines.join('\n'),
    attachment: await copyOutgoingFile(services.fileSystem, document),
  });
}

function describeDevice({ appVersion, buildNumber, systemName, systemVersion }: DeviceInfo): string[] {
  return [`App: Foldout ${appVersion} (${buildNumber})`, `System: ${systemName} ${systemVersion}`];
}

function describeDocument(document: Document, pageIndex: number | undefined): string[] {
  const { parseStatus, parseError, visioVersion, pageCount } = document;
  const lines = [`File: ${getFileName(document)}`, `Status: ${parseStatus}${parseError ? ` (${parseError})` : ''}`];
  if (visioVersion !== null) lines.push(`Visio version: ${visioVersion}`);
  if (pageIndex !== undefined) lines.push(`Page: ${pageIndex + 1} of ${pageCount}`);
  return lines;
}

function describeWarnings(pages: DiagramPage[]): string[] {
  const warnings = [...new Set(pages.flatMap(listPageWarnings))];
  return [
    `Warnings: ${warnings.length}`,
    ...warnings.slice(0, MAX_WARNING_COUNT).map(warning => `- ${warning.slice(0, MAX_WARNING_LENGTH)}`),
  ];
}

function listPageWarnings({ pageIndex, problem, warnings }: DiagramPage): string[] {
  const page = `page ${pageIndex + 1}`;
  if (problem !== null) return [`${page}: failed (${problem})`];
  return warnings.map(({ type, detail, shapeId }) => {
    const location = shapeId === undefined ? page : `${page}, shape ${shapeId}`;
    return `${location}: ${type} (${detail})`;
  });
}
