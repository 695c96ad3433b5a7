export const ANNOTATION_COLORS = {
  red: '#E5322D',
  orange: '#F57C00',
  yellow: '#FFD60A',
  green: '#1A7F45',
  blue: '#1667D9',
  purple: '#7B3FE4',
  black: '#121D22',
  white: '#FFFFFF',
};

export type AnnotationColorName = keyof typeof ANNOTATION_COLORS;
