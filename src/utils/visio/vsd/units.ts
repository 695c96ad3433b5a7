/** The [MS-VSDX] name of each member of Visio's VisUnitCodes enumeration. Plain numbers have none. */
export const UNIT_NAMES_BY_CODE: Record<number, string | undefined> = {
  33: 'PER',
  36: 'AC',
  37: 'HA',
  40: 'DATE',
  42: 'DE',
  43: 'EW',
  44: 'ED',
  45: 'EH',
  46: 'EM',
  47: 'ES',
  48: 'DT',
  49: 'P_PT',
  50: 'PT',
  51: 'P',
  52: 'C_D',
  53: 'D',
  54: 'C',
  63: 'DP',
  64: 'DL',
  65: 'IN',
  66: 'FT',
  67: 'F_I',
  68: 'MI',
  69: 'CM',
  70: 'MM',
  71: 'M',
  72: 'KM',
  73: 'IN_F',
  74: 'MI_F',
  75: 'YD',
  76: 'NM',
  80: 'DA',
  81: 'DEG',
  82: 'AD',
  83: 'RAD',
  84: 'AM',
  85: 'AS',
};

const FIRST_UNIT_CODE = 32;
const LAST_UNIT_CODE = 85;

/** In cells and formulas, such a code is followed by a float64. */
export function isUnitCode(code: number): boolean {
  return code >= FIRST_UNIT_CODE && code <= LAST_UNIT_CODE;
}
