export const ANNOTATION_TABLES = [
  `CREATE TABLE annotations (
    id TEXT NOT NULL,
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page INTEGER NOT NULL,
    type TEXT NOT NULL,
    rect TEXT NOT NULL,
    points TEXT,
    color TEXT NOT NULL,
    stroke_width REAL NOT NULL,
    opacity REAL NOT NULL,
    text TEXT,
    stamp_label TEXT,
    image_path TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    PRIMARY KEY (document_id, id)
  )`,
];
