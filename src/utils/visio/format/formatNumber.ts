import { DIGITS_PATTERN, formatDigits, roundToPlaceholders } from './formatDigits';
import { findTokens, replaceTokens } from './pictureTokens';
import type { DisplayUnit } from './units';

/** The spaces before a unit label belong to it, and disappear with it when the value has no unit. */
const UNIT_LABEL_PATTERN = / *(?:u{1,3}|U{1,3})/;
const TOKEN_PATTERN = new RegExp(`${DIGITS_PATTERN.source}|${UNIT_LABEL_PATTERN.source}`);

/** Beyond this value and its inverse, scaling to a unit and to decimal places could overflow. */
const MAX_MAGNITUDE = 1e100;

/** Formats `value`, which is in Visio's internal units, in `unit`. */
export function formatNumber(value: number, picture: string, unit?: DisplayUnit): string {
  if (Math.abs(value) > MAX_MAGNITUDE || (value !== 0 && Math.abs(value) < 1 / MAX_MAGNITUDE)) return String(value);
  if (unit?.subunit) return formatCompoundNumber(value, picture, unit, unit.subunit);
  return replaceTokens(picture, TOKEN_PATTERN, token =>
    UNIT_LABEL_PATTERN.test(token) ? formatUnitLabel(token, unit) : formatDigits(value / (unit?.size ?? 1), token),
  );
}

/** The decimals or the fraction apply to `subunit`. A leading `#` omits the larger unit when it is 0. */
function formatCompoundNumber(value: number, picture: string, unit: DisplayUnit, subunit: DisplayUnit): string {
  const [labelToken = ''] = findTokens(picture, UNIT_LABEL_PATTERN);
  const subunitsPerUnit = Math.round(unit.size / subunit.size);
  return replaceTokens(picture, TOKEN_PATTERN, token => {
    if (UNIT_LABEL_PATTERN.test(token)) return formatUnitLabel(token, subunit);
    const subunitCount = roundToPlaceholders(Math.abs(value) / subunit.size, token);
    const unitCount = Math.floor(subunitCount / subunitsPerUnit);
    const unitText =
      unitCount === 0 && token.startsWith('#') ? '' : `${unitCount}${formatUnitLabel(labelToken, unit)} `;
    const sign = value < 0 && subunitCount > 0 ? '-' : '';
    return `${sign}${unitText}${formatDigits(subunitCount - unitCount * subunitsPerUnit, token)}`;
  });
}

function formatUnitLabel(token: string, unit: DisplayUnit | undefined): string {
  if (!unit) return '';
  return token.replace(/u+/i, letters => {
    const label = [unit.abbreviation, unit.name, unit.universalName][letters.length - 1];
    return letters.startsWith('U') ? label.toUpperCase() : label;
  });
}
