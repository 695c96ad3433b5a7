import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../../store/database/documentRepository';
import { IconButton } from '../../components/IconButton';
import { useShareDocument } from '../../share/ShareRequestProvider';

export function ShareButton({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const shareDocument = useShareDocument();
  return <IconButton icon={ShareIcon} label={t('share')} onPress={() => shareDocument(document)} />;
}
