import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../components/TabHeader';
import { TextButton } from '../components/TextButton';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { Selection } from './useSelection';

interface SelectionHeaderProps {
  selection: Selection;
  /** Select all waits until every item has loaded. */
  isLoading: boolean;
}

export function SelectionHeader({ selection, isLoading }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { screenPadding } = useScreenLayout();
  return (
    <>
      <TabHeader title={t('selection.count', { count: selection.items.length })}>
        <TextButton label={t('common:done')} onPress={selection.endSelection} />
      </TabHeader>
      <View style={[styles.bar, screenPadding]}>
        <TextButton
          label={t(selection.hasAllItems ? 'selection.deselectAll' : 'selection.selectAll')}
          disabled={isLoading}
          onPress={selection.toggleAllItems}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-start' },
});
