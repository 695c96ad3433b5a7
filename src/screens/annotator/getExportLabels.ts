import type { NotesLabels } from '../../utils/annotations/export/addNotesPages';
import { i18n } from '../locales/i18n';

export function getExportLabels(): NotesLabels {
  return {
    title: i18n.t('annotator:notesPageTitle'),
    formatPageNumber: pageNumber => i18n.t('viewer:pages.page', { pageNumber }),
  };
}
