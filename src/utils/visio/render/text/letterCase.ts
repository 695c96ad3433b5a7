import type { TextSpan } from '../../../text/richText';
import type { ResolvedCells } from '../../inheritance/ResolvedShape';
import { STYLE } from './characterFormat';

/** The values of the `Case` cell. */
const CASE = { allCapitals: 1, initialCapitals: 2 };

const SMALL_CAPITALS_SCALE = 0.8;

/** Visio starts a word only after these characters, and not after a period or a bracket. */
const WORD_SEPARATOR_PATTERN = /[\s\u00ad\u200b!?|}-]/;

/** Applies the `Case` cell. `precedingText` is the text before `text` in its paragraph. */
export function applyCase(text: string, row: ResolvedCells, precedingText: string): string {
  const textCase = row.getNumber('Case', 0);
  if (textCase === CASE.allCapitals) return text.toUpperCase();
  if (textCase !== CASE.initialCapitals) return text;
  return text.replace(/\S/g, (character, index: number) => {
    const previousCharacter = index > 0 ? text[index - 1] : precedingText.slice(-1);
    return previousCharacter === '' || WORD_SEPARATOR_PATTERN.test(previousCharacter)
      ? character.toUpperCase()
      : character;
  });
}

/** Replaces the lowercase letters with smaller capitals if the `Style` cell calls for it. */
export function applySmallCapitals(spans: TextSpan[], row: ResolvedCells): TextSpan[] {
  return row.getNumber('Style', 0) & STYLE.smallCapitals ? spans.flatMap(splitByCase) : spans;
}

function splitByCase({ text, style }: TextSpan): TextSpan[] {
  const smallStyle = { ...style, glyphScale: SMALL_CAPITALS_SCALE };
  const spans: TextSpan[] = [{ text: '', style }];
  for (const character of text) {
    const capital = character.toUpperCase();
    const characterStyle = capital === character ? style : smallStyle;
    const lastSpan = spans[spans.length - 1];
    if (lastSpan.style === characterStyle) lastSpan.text += capital;
    else spans.push({ text: capital, style: characterStyle });
  }
  return spans;
}
