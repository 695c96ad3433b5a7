import { GENERAL_NUMBER_PICTURE } from './builtInPictures';

/** The digit placeholders of a format picture: a fraction such as `# #/4`, or a decimal such as `#,##0.0#e+0`. */
export const DIGITS_PATTERN: RegExp = /(?:[#0,]+ +)?[#0]+\/[#\d]+|(?:[#0][#0,]*(?:\.[#0]*)?|\.[#0]+)(?:[Ee][+-][#0]+)?/;

/** The number of decimal digits that a double always holds. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_DENOMINATOR_DIGIT_COUNT = 3;
const GENERAL_SCIENTIFIC_PICTURE = '0.###E-0';

/** Formats `value` with `placeholders`, which must match `DIGITS_PATTERN`. */
export function formatDigits(value: number, placeholders: string): string {
  const text = formatMagnitude(Math.abs(value), placeholders);
  return value < 0 && /[1-9]/.test(text) ? `-${text}` : text;
}

/** Returns the number that `placeholders` display for `magnitude`. */
export function roundToPlaceholders(magnitude: number, placeholders: string): number {
  if (!placeholders.includes('/')) return roundDecimal(magnitude, getDecimalCount(placeholders));
  const denominator = findDenominator(magnitude, placeholders.split('/')[1]);
  return roundDecimal(magnitude * denominator, 0) / denominator;
}

function formatMagnitude(magnitude: number, placeholders: string): string {
  if (placeholders === GENERAL_NUMBER_PICTURE && magnitude > 0 && roundToPlaceholders(magnitude, placeholders) === 0) {
    return formatScientific(magnitude, GENERAL_SCIENTIFIC_PICTURE);
  }
  if (/e/i.test(placeholders)) return formatScientific(magnitude, placeholders);
  if (magnitude >= 10 ** SIGNIFICANT_DIGIT_COUNT) return formatScientific(magnitude, GENERAL_SCIENTIFIC_PICTURE);
  if (placeholders.includes('/')) return formatFraction(magnitude, placeholders);
  return formatDecimal(magnitude, placeholders);
}

function getDecimalCount(placeholders: string): number {
  return Math.min(/\.([#0]*)/.exec(placeholders)?.[1].length ?? 0, SIGNIFICANT_DIGIT_COUNT);
}

/** Rounds half up as in decimal arithmetic, where 1.005 is not below the half. */
function roundDecimal(magnitude: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(Number((magnitude * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT))) / scale;
}

function formatDecimal(magnitude: number, placeholders: string): string {
  const [integerPlaceholders, decimalPlaceholders = ''] = placeholders.split('.');
  const decimalCount = getDecimalCount(placeholders);
  const [integerDigits, decimalDigits = ''] = roundDecimal(magnitude, decimalCount).toFixed(decimalCount).split('.');
  const minimumIntegerCount = integerPlaceholders.replace(/^[#,]+|,/g, '').length;
  const integerText = integerDigits.replace(/^0/, '').padStart(minimumIntegerCount, '0');
  const decimalText = decimalDigits.replace(/0+$/, '').padEnd(decimalPlaceholders.lastIndexOf('0') + 1, '0');
  const groupedText = integerPlaceholders.includes(',') ? integerText.replace(/\B(?=(\d{3})+$)/g, ',') : integerText;
  return decimalText === '' ? groupedText || '0' : `${groupedText}.${decimalText}`;
}

function formatScientific(magnitude: number, placeholders: string): string {
  const [mantissaPlaceholders, letter, signMode, exponentPlaceholders] = placeholders.split(/([Ee])([+-])/);
  const integerCount = Math.max(1, mantissaPlaceholders.split('.')[0].length);
  const digitCount = Math.min(integerCount + getDecimalCount(mantissaPlaceholders), SIGNIFICANT_DIGIT_COUNT);
  const exponent =
    magnitude === 0 ? 0 : Number(magnitude.toExponential(digitCount - 1).split('e')[1]) - integerCount + 1;
  const sign = exponent >= 0 && signMode === '+' ? '+' : '';
  const mantissa = formatDecimal(magnitude / 10 ** exponent, mantissaPlaceholders);
  return `${mantissa}${letter}${sign}${formatDigits(exponent, exponentPlaceholders)}`;
}

function formatFraction(magnitude: number, placeholders: string): string {
  const [leadingPlaceholders, denominatorPlaceholders] = placeholders.split('/');
  const denominator = findDenominator(magnitude, denominatorPlaceholders);
  const numerator = roundDecimal(magnitude * denominator, 0);
  if (!leadingPlaceholders.includes(' ')) return `${numerator}/${denominator}`;
  const wholeNumber = Math.floor(numerator / denominator);
  if (numerator % denominator === 0) return String(wholeNumber);
  const fraction = `${numerator % denominator}/${denominator}`;
  return wholeNumber === 0 ? fraction : `${wholeNumber} ${fraction}`;
}

/** `4` is a fixed denominator, `#4` is at most quarters, reduced, and `##` is the best denominator of two digits. */
function findDenominator(magnitude: number, placeholders: string): number {
  const statedDenominator = Number(placeholders.replace(/#/g, '').slice(0, MAX_DENOMINATOR_DIGIT_COUNT + 1));
  if (/^[1-9]/.test(placeholders)) return statedDenominator;
  const maxDenominator = statedDenominator || 10 ** Math.min(placeholders.length, MAX_DENOMINATOR_DIGIT_COUNT) - 1;
  const target = statedDenominator ? roundDecimal(magnitude * statedDenominator, 0) / statedDenominator : magnitude;
  const getError = (denominator: number): number => Math.abs(Math.round(target * denominator) / denominator - target);
  let bestDenominator = 1;
  for (let denominator = 2; denominator <= maxDenominator; denominator++) {
    if (getError(denominator) < getError(bestDenominator)) bestDenominator = denominator;
  }
  return bestDenominator;
}
