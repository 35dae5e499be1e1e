import {
  type ClientToServerEvents,
  type EventResult,
  type PeerPresence,
  type QueuedEnvelope,
  relayRefusalSchema,
  type SocketAuth,
  type TypingEnvelope,
} from "@alcove/protocol"
import { randomUUID } from "node:crypto"
import type { Socket } from "socket.io-client"

import { waitUntil } from "@test/support/waitUntil"

import { createClientSocket } from "./clientSocket"
import { createEnvelope } from "./payloads"

const PIPELINE_DEPTH = 4

type Peer = { id: string }

/** One socket and what it has received. A refused event rejects with its `RelayRefusal`. */
export class RelayConnection {
  readonly socket: Socket
  readonly envelopes: QueuedEnvelope[] = []
  readonly presences: PeerPresence[] = []
  readonly typingEnvelopes: TypingEnvelope[] = []
  private readonly relayUserId: string

  constructor(url: string, auth: SocketAuth) {
    this.relayUserId = auth.relayUserId
    this.socket = createClientSocket(url, auth)
      .on("envelope", (envelope) => this.envelopes.push(envelope))
      .on("presence", (presence) => this.presences.push(presence))
      .on("typing", (envelope) => this.typingEnvelopes.push(envelope))
  }

  async emitEvent(event: keyof ClientToServerEvents, payload: unknown) {
    if (!this.socket.connected) throw new Error(`cannot emit ${event} on a closed socket`)
    const result: EventResult = await this.socket.emitWithAck(event, payload)
    if (!result.ok) throw relayRefusalSchema.parse(result.error)
  }

  async sendEnvelope(recipient: Peer, overrides: Partial<QueuedEnvelope> = {}) {
    const envelope = createEnvelope(this.relayUserId, recipient.id, overrides)
    await this.emitEvent("envelope", envelope)
    return envelope
  }

  /** Emits all `count` envelopes before it waits for any result. */
  sendEnvelopes(recipient: Peer, count: number, overrides: Partial<QueuedEnvelope> = {}) {
    return Promise.all(Array.from({ length: count }, () => this.sendEnvelope(recipient, overrides)))
  }

  /** Sends without pause until an envelope is refused or the connection ends. */
  async sendUntilFailure(recipient: Peer) {
    const accepted: QueuedEnvelope[] = []
    for (;;) {
      const results = await Promise.allSettled(
        Array.from({ length: PIPELINE_DEPTH }, () => this.sendEnvelope(recipient)),
      )
      for (const result of results) {
        if (result.status === "rejected") return { accepted, failure: result.reason }
        accepted.push(result.value)
      }
    }
  }

  async sendTyping(recipient: Peer, from = this.relayUserId) {
    const envelope = { ...createEnvelope(from, recipient.id), kind: "typing" }
    await this.emitEvent("typing", envelope)
    return envelope
  }

  /** Acknowledges every envelope received so far and from now on. */
  acknowledgeAll() {
    const acknowledgeEnvelope = ({ msgId }: QueuedEnvelope) => this.socket.emit("ack", msgId)
    this.envelopes.forEach(acknowledgeEnvelope)
    this.socket.on("envelope", acknowledgeEnvelope)
  }

  /** Makes a round trip, after which everything that the relay emitted earlier has arrived. */
  flushEvents() {
    return this.emitEvent("ack", randomUUID())
  }

  async waitForEnvelopes(count: number) {
    await waitUntil(() => expect(this.envelopes.length).toBeGreaterThanOrEqual(count))
    return this.envelopes
  }

  /** Waits until the latest presence update has `status`, and returns it. */
  async waitForPresence(status: PeerPresence["status"]) {
    await waitUntil(() => expect(this.presences.at(-1)?.status).toBe(status))
    return this.presences.at(-1)
  }

  async waitForDisconnection() {
    await waitUntil(() => expect(this.socket.connected).toBe(false))
  }
}
