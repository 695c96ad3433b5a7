export const LIGHT_COLORS = {
  background: '#F5F7F8',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EEF0',
  /** The selected segment of a control on `surfaceVariant`. */
  surfaceRaised: '#FFFFFF',
  canvas: '#E2E7EA',
  outline: '#7C8B94',
  outlineVariant: '#DFE5E8',
  onSurface: '#121D22',
  onSurfaceVariant: '#566670',
  primary: '#0A6B74',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF0F1',
  error: '#C22B26',
  onError: '#FFFFFF',
  errorContainer: '#FCEAE9',
  warning: '#7A4E00',
  warningContainer: '#FFF3D6',
  success: '#1A7F45',
  blue: '#1D55B0',
  blueContainer: '#E3ECFB',
  purple: '#6437B5',
  purpleContainer: '#EEE7FA',
  /** Labels and toasts that float over a page. */
  overlay: '#2B363B',
  onOverlay: '#FFFFFF',
  backdrop: 'rgba(9, 13, 15, 0.5)',
  /** Pages stay white in dark mode. */
  page: '#FFFFFF',
  controlThumb: '#FFFFFF',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#0E1417',
  surface: '#182126',
  surfaceVariant: '#232E34',
  surfaceRaised: '#3A4951',
  canvas: '#090D0F',
  outline: '#71828B',
  outlineVariant: '#2A363D',
  onSurface: '#EAF0F2',
  onSurfaceVariant: '#9AABB4',
  primary: '#63CFD6',
  onPrimary: '#04292D',
  primaryContainer: '#143A3F',
  error: '#FF8F88',
  onError: '#3B0A08',
  errorContainer: '#43201F',
  warning: '#F5C869',
  warningContainer: '#3A2E12',
  success: '#6FD49A',
  blue: '#9DBEFA',
  blueContainer: '#1A2C4B',
  purple: '#C7AEF7',
  purpleContainer: '#2F2349',
  overlay: '#2B363B',
  onOverlay: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  page: '#FFFFFF',
  controlThumb: '#FFFFFF',
};

/** A color that has a matching container color, for badges and icon tiles. */
export type Tone = 'primary' | 'error' | 'warning' | 'blue' | 'purple';
