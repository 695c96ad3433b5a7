const ALLOWED_URL_PATTERN = /^(?:https?:\/\/|mailto:|tel:)[^\r\n]+$/i;

/** A document's link may open a web, mail or phone address, and nothing else. */
export function isAllowedUrl(url: string): boolean {
  return ALLOWED_URL_PATTERN.test(url);
}
