import { createAdapter } from "@socket.io/postgres-adapter"
import { sql } from "drizzle-orm"
import { drizzle } from "drizzle-orm/node-postgres"
import type { Pool } from "pg"
import type { ServerOptions } from "socket.io"

import type { RelayStore } from "../RelayStore"
import { createBlobIndex } from "./blobIndex"
import { createPool } from "./createPool"
import { createDeviceStore } from "./deviceStore"
import { createEnvelopeStore } from "./envelopeStore"
import { createInviteStore } from "./inviteStore"
import { migrateDatabase } from "./migrateDatabase"
import { createPairingStore } from "./pairingStore"
import { createPresenceStore } from "./presenceStore"
import { createReportStore } from "./reportStore"

const QUERY_POOL_SIZE = 10
/** One connection listens and one publishes, which keeps signals in order. */
const SIGNAL_POOL_SIZE = 2

export interface PostgresConnection {
  store: RelayStore
  /** Starts listening for other nodes' signals. Closing the Socket.IO server stops it. */
  createAdapter: () => ServerOptions["adapter"]
  close: () => Promise<void>
}

function createStore(pool: Pool): RelayStore {
  const database = drizzle({ client: pool, casing: "snake_case" })
  return {
    devices: createDeviceStore(database),
    invites: createInviteStore(database),
    pairings: createPairingStore(database),
    envelopes: createEnvelopeStore(database, pool),
    blobs: createBlobIndex(database),
    presence: createPresenceStore(database),
    reports: createReportStore(database),
    async checkHealth() {
      await database.execute(sql`select 1`)
    },
  }
}

/** Migrates the database at `databaseUrl` and opens this node's pools. */
export async function connectPostgres(databaseUrl: string): Promise<PostgresConnection> {
  await migrateDatabase(databaseUrl)
  const queryPool = createPool(databaseUrl, QUERY_POOL_SIZE)
  const signalPool = createPool(databaseUrl, SIGNAL_POOL_SIZE)
  return {
    store: createStore(queryPool),
    createAdapter: () => createAdapter(signalPool),
    async close() {
      await Promise.all([queryPool.end(), signalPool.end()])
    },
  }
}
