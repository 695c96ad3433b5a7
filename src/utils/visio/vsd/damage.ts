import { OutOfBoundsError, type ByteReader } from '../../binary/ByteReader';
import { CompoundFileError } from '../../binary/compoundFile';
import { VisioFormatError } from '../errors';

/** Tells an error that the file's bytes caused from a cancellation, an exceeded limit or a programming error. */
export function isDamageError(error: unknown): error is Error {
  return error instanceof VisioFormatError || error instanceof OutOfBoundsError || error instanceof CompoundFileError;
}

/** Returns a `VisioFormatError` for damage, and any other `error` unchanged. */
export function convertToFormatError(error: unknown): unknown {
  return isDamageError(error) ? new VisioFormatError(error.message) : error;
}

/** Returns the message of a damage error, and rethrows any other `error`. */
export function getDamageReason(error: unknown): string {
  if (isDamageError(error)) return error.message;
  throw error;
}

export function readFiniteNumber(reader: ByteReader): number {
  return requireFinite(reader.readFloat64());
}

export function requireFinite(value: number): number {
  if (!Number.isFinite(value)) throw new VisioFormatError(`cell value ${value} is not finite`);
  return value;
}
