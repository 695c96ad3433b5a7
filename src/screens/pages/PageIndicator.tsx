import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingPill } from './FloatingPill';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  /** Opens the page picker. It is not offered for a single page. */
  onPress(): void;
}

/** "Page n of m". The caller positions it. */
export function PageIndicator({ pageIndex, pageCount, onPress }: PageIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const label = t('pagePosition', { pageNumber: pageIndex + 1, pageCount });
  if (pageCount === 1) return <FloatingPill label={label} />;
  return <FloatingPill label={label} trailingIcon={ChevronUpIcon} onPress={onPress} />;
}
