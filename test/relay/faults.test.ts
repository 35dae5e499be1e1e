import { waitUntil } from "@test/support/waitUntil"

import { startDatabaseProxy } from "./support/databaseProxy"
import { createPair, expectRefusal } from "./support/fixtures"
import { describeWithBuild, startRelayProcess } from "./support/relayProcess"
import { executeSql } from "./support/scratchSchema"
import { createTestDatabase } from "./support/stores"

const PAIR_COUNT = 8
const QUEUED_COUNT_BEFORE_FAULT = 300

/** Interrupts several senders with `injectFault`; returns each pair with its accepted envelopes. */
async function sendDuringFault(relayUrl: string, databaseUrl: string, injectFault: () => unknown) {
  const pairs = await Promise.all(Array.from({ length: PAIR_COUNT }, () => createPair(relayUrl)))
  const senders = pairs.map(async (pair) => ({
    ...pair,
    ...(await pair.senderConnection.sendUntilFailure(pair.recipient)),
  }))
  await waitUntil(async () => {
    const rows = await executeSql(databaseUrl, "select from envelopes")
    expect(rows.length).toBeGreaterThan(QUEUED_COUNT_BEFORE_FAULT)
  })
  await injectFault()
  return Promise.all(senders)
}

type SendResults = Awaited<ReturnType<typeof sendDuringFault>>

/** Envelopes that were committed but whose result was lost may follow the accepted ones. */
async function expectDeliveryInOrder(relayUrl: string, results: SendResults) {
  for (const { recipient, accepted } of results) {
    recipient.url = relayUrl
    const connection = await recipient.connect()
    connection.acknowledgeAll()
    const received = await connection.waitForEnvelopes(accepted.length)
    expect(received.slice(0, accepted.length)).toEqual(accepted)
  }
}

async function createOutageFixture() {
  const databaseUrl = await createTestDatabase()
  const proxy = await startDatabaseProxy(databaseUrl)
  return { databaseUrl, proxy, relay: await startRelayProcess(proxy.url) }
}

describeWithBuild("relay faults", () => {
  it.each(["SIGKILL", "SIGTERM"] as const)(
    "delivers every accepted envelope in order after %s under load",
    async (signal) => {
      const databaseUrl = await createTestDatabase()
      const relay = await startRelayProcess(databaseUrl)
      const results = await sendDuringFault(relay.url, databaseUrl, () => relay.stop(signal))

      const restartedRelay = await startRelayProcess(databaseUrl)

      await expectDeliveryInOrder(restartedRelay.url, results)
    },
  )

  it("delivers every accepted envelope in order after a database outage under load", async () => {
    const { databaseUrl, proxy, relay } = await createOutageFixture()
    const results = await sendDuringFault(relay.url, databaseUrl, () => proxy.setReachable(false))

    proxy.setReachable(true)

    await expectDeliveryInOrder(relay.url, results)
  })

  it("gives a retryable refusal while the database is unreachable", async () => {
    const { proxy, relay } = await createOutageFixture()
    const { sender, senderConnection, recipient } = await createPair(relay.url)
    await senderConnection.waitForPresence("hidden")

    proxy.setReachable(false)

    await expectRefusal(senderConnection.sendEnvelope(recipient), "unavailable")
    await expectRefusal(sender.createInvite(), "unavailable")
    await expectRefusal(recipient.connect(), "unavailable")
    await expectRefusal(sender.sendRequest("GET", "/health"), "unavailable")
  })

  it("resumes signals between nodes after repeated outages", async () => {
    const { databaseUrl, proxy, relay } = await createOutageFixture()
    const { sender, senderConnection, recipient } = await createPair(relay.url)
    recipient.url = (await startRelayProcess(databaseUrl)).url
    const recipientConnection = await recipient.connect()

    for (let outageIndex = 0; outageIndex < 3; outageIndex++) {
      proxy.setReachable(false)
      await expectRefusal(sender.sendRequest("GET", "/health"), "unavailable")
      proxy.setReachable(true)
      const typingCount = senderConnection.typingEnvelopes.length

      await waitUntil(async () => {
        await recipientConnection.sendTyping(sender)
        expect(senderConnection.typingEnvelopes.length).toBeGreaterThan(typingCount)
      })
    }
  })

  it("logs no token, address, id or payload, even for failed queries", async () => {
    const { proxy, relay } = await createOutageFixture()
    const { sender, senderConnection, recipient } = await createPair(relay.url)
    const { inviteId, payload } = await recipient.createInvite()
    const envelope = await senderConnection.sendEnvelope(recipient)
    proxy.setReachable(false)
    await Promise.allSettled([
      senderConnection.emitEvent("envelope", envelope),
      sender.uploadBlob(recipient, "content", envelope.msgId),
      sender.redeemInvite(inviteId),
      recipient.sendRequest("DELETE", `/invites/${inviteId}`),
      recipient.sendRequest("GET", `/unknown/${inviteId}`),
    ])
    await relay.stop("SIGTERM")

    const [, logAfterStart = ""] = relay.getOutput().split("relay started")
    const privateValues = [
      ...[sender, recipient].flatMap(({ credentials }) => Object.values(credentials)),
      ...[inviteId, payload, envelope.msgId, envelope.ciphertext, "127.0.0.1"],
    ]
    expect(logAfterStart).toContain("envelope failed")
    expect(privateValues.filter((value) => logAfterStart.includes(value))).toEqual([])
  })
})
