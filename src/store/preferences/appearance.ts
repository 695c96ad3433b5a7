import type { Preference } from './PreferenceStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const APPEARANCE_PREFERENCE: Preference<Appearance> = { key: 'appearance', defaultValue: 'system' };
