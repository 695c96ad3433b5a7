// SQLite treats NULLs in a unique index as distinct, so the name indexes map the root folder to ''.
export const LIBRARY_TABLES = [
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    parent_id TEXT REFERENCES folders (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    search_name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  'CREATE INDEX folders_by_parent ON folders (parent_id)',
  "CREATE UNIQUE INDEX folders_by_name ON folders (ifnull(parent_id, ''), name_key)",
  `CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    folder_id TEXT REFERENCES folders (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    search_name TEXT NOT NULL,
    extension TEXT NOT NULL,
    imported_name TEXT,
    kind TEXT NOT NULL,
    file_path TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    page_count INTEGER,
    source_document_id TEXT REFERENCES documents (id) ON DELETE SET NULL,
    parse_status TEXT NOT NULL,
    parse_error TEXT,
    visio_version TEXT,
    thumbnail_path TEXT,
    thumbnail_aspect_ratio REAL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  'CREATE INDEX documents_by_folder ON documents (folder_id)',
  'CREATE INDEX documents_by_source ON documents (source_document_id)',
  "CREATE UNIQUE INDEX documents_by_name ON documents (ifnull(folder_id, ''), name_key, kind)",
  // The ids whose directories may exist without a row: documents being added, and deleted ones. Only these directories
  // are ever removed, so a database that has lost its rows cannot take the user's files with it.
  'CREATE TABLE orphaned_documents (id TEXT PRIMARY KEY NOT NULL)',
  `CREATE TRIGGER after_document_insert AFTER INSERT ON documents BEGIN
    DELETE FROM orphaned_documents WHERE id = new.id;
  END`,
  `CREATE TRIGGER after_document_delete AFTER DELETE ON documents BEGIN
    INSERT INTO orphaned_documents (id) VALUES (old.id);
  END`,
];
