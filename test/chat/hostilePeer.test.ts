import { MAX_MEDIA_PLAINTEXT_BYTES } from "@alcove/protocol"
import { randomUUID } from "node:crypto"

import {
  DELETE_WINDOW_MS,
  EDIT_WINDOW_MS,
  MAX_TEXT_LENGTH,
  MAX_VIEW_ONCE_PHOTO_BYTES,
} from "@/core/chat/limits"
import { getMessage } from "@/core/chat/messages/history"
import {
  createChatDevice,
  createChatPair,
  exchangeTexts,
  pairDevices,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"
import { sendPayload } from "@test/support/chat/sendPayload"

const TEXT = {
  type: "message",
  id: randomUUID(),
  sentAt: 1,
  body: "text",
  replyToId: null,
  attachment: null,
}
const PHOTO = {
  type: "photo",
  viewOnce: false,
  fileKey: Buffer.alloc(32).toString("base64"),
  mime: "image/jpeg",
  sizeBytes: 1,
  width: null,
  height: null,
  durationSec: null,
  waveform: null,
  thumbnail: null,
}

function createControl(type: string, messageId: string, sentAt: number) {
  return { type, id: randomUUID(), messageId, sentAt, body: "forged" }
}

describe("a peer with a modified app", () => {
  it.each(["edit", "delete"])("cannot %s a message that it did not write", async (type) => {
    const pair = await createChatPair()
    const { alice, bob } = pair
    const id = await alice.sendText("original")

    await sendPayload(bob, createControl(type, id, alice.services.clock.getCurrentTimeMs()))
    await waitUntilSettled(pair)

    expect(await alice.listTexts()).toEqual(["original"])
  })

  it("cannot delete a message in another chat", async () => {
    const { relay, alice, bob } = await createChatPair()
    const key = alice.getKey(await bob.sendText("original"))
    const carol = await createChatDevice(relay)
    await pairDevices(alice, carol)

    await sendPayload(carol, createControl("delete", key.id, bob.services.clock.getCurrentTimeMs()))
    await waitUntilSettled({ relay, alice, bob: carol })

    expect(await getMessage(alice.vault, key)).toMatchObject({ body: "original" })
  })

  it("cannot replace a message by reusing its id", async () => {
    const pair = await createChatPair()
    const id = await pair.alice.sendText("original")

    await sendPayload(pair.bob, { ...TEXT, id })
    await waitUntilSettled(pair)

    expect(await pair.alice.listTexts()).toEqual(["original"])
  })

  it.each([
    ["edit", EDIT_WINDOW_MS, ["forged"]],
    ["edit", EDIT_WINDOW_MS + 1, ["original"]],
    ["delete", DELETE_WINDOW_MS, []],
    ["delete", DELETE_WINDOW_MS + 1, ["original"]],
  ])("is held to the window: %s after %d ms leaves %j", async (type, ageMs, expectedTexts) => {
    const pair = await createChatPair()
    const { alice, bob } = pair
    const id = await bob.sendText("original")

    await sendPayload(bob, createControl(type, id, bob.services.clock.getCurrentTimeMs() + ageMs))
    await waitUntilSettled(pair)

    expect(await alice.listTexts()).toEqual(expectedTexts)
  })

  it("gets a failed download for an attachment that it never uploaded", async () => {
    const { alice, bob } = await createChatPair()

    await sendPayload(bob, { ...TEXT, attachment: PHOTO })

    await alice.waitForMessage(TEXT.id, { attachment: { state: "failed" } })
  })

  it.each([
    ["an unknown type", { type: "poll" }],
    ["an empty message", { ...TEXT, body: null }],
    ["an overlong text", { ...TEXT, body: "a".repeat(MAX_TEXT_LENGTH + 1) }],
    ["a path as an id", { ...TEXT, id: "../vault.db" }],
    ["a system message", { ...TEXT, attachment: { ...PHOTO, type: "system" } }],
    ["a playlist", { ...TEXT, attachment: { ...PHOTO, mime: "audio/x-mpegurl" } }],
    ["a short file key", { ...TEXT, attachment: { ...PHOTO, fileKey: "AAAA" } }],
    [
      "an oversized file",
      { ...TEXT, attachment: { ...PHOTO, sizeBytes: MAX_MEDIA_PLAINTEXT_BYTES + 1 } },
    ],
    [
      "a view-once voice note",
      { ...TEXT, attachment: { ...PHOTO, type: "voice", viewOnce: true } },
    ],
    [
      "an oversized view-once photo",
      {
        ...TEXT,
        attachment: { ...PHOTO, viewOnce: true, sizeBytes: MAX_VIEW_ONCE_PHOTO_BYTES + 1 },
      },
    ],
  ])("has %s dropped", async (_name, payload) => {
    const pair = await createChatPair()

    await sendPayload(pair.bob, payload)
    await exchangeTexts(pair, "one", "two")

    expect(await pair.alice.listMessages()).toMatchObject([{ body: "one" }, { body: "two" }])
  })
})
