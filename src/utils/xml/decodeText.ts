const MAX_CODE_POINT = 0x10ffff;
const REFERENCE_PATTERN = /&(?:#x([0-9a-fA-F]+)|#([0-9]+)|(amp|apos|gt|lt|quot));/g;
const PREDEFINED_ENTITIES: Record<string, string> = { amp: '&', apos: "'", gt: '>', lt: '<', quot: '"' };

/** easysax's own decoder truncates code points above U+FFFF, and expands some HTML entities. */
export function decodeText(rawText: string): string {
  const text = normalizeLineBreaks(rawText);
  return text.includes('&') ? text.replace(REFERENCE_PATTERN, decodeReference) : text;
}

/** easysax keeps CRLF and CR, which XML reads as LF. */
export function normalizeLineBreaks(text: string): string {
  return text.includes('\r') ? text.split('\r\n').join('\n').split('\r').join('\n') : text;
}

function decodeReference(reference: string, hexDigits?: string, decimalDigits?: string, entityName?: string): string {
  if (entityName !== undefined) return PREDEFINED_ENTITIES[entityName];
  const codePoint = hexDigits === undefined ? Number(decimalDigits) : parseInt(hexDigits, 16);
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
}
