import { sql } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { EnvelopeKey } from "../RelayStore"

/**
 * A queue's statistics are usually stale, so a join can scan a whole backlog for every key. The
 * subquery forces one lookup per key, and `is not distinct from` leaves it only the `msg_id` index.
 */
export async function deleteEnvelopes(
  database: NodePgDatabase,
  keys: EnvelopeKey[],
): Promise<string[]> {
  const { rows } = await database.execute<{ msgId: string }>(sql`
    with deleted as (
      delete from envelopes where ctid = any(array(
        select (
          select ctid from envelopes
          where msg_id = "msgId" and recipient_id is not distinct from "recipientId"
        )
        from json_to_recordset(${JSON.stringify(keys)}) as keys ("recipientId" text, "msgId" uuid)
      ))
      returning msg_id, has_blob
    )
    select msg_id as "msgId" from deleted where has_blob
  `)
  return rows.map(({ msgId }) => msgId)
}
