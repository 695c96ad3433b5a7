import { randomBytes } from 'node:crypto';
import { LIMITS } from '../../../src/utils/limits';
import type { DiagramFormat } from '../../../src/utils/visio/Diagram';
import { StreamFlag } from '../../../src/utils/visio/vsd/StreamStore';
import { buildVdx, buildVdxXml, encodeUtf8 } from '../../builders/vdx/buildVdx';
import { buildVsd, type VsdOptions } from '../../builders/vsd/buildVsd';
import { buildVsdx, buildVsdxParts, zipParts, type VsdxSpec } from '../../builders/vsdx/buildVsdx';
import type { DiagramSpec } from '../../builders/vsdx/diagramSpec';

/** A case has a builder for each format in which it is tested. */
export type FileBuilders = Partial<Record<DiagramFormat, () => Uint8Array>>;

export function createList<Item>(length: number, createItem: (id: number) => Item): Item[] {
  return Array.from({ length }, (_item, index) => createItem(index + 1));
}

export function repeatBytes(bytes: Uint8Array, count: number): Buffer {
  return Buffer.alloc(bytes.length * count, bytes);
}

export function defineXmlFiles(spec: DiagramSpec): FileBuilders {
  return { vsdx: () => buildVsdx(spec), vdx: () => buildVdx(spec) };
}

export function defineFiles(spec: DiagramSpec, vsdSpec = spec as VsdOptions): FileBuilders {
  return { ...defineXmlFiles(spec), vsd: () => buildVsd(vsdSpec) };
}

/** Applies `editXml` to the .vdx, and to each XML part of the .vsdx. */
export function defineEditedXml(spec: VsdxSpec, editXml: (xml: string) => string): FileBuilders {
  function buildEditedVsdx(): Uint8Array {
    const parts = Object.entries(buildVsdxParts(spec));
    return zipParts(
      Object.fromEntries(parts.map(([name, part]) => [name, typeof part === 'string' ? editXml(part) : part])),
    );
  }
  return { vsdx: buildEditedVsdx, vdx: () => encodeUtf8(editXml(buildVdxXml(spec))) };
}

export function defineRepeatedXml(spec: VsdxSpec, pattern: RegExp, count: number): FileBuilders {
  return defineEditedXml(spec, xml => xml.replace(pattern, match => match.repeat(count)));
}

export function buildVsdWithChunks(chunks: Buffer[]): Uint8Array {
  return buildVsd({ isCompressed: false, pages: [{ damage: bytes => Buffer.concat([bytes, ...chunks]) }] });
}

/** The limits apply to the sizes in the ZIP directory. Each part is only large enough for its size to be possible. */
export function buildVsdxWithPartSizes(sizes: number[]): Uint8Array {
  const sizeOffsetBeforeName = 22;
  const partNames = sizes.map((_size, index) => `visio/media/image${index}.png`);
  const bytes = Buffer.from(
    zipParts({
      ...buildVsdxParts(),
      ...Object.fromEntries(partNames.map(name => [name, new Uint8Array(randomBytes(LIMITS.inflatedPartBytes / 512))])),
    }),
  );
  partNames.forEach((name, index) => bytes.writeUInt32LE(sizes[index], bytes.lastIndexOf(name) - sizeOffsetBeforeName));
  return bytes;
}

/** The page uses one master for each size. */
export function buildVsdWithStreamSizes(sizes: number[]): Uint8Array {
  // A flag byte and eight matches of 18 bytes each.
  const compressedGroup = Buffer.of(0, ...repeatBytes(Buffer.of(0, 0x0f), 8));
  const masters = sizes.map((size, id) => ({
    id,
    shapes: [],
    flags: StreamFlag.compressed | StreamFlag.chunked,
    damage: () => repeatBytes(compressedGroup, Math.ceil(size / (8 * 18))),
  }));
  const shapes = masters.map(({ id }) => ({ id: id + 1, masterId: id }));
  return buildVsd({ isCompressed: false, masters, pages: [{ shapes }] });
}
