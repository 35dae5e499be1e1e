import type { QueuedEnvelope } from "@alcove/protocol"

import {
  createDeviceStore,
  createInviteStore,
  createPairingStore,
  createPresenceStore,
  createReportStore,
} from "./identityStores"
import { createBlobIndex, createEnvelopeStore } from "./queueStores"
import { Tables } from "./tables"
import type { RelayStore } from "../../apps/relay/src/storage/RelayStore"

/** Replaces PostgreSQL in development and in client tests. It passes the same contract suite. */
export class InMemoryRelayStore implements RelayStore {
  private readonly tables = new Tables()
  readonly devices = createDeviceStore(this.tables)
  readonly invites = createInviteStore(this.tables)
  readonly pairings = createPairingStore(this.tables)
  readonly envelopes = createEnvelopeStore(this.tables)
  readonly blobs = createBlobIndex(this.tables)
  readonly presence = createPresenceStore(this.tables)
  readonly reports = createReportStore(this.tables)

  checkHealth(): Promise<void> {
    return Promise.resolve()
  }

  /** Returns the envelopes of every queue, in the order accepted. */
  listQueuedEnvelopes(): QueuedEnvelope[] {
    return [...this.tables.envelopes.values()].map(({ row }) => row.envelope)
  }
}
