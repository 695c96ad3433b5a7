import {
  ARIMO,
  CALADEA,
  CARLITO,
  COUSINE,
  DEJAVU_SANS,
  INTER,
  LIBERATION_SERIF,
  OPEN_SANS,
  ROBOTO,
  SELAWIK,
  type BundledFamily,
  type StyleVariants,
} from './bundledFamilies';
import { VERTICAL_METRICS as METRICS, type VerticalMetrics } from './originalMetrics';
import {
  ARABIC_WIDTHS,
  COMIC_SANS_WIDTHS,
  CORDIA_WIDTHS,
  GEORGIA_WIDTHS,
  SEGOE_UI_SEMIBOLD_WIDTHS,
  SEGOE_UI_WIDTHS,
  SYMBOL_WIDTHS,
  TAHOMA_WIDTHS,
  THAI_WIDTHS,
  TREBUCHET_WIDTHS,
  VERDANA_WIDTHS,
  type WidthTable,
} from './originalWidths';

/** How a bundled family stands in for an original font. */
export interface Substitution {
  family: BundledFamily;
  /** Tried first for the characters that `family` lacks. */
  fallbackFamily?: BundledFamily;
  metrics: VerticalMetrics;
  widths?: StyleVariants<WidthTable>;
  sizeScale?: number;
  /** Defaults to the scale that best matches the Latin letters of `widths`, or else to 1. */
  horizontalScale?: number;
  /** The original is bold or italic in its regular style. */
  isBold?: boolean;
  isItalic?: boolean;
  /** The original draws symbols and general punctuation one em wide. */
  hasEastAsianForms?: boolean;
  hasIdeographs?: boolean;
  /** The original has its own character codes instead of Unicode. */
  symbolEncoding?: string;
}

const HALF_WIDTH_ASCII: WidthTable = { 0x20: new Array<number>(95).fill(500) };

/** The width of Arial Narrow relative to Arial. */
export const CONDENSED_SCALE = 0.82;

const ARIAL: Substitution = { family: ARIMO, metrics: METRICS.arial, widths: ARABIC_WIDTHS };
export const CALIBRI: Substitution = { family: CARLITO, metrics: METRICS.calibri };
const CAMBRIA: Substitution = { family: CALADEA, fallbackFamily: LIBERATION_SERIF, metrics: METRICS.cambria };
const COURIER: Substitution = { family: COUSINE, metrics: METRICS.courier };
const SEGOE_UI: Substitution = { family: SELAWIK, fallbackFamily: OPEN_SANS, metrics: METRICS.segoe };
const TIMES: Substitution = { family: LIBERATION_SERIF, metrics: METRICS.times, widths: ARABIC_WIDTHS };
const VERDANA: Substitution = { family: DEJAVU_SANS, metrics: METRICS.verdana };
const DINGBATS: Substitution = { family: ARIMO, metrics: METRICS.arial };
const EAST_ASIAN = { metrics: METRICS.simSun, hasEastAsianForms: true, hasIdeographs: true };
const SIMSUN: Substitution = {
  ...EAST_ASIAN,
  family: LIBERATION_SERIF,
  widths: { regular: HALF_WIDTH_ASCII, bold: HALF_WIDTH_ASCII },
};

/** Each entry lists the family names that share a substitution, separated by commas. */
export const SUBSTITUTION_TABLE: readonly (readonly [familyNames: string, substitution: Substitution])[] = [
  // The substitute has the original's widths.
  ['Arial, Arial Unicode MS, Helvetica, Helv, Arimo, Liberation Sans, Nimbus Sans, sans, sans-serif', ARIAL],
  ['Calibri, Carlito', CALIBRI],
  ['Caladea', CAMBRIA],
  ['Courier New, Courier, Cousine, Liberation Mono, Lucida Console, Lucida Sans Typewriter, monospace', COURIER],
  ['Andale Mono, Aptos Mono, DejaVu Sans Mono, Menlo, Monaco, Roboto Mono, Source Code Pro, Fira Code', COURIER],
  ['Times New Roman, Times, Tms Rmn, Tinos, Liberation Serif, Nimbus Roman, serif', TIMES],
  ['Segoe UI Light', { ...SEGOE_UI, family: { regular: 'Selawik-Light' } }],
  ['Segoe UI Semilight', { ...SEGOE_UI, family: { regular: 'Selawik-Semilight' } }],
  ['DejaVu Sans, Bitstream Vera Sans', { family: DEJAVU_SANS, metrics: METRICS.roboto }],
  ['Inter', { family: INTER, metrics: METRICS.roboto }],
  ['Open Sans, Noto Sans', { family: OPEN_SANS, metrics: METRICS.segoe }],
  ['Roboto', { family: ROBOTO, metrics: METRICS.roboto }],

  // A table has the original's widths.
  ['Segoe UI, Segoe UI Symbol, Segoe UI Emoji, Segoe UI Historic, Selawik', { ...SEGOE_UI, widths: SEGOE_UI_WIDTHS }],
  ['Segoe UI Semibold', { ...SEGOE_UI, family: { regular: 'Selawik-Semibold' }, widths: SEGOE_UI_SEMIBOLD_WIDTHS }],
  ['Verdana, MS Reference Sans Serif', { ...VERDANA, widths: VERDANA_WIDTHS }],
  ['Tahoma, MS Shell Dlg 2', { family: DEJAVU_SANS, metrics: METRICS.verdana, widths: TAHOMA_WIDTHS }],
  ['Trebuchet MS', { family: OPEN_SANS, metrics: METRICS.cambria, widths: TREBUCHET_WIDTHS }],
  ['Comic Sans MS', { ...SEGOE_UI, family: OPEN_SANS, widths: COMIC_SANS_WIDTHS }],
  ['Georgia', { ...CAMBRIA, widths: GEORGIA_WIDTHS }],
  [
    `SimSun, NSimSun, KaiTi, FangSong, KaiTi_GB2312, FangSong_GB2312, LiSu, MingLiU, DFKai-SB, MS Mincho, BatangChe,
     宋体, 新宋体, 楷体, 仿宋, 楷体_GB2312, 仿宋_GB2312, 隶书, 細明體, 標楷體, ＭＳ 明朝, 바탕체`,
    SIMSUN,
  ],
  [
    'SimHei, YouYuan, MS Gothic, DotumChe, GulimChe, 黑体, 幼圆, ＭＳ ゴシック, 돋움체, 굴림체',
    { ...SIMSUN, family: ARIMO },
  ],
  [
    'Cordia New, CordiaUPC, Browallia New, BrowalliaUPC, TH Sarabun New, TH SarabunPSK, FreesiaUPC, IrisUPC',
    { family: ARIMO, metrics: METRICS.cordia, sizeScale: 0.7, widths: CORDIA_WIDTHS },
  ],

  // Symbol fonts.
  [
    'Symbol',
    { ...TIMES, metrics: METRICS.symbol, widths: SYMBOL_WIDTHS, horizontalScale: 1, symbolEncoding: 'Symbol' },
  ],
  ['Wingdings', { ...DINGBATS, symbolEncoding: 'Wingdings' }],
  ['Wingdings 2', { ...DINGBATS, symbolEncoding: 'Wingdings 2' }],
  ['Wingdings 3', { ...DINGBATS, symbolEncoding: 'Wingdings 3' }],
  ['Webdings', { ...DINGBATS, symbolEncoding: 'Webdings' }],

  // The substitute has a similar design and approximately the original's widths.
  [
    `Helvetica Neue, Microsoft Sans Serif, MS Sans Serif, MS Shell Dlg, System, Arial Nova, Arial Rounded,
     Avenir, Avenir Next, Bahnschrift, Futura, Geneva, Optima, SF Pro, SF Pro Text, SF Pro Display, Lato, Ubuntu,
     Miriam, Mangal, Latha, Vrinda, Raavi, Shruti, Gautami, Tunga, Estrangelo Edessa`,
    ARIAL,
  ],
  ['Arial Black', { ...ARIAL, isBold: true, horizontalScale: 1.17 }],
  ['Impact', { ...ARIAL, isBold: true, horizontalScale: 0.84 }],
  ['Aptos, Franklin Gothic', { ...ARIAL, horizontalScale: 0.95 }],
  ['Aptos Display', { ...ARIAL, horizontalScale: 0.89 }],
  ['Calibri Light', { ...CALIBRI, horizontalScale: 0.988 }],
  ['Century Gothic', { ...ARIAL, horizontalScale: 1.08 }],
  ['Candara, Corbel, Gill Sans, Myriad Pro, Source Sans Pro, Tw Cen', CALIBRI],
  ['Segoe, Segoe Pro, Segoe Pro Display, Segoe WP, Ebrima, Gadugi, Gisha, Leelawadee, Nirmala UI', SEGOE_UI],
  ['Lucida Sans, Lucida Sans Unicode, Lucida Grande', { ...VERDANA, horizontalScale: 0.97 }],
  ['Gotham, Montserrat, Poppins', VERDANA],
  ['Consolas', { ...COURIER, horizontalScale: 0.916 }],
  ['Cascadia Code, Cascadia Mono', { ...COURIER, horizontalScale: 0.976 }],
  [
    'Cambria, Cambria Math, Book Antiqua, Palatino, Palatino Linotype, Constantia, Sylfaen, Calisto',
    { ...CAMBRIA, horizontalScale: 1.04 },
  ],
  ['Century, Century Schoolbook, Bookman Old Style, Lucida Bright, Rockwell', { ...CAMBRIA, horizontalScale: 1.1 }],
  [
    `Garamond, Baskerville, Baskerville Old Face, Bodoni, Goudy Old Style, Perpetua, MS Serif, David, FrankRuehl,
     Narkisim, Simplified Arabic, Traditional Arabic, Arabic Typesetting, Sakkal Majalla, Aldhabi, MS Farsi,
     B Nazanin, B Titr`,
    TIMES,
  ],
  ['Angsana New, AngsanaUPC, DilleniaUPC, EucrosiaUPC', { ...TIMES, sizeScale: 0.68, widths: THAI_WIDTHS }],
  [
    'Microsoft YaHei, Microsoft JhengHei, Meiryo, PingFang SC, PingFang TC, 微软雅黑, 微軟正黑體, メイリオ',
    { ...SEGOE_UI, metrics: METRICS.yaHei, sizeScale: 1.075, hasIdeographs: true },
  ],
  [
    `DengXian, Yu Gothic, Malgun Gothic, STHeiti, STXihei, Hiragino Sans, Noto Sans CJK SC, Noto Sans CJK JP,
     Source Han Sans, M PLUS 1p, 等线, 游ゴシック, 맑은 고딕, 华文细黑, Adobe Heiti Std R, Adobe 黑体 Std R`,
    { ...SEGOE_UI, metrics: METRICS.simSun, hasIdeographs: true },
  ],
  ['MS PGothic, MS UI Gothic, ＭＳ Ｐゴシック', { ...ARIAL, ...EAST_ASIAN, horizontalScale: 0.92 }],
  ['Gulim, Dotum, 굴림, 돋움', { ...ARIAL, ...EAST_ASIAN }],
  [
    `PMingLiU, MS PMincho, Yu Mincho, Batang, Gungsuh, STSong, STKaiti, STFangsong, STZhongsong, 新細明體, ＭＳ Ｐ明朝,
     游明朝, 바탕, 궁서, 华文宋体, 华文楷体, 华文仿宋, 华文中宋, Adobe Song Std L, Adobe Kaiti Std R,
     Adobe 宋体 Std L, Adobe 楷体 Std R, Adobe 仿宋 Std R`,
    { ...TIMES, ...EAST_ASIAN },
  ],
];

/**
 * Microsoft's SVG icons bring these PostScript names into drawings. Windows finds no font by such a name, so the
 * author saw and arranged the text in Calibri.
 */
export const UNRESOLVED_NAME_PATTERN: RegExp = /^Segoe(UI|WP)(-|$)/;
