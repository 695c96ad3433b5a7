import { SECONDS_PER_DAY } from './formatDate';
import { replaceTokens } from './pictureTokens';

/** A unit in brackets, such as `[h]`, marks a picture for elapsed time. */
export const ELAPSED_TIME_PATTERN: RegExp = /\[(?:w+|d+|h+|m+|s+)\]/;

const TOKEN_PATTERN = new RegExp(`${ELAPSED_TIME_PATTERN.source}|d+|[hH]+|m+|s+`);
const SECONDS_PER_UNIT: Record<string, number> = { w: 7 * SECONDS_PER_DAY, d: SECONDS_PER_DAY, h: 3600, m: 60, s: 1 };

/** Each unit in `picture` shows what the units before it leave of `days`. */
export function formatDuration(days: number, picture: string): string {
  let remainingSeconds = Math.round(Math.abs(days) * SECONDS_PER_DAY);
  const text = replaceTokens(picture, TOKEN_PATTERN, token => {
    const letters = token.replace(/\W/g, '').toLowerCase();
    const count = Math.floor(remainingSeconds / SECONDS_PER_UNIT[letters[0]]);
    remainingSeconds %= SECONDS_PER_UNIT[letters[0]];
    return String(count).padStart(letters.length, '0');
  });
  return days < 0 ? `-${text}` : text;
}
