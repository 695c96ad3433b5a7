import { posix } from 'node:path';
import { writeElement, XML_DECLARATION } from './sheetXml';

/** The content of each ZIP entry by name. */
export type PackageParts = Record<string, string | Uint8Array>;

interface Part {
  name: string;
  content: string | Uint8Array;
  contentType: string;
  relationshipType: string;
}

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';

/** Collects the parts of an OPC package, and writes their content types and relationships. */
export class PackageWriter {
  private readonly partsBySourceName = new Map<string, Part[]>();

  /** Returns the id of the relationship from `sourcePartName`, which is empty for the package itself. */
  addPart(sourcePartName: string, part: Part): string {
    const siblings = this.partsBySourceName.get(sourcePartName) ?? [];
    this.partsBySourceName.set(sourcePartName, siblings);
    return `rId${siblings.push(part)}`;
  }

  getParts(): PackageParts {
    const packageParts: PackageParts = { '[Content_Types].xml': this.writeContentTypes() };
    for (const [sourcePartName, parts] of this.partsBySourceName) {
      const { dir: directory, base: fileName } = posix.parse(sourcePartName);
      packageParts[posix.join(directory, '_rels', `${fileName}.rels`)] = writeRelationships(directory, parts);
      for (const { name, content } of parts) {
        packageParts[name] = typeof content === 'string' ? XML_DECLARATION + content : content;
      }
    }
    return packageParts;
  }

  private writeContentTypes(): string {
    const types = [
      writeElement('Default', {
        Extension: 'rels',
        ContentType: 'application/vnd.openxmlformats-package.relationships+xml',
      }),
      ...[...this.partsBySourceName.values()]
        .flat()
        .map(part => writeElement('Override', { PartName: `/${part.name}`, ContentType: part.contentType })),
    ];
    return XML_DECLARATION + writeElement('Types', { xmlns: `${PACKAGE_NAMESPACE}/content-types` }, types);
  }
}

function writeRelationships(sourceDirectory: string, parts: readonly Part[]): string {
  const relationships = parts.map((part, index) =>
    writeElement('Relationship', {
      Id: `rId${index + 1}`,
      Type: part.relationshipType,
      Target: posix.relative(`/${sourceDirectory}`, `/${part.name}`),
    }),
  );
  return (
    XML_DECLARATION + writeElement('Relationships', { xmlns: `${PACKAGE_NAMESPACE}/relationships` }, relationships)
  );
}
