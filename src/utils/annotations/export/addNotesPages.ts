import type { DisplayItem } from '../../graphics/displayList';
import type { Size } from '../../graphics/geometry';
import { POINTS_PER_INCH } from '../../graphics/units';
import { PORTRAIT_PAPER_SIZES } from '../../pdf/pageLayout';
import type { TextStyle } from '../../text/richText';
import { DARK_TEXT_COLOR } from '../annotationColors';
import { layoutAnnotationText, positionItems } from '../annotationText';
import type { ExportContext } from './ExportContext';
import { buildMarker, type Note } from './noteMarkers';

const MARGIN = 56;
const MARKER_DIAMETER = 18;
const TEXT_INDENT = 28;
const NOTE_GAP = 16;
const LINE_GAP = 2;
/** A note starts on a page that has room for its heading and first line. */
const MIN_NOTE_HEIGHT = 32;

const TITLE_STYLE = { fontSize: 20, color: DARK_TEXT_COLOR, isBold: true };
const HEADING_STYLE = { fontSize: 9, color: 0x566670, isBold: true };
const BODY_STYLE = { fontSize: 11, color: DARK_TEXT_COLOR };

/** The words of the notes page, in the user's language. */
export interface NotesLabels {
  title: string;
  formatPageNumber(pageNumber: number): string;
}

/** Flows text down a column, and on to further pages. */
class NotesLayout {
  readonly itemsByPage: DisplayItem[][] = [[]];
  private y = MARGIN;

  constructor(
    private readonly context: ExportContext,
    private readonly paperSize: Size,
  ) {}

  async addText(text: string, style: Omit<TextStyle, 'family'>, indent: number): Promise<void> {
    const maxWidth = this.paperSize.width - 2 * MARGIN - indent;
    const { lines } = await layoutAnnotationText(this.context.fontLibrary, text, style, maxWidth);
    for (const line of lines) {
      this.reserveHeight(line.height).push(positionItems(line.items, MARGIN + indent, this.y - line.y));
      this.y += line.height + LINE_GAP;
    }
  }

  async addNote(noteNumber: number, heading: string, text: string): Promise<void> {
    this.y += NOTE_GAP;
    const items = this.reserveHeight(MIN_NOTE_HEIGHT);
    const markerRect = { x: MARGIN, y: this.y, width: MARKER_DIAMETER, height: MARKER_DIAMETER };
    items.push(...(await buildMarker(noteNumber, markerRect, this.context.fontLibrary)));
    await this.addText(heading, HEADING_STYLE, TEXT_INDENT);
    await this.addText(text, BODY_STYLE, TEXT_INDENT);
  }

  /** Starts a new page unless `height` fits on the current one, and returns the items of the page that has room. */
  private reserveHeight(height: number): DisplayItem[] {
    if (this.y + height > this.paperSize.height - MARGIN) {
      this.itemsByPage.push([]);
      this.y = MARGIN;
    }
    return this.itemsByPage[this.itemsByPage.length - 1];
  }
}

/** North American paper sizes are multiples of half an inch. */
function choosePaperSize({ width, height }: Size): Size {
  const halfInchPt = POINTS_PER_INCH / 2;
  return width % halfInchPt === 0 && height % halfInchPt === 0 ? PORTRAIT_PAPER_SIZES.letter : PORTRAIT_PAPER_SIZES.a4;
}

/** Appends as many pages as `notes` need, on the office paper that goes with `documentPageSize`. */
export async function addNotesPages(
  context: ExportContext,
  notes: Note[],
  labels: NotesLabels,
  documentPageSize: Size,
): Promise<void> {
  const paperSize = choosePaperSize(documentPageSize);
  const layout = new NotesLayout(context, paperSize);
  await layout.addText(labels.title, TITLE_STYLE, 0);
  for (const [index, { pageIndex, authorName, text }] of notes.entries()) {
    if (context.timeSlicer.isSliceExpired()) await context.timeSlicer.startNextSlice();
    const heading = [labels.formatPageNumber(pageIndex + 1), authorName].filter(part => part !== '').join(' · ');
    await layout.addNote(index + 1, heading, text);
  }
  for (const items of layout.itemsByPage) await context.writer.addPage({ ...paperSize, items });
}
