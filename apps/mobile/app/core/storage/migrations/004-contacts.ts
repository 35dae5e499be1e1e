export const contactsMigration = [
  `CREATE TABLE hidden_contacts (
    id TEXT PRIMARY KEY NOT NULL,
    display_name TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    search_text TEXT NOT NULL,
    photo_file_id TEXT,
    thumbnail_file_id TEXT,
    system_id TEXT,
    added_at INTEGER NOT NULL,
    fields TEXT NOT NULL,
    draft TEXT
  )`,
  // With search_text in the index, a search reads only the rows that match.
  `CREATE INDEX hidden_contacts_by_name ON hidden_contacts (sort_key, id, search_text)`,
  `CREATE INDEX hidden_contacts_by_system_id ON hidden_contacts (system_id)`,
]
