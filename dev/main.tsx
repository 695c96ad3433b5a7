import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { readBrowserFiles } from './browser/browserFiles';
import { suppressRetargetedClick } from './browser/suppressRetargetedClick';
import { createDevServices } from './createDevServices';
import { PREVIEW_DEVICES, type PreviewDeviceName } from './previewDevices';
import { emulateViewportGestures } from './rasterizer/emulateViewportGestures';

const deviceName = (new URLSearchParams(location.search).get('device') ?? 'phone') as PreviewDeviceName;
const previewDevice = PREVIEW_DEVICES[deviceName];
document.documentElement.style.setProperty('--inset-top', `${previewDevice.insets.top}px`);
document.documentElement.style.setProperty('--inset-bottom', `${previewDevice.insets.bottom}px`);

const services = await createDevServices(previewDevice);
window.devServices = services;
// Outside the device frame, `parent` is this window.
parent.configureDevServices?.(services);

// Dropping a file stands in for "open in", and Escape for Android's back button.
addEventListener('dragover', event => event.preventDefault());
addEventListener('drop', async event => {
  event.preventDefault();
  services.incomingFiles.sendFiles(await readBrowserFiles(event.dataTransfer?.files ?? []));
});
addEventListener('keydown', event => event.key === 'Escape' && services.backButton.press(), { capture: true });
addEventListener('touchend', suppressRetargetedClick, { capture: true });
document.addEventListener('visibilitychange', () => services.foregroundStatus.setValue(!document.hidden));
emulateViewportGestures();

createRoot(document.getElementById('root')!).render(<App services={services} />);
