import { useTranslation } from 'react-i18next';
import type { DiagramPage } from '../../store/database/pageRepository';
import { resetVisibleLayers, switchLayers } from '../../store/viewState/layerVisibility';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from '../hooks/useAppStore';

interface LayerActions {
  setLayerVisibility(page: DiagramPage, layerIds: readonly number[], isVisible: boolean): void;
  resetLayers(page: DiagramPage): void;
}

/** Switches layers, and tells the user when the change cannot be saved. */
export function useLayerActions(): LayerActions {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useShowToast();
  const showError = (): void => showToast(t('settingNotSaved'));
  return {
    setLayerVisibility(page, layerIds, isVisible): void {
      switchLayers(store, page, layerIds, isVisible).catch(showError);
    },
    resetLayers(page): void {
      resetVisibleLayers(store, page).catch(showError);
    },
  };
}
