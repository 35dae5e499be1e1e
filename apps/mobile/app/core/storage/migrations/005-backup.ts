export const backupMigration = [
  `CREATE TABLE backup_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    refresh_token TEXT,
    archive_name TEXT,
    inherited_archive_id TEXT,
    drive_backup TEXT,
    file_saved_at INTEGER,
    recovery_key TEXT,
    pending_recovery_key TEXT,
    is_recovery_key_offered INTEGER NOT NULL,
    restored_backup_at INTEGER
  )`,
]
