import type { QueuedEnvelope } from "@alcove/protocol"
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { pipeline, Transform } from "node:stream"

import { InMemoryRelayStore } from "@dev/relay/InMemoryRelayStore"
import { RELAXED_RATE_LIMITS } from "@dev/relay/relaxedRateLimits"

import { registerCleanup } from "./cleanup"
import { createRelay, type Relay, type RelayOptions } from "../../apps/relay/src/server"
import { deleteExpiredData } from "../../apps/relay/src/services/deleteExpiredData"
import type { RelayStore } from "../../apps/relay/src/storage/RelayStore"

export type TestRelayOptions = Pick<RelayOptions, "clock" | "limits" | "trustedProxies">

/** Everything that clients sent, including what was refused. `JSON.stringify` covers all of it. */
interface RelayTraffic {
  /** `body` is decoded as UTF-8, so a search finds plaintext in an upload too. */
  requests: { method: string; url: string; headers: object; body: string }[]
  /** Each accepted connection is recorded as the event `connect`, with its `auth` as the payload. */
  events: { relayUserId: string; name: string; payload: unknown }[]
}

export interface LocalRelay extends Relay {
  url: string
  mediaDirectory: string
  listBlobIds: () => Promise<string[]>
  /** Deletes what has expired by the relay's clock. */
  runMaintenance: () => Promise<void>
  /** Also runs after the current test. */
  stop: () => Promise<void>
}

export interface TestRelay extends LocalRelay {
  store: InMemoryRelayStore
  traffic: RelayTraffic
  listQueuedEnvelopes: () => QueuedEnvelope[]
}

function recordTraffic({ app, io }: Relay, { requests, events }: RelayTraffic): void {
  app.addHook("preParsing", ({ method, url, headers }, reply, body, done) => {
    const request = { method, url, headers, body: "" }
    requests.push(request)
    const recorder = new Transform({
      transform(chunk: Buffer, _encoding, callback) {
        request.body += chunk.toString()
        callback(null, chunk)
      },
    })
    // Discards the unread body of a refused upload, as Node does when no hook reads it.
    reply.raw.once("finish", () => recorder.resume())
    pipeline(body, recorder, (error) => error && recorder.destroy(error))
    done(null, recorder)
  })
  io.on("connection", (socket) => {
    const { relayUserId } = socket.data
    events.push({ relayUserId, name: "connect", payload: socket.handshake.auth })
    socket.onAny((name: string, payload: unknown) => events.push({ relayUserId, name, payload }))
  })
}

/** Starts a relay on `store` in this process, on an ephemeral loopback port. */
export async function startLocalRelay(
  store: RelayStore,
  options: TestRelayOptions,
  beforeListen?: (relay: Relay) => void,
): Promise<LocalRelay> {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "alcove-relay-"))
  const limits = { ...RELAXED_RATE_LIMITS, ...options.limits }
  const relay = await createRelay({ ...options, store, mediaDirectory, limits, logLevel: "silent" })
  beforeListen?.(relay)

  async function stopRelay(): Promise<void> {
    if (!relay.app.server.listening) return
    relay.app.server.closeAllConnections()
    await relay.close()
    await rm(mediaDirectory, { recursive: true, force: true, maxRetries: 3 })
  }

  registerCleanup(stopRelay)
  return {
    ...relay,
    url: await relay.app.listen({ host: "127.0.0.1", port: 0 }),
    mediaDirectory,
    listBlobIds: () => relay.context.blobStore.listBlobIds(),
    runMaintenance: () => deleteExpiredData(relay.context),
    stop: stopRelay,
  }
}

/** Starts the real relay on the in-memory store, and records what it receives. */
export async function startTestRelay(options: TestRelayOptions = {}): Promise<TestRelay> {
  const store = new InMemoryRelayStore()
  const traffic: RelayTraffic = { requests: [], events: [] }
  const localRelay = await startLocalRelay(store, options, (relay) => recordTraffic(relay, traffic))
  return { ...localRelay, store, traffic, listQueuedEnvelopes: () => store.listQueuedEnvelopes() }
}
