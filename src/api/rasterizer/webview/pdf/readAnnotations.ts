import type { PDFPageProxy } from 'pdfjs-dist';

/** The fields of pdf.js's untyped annotation data that are read here. */
export interface AnnotationData {
  id: string;
  subtype: string;
  rect: number[];
  hasAppearance: boolean;
  color: Uint8ClampedArray | null;
  inReplyTo?: string | null;
  titleObj?: { str: string };
  contentsObj?: { str: string };
  url?: string;
  dest?: string | unknown[];
}

/** Returns the page's visible annotations, or those of one `subtype`. */
export async function readAnnotations(page: PDFPageProxy, subtype?: 'Link' | 'Text'): Promise<AnnotationData[]> {
  const annotations: AnnotationData[] = await page.getAnnotations({ intent: 'display' });
  return annotations.filter(annotation => subtype === undefined || annotation.subtype === subtype);
}
