import type { QueuedEnvelope } from "@alcove/protocol"
import { sql } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { EnvelopeRow, QueueCursor } from "../RelayStore"

type PageRow = QueuedEnvelope & { pageIndex: number; sequence: number; hasBlob: boolean }

/** Reads the next page of many queues in one query. `float8` makes the driver return numbers. */
export async function listEnvelopePages(
  database: NodePgDatabase,
  cursors: QueueCursor[],
  maxPageBytes: number,
): Promise<EnvelopeRow[][]> {
  const { rows } = await database.execute<PageRow>(sql`
    select ordinality::integer - 1 as "pageIndex", sequence::float8, has_blob as "hasBlob",
      recipient_id as "to", sender_id as "from", msg_id as "msgId", kind, nonce, ciphertext,
      sent_at::float8 as ts
    from rows from (
      json_to_recordset(${JSON.stringify(cursors)})
        as ("recipientId" text, "afterSequence" bigint, "maxCount" integer)
    ) with ordinality as cursors
    cross join lateral (
      select *, sum(octet_length(ciphertext))
        over (order by sequence rows unbounded preceding) as end_offset
      from (
        select * from envelopes
        where recipient_id = "recipientId" and sequence > "afterSequence"
        order by sequence limit "maxCount"
      ) as candidates
    ) as page
    where end_offset - octet_length(ciphertext) < ${maxPageBytes}
    order by ordinality, page.sequence
  `)
  const pages = cursors.map((): EnvelopeRow[] => [])
  for (const { pageIndex, sequence, hasBlob, ...envelope } of rows) {
    pages[pageIndex]?.push({ envelope, sequence, hasBlob })
  }
  return pages
}
