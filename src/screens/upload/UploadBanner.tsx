import { useNavigation } from '@react-navigation/native';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadSummary } from '../../store/upload/uploadSummary';
import { Banner } from '../components/Banner';
import type { IconComponent } from '../components/Icon';
import type { RootNavigation } from '../navigation/routes';
import type { Tone } from '../theme/colors';
import { useUploadSummary } from './useUploadState';

const APPEARANCES: Record<UploadSummary['status'], { tone: Tone; icon: IconComponent }> = {
  failed: { tone: 'error', icon: CloudAlertIcon },
  offline: { tone: 'warning', icon: CloudOffIcon },
  pending: { tone: 'primary', icon: CloudUploadIcon },
};

/** Tells Files about failed and pending uploads. */
export function UploadBanner(): ReactElement | null {
  const { t } = useTranslation('upload');
  const navigation = useNavigation<RootNavigation>();
  const summary = useUploadSummary();
  if (summary === undefined) return null;
  return (
    <Banner
      {...APPEARANCES[summary.status]}
      message={t(`summary.${summary.status}`, { count: summary.count })}
      action={{ label: t('summary.view'), onPress: () => navigation.navigate('Uploads') }}
    />
  );
}
