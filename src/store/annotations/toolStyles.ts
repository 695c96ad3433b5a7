import type { AnnotationStyle, AnnotationType } from '../../utils/annotations/Annotation';
import { ANNOTATION_COLORS } from '../../utils/annotations/annotationColors';
import { getLegibleStrokeWidth, type StrokeWidthChoice } from '../../utils/annotations/initialGeometry';
import type { Preference, PreferenceStore } from '../preferences/PreferenceStore';
import { ANNOTATION_COLOR_PREFERENCE } from '../settings/annotationDefaults';

type ToolStyle = AnnotationStyle & StrokeWidthChoice;

type ToolStyles = Partial<Record<AnnotationType, Partial<ToolStyle>>>;

/** The reference zoom lies between those of an A4 page fitted to a phone and to a tablet. */
const DEFAULT_STYLE = { strokeWidth: 3, referenceScale: 0.9, opacity: 1 };

/** A tool without a color of its own has the default annotation color. */
const TOOL_STYLES_PREFERENCE: Preference<ToolStyles> = {
  key: 'toolStyles',
  defaultValue: {
    note: { color: ANNOTATION_COLORS.yellow },
    highlight: { color: ANNOTATION_COLORS.yellow, opacity: 0.7 },
  },
};

export function getToolStyle(preferences: PreferenceStore, type: AnnotationType): ToolStyle {
  const style = preferences.getValue(TOOL_STYLES_PREFERENCE)[type];
  return { ...DEFAULT_STYLE, ...style, color: style?.color ?? preferences.getValue(ANNOTATION_COLOR_PREFERENCE) };
}

/** Returns the style that a new annotation gets at a zoom of `scale` dp per point. */
export function resolveToolStyle(toolStyle: ToolStyle, scale: number): AnnotationStyle {
  return { color: toolStyle.color, opacity: toolStyle.opacity, strokeWidth: getLegibleStrokeWidth(toolStyle, scale) };
}

/** `scale` is the zoom at which the user made `changes`. */
export function updateToolStyle(
  preferences: PreferenceStore,
  type: AnnotationType,
  changes: Partial<AnnotationStyle>,
  scale: number,
): Promise<void> {
  const styles = preferences.getValue(TOOL_STYLES_PREFERENCE);
  const style = { ...styles[type], ...changes };
  if (changes.strokeWidth !== undefined) style.referenceScale = scale;
  return preferences.setValue(TOOL_STYLES_PREFERENCE, { ...styles, [type]: style });
}

function resetToolColors(preferences: PreferenceStore): Promise<void> {
  const entries = Object.entries(preferences.getValue(TOOL_STYLES_PREFERENCE)).map(([type, style]) => [
    type,
    type === 'highlight' ? style : { ...style, color: undefined },
  ]);
  return preferences.setValue(TOOL_STYLES_PREFERENCE, Object.fromEntries(entries));
}

/** Gives every tool but the highlighter the default color whenever that changes. Returns the unsubscribe function. */
export function subscribeToDefaultColor(preferences: PreferenceStore): () => void {
  const { key } = ANNOTATION_COLOR_PREFERENCE;
  return preferences.state.subscribe((values, previousValues) => {
    // A full disk also fails the write of the default color, which Settings reports.
    if (values[key] !== previousValues[key]) resetToolColors(preferences).catch(() => undefined);
  });
}
