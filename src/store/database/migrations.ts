import type { Migration } from './migrateDatabase';
import { ANNOTATION_TABLES } from './version1/annotationTables';
import { LIBRARY_TABLES } from './version1/libraryTables';
import { PAGE_TABLES } from './version1/pageTables';
import { PREFERENCE_TABLES } from './version1/preferenceTables';
import { UPLOAD_TABLES } from './version1/uploadTables';

/** A released migration never changes. To change the schema, append one. */
export const MIGRATIONS: readonly Migration[] = [
  [...PREFERENCE_TABLES, ...LIBRARY_TABLES, ...PAGE_TABLES, ...ANNOTATION_TABLES, ...UPLOAD_TABLES],
];
