import { screen } from '@testing-library/react-native';
import notices from '../../assets/licenses/licenses.json';
import { dependencies, version } from '../../package.json';
import { DARK_COLORS } from '../../src/screens/theme/colors';
import type { TestServices } from '../support/createTestServices';
import { createServicesWithLibrary, importDocument, listStoredPaths } from '../support/libraryData';
import { renderApp, restartApp } from '../support/renderApp';
import { enterText, pressButton, pressRadio, pressTab } from '../support/userActions';

async function openSettings(services?: TestServices) {
  const renderedServices = await renderApp(services);
  await pressTab('Settings');
  return renderedServices;
}

async function reopenSettings(services: TestServices) {
  await restartApp(services);
  await pressTab('Settings');
}

it('remembers the annotation color', async () => {
  const services = await openSettings();
  await pressButton('Annotation color');

  await pressRadio('Blue');

  await reopenSettings(services);
  await pressButton('Annotation color');
  expect(await screen.findByRole('radio', { name: 'Blue' })).toBeChecked();
});

it('remembers the author name', async () => {
  const services = await openSettings();
  await pressButton('Author name');

  await enterText('Author name', ' Site inspector ');
  await pressButton('Save');

  await reopenSettings(services);
  expect(await screen.findByRole('button', { name: 'Author name' })).toHaveTextContent(/Site inspector$/);
});

it('applies the chosen appearance', async () => {
  await openSettings();
  await pressButton('Appearance');

  await pressRadio('Dark');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK_COLORS.onSurface });
});

describe('storage', () => {
  it('is measured again each time Settings opens', async () => {
    const services = await openSettings();
    await screen.findByText('0 KB used');
    await pressTab('Files');
    await services.fileSystem.writeFile('cache/page.svg', new Uint8Array(1_200_000));

    await pressTab('Settings');

    expect(await screen.findByText('1.2 MB used')).toBeOnTheScreen();
  });

  it('keeps only the documents after Clear cache', async () => {
    const services = await openSettings(await createServicesWithLibrary(importDocument));
    await screen.findByText(/^Cache [1-9]/);

    await pressButton('Clear cache');

    await screen.findByText('Cache 0 KB');
    expect(listStoredPaths(services)).toEqual([expect.stringMatching(/original\.vsdx$/)]);
  });
});

it('shows the version and build number', async () => {
  await openSettings();

  expect(await screen.findByText(`Version ${version} (1) · Licenses`)).toBeOnTheScreen();
});

describe('licenses', () => {
  it('show the full text of a license', async () => {
    await openSettings();
    await pressButton(/Licenses/);

    await pressButton('@babel/runtime');

    expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });

  it('cover every dependency', () => {
    expect(notices.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });
});
