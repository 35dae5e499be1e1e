import { z } from "zod"

import type { QueuedEnvelope, TypingEnvelope } from "./envelope"
import type { RelayRefusal } from "./errors"
import { relayUserIdSchema, timestampSchema, tokenSchema, uuidSchema } from "./fields"

/** Socket.IO's `transports` option. Without long polling, nodes need no sticky routing. */
export const SOCKET_TRANSPORTS: ["websocket"] = ["websocket"]

/**
 * Socket.IO's `auth` option. A refused connection raises `connect_error` with a `RelayRefusal` in
 * `error.data`, and Socket.IO does not reconnect by itself after one, even if it is `retryable`.
 *
 * An identity has one connection; a newer one closes the older. The relay also closes the
 * connection of a superseded, banned or deleted device, and the next attempt gets the reason.
 */
export const socketAuthSchema = z.object({
  relayUserId: relayUserIdSchema,
  deviceId: uuidSchema,
  token: tokenSchema,
  /** The current value of the switch; pass `auth` as a function so that a reconnection reads it. */
  sharePresence: z.boolean(),
})
export type SocketAuth = z.infer<typeof socketAuthSchema>

export const presenceSettingSchema = socketAuthSchema.pick({ sharePresence: true })
export type PresenceSetting = z.infer<typeof presenceSettingSchema>

export const peerPresenceSchema = z.object({
  peerId: relayUserIdSchema,
  /** `hidden` means that the peer stopped sharing: discard its stored last-seen time. */
  status: z.enum(["online", "offline", "hidden"]),
  /** By the relay's clock; `null` unless `status` is `offline`. */
  lastSeenAt: timestampSchema.nullable(),
})
export type PeerPresence = z.infer<typeof peerPresenceSchema>

export type EventResult = { ok: true } | { ok: false; error: RelayRefusal }
export type EventCallback = (result: EventResult) => void

export interface ClientToServerEvents {
  /**
   * Queues an envelope; `ok` means that it is committed. A `msgId` that is still queued gets `ok`
   * and is stored once. Envelopes are delivered in the order accepted, and a refusal does not hold
   * back later ones: where order matters, wait for each result before sending the next.
   * Refusals: `tooLarge`, `senderMismatch`, `notPaired`, `queueFull`, `rateLimited`, `unavailable`.
   */
  envelope: (envelope: QueuedEnvelope, callback: EventCallback) => void
  /** Deletes the caller's envelope and its blob. An unknown `msgId` is ignored. */
  ack: (msgId: string, callback?: EventCallback) => void
  /** Switches presence at once. Off deletes the last-seen time and stops updates both ways. */
  presence: (setting: PresenceSetting, callback?: EventCallback) => void
  typing: (envelope: TypingEnvelope, callback?: EventCallback) => void
}

export interface ServerToClientEvents {
  /** In queue order, once per connection, and again on each later connection until its `ack`. */
  envelope: (envelope: QueuedEnvelope) => void
  /** Only while the caller shares: one per peer on connecting or switching on, then each change. */
  presence: (presence: PeerPresence) => void
  typing: (envelope: TypingEnvelope) => void
}
