import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  CONVERT_SETTINGS_PREFERENCE,
  getInitialSettings,
  getPageSelection,
} from '../../store/convert/rememberedSettings';
import { DEFAULT_CONVERT_SETTINGS, type ConvertSettings } from '../../utils/pdf/convertSettings';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import { usePreference } from '../hooks/usePreference';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { createThemedStyles } from '../theme/appTheme';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import { ChoiceRow } from './ChoiceRow';
import { OutputSettingsCards } from './OutputSettingsCards';

/** Edits the stored values that the Convert screen starts with. */
export function ConvertSettingsScreen(): ReactElement {
  const { t } = useTranslation('convert');
  const styles = useStyles();
  const { insets, screenPadding } = useScreenLayout();
  const [remembered, setRemembered] = usePreference(CONVERT_SETTINGS_PREFERENCE);
  const settings = getInitialSettings(remembered);

  function changeSettings(changes: Partial<ConvertSettings>): void {
    setRemembered({ settings: { ...settings, ...changes } });
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('settings.title')}>
        <TextButton
          label={t('settings.reset')}
          onPress={() => changeSettings(DEFAULT_CONVERT_SETTINGS)}
          style={styles.resetButton}
        />
      </ScreenHeader>
      <ScrollView contentContainerStyle={[styles.form, screenPadding, { paddingBottom: insets.bottom + 16 }]}>
        <Card>
          <ChoiceRow
            label={t('pages.label')}
            values={['all', 'current']}
            selectedValue={getPageSelection(settings.pageRange)}
            getValueLabel={value => t(`pages.${value}`)}
            onChange={pageRange => changeSettings({ pageRange })}
          />
        </Card>
        <OutputSettingsCards settings={settings} onChange={changeSettings} />
        <AppText variant="caption" color="onSurfaceVariant" style={styles.explanation}>
          {t('settings.explanation')}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  form: { alignSelf: 'center', gap: 10, width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingTop: 16 },
  resetButton: { paddingHorizontal: 10 },
  explanation: { paddingHorizontal: 4 },
}));
