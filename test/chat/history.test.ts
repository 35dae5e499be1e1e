import { getUnreadTotal, listChatSummaries } from "@/core/chat/contacts/contactQueries"
import { type HistoryCursor, listMessages } from "@/core/chat/messages/history"
import { getUnreadMarker, markChatRead } from "@/core/chat/messages/unread"
import type { ChatDevice } from "@test/support/chat/ChatDevice"
import {
  createChatDevice,
  createChatPair,
  exchangeTexts,
  pairDevices,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"

const PAGE_SIZE = 3

async function createHistory() {
  const { alice } = await createChatPair()
  await alice.setOnline(false)
  for (const text of "abcdefg") await alice.sendText(text)
  return alice
}

/** Returns the joined texts of the page at `cursor` and of each one that follows it. */
async function readPages(
  device: ChatDevice,
  cursor: HistoryCursor | null,
  direction: "olderCursor" | "newerCursor",
): Promise<string[]> {
  const page = await listMessages(device.vault, device.contactId, cursor, PAGE_SIZE)
  const nextPages = page[direction] ? await readPages(device, page[direction], direction) : []
  return [page.messages.map(({ body }) => body).join(""), ...nextPages]
}

describe("listMessages", () => {
  it("pages backward from the latest message", async () => {
    expect(await readPages(await createHistory(), null, "olderCursor")).toEqual(["efg", "bcd", "a"])
  })

  it("pages forward from the first message", async () => {
    const pages = await readPages(await createHistory(), { after: 0 }, "newerCursor")

    expect(pages).toEqual(["abc", "def", "g"])
  })

  it("returns one empty page for an empty chat", async () => {
    const { alice } = await createChatPair()

    expect(await readPages(alice, null, "olderCursor")).toEqual([""])
  })

  it("resolves the quote of a received reply", async () => {
    const { alice, bob } = await createChatPair()
    const id = await alice.sendText("question")
    await bob.waitForMessage(id)

    const replyId = await bob.sendText("answer", id)

    await alice.waitForMessage(replyId, { quote: { id, direction: "out", body: "question" } })
  })
})

describe("unread messages", () => {
  it("are counted per chat, with the latest chat first", async () => {
    const pair = await createChatPair()
    const { relay, alice, bob } = pair
    for (const text of ["one", "two"]) await bob.sendText(text)
    await waitUntilSettled(pair)
    const carol = await createChatDevice(relay)
    await pairDevices(alice, carol)

    await alice.waitForMessage(await carol.sendText("three"))

    expect(await listChatSummaries(alice.vault)).toMatchObject([
      { unreadCount: 1, lastMessage: { body: "three" } },
      { unreadCount: 2, lastMessage: { body: "two" } },
    ])
    expect(await getUnreadTotal(alice.vault)).toBe(3)
  })

  it("start at the first message after markChatRead", async () => {
    const pair = await createChatPair()
    const { vault, contactId } = pair.alice
    await exchangeTexts(pair, "one", "two")
    await markChatRead(vault, contactId)
    expect(await getUnreadMarker(vault, contactId)).toBeNull()

    await exchangeTexts(pair, "three", "four")

    const { sequence } = (await pair.alice.listMessages())[3]!
    expect(await getUnreadMarker(vault, contactId)).toEqual({ sequence, count: 1 })
  })
})
