import { enforceLimit } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import type { MasterHeader, PageHeader } from './attributes';

/** Most real drawings have less XML, and are spared the counting. It has room for half of the `elementCount` limit. */
const UNCOUNTED_LENGTH = 2_000_000;
/** About 10 ms on Hermes. */
const TAGS_PER_BATCH = 40_000;

/** Adds up the XML whose contents are in memory together, before any time is spent on parsing it. */
export class XmlTotals {
  private inflatedByteCount = 0;
  private textLength = 0;
  private elementCount = 0;

  addInflatedBytes(byteCount: number): void {
    enforceLimit('inflatedDrawingBytes', this.inflatedByteCount + byteCount);
    this.inflatedByteCount += byteCount;
  }

  async addElements(xml: string, timeSlicer?: TimeSlicer): Promise<void> {
    this.textLength += xml.length;
    if (this.textLength <= UNCOUNTED_LENGTH) return;
    let elementCount = 0;
    let tagIndex = xml.indexOf('<');
    while (tagIndex !== -1) {
      for (let tagCount = 0; tagCount < TAGS_PER_BATCH && tagIndex !== -1; tagCount++) {
        if (xml[tagIndex + 1] !== '/') elementCount++;
        tagIndex = xml.indexOf('<', tagIndex + 1);
      }
      enforceLimit('elementCount', this.elementCount + elementCount);
      if (timeSlicer?.isSliceExpired()) await timeSlicer.startNextSlice();
    }
    this.elementCount += elementCount;
  }
}

/** Only a foreground page has its own totals. Masters and background pages stay in memory with the document. */
export function createPageTotals(header: PageHeader | MasterHeader): XmlTotals | undefined {
  return 'isBackground' in header && !header.isBackground ? new XmlTotals() : undefined;
}
