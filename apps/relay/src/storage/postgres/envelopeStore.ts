import { and, count, eq, lt, max, sql, sum } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"
import type { Pool } from "pg"

import type { EnvelopeStore } from "../RelayStore"
import { appendEnvelopes } from "./appendEnvelopes"
import { matchRoute } from "./conditions"
import { deleteEnvelopes } from "./deleteEnvelopes"
import { listEnvelopePages } from "./listEnvelopePages"
import { envelopes } from "./schema"

export function createEnvelopeStore(database: NodePgDatabase, pool: Pool): EnvelopeStore {
  return {
    append: (batch, acceptedAt) => appendEnvelopes(pool, batch, acceptedAt),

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

    deleteMany: (keys) => deleteEnvelopes(database, keys),

    async deleteByRoute(filter) {
      await database.delete(envelopes).where(matchRoute(envelopes, filter))
    },

    async deleteAcceptedBefore(cutoff) {
      await database.delete(envelopes).where(lt(envelopes.acceptedAt, cutoff))
    },
  }
}
