/** Adds (`+`) or subtracts (`-`) one item's share of its album's totals. */
function buildTotalsUpdate(row: "NEW" | "OLD", operator: "+" | "-"): string {
  const isActive = `(${row}.deleted_at IS NULL)`
  return `UPDATE albums SET
    item_count = item_count ${operator} ${isActive},
    size_bytes = size_bytes ${operator} ${isActive} * ${row}.size_bytes,
    original_count = original_count ${operator} ${isActive} * ${row}.has_original,
    trashed_count = trashed_count ${operator} (NOT ${isActive})
  WHERE id = ${row}.album_id;`
}

const UNDELETE_ALBUM = `UPDATE albums SET is_deleted = 0
  WHERE id = NEW.album_id AND is_deleted AND NEW.deleted_at IS NULL;`

export const mediaMigration = [
  `CREATE TABLE albums (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    cover_item_id TEXT,
    sort_order TEXT NOT NULL,
    is_deleted INTEGER NOT NULL,
    item_count INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    original_count INTEGER NOT NULL,
    trashed_count INTEGER NOT NULL
  )`,
  `CREATE TABLE items (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    album_id TEXT NOT NULL REFERENCES albums (id),
    kind TEXT NOT NULL,
    file_name TEXT NOT NULL,
    mime TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    duration_sec REAL,
    width INTEGER,
    height INTEGER,
    file_id TEXT NOT NULL,
    thumbnail_file_id TEXT,
    preview_file_id TEXT,
    taken_at INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    deleted_at INTEGER,
    has_original INTEGER NOT NULL,
    asset_id TEXT,
    asset_modified_at INTEGER,
    has_extra_content INTEGER NOT NULL,
    is_picker_copy INTEGER NOT NULL
  )`,
  `CREATE INDEX items_by_taken_at ON items (album_id, taken_at) WHERE deleted_at IS NULL`,
  `CREATE INDEX items_by_added_at ON items (album_id, added_at) WHERE deleted_at IS NULL`,
  `CREATE INDEX items_by_deleted_at ON items (deleted_at) WHERE deleted_at IS NOT NULL`,
  `CREATE INDEX items_by_asset ON items (asset_id) WHERE asset_id IS NOT NULL`,
  `CREATE INDEX items_by_original ON items (has_original) WHERE deleted_at IS NULL`,
  `CREATE TRIGGER items_inserted AFTER INSERT ON items BEGIN
    ${buildTotalsUpdate("NEW", "+")}
    ${UNDELETE_ALBUM}
  END`,
  `CREATE TRIGGER items_updated AFTER UPDATE OF album_id, deleted_at, has_original ON items BEGIN
    ${buildTotalsUpdate("OLD", "-")}
    ${buildTotalsUpdate("NEW", "+")}
    ${UNDELETE_ALBUM}
  END`,
  `CREATE TRIGGER items_deleted AFTER DELETE ON items BEGIN
    ${buildTotalsUpdate("OLD", "-")}
  END`,
]
