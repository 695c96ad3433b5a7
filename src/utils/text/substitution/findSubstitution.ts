import {
  CALIBRI,
  CONDENSED_SCALE,
  SUBSTITUTION_TABLE,
  UNRESOLVED_NAME_PATTERN,
  type Substitution,
} from './substitutionTable';

/** The limit of a PostScript name. It bounds the number of suffixes that are removed. */
const MAX_NAME_LENGTH = 63;

/** Endings that a PostScript name or the name of a single weight adds to a family name. */
const NAME_SUFFIXES: readonly { pattern: RegExp; adjustment?: Partial<Substitution> }[] = [
  { pattern: /((semi|demi|extra)?bold|demi|black|heavy)$/, adjustment: { isBold: true } },
  { pattern: /(italic|oblique)$/, adjustment: { isItalic: true } },
  { pattern: /(narrow|condensed|cond)$/, adjustment: { horizontalScale: CONDENSED_SCALE, widths: undefined } },
  { pattern: /(regular|roman|book|medium|(semi|extra)?light|thin)$/ },
  // Foundry and character set tags, and the counter that a PDF import appends.
  { pattern: /(mt|ps|lt|std|pro|ui|cyr|ce|baltic|greek|tur|\(\w+\)|_\d+)$/ },
];

const substitutionsByName = new Map<string, Substitution>();
for (const [familyNames, substitution] of SUBSTITUTION_TABLE) {
  for (const name of listNormalizedNames(familyNames)) substitutionsByName.set(name, substitution);
}

/** Other producers write `family` as a CSS list, such as `"Helvetica Neue", Arial`. Its first known name counts. */
export function findSubstitution(family: string): Substitution | undefined {
  if (UNRESOLVED_NAME_PATTERN.test(family)) return CALIBRI;
  return listNormalizedNames(family)
    .map(name => findByNormalizedName(name.slice(0, MAX_NAME_LENGTH)))
    .find(substitution => substitution !== undefined);
}

/** Windows prefixes the vertical variant of a font with `@`. */
function listNormalizedNames(familyNames: string): string[] {
  return familyNames
    .toLowerCase()
    .replace(/[\s'"@-]/g, '')
    .split(',');
}

function findByNormalizedName(name: string): Substitution | undefined {
  const substitution = substitutionsByName.get(name);
  if (substitution) return substitution;
  const suffix = NAME_SUFFIXES.find(({ pattern }) => pattern.test(name));
  const baseSubstitution = suffix && findByNormalizedName(name.replace(suffix.pattern, ''));
  return baseSubstitution && { ...baseSubstitution, ...suffix.adjustment };
}
