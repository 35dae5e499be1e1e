import { Pool, type PoolClient } from "pg"

export const CONNECT_TIMEOUT_MS = 5000
const QUERY_TIMEOUT_MS = 15_000
const KEEP_ALIVE_DELAY_MS = 30_000

/**
 * Frees the slot of an acquired client whose connection fails. The Socket.IO adapter never releases
 * a lost listener, nor drizzle a client whose `begin` fails, so outages would exhaust the pool.
 */
function releaseFailedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>()
  pool.on("acquire", (client) => acquiredClients.add(client))
  pool.on("release", (_error, client) => acquiredClients.delete(client))
  pool.on("connect", (client) => {
    client.on("error", () => {
      // Deferred, so that a holder which does release its client goes first.
      setImmediate(() => {
        if (acquiredClients.has(client)) client.release(true)
      })
    })
  })
}

/** Creates a pool that survives the loss of any connection, whether idle or acquired. */
export function createPool(connectionString: string, maxConnectionCount: number): Pool {
  const pool = new Pool({
    connectionString,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  })
  pool.on("error", () => {
    // The pool has already discarded the idle client. With no listener, the process would exit.
  })
  releaseFailedClients(pool)
  return pool
}
