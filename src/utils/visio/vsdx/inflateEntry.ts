import type { JSZipObject, JSZipStreamHelper } from 'jszip';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { VisioFormatError } from '../errors';

// JSZip documents this method, but its type definitions omit it.
declare module 'jszip' {
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Inflates `entry` in time slices, and stops as soon as it outgrows `declaredSize`. */
export function inflateEntry(entry: JSZipObject, declaredSize: number, timeSlicer?: TimeSlicer): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const bytes = new Uint8Array(declaredSize);
    const stream: JSZipStreamHelper<Uint8Array> = entry.internalStream('uint8array');
    let offset = 0;
    let isYielding = false;

    function rejectAsDamaged(cause: string): void {
      stream.pause();
      reject(new VisioFormatError(`part "${entry.name}" cannot be inflated: ${cause}`));
    }

    function resumeStream(): void {
      isYielding = false;
      stream.resume();
    }

    function appendChunk(chunk: Uint8Array): void {
      if (offset + chunk.length > declaredSize) return rejectAsDamaged(`it exceeds declaredSize ${declaredSize}`);
      bytes.set(chunk, offset);
      offset += chunk.length;
      if (isYielding || offset === declaredSize || !timeSlicer?.isSliceExpired()) return;
      isYielding = true;
      stream.pause();
      timeSlicer.startNextSlice().then(resumeStream, reject);
    }

    stream
      .on('data', appendChunk)
      .on('error', error => rejectAsDamaged(error.message))
      .on('end', () => resolve(bytes))
      .resume();
  });
}
