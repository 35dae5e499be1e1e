import { randomUUID } from "node:crypto"

import { listChatSummaries } from "@/core/chat/contacts/contactQueries"
import { redeemInvite } from "@/core/chat/invites/redeemInvite"
import { generateKeyPair } from "@/core/chat/protocol/keyAgreement"
import { encryptEnvelope } from "@/core/chat/protocol/outerLayer"
import { answerOffer, createOffer } from "@/core/chat/protocol/pairing"
import { decodeBase64Url } from "@/core/chat/protocol/wireEncoding"
import { encodeUtf8 } from "@/core/crypto/encoding"
import { loadSodium } from "@dev/fakes/loadSodium"
import {
  createChatPair,
  createOpenInvite,
  createUnpairedDevices,
  exchangeTexts,
  redeemOpenInvite,
  waitForRedemption,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"
import {
  injectEnvelopes,
  interceptEnvelopes,
  listSentEnvelopes,
} from "@test/support/chat/relayTraffic"
import { waitUntil } from "@test/support/waitUntil"

/** Builds both handshake messages from `inviteId`, which is all that a relay knows of a code. */
async function forgeHandshake(inviteId: string) {
  const sodium = await loadSodium()
  const inviteKey = decodeBase64Url(inviteId)!
  const party = { inviteKey, identityKeys: generateKeyPair(sodium), displayName: null }
  const { offer } = createOffer(sodium, party)
  return { inviteKey, offer, answer: answerOffer(sodium, party, offer)!.answer }
}

function replaceFirstCharacter(text: string) {
  return (text.startsWith("A") ? "B" : "A") + text.slice(1)
}

describe("a curious relay", () => {
  it("receives no code, name or plaintext", async () => {
    const pair = await createUnpairedDevices()
    const { relay, alice, bob } = pair
    const invite = await createOpenInvite(alice, "confidential inviter")
    await redeemOpenInvite(bob, invite, "confidential redeemer")
    await waitForRedemption(alice, invite)
    await alice.sendAttachment({ caption: "confidential caption" }, encodeUtf8("confidential file"))
    await exchangeTexts(pair, "confidential text", "confidential reply")

    const trafficText = JSON.stringify(relay.traffic)
    const decodedText = trafficText.replace(/[\w-]{16,}/g, (text) =>
      Buffer.from(text, "base64url").toString(),
    )
    const secrets = new RegExp(`confidential|${invite.code.replace("-", "-?")}`, "i")
    expect(trafficText).not.toMatch(secrets)
    expect(decodedText).not.toMatch(secrets)
  })

  it("sees one ciphertext size for short texts, receipts and ratchet starts", async () => {
    const pair = await createChatPair()

    await exchangeTexts(pair, "no", "a much longer answer ".repeat(10))

    const afterPairing = listSentEnvelopes(pair.relay).slice(1)
    expect(new Set(afterPairing.map(({ ciphertext }) => ciphertext.length)).size).toBe(1)
  })
})

describe("a hostile relay", () => {
  it("cannot replace the inviter's keys", async () => {
    const { relay, alice, bob } = await createUnpairedDevices()
    const invite = await createOpenInvite(alice)
    const row = (await relay.store.invites.find(invite.id))!
    await relay.store.invites.deleteUnused(row.inviterId, [invite.id])
    await relay.store.invites.insert(
      { ...row, payload: (await forgeHandshake(invite.id)).offer },
      1,
    )

    expect(await redeemInvite(bob.vault, invite.code)).toEqual({ status: "invalid" })
    expect(await relay.store.pairings.listPeerIds(row.inviterId)).toHaveLength(1)
    expect(await listChatSummaries(bob.vault)).toEqual([])
  })

  it("cannot replace the redeemer's keys", async () => {
    const { relay, alice, bob } = await createUnpairedDevices()
    const invite = await createOpenInvite(alice)
    const interception = interceptEnvelopes(relay)
    await redeemOpenInvite(bob, invite)
    const [original] = await interception.releaseEnvelopes(2)
    const { inviteKey, answer } = await forgeHandshake(invite.id)

    await injectEnvelopes(relay, [
      encryptEnvelope(bob.services.sodium, inviteKey, original, answer),
    ])

    await waitUntil(() => expect(relay.listQueuedEnvelopes()).toEqual([]))
    expect(await listChatSummaries(alice.vault)).toEqual([])
  })

  it.each([
    ["ciphertext", ({ ciphertext }) => ({ ciphertext: replaceFirstCharacter(ciphertext) })],
    ["length", ({ ciphertext }) => ({ ciphertext: ciphertext.slice(0, 5) })],
    ["nonce", ({ nonce }) => ({ nonce: replaceFirstCharacter(nonce) })],
    ["msgId", () => ({ msgId: randomUUID() })],
    ["kind", () => ({ kind: "receipt" })],
    ["direction", ({ from, to }) => ({ from: to, to: from })],
  ])("loses only the envelope whose %s it alters", async (_field, getChanges) => {
    const { relay, alice, bob } = await createChatPair()
    const interception = interceptEnvelopes(relay)
    await alice.sendText("altered")
    const [envelope] = await interception.releaseEnvelopes(1)

    await injectEnvelopes(relay, [{ ...envelope, ...getChanges(envelope) }])
    await alice.waitForMessage(await alice.sendText("later"), { state: "delivered" })

    await waitUntil(() => expect(relay.listQueuedEnvelopes()).toEqual([]))
    expect(await bob.listTexts()).toEqual(["later"])
    expect(await alice.listTexts()).toEqual(["altered", "later"])
  })

  it("changes nothing by replaying every envelope", async () => {
    const pair = await createChatPair()
    await exchangeTexts(pair, "one", "two")
    const expectedMessages = await pair.alice.listMessages()

    await injectEnvelopes(pair.relay, listSentEnvelopes(pair.relay))
    await waitUntilSettled(pair)

    expect(await pair.alice.listMessages()).toEqual(expectedMessages)
  })

  it.each(["envelope", "typing", "presence"])(
    "causes no error with malformed %s events",
    async (name) => {
      const pair = await createChatPair()

      for (const payload of [null, "text", [], { msgId: 1 }]) {
        pair.relay.io.emit(name as "envelope", payload as never)
      }
      await exchangeTexts(pair, "one", "two")

      expect(pair.bob.services.crashReporter.errors).toEqual([])
    },
  )
})
