import { peerPresenceSchema } from "@alcove/protocol"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { VaultContext } from "../../session/context"
import type { Connection } from "../relay/Connection"

export interface Presence {
  isOnline: boolean
  lastSeenAt: number | null
}

/** By `ChatContact.relayUserId`. A contact is absent while either side hides, or when offline. */
export type PresenceByPeer = Record<string, Presence | undefined>

/** Follows peers' presence in memory alone, and tells the relay when the switch changes. */
export function createPresenceStore(
  { settings, services }: VaultContext,
  connection: Connection,
): StoreApi<PresenceByPeer> {
  const store = createStore<PresenceByPeer>(() => ({}))

  function sendSetting(): void {
    connection.emitEvent("presence", { sharePresence: settings.getValue().sharePresence })
  }

  connection.subscribe("presence", peerPresenceSchema, ({ peerId, status, lastSeenAt }) => {
    if (!settings.getValue().sharePresence) return
    const presence = {
      isOnline: status === "online",
      lastSeenAt: lastSeenAt && Math.min(lastSeenAt, services.clock.getCurrentTimeMs()),
    }
    store.setState({ [peerId]: status === "hidden" ? undefined : presence })
  })

  // The handshake carries the switch, so it is sent again only if it changed during the handshake.
  let hasUnsentChange = false
  connection.store.subscribe((state) => {
    store.setState({}, true)
    if (state === "online" && hasUnsentChange) sendSetting()
    hasUnsentChange = false
  })
  settings.store.subscribe((current, previous) => {
    if (current.sharePresence === previous.sharePresence) return
    store.setState({}, true)
    hasUnsentChange = connection.getOnlineDevice() === null
    sendSetting()
  })
  return store
}
