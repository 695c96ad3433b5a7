import type { Row, Section } from '../model/shapeSheet';
import { EMPTY_CELL_SOURCE } from './CellSource';
import type { ColorTable } from './ColorTable';
import { InheritedCells } from './InheritedCells';
import type { ResolvedRow, ResolvedSection } from './ResolvedShape';

export class InheritedRow extends InheritedCells implements ResolvedRow {
  readonly index?: number;
  readonly name?: string;
  readonly type?: string;

  constructor(row: Row, masterRow: InheritedRow | undefined, colorTable: ColorTable) {
    super(row.cells, masterRow ?? EMPTY_CELL_SOURCE, colorTable);
    this.index = row.index ?? masterRow?.index;
    this.name = row.name ?? masterRow?.name;
    this.type = row.type ?? masterRow?.type;
  }
}

export class InheritedSection extends InheritedCells implements ResolvedSection {
  readonly index: number;
  readonly rows: readonly InheritedRow[];

  constructor(section: Section, masterSection: InheritedSection | undefined, colorTable: ColorTable) {
    super(section.cells, masterSection ?? EMPTY_CELL_SOURCE, colorTable);
    this.index = section.index;
    this.rows = overrideEntries(
      section.rows,
      masterSection?.rows ?? [],
      (row, masterRow) => new InheritedRow(row, masterRow, colorTable),
    );
  }
}

/** Merges a sheet's sections of one name with the master's sections of that name. */
export function inheritSections(
  localSections: readonly Section[],
  masterSections: readonly InheritedSection[],
  colorTable: ColorTable,
): readonly InheritedSection[] {
  return overrideEntries(
    localSections,
    masterSections,
    (section, masterSection) => new InheritedSection(section, masterSection, colorTable),
  );
}

interface EntryKey {
  readonly index?: number;
  readonly name?: string;
}

/** Replaces, deletes and adds rows or sections. Entries match by name where both have one, and otherwise by index. */
function overrideEntries<LocalEntry extends EntryKey & { isDeleted: boolean }, Entry extends EntryKey>(
  localEntries: readonly LocalEntry[],
  masterEntries: readonly Entry[],
  createEntry: (localEntry: LocalEntry, masterEntry: Entry | undefined) => Entry,
): readonly Entry[] {
  if (localEntries.length === 0) return masterEntries;
  if (masterEntries.length === 0) {
    return localEntries.filter(entry => !entry.isDeleted).map(entry => createEntry(entry, undefined));
  }

  const masterEntriesByKey = new Map<string | number | undefined, Entry>();
  for (const entry of masterEntries) {
    if (entry.name !== undefined) masterEntriesByKey.set(entry.name, entry);
    if (entry.index !== undefined) masterEntriesByKey.set(entry.index, entry);
  }
  const overridesByMasterEntry = new Map<Entry, LocalEntry>();
  const addedEntries: Entry[] = [];
  for (const localEntry of localEntries) {
    const masterEntry = masterEntriesByKey.get(localEntry.name) ?? masterEntriesByKey.get(localEntry.index);
    if (masterEntry && !haveDifferentNames(localEntry, masterEntry)) {
      overridesByMasterEntry.set(masterEntry, localEntry);
    } else if (!localEntry.isDeleted) {
      addedEntries.push(createEntry(localEntry, undefined));
    }
  }

  const entries: Entry[] = [];
  for (const masterEntry of masterEntries) {
    const override = overridesByMasterEntry.get(masterEntry);
    if (!override) entries.push(masterEntry);
    else if (!override.isDeleted) entries.push(createEntry(override, masterEntry));
  }
  return addedEntries.length === 0 ? entries : sortByIndex(entries.concat(addedEntries));
}

function haveDifferentNames(a: EntryKey, b: EntryKey): boolean {
  return a.name !== undefined && b.name !== undefined && a.name !== b.name;
}

function sortByIndex<Entry extends EntryKey>(entries: Entry[]): Entry[] {
  if (entries.some(entry => entry.index === undefined)) return entries;
  return entries.sort((a, b) => (a.index ?? 0) - (b.index ?? 0));
}
