import type { ComponentType, PropsWithChildren } from 'react';
import type { ImageProcessor } from '../utils/images/ImageProcessor';
import type { StreamCompressor } from '../utils/pdf/StreamCompressor';
import type { CloudProvider, CloudProviderId } from './cloud/CloudProvider';
import type { BackButton } from './device/BackButton';
import type { DocumentPicker, IncomingFiles } from './device/ExternalFile';
import type { FileSystem } from './device/FileSystem';
import type { ImagePicker } from './device/ImagePicker';
import type { Mailer, Printer, SystemShare } from './device/OutgoingFile';
import type { PdfViewProps } from './device/PdfViewProps';
import type { SqlDatabase } from './device/SqlDatabase';
import type { BundledAssets, DeviceInfo, SystemActions, SystemFlag, ViewCapture } from './device/systemServices';
import type { PageRasterizer } from './rasterizer/PageRasterizer';

/** Everything outside the JavaScript runtime. The entry point builds it and passes it to `App`. */
export interface AppServices {
  openDatabase(): Promise<SqlDatabase>;
  fileSystem: FileSystem;
  bundledAssets: BundledAssets;

  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  imagePicker: ImagePicker;

  systemShare: SystemShare;
  mailer: Mailer;
  printer: Printer;
  /** The recipient of problem reports. */
  supportAddress: string | undefined;
  cloudProviders: Record<CloudProviderId, CloudProvider>;

  deviceInfo: DeviceInfo;
  systemActions: SystemActions;
  backButton: BackButton;
  onlineStatus: SystemFlag;
  foregroundStatus: SystemFlag;
  /** Lets touches and rendering run. It also resolves while the app is in the background. */
  yieldToEventLoop(): Promise<void>;

  pageRasterizer: PageRasterizer;
  imageProcessor: ImageProcessor;
  streamCompressor: StreamCompressor;
  /** The view behind `pageRasterizer`, `imageProcessor` and `streamCompressor`. `App` mounts it once. */
  RasterizerHost: ComponentType;
  viewCapture: ViewCapture;
  PdfView: ComponentType<PdfViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
