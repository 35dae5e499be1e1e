import { setDecoyPin } from "@/core/auth/pinSettings"
import { removeContact } from "@/core/chat/contacts/contactCommands"
import { listChatSummaries } from "@/core/chat/contacts/contactQueries"
import { findIdentity } from "@/core/chat/identity/identity"
import { resetChatKeys } from "@/core/chat/identity/resetIdentity"
import { DAY_MS } from "@/core/units"
import { DECOY_PIN } from "@dev/testPins"
import {
  createChatPair,
  createOpenInvite,
  createUnpairedDevices,
  exchangeTexts,
  pairDevices,
  redeemOpenInvite,
  waitForRedemption,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"
import { injectEnvelopes, interceptEnvelopes } from "@test/support/chat/relayTraffic"
import { FakeClock } from "@test/support/FakeClock"

describe("pairing", () => {
  it("does not contact the relay before the first invite or redemption", async () => {
    const { relay, alice } = await createUnpairedDevices()

    alice.services.network.setOnline(true)
    await resetChatKeys(alice.vault)

    expect(alice.vault.chat.connectionStore.getState()).toBe("idle")
    expect(relay.traffic).toEqual({ requests: [], events: [] })
  })

  it("uses each display name as the peer's first alias", async () => {
    const { alice, bob } = await createChatPair()

    expect((await alice.getContact()).alias).toBe("Bob")
    expect((await bob.getContact()).alias).toBe("Alice")
  })

  it("gives both devices the same safety number", async () => {
    const { alice, bob } = await createChatPair()

    expect((await alice.getSafetyNumber()).join(" ")).toMatch(/^\d{5}( \d{5}){11}$/)
    expect(await bob.getSafetyNumber()).toEqual(await alice.getSafetyNumber())
  })

  it("completes for an inviter that first unlocks 20 days after the redemption", async () => {
    const clock = new FakeClock()
    const { relay, alice, bob } = await createUnpairedDevices({ clock })
    const invite = await createOpenInvite(alice)
    alice.lockVault()
    await redeemOpenInvite(bob, invite)
    const id = await bob.sendText("Are you there?")
    await bob.waitForMessage(id, { state: "sent" })

    for (const each of [clock, alice.services.clock]) each.advanceTime(20 * DAY_MS)
    await relay.runMaintenance()
    await alice.device.relaunchAndUnlock()

    await waitForRedemption(alice, invite)
    await alice.waitForMessage(id, { body: "Are you there?" })
  })

  it("lets the inviter write before the redeemer's ratchet start arrives", async () => {
    const { relay, alice, bob } = await createUnpairedDevices()
    const invite = await createOpenInvite(alice)
    const interception = interceptEnvelopes(relay)
    await redeemOpenInvite(bob, invite)
    const [pairingEnvelope] = await interception.releaseEnvelopes(2)
    await injectEnvelopes(relay, [pairingEnvelope])
    await waitForRedemption(alice, invite)

    await bob.waitForMessage(await alice.sendText("hello"), { body: "hello" })
  })

  it("yields one chat when two devices redeem each other's codes at once", async () => {
    const pair = await createUnpairedDevices()
    const { relay, alice, bob } = pair
    const interception = interceptEnvelopes(relay)
    await redeemOpenInvite(bob, await createOpenInvite(alice))
    await redeemOpenInvite(alice, await createOpenInvite(bob))

    await injectEnvelopes(relay, await interception.releaseEnvelopes(4))
    await exchangeTexts(pair, "one", "two")

    expect(await listChatSummaries(alice.vault)).toHaveLength(1)
    expect(await alice.listTexts()).toEqual(["one", "two"])
  })

  it("continues the chat when a peer that removed it pairs again", async () => {
    const pair = await createChatPair()
    const { alice, bob } = pair
    await exchangeTexts(pair, "one", "two")
    await removeContact(bob.vault, bob.contactId)

    await pairDevices(bob, alice)
    await exchangeTexts(pair, "three", "four")

    expect(await alice.listTexts()).toEqual(["one", "two", "three", "four"])
    expect(await bob.listTexts()).toEqual(["three", "four"])
  })

  it("opens a separate chat when a known relayUserId pairs with another identity key", async () => {
    const pair = await createChatPair()
    const { alice, bob } = pair
    await exchangeTexts(pair, "one", "two")
    await removeContact(bob.vault, bob.contactId)
    await resetChatKeys(bob.vault)

    await pairDevices(alice, bob)
    await waitUntilSettled(pair)

    expect(await listChatSummaries(alice.vault)).toMatchObject([
      { contact: { disconnected: true }, lastMessage: { body: "two" } },
      { contact: { disconnected: false }, lastMessage: null },
    ])
  })
})

describe("a decoy vault", () => {
  it("has none of the real vault's chats", async () => {
    const { alice } = await createChatPair()
    await setDecoyPin(alice.vault, DECOY_PIN)

    await alice.device.unlockVault(DECOY_PIN)

    expect(await listChatSummaries(alice.vault)).toEqual([])
    expect(alice.vault.chat.connectionStore.getState()).toBe("idle")
  })

  it("registers its own identity", async () => {
    const { alice } = await createChatPair()
    const realIdentity = await findIdentity(alice.vault.database.queries)
    await setDecoyPin(alice.vault, DECOY_PIN)
    await alice.device.unlockVault(DECOY_PIN)

    await createOpenInvite(alice)

    const decoyIdentity = await findIdentity(alice.vault.database.queries)
    expect(decoyIdentity!.credentials!.relayUserId).not.toBe(realIdentity!.credentials!.relayUserId)
    expect(decoyIdentity!.deviceId).not.toBe(realIdentity!.deviceId)
    expect(decoyIdentity!.identityPublicKey).not.toEqual(realIdentity!.identityPublicKey)
  })
})
