import { useNavigation } from '@react-navigation/native';
import FileOutputIcon from 'lucide-react-native/icons/file-output';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CONVERT_SETTINGS_PREFERENCE } from '../../store/convert/rememberedSettings';
import { Icon } from '../components/Icon';
import { NavigationRow } from '../components/NavigationRow';
import { usePreference } from '../hooks/usePreference';
import type { RootNavigation } from '../navigation/routes';

/** The row of Settings that opens `ConvertSettingsScreen`. */
export function ConvertSettingsRow(): ReactElement {
  const { t } = useTranslation('convert');
  const navigation = useNavigation<RootNavigation>();
  const [{ settings }] = usePreference(CONVERT_SETTINGS_PREFERENCE);
  const paper = t(settings.paper === 'fit' ? 'paper.fitShort' : `paper.${settings.paper}`);
  return (
    <NavigationRow
      title={t('settings.title')}
      leading={<Icon icon={FileOutputIcon} color="onSurfaceVariant" />}
      value={t(`settings.summary.${settings.colorMode}`, { paper })}
      onPress={() => navigation.navigate('ConvertSettings')}
    />
  );
}
