import { ENGLISH, type DateLocale } from './dateLocales';
import { findTokens, replaceTokens } from './pictureTokens';

export const SECONDS_PER_DAY = 86_400;

/** Day 0 of Visio's serial dates. */
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);
const ISO_DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)(?:T(\d\d):(\d\d):(\d\d))?/;

/** A suffix such as `_e` fixes the language of a name. */
const TOKEN_PATTERN = /am\/pm|AM\/PM|(?:d+|M+|y+|w+|t+|[eEnN]+|[gG]+)(?:_[cejks])?|h+|H+|m+|s+|[cCT]/;

/** Reads a serial date or an ISO 8601 date. Visio's dates have no time zone, so the result's UTC fields hold them. */
export function parseDate(value: string | number): Date | undefined {
  const match = ISO_DATE_PATTERN.exec(String(value));
  if (match) {
    const [year, month, day, hours, minutes, seconds] = match.slice(1).map(part => Number(part ?? 0));
    return new Date(Date.UTC(year, month - 1, day, hours, minutes, seconds));
  }
  const date = new Date(SERIAL_DATE_EPOCH_MS + Math.round(Number(value) * SECONDS_PER_DAY) * 1000);
  return Number.isNaN(date.getTime()) ? undefined : date;
}

export function formatDate(date: Date, picture: string, locale: DateLocale): string {
  const hasDayNumber = findTokens(picture, TOKEN_PATTERN).some(token => token === 'd' || token === 'dd');
  return replaceTokens(picture, TOKEN_PATTERN, token => {
    const systemPicture = findSystemPicture(token, date, locale);
    if (systemPicture !== undefined) return formatDate(date, systemPicture, locale);
    const [letters, languageSuffix] = token.split('_');
    return formatComponent(date, letters, languageSuffix === 'e' ? ENGLISH : locale, hasDayNumber);
  });
}

/** Returns the regional picture that `token` stands for. `c` and `C` omit a time of midnight. */
function findSystemPicture(token: string, date: Date, locale: DateLocale): string | undefined {
  const { shortDate, longDate, time = 'HH:mm:ss' } = locale;
  const timeSuffix = date.getTime() % (SECONDS_PER_DAY * 1000) === 0 ? '' : ` ${time}`;
  const picturesByToken: Partial<Record<string, string>> = {
    c: shortDate + timeSuffix,
    C: longDate + timeSuffix,
    ddddd: shortDate,
    dddddd: longDate,
    T: time,
  };
  return picturesByToken[token];
}

function formatComponent(date: Date, letters: string, locale: DateLocale, hasDayNumber: boolean): string {
  const { length } = letters;
  const padNumber = (value: number): string => String(value).padStart(Math.min(length, 2), '0');
  switch (letters[0]) {
    case 'd':
      return length <= 2 ? padNumber(date.getUTCDate()) : getWeekdayName(date, locale, length === 3);
    case 'w':
      return getWeekdayName(date, locale, length === 1);
    case 'M':
      return length <= 2 ? padNumber(date.getUTCMonth() + 1) : getMonthName(date, locale, length === 3, hasDayNumber);
    case 'y':
      return String(date.getUTCFullYear()).slice(length <= 2 ? -2 : 0);
    case 'h':
      return padNumber(date.getUTCHours() % 12 || 12);
    case 'H':
      return padNumber(date.getUTCHours());
    case 'm':
      return padNumber(date.getUTCMinutes());
    case 's':
      return padNumber(date.getUTCSeconds());
    case 't':
    case 'a':
    case 'A':
      return (date.getUTCHours() < 12 ? 'AM' : 'PM').slice(0, length);
    // An era and its year are written as the Gregorian year.
    case 'g':
    case 'G':
      return '';
    default:
      return String(date.getUTCFullYear());
  }
}

function getWeekdayName(date: Date, { weekdays, shortWeekdays }: DateLocale, isShort: boolean): string {
  const name = weekdays.split(' ')[date.getUTCDay()];
  return isShort ? (shortWeekdays?.split(' ')[date.getUTCDay()] ?? name.slice(0, 3)) : name;
}

function getMonthName(date: Date, locale: DateLocale, isShort: boolean, hasDayNumber: boolean): string {
  const { months, genitiveMonths = months, shortMonths } = locale;
  const name = (hasDayNumber ? genitiveMonths : months).split(' ')[date.getUTCMonth()];
  return isShort ? (shortMonths?.split(' ')[date.getUTCMonth()] ?? name.slice(0, 3)) : name;
}
