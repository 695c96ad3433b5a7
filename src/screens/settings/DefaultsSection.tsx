import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/Card';
import { SectionLabel } from '../components/SectionLabel';
import { ConvertSettingsRow } from '../convert/ConvertSettingsRow';
import { AnnotationColorRow } from './AnnotationColorRow';
import { AppearanceRow } from './AppearanceRow';
import { AuthorNameRow } from './AuthorNameRow';

export function DefaultsSection(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionLabel>{t('defaults')}</SectionLabel>
      <Card>
        <ConvertSettingsRow />
        <AnnotationColorRow />
        <AuthorNameRow />
        <AppearanceRow />
      </Card>
    </>
  );
}
