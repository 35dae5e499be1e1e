import {
  type EventCallback,
  presenceSettingSchema,
  queuedEnvelopeSchema,
  type RelayEnvelope,
  typingEnvelopeSchema,
  uuidSchema,
} from "@alcove/protocol"

import type { RelayContext } from "../RelayContext"
import { RelayError } from "../RelayError"
import { parsePayload } from "./parsePayload"
import { QueueReader } from "./QueueReader"
import { TokenBucket } from "./TokenBucket"
import type { ClientEventName, DeviceSocket, NodeSignal } from "./types"
import type { QueueQuota } from "../services/QueueQuota"
import { SerialQueue } from "../services/SerialQueue"

function isCallback(argument: unknown): argument is EventCallback {
  return typeof argument === "function"
}

/** The state and event handlers of one authenticated socket. */
export class DeviceConnection {
  readonly reader: QueueReader
  private readonly quota: QueueQuota
  private readonly rateLimiter: TokenBucket
  private readonly presenceUpdates = new SerialQueue()

  constructor(
    readonly socket: DeviceSocket,
    private readonly context: RelayContext,
  ) {
    this.reader = new QueueReader(socket, context)
    this.quota = context.services.queue.createQuota()
    this.rateLimiter = new TokenBucket(context.limits.sendRate, context.clock)
  }

  start(): void {
    const { tasks } = this.context
    this.addHandler("envelope", (payload) => this.handleEnvelope(payload))
    this.addHandler("ack", (payload) => this.handleAck(payload))
    this.addHandler("presence", (payload) => this.handlePresence(payload))
    this.addHandler("typing", (payload) => this.handleTyping(payload))
    this.socket.on("disconnect", () => tasks.trackTask("presence", this.storeDisconnection()))
    tasks.trackTask("presence", this.storePresence())
    this.reader.requestRead()
  }

  /** Closes the transport, because a client does not reconnect after `socket.disconnect()`. */
  close(): void {
    this.socket.conn.close(true)
  }

  handleSignal(signal: NodeSignal): void {
    switch (signal.type) {
      case "queueChanged":
        this.reader.requestRead()
        break
      case "disconnect":
        this.close()
        break
      case "presence":
        if (this.socket.data.sharePresence) this.socket.emit("presence", signal.presence)
        break
      case "typing":
        this.socket.emit("typing", signal.envelope)
        break
    }
  }

  private addHandler(event: ClientEventName, handler: (payload: unknown) => Promise<void>): void {
    const { tasks, telemetry } = this.context
    this.socket.on(event, (...args) => {
      const callback = args.find(isCallback)
      const task = handler(args[0]).then(
        () => {
          telemetry.events.inc({ event })
          callback?.({ ok: true })
        },
        (error: unknown) => {
          const refusal = telemetry.recordRefusal(error, event)
          callback?.({ ok: false, error: refusal })
        },
      )
      tasks.trackTask(event, task)
    })
  }

  private async handleEnvelope(payload: unknown): Promise<void> {
    this.rateLimiter.consumeToken()
    const envelope = parsePayload(queuedEnvelopeSchema, payload)
    this.assertSender(envelope)
    await this.context.services.queue.enqueueEnvelope(envelope, this.quota)
  }

  private async handleTyping(payload: unknown): Promise<void> {
    this.rateLimiter.consumeToken()
    const envelope = parsePayload(typingEnvelopeSchema, payload)
    this.assertSender(envelope)
    await this.context.services.queue.forwardTyping(envelope)
  }

  private async handleAck(payload: unknown): Promise<void> {
    const msgId = parsePayload(uuidSchema, payload)
    if (!this.reader.releaseEnvelope(msgId)) this.rateLimiter.consumeToken()
    const recipientId = this.socket.data.relayUserId
    await this.context.services.queue.acknowledgeEnvelope({ recipientId, msgId })
  }

  private async handlePresence(payload: unknown): Promise<void> {
    this.rateLimiter.consumeToken()
    this.socket.data.sharePresence = parsePayload(presenceSettingSchema, payload).sharePresence
    await this.storePresence()
  }

  /** A failure closes the connection, so that the next handshake applies the setting. */
  private async storePresence(): Promise<void> {
    const { presence } = this.context.services
    const { relayUserId, sharePresence } = this.socket.data
    try {
      await this.presenceUpdates.runTask(() =>
        sharePresence
          ? presence.sharePresence(relayUserId, this.socket.id)
          : presence.hidePresence(relayUserId),
      )
    } catch (error) {
      this.close()
      throw error
    }
  }

  private storeDisconnection(): Promise<void> {
    const { presence } = this.context.services
    return this.presenceUpdates.runTask(() =>
      presence.recordDisconnection(this.socket.data.relayUserId, this.socket.id),
    )
  }

  private assertSender({ from }: RelayEnvelope): void {
    if (from !== this.socket.data.relayUserId) {
      throw new RelayError("senderMismatch", "from must be the authenticated relayUserId")
    }
  }
}
