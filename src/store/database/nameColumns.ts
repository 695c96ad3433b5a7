import { getNameKey, getSortKey } from '../../utils/names/itemName';
import { normalizeSearchText } from '../../utils/search/normalizeSearchText';

/** Returns the fields of a folder or document row that are derived from `name`, and none when it is undefined. */
export function deriveNameFields(name: string | undefined): Record<string, string> {
  if (name === undefined) return {};
  return { nameKey: getNameKey(name), sortKey: getSortKey(name), searchName: normalizeSearchText(name) };
}
