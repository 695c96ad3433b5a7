import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppServices } from '../AppServices';
import { readBuildConfig } from '../buildConfig';
import { createCloudProviders } from '../cloud/createCloudProviders';
import { createDeviceRasterizer } from '../rasterizer/createDeviceRasterizer';
import { watchAndroidIncomingFiles } from './androidExternalFiles';
import { bufferIncomingFiles } from './bufferIncomingFiles';
import { deviceBackButton } from './deviceBackButton';
import { deviceBrowserAuthorizer } from './deviceBrowserAuthorizer';
import { deviceBundledAssets } from './deviceBundledAssets';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileSystem } from './deviceFileSystem';
import { deviceHttpTransport } from './deviceHttpTransport';
import { deviceImagePicker } from './deviceImagePicker';
import { DevicePdfView } from './DevicePdfView';
import { devicePrinter } from './devicePrinter';
import { deviceSecureStore } from './deviceSecureStore';
import { deviceMailer, deviceSystemShare } from './deviceSharing';
import { deviceSystemActions } from './deviceSystemActions';
import { createForegroundStatus, createOnlineStatus } from './deviceSystemFlags';
import { deviceViewCapture } from './deviceViewCapture';
import { watchIosIncomingFiles } from './iosExternalFiles';
import { openDeviceDatabase } from './openDeviceDatabase';
import { readDeviceInfo } from './readDeviceInfo';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Subscribes to system events for the life of the JavaScript runtime, so the entry point calls it once. */
export function createDeviceServices(): AppServices {
  const buildConfig = readBuildConfig(Platform.OS === 'ios' ? 'ios' : 'android');
  const foregroundStatus = createForegroundStatus();
  return {
    openDatabase: openDeviceDatabase,
    fileSystem: deviceFileSystem,
    bundledAssets: deviceBundledAssets,

    documentPicker: deviceDocumentPicker,
    incomingFiles: bufferIncomingFiles(Platform.OS === 'ios' ? watchIosIncomingFiles : watchAndroidIncomingFiles),
    imagePicker: deviceImagePicker,

    systemShare: deviceSystemShare,
    mailer: deviceMailer,
    printer: devicePrinter,
    supportAddress: buildConfig.supportAddress,
    cloudProviders: createCloudProviders(
      { transport: deviceHttpTransport, authorizer: deviceBrowserAuthorizer, secureStore: deviceSecureStore },
      buildConfig,
    ),

    deviceInfo: readDeviceInfo(),
    systemActions: deviceSystemActions,
    backButton: deviceBackButton,
    onlineStatus: createOnlineStatus(),
    foregroundStatus,
    yieldToEventLoop,

    ...createDeviceRasterizer({ fileSystem: deviceFileSystem, foregroundStatus }),
    viewCapture: deviceViewCapture,
    PdfView: DevicePdfView,
    SafeAreaProvider,
  };
}
