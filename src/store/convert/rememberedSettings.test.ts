import { DEFAULT_CONVERT_SETTINGS } from '../../utils/pdf/convertSettings';
import { getInitialSettings } from './rememberedSettings';

it.each([
  ['1,3', 'site', '1,3'],
  ['1,3', 'other', 'all'],
  ['1,3', undefined, 'all'],
  ['current', 'other', 'current'],
])('offers the range "%s" of documentId site to documentId %s as "%s"', (pageRange, documentId, expectedRange) => {
  const settings = { ...DEFAULT_CONVERT_SETTINGS, paper: 'a3' as const, pageRange };

  expect(getInitialSettings({ settings, documentId: 'site' }, documentId)).toEqual({
    ...settings,
    pageRange: expectedRange,
  });
});
