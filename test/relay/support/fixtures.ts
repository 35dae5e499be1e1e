import { RELAY_ERRORS, type RelayErrorCode } from "@alcove/protocol"

import { FakeClock } from "@test/support/FakeClock"
import { startLocalRelay, type TestRelayOptions } from "@test/support/startTestRelay"

import { RelayClient } from "./RelayClient"
import type { CreateStore } from "./stores"

/** A relay on a fake clock, and two devices that it does not know yet. */
export async function createRelayFixture(createStore: CreateStore, options: TestRelayOptions = {}) {
  const clock = new FakeClock()
  const store = await createStore()
  const relay = await startLocalRelay(store, { clock, ...options })
  const [inviter, redeemer] = [new RelayClient(relay.url), new RelayClient(relay.url)]
  return { relay, store, clock, inviter, redeemer }
}

/** Two paired devices, of which the sender is connected. */
export async function createPair(url: string) {
  const recipient = new RelayClient(url)
  const sender = await recipient.addPeer()
  return { sender, recipient, senderConnection: await sender.connect() }
}

export async function createPairFixture(createStore: CreateStore, options?: TestRelayOptions) {
  const { relay, store, clock } = await createRelayFixture(createStore, options)
  const pair = await createPair(relay.url)

  async function listQueue(owner = pair.recipient) {
    const cursor = { recipientId: owner.id, afterSequence: 0, maxCount: 1000 }
    const { rows } = await relay.context.services.queue.readPage(cursor)
    return rows.map(({ envelope }) => envelope)
  }

  async function sendMedia() {
    const msgId = await pair.sender.uploadBlob(pair.recipient)
    return pair.senderConnection.sendEnvelope(pair.recipient, { msgId })
  }

  return { ...pair, relay, store, clock, listQueue, sendMedia }
}

export async function expectRefusal(operation: Promise<unknown>, code: RelayErrorCode) {
  await expect(operation).rejects.toMatchObject({ code, retryable: RELAY_ERRORS[code].retryable })
}

/** Returns how often each outcome occurred, by refusal code or `ok`. */
export async function countOutcomes(operations: Promise<unknown>[]) {
  const counts: Record<string, number> = {}
  for (const result of await Promise.allSettled(operations)) {
    const outcome = result.status === "fulfilled" ? "ok" : result.reason.code
    counts[outcome] = (counts[outcome] ?? 0) + 1
  }
  return counts
}
