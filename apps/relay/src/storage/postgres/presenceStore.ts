import { and, eq, lt } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { PresenceStore } from "../RelayStore"
import { matchAny } from "./conditions"
import { presence } from "./schema"

export function createPresenceStore(database: NodePgDatabase): PresenceStore {
  return {
    async upsert(row) {
      await database
        .insert(presence)
        .values(row)
        .onConflictDoUpdate({ target: presence.relayUserId, set: row })
    },

    async findMany(relayUserIds) {
      return database.select().from(presence).where(matchAny(presence.relayUserId, relayUserIds))
    },

    async markOnline(connectionIds, lastSeenAt) {
      await database
        .update(presence)
        .set({ isOnline: true, lastSeenAt })
        .where(matchAny(presence.connectionId, connectionIds))
    },

    async markOffline(connectionId, lastSeenAt) {
      const { rowCount } = await database
        .update(presence)
        .set({ isOnline: false, connectionId: null, lastSeenAt })
        .where(eq(presence.connectionId, connectionId))
      return rowCount === 1
    },

    async markStaleOffline(cutoff) {
      const rows = await database
        .update(presence)
        .set({ isOnline: false })
        .where(and(eq(presence.isOnline, true), lt(presence.lastSeenAt, cutoff)))
        .returning()
      return rows.map(({ relayUserId }) => relayUserId)
    },

    async delete(relayUserId) {
      const { rowCount } = await database
        .delete(presence)
        .where(eq(presence.relayUserId, relayUserId))
      return rowCount === 1
    },
  }
}
