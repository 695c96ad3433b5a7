import type { Cell } from '../model/shapeSheet';
import { expandPicture, GENERAL_NUMBER_PICTURE } from './builtInPictures';
import { getDateLocale } from './dateLocales';
import { formatDate, parseDate } from './formatDate';
import { DIGITS_PATTERN } from './formatDigits';
import { ELAPSED_TIME_PATTERN, formatDuration } from './formatDuration';
import { formatNumber } from './formatNumber';
import { findTokens, replaceTokens, splitSections } from './pictureTokens';
import { findDisplayUnit } from './units';

export interface FormatOptions {
  /** The `Type` cell of the field or shape data row. */
  type?: number;
  /** The `LangID` cell: a language tag or a Windows locale id. */
  languageId?: string | number;
  /** The unit of the page's drawing scale. Defaults to inches. */
  drawingUnit?: string;
}

const DATE_TYPE = 5;
const CURRENCY_TYPE = 7;

const TEXT_TOKEN_PATTERN = /@[+-]?/;
const DATE_TOKEN_PATTERN = /[dMyhHcCT]/;

/** `<,deg>` in a picture converts the value to another unit. */
const CONVERSION_PATTERN = /<[^,<>]*,([^<>]*)>/;

/** An amount of money is stored with its ISO 4217 code, as in `2.0000EUR`. */
const CURRENCY_VALUE_PATTERN = /^(-?\d+(?:\.\d+)?) ?([A-Z]{3})?$/;
/** The XML formats store an area or a volume in its display unit, as in `80FT^2`. */
const MULTIDIMENSIONAL_VALUE_PATTERN = /^(-?\d+(?:\.\d+)?)([A-Z_]+\^\d)$/;
const CURRENCY_SYMBOLS: Partial<Record<string, string>> = { USD: '$', EUR: '€', GBP: '£', JPY: '¥' };

/** Returns the text that Visio shows for a cell under a format picture. Numbers have US separators. */
export function formatValue(cell: Cell, picture: string | undefined, options: FormatOptions = {}): string {
  // Semicolons separate the sections for positive numbers, negative numbers, zero and strings.
  const [firstSection, negativeSection, zeroSection, stringSection] = splitSections(expandPicture(picture ?? ''));
  if (cell.unit === 'STR') return formatSection(cell, stringSection || firstSection, options);
  const number = Number(cell.value);
  if (number < 0 && negativeSection) return formatSection({ ...cell, value: -number }, negativeSection, options);
  return formatSection(cell, (number === 0 && zeroSection) || firstSection, options);
}

function formatSection(cell: Cell, picture: string, options: FormatOptions): string {
  if (!hasToken(picture, TEXT_TOKEN_PATTERN)) return formatByType(cell, picture, options);
  const text = formatByType(cell, '', options);
  return replaceTokens(picture, TEXT_TOKEN_PATTERN, token => {
    if (token === '@') return text;
    return token === '@+' ? text.toUpperCase() : text.toLowerCase();
  });
}

function hasToken(picture: string, tokenPattern: RegExp): boolean {
  return tokenPattern.test(picture) && findTokens(picture, tokenPattern).length > 0;
}

/** A picture that does not suit the value gives way to the general format of the value's type. */
function formatByType({ value, unit }: Cell, fullPicture: string, options: FormatOptions): string {
  if (unit === 'STR' || value === '') return String(value);
  if (unit === 'BOOL') return Number(value) === 0 ? 'FALSE' : 'TRUE';
  const picture = fullPicture.replace(CONVERSION_PATTERN, '');
  const isLiteral = picture.trim() !== '' && !hasToken(picture, /\S/);
  const numberPicture = isLiteral || hasToken(picture, DIGITS_PATTERN) ? picture : undefined;
  const targetUnit = CONVERSION_PATTERN.exec(fullPicture)?.[1] ?? unit;
  const isCurrency = unit === 'CY' || targetUnit === '$' || options.type === CURRENCY_TYPE;
  if (isCurrency) return formatCurrency(String(value), numberPicture);
  const isNumeric = Number.isFinite(Number(value));
  if (isNumeric && hasToken(picture, ELAPSED_TIME_PATTERN)) return formatDuration(Number(value), picture);
  const isDatePicture = !numberPicture && hasToken(picture, DATE_TOKEN_PATTERN);
  const date = unit === 'DATE' || options.type === DATE_TYPE || isDatePicture ? parseDate(value) : undefined;
  if (date) return formatDate(date, isDatePicture ? picture : 'c', getDateLocale(options.languageId));
  const measurementPicture = numberPicture ?? `${GENERAL_NUMBER_PICTURE} u`;
  if (!isNumeric) return formatMultidimensionalValue(String(value), measurementPicture);
  return formatNumber(Number(value), measurementPicture, findDisplayUnit(targetUnit, options.drawingUnit));
}

/** Returns any other `value` unchanged. */
function formatMultidimensionalValue(value: string, picture: string): string {
  const match = MULTIDIMENSIONAL_VALUE_PATTERN.exec(value);
  const unit = match && findDisplayUnit(match[2]);
  return match && unit ? formatNumber(Number(match[1]) * unit.size, picture, unit) : value;
}

/** An amount without a code is in the currency of the author's computer, which the file does not name. */
function formatCurrency(value: string, picture: string = 'u#,##0.00'): string {
  const match = CURRENCY_VALUE_PATTERN.exec(value);
  if (!match) return value;
  const [, amount, code = ''] = match;
  const unit = { size: 1, abbreviation: CURRENCY_SYMBOLS[code] ?? code, name: code, universalName: code };
  return formatNumber(Number(amount), picture, unit).trim();
}
