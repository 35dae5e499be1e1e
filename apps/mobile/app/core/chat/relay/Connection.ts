import { type ClientToServerEvents, SOCKET_TRANSPORTS, type SocketAuth } from "@alcove/protocol"
import type { Socket } from "socket.io-client"
import { z } from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { CancelTimeout } from "@/services/clock"

import { createRelayError, getRelayFailure } from "./relayErrors"
import { getRelayUrl, type RelayDevice } from "./relayRequest"
import { Emitter } from "../../async/Emitter"
import { NetworkError } from "../../http/sendRequest"
import type { VaultContext } from "../../session/context"
import { SECOND_MS } from "../../units"
import { computeRetryDelayMs } from "../RetryingTask"
import type { ConnectionState } from "../types"

const RESULT_TIMEOUT_MS = 30 * SECOND_MS

const eventResultSchema = z.object({ ok: z.boolean(), error: z.unknown().optional() })

type EventName = keyof ClientToServerEvents
type EventPayload<Name extends EventName> = Parameters<ClientToServerEvents[Name]>[0]

/**
 * The socket to the relay, as a state machine:
 *
 *     idle -> connecting -> online -> offline -> connecting -> ...
 *
 * A failed attempt also leads to `offline`, or to `moved` or `revoked`, which are not retried.
 */
export class Connection {
  readonly store: StoreApi<ConnectionState>
  private device: RelayDevice | null = null
  private socket: Socket | null = null
  private readonly events = new Emitter<{ name: unknown; payload: unknown }>()
  private retryCount = 0
  private cancelRetry: CancelTimeout | null = null

  constructor(private readonly vault: VaultContext) {
    const isConfigured = vault.services.config.relayUrl !== null
    this.store = createStore<ConnectionState>(() => (isConfigured ? "idle" : "unconfigured"))
    vault.signal.addEventListener("abort", () => this.disconnect())
  }

  /** Returns the authenticated device, or null unless the state is `online`. */
  getOnlineDevice(): RelayDevice | null {
    return this.store.getState() === "online" ? this.device : null
  }

  /** Does nothing if `device` is already connected or connecting. */
  connect(device: RelayDevice): void {
    const isCurrent = this.socket !== null && this.device?.deviceId === device.deviceId
    if (isCurrent || this.vault.signal.aborted) return
    this.closeSocket()
    this.device = device
    this.socket = this.openSocket(device)
    this.store.setState("connecting", true)
  }

  disconnect(): void {
    this.closeSocket()
    this.device = null
    this.store.setState("idle", true)
  }

  /** Closes the socket, and enters the state that a failed attempt or request stands for. */
  handleFailure(error: Error): void {
    const { status } = getRelayFailure(error)
    const isFinal = status === "moved" || status === "revoked"
    const { device } = this
    this.closeSocket()
    if (device && !isFinal) {
      this.cancelRetry = this.vault.services.clock.scheduleTimeout(
        () => this.connect(device),
        computeRetryDelayMs(this.retryCount++, error),
      )
    }
    this.store.setState(isFinal ? status : "offline", true)
  }

  /** An event that does not match `schema` is ignored. */
  subscribe<Payload>(
    name: EventName,
    schema: z.ZodType<Payload>,
    listener: (payload: Payload) => void,
  ): void {
    this.events.subscribe((event) => {
      const result = event.name === name ? schema.safeParse(event.payload) : null
      if (result?.success) listener(result.data)
    })
  }

  /** Sends an event if the state is `online`, and drops it otherwise. */
  emitEvent<Name extends EventName>(name: Name, payload: EventPayload<Name>): void {
    if (this.socket?.connected) this.socket.emit(name, payload)
  }

  /** Resolves once the relay has stored it. Rejects with `RelayRefusalError` or `NetworkError`. */
  async sendEnvelope(envelope: EventPayload<"envelope">): Promise<void> {
    if (!this.socket?.connected) throw new NetworkError("The socket is not connected")
    const response: unknown = await this.socket
      .timeout(RESULT_TIMEOUT_MS)
      .emitWithAck("envelope", envelope)
      .catch((cause: unknown) => {
        throw new NetworkError("The envelope event got no result", { cause })
      })
    const { data: result } = eventResultSchema.safeParse(response)
    if (!result?.ok) throw createRelayError(result?.error)
  }

  private openSocket(device: RelayDevice): Socket {
    const { services, settings } = this.vault
    const socket = services.network.createSocket(getRelayUrl(services), {
      transports: SOCKET_TRANSPORTS,
      forceNew: true,
      // Socket.IO's own reconnection stops at any refused handshake, even a retryable one.
      reconnection: false,
      auth: (sendAuth: (auth: SocketAuth) => void) =>
        sendAuth({ ...device, sharePresence: settings.getValue().sharePresence }),
    })
    socket.on("connect", () => {
      this.retryCount = 0
      this.store.setState("online", true)
    })
    socket.on("connect_error", (error: Error & { data?: unknown }) =>
      this.handleFailure(createRelayError(error.data)),
    )
    socket.on("disconnect", (reason) =>
      this.handleFailure(new NetworkError(`The socket closed with reason=${reason}`)),
    )
    socket.onAny((name: unknown, payload: unknown) => this.events.emit({ name, payload }))
    return socket
  }

  private closeSocket(): void {
    this.cancelRetry?.()
    this.socket?.off().offAny().disconnect()
    this.socket = null
  }
}
