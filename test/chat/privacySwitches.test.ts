import { PENDING_MESSAGES_PATH } from "@alcove/protocol"

import { getPollToken } from "@/core/chat/identity/identity"
import { resetChatKeys } from "@/core/chat/identity/resetIdentity"
import { markChatRead } from "@/core/chat/messages/unread"
import { TYPING_TIMEOUT_MS } from "@/core/chat/signals/Typing"
import type { VaultSettings } from "@/core/settings/vaultSettings"
import type { ChatDevice } from "@test/support/chat/ChatDevice"
import { type ChatPair, createChatPair, waitUntilSettled } from "@test/support/chat/createChatPair"
import { clearTraffic, listEventPayloads, listSentEnvelopes } from "@test/support/chat/relayTraffic"
import { sendPayload } from "@test/support/chat/sendPayload"
import { waitUntil } from "@test/support/waitUntil"

/** Passes an inert envelope each way, so every earlier event has arrived when this resolves. */
async function flushEvents(pair: ChatPair) {
  for (const device of [pair.alice, pair.bob]) await sendPayload(device, null)
  await waitUntilSettled(pair)
}

async function isPeerTyping(device: ChatDevice) {
  return device.vault.chat.typingStore.getState()[(await device.getContact()).relayUserId] ?? false
}

async function getPeerPresence(device: ChatDevice) {
  return device.vault.chat.presenceStore.getState()[(await device.getContact()).relayUserId]
}

async function createPairWithTypingPeer() {
  const pair = await createChatPair()
  pair.bob.vault.chat.reportTyping(pair.bob.contactId, true)
  await waitUntil(async () => expect(await isPeerTyping(pair.alice)).toBe(true))
  return pair
}

describe.each([
  [true, true],
  [true, false],
  [false, true],
  [false, false],
])("with the switch %s for Alice and %s for Bob", (isAliceOn, isBobOn) => {
  const isVisible = isAliceOn && isBobOn

  async function applySwitch(pair: ChatPair, name: keyof VaultSettings) {
    await pair.alice.vault.settings.updateValue({ [name]: isAliceOn })
    await pair.bob.vault.settings.updateValue({ [name]: isBobOn })
    await flushEvents(pair)
    clearTraffic(pair.relay)
  }

  it(`Bob's read receipt is sent=${isBobOn}, visible=${isVisible}`, async () => {
    const pair = await createChatPair()
    const id = await pair.alice.sendText("hello")
    await applySwitch(pair, "sendReadReceipts")

    await markChatRead(pair.bob.vault, pair.bob.contactId)
    await waitUntilSettled(pair)

    expect(listSentEnvelopes(pair.relay)).toHaveLength(Number(isBobOn))
    expect((await pair.alice.getMessage(id))?.state).toBe(isVisible ? "read" : "delivered")
  })

  it(`Bob's typing is sent=${isBobOn}, visible=${isVisible}`, async () => {
    const pair = await createChatPair()
    await applySwitch(pair, "sendTyping")

    pair.bob.vault.chat.reportTyping(pair.bob.contactId, true)
    await flushEvents(pair)

    expect(listEventPayloads(pair.relay, "typing")).toHaveLength(Number(isBobOn))
    expect(await isPeerTyping(pair.alice)).toBe(isVisible)
  })

  it(`Bob's presence is sent=${isBobOn}, visible=${isVisible}`, async () => {
    const pair = await createChatPair()
    await applySwitch(pair, "sharePresence")

    await pair.bob.device.unlockVault()
    await flushEvents(pair)

    expect(listEventPayloads(pair.relay, "connect")).toMatchObject([{ sharePresence: isBobOn }])
    expect((await getPeerPresence(pair.alice))?.isOnline).toBe(isVisible ? true : undefined)
  })
})

describe("turning read receipts off", () => {
  it("withdraws a receipt that is still queued", async () => {
    const pair = await createChatPair()
    const { alice, bob } = pair
    const id = await alice.sendText("hello")
    await waitUntilSettled(pair)
    await bob.setOnline(false)
    await markChatRead(bob.vault, bob.contactId)

    await bob.vault.settings.updateValue({ sendReadReceipts: false })
    await bob.setOnline(true)
    await flushEvents(pair)

    expect(await alice.getMessage(id)).toMatchObject({ state: "delivered" })
  })

  it("hides the receipts that have already arrived", async () => {
    const { alice, bob } = await createChatPair()
    const id = await alice.sendText("hello")
    await bob.waitForMessage(id)
    await markChatRead(bob.vault, bob.contactId)
    await alice.waitForMessage(id, { state: "read" })

    await alice.vault.settings.updateValue({ sendReadReceipts: false })

    expect(await alice.getMessage(id)).toMatchObject({ state: "delivered" })
  })
})

describe("typing", () => {
  it("clears by itself when the peer vanishes", async () => {
    const { alice, bob } = await createPairWithTypingPeer()
    await bob.device.killProcess()

    alice.services.clock.advanceTime(TYPING_TIMEOUT_MS)

    expect(await isPeerTyping(alice)).toBe(false)
  })

  it.each<[string, (pair: ChatPair) => unknown]>([
    ["the peer's message arrives", ({ bob }) => bob.sendText("hello")],
    [
      "the peer empties the composer",
      ({ bob }) => bob.vault.chat.reportTyping(bob.contactId, false),
    ],
    [
      "the switch is turned off",
      ({ alice }) => alice.vault.settings.updateValue({ sendTyping: false }),
    ],
  ])("clears when %s", async (_name, endTyping) => {
    const pair = await createPairWithTypingPeer()

    await endTyping(pair)

    await waitUntil(async () => expect(await isPeerTyping(pair.alice)).toBe(false))
  })

  it("is sent once for a burst of keystrokes", async () => {
    const pair = await createPairWithTypingPeer()

    for (let count = 0; count < 20; count++)
      pair.bob.vault.chat.reportTyping(pair.bob.contactId, true)
    await flushEvents(pair)

    expect(listEventPayloads(pair.relay, "typing")).toHaveLength(1)
  })
})

describe("presence", () => {
  it("becomes a last-seen time when the peer locks", async () => {
    const { alice, bob } = await createChatPair()

    bob.lockVault()

    const expected = { isOnline: false, lastSeenAt: expect.any(Number) }
    await waitUntil(async () => expect(await getPeerPresence(alice)).toEqual(expected))
  })

  it("disappears on both devices as soon as one turns it off", async () => {
    const pair = await createChatPair()

    await pair.bob.vault.settings.updateValue({ sharePresence: false })

    expect(await getPeerPresence(pair.bob)).toBeUndefined()
    await waitUntil(async () => expect(await getPeerPresence(pair.alice)).toBeUndefined())
  })
})

describe("the poll token", () => {
  it.each<[string, boolean, (device: ChatDevice) => Promise<unknown>]>([
    ["a message", true, (bob) => bob.sendText("hello")],
    ["a read receipt", false, (bob) => markChatRead(bob.vault, bob.contactId)],
    ["a ratchet start", false, (bob) => resetChatKeys(bob.vault)],
  ])("reports %s as hasPendingMessages=%s", async (_name, hasPendingMessages, sendEnvelope) => {
    const pair = await createChatPair()
    const { relay, alice, bob } = pair
    await alice.sendText("hello")
    await waitUntilSettled(pair)
    const headers = { authorization: `Bearer ${await getPollToken(alice.vault)}` }
    alice.lockVault()

    bob.vault.chat.reportTyping(bob.contactId, true)
    await sendEnvelope(bob)
    await waitUntil(() => expect(relay.listQueuedEnvelopes()).toHaveLength(1))

    const response = await fetch(relay.url + PENDING_MESSAGES_PATH, { headers })
    expect(await response.json()).toMatchObject({ hasPendingMessages })
  })
})
