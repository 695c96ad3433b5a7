import path from 'node:path';

/** Resolves a command-line path. npm runs a script in the package root, and records the caller's directory. */
export function resolveCallerPath(relativePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? process.cwd(), relativePath);
}
