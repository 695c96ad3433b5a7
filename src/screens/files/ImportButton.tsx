import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../components/Button';
import { useShowToast } from '../components/ToastProvider';
import { useServices } from '../hooks/useServices';
import { useStartImport } from '../import/useStartImport';

interface ImportButtonProps {
  folderId: string | null;
  style?: StyleProp<ViewStyle>;
}

export function ImportButton({ folderId, style }: ImportButtonProps): ReactElement {
  const { t } = useTranslation('files');
  const { documentPicker } = useServices();
  const startImport = useStartImport();
  const showToast = useShowToast();

  async function pickFiles(): Promise<void> {
    try {
      startImport(await documentPicker.pickFiles(), { folderId });
    } catch {
      showToast(t('pickerFailed'));
    }
  }

  return <Button label={t('import')} icon={PlusIcon} onPress={pickFiles} style={style} />;
}
