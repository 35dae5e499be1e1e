import { eq, or, type SQL, sql } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { PairingStore } from "../RelayStore"
import { pairings } from "./schema"

function matchPair(firstId: string, secondId: string): SQL {
  return sql`${pairings.lowerId} = least(${firstId}, ${secondId})
    and ${pairings.higherId} = greatest(${firstId}, ${secondId})`
}

export function createPairingStore(database: NodePgDatabase): PairingStore {
  return {
    async exists(relayUserId, peerId) {
      return (await database.$count(pairings, matchPair(relayUserId, peerId))) > 0
    },

    async listPeerIds(relayUserId) {
      const rows = await database
        .select()
        .from(pairings)
        .where(or(eq(pairings.lowerId, relayUserId), eq(pairings.higherId, relayUserId)))
      return rows.map(({ lowerId, higherId }) => (lowerId === relayUserId ? higherId : lowerId))
    },

    async delete(relayUserId, peerId) {
      await database.delete(pairings).where(matchPair(relayUserId, peerId))
    },
  }
}
