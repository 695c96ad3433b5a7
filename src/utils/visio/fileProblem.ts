import { LimitExceededError, type LimitName } from '../limits';
import { XmlSyntaxError } from '../xml/XmlSyntaxError';
import { NoPagesError, VisioFormatError } from './errors';

/** Why a file or page cannot be shown. Each code is a key of the `fileProblems` strings. */
export type FileProblem =
  | 'invalidDiagram'
  | 'invalidPdf'
  | 'stencil'
  | 'protected'
  | 'visio2013'
  | 'pre2000'
  | 'damaged'
  | 'noPages'
  | 'unexpectedError'
  | LimitName;

/** Returns the code for an error that the engine threw. */
export function getFileProblem(error: unknown): FileProblem {
  if (error instanceof LimitExceededError) return error.limitName;
  if (error instanceof NoPagesError) return 'noPages';
  if (error instanceof VisioFormatError || error instanceof XmlSyntaxError) return 'damaged';
  return 'unexpectedError';
}
