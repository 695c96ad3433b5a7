import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { DiagramFormat } from './Diagram';
import type { VisioDocument } from './model/VisioDocument';

/** Loads the reader for `format`, and no other, and runs it. */
export async function readDocument(
  bytes: Uint8Array,
  format: DiagramFormat,
  timeSlicer: TimeSlicer,
): Promise<VisioDocument> {
  switch (format) {
    case 'vsd':
      return (await import('./vsd/readVsd')).readVsd(bytes, timeSlicer);
    case 'vdx':
      return (await import('./vdx/readVdx')).readVdx(bytes, timeSlicer);
    case 'vsdx':
      return (await import('./vsdx/readVsdx')).readVsdx(bytes, timeSlicer);
  }
}
