import {
  DEFAULT_RELAY_LIMITS,
  MAX_SOCKET_MESSAGE_BYTES,
  type RelayLimits,
  SOCKET_TRANSPORTS,
} from "@alcove/protocol"
import Fastify, { type FastifyInstance, type LogLevel } from "fastify"
import { Server, type ServerOptions } from "socket.io"

import { createLoggingOptions } from "./logging"
import type { RelayContext } from "./RelayContext"
import { refuseMalformedUrl } from "./routes/refusals"
import { registerRoutes } from "./routes/registerRoutes"
import { createServices } from "./services/createServices"
import { deleteExpiredData } from "./services/deleteExpiredData"
import { PRESENCE_HEARTBEAT_INTERVAL_MS } from "./services/PresenceService"
import type { RelayClock, ServiceContext } from "./services/ServiceContext"
import { acceptConnections } from "./socket/acceptConnections"
import { ConnectionRegistry } from "./socket/ConnectionRegistry"
import type { SocketServer } from "./socket/types"
import { FileBlobStore } from "./storage/FileBlobStore"
import type { RelayStore } from "./storage/RelayStore"
import { TaskTracker } from "./TaskTracker"
import { Telemetry } from "./Telemetry"

const MAX_JSON_BODY_BYTES = 16 * 1024
const IDLE_TIMEOUT_MS = 90_000
const REQUEST_TIMEOUT_MS = 2 * 60 * 60_000
const HANDSHAKE_TIMEOUT_MS = 15_000
const RECONCILE_INTERVAL_MS = 5000
const EXPIRY_INTERVAL_MS = 10 * 60_000
const SHUTDOWN_GRACE_MS = 8000

export interface RelayOptions {
  store: RelayStore
  mediaDirectory: string
  logLevel: LogLevel
  /** Carries signals between nodes. A single node needs none. */
  adapter?: ServerOptions["adapter"]
  /** The addresses or CIDR ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[]
  limits?: Partial<RelayLimits>
  clock?: RelayClock
}

export interface Relay {
  /** Not yet listening, so the caller can still add plugins and hooks. */
  app: FastifyInstance
  io: SocketServer
  context: RelayContext
  /** Closes sockets, finishes their pending writes, and gives HTTP requests time to complete. */
  close: () => Promise<void>
}

function createHttpServer({ logLevel, trustedProxies }: RelayOptions): FastifyInstance {
  return Fastify({
    ...createLoggingOptions(logLevel),
    trustProxy: trustedProxies ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: refuseMalformedUrl,
  })
}

function createSocketServer(app: FastifyInstance, { adapter }: RelayOptions): SocketServer {
  return new Server(app.server, {
    adapter,
    transports: SOCKET_TRANSPORTS,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    serveClient: false,
  })
}

function createContext(
  app: FastifyInstance,
  registry: ConnectionRegistry,
  options: RelayOptions,
): RelayContext {
  const serviceContext: ServiceContext = {
    store: options.store,
    blobStore: new FileBlobStore(options.mediaDirectory),
    notifier: registry,
    clock: options.clock ?? { getCurrentTimeMs: Date.now },
    limits: { ...DEFAULT_RELAY_LIMITS, ...options.limits },
  }
  const telemetry = new Telemetry(app.log)
  const tasks = new TaskTracker(telemetry)
  return { ...serviceContext, services: createServices(serviceContext), telemetry, tasks }
}

function scheduleMaintenance(registry: ConnectionRegistry, context: RelayContext): void {
  const { tasks, store, services } = context
  tasks.scheduleTask("reconciliation", RECONCILE_INTERVAL_MS, () =>
    registry.reconcileConnections(store.devices),
  )
  tasks.scheduleTask("presence heartbeat", PRESENCE_HEARTBEAT_INTERVAL_MS, () =>
    services.presence.recordHeartbeat(registry.listConnectionIds()),
  )
  tasks.scheduleTask("expiry", EXPIRY_INTERVAL_MS, () => deleteExpiredData(context))
}

export async function createRelay(options: RelayOptions): Promise<Relay> {
  const app = createHttpServer(options)
  const io = createSocketServer(app, options)
  const registry = new ConnectionRegistry((relayUserIds, signal) => {
    if (options.adapter) io.serverSideEmit("signal", relayUserIds, signal)
  })
  const context = createContext(app, registry, options)

  await context.blobStore.createDirectories()
  await registerRoutes(app, context)
  acceptConnections(io, registry, context)
  scheduleMaintenance(registry, context)

  async function closeRelay(): Promise<void> {
    const graceTimer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS)
    // Sockets close before the adapter, which must still announce that their devices are offline.
    io.engine.close()
    await context.tasks.stopTasks()
    await Promise.all([io.close(), app.close()])
    clearTimeout(graceTimer)
  }

  return { app, io, context, close: closeRelay }
}
