import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev', 'test'];

/** Returns the absolute `sourcePaths` that must not reach a release, relative to `projectDirectory`. */
export function findForbiddenSources(sourcePaths: string[], projectDirectory: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath))
    .filter(relativePath => FORBIDDEN_DIRECTORIES.includes(relativePath.split(path.sep)[0]));
}
