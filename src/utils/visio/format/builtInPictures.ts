export const GENERAL_NUMBER_PICTURE = '0.####';

/** By `VisFieldFormats` value. The East Asian era and numeral formats are written as Gregorian dates in digits. */
const PICTURES_BY_CODE: Partial<Record<number, string>> = {
  0: GENERAL_NUMBER_PICTURE,
  1: '0.#### u',
  2: '0',
  3: '0 u',
  4: '0.0',
  5: '0.0 u',
  6: '0.00',
  7: '0.00 u',
  8: '0.000',
  9: '0.000 u',
  10: '<,FEET/INCH>0.000 u',
  11: '<,rad>0.#### u',
  12: '<,deg>0.# u',
  13: '<,FEET/INCH># #/# u',
  14: '<,FEET/INCH># #/## u',
  15: '0 #/#',
  16: '0 #/# u',
  17: '0 #/##',
  18: '0 #/## u',
  20: 'ddddd',
  21: 'dddddd',
  22: 'M/d/yy',
  23: 'MM/dd/yy',
  24: 'MMM d, yyyy',
  25: 'MMMM d, yyyy',
  26: 'd/M/yy',
  27: 'dd/MM/yy',
  28: 'd MMM, yyyy',
  29: 'd MMMM, yyyy',
  30: 'T',
  31: 'h:mm',
  32: 'hh:mm',
  33: 'H:mm',
  34: 'HH:mm',
  35: 'h:mm tt',
  36: 'hh:mm tt',
  37: '@',
  38: '@-',
  39: '@+',
  44: 'yyyy/M/d',
  45: 'yy/MM/dd',
  ...createEntries([46, 66, 67, 68, 70, 72, 80, 81], 'tt h:mm'),
  ...createEntries([50, 51, 53, 56, 57, 59, 76, 77], 'yyyy年M月d日'),
  ...createEntries([52, 54, 55, 58, 78, 79], 'yyyy年M月d日 dddd'),
  ...createEntries([60, 61], 'yyyy년 M월 d일 dddd'),
  ...createEntries([62, 63], 'yyyy년 M월 d일'),
  64: 'yyyy-M-d',
  65: 'yy-MM-dd',
  ...createEntries([69, 71, 73], 'H:mm'),
  74: 'h:mm tt',
  75: 'hh:mm tt',
  200: 'ddddd',
  201: 'dddddd',
  202: 'MMMM d, yyyy',
  203: 'M/d/yy',
  204: 'yyyy-MM-dd',
  205: 'd-MMM-yy',
  206: 'M.d.yyyy',
  207: 'MMM. d, yy',
  208: 'd MMMM yyyy',
  209: 'MMMM yy',
  210: 'MMM-yy',
  211: 'ddddd h:mm tt',
  212: 'ddddd h:mm:ss tt',
  213: 'h:mm tt',
  214: 'h:mm:ss tt',
  215: 'HH:mm',
  216: 'HH:mm:ss',
  ...createEntries([217, 218, 219, 220, 221], 'dddddd'),
};

function createEntries(codes: readonly number[], picture: string): Record<number, string> {
  return Object.fromEntries(codes.map(code => [code, picture]));
}

/** Replaces `esc(N)` and `{<N>}` with built-in picture N, and removes the braces around an Office date picture. */
export function expandPicture(picture: string): string {
  return picture
    .replace(
      /esc\((\d+)\)|\{<(\d+)>\}/g,
      (_match, code?: string, officeCode?: string) => PICTURES_BY_CODE[Number(code ?? officeCode)] ?? '',
    )
    .replace(/\{\{|\}\}/g, '');
}
