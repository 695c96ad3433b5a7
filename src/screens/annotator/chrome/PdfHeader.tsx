import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../../store/database/documentRepository';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { OpenDocumentMenu } from '../../files/actions/OpenDocumentMenu';
import { useShareDocument } from '../../share/ShareRequestProvider';

interface PdfHeaderProps {
  document: Document;
  subtitle?: string | ReactElement;
  /** The actions before Share. */
  children?: ReactNode;
}

/** A phone has no room for a More button beside the annotator's actions, so the title opens the menu. */
export function PdfHeader({ document, subtitle, children }: PdfHeaderProps): ReactElement {
  const { t } = useTranslation();
  const shareDocument = useShareDocument();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <ScreenHeader title={document.name} subtitle={subtitle} onOpenTitleMenu={() => setIsMenuOpen(true)}>
        {children}
        <IconButton icon={ShareIcon} label={t('share')} onPress={() => shareDocument(document)} />
      </ScreenHeader>
      <OpenDocumentMenu document={document} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}
