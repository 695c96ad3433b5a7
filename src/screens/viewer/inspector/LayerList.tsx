import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { getPageSourceQuery } from '../../../store/pages/contentQueries';
import { getVisibleLayerIds } from '../../../store/viewState/layerVisibility';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { TextButton } from '../../components/TextButton';
import { useAppStore } from '../../hooks/useAppStore';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { PROGRESS_DELAY_MS } from '../../theme/tokens';
import { useLayerActions } from '../useLayerActions';
import type { ViewedDiagram } from '../ViewedDiagram';
import { InspectorHeader } from './InspectorHeader';

interface LayerListProps {
  diagram: ViewedDiagram;
  pageIndex: number;
  onClose(): void;
}

export function LayerList({ diagram, pageIndex, onClose }: LayerListProps): ReactElement {
  const { document, pages, layerOverrides } = diagram;
  const page = pages[pageIndex];
  const { t } = useTranslation('inspect');
  const { setLayerVisibility, resetLayers } = useLayerActions();
  const { isFetching } = useQuery(getPageSourceQuery(useAppStore(), document, pageIndex));
  const isDrawing = useDelayedFlag(isFetching, PROGRESS_DELAY_MS);
  const visibleLayerIds = getVisibleLayerIds(page, layerOverrides);
  return (
    <View style={styles.list}>
      <InspectorHeader title={t('layers.title')} subtitle={page.name} closeLabel={t('layers.close')} onClose={onClose}>
        {isDrawing && <ActivityIndicator size={18} aria-label={t('layers.loading')} />}
        {layerOverrides.has(pageIndex) && (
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
