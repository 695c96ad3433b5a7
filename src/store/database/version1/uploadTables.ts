export const UPLOAD_TABLES = [
  `CREATE TABLE cloud_accounts (
    id TEXT PRIMARY KEY NOT NULL,
    provider TEXT NOT NULL UNIQUE,
    display_name TEXT NOT NULL,
    token_ref TEXT NOT NULL,
    linked_at TEXT NOT NULL,
    status TEXT NOT NULL
  )`,
  `CREATE TABLE upload_jobs (
    id TEXT PRIMARY KEY NOT NULL,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    account_id TEXT NOT NULL REFERENCES cloud_accounts (id) ON DELETE CASCADE,
    format TEXT NOT NULL,
    file_path TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    remote_path TEXT NOT NULL,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    next_attempt_at TEXT,
    confirmed_bytes INTEGER NOT NULL DEFAULT 0,
    checkpoint_json TEXT,
    error TEXT,
    error_detail TEXT,
    remote_id TEXT,
    completed_at TEXT
  )`,
  'CREATE INDEX upload_jobs_by_document ON upload_jobs (document_id)',
];
