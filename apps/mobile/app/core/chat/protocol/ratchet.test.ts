import fc from "fast-check"

import type { Sodium } from "@/services/sodium"
import { loadSodium } from "@dev/fakes/loadSodium"

import { generateKeyPair } from "./keyAgreement"
import {
  createInitiatorState,
  createResponderState,
  decryptWithRatchet,
  encryptWithRatchet,
  MAX_SKIPPED_KEYS,
  type RatchetMessage,
  type RatchetState,
  ratchetStateSchema,
} from "./ratchet"
import { decodeUtf8, encodeUtf8, parseJson, serializeJson } from "../../crypto/encoding"
import { generateKey, KEY_BYTES } from "../../crypto/primitives"

let sodium: Sodium

beforeAll(async () => {
  sodium = await loadSodium()
})

class Party {
  constructor(public state: RatchetState) {}

  encryptText(text: string) {
    const { state, message } = encryptWithRatchet(sodium, this.state, encodeUtf8(text), "id")
    this.state = state
    return message
  }

  decryptText(message: RatchetMessage, associatedData = "id") {
    const result = decryptWithRatchet(sodium, this.state, message, associatedData)
    if (!result) return null
    this.state = parseJson(ratchetStateSchema, serializeJson(ratchetStateSchema, result.state))
    return decodeUtf8(result.plaintext)
  }

  skipMessages(count: number) {
    for (let index = 0; index < count; index++) this.encryptText("lost")
  }
}

function runRoundTrip(alice: Party, bob: Party) {
  bob.decryptText(alice.encryptText("question"))
  alice.decryptText(bob.encryptText("answer"))
}

function createParties() {
  const secret = generateKey(sodium)
  const bobKeys = generateKeyPair(sodium)
  const alice = new Party(createInitiatorState(sodium, secret, bobKeys.publicKey)!)
  const bob = new Party(createResponderState(secret, bobKeys))
  runRoundTrip(alice, bob)
  return { alice, bob }
}

describe("the Double Ratchet", () => {
  it("decrypts every message in any interleaving of directions and delays", () => {
    const stepsArbitrary = fc.array(
      fc.record({ isFromAlice: fc.boolean(), isDelayed: fc.boolean() }),
    )
    const property = fc.property(stepsArbitrary, (steps) => {
      const { alice, bob } = createParties()
      const delayedDeliveries: (() => void)[] = []
      steps.forEach(({ isFromAlice, isDelayed }, index) => {
        const [sender, recipient] = isFromAlice ? [alice, bob] : [bob, alice]
        const message = sender.encryptText(`text ${index}`)
        const deliverMessage = () => expect(recipient.decryptText(message)).toBe(`text ${index}`)
        if (isDelayed) delayedDeliveries.unshift(deliverMessage)
        else deliverMessage()
      })
      for (const deliverMessage of delayedDeliveries) deliverMessage()
    })

    fc.assert(property, { seed: 1, numRuns: 30 })
  })

  it.each([0, 1])("decrypts message %d of a reversed pair only once", (index) => {
    const { alice, bob } = createParties()
    const messages = [alice.encryptText("one"), alice.encryptText("two")].reverse()
    expect(messages.map((message) => bob.decryptText(message))).toEqual(["two", "one"])

    expect(bob.decryptText(messages[index]!)).toBeNull()
  })

  it("locks a stolen state out after one round trip", () => {
    const { alice, bob } = createParties()
    const thief = new Party(bob.state)
    const exposedMessage = alice.encryptText("exposed")
    expect(thief.decryptText(exposedMessage)).toBe("exposed")

    bob.decryptText(exposedMessage)
    alice.decryptText(bob.encryptText("answer"))

    expect(thief.decryptText(alice.encryptText("protected"))).toBeNull()
  })

  it.each([
    [MAX_SKIPPED_KEYS, "text"],
    [MAX_SKIPPED_KEYS + 1, null],
  ])("after a gap of %d messages returns %p", (skippedCount, expectedText) => {
    const { alice, bob } = createParties()

    alice.skipMessages(skippedCount)

    expect(bob.decryptText(alice.encryptText("text"))).toBe(expectedText)
  })

  it("stores at most 1,000 skipped keys in total", () => {
    const { alice, bob } = createParties()

    for (const skippedCount of [600, 600]) {
      alice.skipMessages(skippedCount)
      runRoundTrip(alice, bob)
    }

    expect(bob.state.skippedKeys).toHaveLength(MAX_SKIPPED_KEYS)
  })

  it.each([
    ["index", { index: 1 }],
    ["previousChainLength", { previousChainLength: 2 }],
    ["ratchetKey of low order", { ratchetKey: new Uint8Array(KEY_BYTES) }],
  ])("rejects a header with an altered %s", (_name, changes) => {
    const { alice, bob } = createParties()
    const message = alice.encryptText("text")

    expect(bob.decryptText({ ...message, header: { ...message.header, ...changes } })).toBeNull()
    expect(bob.decryptText(message)).toBe("text")
  })

  it("rejects other associated data", () => {
    const { alice, bob } = createParties()

    expect(bob.decryptText(alice.encryptText("text"), "another id")).toBeNull()
  })
})
