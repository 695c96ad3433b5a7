import { PDFName, type PDFDocument, type PDFPage, type PDFRef } from 'pdf-lib';
import { getPaintedBounds, UNIT_SQUARE } from '../graphics/displayBounds';
import type { DisplayItem, DisplayList } from '../graphics/displayList';
import type { Size } from '../graphics/geometry';
import { createScale, multiplyMatrices, type Matrix } from '../graphics/matrix';
import { createRectPath } from '../graphics/path';
import type { PageLayout } from './pageLayout';
import { toPdfMatrix, toPdfNumber, toPdfRect } from './pdfObjects';
import { PdfResourcePool, type PdfContent, type PdfWriterOptions } from './PdfResourcePool';
import { writeContent } from './writeContent';

/** The longest page side that PDF allows (ISO 32000-1, C.2). A longer page needs a unit larger than the point. */
const MAX_PAGE_SIDE_UNITS = 14_400;

export interface WrittenPage {
  page: PDFPage;
  /** Maps the display list's coordinates to the page's user space. */
  transform: Matrix;
}

function createVerticalFlip(height: number): Matrix {
  return { a: 1, b: 0, c: 0, d: -1, e: 0, f: height };
}

function getBoundingBox({ width, height }: Size): number[] {
  return toPdfRect({ x: 0, y: 0, width, height });
}

/** Draws display lists into a new or loaded document. They share fonts and images. Call `finish` before saving. */
export class PdfWriter {
  private readonly resourcePool: PdfResourcePool;

  constructor(
    private readonly document: PDFDocument,
    private readonly options: PdfWriterOptions,
  ) {
    this.resourcePool = new PdfResourcePool(document.context, options);
  }

  /** Appends a page. Without `layout`, it has the size of `displayList`. */
  async addPage(displayList: DisplayList, layout?: PageLayout): Promise<WrittenPage> {
    const { width, height, items } = displayList;
    const { paperSize, scale, offsetX, offsetY } = layout ?? {
      paperSize: displayList,
      scale: 1,
      offsetX: 0,
      offsetY: 0,
    };
    const userUnit = Math.max(1, Math.ceil(Math.max(paperSize.width, paperSize.height) / MAX_PAGE_SIDE_UNITS));
    const transform = multiplyMatrices(
      multiplyMatrices(createScale(1 / userUnit, 1 / userUnit), createVerticalFlip(paperSize.height)),
      { a: scale, b: 0, c: 0, d: scale, e: offsetX, f: offsetY },
    );
    // The clip keeps shapes that reach beyond the drawing's edge out of the margins.
    const clip = { path: createRectPath({ x: 0, y: 0, width, height }), fillRule: 'nonzero' as const };
    const { operators, resources } = await this.writeItems([{ type: 'group', transform, clip, items }]);
    const contentRef = this.resourcePool.addContentStream(operators);
    await this.resourcePool.createPendingObjects();

    const { context } = this.document;
    const page = this.document.addPage([
      toPdfNumber(paperSize.width / userUnit),
      toPdfNumber(paperSize.height / userUnit),
    ]);
    page.node.set(PDFName.Resources, context.obj(resources));
    page.node.set(PDFName.Contents, contentRef);
    if (userUnit > 1) page.node.set(PDFName.of('UserUnit'), context.obj(userUnit));
    return { page, transform };
  }

  /**
   * Returns a form XObject that shows `displayList` upright in the box from (0, 0) to its width and height.
   * `matrix` becomes the form's `Matrix` entry.
   */
  async addForm(displayList: DisplayList, matrix?: Matrix): Promise<PDFRef> {
    const { height, items } = displayList;
    const content = await this.writeItems([{ type: 'group', transform: createVerticalFlip(height), items }]);
    const entries = { BBox: getBoundingBox(displayList), Matrix: matrix && toPdfMatrix(matrix) };
    const formRef = this.resourcePool.addForm(content, entries);
    await this.resourcePool.createPendingObjects();
    return formRef;
  }

  /** Embeds the subsets of the fonts that have been used. */
  finish(): Promise<void> {
    return this.resourcePool.embedFonts();
  }

  /** Also writes the shared items and pattern tiles that `items` use for the first time. */
  private async writeItems(items: DisplayItem[]): Promise<PdfContent> {
    const content = await writeContent(items, this.resourcePool, this.options.timeSlicer);
    for (const form of this.resourcePool.pendingForms.splice(0)) {
      const entries = { BBox: toPdfRect(getPaintedBounds(form.items) ?? UNIT_SQUARE) };
      this.resourcePool.addForm(await this.writeItems(form.items), entries, form.formRef);
    }
    return content;
  }
}
