import {
  type CreateInviteRequest,
  type CreateInviteResponse,
  INVITE_TTL_MS,
  type InviteSummary,
  MAX_OPEN_INVITES,
  type RedeemInviteRequest,
  type RedeemInviteResponse,
} from "@alcove/protocol"

import { RelayError } from "../RelayError"
import type { AuthService } from "./AuthService"
import { createDeviceRow } from "./credentials"
import type { PresenceService } from "./PresenceService"
import type { ServiceContext } from "./ServiceContext"
import type { InviteRow } from "../storage/RelayStore"

function getInviteState(invite: InviteRow, now: number): InviteSummary["state"] {
  if (invite.redeemerId !== null) return "used"
  return now < invite.expiresAt ? "open" : "expired"
}

export class InviteService {
  constructor(
    private readonly context: ServiceContext,
    private readonly auth: AuthService,
    private readonly presence: PresenceService,
  ) {}

  async createInvite(request: CreateInviteRequest): Promise<CreateInviteResponse> {
    const { store, clock } = this.context
    const credentials = await this.auth.checkRegistration(request.registration)
    await store.devices.insert(createDeviceRow(request.registration))
    const createdAt = clock.getCurrentTimeMs()
    const newInvite: InviteRow = {
      inviteId: request.inviteId,
      inviterId: credentials.relayUserId,
      payload: request.payload,
      createdAt,
      expiresAt: createdAt + INVITE_TTL_MS,
      redeemerId: null,
      redemptionId: null,
    }
    await store.invites.insert(newInvite, MAX_OPEN_INVITES)

    const invite = await store.invites.find(request.inviteId)
    if (!invite) {
      throw new RelayError("inviteLimitReached", `${MAX_OPEN_INVITES} invites are already open`)
    }
    if (invite.inviterId !== credentials.relayUserId) {
      throw new RelayError("inviteUsed", "inviteId belongs to another device")
    }
    return { credentials, expiresAt: invite.expiresAt }
  }

  async redeemInvite(request: RedeemInviteRequest): Promise<RedeemInviteResponse> {
    const { store, clock } = this.context
    const credentials = await this.auth.checkRegistration(request.registration)
    const invite = await this.requireInvite(request.inviteId)
    if (invite.inviterId === credentials.relayUserId) {
      throw new RelayError("inviteOwn", "the redeemer created this invite")
    }
    const state = getInviteState(invite, clock.getCurrentTimeMs())
    if (state === "expired") throw new RelayError("inviteExpired", "expiresAt has passed")
    if (state === "open") {
      await store.devices.insert(createDeviceRow(request.registration))
      await store.invites.redeem(request.inviteId, credentials.relayUserId, request.redemptionId)
    }

    // The stored row decides both a race and a repeat after a lost response.
    const { redeemerId, redemptionId } = await this.requireInvite(request.inviteId)
    if (redeemerId !== credentials.relayUserId || redemptionId !== request.redemptionId) {
      throw new RelayError("inviteUsed", "the invite has another redemptionId")
    }
    await this.presence.announcePresence(invite.inviterId)
    await this.presence.announcePresence(redeemerId)
    return { credentials, inviterId: invite.inviterId, payload: invite.payload }
  }

  async listInvites(inviterId: string): Promise<InviteSummary[]> {
    const { store, clock } = this.context
    const invites = await store.invites.listByInviter(inviterId)
    return invites.map((invite) => ({
      inviteId: invite.inviteId,
      state: getInviteState(invite, clock.getCurrentTimeMs()),
      expiresAt: invite.expiresAt,
      redeemerId: invite.redeemerId,
    }))
  }

  async revokeInvite(inviterId: string, inviteId: string): Promise<void> {
    const { invites } = this.context.store
    await invites.deleteUnused(inviterId, [inviteId])
    const remainingInvite = await invites.find(inviteId)
    if (remainingInvite?.inviterId === inviterId) {
      throw new RelayError("inviteUsed", "the invite was redeemed before its revocation")
    }
  }

  private async requireInvite(inviteId: string): Promise<InviteRow> {
    const invite = await this.context.store.invites.find(inviteId)
    if (!invite) throw new RelayError("inviteInvalid", "inviteId matches no invite")
    return invite
  }
}
