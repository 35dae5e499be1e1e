import { countOutcomes, createPairFixture, createRelayFixture } from "./support/fixtures"
import { createRandomText } from "./support/payloads"
import type { RelayClient } from "./support/RelayClient"
import { createInMemoryStore } from "./support/stores"

describe("the send rate", () => {
  const limits = { sendRate: { count: 3, windowMs: 3000 } }

  it("refuses an event past the burst, naming the delay", async () => {
    const { senderConnection, recipient } = await createPairFixture(createInMemoryStore, { limits })
    await senderConnection.sendEnvelopes(recipient, 3)

    const expected = { code: "rateLimited", retryable: true, retryAfterMs: 1000 }
    await expect(senderConnection.sendEnvelope(recipient)).rejects.toMatchObject(expected)
  })

  it("refills with time", async () => {
    const fixture = await createPairFixture(createInMemoryStore, { limits })
    const sendEnvelope = () => fixture.senderConnection.sendEnvelope(fixture.recipient)
    await Promise.all(Array.from({ length: 3 }, sendEnvelope))

    fixture.clock.advanceTime(2000)

    const outcomes = await countOutcomes(Array.from({ length: 3 }, sendEnvelope))
    expect(outcomes).toEqual({ ok: 2, rateLimited: 1 })
  })

  it("does not count the acknowledgement of a delivered envelope", async () => {
    const fixture = await createPairFixture(createInMemoryStore, { limits })
    const connection = await fixture.recipient.connect()
    await connection.sendEnvelopes(fixture.sender, 3)
    const { msgId } = await fixture.senderConnection.sendEnvelope(fixture.recipient)
    await connection.waitForEnvelopes(1)

    await connection.emitEvent("ack", msgId)

    expect(await fixture.listQueue()).toEqual([])
  })
})

describe("the rates per address", () => {
  function guessCode(client: RelayClient, forwardedFor: string) {
    return client.redeemInvite(createRandomText(32), undefined, { "x-forwarded-for": forwardedFor })
  }

  it("limits invites", async () => {
    const limits = { maxInvitesPerHour: 1 }
    const { inviter, redeemer } = await createRelayFixture(createInMemoryStore, { limits })
    await inviter.createInvite()

    const expected = { code: "rateLimited", retryAfterMs: expect.any(Number) }
    await expect(redeemer.createInvite()).rejects.toMatchObject(expected)
  })

  it.each([
    ["ignores X-Forwarded-For by default", undefined, { inviteInvalid: 1, rateLimited: 1 }],
    ["believes X-Forwarded-For from a trusted proxy", ["127.0.0.1"], { inviteInvalid: 2 }],
  ])("%s when it limits redemptions", async (_description, trustedProxies, expected) => {
    const limits = { maxRedemptionsPerHour: 1 }
    const { redeemer } = await createRelayFixture(createInMemoryStore, { limits, trustedProxies })

    const guesses = [guessCode(redeemer, "203.0.113.1"), guessCode(redeemer, "203.0.113.2")]

    expect(await countOutcomes(guesses)).toEqual(expected)
  })
})
