import cors from "@fastify/cors"
import path from "node:path"

import { InMemoryRelayStore } from "./InMemoryRelayStore"
import { RELAXED_RATE_LIMITS } from "./relaxedRateLimits"
import { exitWithError } from "../../apps/relay/src/exitWithError"
import { createRelay } from "../../apps/relay/src/server"
import { connectPostgres } from "../../apps/relay/src/storage/postgres/connectPostgres"

const DEFAULT_PORT = 4000
const DATA_DIRECTORY = path.join(__dirname, "../../.data")

async function main(): Promise<void> {
  const databaseUrl = String(process.env.DATABASE_URL ?? "")
  const postgres = databaseUrl ? await connectPostgres(databaseUrl) : undefined
  const storeName = postgres ? "postgres" : "in-memory"
  const { app } = await createRelay({
    store: postgres?.store ?? new InMemoryRelayStore(),
    // One directory per store, because a relay deletes the files that its store does not list.
    mediaDirectory: path.join(DATA_DIRECTORY, `relay-media-${storeName}`),
    limits: RELAXED_RATE_LIMITS,
    logLevel: "warn",
  })
  // The browser preview is served from another port. A phone needs no CORS.
  await app.register(cors, {
    methods: ["GET", "POST", "PUT", "DELETE"],
    exposedHeaders: ["content-range"],
  })
  // All interfaces, so that a phone on the same network can connect.
  const url = await app.listen({ host: "0.0.0.0", port: Number(process.env.PORT || DEFAULT_PORT) })
  console.log(`Relay listening on ${url} (${storeName} store)`)
}

main().catch(exitWithError)
