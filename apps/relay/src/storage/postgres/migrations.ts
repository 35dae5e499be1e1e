/** Append only: a migration's version is its index plus 1. */
export const MIGRATIONS = [
  `
  create table devices (
    relay_user_id text primary key,
    device_id uuid not null,
    token_hash text not null unique,
    poll_token_hash text not null unique,
    is_banned boolean not null,
    last_sequence bigint not null
  ) with (fillfactor = 70);

  create table invites (
    invite_id text primary key,
    inviter_id text not null references devices on delete cascade,
    payload text not null,
    created_at bigint not null,
    expires_at bigint not null,
    redeemer_id text,
    redemption_id uuid
  );
  create index on invites (inviter_id);

  create table pairings (
    lower_id text not null references devices on delete cascade,
    higher_id text not null references devices on delete cascade,
    primary key (lower_id, higher_id),
    check (lower_id < higher_id)
  );
  create index on pairings (higher_id);

  create table envelopes (
    recipient_id text not null,
    sequence bigint not null,
    sender_id text not null,
    msg_id uuid not null,
    kind text not null,
    nonce text not null,
    ciphertext text not null,
    sent_at bigint not null,
    accepted_at bigint not null,
    has_blob boolean not null,
    primary key (recipient_id, sequence),
    unique (msg_id, recipient_id)
  );
  create index on envelopes (sender_id, recipient_id);
  create index on envelopes (accepted_at);
  -- Ciphertext does not compress.
  alter table envelopes alter ciphertext set storage external;

  create table blobs (
    blob_id uuid primary key,
    sender_id text not null,
    recipient_id text not null,
    size_bytes integer not null,
    created_at bigint not null
  );
  create index on blobs (sender_id);
  create index on blobs (recipient_id);

  create table presence (
    relay_user_id text primary key references devices on delete cascade,
    connection_id text unique,
    is_online boolean not null,
    last_seen_at bigint not null
  );
  create index on presence (last_seen_at) where is_online;

  create table reports (
    reporter_id text not null,
    reported_id text not null,
    reason text not null,
    created_at bigint not null,
    primary key (reporter_id, reported_id)
  );

  -- Required by @socket.io/postgres-adapter.
  create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
  `,
]
