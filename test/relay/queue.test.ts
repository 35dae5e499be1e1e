import {
  ENVELOPE_TTL_MS,
  MAX_CIPHERTEXT_BYTES,
  MAX_UNACKNOWLEDGED_ENVELOPES,
} from "@alcove/protocol"

import { waitUntil } from "@test/support/waitUntil"

import { countOutcomes, createPairFixture, expectRefusal } from "./support/fixtures"
import { createEnvelope, createRandomText } from "./support/payloads"
import { describeEachStore } from "./support/stores"
import { QUEUE_FULL_RETRY_MS } from "../../apps/relay/src/services/QueueQuota"

describeEachStore("the queue", (createStore) => {
  it("delivers to a connected recipient in the order sent", async () => {
    const { senderConnection, recipient } = await createPairFixture(createStore)
    const connection = await recipient.connect()

    const envelopes = await senderConnection.sendEnvelopes(recipient, 50)

    expect(await connection.waitForEnvelopes(50)).toEqual(envelopes)
  })

  it.each([
    [600, 64],
    [10, MAX_CIPHERTEXT_BYTES],
  ])("delivers a backlog of %d envelopes of %d bytes in order", async (count, sizeBytes) => {
    const { senderConnection, recipient } = await createPairFixture(createStore)
    const ciphertext = createRandomText(sizeBytes)
    const envelopes = await senderConnection.sendEnvelopes(recipient, count, { ciphertext })

    const connection = await recipient.connect()
    connection.acknowledgeAll()

    expect(await connection.waitForEnvelopes(count)).toEqual(envelopes)
  })

  it("pauses at the limit of unacknowledged envelopes", async () => {
    const { senderConnection, recipient } = await createPairFixture(createStore)
    const connection = await recipient.connect()

    await senderConnection.sendEnvelopes(recipient, MAX_UNACKNOWLEDGED_ENVELOPES + 10)
    await connection.waitForEnvelopes(MAX_UNACKNOWLEDGED_ENVELOPES)
    await connection.flushEvents()

    expect(connection.envelopes).toHaveLength(MAX_UNACKNOWLEDGED_ENVELOPES)
  })

  it("does not count an envelope with a blob toward that limit", async () => {
    const { senderConnection, recipient, sendMedia } = await createPairFixture(createStore)
    await sendMedia()
    const texts = await senderConnection.sendEnvelopes(recipient, MAX_UNACKNOWLEDGED_ENVELOPES)

    const connection = await recipient.connect()

    expect((await connection.waitForEnvelopes(texts.length + 1)).slice(1)).toEqual(texts)
  })

  it("redelivers only unacknowledged envelopes on the next connection", async () => {
    const { senderConnection, recipient } = await createPairFixture(createStore)
    const firstConnection = await recipient.connect()
    const acknowledged = await senderConnection.sendEnvelope(recipient)
    const unacknowledged = await senderConnection.sendEnvelope(recipient)
    await firstConnection.emitEvent("ack", acknowledged.msgId)

    const secondConnection = await recipient.connect()

    expect(await secondConnection.waitForEnvelopes(1)).toEqual([unacknowledged])
  })

  it("delivers a repeated msgId once", async () => {
    const { sender, senderConnection, recipient } = await createPairFixture(createStore)
    const connection = await recipient.connect()
    const repeated = createEnvelope(sender.id, recipient.id)

    await senderConnection.sendEnvelopes(recipient, 3, repeated)
    const later = await senderConnection.sendEnvelope(recipient)

    expect(await connection.waitForEnvelopes(2)).toEqual([repeated, later])
  })

  it("reports each envelope's own result within one batch", async () => {
    const { store, sender, recipient } = await createPairFixture(createStore)
    const envelope = createEnvelope(sender.id, recipient.id)
    const batch = [createEnvelope(sender.id, sender.id), envelope, envelope]

    const results = await store.envelopes.append(batch, Date.now())

    expect(results.map(({ status }) => status)).toEqual(["notPaired", "stored", "duplicate"])
  })

  it("delivers an envelope whose signal was lost", async () => {
    const { store, sender, senderConnection, recipient } = await createPairFixture(createStore)
    const connection = await recipient.connect()
    await senderConnection.sendEnvelope(recipient)
    await connection.waitForEnvelopes(1)
    const envelope = createEnvelope(sender.id, recipient.id)

    await store.envelopes.append([envelope], Date.now())

    expect(await connection.waitForEnvelopes(2)).toContainEqual(envelope)
  })

  it.each([
    [1, ENVELOPE_TTL_MS],
    [0, ENVELOPE_TTL_MS + 1],
  ])("holds %d undelivered media messages after %d ms", async (expectedCount, ageMs) => {
    const { relay, clock, listQueue, sendMedia } = await createPairFixture(createStore)
    await sendMedia()

    clock.advanceTime(ageMs)
    await relay.runMaintenance()

    expect(await listQueue()).toHaveLength(expectedCount)
    expect(await relay.listBlobIds()).toHaveLength(expectedCount)
  })

  it.each([{ maxQueuedEnvelopes: 3 }, { maxQueuedBytes: 300 }])(
    "refuses envelopes past the quota %o",
    async (limits) => {
      const { senderConnection, recipient } = await createPairFixture(createStore, { limits })
      const ciphertext = "A".repeat(100)

      const outcomes = await countOutcomes(
        Array.from({ length: 5 }, () => senderConnection.sendEnvelope(recipient, { ciphertext })),
      )

      expect(outcomes).toEqual({ ok: 3, queueFull: 2 })
    },
  )

  describe("with a full quota", () => {
    async function createFullQueueFixture() {
      const fixture = await createPairFixture(createStore, { limits: { maxQueuedEnvelopes: 1 } })
      const { msgId } = await fixture.senderConnection.sendEnvelope(fixture.recipient)
      await expectRefusal(fixture.senderConnection.sendEnvelope(fixture.recipient), "queueFull")
      return { ...fixture, msgId }
    }

    it("still refuses after the sender reconnects", async () => {
      const { sender, recipient } = await createFullQueueFixture()

      await expectRefusal((await sender.connect()).sendEnvelope(recipient), "queueFull")
    })

    it("accepts another sender's envelope", async () => {
      const { recipient, listQueue } = await createFullQueueFixture()
      const otherConnection = await (await recipient.addPeer()).connect()

      const envelope = await otherConnection.sendEnvelope(recipient)

      expect(await listQueue()).toContainEqual(envelope)
    })

    it("accepts again after an acknowledgement", async () => {
      const { senderConnection, recipient, msgId, clock, listQueue } =
        await createFullQueueFixture()
      await (await recipient.connect()).emitEvent("ack", msgId)
      clock.advanceTime(QUEUE_FULL_RETRY_MS)

      const envelope = await senderConnection.sendEnvelope(recipient)

      expect(await listQueue()).toEqual([envelope])
    })
  })

  it("forwards typing without queueing it", async () => {
    const { senderConnection, recipient, listQueue } = await createPairFixture(createStore)
    const connection = await recipient.connect()

    const envelope = await senderConnection.sendTyping(recipient)

    await waitUntil(() => expect(connection.typingEnvelopes).toEqual([envelope]))
    expect(await listQueue()).toEqual([])
  })
})
