import type { DisplayItem } from '../../graphics/displayList';
import { IDENTITY_MATRIX } from '../../graphics/matrix';
import type { ExportContext, ExportPage } from './ExportContext';
import { extractEarlierMarkup } from './extractEarlierMarkup';
import { buildMarker, getMarkerRect, type Note } from './noteMarkers';
import { addPageForm, appendForms } from './pageObjects';

/**
 * Draws the file's earlier markup and the page's annotations into its content, and returns their texts. With
 * `firstNoteNumber`, each text's annotation gets a numbered marker.
 */
export async function flattenPage(context: ExportContext, page: ExportPage, firstNoteNumber?: number): Promise<Note[]> {
  const { writer, timeSlicer, fontLibrary, authorName, loadAppearance } = context;
  const { forms, approximations, notes } = extractEarlierMarkup(page);
  const items: DisplayItem[] = [];
  for (const annotation of [...approximations, ...page.annotations]) items.push(...(await loadAppearance(annotation)));

  for (const { pageIndex, rect, points, text } of page.annotations) {
    if (text !== null) notes.push({ pageIndex, rect, points, text, authorName });
  }
  if (firstNoteNumber !== undefined) {
    for (const [index, note] of notes.entries()) {
      if (timeSlicer.isSliceExpired()) await timeSlicer.startNextSlice();
      items.push(...(await buildMarker(firstNoteNumber + index, getMarkerRect(note, page.geometry), fontLibrary)));
    }
  }

  if (items.length > 0) {
    const { width, height } = page.geometry;
    const formRef = await addPageForm(writer, items, { x: 0, y: 0, width, height }, page.geometry);
    forms.push({ formRef, transform: IDENTITY_MATRIX });
  }
  if (forms.length > 0) appendForms(page.node, forms);
  return notes;
}
