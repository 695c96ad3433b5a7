import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { decodeXml, getXmlEncoding } from '../../xml/decodeXml';
import { extractShapeLists } from './extractShapeLists';
import { isVisio2002Document, restoreControlCharacters } from './restoreControlCharacters';

/** The text of a .vdx file. Shape lists stay bytes until they are needed, because text takes twice the memory. */
export interface VdxSource {
  /** The `outline` of `extractShapeLists`. */
  outlineXml: string;
  decodeShapeList(listIndex: number, timeSlicer: TimeSlicer): Promise<string>;
}

/** In these encodings, the byte of `<` can be part of another character. */
const ASCII_INCOMPATIBLE_ENCODINGS = ['utf-16le', 'utf-16be', 'iso-2022-jp'];

export async function openVdxSource(
  bytes: Uint8Array,
  timeSlicer: TimeSlicer,
  encoding: string = getXmlEncoding(bytes),
): Promise<VdxSource> {
  if (ASCII_INCOMPATIBLE_ENCODINGS.includes(encoding)) {
    return openVdxSource(utf8fromString(await decodeXml(bytes, timeSlicer)), timeSlicer, 'utf-8');
  }
  const { outline, shapeLists } = await extractShapeLists(bytes, timeSlicer);
  const outlineXml = await decodeXml(outline, timeSlicer, encoding);
  const restoreText = isVisio2002Document(outlineXml) ? restoreControlCharacters : (xml: string) => xml;
  return {
    outlineXml: restoreText(outlineXml),
    async decodeShapeList(listIndex, listTimeSlicer) {
      if (!(listIndex in shapeLists)) return '';
      return restoreText(await decodeXml(shapeLists[listIndex], listTimeSlicer, encoding));
    },
  };
}
