import getMajorVersion from 'semver/functions/major';
import type { DetectedContent } from './detectContent';
import type { DiagramFormat } from './Diagram';

export type FileKind = DiagramFormat | 'pdf';

export type FileIdentity =
  | { status: 'accepted'; kind: FileKind }
  /** The document is kept, but not opened. */
  | { status: 'unsupported'; kind: 'vsd'; problem: 'visio2013' | 'pre2000'; visioVersion: string | null }
  /** No document is created. `detectedKind` is the real format of a file with the wrong extension. */
  | { status: 'rejected'; problem: 'invalidDiagram' | 'invalidPdf' | 'stencil' | 'protected'; detectedKind?: FileKind };

const KINDS_BY_EXTENSION = new Map<string, FileKind>([
  ['vsd', 'vsd'],
  ['vdx', 'vdx'],
  ['vsdx', 'vsdx'],
  ['vsdm', 'vsdx'],
  ['vstx', 'vsdx'],
  ['pdf', 'pdf'],
]);
const STENCIL_EXTENSIONS = new Set(['vss', 'vsx', 'vssx', 'vssm']);
/** The ends of "Plan v1.2" and "Plan rev.B" are not extensions. */
const EXTENSION_PATTERN = /\.([a-z][a-z0-9]{1,7})$/;
const VISIO_2000_FILE_VERSION = 6;
const VISIO_2013_MAJOR_VERSION = 15;

/** Applies the import rules for extension, signature and edition. A damaged diagram is accepted, and fails to open. */
export async function identifyFile(fileName: string, bytes: Uint8Array): Promise<FileIdentity> {
  const extension = getFileExtension(fileName);
  if (STENCIL_EXTENSIONS.has(extension)) return { status: 'rejected', problem: 'stencil' };

  // Loaded on demand, so that importing this module loads no ZIP or XML library.
  const { detectContent } = await import('./detectContent');
  const content = await detectContent(bytes);
  if (content.type === 'stencil' || content.type === 'protected') return { status: 'rejected', problem: content.type };

  const problem = extension === 'pdf' ? 'invalidPdf' : 'invalidDiagram';
  if (content.type === 'unknown') return { status: 'rejected', problem };
  if (extension !== '' && KINDS_BY_EXTENSION.get(extension) !== content.type) {
    return { status: 'rejected', problem, detectedKind: content.type };
  }
  return content.type === 'vsd' ? checkVsdEdition(content) : { status: 'accepted', kind: content.type };
}

/** Returns the extension in lower case and without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName.toLowerCase())?.[1] ?? '';
}

function checkVsdEdition({ fileVersion, visioVersion }: Extract<DetectedContent, { type: 'vsd' }>): FileIdentity {
  if (fileVersion !== null && fileVersion < VISIO_2000_FILE_VERSION) {
    return { status: 'unsupported', kind: 'vsd', problem: 'pre2000', visioVersion };
  }
  if (visioVersion !== null && getMajorVersion(visioVersion) === VISIO_2013_MAJOR_VERSION) {
    return { status: 'unsupported', kind: 'vsd', problem: 'visio2013', visioVersion };
  }
  return { status: 'accepted', kind: 'vsd' };
}
