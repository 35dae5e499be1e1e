import { listChatSummaries } from "@/core/chat/contacts/contactQueries"
import { DELETE_WINDOW_MS, EDIT_WINDOW_MS } from "@/core/chat/limits"
import {
  deleteForEveryone,
  deleteForMe,
  editMessage,
  reactToMessage,
} from "@/core/chat/messages/changeMessage"
import { DAY_MS } from "@/core/units"
import {
  type ChatPair,
  createChatPair,
  exchangeTexts,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"
import { readDatabaseText } from "@test/support/chat/readDatabaseText"
import {
  clearTraffic,
  injectEnvelopes,
  interceptEnvelopes,
  listSentEnvelopes,
} from "@test/support/chat/relayTraffic"
import { sendPayload } from "@test/support/chat/sendPayload"

function listPermutations(values: number[]): number[][] {
  if (values.length === 0) return [[]]
  return values.flatMap((first) =>
    listPermutations(values.filter((value) => value !== first)).map((rest) => [first, ...rest]),
  )
}

async function createPairWithMessage(text = "original") {
  const pair = await createChatPair()
  const id = await pair.alice.sendText(text)
  await waitUntilSettled(pair)
  return { ...pair, pair, id, key: pair.alice.getKey(id) }
}

/** Returns the undelivered envelopes of a message, its two edits and its delete. */
async function captureMessageHistory({ relay, alice }: ChatPair) {
  const interception = interceptEnvelopes(relay)
  const id = await alice.sendText("confidential 0")
  for (const editCount of [1, 2]) {
    await interception.waitForCount(editCount)
    await editMessage(alice.vault, alice.getKey(id), `confidential ${editCount}`)
  }
  await interception.waitForCount(3)
  await deleteForEveryone(alice.vault, alice.getKey(id))
  return { id, envelopes: await interception.releaseEnvelopes(4) }
}

describe("editMessage", () => {
  it("replaces the text on both devices", async () => {
    const { pair, alice, bob, id, key } = await createPairWithMessage()

    await editMessage(alice.vault, key, "edited")
    await waitUntilSettled(pair)

    const expected = { body: "edited", editedAt: expect.any(Number) }
    expect(await alice.getMessage(id)).toMatchObject(expected)
    expect(await bob.getMessage(id)).toMatchObject(expected)
  })

  it("applies an edit made in time that is delivered ten days later", async () => {
    const { alice, bob, id, key } = await createPairWithMessage()
    await alice.setOnline(false)
    await editMessage(alice.vault, key, "edited")

    for (const { services } of [alice, bob]) services.clock.advanceTime(10 * DAY_MS)
    await alice.setOnline(true)

    await bob.waitForMessage(id, { body: "edited" })
  })

  it("keeps the later of two edits that arrive in reverse", async () => {
    const pair = await createChatPair()
    const { envelopes } = await captureMessageHistory(pair)

    await injectEnvelopes(
      pair.relay,
      [0, 2, 1].map((index) => envelopes[index]!),
    )
    await pair.bob.waitForMessage(await pair.alice.sendText("next"))

    expect(await pair.bob.listTexts()).toEqual(["confidential 2", "next"])
  })

  it("refuses after 15 minutes", async () => {
    const { alice, key } = await createPairWithMessage()

    alice.services.clock.advanceTime(EDIT_WINDOW_MS + 1)

    expect(await editMessage(alice.vault, key, "edited")).toEqual({ status: "notAllowed" })
  })
})

describe("deleteForEveryone", () => {
  it("ends as deleted in all 24 arrival orders of a message, two edits and the delete", async () => {
    const pair = await createChatPair()

    for (const order of listPermutations([0, 1, 2, 3])) {
      const { envelopes } = await captureMessageHistory(pair)
      await injectEnvelopes(
        pair.relay,
        order.map((index) => envelopes[index]!),
      )
      await waitUntilSettled(pair)
    }

    const expectedMessages = Array(24).fill({ deletedForAll: true, body: null })
    expect(await pair.bob.listMessages()).toMatchObject(expectedMessages)
    expect(await readDatabaseText(pair.bob.vault.database.queries)).not.toContain("confidential")
  })

  it("erases the edits of a message that never arrives", async () => {
    const pair = await createChatPair()
    const { envelopes } = await captureMessageHistory(pair)

    await injectEnvelopes(
      pair.relay,
      [1, 3, 2].map((index) => envelopes[index]!),
    )
    await waitUntilSettled(pair)

    expect(await readDatabaseText(pair.bob.vault.database.queries)).not.toContain("confidential")
  })

  it.each(["alice", "bob"] as const)(
    "removes the text from quotes on %s's device",
    async (name) => {
      const { pair, alice, bob, id, key } = await createPairWithMessage("confidential")
      const replyId = await bob.sendText("reply", id)

      await deleteForEveryone(alice.vault, key)
      await waitUntilSettled(pair)

      const reply = await pair[name].getMessage(replyId)
      expect(reply?.quote).toMatchObject({ id, deletedForAll: true, body: null })
      expect(await readDatabaseText(pair[name].vault.database.queries)).not.toContain(
        "confidential",
      )
    },
  )

  it.each(["alice", "bob"] as const)("removes the text from %s's chats list", async (name) => {
    const { pair, alice, key } = await createPairWithMessage("confidential")

    await deleteForEveryone(alice.vault, key)
    await waitUntilSettled(pair)

    expect(await listChatSummaries(pair[name].vault)).toMatchObject([
      { unreadCount: 0, lastMessage: { deletedForAll: true, body: null } },
    ])
  })

  it("never sends a message that was still queued, or its edit", async () => {
    const pair = await createChatPair()
    const { relay, alice } = pair
    await alice.setOnline(false)
    clearTraffic(relay)
    const key = alice.getKey(await alice.sendText("confidential"))
    await editMessage(alice.vault, key, "edited confidential")

    await deleteForEveryone(alice.vault, key)
    await alice.setOnline(true)
    await waitUntilSettled(pair)

    expect(listSentEnvelopes(relay)).toEqual([])
  })

  it("deletes an attachment's file on both devices", async () => {
    const pair = await createChatPair()
    const id = await pair.alice.sendAttachment()
    await waitUntilSettled(pair)

    await deleteForEveryone(pair.alice.vault, pair.alice.getKey(id))
    await waitUntilSettled(pair)

    expect([...pair.alice.listFilePaths(), ...pair.bob.listFilePaths()]).toEqual([])
  })

  it("refuses after 24 hours", async () => {
    const { alice, key } = await createPairWithMessage()

    alice.services.clock.advanceTime(DELETE_WINDOW_MS + 1)

    expect(await deleteForEveryone(alice.vault, key)).toEqual({ status: "notAllowed" })
  })
})

describe("deleteForMe", () => {
  it("leaves the peer's copy", async () => {
    const { pair, alice, bob, key } = await createPairWithMessage()

    await deleteForMe(alice.vault, key)
    await waitUntilSettled(pair)

    expect(await alice.listMessages()).toEqual([])
    expect(await bob.listTexts()).toEqual(["original"])
  })

  it("does not cancel a queued delete for everyone", async () => {
    const { alice, bob, id, key } = await createPairWithMessage()
    await alice.setOnline(false)
    await deleteForEveryone(alice.vault, key)

    await deleteForMe(alice.vault, key)
    await alice.setOnline(true)

    await bob.waitForMessage(id, { deletedForAll: true })
  })

  it("is not undone by a retransmission", async () => {
    const { pair, alice, bob, id } = await createPairWithMessage()
    await deleteForMe(bob.vault, bob.getKey(id))

    await sendPayload(alice, {
      type: "message",
      id,
      sentAt: 1,
      body: "original",
      replyToId: null,
      attachment: null,
    })
    await exchangeTexts(pair, "one", "two")

    expect(await bob.listTexts()).toEqual(["one", "two"])
  })
})

describe("reactToMessage", () => {
  it("keeps one reaction per person", async () => {
    const { pair, alice, bob, id, key } = await createPairWithMessage()

    await reactToMessage(alice.vault, key, "🙏")
    for (const emoji of ["👍", "❤️"]) await reactToMessage(bob.vault, bob.getKey(id), emoji)
    await waitUntilSettled(pair)

    expect((await alice.getMessage(id))?.reactions).toEqual([
      { by: "peer", emoji: "❤️" },
      { by: "self", emoji: "🙏" },
    ])
  })

  it("removes a reaction", async () => {
    const { alice, bob, id } = await createPairWithMessage()
    await reactToMessage(bob.vault, bob.getKey(id), "👍")
    await alice.waitForMessage(id, { reactions: [{ emoji: "👍" }] })

    await reactToMessage(bob.vault, bob.getKey(id), null)

    await alice.waitForMessage(id, { reactions: [] })
  })
})
