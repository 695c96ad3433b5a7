import { RECENT_STAMP_LABELS_PREFERENCE } from '../../../src/store/annotations/stamps';
import { CONVERT_SETTINGS_PREFERENCE } from '../../../src/store/convert/rememberedSettings';
import { LIST_LAYOUT_PREFERENCE, SORT_ORDER_PREFERENCE } from '../../../src/store/files/listPreferences';
import { APPEARANCE_PREFERENCE } from '../../../src/store/preferences/appearance';
import { ANNOTATION_COLOR_PREFERENCE, AUTHOR_NAME_PREFERENCE } from '../../../src/store/settings/annotationDefaults';
import { SHARE_FORMAT_PREFERENCE } from '../../../src/store/share/exportPlan';
import { UPLOAD_PROVIDER_PREFERENCE } from '../../../src/store/upload/cloudAccounts';
import { REMOTE_FOLDER_PREFERENCE } from '../../../src/store/upload/remoteFolder';
import { ANNOTATION_COLORS } from '../../../src/utils/annotations/annotationColors';
import { DEFAULT_CONVERT_SETTINGS } from '../../../src/utils/pdf/convertSettings';

/** Every preference but the tool styles, with the value that it has in the stored data. */
export const CHANGED_PREFERENCES = [
  [APPEARANCE_PREFERENCE, 'dark'],
  [SORT_ORDER_PREFERENCE, 'name'],
  [LIST_LAYOUT_PREFERENCE, 'grid'],
  [
    CONVERT_SETTINGS_PREFERENCE,
    {
      documentId: 'diagram-id',
      settings: { ...DEFAULT_CONVERT_SETTINGS, pageRange: '1,3', paper: 'a3', marginMm: 10 },
    },
  ],
  [ANNOTATION_COLOR_PREFERENCE, ANNOTATION_COLORS.blue],
  [AUTHOR_NAME_PREFERENCE, 'Site engineer'],
  [RECENT_STAMP_LABELS_PREFERENCE, ['AS BUILT']],
  [SHARE_FORMAT_PREFERENCE, 'original'],
  [UPLOAD_PROVIDER_PREFERENCE, 'gdrive'],
  [REMOTE_FOLDER_PREFERENCE, '/Site A'],
];
