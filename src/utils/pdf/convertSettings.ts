export const PAPERS = ['fit', 'a4', 'letter', 'a3', 'tabloid'] as const;
export const ORIENTATIONS = ['auto', 'portrait', 'landscape'] as const;
export const BACKGROUNDS = ['white', 'asDrawn'] as const;
export const COLOR_MODES = ['color', 'grayscale'] as const;
export const MAX_MARGIN_MM = 50;

export interface ConvertSettings {
  /** `all`, `current`, or a custom range such as `1-3,5`. */
  pageRange: string;
  paper: (typeof PAPERS)[number];
  orientation: (typeof ORIENTATIONS)[number];
  marginMm: number;
  bookmarks: boolean;
  background: (typeof BACKGROUNDS)[number];
  colorMode: (typeof COLOR_MODES)[number];
}

export const DEFAULT_CONVERT_SETTINGS: ConvertSettings = {
  pageRange: 'all',
  paper: 'fit',
  orientation: 'auto',
  marginMm: 0,
  bookmarks: true,
  background: 'asDrawn',
  colorMode: 'color',
};
