import type { PeerPresence } from "@alcove/protocol"

import type { ServiceContext } from "./ServiceContext"
import type { PresenceRow } from "../storage/RelayStore"

export const PRESENCE_HEARTBEAT_INTERVAL_MS = 30_000
export const PRESENCE_TIMEOUT_MS = 3 * PRESENCE_HEARTBEAT_INTERVAL_MS

function describePresence(peerId: string, rows: PresenceRow[]): PeerPresence {
  const row = rows.find(({ relayUserId }) => relayUserId === peerId)
  if (!row) return { peerId, status: "hidden", lastSeenAt: null }
  if (row.isOnline) return { peerId, status: "online", lastSeenAt: null }
  return { peerId, status: "offline", lastSeenAt: row.lastSeenAt }
}

/** Presence is reciprocal: only a device that has a presence row is seen, and only it is told. */
export class PresenceService {
  constructor(private readonly context: ServiceContext) {}

  async sharePresence(relayUserId: string, connectionId: string): Promise<void> {
    const { store, clock, notifier } = this.context
    const lastSeenAt = clock.getCurrentTimeMs()
    await store.presence.upsert({ relayUserId, connectionId, isOnline: true, lastSeenAt })
    const peerPresences = await this.announcePresence(relayUserId)
    for (const presence of peerPresences) notifier.sendPresence([relayUserId], presence)
  }

  async hidePresence(relayUserId: string): Promise<void> {
    const wasShared = await this.context.store.presence.delete(relayUserId)
    if (wasShared) await this.announcePresence(relayUserId)
  }

  /** Does nothing if a newer connection has replaced `connectionId`. */
  async recordDisconnection(relayUserId: string, connectionId: string): Promise<void> {
    const { store, clock } = this.context
    const wasOnline = await store.presence.markOffline(connectionId, clock.getCurrentTimeMs())
    if (wasOnline) await this.announcePresence(relayUserId)
  }

  /** Renews this node's connections, and marks as offline those that no node renews. */
  async recordHeartbeat(connectionIds: string[]): Promise<void> {
    const { store, clock } = this.context
    const now = clock.getCurrentTimeMs()
    await store.presence.markOnline(connectionIds, now)
    const staleIds = await store.presence.markStaleOffline(now - PRESENCE_TIMEOUT_MS)
    for (const relayUserId of staleIds) await this.announcePresence(relayUserId)
  }

  /** Sends the stored presence of `relayUserId` to its peers, and returns theirs. */
  async announcePresence(relayUserId: string): Promise<PeerPresence[]> {
    const { store, notifier } = this.context
    const peerIds = await store.pairings.listPeerIds(relayUserId)
    const rows = await store.presence.findMany([relayUserId, ...peerIds])
    const recipientIds = rows
      .filter((row) => row.isOnline && row.relayUserId !== relayUserId)
      .map((row) => row.relayUserId)
    notifier.sendPresence(recipientIds, describePresence(relayUserId, rows))
    return peerIds.map((peerId) => describePresence(peerId, rows))
  }

  /** Tells two former peers to discard each other's presence. */
  retractPresence(relayUserId: string, peerId: string): void {
    this.context.notifier.sendPresence([peerId], describePresence(relayUserId, []))
    this.context.notifier.sendPresence([relayUserId], describePresence(peerId, []))
  }
}
