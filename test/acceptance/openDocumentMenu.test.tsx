import { screen } from '@testing-library/react-native';
import { createAnnotation } from '../builders/annotations';
import { expectDrawnAnnotations, renderAnnotator } from '../support/annotatorActions';
import { expectListedNames, pressListedItem, submitNewFolder } from '../support/libraryActions';
import { enterText, pressButton } from '../support/userActions';
import { renderViewer } from '../support/viewerActions';

async function submitRename(name: string) {
  await pressButton('Rename');
  await enterText('Name', name);
  await pressButton('Save');
}

describe.each([
  { screenName: 'viewer', renderScreen: renderViewer, menuLabel: 'More', fileName: 'Site.vsdx' },
  { screenName: 'annotator', renderScreen: renderAnnotator, menuLabel: /^Plan\b/, fileName: 'Plan.pdf' },
])('the menu of the $screenName', ({ renderScreen, menuLabel, fileName }) => {
  beforeEach(async () => {
    await renderScreen();
    await pressButton(menuLabel);
  });

  it('renames the document', async () => {
    await submitRename('Level 3');

    expect(await screen.findByRole('heading', { name: 'Level 3' })).toBeOnTheScreen();
  });

  it('moves the document into a new folder', async () => {
    await pressButton('Move');
    await submitNewFolder('Permits');

    await pressButton('Move here');

    await screen.findByText(/^Moved to .?Permits/);
    await pressButton('Back');
    await pressListedItem('Permits');
    await expectListedNames([fileName]);
  });
});

it('keeps the annotations on screen when their PDF is renamed', async () => {
  await renderAnnotator([createAnnotation('oval')]);
  await pressButton(/^Plan\b/);

  await submitRename('Level 3');

  await screen.findByRole('heading', { name: 'Level 3' });
  await expectDrawnAnnotations([{ type: 'oval' }]);
});
