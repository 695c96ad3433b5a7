export const MAX_NAME_LENGTH = 100;

/** Numbers in a name sort by value up to this many digits. */
const SORTED_DIGIT_COUNT = 20;
/** Everything except printable characters: C0 and C1 controls, and line separators. */
const CONTROL_CHARACTERS = /[^ -~\u00a0-\u2027\u202a-\uffff]+/g;
/** These can make "fdp.vsd" read as "dsv.pdf". */
const BIDI_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
/** Captures a pair, and otherwise matches a lone surrogate, which would make `encodeURIComponent` throw. */
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

export type NameProblem = 'empty' | 'tooLong' | 'duplicate';

export class InvalidNameError extends Error {
  override readonly name = 'InvalidNameError';

  constructor(
    readonly problem: NameProblem,
    readonly itemName: string,
  ) {
    super(`itemName "${itemName}" is invalid: ${problem}`);
  }
}

function removeControlCharacters(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(BIDI_CONTROLS, '')
    .replace(SURROGATES, '$1')
    .normalize('NFC')
    .trim();
}

function truncateName(name: string, maxLength: number): string {
  return Array.from(name).slice(0, maxLength).join('').trimEnd();
}

/** Returns the name to store for what the user typed. Throws `InvalidNameError` outside 1 to 100 characters. */
export function parseName(text: string): string {
  const name = removeControlCharacters(text);
  if (name === '') throw new InvalidNameError('empty', name);
  if (Array.from(name).length > MAX_NAME_LENGTH) throw new InvalidNameError('tooLong', name);
  return name;
}

/** Returns the name to store for text that the user cannot correct, such as a file name. It may be empty. */
export function sanitizeName(text: string): string {
  return truncateName(removeControlCharacters(text), MAX_NAME_LENGTH);
}

/** Two names are the same when their keys are equal. Upper-casing first also folds "ß" and the final sigma. */
export function getNameKey(name: string): string {
  return name.toUpperCase().toLowerCase().normalize('NFC');
}

/** Returns a key whose binary order ignores case and accents, and puts "Level 2" before "Level 10". */
export function getSortKey(name: string): string {
  return getNameKey(name)
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(/\d+/g, digits => digits.padStart(SORTED_DIGIT_COUNT, '0'));
}

/** Returns `name`, or the first of "name (2)", "name (3)" and so on whose key is not in `takenNameKeys`. */
export function findAvailableName(name: string, takenNameKeys: ReadonlySet<string>): string {
  let candidate = name;
  for (let copyNumber = 2; takenNameKeys.has(getNameKey(candidate)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
