import { ANNOTATION_COLORS } from '../../utils/annotations/annotationColors';
import type { Preference } from '../preferences/PreferenceStore';

/** `#RRGGBB`. */
export const ANNOTATION_COLOR_PREFERENCE: Preference<string> = {
  key: 'annotationColor',
  defaultValue: ANNOTATION_COLORS.red,
};

/** The author of exported annotations. Empty when the user has given none. */
export const AUTHOR_NAME_PREFERENCE: Preference<string> = { key: 'authorName', defaultValue: '' };
