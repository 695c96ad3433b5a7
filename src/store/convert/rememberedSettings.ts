import { DEFAULT_CONVERT_SETTINGS, type ConvertSettings } from '../../utils/pdf/convertSettings';
import type { Preference } from '../preferences/PreferenceStore';

export type PageSelection = 'all' | 'current' | 'custom';

export interface RememberedSettings {
  settings: ConvertSettings;
  /** The diagram that the settings were last used for. A custom range applies to no other. */
  documentId?: string;
}

export const CONVERT_SETTINGS_PREFERENCE: Preference<RememberedSettings> = {
  key: 'convertSettings',
  defaultValue: { settings: DEFAULT_CONVERT_SETTINGS },
};

export function getPageSelection(pageRange: string): PageSelection {
  return pageRange === 'all' || pageRange === 'current' ? pageRange : 'custom';
}

/** Returns the settings to offer for `documentId`, or for any diagram when it is omitted. */
export function getInitialSettings(remembered: RememberedSettings, documentId?: string): ConvertSettings {
  const { settings } = remembered;
  const keepsRange = getPageSelection(settings.pageRange) !== 'custom' || remembered.documentId === documentId;
  return keepsRange ? settings : { ...settings, pageRange: DEFAULT_CONVERT_SETTINGS.pageRange };
}
