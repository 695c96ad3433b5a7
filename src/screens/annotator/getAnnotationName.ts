import type { Annotation } from '../../utils/annotations/Annotation';
import { i18n } from '../locales/i18n';

export function getAnnotationName({ type, stampLabel }: Annotation): string {
  return stampLabel === null
    ? i18n.t(`annotator:tools.${type}`)
    : i18n.t('annotator:list.stampName', { label: stampLabel });
}
