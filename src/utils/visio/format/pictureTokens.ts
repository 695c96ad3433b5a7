/** An escaped character, or text in double or single quotes. */
const LITERAL = String.raw`\\([^])|"([^"]*)"|'([^']*)'`;

/**
 * Replaces each match of `tokenPattern` in a format picture, and unquotes the literal text between them.
 * `tokenPattern` must have no capture group.
 */
export function replaceTokens(picture: string, tokenPattern: RegExp, formatToken: (token: string) => string): string {
  return picture.replace(
    new RegExp(`${LITERAL}|${tokenPattern.source}`, 'g'),
    (token: string, escaped?: string, doubleQuoted?: string, singleQuoted?: string) =>
      escaped ?? doubleQuoted ?? singleQuoted ?? formatToken(token),
  );
}

/** Splits a format picture at the semicolons outside its literal text. */
export function splitSections(picture: string): string[] {
  const sections = [''];
  for (const part of picture.match(new RegExp(`${LITERAL}|[^]`, 'g')) ?? []) {
    if (part === ';') sections.push('');
    else sections[sections.length - 1] += part;
  }
  return sections;
}

/** Returns the matches of `tokenPattern` outside the literal text of a format picture. */
export function findTokens(picture: string, tokenPattern: RegExp): string[] {
  const tokens: string[] = [];
  replaceTokens(picture, tokenPattern, token => {
    tokens.push(token);
    return token;
  });
  return tokens;
}
