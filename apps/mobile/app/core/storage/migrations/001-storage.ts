export const storageMigration = [
  `CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT) WITHOUT ROWID`,
  `CREATE TABLE files (
    id TEXT PRIMARY KEY NOT NULL,
    state TEXT NOT NULL,
    size_bytes INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE INDEX files_by_state ON files (state, size_bytes)`,
]
