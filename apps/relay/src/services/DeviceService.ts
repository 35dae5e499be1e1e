import type { ClaimRequest, Credentials } from "@alcove/protocol"

import type { AuthService } from "./AuthService"
import type { ContactService } from "./ContactService"
import { derivePollToken, hashToken } from "./credentials"
import type { PresenceService } from "./PresenceService"
import type { QueueService } from "./QueueService"
import type { ServiceContext } from "./ServiceContext"

interface Dependencies {
  auth: AuthService
  contacts: ContactService
  presence: PresenceService
  queue: QueueService
}

/** Each operation changes the device row last, so that a repeat completes an interrupted one. */
export class DeviceService {
  constructor(
    private readonly context: ServiceContext,
    private readonly services: Dependencies,
  ) {}

  async claimIdentity(
    token: string,
    deviceId: string,
    archive: ClaimRequest,
  ): Promise<Credentials> {
    const { store, notifier } = this.context
    const device = await this.services.auth.authenticateIdentity(token)
    const { relayUserId } = device
    const pollToken = derivePollToken(token, deviceId)
    if (device.deviceId !== deviceId) {
      await this.revokeInvitesExcept(relayUserId, archive.inviteIds)
      const redeemerIds = await this.listRedeemerIds(relayUserId, archive.inviteIds)
      await this.removeContactsExcept(relayUserId, [...archive.peerIds, ...redeemerIds])
      await store.devices.update(relayUserId, { deviceId, pollTokenHash: hashToken(pollToken) })
      notifier.disconnectDevice(relayUserId)
    }
    return { relayUserId, token, pollToken }
  }

  async deleteQueues(relayUserId: string): Promise<void> {
    await this.revokeInvitesExcept(relayUserId, [])
    await this.services.queue.purgeRoute({ recipientId: relayUserId })
    await this.services.queue.purgeRoute({ senderId: relayUserId })
    await this.services.presence.hidePresence(relayUserId)
  }

  async deleteRegistration(relayUserId: string): Promise<void> {
    await this.removeContactsExcept(relayUserId, [])
    await this.deleteQueues(relayUserId)
    await this.context.store.devices.delete(relayUserId)
    this.context.notifier.disconnectDevice(relayUserId)
  }

  private async listRedeemerIds(inviterId: string, inviteIds: string[]): Promise<string[]> {
    const invites = await this.context.store.invites.listByInviter(inviterId)
    return invites
      .filter(({ inviteId }) => inviteIds.includes(inviteId))
      .flatMap(({ redeemerId }) => redeemerId ?? [])
  }

  private async revokeInvitesExcept(inviterId: string, keptIds: string[]): Promise<void> {
    const { invites } = this.context.store
    const inviteIds = (await invites.listByInviter(inviterId)).map(({ inviteId }) => inviteId)
    const revokedIds = inviteIds.filter((inviteId) => !keptIds.includes(inviteId))
    await invites.deleteUnused(inviterId, revokedIds)
  }

  private async removeContactsExcept(relayUserId: string, keptIds: string[]): Promise<void> {
    for (const peerId of await this.context.store.pairings.listPeerIds(relayUserId)) {
      if (!keptIds.includes(peerId)) await this.services.contacts.removeContact(relayUserId, peerId)
    }
  }
}
