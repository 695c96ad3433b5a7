import { EMPTY_CONTENT } from '../../utils/annotations/Annotation';
import { ANNOTATION_COLORS } from '../../utils/annotations/annotationColors';
import { MAX_STAMP_LABEL_LENGTH } from '../../utils/annotations/annotationLimits';
import type { ArtworkSource } from '../../utils/annotations/artwork';
import type { Preference } from '../preferences/PreferenceStore';
import { AUTHOR_NAME_PREFERENCE } from '../settings/annotationDefaults';
import type { StoreContext } from '../StoreContext';
import { getToolStyle } from './toolStyles';

const MAX_RECENT_LABEL_COUNT = 3;

export const STANDARD_STAMPS = [
  { name: 'approved', color: ANNOTATION_COLORS.green },
  { name: 'rejected', color: ANNOTATION_COLORS.red },
  { name: 'draft', color: ANNOTATION_COLORS.black },
  { name: 'reviewed', color: ANNOTATION_COLORS.blue },
  { name: 'question', color: ANNOTATION_COLORS.purple },
] as const;

/** The labels of the last custom stamps, the most recent first. */
export const RECENT_STAMP_LABELS_PREFERENCE: Preference<string[]> = { key: 'recentStampLabels', defaultValue: [] };

export interface StampChoice {
  label: string;
  /** A custom stamp has none, and takes the stamp tool's color. */
  color?: string;
}

/** Throws `RangeError` when `text` is blank. */
export function parseStampLabel(text: string): string {
  const label = Array.from(text.replace(/\s+/g, ' ').trim()).slice(0, MAX_STAMP_LABEL_LENGTH).join('');
  if (label === '') throw new RangeError(`text ${JSON.stringify(text)} is blank`);
  return label;
}

export function addRecentLabel(recentLabels: string[], label: string): string[] {
  return [label, ...recentLabels.filter(recentLabel => recentLabel !== label)].slice(0, MAX_RECENT_LABEL_COUNT);
}

/** Returns the stamp as it would be placed now, with today's date and the user's name. */
export function createStampSource({ preferences, services }: StoreContext, choice: StampChoice): ArtworkSource {
  const date = new Date().toLocaleDateString(services.deviceInfo.localeTag, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const authorName = preferences.getValue(AUTHOR_NAME_PREFERENCE);
  return {
    ...EMPTY_CONTENT,
    type: 'stamp',
    color: choice.color ?? getToolStyle(preferences, 'stamp').color,
    stampLabel: choice.label,
    stampCaption: authorName === '' ? date : `${authorName} · ${date}`,
  };
}
