import type { StyleProp, ViewStyle } from 'react-native';

/** The system's read-only PDF view, with its own scrolling and zoom. */
export interface PdfViewProps {
  /** From `FileSystem.getFileUri`. */
  uri: string;
  password?: string;
  style?: StyleProp<ViewStyle>;
  onLoad?(pageCount: number): void;
  onPageChange?(pageIndex: number): void;
  /** `passwordRequired` also reports a wrong password. */
  onError(reason: 'passwordRequired' | 'damaged'): void;
}
