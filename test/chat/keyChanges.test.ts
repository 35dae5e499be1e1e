import { runChatTransaction } from "@/core/chat/chatTransaction"
import { setContactVerified } from "@/core/chat/contacts/contactCommands"
import { authenticateSender, findContactRow } from "@/core/chat/contacts/contactRows"
import { startRatchet } from "@/core/chat/delivery/ratchetRows"
import { resetChatKeys } from "@/core/chat/identity/resetIdentity"
import { decodeFrame } from "@/core/chat/protocol/frame"
import { decryptWithRatchet, ratchetStateSchema } from "@/core/chat/protocol/ratchet"
import { ratchets } from "@/core/chat/tables"
import { parseJson } from "@/core/crypto/encoding"
import type { ChatDevice } from "@test/support/chat/ChatDevice"
import {
  type ChatPair,
  createChatPair,
  createOpenInvite,
  createUnpairedDevices,
  exchangeTexts,
  redeemOpenInvite,
  waitForRedemption,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"
import { clearTraffic, injectEnvelopes, listSentEnvelopes } from "@test/support/chat/relayTraffic"
import type { TestRelay } from "@test/support/startTestRelay"

function restartRatchet({ vault, contactId }: ChatDevice) {
  return runChatTransaction(vault, async (transaction) =>
    startRatchet(transaction, (await findContactRow(transaction.queries, contactId))!),
  )
}

function resetKeys({ vault }: ChatDevice) {
  return resetChatKeys(vault)
}

async function listSystemEvents(device: ChatDevice) {
  return (await device.listMessages()).flatMap(({ systemEvent }) => systemEvent ?? [])
}

/** Returns the ratchet frame of the latest message, which must be addressed to `recipient`. */
async function readLatestFrame(relay: TestRelay, { vault, services }: ChatDevice) {
  const envelope = listSentEnvelopes(relay).findLast(({ kind }) => kind === "msg")!
  const context = { queries: vault.database.queries, sodium: services.sodium }
  return decodeFrame((await authenticateSender(context, envelope))!.plaintext)!
}

async function listRatchetStates({ vault }: ChatDevice) {
  const rows = await vault.database.queries.select().from(ratchets)
  return rows.flatMap(({ state }) => (state ? parseJson(ratchetStateSchema, state) : []))
}

describe("forward secrecy", () => {
  it("leaves no stored ratchet state that decrypts an earlier envelope", async () => {
    const pair = await createChatPair()
    const { relay, alice, bob } = pair
    const earlierStates = await listRatchetStates(bob)
    await bob.waitForMessage(await alice.sendText("recorded"))
    const frame = await readLatestFrame(relay, bob)
    const canDecrypt = (states: typeof earlierStates) =>
      states.some((state) => decryptWithRatchet(bob.services.sodium, state, frame, frame.ratchetId))

    await exchangeTexts(pair, "one", "two")

    expect(canDecrypt(earlierStates)).toBe(true)
    expect(canDecrypt(await listRatchetStates(bob))).toBe(false)
  })
})

describe("resetChatKeys", () => {
  async function createPairAfterReset() {
    const pair = await createChatPair()
    for (const { vault, contactId } of [pair.alice, pair.bob])
      await setContactVerified(vault, contactId, true)
    const earlierNumber = await pair.bob.getSafetyNumber()
    await resetKeys(pair.alice)
    await waitUntilSettled(pair)
    return { ...pair, earlierNumber }
  }

  it("clears verified on both devices", async () => {
    const { alice, bob } = await createPairAfterReset()

    expect((await alice.getContact()).verified).toBe(false)
    expect((await bob.getContact()).verified).toBe(false)
  })

  it("adds a system message on both devices", async () => {
    const { alice, bob } = await createPairAfterReset()

    expect(await listSystemEvents(alice)).toEqual(["ownKeyChanged"])
    expect(await listSystemEvents(bob)).toEqual(["peerKeyChanged"])
  })

  it("gives both devices the same new safety number", async () => {
    const { alice, bob, earlierNumber } = await createPairAfterReset()

    expect(await bob.getSafetyNumber()).not.toEqual(earlierNumber)
    expect(await bob.getSafetyNumber()).toEqual(await alice.getSafetyNumber())
  })

  it("is not undone by a replay of an earlier ratchet start", async () => {
    const pair = await createPairAfterReset()
    const earlierEnvelopes = listSentEnvelopes(pair.relay)
    await resetKeys(pair.alice)
    await waitUntilSettled(pair)

    await injectEnvelopes(pair.relay, earlierEnvelopes)
    await waitUntilSettled(pair)

    expect(await pair.bob.getSafetyNumber()).toEqual(await pair.alice.getSafetyNumber())
  })

  it("does not return to the earlier ratchet when a message on it arrives late", async () => {
    const pair = await createChatPair()
    const { relay, alice, bob } = pair
    await alice.setOnline(false)
    const lateId = await bob.sendText("late")
    await bob.waitForMessage(lateId, { state: "sent" })
    const earlierFrame = await readLatestFrame(relay, alice)
    await bob.setOnline(false)

    await resetKeys(alice)
    await alice.setOnline(true)
    await alice.waitForMessage(lateId)
    await alice.waitForMessage(await alice.sendText("reply"), { state: "sent" })

    expect((await readLatestFrame(relay, bob)).ratchetId).not.toBe(earlierFrame.ratchetId)
  })

  it("keeps an invite from before the reset usable", async () => {
    const pair = await createUnpairedDevices()
    const invite = await createOpenInvite(pair.alice)
    await resetKeys(pair.alice)

    await redeemOpenInvite(pair.bob, invite)
    await waitForRedemption(pair.alice, invite)
    await exchangeTexts(pair, "one", "two")

    expect(await pair.bob.getSafetyNumber()).toEqual(await pair.alice.getSafetyNumber())
  })

  it("keeps the state of only the last five ratchets", async () => {
    const pair = await createChatPair()

    for (let count = 0; count < 7; count++) {
      await resetKeys(pair.alice)
      await waitUntilSettled(pair)
    }

    expect(await listRatchetStates(pair.alice)).toHaveLength(5)
    expect(await listRatchetStates(pair.bob)).toHaveLength(5)
  })
})

describe.each([
  ["start a ratchet", restartRatchet],
  ["reset their keys", resetKeys],
])("when both devices %s at once", (_name, changeKeys) => {
  async function createPairAfterCollision(): Promise<ChatPair> {
    const pair = await createChatPair()
    clearTraffic(pair.relay)
    for (const device of [pair.alice, pair.bob]) await device.setOnline(false)
    for (const device of [pair.alice, pair.bob]) {
      await changeKeys(device)
      for (const text of ["one", "two", "three"]) await device.sendText(text)
    }
    await Promise.all([pair.alice.setOnline(true), pair.bob.setOnline(true)])
    await waitUntilSettled(pair)
    return pair
  }

  it("delivers each message once, in order", async () => {
    const { alice, bob } = await createPairAfterCollision()

    const expectedTexts = ["one", "two", "three", "one", "two", "three"]
    expect(await alice.listTexts()).toEqual(expectedTexts)
    expect(await bob.listTexts()).toEqual(expectedTexts)
  })

  it("transmits each of the six messages at most three times", async () => {
    const { relay } = await createPairAfterCollision()

    const transmissions = listSentEnvelopes(relay).filter(({ kind }) => kind === "msg")
    expect(transmissions.length).toBeLessThanOrEqual(18)
  })

  it("converges on one ratchet", async () => {
    const { relay, alice, bob } = await createPairAfterCollision()

    await bob.waitForMessage(await alice.sendText("question"))
    const questionFrame = await readLatestFrame(relay, bob)
    await alice.waitForMessage(await bob.sendText("answer"))

    expect((await readLatestFrame(relay, alice)).ratchetId).toBe(questionFrame.ratchetId)
  })
})
