import { screen, waitFor } from '@testing-library/react-native';
import { AnnotationShape } from '../../src/screens/annotator/overlay/AnnotationShape';
import { closePdf } from '../../src/store/annotations/openPdf';
import type { Annotation, AnnotationDraft } from '../../src/utils/annotations/Annotation';
import { openTestPdf, type PreparePages } from './annotatorData';
import { pressListedItem } from './libraryActions';
import { createServicesWithLibrary } from './libraryData';
import { renderApp } from './renderApp';
import { waitForPageTransform } from './viewportDriver';

export async function openListedPdf() {
  await pressListedItem('Plan.pdf');
  await waitForPageTransform();
}

/** Starts the app with "Plan.pdf" and its `annotations` in the library, and opens it. */
export async function renderAnnotator(annotations: AnnotationDraft[] = [], preparePages?: PreparePages) {
  const services = await createServicesWithLibrary(async store => {
    const openedPdf = await openTestPdf(store, preparePages);
    for (const annotation of annotations) openedPdf.editor.addAnnotation(annotation);
    await closePdf(store, openedPdf);
  });
  await renderApp(services);
  await openListedPdf();
  return services;
}

/** Returns the annotations that the mounted pages draw, each once. */
export function getDrawnAnnotations(): Annotation[] {
  const shapes = screen.UNSAFE_queryAllByType(AnnotationShape.type);
  return [...new Set(shapes.map(shape => shape.props.annotation))];
}

export function expectDrawnAnnotations(expectedAnnotations: object[]) {
  return waitFor(() => expect(getDrawnAnnotations()).toMatchObject(expectedAnnotations));
}

/** Matches a point or rectangle whose numbers have passed through screen coordinates. */
export function matchCoordinates(expected: Record<string, number>) {
  return Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value, 1)]));
}
