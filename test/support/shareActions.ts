import { waitFor } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';
import { pressButton } from './userActions';

/** Returns the one file that the share sheet, the mail composer or the print dialog then receives. */
export async function pressButtonToSend({ systemShare: { sentFiles } }: TestServices, buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(sentFiles.length).toBe(1));
  return sentFiles[0];
}
