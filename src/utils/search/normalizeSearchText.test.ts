import { normalizeSearchText } from './normalizeSearchText';

it.each([
  ['case', 'Pump', 'PUMP'],
  ['accents', 'Válvula', 'valvula'],
  ['decomposed accents', 'cafe\u0301', 'café'],
  ['letters without a decomposition', 'Straße Łódź', 'strasse lodz'],
  ['the final sigma', 'ΟΔΟΣ', 'οδόσ'],
  ['hyphens and line breaks', 'FIT-101', 'FIT\n101'],
  ['dashes', 'DB–01', 'db01'],
  ['typographic apostrophes', 'Owner’s', "owner's"],
  ['full-width letters', 'ＤＢ－０１', 'db-01'],
  ['half-width kana', 'ﾎﾟﾝﾌﾟ', 'ポンプ'],
  ['Arabic vowel marks', 'مَضَخَّة', 'مضخة'],
])('ignores %s', (_description, text, otherText) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(otherText));
});

it.each([
  ['10.0.1.5', '100.1.5'],
  ['ハス', 'バス'],
])('distinguishes %s from %s', (text, otherText) => {
  expect(normalizeSearchText(text)).not.toBe(normalizeSearchText(otherText));
});
