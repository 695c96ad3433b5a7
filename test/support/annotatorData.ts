import { PDFDocument, type PDFPage } from 'pdf-lib';
import type { SqlDatabase } from '../../src/api/device/SqlDatabase';
import { openPdf } from '../../src/store/annotations/openPdf';
import { TEST_PAGE } from '../builders/annotations';
import { importDocument, type TestStore } from './libraryData';

export type PreparePages = (pages: PDFPage[]) => void;

/** Imports "Plan.pdf", with two pages of the size of `TEST_PAGE`, and opens it for annotating. */
export async function openTestPdf(store: TestStore, preparePages?: PreparePages) {
  const pdf = await PDFDocument.create();
  const pages = [0, 1].map(() => pdf.addPage([TEST_PAGE.width, TEST_PAGE.height]));
  preparePages?.(pages);
  const document = await importDocument(store, { name: 'Plan.pdf', bytes: await pdf.save() });
  return { document, ...(await openPdf(store, document)) };
}

/** Returns a JPEG whose EXIF data names a camera and turns it a quarter. */
export async function createPhoto(width = 40, height = 30) {
  const { default: sharp } = await import('sharp');
  const image = sharp({ create: { width, height, channels: 3, background: 'teal' } });
  return new Uint8Array(
    await image
      .withMetadata({ orientation: 6, exif: { IFD0: { Model: 'SiteCamera' } } })
      .jpeg()
      .toBuffer(),
  );
}

/** Fails every transaction until the returned spy is restored. */
export function failTransactions(database: SqlDatabase) {
  return jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
}
