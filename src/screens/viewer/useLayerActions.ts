import { useTranslation } from 'react-i18next';
import type { DiagramPage } from '../../store/database/pageRepository';
import type { LayerOverrides } from '../../store/database/viewStateRepository';
import { getVisibleLayerIds, resetVisibleLayers, setVisibleLayerIds } from '../../store/viewState/layerVisibility';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from '../hooks/useAppStore';

interface LayerActions {
  setLayerVisibility(page: DiagramPage, layerIds: readonly number[], isVisible: boolean): void;
  resetLayers(page: DiagramPage): void;
}

/** Switches layers, and tells the user when the change cannot be saved. */
export function useLayerActions(layerOverrides: LayerOverrides): LayerActions {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useShowToast();
  const showError = (): void => showToast(t('settingNotSaved'));
  return {
    setLayerVisibility(page, layerIds, isVisible): void {
      const otherLayerIds = getVisibleLayerIds(page, layerOverrides).filter(layerId => !layerIds.includes(layerId));
      const visibleLayerIds = isVisible ? [...otherLayerIds, ...new Set(layerIds)] : otherLayerIds;
      setVisibleLayerIds(store, page, visibleLayerIds).catch(showError);
    },
    resetLayers(page): void {
      resetVisibleLayers(store, page).catch(showError);
    },
  };
}
