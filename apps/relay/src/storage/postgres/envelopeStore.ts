import { and, count, eq, lt, max, sql, sum } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { EnvelopeStore } from "../RelayStore"
import { appendEnvelopes } from "./appendEnvelopes"
import { matchRoute } from "./conditions"
import { listEnvelopePages } from "./listEnvelopePages"
import { envelopes } from "./schema"

export function createEnvelopeStore(database: NodePgDatabase): EnvelopeStore {
  return {
    append: (batch, acceptedAt) => appendEnvelopes(database, batch, acceptedAt),

    listPages: (cursors, maxPageBytes) => listEnvelopePages(database, cursors, maxPageBytes),

    async findLatestSequence(recipientId, kind) {
      const [row] = await database
        .select({ sequence: max(envelopes.sequence) })
        .from(envelopes)
        .where(and(eq(envelopes.recipientId, recipientId), eq(envelopes.kind, kind)))
      return row?.sequence ?? 0
    },

    async measureUsage(route) {
      const [usage] = await database
        .select({ count: count(), sizeBytes: sum(sql`octet_length(${envelopes.ciphertext})`) })
        .from(envelopes)
        .where(matchRoute(envelopes, route))
      return { count: usage?.count ?? 0, sizeBytes: Number(usage?.sizeBytes ?? 0) }
    },

    async deleteMany(keys) {
      const { rows } = await database.execute<{ msgId: string }>(sql`
        with deleted as (
          delete from envelopes
          using json_to_recordset(${JSON.stringify(keys)}) as keys ("recipientId" text, "msgId" uuid)
          where recipient_id = "recipientId" and msg_id = "msgId"
          returning "msgId", has_blob
        )
        select "msgId" from deleted where has_blob
      `)
      return rows.map(({ msgId }) => msgId)
    },

    async deleteByRoute(filter) {
      await database.delete(envelopes).where(matchRoute(envelopes, filter))
    },

    async deleteAcceptedBefore(cutoff) {
      await database.delete(envelopes).where(lt(envelopes.acceptedAt, cutoff))
    },
  }
}
