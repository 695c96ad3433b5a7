import { screen } from '@testing-library/react-native';
import { buildVsd } from '../builders/vsd/buildVsd';
import { pickFiles } from '../support/libraryActions';
import { addPdfDocument, createServicesWithLibrary, importDocument } from '../support/libraryData';
import { renderApp } from '../support/renderApp';
import { pressButtonToSend } from '../support/shareActions';
import { pressButton, pressTab } from '../support/userActions';
import { renderViewer } from '../support/viewerActions';
import { DAMAGED_SECOND_PAGE } from '../support/viewerData';

async function renderReportFromSettings(serviceOverrides = {}) {
  const services = await createServicesWithLibrary(store => importDocument(store));
  await renderApp(Object.assign(services, serviceOverrides));
  await pressTab('Settings');
  await pressButton('Report rendering problem');
  await pressButton(/^Plan\.vsdx/);
  return services;
}

it('says that the file will be attached before it opens the draft', async () => {
  const services = await renderReportFromSettings();

  expect(await screen.findByText(/^This file will be attached/)).toBeOnTheScreen();
  expect(services.mailer.sentFiles).toEqual([]);
});

it.each(['support@example.com', undefined])('drafts the chosen diagram to the address %s', async supportAddress => {
  const services = await renderReportFromSettings({ supportAddress });

  expect(await pressButtonToSend(services, 'Write email')).toMatchObject({
    destination: 'mail',
    name: 'Plan.vsdx',
    draft: { recipient: supportAddress, subject: 'Rendering problem: Plan.vsdx' },
  });
});

it('keeps the address and the diagnostics without a mail account', async () => {
  const services = await renderReportFromSettings();
  services.mailer.hasMailAccount = false;

  expect(await pressButtonToSend(services, 'Write email')).toMatchObject({
    destination: 'share',
    draft: { body: expect.stringMatching(/support@example\.com.*Status: ok/s) },
  });
});

it('says when the attachment does not fit on the disk', async () => {
  const services = await renderReportFromSettings();
  services.fileSystem.freeBytes = 0;

  await pressButton('Write email');

  expect(await screen.findByText('Not enough storage to attach the file.')).toBeOnTheScreen();
});

it('asks for an import when there is no diagram to choose', async () => {
  await renderApp(await createServicesWithLibrary(store => addPdfDocument(store)));
  await pressTab('Settings');

  await pressButton('Report rendering problem');

  expect(await screen.findByText(/Import it in Files first/)).toBeOnTheScreen();
});

it("reports the versions and the page from the viewer's menu", async () => {
  const services = await renderViewer();
  await pressButton('More');
  await pressButton('Report problem');

  const { draft } = await pressButtonToSend(services, 'Write email');

  const { appVersion } = services.deviceInfo;
  const expectedLines = [`App: Foldout ${appVersion} (1)`, 'System: Preview 1.0', 'Page: 1 of 3'];
  expect(draft.body.split('\n')).toEqual(expect.arrayContaining(expectedLines));
});

it('reports the warnings from the partial banner', async () => {
  const services = await renderViewer({ parts: DAMAGED_SECOND_PAGE });
  await pressButton('Report');

  const { draft } = await pressButtonToSend(services, 'Write email');

  expect(draft.body).toContain('- page 2: failed (damaged)');
});

it('reports the reason from a failed import', async () => {
  const services = await renderApp();
  await pickFiles(services, { name: 'Zones.vsd', bytes: buildVsd({ applicationVersion: 15 }) });
  await pressButton('Report rendering problem');

  expect(await pressButtonToSend(services, 'Write email')).toMatchObject({
    name: 'Zones.vsd',
    draft: { body: expect.stringContaining('Status: unsupported (visio2013)') },
  });
});
