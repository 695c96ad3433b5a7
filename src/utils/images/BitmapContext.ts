import type { TimeSlicer } from '../tasks/TimeSlicer';
import type { ImageProcessor } from './ImageProcessor';

export interface BitmapContext {
  imageProcessor: ImageProcessor;
  timeSlicer: TimeSlicer;
}
