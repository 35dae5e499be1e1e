import type { QueuedEnvelope } from "@alcove/protocol"
import { type SQL, sql } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { AppendResult } from "../RelayStore"

/** One per envelope of a paired sender. `sequence` is null for a duplicate. */
type AppendedRow = { index: number; sequence: string | null; hasBlob: boolean }

/**
 * One statement, and so one commit, for the whole batch.
 *
 * - `paired` locks the pairings, so a removal waits for this commit and then sees its rows.
 * - `locked` locks the recipients in sorted order, so two nodes cannot deadlock. Each lock is held
 *   until the commit, which makes sequence order equal commit order: a reader never skips a row.
 */
function buildAppendStatement(envelopes: QueuedEnvelope[], acceptedAt: number): SQL {
  return sql`
    with paired as materialized (
      select batch.*
      from rows from (
        json_to_recordset(${JSON.stringify(envelopes)}) as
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
        base_sequence + row_number() over (partition by recipient_id order by ordinal) as sequence
      from paired join allocated using (recipient_id)
    ), inserted as (
      insert into envelopes (recipient_id, sequence, sender_id, msg_id, kind, nonce, ciphertext,
        sent_at, accepted_at, has_blob)
      select recipient_id, sequence, sender_id, msg_id, kind, nonce, ciphertext, sent_at,
        ${acceptedAt}, exists (
          select from blobs where blob_id = msg_id and blobs.sender_id = numbered.sender_id
            and blobs.recipient_id = numbered.recipient_id
        )
      from numbered order by ordinal
      on conflict (msg_id, recipient_id) do nothing
      returning recipient_id, sequence, has_blob
    )
    select ordinal::integer - 1 as index, inserted.sequence, has_blob as "hasBlob"
    from numbered left join inserted using (recipient_id, sequence)
  `
}

export async function appendEnvelopes(
  database: NodePgDatabase,
  envelopes: QueuedEnvelope[],
  acceptedAt: number,
): Promise<AppendResult[]> {
  const { rows } = await database.execute<AppendedRow>(buildAppendStatement(envelopes, acceptedAt))
  const rowsByIndex = new Map(rows.map((row) => [row.index, row]))
  return envelopes.map((envelope, index) => {
    const row = rowsByIndex.get(index)
    if (!row) return { status: "notPaired" }
    const { sequence, hasBlob } = row
    if (sequence === null) return { status: "duplicate" }
    return { status: "stored", row: { envelope, sequence: Number(sequence), hasBlob } }
  })
}
