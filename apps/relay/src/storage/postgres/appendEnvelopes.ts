import type { QueuedEnvelope } from "@alcove/protocol"
import type { Pool } from "pg"

import type { AppendResult } from "../RelayStore"

/** One per envelope of a paired sender. */
type AppendedRow = { index: number; sequence: string; hasBlob: boolean; isDuplicate: boolean }

/**
 * One statement, and so one commit, for the whole batch.
 *
 * - `paired` locks the pairings, so a removal waits for this commit and then sees its rows.
 * - `locked` locks the recipients in sorted order, so two nodes cannot deadlock. Each lock is held
 *   until the commit, which makes sequence order equal commit order: a reader never skips a row.
 * - Later steps use lookups in place of joins. PostgreSQL estimates one row for `paired`, and would
 *   choose nested loops that are quadratic in the batch size.
 */
const APPEND_STATEMENT = `
  with paired as materialized (
    select batch.*
    from rows from (
      json_to_recordset($1) as
        ("to" text, "from" text, "msgId" uuid, kind text, nonce text, ciphertext text, ts bigint)
    ) with ordinality
      as batch (recipient_id, sender_id, msg_id, kind, nonce, ciphertext, sent_at, ordinal)
    join pairings on lower_id = least(sender_id, recipient_id)
      and higher_id = greatest(sender_id, recipient_id)
    for key share of pairings
  ), locked as materialized (
    select relay_user_id, row_count
    from devices
    join (select recipient_id, count(*) as row_count from paired group by recipient_id) as counts
      on recipient_id = relay_user_id
    order by relay_user_id
    for no key update of devices
  ), allocated as (
    update devices set last_sequence = last_sequence + row_count
    from locked where devices.relay_user_id = locked.relay_user_id
    returning devices.relay_user_id as recipient_id, last_sequence - row_count as base_sequence
  ), numbered as (
    select paired.*,
      ((select jsonb_object_agg(recipient_id, base_sequence) from allocated) -> recipient_id)::bigint
        + row_number() over (partition by recipient_id order by ordinal) as sequence,
      exists (
        select from blobs where blob_id = msg_id and blobs.sender_id = paired.sender_id
          and blobs.recipient_id = paired.recipient_id
      ) as has_blob
    from paired
  ), inserted as (
    insert into envelopes
      (recipient_id, sequence, sender_id, msg_id, kind, nonce, ciphertext, sent_at, has_blob,
        accepted_at)
    select recipient_id, sequence, sender_id, msg_id, kind, nonce, ciphertext, sent_at, has_blob, $2
    from numbered order by ordinal
    on conflict (msg_id, recipient_id) do nothing
    returning recipient_id, sequence
  )
  select ordinal::integer - 1 as index, sequence, has_blob as "hasBlob",
    (recipient_id, sequence) not in (select * from inserted) as "isDuplicate"
  from numbered
`

export async function appendEnvelopes(
  pool: Pool,
  envelopes: QueuedEnvelope[],
  acceptedAt: number,
): Promise<AppendResult[]> {
  // A named statement is planned once per connection; planning costs more than a small batch.
  const { rows } = await pool.query<AppendedRow>({
    name: "append_envelopes",
    text: APPEND_STATEMENT,
    values: [JSON.stringify(envelopes), acceptedAt],
  })
  const rowsByIndex = new Map(rows.map((row) => [row.index, row]))
  return envelopes.map((envelope, index) => {
    const row = rowsByIndex.get(index)
    if (!row) return { status: "notPaired" }
    const { sequence, hasBlob, isDuplicate } = row
    if (isDuplicate) return { status: "duplicate" }
    return { status: "stored", row: { envelope, sequence: Number(sequence), hasBlob } }
  })
}
