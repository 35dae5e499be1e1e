import type { QueuedEnvelope } from "@alcove/protocol"

import type { TestRelay } from "../startTestRelay"
import { waitUntil } from "../waitUntil"

/** Makes the relay accept envelopes and withhold them, until `releaseEnvelopes` is called. */
export function interceptEnvelopes(relay: TestRelay) {
  const withheldEnvelopes: QueuedEnvelope[] = []
  const appendSpy = jest
    .spyOn(relay.store.envelopes, "append")
    .mockImplementation(async (envelopes) => {
      withheldEnvelopes.push(...envelopes)
      return envelopes.map(() => ({ status: "duplicate" }))
    })
  const waitForCount = (count: number) =>
    waitUntil(() => expect(withheldEnvelopes.length).toBe(count))

  return {
    waitForCount,
    /** Waits for `count` envelopes, restores the relay, and returns them undelivered. */
    async releaseEnvelopes(count: number): Promise<[QueuedEnvelope, ...QueuedEnvelope[]]> {
      await waitForCount(count)
      appendSpy.mockRestore()
      return withheldEnvelopes as [QueuedEnvelope, ...QueuedEnvelope[]]
    },
  }
}

/** Queues `envelopes` as if their senders had just sent them. */
export async function injectEnvelopes(
  relay: TestRelay,
  envelopes: QueuedEnvelope[],
): Promise<void> {
  const { queue } = relay.context.services
  for (const envelope of envelopes) await queue.enqueueEnvelope(envelope, queue.createQuota())
}

/** Returns every queued-kind envelope that a phone has sent, repeats included. */
export function listSentEnvelopes(relay: TestRelay): QueuedEnvelope[] {
  return listEventPayloads(relay, "envelope") as QueuedEnvelope[]
}

export function listEventPayloads(relay: TestRelay, eventName: string): unknown[] {
  return relay.traffic.events.filter(({ name }) => name === eventName).map(({ payload }) => payload)
}

export function clearTraffic({ traffic }: TestRelay): void {
  traffic.events.length = 0
  traffic.requests.length = 0
}
