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

/** Returns the matches of `tokenPattern` outside the literal text of a format picture. */
export function findTokens(picture: string, tokenPattern: RegExp): string[] {
  const tokens: string[] = [];
  replaceTokens(picture, tokenPattern, token => {
    tokens.push(token);
    return token;
  });
  return tokens;
}
