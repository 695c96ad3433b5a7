// A remote path starts with "/" and has no empty segment. The root folder is "/".

export function joinRemotePath(folderPath: string, fileName: string): string {
  return folderPath === '/' ? `/${fileName}` : `${folderPath}/${fileName}`;
}

export function splitRemotePath(remotePath: string): { folderPath: string; fileName: string } {
  const separatorIndex = remotePath.lastIndexOf('/');
  return { folderPath: remotePath.slice(0, separatorIndex) || '/', fileName: remotePath.slice(separatorIndex + 1) };
}

/** Returns "Plan.pdf" for `copyNumber` 1, and "Plan (2).pdf" for 2. `fileName` may be a whole path. */
export function addCopyNumber(fileName: string, copyNumber: number): string {
  return copyNumber === 1 ? fileName : fileName.replace(/(\.[^./]*)?$/, ` (${copyNumber})$&`);
}
