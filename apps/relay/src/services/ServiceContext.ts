import type { PeerPresence, RelayLimits, TypingEnvelope } from "@alcove/protocol"

import type { FileBlobStore } from "../storage/FileBlobStore"
import type { EnvelopeRow, RelayStore } from "../storage/RelayStore"

export interface RelayClock {
  /** Milliseconds since the Unix epoch. */
  getCurrentTimeMs(): number
}

/** Reaches a connected device on any node. Best effort: a signal between nodes can be lost. */
export interface DeviceNotifier {
  notifyQueued(rows: EnvelopeRow[]): void
  sendPresence(recipientIds: string[], presence: PeerPresence): void
  sendTyping(envelope: TypingEnvelope): void
  disconnectDevice(relayUserId: string): void
}

export interface ServiceContext {
  store: RelayStore
  blobStore: FileBlobStore
  notifier: DeviceNotifier
  clock: RelayClock
  limits: RelayLimits
}
