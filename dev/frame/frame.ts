import type { SentFile } from '../fakes/FakeOutbox';
import { PREVIEW_DEVICES, type PreviewDeviceName } from '../previewDevices';
import type { DevServices } from '../previewWindow';
import { CONDITIONS } from './conditions';

const appFrame = document.querySelector<HTMLIFrameElement>('#app')!;
const deviceSelect = document.querySelector<HTMLSelectElement>('#device')!;

function loadSelectedDevice(): void {
  const { width, height } = PREVIEW_DEVICES[deviceSelect.value as PreviewDeviceName];
  Object.assign(appFrame, { width, height, src: `app.html?device=${deviceSelect.value}` });
}

function showConditions(services: DevServices): void {
  const labels = Object.entries(CONDITIONS).map(([name, applyCondition]) => {
    const checkbox = Object.assign(document.createElement('input'), { type: 'checkbox' });
    checkbox.addEventListener('change', () => applyCondition(services, checkbox.checked));
    const label = document.createElement('label');
    label.append(checkbox, name);
    return label;
  });
  document.querySelector('#conditions')!.replaceChildren(...labels);
}

function showSentFile({
  destination,
  name,
  mimeType,
  bytes,
  draft,
}: Omit<SentFile, 'destination'> & { destination: string }): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  const item = document.createElement('li');
  item.append(
    `${destination}: `,
    Object.assign(document.createElement('a'), { href, download: name, textContent: name }),
  );
  if (draft) item.title = `${draft.subject}\n\n${draft.body}`;
  document.querySelector('#sent-files')!.append(item);
}

window.configureDevServices = services => {
  showConditions(services);
  services.systemShare.onFileSent = showSentFile;
  for (const [destination, provider] of Object.entries(services.cloudProviders)) {
    provider.onFileUploaded = (name, mimeType, bytes) => showSentFile({ destination, name, mimeType, bytes });
  }
};
deviceSelect.addEventListener('change', loadSelectedDevice);
loadSelectedDevice();
