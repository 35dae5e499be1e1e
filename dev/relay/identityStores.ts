import { getPairingKey, type Tables } from "./tables"
import type {
  DeviceStore,
  InviteStore,
  PairingStore,
  PresenceStore,
  ReportStore,
} from "../../apps/relay/src/storage/RelayStore"

export function createDeviceStore({ devices, invites, pairings, presence }: Tables): DeviceStore {
  return {
    async insert(device) {
      devices.insertIfAbsent(device.relayUserId, device)
    },
    async findByHash(column, hash) {
      return devices.selectRows((device) => device[column] === hash)[0]
    },
    async findMany(relayUserIds) {
      return devices.getRows(relayUserIds)
    },
    async update(relayUserId, changes) {
      devices.updateRows((device) => device.relayUserId === relayUserId, changes)
    },
    async delete(relayUserId) {
      devices.delete(relayUserId)
      presence.delete(relayUserId)
      invites.deleteRows(({ inviterId }) => inviterId === relayUserId)
      pairings.deleteRows((pair) => pair.includes(relayUserId))
    },
  }
}

export function createInviteStore({ invites, pairings }: Tables): InviteStore {
  return {
    async insert(invite, maxOpenCount) {
      const openInvites = invites.selectRows(
        ({ inviterId, redeemerId, expiresAt }) =>
          inviterId === invite.inviterId && redeemerId === null && expiresAt > invite.createdAt,
      )
      if (openInvites.length < maxOpenCount) invites.insertIfAbsent(invite.inviteId, invite)
    },
    async find(inviteId) {
      return invites.get(inviteId)
    },
    async listByInviter(inviterId) {
      return invites.selectRows((invite) => invite.inviterId === inviterId)
    },
    async redeem(inviteId, redeemerId, redemptionId) {
      const invite = invites.get(inviteId)
      if (!invite || invite.redeemerId !== null) return
      invites.set(inviteId, { ...invite, redeemerId, redemptionId })
      pairings.set(getPairingKey(invite.inviterId, redeemerId), [invite.inviterId, redeemerId])
    },
    async deleteUnused(inviterId, inviteIds) {
      for (const invite of invites.getRows(inviteIds)) {
        if (invite.inviterId === inviterId && !invite.redeemerId) invites.delete(invite.inviteId)
      }
    },
    async deleteCreatedBefore(cutoff) {
      invites.deleteRows(({ createdAt }) => createdAt < cutoff)
    },
  }
}

export function createPairingStore({ pairings }: Tables): PairingStore {
  return {
    async exists(relayUserId, peerId) {
      return pairings.has(getPairingKey(relayUserId, peerId))
    },
    async listPeerIds(relayUserId) {
      const pairs = pairings.selectRows((pair) => pair.includes(relayUserId))
      return pairs.flat().filter((memberId) => memberId !== relayUserId)
    },
    async delete(relayUserId, peerId) {
      pairings.delete(getPairingKey(relayUserId, peerId))
    },
  }
}

export function createPresenceStore({ presence }: Tables): PresenceStore {
  return {
    async upsert(row) {
      presence.set(row.relayUserId, row)
    },
    async findMany(relayUserIds) {
      return presence.getRows(relayUserIds)
    },
    async markOnline(connectionIds, lastSeenAt) {
      const onlineIds = new Set<string | null>(connectionIds)
      presence.updateRows((row) => onlineIds.has(row.connectionId), { isOnline: true, lastSeenAt })
    },
    async markOffline(connectionId, lastSeenAt) {
      const changes = { isOnline: false, connectionId: null, lastSeenAt }
      return presence.updateRows((row) => row.connectionId === connectionId, changes).length > 0
    },
    async markStaleOffline(cutoff) {
      return presence
        .updateRows((row) => row.isOnline && row.lastSeenAt < cutoff, { isOnline: false })
        .map(({ relayUserId }) => relayUserId)
    },
    async delete(relayUserId) {
      return presence.delete(relayUserId)
    },
  }
}

export function createReportStore({ reports }: Tables): ReportStore {
  return {
    async insert(report) {
      reports.insertIfAbsent(`${report.reporterId},${report.reportedId}`, report)
    },
    async listAll() {
      return [...reports.values()].sort((first, second) => second.createdAt - first.createdAt)
    },
  }
}
