import type { PreviewApp } from '../browser/PreviewApp';

/** Saves the current screen as `stateName`, in light and dark. */
export type CaptureState = (stateName: string) => Promise<void>;

/** A walk through the app from empty storage. Each file in `flows/` exports `flows`, a list of these. */
export interface ScreenshotFlow {
  name: string;
  /** A flow through main screens also runs on the small phone, in landscape and on the tablet. */
  isMainScreen?: boolean;
  run(app: PreviewApp, captureState: CaptureState): Promise<void>;
}
