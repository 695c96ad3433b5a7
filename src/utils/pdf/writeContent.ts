import { getPaintedBounds } from '../graphics/displayBounds';
import type { DisplayItem, GlyphRunItem, GroupItem, ImageItem, PathItem } from '../graphics/displayList';
import { multiplyMatrices, type Matrix } from '../graphics/matrix';
import { visitDisplayItems, type DisplayItemVisitor } from '../graphics/visitDisplayItems';
import type { TimeSlicer } from '../tasks/TimeSlicer';
import { ContentStream } from './ContentStream';
import { drawGlyphRun } from './drawGlyphRun';
import { drawPath } from './drawPath';
import { toPdfRect } from './pdfObjects';
import type { PdfContent, PdfResourcePool } from './PdfResourcePool';

/** PDF puts an image's top row at y = 1 of the unit square, and the display list puts it at y = 0. */
const IMAGE_FLIP: Matrix = { a: 1, b: 0, c: 0, d: -1, e: 0, f: 1 };

function isTransparencyGroup({ opacity = 1, blendMode }: GroupItem): boolean {
  return opacity !== 1 || blendMode !== undefined;
}

function changesGraphicsState(group: GroupItem): boolean {
  return group.transform !== undefined || group.clip !== undefined || isTransparencyGroup(group);
}

class ContentWriter implements DisplayItemVisitor {
  /** The stream being written. The items of a transparency group go into a form with a stream of its own. */
  private stream: ContentStream;
  private readonly parentStreams: ContentStream[] = [];

  constructor(rootStream: ContentStream) {
    this.stream = rootStream;
  }

  enterGroup(group: GroupItem): void {
    if (!changesGraphicsState(group)) return;
    this.stream.saveState();
    if (group.transform) this.stream.concatTransform(group.transform);
    if (group.clip) this.stream.clipToPath(group.clip.path, group.clip.fillRule);
    if (isTransparencyGroup(group)) {
      this.parentStreams.push(this.stream);
      this.stream = new ContentStream(this.stream.resourcePool);
    }
  }

  leaveGroup(group: GroupItem): void {
    if (!changesGraphicsState(group)) return;
    if (isTransparencyGroup(group)) {
      const content = this.stream.getContent();
      this.stream = this.parentStreams.pop() ?? this.stream;
      this.drawTransparencyGroup(group, content);
    }
    this.stream.restoreState();
  }

  visitSharedItems(items: DisplayItem[]): void {
    // A form inherits the graphics state.
    this.stream.setOpacity('fill', 1);
    this.stream.setOpacity('stroke', 1);
    this.stream.drawXObject(this.stream.resourcePool.getSharedForm(items));
  }

  visitPath(item: PathItem): void {
    drawPath(this.stream, item);
  }

  visitGlyphRun(run: GlyphRunItem): void {
    drawGlyphRun(this.stream, run);
  }

  visitImage({ image, transform, opacity }: ImageItem): void {
    const { stream } = this;
    stream.saveState();
    stream.concatTransform(multiplyMatrices(transform, IMAGE_FLIP));
    stream.setOpacity('fill', opacity);
    stream.drawXObject(stream.resourcePool.getImage(image));
    stream.restoreState();
  }

  private drawTransparencyGroup({ items, opacity = 1, blendMode }: GroupItem, content: PdfContent): void {
    const bounds = getPaintedBounds(items);
    if (!bounds) return;
    const { stream } = this;
    const { resourcePool } = stream;
    // The specification applies only the fill opacity to a group, but some readers use the stroke opacity too.
    stream.setOpacity('fill', opacity);
    stream.setOpacity('stroke', opacity);
    if (blendMode) stream.setGraphicsState(resourcePool.getGraphicsState('BM', 'Multiply'));
    stream.drawXObject(
      resourcePool.addForm(content, { BBox: toPdfRect(bounds), Group: { S: 'Transparency', I: true } }),
    );
  }
}

/** Returns the operators that draw `items` in their own coordinates, with y pointing down. */
export async function writeContent(
  items: DisplayItem[],
  resourcePool: PdfResourcePool,
  timeSlicer: TimeSlicer,
): Promise<PdfContent> {
  const stream = new ContentStream(resourcePool);
  await visitDisplayItems(items, new ContentWriter(stream), timeSlicer);
  return stream.getContent();
}
