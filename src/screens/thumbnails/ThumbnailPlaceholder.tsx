import FileIcon from 'lucide-react-native/icons/file';
import FileXIcon from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { canOpenDocument, type Document } from '../../store/database/documentRepository';
import { Icon } from '../components/Icon';

export function ThumbnailPlaceholder({ document, size }: { document: Document; size: number }): ReactElement {
  return <Icon icon={canOpenDocument(document) ? FileIcon : FileXIcon} color="outline" size={size} />;
}
