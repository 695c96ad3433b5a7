// React Native's codegen reads this file. It requires the `Native` prefix and the interface name `Spec`.
import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface ContentDescription {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
}

export interface Spec extends TurboModule {
  /** Removes the files that other apps sent from the native queue, and returns them. */
  takeIncomingFiles(): Promise<ContentDescription[]>;
  /** Fires when the queue grows, from the first `takeIncomingFiles` on. */
  readonly onFilesReceived: CodegenTypes.EventEmitter<void>;
  /**
   * Copies a `content:` URI of another app, and rejects any other URI. Returns false, and leaves a partial file, as
   * soon as the contents exceed `maxBytes`.
   */
  copyFile(uri: string, destinationPath: string, maxBytes: number): Promise<boolean>;
}

/** Throws on iOS, where the module does not exist. */
export function getExternalFilesModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('ExternalFilesAndroid');
}
