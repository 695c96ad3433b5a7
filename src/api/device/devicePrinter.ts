// The library's types declare named exports, but it has only a default export.
import RNPrint from 'react-native-print';
import { resolveAbsolutePath } from './devicePaths';
import type { Printer } from './OutgoingFile';

export const devicePrinter: Printer = {
  async printPdf(path, { jobName, isLandscape }) {
    // On Android, the library passes a file:// URI to its HTTP client.
    await RNPrint.print({ filePath: resolveAbsolutePath(path), jobName, isLandscape });
  },
};
