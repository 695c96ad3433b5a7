import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';
import { getPageSelection, type PageSelection } from '../../store/convert/rememberedSettings';
import type { PageRangeErrorReason } from '../../utils/pdf/pageRange';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { TextField } from '../components/TextField';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { ChoiceRow } from './ChoiceRow';

const PAGE_SELECTIONS: PageSelection[] = ['all', 'current', 'custom'];
/** "1-" is invalid on the way to "1-3". */
const ERROR_DELAY_MS = 700;
// The number pads of iOS and of some Android keyboards lack the comma or the hyphen. Android has no punctuation pad,
// and its password keyboard is the one that shows digits and punctuation without suggestions.
const RANGE_KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

interface PageRangeCardProps {
  pageRange: string;
  pageCount: number;
  errorReason: PageRangeErrorReason | undefined;
  onChange(pageRange: string): void;
}

export function PageRangeCard({ pageRange, pageCount, errorReason, onChange }: PageRangeCardProps): ReactElement {
  const { t } = useTranslation('convert');
  const [selection, setSelection] = useState(getPageSelection(pageRange));
  const [customRange, setCustomRange] = useState(selection === 'custom' ? pageRange : '');
  const errorText =
    errorReason && errorReason !== 'empty' ? t(`pages.errors.${errorReason}`, { count: pageCount }) : undefined;
  const showsError = useDelayedFlag(errorText !== undefined, ERROR_DELAY_MS);

  function changeSelection(nextSelection: PageSelection): void {
    setSelection(nextSelection);
    onChange(nextSelection === 'custom' ? customRange : nextSelection);
  }

  function changeCustomRange(text: string): void {
    setCustomRange(text);
    onChange(text);
  }

  return (
    <Card>
      <View>
        <ChoiceRow
          label={t('pages.label')}
          values={PAGE_SELECTIONS}
          selectedValue={selection}
          getValueLabel={value => t(`pages.${value}`)}
          onChange={changeSelection}
        />
        {selection === 'custom' && (
          <TextField
            label={t('pages.rangeLabel')}
            placeholder={t('pages.rangePlaceholder')}
            value={customRange}
            onChangeText={changeCustomRange}
            errorText={showsError ? errorText : undefined}
            autoFocus={customRange === ''}
            autoCorrect={false}
            autoComplete="off"
            disableFullscreenUI
            keyboardType={RANGE_KEYBOARD_TYPE}
            returnKeyType="done"
            trailing={
              <AppText variant="caption" color="onSurfaceVariant">
                {t('pages.rangeSuffix', { count: pageCount })}
              </AppText>
            }
            style={styles.field}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: 6, marginBottom: 6 },
});
