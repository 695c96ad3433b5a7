const VISIO_2002_NAMESPACE = 'urn:schemas-microsoft-com:office:visio';

/** Visio 2002 writes a control character at its offset from U+E000. NUL stands for an empty string. */
const CONTROL_CHARACTERS = [
  { text: '', spellings: ['&#xe000;', '&#xE000;', '&#57344;', '\ue000'] },
  { text: '\t', spellings: ['&#xe009;', '&#xE009;', '&#57353;', '\ue009'] },
  { text: '\n', spellings: ['&#xe00a;', '&#xE00A;', '&#57354;', '\ue00a'] },
];

export function isVisio2002Document(xml: string): boolean {
  return xml.includes(`${VISIO_2002_NAMESPACE}'`) || xml.includes(`${VISIO_2002_NAMESPACE}"`);
}

export function restoreControlCharacters(xml: string): string {
  let restoredXml = xml;
  // On Hermes, substring searches are much faster than a pattern over the whole file.
  for (const { text, spellings } of CONTROL_CHARACTERS) {
    for (const spelling of spellings) {
      if (restoredXml.includes(spelling)) restoredXml = restoredXml.split(spelling).join(text);
    }
  }
  return restoredXml;
}
