import type { LimitCounter } from '../../../limits';
import type { Paragraph, TextSpan } from '../../../text/richText';
import { composeCharacters } from '../../../text/substitution/clusters';
import type { ResolvedShape } from '../../inheritance/ResolvedShape';
import { readTextStyle, type SharedTextStyle } from './characterFormat';
import { applyCase, applySmallCapitals } from './letterCase';
import { readParagraphStyle } from './paragraphFormat';
import type { TextRun } from './shapeText';
import { splitByScript } from './splitByScript';

/** Applies the shape's Character, Paragraph and Tabs rows to its text. Bullets and tab stops count as characters. */
export function readParagraphs(
  shape: ResolvedShape,
  runs: readonly TextRun[],
  sharedStyle: SharedTextStyle,
  characterCounter: LimitCounter,
): Paragraph[] {
  return splitParagraphs(runs).map(paragraphRuns => {
    const spans: TextSpan[] = [];
    let text = '';
    for (const run of paragraphRuns) {
      const row = shape.getTextRow('Character', run.rowIndexes.character);
      const style = readTextStyle(row, sharedStyle);
      const runSpans = splitByScript(applyCase(composeCharacters(run.text), row, text), row, style);
      for (const span of applySmallCapitals(runSpans, row)) spans.push(span);
      // The paragraph mark is in the Latin font, which then counts for the height of the last line.
      const isLastRun = run === paragraphRuns[paragraphRuns.length - 1];
      if (isLastRun && spans[spans.length - 1].style !== style) spans.push({ text: '', style });
      text += run.text;
    }
    const paragraphStyle = readParagraphStyle(shape, paragraphRuns[0].rowIndexes, spans[0].style, text.includes('\t'));
    characterCounter.add((paragraphStyle.bullet?.text.length ?? 0) + paragraphStyle.tabStops.length);
    return { spans, style: paragraphStyle };
  });
}

/** The last run of each paragraph has the format of its `\n`, and can be empty. A final `\n` starts no paragraph. */
function splitParagraphs(runs: readonly TextRun[]): TextRun[][] {
  const paragraphs: TextRun[][] = [];
  let paragraphRuns: TextRun[] = [];
  for (const { text, rowIndexes } of runs) {
    const parts = text.split('\n');
    const unterminatedPart = parts.pop();
    for (const part of parts) {
      paragraphs.push([...paragraphRuns, { text: part, rowIndexes }]);
      paragraphRuns = [];
    }
    if (unterminatedPart) paragraphRuns.push({ text: unterminatedPart, rowIndexes });
  }
  if (paragraphRuns.length > 0) paragraphs.push(paragraphRuns);
  return paragraphs;
}
