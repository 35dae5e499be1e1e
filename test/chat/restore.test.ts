import { resetChatIdentity, resetChatKeys } from "@/core/chat/identity/resetIdentity"
import { createChatSnapshot } from "@test/support/chat/chatSnapshot"
import {
  createChatDevice,
  createChatPair,
  exchangeTexts,
  pairDevices,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"
import { clearTraffic, listSentEnvelopes } from "@test/support/chat/relayTraffic"
import { waitUntil } from "@test/support/waitUntil"

const WAITING_TEXTS = Array.from({ length: 10 }, (_value, index) => `waiting ${index}`)

/** Alice backs up, exchanges `laterCount` more messages, and restores on a new phone. */
async function createRestoredPair(laterCount = 2) {
  const pair = await createChatPair()
  const snapshot = await createChatSnapshot(pair.relay, pair.alice)
  for (let count = 0; count < laterCount; count += 2) await exchangeTexts(pair, "later", "later")
  const restoredPair = { ...pair, alice: await snapshot.restoreDevice() }
  await restoredPair.alice.waitForConnection("online")
  await waitUntilSettled(restoredPair)
  return { ...restoredPair, oldAlice: pair.alice }
}

/** Bob's messages wait on the relay, on a ratchet that Alice's restored phone does not have. */
async function restoreWithWaitingMessages() {
  const { relay, alice, bob } = await createChatPair()
  const snapshot = await createChatSnapshot(relay, alice)
  alice.lockVault()
  for (const text of WAITING_TEXTS) await bob.sendText(text)
  const photoId = await bob.sendAttachment()
  await bob.waitForMessage(photoId, { state: "sent" })
  clearTraffic(relay)
  const pair = { relay, bob, alice: await snapshot.restoreDevice() }
  await waitUntilSettled(pair)
  return { ...pair, photoId }
}

describe("a restored identity", () => {
  it("works in both directions after 50 messages that the backup lacks", async () => {
    const pair = await createRestoredPair(50)

    await exchangeTexts(pair, "one", "two")

    expect(await pair.alice.listTexts()).toEqual(["one", "two"])
  })

  it("keeps the safety number", async () => {
    const { alice, oldAlice, bob } = await createRestoredPair()

    expect(await alice.getSafetyNumber()).toEqual(await oldAlice.getSafetyNumber())
    expect(await bob.getSafetyNumber()).toEqual(await oldAlice.getSafetyNumber())
  })

  it("receives the messages that were waiting", async () => {
    const { alice, bob, photoId } = await restoreWithWaitingMessages()

    expect(await alice.listTexts()).toEqual(WAITING_TEXTS)
    expect(await alice.readAttachment(photoId)).toEqual(await bob.readAttachment(photoId))
  })

  it("has each waiting message resent at most twice", async () => {
    const { relay } = await restoreWithWaitingMessages()

    const resends = listSentEnvelopes(relay).filter(({ kind }) => kind === "msg")
    expect(resends.length).toBeLessThanOrEqual(2 * (WAITING_TEXTS.length + 1))
  })

  it("is claimed once the network returns", async () => {
    const { relay, alice, bob } = await createChatPair()
    const snapshot = await createChatSnapshot(relay, alice)
    snapshot.services.network.setOnline(false)
    const restoredAlice = await snapshot.restoreDevice()
    await restoredAlice.waitForConnection("offline")
    const id = await restoredAlice.sendText("hello")

    await restoredAlice.setOnline(true)

    await bob.waitForMessage(id, { body: "hello" })
  })

  it("learns an identity key that the peer reset after the backup", async () => {
    const pair = await createChatPair()
    const snapshot = await createChatSnapshot(pair.relay, pair.alice)
    await resetChatKeys(pair.bob.vault)
    await waitUntilSettled(pair)

    const alice = await snapshot.restoreDevice()
    await exchangeTexts({ ...pair, alice }, "one", "two")

    expect(await alice.getSafetyNumber()).toEqual(await pair.bob.getSafetyNumber())
  })

  it("ends a pairing that the backup lacks", async () => {
    const { relay, alice } = await createChatPair()
    const snapshot = await createChatSnapshot(relay, alice)
    const carol = await createChatDevice(relay)
    await pairDevices(alice, carol)

    await (await snapshot.restoreDevice()).waitForConnection("online")

    await carol.waitForMessage(await carol.sendText("hello"), { state: "failed" })
  })
})

describe("the previous device", () => {
  it("ends as moved without taking the identity back", async () => {
    const pair = await createRestoredPair()

    await pair.oldAlice.device.relaunchAndUnlock()
    await pair.oldAlice.waitForConnection("moved")
    await exchangeTexts(pair, "one", "two")

    expect(await pair.oldAlice.listTexts()).toEqual(["later", "later"])
  })

  it("can start over with a new identity", async () => {
    const { relay, oldAlice, bob } = await createRestoredPair()

    await resetChatIdentity(oldAlice.vault)
    await oldAlice.waitForConnection("idle")
    await pairDevices(oldAlice, bob)
    await exchangeTexts({ relay, alice: oldAlice, bob }, "one", "two")

    expect(await oldAlice.listTexts()).toEqual(["later", "later", "one", "two"])
  })
})

describe("requestRelayWipe", () => {
  it("deletes the registration when no backup needs it", async () => {
    const { relay, alice, bob } = await createChatPair()
    const { relayUserId } = await bob.getContact()

    alice.vault.chat.requestRelayWipe({ keepRegistration: false })
    await alice.device.session.wipeVault()

    await waitUntil(async () =>
      expect(await relay.store.devices.findMany([relayUserId])).toEqual([]),
    )
  })

  it("lets a backup resume the chat after the queues are deleted", async () => {
    const { relay, alice, bob } = await createChatPair()
    const snapshot = await createChatSnapshot(relay, alice)
    alice.services.network.dropConnections()
    await alice.waitForConnection("offline")
    const id = await bob.sendText("waiting")
    await bob.waitForMessage(id, { state: "sent" })

    alice.vault.chat.requestRelayWipe({ keepRegistration: true })
    await alice.device.session.wipeVault()
    await waitUntil(() => expect(relay.listQueuedEnvelopes()).toEqual([]))

    await (await snapshot.restoreDevice()).waitForMessage(id, { body: "waiting" })
  })

  it("does not delay the local wipe when the relay never answers", async () => {
    const { alice } = await createChatPair()
    jest.spyOn(alice.services.network, "fetch").mockReturnValue(new Promise(() => {}))

    alice.vault.chat.requestRelayWipe({ keepRegistration: false })
    await alice.device.session.wipeVault()

    expect(alice.device.session.store.getState().status).toBe("onboarding")
  })
})
