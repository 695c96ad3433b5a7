import { errorCodes, isErrorWithCode, pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { createAndroidExternalFile } from './androidExternalFiles';
import type { DocumentPicker, ExternalFile } from './ExternalFile';
import { createIosExternalFile } from './iosExternalFiles';

export const deviceDocumentPicker: DocumentPicker = {
  async pickFiles() {
    try {
      // There is no `type` filter, because file providers disable the types that they do not know.
      const documents = await pick({ mode: 'import', allowMultiSelection: true });
      return await Promise.all(documents.map(createExternalFile));
    } catch (error) {
      // IN_PROGRESS answers a second tap while the picker opens. The first call receives the selection.
      const emptyResultCodes: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
      if (isErrorWithCode(error) && emptyResultCodes.includes(error.code)) return [];
      throw error;
    }
  },
};

async function createExternalFile({ uri, name, size }: DocumentPickerResponse): Promise<ExternalFile> {
  return Platform.OS === 'ios' ? createIosExternalFile(uri) : createAndroidExternalFile({ uri, name, sizeBytes: size });
}
