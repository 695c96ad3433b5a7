import { PDFString, type PDFContext, type PDFDict, type PDFRef } from 'pdf-lib';
import type { PositionedGlyph } from '../graphics/displayList';
import { createScale, transformRect } from '../graphics/matrix';
import type { FontFace } from '../text/FontFace';
import { toPdfNumber, toPdfRect, type PdfDictionary } from './pdfObjects';
import type { StreamEncoder } from './StreamEncoder';

export const GLYPH_UNITS_PER_EM = 1000;

const SYMBOLIC_FONT_FLAG = 4;
const SUBSET_TAG_LENGTH = 6;
const MAX_MAPPINGS_PER_CMAP_BLOCK = 100;

/** A glyph together with the text that it stands for. One glyph can stand for several texts. */
interface Character {
  /** Four hexadecimal digits. */
  code: string;
  /** In glyph units. */
  advanceWidth: number;
  glyphId: number;
  text: string;
}

function formatHexUint16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

function formatToUnicodeCmap(characters: Character[]): string {
  const blocks: string[] = [];
  for (let index = 0; index < characters.length; index += MAX_MAPPINGS_PER_CMAP_BLOCK) {
    const mappings = characters.slice(index, index + MAX_MAPPINGS_PER_CMAP_BLOCK).map(({ code, text }) => {
      const codeUnits = text.split('').map(codeUnit => formatHexUint16(codeUnit.charCodeAt(0)));
      return `<${code}> <${codeUnits.join('')}>`;
    });
    blocks.push(`${mappings.length} beginbfchar`, ...mappings, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Returns the uppercase letters that distinguish subsets of one font in a file (ISO 32000-1, 9.6.4). */
function createSubsetTag({ objectNumber }: PDFRef): string {
  const digits = String(objectNumber).padStart(SUBSET_TAG_LENGTH, '0').slice(-SUBSET_TAG_LENGTH);
  return digits.replace(/\d/g, digit => 'ABCDEFGHIJ'[Number(digit)]);
}

/** Collects the glyphs that a PDF uses from one font, and embeds them as a composite TrueType font. */
export class SubsetFont {
  private readonly charactersByKey = new Map<string, Character>();
  private readonly glyphUnitsPerFontUnit: number;

  constructor(
    private readonly font: FontFace,
    readonly ref: PDFRef,
  ) {
    this.glyphUnitsPerFontUnit = GLYPH_UNITS_PER_EM / font.metrics.unitsPerEm;
  }

  /** `cellWidth`, in glyph units, replaces the font's advance, so that readers see no word gap after the glyph. */
  includeGlyph({ glyphId, text }: PositionedGlyph, cellWidth?: number): Character {
    const key = glyphId + ' ' + cellWidth + ' ' + text;
    let character = this.charactersByKey.get(key);
    if (!character) {
      // Code 0 is reserved for the missing glyph.
      const code = formatHexUint16(this.charactersByKey.size + 1);
      const advanceWidth = cellWidth ?? Math.round(this.font.getAdvanceWidth(glyphId) * this.glyphUnitsPerFontUnit);
      character = { code, advanceWidth, glyphId, text };
      this.charactersByKey.set(key, character);
    }
    return character;
  }

  async createFontDictionary(context: PDFContext, streamEncoder: StreamEncoder): Promise<PDFDict> {
    const registerStream = async (content: string | Uint8Array, dictionary?: PdfDictionary): Promise<PDFRef> =>
      context.register(await streamEncoder.createStream(content, dictionary));

    const characters = Array.from(this.charactersByKey.values());
    const subset = await this.font.createSubset(characters.map(character => character.glyphId));
    const glyphIdsByCode = new DataView(new ArrayBuffer(2 * (characters.length + 1)));
    subset.glyphIds.forEach((glyphId, index) => glyphIdsByCode.setUint16(2 * (index + 1), glyphId));
    const fontFileRef = subset.isCompressed
      ? context.register(context.stream(subset.bytes, { Length1: subset.fileLength, Filter: 'FlateDecode' }))
      : await registerStream(subset.bytes, { Length1: subset.fileLength });
    const fontName = `${createSubsetTag(this.ref)}+${this.font.postScriptName}`;

    const descriptor = context.obj({
      ...this.getMetrics(),
      Type: 'FontDescriptor',
      FontName: fontName,
      Flags: SYMBOLIC_FONT_FLAG,
      FontFile2: fontFileRef,
    });
    const cidFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: fontName,
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: context.register(descriptor),
      W: [1, characters.map(character => character.advanceWidth)],
      CIDToGIDMap: await registerStream(new Uint8Array(glyphIdsByCode.buffer)),
    });
    return context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: fontName,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(cidFont)],
      ToUnicode: await registerStream(formatToUnicodeCmap(characters)),
    });
  }

  private getMetrics(): PdfDictionary {
    const { bounds, italicAngle, ascent, descent, capHeight } = this.font.metrics;
    const scale = this.glyphUnitsPerFontUnit;
    return {
      FontBBox: toPdfRect(transformRect(createScale(scale, scale), bounds)),
      ItalicAngle: toPdfNumber(italicAngle),
      Ascent: toPdfNumber(ascent * scale),
      Descent: toPdfNumber(descent * scale),
      CapHeight: toPdfNumber(capHeight * scale),
      // The key is required, and 0 means unknown.
      StemV: 0,
    };
  }
}
