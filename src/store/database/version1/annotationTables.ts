// `page` counts from 1. `rect` ({x, y, w, h}) and `points` ([{x, y}]) are JSON, in unrotated PDF user space.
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
    is_text_shown INTEGER NOT NULL DEFAULT 0,
    stamp_label TEXT,
    stamp_caption TEXT,
    image_path TEXT,
    z_index INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    PRIMARY KEY (document_id, id)
  )`,
];
