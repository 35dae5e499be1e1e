import fc from "fast-check"

import { resetChatKeys } from "@/core/chat/identity/resetIdentity"
import { MINUTE_MS, SECOND_MS } from "@/core/units"
import type { ChatDevice } from "@test/support/chat/ChatDevice"
import { assertSettled, type ChatPair, createChatPair } from "@test/support/chat/createChatPair"
import { injectEnvelopes, listSentEnvelopes } from "@test/support/chat/relayTraffic"
import { runCleanups } from "@test/support/cleanup"
import { waitUntil } from "@test/support/waitUntil"

const SEED = Number(process.env.CHAT_PROPERTY_SEED ?? 1)
const RUN_COUNT = 10
const DEVICE_NAMES = ["alice", "bob"] as const

jest.setTimeout(5 * MINUTE_MS)

/** Each fault affects `device`, or the relay's handling of whatever comes next. */
const FAULTS: Record<string, (device: ChatDevice, pair: ChatPair) => unknown> = {
  goOffline: ({ services }) => services.network.setOnline(false),
  goOnline: ({ services }) => services.network.setOnline(true),
  dropConnection: ({ services }) => services.network.dropConnections(),
  fireRetryTimeouts: ({ services }) => services.clock.advanceTime(10 * SECOND_MS),
  lockVault: ({ device }) => device.unlockVault(),
  killProcess: ({ device }) => device.relaunchAndUnlock(),
  resetKeys: ({ vault }) => resetChatKeys(vault),
  // A pending `loseEnvelopeResult` can reject the injection.
  repeatEnvelopes: (_device, { relay }) =>
    Promise.allSettled([injectEnvelopes(relay, listSentEnvelopes(relay).slice(-5))]),
  loseAcknowledgement: (_device, { relay }) =>
    jest.spyOn(relay.store.envelopes, "deleteMany").mockImplementationOnce(async () => {
      // Over TCP an event is lost only with its connection.
      for (const socket of relay.io.sockets.sockets.values()) socket.conn.close()
      return []
    }),
  loseEnvelopeResult: (_device, { relay }) => {
    const { queue } = relay.context.services
    const { enqueueEnvelope } = Object.getPrototypeOf(queue)
    jest.spyOn(queue, "enqueueEnvelope").mockImplementationOnce(async (...args) => {
      await enqueueEnvelope.apply(queue, args)
      throw new Error("Injected fault after the commit")
    })
  },
}

const stepArbitrary = fc.record({
  deviceName: fc.constantFrom(...DEVICE_NAMES),
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constant("sendText") },
    { weight: 1, arbitrary: fc.constant("sendPhoto") },
    { weight: 6, arbitrary: fc.constantFrom(...Object.keys(FAULTS)) },
  ),
  /** How far deliveries get before the next step. */
  eventLoopTurns: fc.nat(12),
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

async function runStep(
  pair: ChatPair,
  { deviceName, action, eventLoopTurns }: Step,
  index: number,
) {
  const device = pair[deviceName]
  if (action === "sendText") await device.sendText(`text ${index}`)
  else if (action === "sendPhoto") await device.sendAttachment()
  else await FAULTS[action]!(device, pair)
  for (let turn = 0; turn < eventLoopTurns; turn++) await new Promise(setImmediate)
}

async function waitForRecovery(pair: ChatPair) {
  for (const name of DEVICE_NAMES) pair[name].services.network.setOnline(true)
  await waitUntil(() => {
    for (const name of DEVICE_NAMES) pair[name].services.clock.advanceTime(SECOND_MS)
    return assertSettled(pair)
  })
}

async function assertDelivery(sender: ChatDevice, recipient: ChatDevice, sentCount: number) {
  const sent = (await sender.listMessages()).filter(({ direction }) => direction === "out")
  const received = (await recipient.listMessages()).filter(
    ({ direction, type }) => direction === "in" && type !== "system",
  )
  const listTexts = (messages: typeof sent) => messages.flatMap(({ body }) => body ?? [])
  const listFileIds = (messages: typeof sent) =>
    messages.flatMap(({ id, attachment }) => (attachment?.file ? id : [])).sort()

  expect(sent.map(({ state }) => state)).toEqual(Array(sentCount).fill("delivered"))
  expect(listTexts(received)).toEqual(listTexts(sent))
  expect(listFileIds(received)).toEqual(listFileIds(sent))
}

it("delivers each message once, and texts in order, under any sequence of faults", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 40 })
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const pair = await createChatPair()
    const countSends = (name: string) =>
      steps.filter(({ deviceName, action }) => deviceName === name && !FAULTS[action]).length

    for (const [index, step] of steps.entries()) await runStep(pair, step, index)
    await waitForRecovery(pair)

    await assertDelivery(pair.alice, pair.bob, countSends("alice"))
    await assertDelivery(pair.bob, pair.alice, countSends("bob"))
  })

  // Timing varies between runs, so shrinking would not reproduce a failure reliably.
  await fc.assert(property.afterEach(runCleanups), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  })
})
