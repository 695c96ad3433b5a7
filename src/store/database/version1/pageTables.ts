export const PAGE_TABLES = [
  `CREATE TABLE diagram_pages (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    name TEXT NOT NULL,
    width_in REAL NOT NULL,
    height_in REAL NOT NULL,
    render_status TEXT NOT NULL DEFAULT 'pending',
    renderer_version INTEGER,
    svg_path TEXT,
    problem TEXT,
    warnings TEXT NOT NULL DEFAULT '[]',
    layers TEXT NOT NULL DEFAULT '[]',
    search_text TEXT NOT NULL DEFAULT '',
    text TEXT NOT NULL DEFAULT '',
    PRIMARY KEY (document_id, page_index)
  )`,
  `CREATE TABLE unfinished_engine_steps (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    step_name TEXT NOT NULL,
    start_count INTEGER NOT NULL,
    PRIMARY KEY (document_id, step_name)
  )`,
  `CREATE TABLE converted_pages (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    source_page_index INTEGER NOT NULL,
    layer_key TEXT NOT NULL,
    scale REAL NOT NULL,
    offset_x REAL NOT NULL,
    offset_y REAL NOT NULL,
    PRIMARY KEY (document_id, page_index)
  )`,
  `CREATE TABLE view_positions (
    document_id TEXT PRIMARY KEY NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    position TEXT NOT NULL
  )`,
  `CREATE TABLE layer_overrides (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    visible_layer_ids TEXT NOT NULL,
    PRIMARY KEY (document_id, page_index)
  )`,
];
