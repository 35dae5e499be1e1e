const CONTACT_ID = "contact_id TEXT NOT NULL REFERENCES chat_contacts (id) ON DELETE CASCADE"

export const chatMigration = [
  `CREATE TABLE chat_identity (
    device_id TEXT NOT NULL,
    registration_secret TEXT NOT NULL,
    identity_public_key BLOB NOT NULL,
    identity_secret_key BLOB NOT NULL,
    credentials TEXT,
    state TEXT NOT NULL,
    display_name TEXT
  )`,
  `CREATE TABLE invites (
    id TEXT PRIMARY KEY NOT NULL,
    code TEXT NOT NULL,
    invite_key BLOB NOT NULL,
    kem_secret_key BLOB NOT NULL,
    identity_secret_key BLOB NOT NULL,
    created_at INTEGER NOT NULL,
    expires_at INTEGER NOT NULL
  )`,
  `CREATE TABLE redemptions (
    invite_id TEXT PRIMARY KEY NOT NULL,
    redemption_id TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE chat_contacts (
    id TEXT PRIMARY KEY NOT NULL,
    relay_user_id TEXT NOT NULL,
    invite_id TEXT NOT NULL,
    alias TEXT,
    peer_public_key BLOB NOT NULL,
    shared_key BLOB NOT NULL,
    previous_shared_key BLOB,
    verified INTEGER NOT NULL,
    disconnected INTEGER NOT NULL,
    draft TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  `CREATE INDEX chat_contacts_by_relay_user ON chat_contacts (relay_user_id)`,
  `CREATE TABLE blocked_contacts (
    relay_user_id TEXT PRIMARY KEY NOT NULL,
    report_reason TEXT
  ) WITHOUT ROWID`,
  `CREATE TABLE ratchets (
    ${CONTACT_ID},
    id TEXT NOT NULL,
    state TEXT,
    starter_key BLOB,
    recency INTEGER NOT NULL,
    is_retired INTEGER NOT NULL,
    has_failed INTEGER NOT NULL,
    PRIMARY KEY (contact_id, id)
  ) WITHOUT ROWID`,
  `CREATE TABLE messages (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    ${CONTACT_ID},
    id TEXT NOT NULL,
    direction TEXT NOT NULL,
    type TEXT NOT NULL,
    body TEXT,
    system_event TEXT,
    reply_to_id TEXT,
    view_once INTEGER NOT NULL,
    viewed_at INTEGER,
    deleted_for_all INTEGER NOT NULL,
    state TEXT NOT NULL,
    is_unread INTEGER NOT NULL,
    stored_at INTEGER NOT NULL,
    sent_at INTEGER NOT NULL,
    authored_at INTEGER NOT NULL,
    edited_at INTEGER,
    own_reaction TEXT,
    own_reacted_at INTEGER NOT NULL,
    peer_reaction TEXT,
    peer_reacted_at INTEGER NOT NULL,
    UNIQUE (contact_id, id)
  )`,
  `CREATE INDEX messages_by_contact ON messages (contact_id, sequence)`,
  `CREATE INDEX unread_messages ON messages (contact_id, is_unread) WHERE is_unread = 1`,
  `CREATE TABLE attachments (
    message_sequence INTEGER PRIMARY KEY REFERENCES messages (sequence) ON DELETE CASCADE,
    state TEXT NOT NULL,
    file_id TEXT,
    file_key BLOB,
    blob_id TEXT,
    mime TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    width REAL,
    height REAL,
    duration_sec REAL,
    waveform TEXT,
    thumbnail BLOB
  )`,
  `CREATE INDEX attachments_by_blob ON attachments (blob_id) WHERE blob_id IS NOT NULL`,
  `CREATE TABLE message_tombstones (
    ${CONTACT_ID},
    message_id TEXT NOT NULL,
    PRIMARY KEY (contact_id, message_id)
  ) WITHOUT ROWID`,
  `CREATE TABLE early_controls (
    ${CONTACT_ID},
    message_id TEXT NOT NULL,
    payload TEXT NOT NULL,
    received_at INTEGER NOT NULL
  )`,
  `CREATE INDEX early_controls_by_message ON early_controls (contact_id, message_id)`,
  `CREATE TABLE received_envelopes (
    ${CONTACT_ID},
    msg_id TEXT NOT NULL,
    payload_id TEXT,
    received_at INTEGER NOT NULL,
    PRIMARY KEY (contact_id, msg_id)
  ) WITHOUT ROWID`,
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    ${CONTACT_ID},
    type TEXT NOT NULL,
    payload_id TEXT,
    message_id TEXT,
    payload TEXT,
    invite_key BLOB,
    has_blob INTEGER NOT NULL,
    state TEXT NOT NULL,
    msg_id TEXT NOT NULL UNIQUE,
    envelope TEXT,
    was_transmitted INTEGER NOT NULL,
    queued_at INTEGER NOT NULL,
    uploaded_at INTEGER,
    accepted_at INTEGER
  )`,
  `CREATE INDEX outbox_by_state ON outbox (state, sequence)`,
  `CREATE INDEX outbox_by_type ON outbox (type)`,
  `CREATE UNIQUE INDEX outbox_by_payload ON outbox (contact_id, payload_id)`,
]
