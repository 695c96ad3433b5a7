import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { SqlJsDatabase } from '../../dev/fakes/SqlJsDatabase';
import { ANNOTATION_COLORS } from '../../src/utils/annotations/annotationColors';
import { createAnnotation } from '../builders/annotations';
import { inspectPdf } from '../builders/pdfInspection';
import {
  expectDrawnAnnotations,
  getDrawnAnnotations,
  matchCoordinates,
  openListedPdf,
  renderAnnotator,
} from '../support/annotatorActions';
import { createPhoto, failTransactions } from '../support/annotatorData';
import type { TestServices } from '../support/createTestServices';
import { pressBackButton, restartApp } from '../support/renderApp';
import { enterText, pressButton, pressRadio, pressSwitch } from '../support/userActions';
import { dragOnPage, pinchOnPage, sendTouches, tapOnPage, waitForPageTransform } from '../support/viewportDriver';

const DIAGONAL = [
  { x: 100, y: 100 },
  { x: 200, y: 160 },
  { x: 300, y: 200 },
];
/** Of `DIAGONAL`, and of an annotation from `createAnnotation`. */
const CENTER = { x: 200, y: 150 };

async function drawWithTool(toolName: string) {
  await pressButton(toolName);
  await dragOnPage(DIAGONAL);
}

async function drawShape(shapeName: string) {
  await pressButton('Shape');
  await pressRadio(shapeName);
  await dragOnPage(DIAGONAL);
}

async function placeChosenStamp() {
  await tapOnPage(CENTER);
  await screen.findByRole('button', { name: 'Duplicate' });
}

async function placeImage(services: TestServices, bytes?: Uint8Array) {
  services.imagePicker.chooseImage = async () => bytes ?? createPhoto();
  await pressButton('Image');
  await pressButton('Choose a photo');
}

async function typeNewNote(text: string) {
  await pressButton('Text note');
  await tapOnPage(CENTER);
  await enterText('Note text', text);
}

async function renderWithSelection(...parameters: Parameters<typeof createAnnotation>) {
  const services = await renderAnnotator([createAnnotation(...parameters)]);
  await tapOnPage(CENTER);
  await screen.findByRole('button', { name: 'Duplicate' });
  return services;
}

async function dragSlider(label: string, values: number[]) {
  for (const value of values) await fireEventAsync(screen.getByLabelText(label), 'valueChange', value);
  await fireEventAsync(screen.getByLabelText(label), 'slidingComplete');
}

it('acceptance check 6: all eight annotations are still there after leaving and reopening the file', async () => {
  const services = await renderAnnotator();
  await placeImage(services);
  await expectDrawnAnnotations([{ type: 'image' }]);
  await drawWithTool('Highlight');
  for (const shapeName of ['Arrow', 'Oval', 'Rectangle']) await drawShape(shapeName);
  await drawWithTool('Freehand');
  await pressButton('Stamp');
  await pressButton('Approved');
  await placeChosenStamp();
  await typeNewNote('Check this valve');
  await pressButton('Done');

  await pressButton('Back');
  await restartApp(services);
  await openListedPdf();

  await expectDrawnAnnotations([
    ...['image', 'highlight', 'arrow', 'oval', 'rectangle', 'ink'].map(type => ({ type })),
    { type: 'stamp', stampLabel: 'APPROVED' },
    { type: 'note', text: 'Check this valve' },
  ]);
}, 120_000);

it('acceptance check 7: a PDF shared as flattened has its marks in the page content, and none to select', async () => {
  const services = await renderAnnotator();
  await drawShape('Line');

  await pressButton('Share');
  await pressRadio(/^Flattened PDF/);
  await pressButton('More');

  await waitFor(() => expect(services.systemShare.sentFiles).toHaveLength(1));
  const [page] = (await inspectPdf(services.systemShare.sentFiles[0].bytes)).pages;
  expect(String(page.listResources('XObject')[0].content)).toMatch(/100(\.0+)? 100(\.0+)? m\n300(\.0+)? 200(\.0+)? l/);
  expect(page.Annots).toBeUndefined();
});

describe('tools', () => {
  it('remembers the style of a tool across a restart', async () => {
    const services = await renderAnnotator();
    await pressButton('Freehand');
    await pressButton('Color and style');
    await pressRadio('Blue');
    await dragSlider('Width', [8]);
    await dragSlider('Opacity', [50]);

    await restartApp(services);
    await openListedPdf();
    await drawWithTool('Freehand');

    await expectDrawnAnnotations([{ color: ANNOTATION_COLORS.blue, strokeWidth: 8, opacity: 0.5 }]);
  });

  it('stamps custom text with the name and the date', async () => {
    await renderAnnotator();
    await pressButton('Stamp');
    await pressButton(/^Author name/);
    await enterText('Author name', 'Site office');
    await pressButton('Save');
    await pressButton('Custom');
    await enterText('Stamp text', '承認済み');
    await pressButton('Use stamp');

    await placeChosenStamp();

    const stampCaption = expect.stringMatching(`^Site office · .*${new Date().getFullYear()}$`);
    await expectDrawnAnnotations([{ stampLabel: '承認済み', stampCaption }]);
  });

  it('returns to Select after a stamp', async () => {
    await renderAnnotator();
    await pressButton('Stamp');
    await pressButton('Draft');

    await placeChosenStamp();

    expect(screen.getByRole('button', { name: 'Select' })).toBeSelected();
  });

  it('widens a note to show its text on the page', async () => {
    await renderAnnotator();
    await typeNewNote('Replace this valve');
    const [{ rect: iconRect }] = getDrawnAnnotations();

    await pressSwitch('Show text on the page');

    await waitFor(() => expect(getDrawnAnnotations()[0].rect.width).toBeGreaterThan(3 * iconRect.width));
  });

  it('discards a note that is left empty, with its undo step', async () => {
    await renderAnnotator();
    await typeNewNote(' ');

    await pressButton('Done');

    await expectDrawnAnnotations([]);
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('explains denied photo access, and keeps the other tools working', async () => {
    const services = await renderAnnotator();
    services.imagePicker.isPermissionDenied = true;

    await placeImage(services);

    expect(await screen.findByText('Allow photo access in Settings to add images.')).toBeOnTheScreen();
    await pressButton('Cancel');
    await drawWithTool('Freehand');
    await expectDrawnAnnotations([{ type: 'ink' }]);
  });

  it('leads to the system settings when photo access is denied', async () => {
    const services = await renderAnnotator();
    services.imagePicker.isPermissionDenied = true;
    await placeImage(services);

    await pressButton('Open Settings');

    expect(services.systemActions.appSettingsOpenCount).toBe(1);
  });

  it('places an image when the page cannot be sampled', async () => {
    const services = await renderAnnotator();
    jest.spyOn(services.imageProcessor, 'extractSamples').mockRejectedValue(new Error('web process terminated'));

    await placeImage(services);

    await expectDrawnAnnotations([{ type: 'image' }]);
  });

  it('gives haptic feedback for a placed annotation', async () => {
    const services = await renderAnnotator();

    await drawWithTool('Highlight');

    expect(services.systemActions.hapticCount).toBe(1);
  });

  it('says so when the picked file is no image', async () => {
    await placeImage(await renderAnnotator(), Uint8Array.of(1, 2, 3));

    expect(await screen.findByText(/This image can't be read/)).toBeOnTheScreen();
  });

  it('leaves the tool before the screen when the back button is pressed', async () => {
    const services = await renderAnnotator();
    await pressButton('Freehand');

    await pressBackButton(services);

    expect(screen.getByRole('button', { name: 'Select' })).toBeSelected();
  });
});

describe.each(['Freehand', 'Shape'])('the %s tool', toolName => {
  it('leaves no annotation when a second finger joins the first', async () => {
    await renderAnnotator();
    await pressButton(toolName);

    await sendTouches('onTouchesDown', { 0: { x: 100, y: 100 } });
    await sendTouches('onTouchesMove', { 0: { x: 150, y: 150 } });
    await sendTouches('onTouchesDown', { 1: { x: 300, y: 300 } });
    await sendTouches('onTouchesUp', { 0: { x: 150, y: 150 }, 1: { x: 300, y: 300 } });
    await waitForPageTransform();

    expect(getDrawnAnnotations()).toEqual([]);
  });

  it('scrolls with a finger once a stylus has drawn', async () => {
    await renderAnnotator();
    await pressButton(toolName);
    await dragOnPage(DIAGONAL, { isStylus: true });
    const { y: initialY } = await waitForPageTransform();

    await dragOnPage([...DIAGONAL].reverse());

    expect((await waitForPageTransform()).y).toBeLessThan(initialY);
    expect(getDrawnAnnotations()).toHaveLength(1);
  });

  it('redraws none of the 500 other annotations on the page', async () => {
    await renderAnnotator(
      Array.from({ length: 500 }, () => createAnnotation('line', { color: ANNOTATION_COLORS.blue })),
    );
    const renderSpy = jest.spyOn(Path.prototype, 'render');

    await drawWithTool(toolName);

    await waitFor(() => expect(getDrawnAnnotations()).toHaveLength(501));
    const renderedColors = renderSpy.mock.contexts.map(path => String(path.props.stroke).toUpperCase());
    renderSpy.mockRestore();
    expect(renderedColors).toContain(ANNOTATION_COLORS.red);
    expect(renderedColors).not.toContain(ANNOTATION_COLORS.blue);
  });
});

describe('a selected annotation', () => {
  it('moves with a drag on its body', async () => {
    await renderWithSelection('oval');

    await dragOnPage([CENTER, { x: 250, y: 350 }]);

    await expectDrawnAnnotations([{ rect: matchCoordinates({ x: 150, y: 300, width: 200, height: 100 }) }]);
  });

  it('resizes with a drag on a corner', async () => {
    await renderWithSelection('rectangle');

    await dragOnPage([
      { x: 300, y: 200 },
      { x: 400, y: 400 },
    ]);

    await expectDrawnAnnotations([{ rect: matchCoordinates({ x: 100, y: 100, width: 300, height: 300 }) }]);
  });

  it('takes another color', async () => {
    await renderWithSelection('arrow');

    await pressButton('Change style');
    await pressRadio('Green');

    await expectDrawnAnnotations([{ color: ANNOTATION_COLORS.green }]);
  });

  it('takes a comment', async () => {
    await renderWithSelection('highlight');

    await pressButton('Add comment');
    await enterText('Comment text', 'Outdated');

    await expectDrawnAnnotations([{ text: 'Outdated' }]);
  });

  it('is duplicated', async () => {
    await renderWithSelection('stamp');

    await pressButton('Duplicate');

    await expectDrawnAnnotations([{ stampLabel: 'APPROVED' }, { stampLabel: 'APPROVED' }]);
  });

  it('is deleted, comes back with Undo, and goes again with Redo', async () => {
    await renderWithSelection('ink');
    await pressButton('Delete');

    await pressButton('Undo');
    await expectDrawnAnnotations([{ type: 'ink' }]);
    await pressButton('Redo');
    await expectDrawnAnnotations([]);
  });

  it('has one undo step for each drag of a slider', async () => {
    await renderWithSelection('line');
    await pressButton('Change style');
    await dragSlider('Width', [3, 4, 5]);
    await dragSlider('Width', [6, 7]);

    await pressButton('Undo');

    await expectDrawnAnnotations([{ strokeWidth: 5 }]);
  });
});

it('brings an off-screen change into view on Undo', async () => {
  await renderAnnotator([
    createAnnotation('oval', { pageIndex: 1, text: 'Wrong valve', rect: { x: 50, y: 700, width: 90, height: 60 } }),
  ]);
  await drawWithTool('Freehand');
  await pressButton('Annotations');
  await pressButton(/Wrong valve/);
  await screen.findByText('Page 2 of 2');

  await pressButton('Undo');

  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

describe('the annotation list', () => {
  it('goes to the annotation that is tapped, and selects it', async () => {
    await renderAnnotator([
      createAnnotation('oval', { pageIndex: 1, text: 'Wrong valve', rect: { x: 50, y: 700, width: 90, height: 60 } }),
    ]);
    await pressButton('Annotations');

    await pressButton(/Wrong valve/);

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit comment' })).toBeOnTheScreen();
  });

  it('says what to do while it is empty', async () => {
    await renderAnnotator();

    await pressButton('Annotations');

    expect(await screen.findByText(/^Choose a tool/)).toBeOnTheScreen();
  });
});

describe('autosave', () => {
  afterEach(() => jest.spyOn(SqlJsDatabase.prototype, 'runTransaction').mockRestore());

  it('saves a note that is still being typed as soon as the app goes to the background', async () => {
    const services = await renderAnnotator();
    await typeNewNote('Half a sen');
    const transactionSpy = jest.spyOn(SqlJsDatabase.prototype, 'runTransaction');

    await act(async () => {
      screen.getByLabelText('Note text').props.onChangeText('Half a sentence');
      services.foregroundStatus.setValue(false);
    });

    expect(JSON.stringify(transactionSpy.mock.calls)).toContain('Half a sentence');
  });

  it('shows a failed save, and saves on Retry', async () => {
    await renderAnnotator();
    const transactionSpy = failTransactions(SqlJsDatabase.prototype);
    await drawWithTool('Freehand');
    await screen.findByText(/^Not enough storage to save/);
    const retryButton = screen.getByRole('button', { name: 'Retry' });

    transactionSpy.mockRestore();
    await fireEventAsync.press(retryButton);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('warns when the user leaves with edits that cannot be saved', async () => {
    await renderAnnotator();
    failTransactions(SqlJsDatabase.prototype);
    await drawWithTool('Freehand');

    await pressButton('Back');

    expect(await screen.findByText(/^Your annotations aren't saved yet/)).toBeOnTheScreen();
  });

  it('updates the count and the thumbnail in Files', async () => {
    await renderAnnotator();
    await drawWithTool('Freehand');

    await pressButton('Back');

    expect(await screen.findByLabelText(/^Plan\.pdf, .*1 annotation/)).toBeOnTheScreen();
    expect(await screen.findByTestId('thumbnail-annotations', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

it('reopens a PDF at the position and zoom at which it was left', async () => {
  const services = await renderAnnotator();
  await pinchOnPage(CENTER, 3);
  const expectedTransform = await waitForPageTransform();

  await restartApp(services);
  await openListedPdf();

  expect(await waitForPageTransform()).toEqual(matchCoordinates(expectedTransform));
});
