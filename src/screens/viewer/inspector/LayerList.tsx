import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DiagramPage } from '../../../store/database/pageRepository';
import type { LayerOverrides } from '../../../store/database/viewStateRepository';
import { getVisibleLayerIds } from '../../../store/viewState/layerVisibility';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { TextButton } from '../../components/TextButton';
import { useLayerActions } from '../useLayerActions';
import { InspectorHeader } from './InspectorHeader';

interface LayerListProps {
  page: DiagramPage;
  layerOverrides: LayerOverrides;
  onClose(): void;
}

export function LayerList({ page, layerOverrides, onClose }: LayerListProps): ReactElement {
  const { t } = useTranslation('inspect');
  const { setLayerVisibility, resetLayers } = useLayerActions(layerOverrides);
  const visibleLayerIds = getVisibleLayerIds(page, layerOverrides);
  return (
    <View style={styles.list}>
      <InspectorHeader title={t('layers.title')} subtitle={page.name} closeLabel={t('layers.close')} onClose={onClose}>
        {layerOverrides.has(page.pageIndex) && (
          <TextButton label={t('layers.reset')} onPress={() => resetLayers(page)} style={styles.resetButton} />
        )}
      </InspectorHeader>
      {page.layers.length === 0 ? (
        <AppText color="onSurfaceVariant">
          {t(page.renderStatus === 'pending' ? 'layers.loading' : 'layers.none')}
        </AppText>
      ) : (
        <Card>
          {page.layers.map(({ id, name, isPrintable }) => (
            <SwitchRow
              key={id}
              title={name || t('layers.unnamed')}
              value={visibleLayerIds.includes(id)}
              onChange={isVisible => setLayerVisibility(page, [id], isVisible)}
            >
              {!isPrintable && (
                <AppText variant="caption" color="onSurfaceVariant">
                  {t('layers.notPrinted')}
                </AppText>
              )}
            </SwitchRow>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  resetButton: { paddingHorizontal: 8 },
});
