import { and, count, eq, lt, notExists, sum } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { BlobIndex } from "../RelayStore"
import { matchAny, matchRoute } from "./conditions"
import { blobs, envelopes } from "./schema"

export function createBlobIndex(database: NodePgDatabase): BlobIndex {
  return {
    async upsert(blob) {
      const { rowCount } = await database
        .insert(blobs)
        .values(blob)
        .onConflictDoUpdate({ target: blobs.blobId, set: blob, setWhere: matchRoute(blobs, blob) })
      return rowCount === 1
    },

    async findMany(blobIds) {
      return database.select().from(blobs).where(matchAny(blobs.blobId, blobIds))
    },

    async measureUsage(senderId) {
      const [usage] = await database
        .select({ count: count(), sizeBytes: sum(blobs.sizeBytes) })
        .from(blobs)
        .where(eq(blobs.senderId, senderId))
      return { count: usage?.count ?? 0, sizeBytes: Number(usage?.sizeBytes ?? 0) }
    },

    async delete(blobId) {
      await database.delete(blobs).where(eq(blobs.blobId, blobId))
    },

    async deleteByRoute(filter) {
      const rows = await database.delete(blobs).where(matchRoute(blobs, filter)).returning()
      return rows.map(({ blobId }) => blobId)
    },

    async deleteOrphans(cutoff) {
      const namingEnvelopes = database
        .select()
        .from(envelopes)
        .where(and(eq(envelopes.msgId, blobs.blobId), eq(envelopes.recipientId, blobs.recipientId)))
      await database
        .delete(blobs)
        .where(and(lt(blobs.createdAt, cutoff), notExists(namingEnvelopes)))
    },
  }
}
