import JSZip, { type JSZipObject } from 'jszip';
import { getErrorMessage } from '../../errors';
import { enforceLimit } from '../../limits';
import type { TimeSlicer } from '../../tasks/TimeSlicer';
import { decodeXml } from '../../xml/decodeXml';
import { createListReader, type ElementReader } from '../../xml/ElementReader';
import { parseXml } from '../../xml/parseXml';
import { VisioFormatError } from '../errors';
import { XmlTotals } from '../sheetXml/XmlTotals';
import { inflateEntry } from './inflateEntry';
import { RecentPartCache } from './RecentPartCache';
import { listZipEntries, normalizePartName } from './zipDirectory';

const SHARED_PARTS_CAPACITY_BYTES = 32 * 1024 * 1024;

interface Relationship {
  /** The last segment of the type URI, such as `page` or `image`. */
  type: string;
  partName: string;
}

/** A ZIP archive that follows the Open Packaging Conventions (ECMA-376 part 2). Parts are inflated on demand. */
export class OpcPackage {
  private readonly relationshipsByPartName = new Map<string, Promise<Map<string, Relationship>>>();
  private readonly sharedParts = new RecentPartCache(SHARED_PARTS_CAPACITY_BYTES);
  private readonly sharedTotals = new XmlTotals();

  private constructor(
    private readonly entriesByPartName: Map<string, JSZipObject>,
    private readonly sizesByPartName: Map<string, number>,
  ) {}

  static async open(bytes: Uint8Array): Promise<OpcPackage> {
    const sizesByPartName = listZipEntries(bytes);
    let totalSize = 0;
    for (const size of sizesByPartName.values()) {
      enforceLimit('inflatedPartBytes', size);
      totalSize += size;
    }
    enforceLimit('inflatedFileBytes', totalSize);
    const zip = await JSZip.loadAsync(bytes).catch(error => {
      throw new VisioFormatError(`ZIP archive cannot be read: ${getErrorMessage(error)}`);
    });
    const entries = Object.values(zip.files).map(entry => [normalizePartName(entry.name), entry] as const);
    return new OpcPackage(new Map(entries), sizesByPartName);
  }

  hasPart(partName: string): boolean {
    return this.entriesByPartName.has(partName);
  }

  /** Returns the same array for a recent part, so that a picture that many shapes show is inflated and embedded once. */
  readSharedBytes(partName: string, timeSlicer?: TimeSlicer): Promise<Uint8Array> {
    return this.sharedParts.getOrLoad(partName, () => this.readBytes(partName, timeSlicer));
  }

  /** A part whose contents do not stay in memory has its own `totals`. */
  async readXml(partName: string, timeSlicer?: TimeSlicer, totals: XmlTotals = this.sharedTotals): Promise<string> {
    totals.addInflatedBytes(this.sizesByPartName.get(partName) ?? 0);
    const xml = await decodeXml(await this.readBytes(partName, timeSlicer), timeSlicer);
    await totals.addElements(xml, timeSlicer);
    return xml;
  }

  /** Passes the content of the part's root element to `rootReader`. */
  async parsePart(partName: string, rootReader: ElementReader, timeSlicer?: TimeSlicer): Promise<void> {
    await parseXml(await this.readXml(partName, timeSlicer), { readChild: () => rootReader }, timeSlicer);
  }

  /** Returns the names of the existing parts that `sourcePartName` refers to with a relationship of `type`. */
  async findRelatedParts(sourcePartName: string, type: string): Promise<string[]> {
    const relationships = Array.from((await this.getRelationships(sourcePartName)).values());
    return relationships
      .filter(relationship => relationship.type === type && this.hasPart(relationship.partName))
      .map(relationship => relationship.partName);
  }

  async getRelationship(sourcePartName: string, relationshipId: string | undefined): Promise<Relationship> {
    const relationship = (await this.getRelationships(sourcePartName)).get(relationshipId ?? '');
    if (relationship) return relationship;
    throw new VisioFormatError(`part "${sourcePartName}" has no internal relationship with id ${relationshipId}`);
  }

  private async readBytes(partName: string, timeSlicer?: TimeSlicer): Promise<Uint8Array> {
    const entry = this.entriesByPartName.get(partName);
    const size = this.sizesByPartName.get(partName);
    if (entry === undefined || size === undefined) throw new VisioFormatError(`part "${partName}" is missing`);
    return inflateEntry(entry, size, timeSlicer);
  }

  private getRelationships(sourcePartName: string): Promise<Map<string, Relationship>> {
    const relationships = this.relationshipsByPartName.get(sourcePartName) ?? this.readRelationships(sourcePartName);
    this.relationshipsByPartName.set(sourcePartName, relationships);
    return relationships;
  }

  private async readRelationships(sourcePartName: string): Promise<Map<string, Relationship>> {
    const directory = sourcePartName.slice(0, sourcePartName.lastIndexOf('/') + 1);
    const relationshipsPartName = `${directory}_rels/${sourcePartName.slice(directory.length)}.rels`;
    const relationshipsById = new Map<string, Relationship>();
    if (!this.hasPart(relationshipsPartName)) return relationshipsById;

    const reader = createListReader('Relationship', ({ Id: id, Type: typeUri, Target: target, TargetMode: mode }) => {
      if (!id || !typeUri || !target || mode === 'External') return;
      const type = typeUri.slice(typeUri.lastIndexOf('/') + 1);
      relationshipsById.set(id, { type, partName: resolveTarget(directory, target) });
    });
    await this.parsePart(relationshipsPartName, reader);
    return relationshipsById;
  }
}

function resolveTarget(directory: string, target: string): string {
  const segments: string[] = [];
  for (const segment of normalizePartName(target.startsWith('/') ? target : directory + target).split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}
