import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BACKGROUNDS,
  COLOR_MODES,
  MAX_MARGIN_MM,
  ORIENTATIONS,
  PAPERS,
  type ConvertSettings,
} from '../../utils/pdf/convertSettings';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { SliderRow } from '../components/SliderRow';
import { SwitchRow } from '../components/SwitchRow';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { ChoiceRow } from './ChoiceRow';

interface OutputSettingsCardsProps {
  settings: ConvertSettings;
  marginErrorText?: string;
  onChange(changes: Partial<ConvertSettings>): void;
}

/** Every convert setting except the pages. */
export function OutputSettingsCards({ settings, marginErrorText, onChange }: OutputSettingsCardsProps): ReactElement {
  const { t } = useTranslation('convert');
  const { isNarrow } = useScreenLayout();
  const fitsDrawing = settings.paper === 'fit';
  useAnnouncement(marginErrorText);
  return (
    <>
      <Card>
        <ChoiceRow
          label={t('paper.label')}
          hidesLabel
          values={PAPERS}
          selectedValue={settings.paper}
          getValueLabel={paper => t(paper === 'fit' && isNarrow ? 'paper.fitShort' : `paper.${paper}`)}
          onChange={paper => onChange({ paper })}
        />
        <ChoiceRow
          label={t('orientation.label')}
          values={ORIENTATIONS}
          selectedValue={fitsDrawing ? 'auto' : settings.orientation}
          getValueLabel={orientation => t(`orientation.${orientation}`)}
          disabled={fitsDrawing}
          onChange={orientation => onChange({ orientation })}
        />
        <View>
          <SliderRow
            label={t('margins.label')}
            value={settings.marginMm}
            valueText={t('margins.value', { marginMm: settings.marginMm })}
            minimumValue={0}
            maximumValue={MAX_MARGIN_MM}
            step={1}
            onValueChange={marginMm => onChange({ marginMm })}
          />
          {marginErrorText !== undefined && (
            <AppText role="alert" variant="caption" color="error" style={styles.marginError}>
              {marginErrorText}
            </AppText>
          )}
        </View>
      </Card>
      <Card>
        <ChoiceRow
          label={t('colorMode.label')}
          values={COLOR_MODES}
          selectedValue={settings.colorMode}
          getValueLabel={colorMode => t(`colorMode.${colorMode}`)}
          onChange={colorMode => onChange({ colorMode })}
        />
        <ChoiceRow
          label={t('background.label')}
          values={BACKGROUNDS}
          selectedValue={settings.background}
          getValueLabel={background => t(`background.${background}`)}
          onChange={background => onChange({ background })}
        />
        <SwitchRow title={t('bookmarks')} value={settings.bookmarks} onChange={bookmarks => onChange({ bookmarks })} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  marginError: { paddingHorizontal: 14, paddingBottom: 12 },
});
