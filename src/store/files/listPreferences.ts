import type { Preference } from '../preferences/PreferenceStore';

export const SORT_ORDERS = ['date', 'name'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];
export type ListLayout = 'list' | 'grid';

export const SORT_ORDER_PREFERENCE: Preference<SortOrder> = { key: 'sortOrder', defaultValue: 'date' };

/** Null until the user chooses: a grid on tablets and a list on phones. */
export const LIST_LAYOUT_PREFERENCE: Preference<ListLayout | null> = { key: 'listLayout', defaultValue: null };
