PRAGMA user_version = 1;
CREATE TABLE preferences (key TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL);
CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    parent_id TEXT REFERENCES folders (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    search_name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
CREATE INDEX folders_by_parent ON folders (parent_id);
CREATE UNIQUE INDEX folders_by_name ON folders (ifnull(parent_id, ''), name_key);
CREATE TABLE documents (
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
  );
CREATE INDEX documents_by_folder ON documents (folder_id);
CREATE INDEX documents_by_source ON documents (source_document_id);
CREATE UNIQUE INDEX documents_by_name ON documents (ifnull(folder_id, ''), name_key, kind);
CREATE TABLE orphaned_documents (id TEXT PRIMARY KEY NOT NULL);
CREATE TRIGGER after_document_insert AFTER INSERT ON documents BEGIN
    DELETE FROM orphaned_documents WHERE id = new.id;
  END;
CREATE TRIGGER after_document_delete AFTER DELETE ON documents BEGIN
    INSERT INTO orphaned_documents (id) VALUES (old.id);
  END;
CREATE TABLE diagram_pages (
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
  );
CREATE TABLE unfinished_engine_steps (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    step_name TEXT NOT NULL,
    start_count INTEGER NOT NULL,
    PRIMARY KEY (document_id, step_name)
  );
CREATE TABLE converted_pages (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    source_page_index INTEGER NOT NULL,
    layer_key TEXT NOT NULL,
    scale REAL NOT NULL,
    offset_x REAL NOT NULL,
    offset_y REAL NOT NULL,
    PRIMARY KEY (document_id, page_index)
  );
CREATE TABLE view_positions (
    document_id TEXT PRIMARY KEY NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    position TEXT NOT NULL
  );
CREATE TABLE layer_overrides (
    document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page_index INTEGER NOT NULL,
    visible_layer_ids TEXT NOT NULL,
    PRIMARY KEY (document_id, page_index)
  );
CREATE TABLE annotations (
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
  );
CREATE TABLE cloud_accounts (
    id TEXT PRIMARY KEY NOT NULL,
    provider TEXT NOT NULL UNIQUE,
    display_name TEXT NOT NULL,
    token_ref TEXT NOT NULL,
    linked_at TEXT NOT NULL,
    status TEXT NOT NULL
  );
CREATE TABLE upload_jobs (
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
  );
CREATE INDEX upload_jobs_by_document ON upload_jobs (document_id);
INSERT INTO preferences VALUES ('appearance', '"dark"');
INSERT INTO preferences VALUES ('sortOrder', '"name"');
INSERT INTO preferences VALUES ('listLayout', '"grid"');
INSERT INTO preferences VALUES ('convertSettings', '{"documentId":"diagram-id","settings":{"pageRange":"1,3","paper":"a3","orientation":"auto","marginMm":10,"bookmarks":true,"background":"asDrawn","colorMode":"color"}}');
INSERT INTO preferences VALUES ('annotationColor', '"#1667D9"');
INSERT INTO preferences VALUES ('authorName', '"Site engineer"');
INSERT INTO preferences VALUES ('recentStampLabels', '["AS BUILT"]');
INSERT INTO preferences VALUES ('shareFormat', '"original"');
INSERT INTO preferences VALUES ('uploadProvider', '"gdrive"');
INSERT INTO preferences VALUES ('uploadFolder', '"/Site A"');
INSERT INTO preferences VALUES ('toolStyles', '{"note":{},"highlight":{"color":"#FFD60A","opacity":0.7},"ink":{"strokeWidth":7,"referenceScale":1}}');
INSERT INTO folders VALUES ('7EZBWfL-Rl5WL4GgZw9Zp', NULL, 'Site A', 'site a', 'site a', 'sitea', '2027-01-09T18:30:08.212Z', '2027-01-09T18:30:08.212Z');
INSERT INTO folders VALUES ('F5wKnFy7l8muMZihxqNIk', '7EZBWfL-Rl5WL4GgZw9Zp', 'Étage 2', 'étage 2', 'etage 00000000000000000002', 'etage2', '2027-01-09T18:30:08.284Z', '2027-01-09T18:30:08.284Z');
INSERT INTO documents VALUES ('jI5NNG5thgfLeIJUBy46E', 'F5wKnFy7l8muMZihxqNIk', 'Site', 'site', 'site', 'site', 'vsdx', 'Site', 'vsdx', 'documents/jI5NNG5thgfLeIJUBy46E/original.vsdx', 3736, 3, NULL, 'partial', NULL, '16.0.0', NULL, NULL, '2027-01-09T18:30:09.357Z', '2027-01-09T18:30:09.357Z');
INSERT INTO documents VALUES ('R5bobp235_CPX6oj9WXCw', 'F5wKnFy7l8muMZihxqNIk', 'Site', 'site', 'site', 'site', 'pdf', NULL, 'pdf', 'documents/R5bobp235_CPX6oj9WXCw/original.pdf', 10253, 3, 'jI5NNG5thgfLeIJUBy46E', 'ok', NULL, NULL, NULL, NULL, '2027-01-09T18:30:25.939Z', '2027-01-09T18:30:35.499Z');
INSERT INTO orphaned_documents VALUES ('unfinished-import');
INSERT INTO diagram_pages VALUES ('jI5NNG5thgfLeIJUBy46E', 0, 'Plan', 11.0, 8.5, 'ok', 1, 'cache/documents/jI5NNG5thgfLeIJUBy46E/renderer-1/page-0.screen.asDrawn.stored.svg', NULL, '[]', '[{"id":0,"name":"Labels","isVisible":true,"isPrintable":true}]', 'planlabel', 'Plan label');
INSERT INTO diagram_pages VALUES ('jI5NNG5thgfLeIJUBy46E', 1, 'Racks', 11.0, 8.5, 'failed', 1, NULL, 'damaged', '[]', '[]', '', '');
INSERT INTO diagram_pages VALUES ('jI5NNG5thgfLeIJUBy46E', 2, 'Power', 11.0, 8.5, 'ok', 1, 'cache/documents/jI5NNG5thgfLeIJUBy46E/renderer-1/page-2.screen.asDrawn.stored.svg', NULL, '[]', '[{"id":0,"name":"Labels","isVisible":true,"isPrintable":true}]', 'powerlabel', 'Power label');
INSERT INTO unfinished_engine_steps VALUES ('jI5NNG5thgfLeIJUBy46E', 'draw page 0', 1);
INSERT INTO converted_pages VALUES ('R5bobp235_CPX6oj9WXCw', 0, 0, 'stored', 1.0, 0.0, 0.0);
INSERT INTO converted_pages VALUES ('R5bobp235_CPX6oj9WXCw', 1, 1, 'stored', 1.0, 0.0, 0.0);
INSERT INTO converted_pages VALUES ('R5bobp235_CPX6oj9WXCw', 2, 2, '0', 1.0, 0.0, 0.0);
INSERT INTO view_positions VALUES ('jI5NNG5thgfLeIJUBy46E', '{"pageIndex":2,"center":{"x":144,"y":504},"scale":3,"isFitted":false}');
INSERT INTO layer_overrides VALUES ('jI5NNG5thgfLeIJUBy46E', 2, '[]');
INSERT INTO annotations VALUES ('iLFt7taHocen8QirKpmwN', 'R5bobp235_CPX6oj9WXCw', 1, 'image', '{"x":100,"y":412,"w":200,"h":100}', NULL, '#E5322D', 2.0, 1.0, NULL, 0, NULL, NULL, 'images/woDAv1San8o1pygFI83I2.jpg', 1, '2027-01-09T18:30:35.453Z', '2027-01-09T18:30:35.453Z');
INSERT INTO annotations VALUES ('WEwsgOOxumWcGNWd0Gxpq', 'R5bobp235_CPX6oj9WXCw', 3, 'ink', '{"x":100,"y":412,"w":200,"h":100}', '[{"x":100,"y":512},{"x":300,"y":412}]', '#E5322D', 2.0, 1.0, NULL, 0, NULL, NULL, NULL, 2, '2027-01-09T18:30:35.453Z', '2027-01-09T18:30:35.453Z');
INSERT INTO annotations VALUES ('vA7fL8wXIkSnLC0zfpPNM', 'R5bobp235_CPX6oj9WXCw', 3, 'arrow', '{"x":100,"y":412,"w":200,"h":100}', '[{"x":100,"y":512},{"x":300,"y":412}]', '#E5322D', 2.0, 1.0, NULL, 0, NULL, NULL, NULL, 3, '2027-01-09T18:30:35.453Z', '2027-01-09T18:30:35.453Z');
INSERT INTO annotations VALUES ('LMHbXNoXU65bk6gIF7ZtP', 'R5bobp235_CPX6oj9WXCw', 3, 'line', '{"x":100,"y":412,"w":200,"h":100}', '[{"x":100,"y":512},{"x":300,"y":412}]', '#E5322D', 2.0, 1.0, NULL, 0, NULL, NULL, NULL, 4, '2027-01-09T18:30:35.454Z', '2027-01-09T18:30:35.454Z');
INSERT INTO annotations VALUES ('AbEU8TX49Ov5OImdb2A75', 'R5bobp235_CPX6oj9WXCw', 3, 'oval', '{"x":100,"y":412,"w":200,"h":100}', NULL, '#E5322D', 2.0, 1.0, NULL, 0, NULL, NULL, NULL, 5, '2027-01-09T18:30:35.454Z', '2027-01-09T18:30:35.454Z');
INSERT INTO annotations VALUES ('1_MkVk2HDXQpEBg2jreee', 'R5bobp235_CPX6oj9WXCw', 3, 'rectangle', '{"x":100,"y":412,"w":200,"h":100}', NULL, '#E5322D', 2.0, 1.0, NULL, 0, NULL, NULL, NULL, 6, '2027-01-09T18:30:35.454Z', '2027-01-09T18:30:35.454Z');
INSERT INTO annotations VALUES ('I4SYMqO7nLYhNA4F9OIYJ', 'R5bobp235_CPX6oj9WXCw', 3, 'highlight', '{"x":100,"y":412,"w":200,"h":100}', NULL, '#E5322D', 2.0, 1.0, NULL, 0, NULL, NULL, NULL, 7, '2027-01-09T18:30:35.454Z', '2027-01-09T18:30:35.454Z');
INSERT INTO annotations VALUES ('e44wwy3LTFre5X7hHM7kP', 'R5bobp235_CPX6oj9WXCw', 3, 'note', '{"x":100,"y":412,"w":200,"h":100}', NULL, '#E5322D', 2.0, 1.0, 'Check this', 0, NULL, NULL, NULL, 8, '2027-01-09T18:30:35.454Z', '2027-01-09T18:30:35.454Z');
INSERT INTO annotations VALUES ('4m-pq0K5flqWezN9YP-E6', 'R5bobp235_CPX6oj9WXCw', 3, 'stamp', '{"x":100,"y":412,"w":200,"h":100}', NULL, '#E5322D', 2.0, 1.0, NULL, 0, 'APPROVED', NULL, NULL, 9, '2027-01-09T18:30:35.454Z', '2027-01-09T18:30:35.454Z');
INSERT INTO cloud_accounts VALUES ('CHOLm3fwzI-7cehgoneT-', 'dropbox', 'site-a@example.com', 'cloud.dropbox', '2027-01-09T18:30:35.558Z', 'connected');
INSERT INTO cloud_accounts VALUES ('aRYcK2dkfwL7OC0YNktbL', 'gdrive', 'site-a@example.com', 'cloud.gdrive', '2027-01-09T18:30:36.199Z', 'connected');
INSERT INTO upload_jobs VALUES ('n92pubhbHp0sFYHgA8AeU', 'R5bobp235_CPX6oj9WXCw', 'CHOLm3fwzI-7cehgoneT-', 'pdf', 'uploads/n92pubhbHp0sFYHgA8AeU', 'application/pdf', 10253, '/Diagrams/Site.pdf', 'done', 0, NULL, 10253, NULL, NULL, NULL, 'file-1', '2027-01-09T18:30:36.106Z');
INSERT INTO upload_jobs VALUES ('hvA5kYcBPih_7FRfoISxJ', 'R5bobp235_CPX6oj9WXCw', 'aRYcK2dkfwL7OC0YNktbL', 'pdf', 'uploads/hvA5kYcBPih_7FRfoISxJ', 'application/pdf', 10253, '/Diagrams/Site.pdf', 'uploading', 0, NULL, 3078, '{"sessionId":"M_2ZeAlpJ0idE45_XvOa6","confirmedBytes":3078}', NULL, NULL, NULL, NULL);
