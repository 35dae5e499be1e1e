import {
  INVITE_RETENTION_MS,
  INVITE_TTL_MS,
  INVITES_PATH,
  MAX_OPEN_INVITES,
} from "@alcove/protocol"
import { randomUUID } from "node:crypto"

import { countOutcomes, createRelayFixture, expectRefusal } from "./support/fixtures"
import { createRandomText } from "./support/payloads"
import { RelayClient } from "./support/RelayClient"
import { describeEachStore } from "./support/stores"
import { deriveCredentials } from "../../apps/relay/src/services/credentials"

function createInvites(inviter: RelayClient, count: number) {
  return Array.from({ length: count }, () => inviter.createInvite())
}

function revokeInvite(client: RelayClient, inviteId: string) {
  return client.sendRequest("DELETE", `${INVITES_PATH}/${inviteId}`)
}

describeEachStore("invites", (createStore) => {
  async function createInviteFixture() {
    const fixture = await createRelayFixture(createStore)
    const invite = await fixture.inviter.createInvite()
    return { ...fixture, invite, inviteId: invite.inviteId, redemptionId: randomUUID() }
  }

  it("gives the inviter's payload to the redeemer", async () => {
    const { inviter, redeemer, invite } = await createInviteFixture()

    const redemption = await redeemer.redeemInvite(invite.inviteId)

    expect(redemption).toMatchObject({ inviterId: inviter.id, payload: invite.payload })
  })

  it("repeats the response to a first invite", async () => {
    const { inviter, invite, clock } = await createInviteFixture()
    clock.advanceTime(1000)

    expect(await inviter.createInvite(invite.inviteId, invite.payload)).toEqual(invite)
  })

  it("lets exactly one of twenty simultaneous redemptions succeed", async () => {
    const { relay, store, inviter, inviteId } = await createInviteFixture()
    const devices = Array.from({ length: 20 }, () => new RelayClient(relay.url))

    const outcomes = await countOutcomes(devices.map((device) => device.redeemInvite(inviteId)))

    expect(outcomes).toEqual({ ok: 1, inviteUsed: 19 })
    expect(await store.pairings.listPeerIds(inviter.id)).toHaveLength(1)
  })

  it("repeats a success for the same redemptionId, even after expiry", async () => {
    const { redeemer, inviteId, redemptionId, clock } = await createInviteFixture()
    const redemption = await redeemer.redeemInvite(inviteId, redemptionId)
    clock.advanceTime(INVITE_TTL_MS)

    expect(await redeemer.redeemInvite(inviteId, redemptionId)).toEqual(redemption)
  })

  it("refuses the same device with another redemptionId", async () => {
    const { redeemer, inviteId } = await createInviteFixture()
    await redeemer.redeemInvite(inviteId)

    await expectRefusal(redeemer.redeemInvite(inviteId), "inviteUsed")
  })

  it("refuses another device with the same redemptionId", async () => {
    const { relay, redeemer, inviteId, redemptionId } = await createInviteFixture()
    await redeemer.redeemInvite(inviteId, redemptionId)

    const replay = new RelayClient(relay.url).redeemInvite(inviteId, redemptionId)

    await expectRefusal(replay, "inviteUsed")
  })

  it("does not pair a removed peer that repeats its redemption", async () => {
    const { store, inviter, redeemer, inviteId, redemptionId } = await createInviteFixture()
    await redeemer.redeemInvite(inviteId, redemptionId)
    await inviter.removeContact(redeemer)

    await redeemer.redeemInvite(inviteId, redemptionId)

    expect(await store.pairings.listPeerIds(inviter.id)).toEqual([])
  })

  it("does not register a device that enters an unknown code", async () => {
    const { redeemer, store } = await createInviteFixture()
    const { relayUserId } = deriveCredentials(redeemer.registration)

    await expectRefusal(redeemer.redeemInvite(createRandomText(32)), "inviteInvalid")

    expect(await store.devices.findMany([relayUserId])).toEqual([])
  })

  it("keeps an invite open when its inviter enters it", async () => {
    const { inviter, inviteId } = await createInviteFixture()

    await expectRefusal(inviter.redeemInvite(inviteId), "inviteOwn")

    expect(await inviter.listInvites()).toMatchObject([{ state: "open" }])
  })

  it.each([
    ["inviteExpired", INVITE_TTL_MS],
    ["inviteInvalid", INVITE_RETENTION_MS + 1],
  ] as const)("refuses with %s after %d ms", async (code, ageMs) => {
    const { relay, redeemer, inviteId, clock } = await createInviteFixture()
    clock.advanceTime(ageMs)
    await relay.runMaintenance()

    await expectRefusal(redeemer.redeemInvite(inviteId), code)
  })

  it("names the redeemer to the inviter weeks later", async () => {
    const { relay, inviter, redeemer, inviteId, clock } = await createInviteFixture()
    await redeemer.redeemInvite(inviteId)
    clock.advanceTime(INVITE_RETENTION_MS)
    await relay.runMaintenance()

    const invites = await inviter.listInvites()

    expect(invites).toMatchObject([{ inviteId, state: "used", redeemerId: redeemer.id }])
  })

  it("holds simultaneous requests to the limit of open invites", async () => {
    const { inviter } = await createRelayFixture(createStore)

    const outcomes = await countOutcomes(createInvites(inviter, MAX_OPEN_INVITES + 5))

    expect(outcomes).toEqual({ ok: MAX_OPEN_INVITES, inviteLimitReached: 5 })
  })

  it("does not count expired invites toward the limit", async () => {
    const { inviter, clock } = await createRelayFixture(createStore)
    await Promise.all(createInvites(inviter, MAX_OPEN_INVITES))
    clock.advanceTime(INVITE_TTL_MS)

    expect(await countOutcomes(createInvites(inviter, 1))).toEqual({ ok: 1 })
  })

  it("refuses to create an inviteId that another device holds", async () => {
    const { redeemer, inviteId } = await createInviteFixture()

    await expectRefusal(redeemer.createInvite(inviteId), "inviteUsed")
  })

  it("refuses a revoked invite", async () => {
    const { inviter, redeemer, inviteId } = await createInviteFixture()

    await revokeInvite(inviter, inviteId)

    await expectRefusal(redeemer.redeemInvite(inviteId), "inviteInvalid")
  })

  it("refuses to revoke a redeemed invite", async () => {
    const { inviter, redeemer, inviteId } = await createInviteFixture()
    await redeemer.redeemInvite(inviteId)

    await expectRefusal(revokeInvite(inviter, inviteId), "inviteUsed")
  })

  it("ignores a revocation by another device", async () => {
    const { inviter, redeemer, inviteId } = await createInviteFixture()
    await redeemer.createInvite()

    await revokeInvite(redeemer, inviteId)

    expect(await inviter.listInvites()).toMatchObject([{ inviteId, state: "open" }])
  })
})
