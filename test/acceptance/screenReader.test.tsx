import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { TestServices } from '../support/createTestServices';
import { chooseItemAction, findListedItem, submitNewFolder } from '../support/libraryActions';
import { createServicesWithLibrary, importDocument } from '../support/libraryData';
import { pressBackButton, renderApp } from '../support/renderApp';
import { pressButton, pressTab } from '../support/userActions';

let services: TestServices;

beforeEach(async () => {
  services = await renderApp(await createServicesWithLibrary(store => importDocument(store)));
  await findListedItem('Plan.vsdx');
});

function expectAnnouncement(message: unknown) {
  return waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message));
}

async function openDialogOverSheet() {
  await chooseItemAction('Plan.vsdx', 'Move');
  await pressButton('New folder');
  await screen.findByRole('button', { name: 'Create' });
}

it('moves the focus to the title of a dialog', async () => {
  await pressButton('New folder');

  await waitFor(() => expect(services.systemActions.screenReaderFocus?.props.children).toBe('New folder'));
});

it('hides a sheet while a dialog covers it', async () => {
  await openDialogOverSheet();

  expect(screen.queryByText('Move here')).toBeNull();
});

it('reveals a sheet when the dialog over it closes', async () => {
  await openDialogOverSheet();

  await pressBackButton(services);

  expect(await screen.findByText('Move here')).toBeOnTheScreen();
});

it('skips the background and the handle of a sheet', async () => {
  await pressButton('Actions for Plan.vsdx');
  await screen.findByRole('button', { name: 'Rename' });

  expect(screen.queryAllByRole('adjustable')).toHaveLength(0);
});

it('announces the error of a field', async () => {
  await submitNewFolder('');

  await expectAnnouncement('Enter a name.');
});

it('announces a toast on iOS', async () => {
  await chooseItemAction('Plan.vsdx', 'Duplicate');

  await expectAnnouncement(expect.stringContaining('Duplicated as'));
});

it('adjusts a slider by one step', async () => {
  await pressTab('Settings');
  await pressButton(/^Convert settings/);
  const slider = await screen.findByRole('adjustable', { name: 'Margins', value: { text: '0 mm' } });

  await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  await waitFor(() => expect(slider).toHaveAccessibilityValue({ text: '1 mm' }));
});
