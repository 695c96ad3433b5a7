import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Preference } from '../../store/preferences/PreferenceStore';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from './useAppStore';

/** Like `useState`, for a stored preference. The user is told when a change cannot be saved. */
export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
  const { t } = useTranslation();
  const { preferences } = useAppStore();
  const showToast = useShowToast();
  const value = useStore(preferences.state, () => preferences.getValue(preference));
  const setValue = useCallback(
    (nextValue: Value) => {
      preferences.setValue(preference, nextValue).catch(() => showToast(t('settingNotSaved')));
    },
    [preferences, preference, showToast, t],
  );
  return [value, setValue];
}
