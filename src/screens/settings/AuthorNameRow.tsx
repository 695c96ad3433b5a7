import UserIcon from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AUTHOR_NAME_PREFERENCE } from '../../store/settings/annotationDefaults';
import { MAX_NAME_LENGTH, sanitizeName } from '../../utils/names/itemName';
import { Icon } from '../components/Icon';
import { NavigationRow } from '../components/NavigationRow';
import { TextPromptDialog } from '../components/TextPromptDialog';
import { useAppStore } from '../hooks/useAppStore';
import { usePreference } from '../hooks/usePreference';

export function AuthorNameRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { preferences } = useAppStore();
  const [authorName] = usePreference(AUTHOR_NAME_PREFERENCE);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = t('authorName.title');
  return (
    <>
      <NavigationRow
        title={title}
        leading={<Icon icon={UserIcon} color="onSurfaceVariant" />}
        value={authorName || t('authorName.notSet')}
        onPress={() => setIsDialogOpen(true)}
      />
      <TextPromptDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        title={title}
        message={t('authorName.explanation')}
        initialText={authorName}
        submitLabel={t('common:save')}
        fieldProps={{
          label: title,
          placeholder: t('authorName.placeholder'),
          autoCapitalize: 'words',
          autoComplete: 'name',
          maxLength: MAX_NAME_LENGTH,
        }}
        onSubmit={text => preferences.setValue(AUTHOR_NAME_PREFERENCE, sanitizeName(text))}
        describeError={() => t('common:settingNotSaved')}
      />
    </>
  );
}
