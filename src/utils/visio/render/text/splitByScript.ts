import type { TextSpan, TextStyle } from '../../../text/richText';
import { AMBIGUOUS_WIDTH_RANGES, COMPLEX_SCRIPT_RANGES, EAST_ASIAN_RANGES, JOINERS } from '../../../text/scripts';
import { findSubstitution } from '../../../text/substitution/findSubstitution';
import type { ResolvedCells } from '../../inheritance/ResolvedShape';
import { findFontFamily, getRelativeSize, STYLE } from './characterFormat';

/** A group of scripts for which a Character row has a font of its own. */
interface ScriptClass {
  /** Captures a run of the scripts' own characters. */
  runPattern: RegExp;
  /** Also captures the characters that the scripts share with Latin. It applies in the scripts' languages. */
  sharedRunPattern: RegExp;
  /** Matches the tags and the Windows locale ids of those languages. */
  languagePattern: RegExp;
  getStyle(row: ResolvedCells, latinStyle: TextStyle): TextStyle;
}

/** What Windows uses when no font of the Character row has ideographs. */
const SYSTEM_EAST_ASIAN_FAMILY = 'MS Gothic';

const COMPLEX_RANGES = COMPLEX_SCRIPT_RANGES.join('') + JOINERS;
const ASCII_NON_LETTER_RANGES = ' -@\\[-`{-~';
const NON_LATIN_PATTERN = new RegExp(`[${EAST_ASIAN_RANGES}${AMBIGUOUS_WIDTH_RANGES}${COMPLEX_RANGES}]`);

const EAST_ASIAN: ScriptClass = {
  runPattern: new RegExp(`([${EAST_ASIAN_RANGES}]+)`),
  sharedRunPattern: new RegExp(`([${EAST_ASIAN_RANGES}${AMBIGUOUS_WIDTH_RANGES}]+)`),
  languagePattern: /^(zh|ja|ko|1028|2052|3076|4100|5124|1041|1042)\b/,
  getStyle: getEastAsianStyle,
};

const COMPLEX: ScriptClass = {
  runPattern: new RegExp(`([${COMPLEX_RANGES}]+)`),
  sharedRunPattern: new RegExp(`([${COMPLEX_RANGES}${ASCII_NON_LETTER_RANGES}]+)`),
  languagePattern: /^(ar|fa|he|th|ur|1025|1065|1037|1054|1056)\b/,
  getStyle: getComplexScriptStyle,
};

/** Splits `text` where its Character row calls for its Asian or complex script font. Returns at least one span. */
export function splitByScript(text: string, row: ResolvedCells, latinStyle: TextStyle): TextSpan[] {
  const span = { text, style: latinStyle };
  const language = row.getString('LangID') ?? '';
  if (text === '' || !(NON_LATIN_PATTERN.test(text) || COMPLEX.languagePattern.test(language))) return [span];
  return splitSpan(span, EAST_ASIAN, row, language).flatMap(part => splitSpan(part, COMPLEX, row, language));
}

function splitSpan(
  { text, style }: TextSpan,
  scriptClass: ScriptClass,
  row: ResolvedCells,
  language: string,
): TextSpan[] {
  const pattern = scriptClass.languagePattern.test(language) ? scriptClass.sharedRunPattern : scriptClass.runPattern;
  // The captured runs are at the odd indexes.
  return text
    .split(pattern)
    .map((part, index) => ({ text: part, style: index % 2 === 1 ? scriptClass.getStyle(row, style) : style }))
    .filter(span => span.text !== '');
}

/** A font that is not in the substitution table is assumed to have ideographs only when it is the Asian font. */
function getEastAsianStyle(row: ResolvedCells, style: TextStyle): TextStyle {
  if (findSubstitution(style.family)?.hasIdeographs) return style;
  const family = findFontFamily(row, 'AsianFont') ?? SYSTEM_EAST_ASIAN_FAMILY;
  const substitution = findSubstitution(family);
  return { ...style, family: substitution && !substitution.hasIdeographs ? SYSTEM_EAST_ASIAN_FAMILY : family };
}

function getComplexScriptStyle(row: ResolvedCells, style: TextStyle): TextStyle {
  const family = findFontFamily(row, 'ComplexScriptFont');
  const fontSize = getRelativeSize(row, 'ComplexScriptSize', style.fontSize);
  if (family === undefined) return { ...style, fontSize };
  const styleBits = row.getNumber('Style', 0);
  return {
    ...style,
    family,
    fontSize,
    isBold: (styleBits & STYLE.complexScriptBold) !== 0,
    isItalic: (styleBits & STYLE.complexScriptItalic) !== 0,
  };
}
