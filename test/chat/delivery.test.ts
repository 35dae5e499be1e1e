import { MAX_TEXT_LENGTH } from "@/core/chat/limits"
import { retryMessage, sendText } from "@/core/chat/messages/sendMessage"
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/core/units"
import {
  createChatDevice,
  createChatPair,
  exchangeTexts,
  pairDevices,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"
import { interceptEnvelopes } from "@test/support/chat/relayTraffic"
import { waitUntil } from "@test/support/waitUntil"

describe("sendText", () => {
  it.each([
    ["emoji and right-to-left text", "👩‍👩‍👧 שלום مرحبا"],
    ["quotes and line breaks", '"a"\n\'); drop table messages; --'],
    ["the longest text", "語".repeat(MAX_TEXT_LENGTH)],
  ])("delivers %s unchanged", async (_name, text) => {
    const { alice, bob } = await createChatPair()

    await bob.waitForMessage(await alice.sendText(text), { direction: "in", body: text })
  })

  it.each([
    ["empty", " \n "],
    ["textTooLong", "a".repeat(MAX_TEXT_LENGTH + 1)],
  ])("refuses with %s", async (status, text) => {
    const { alice } = await createChatPair()

    expect(await sendText(alice.vault, alice.contactId, text)).toEqual({ status })
  })
})

describe("the outbox", () => {
  it("moves a message from sent to delivered when the recipient returns", async () => {
    const pair = await createChatPair()
    await pair.bob.setOnline(false)
    const id = await pair.alice.sendText("hello")
    await pair.alice.waitForMessage(id, { state: "sent" })

    await pair.bob.setOnline(true)
    await waitUntilSettled(pair)

    expect(await pair.alice.getMessage(id)).toMatchObject({ state: "delivered" })
  })

  it("sends queued messages in order after a relaunch", async () => {
    const pair = await createChatPair()
    const { alice, bob } = pair
    await alice.setOnline(false)
    for (const text of ["one", "two", "three"]) await alice.sendText(text)

    await alice.device.relaunchAndUnlock()
    await alice.setOnline(true)
    await waitUntilSettled(pair)

    expect(await bob.listTexts()).toEqual(["one", "two", "three"])
  })

  it("retries after a backoff when the relay's storage fails", async () => {
    const { relay, alice, bob } = await createChatPair()
    jest.spyOn(relay.store.envelopes, "append").mockRejectedValueOnce(new Error("Injected fault"))

    await alice.sendText("hello")

    await waitUntil(async () => {
      alice.services.clock.advanceTime(SECOND_MS)
      expect(await bob.listTexts()).toEqual(["hello"])
    })
  })

  it("sends to other contacts while one contact's queue is full", async () => {
    const { relay, alice, bob } = await createChatPair({ limits: { maxQueuedEnvelopes: 5 } })
    await bob.setOnline(false)
    for (let count = 0; count < 7; count++) await alice.sendText("for Bob")
    const carol = await createChatDevice(relay)
    await pairDevices(alice, carol)

    await carol.waitForMessage(await alice.sendText("for Carol"), { body: "for Carol" })
  })

  it("fails a message that the relay has not accepted for 7 days", async () => {
    const { alice } = await createChatPair()
    await alice.setOnline(false)
    const olderId = await alice.sendText("older")
    alice.services.clock.advanceTime(DAY_MS)
    const newerId = await alice.sendText("newer")

    alice.services.clock.advanceTime(6 * DAY_MS)

    await alice.waitForMessage(olderId, { state: "failed" })
    expect(await alice.getMessage(newerId)).toMatchObject({ state: "queued" })
  })

  it("fails an accepted message that is unconfirmed for 30 days", async () => {
    const { relay, alice } = await createChatPair()
    interceptEnvelopes(relay)
    const id = await alice.sendText("hello")
    await alice.waitForMessage(id, { state: "sent" })

    alice.services.clock.advanceTime(30 * DAY_MS)

    await alice.waitForMessage(id, { state: "failed" })
  })

  it("sends a failed message only after retryMessage", async () => {
    const pair = await createChatPair()
    const { alice, bob } = pair
    await alice.setOnline(false)
    const id = await alice.sendText("failed")
    alice.services.clock.advanceTime(7 * DAY_MS)
    await alice.setOnline(true)
    await exchangeTexts(pair, "one", "two")

    await retryMessage(alice.vault, alice.getKey(id))
    await waitUntilSettled(pair)

    expect(await bob.listTexts()).toEqual(["one", "two", "failed"])
  })
})

describe("the connection", () => {
  it("reconnects after a backoff when the socket drops", async () => {
    const { alice } = await createChatPair()
    alice.services.network.dropConnections()
    await alice.waitForConnection("offline")

    alice.services.clock.advanceTime(SECOND_MS)

    await alice.waitForConnection("online")
  })

  it("reconnects after a retryable refusal of the handshake", async () => {
    const { relay, alice } = await createChatPair()
    jest.spyOn(relay.store.devices, "findByHash").mockRejectedValueOnce(new Error("Injected fault"))
    await alice.device.unlockVault()
    await alice.waitForConnection("offline")

    alice.services.clock.advanceTime(MINUTE_MS)

    await alice.waitForConnection("online")
  })

  it("closes when the vault locks", async () => {
    const { relay, alice, bob } = await createChatPair()

    alice.lockVault()
    bob.lockVault()

    await waitUntil(() => expect(relay.io.engine.clientsCount).toBe(0))
  })
})

describe.each([DAY_MS, -DAY_MS])("with a peer's clock off by %d ms", (offsetMs) => {
  async function listSkewedConversation() {
    const pair = await createChatPair()
    pair.bob.services.clock.shiftWallClock(offsetMs)
    await exchangeTexts(pair, "one", "two")
    await exchangeTexts(pair, "three", "four")
    const nowMs = pair.alice.services.clock.getCurrentTimeMs()
    return { messages: await pair.alice.listMessages(), nowMs }
  }

  it("lists messages in the order of the conversation", async () => {
    const { messages } = await listSkewedConversation()

    expect(messages.map(({ body }) => body)).toEqual(["one", "two", "three", "four"])
  })

  it("displays times by this device's clock", async () => {
    const { messages, nowMs } = await listSkewedConversation()

    expect(messages.map(({ sentAt }) => sentAt)).toEqual([nowMs, nowMs, nowMs, nowMs])
  })
})
