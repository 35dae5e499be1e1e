import type { ChatDevice } from "@test/support/chat/ChatDevice"
import { createChatPair } from "@test/support/chat/createChatPair"

import {
  createRange,
  extendRange,
  getLatestAnchor,
  loadRange,
  MAX_LOADED_COUNT,
  PAGE_SIZE,
  type PagingDirection,
  shouldExtendRange,
} from "./historyRange"

const MESSAGE_COUNT = MAX_LOADED_COUNT + 2 * PAGE_SIZE

async function createLongChat() {
  const { alice } = await createChatPair()
  await alice.setOnline(false)
  for (let index = 0; index < MESSAGE_COUNT; index++) await alice.sendText(String(index))
  return alice
}

/** Returns the messages of every range on the way from one end of the chat to the other. */
async function pageThroughChat({ vault, contactId }: ChatDevice, direction: PagingDirection) {
  const anchor = direction === "older" ? await getLatestAnchor(vault, contactId) : 0
  let loaded = await loadRange(vault, contactId, createRange(anchor))
  const ranges = [loaded.messages]
  while (shouldExtendRange(loaded, direction)) {
    loaded = await loadRange(vault, contactId, extendRange(loaded, direction))
    ranges.push(loaded.messages)
  }
  return ranges
}

describe.each(["older", "newer"] as const)("paging toward %s messages", (direction) => {
  it("reaches every message", async () => {
    const ranges = await pageThroughChat(await createLongChat(), direction)

    expect(new Set(ranges.flat().map(({ id }) => id)).size).toBe(MESSAGE_COUNT)
  })

  it("never holds the whole chat", async () => {
    const ranges = await pageThroughChat(await createLongChat(), direction)

    expect(Math.max(...ranges.map(({ length }) => length))).toBe(MAX_LOADED_COUNT)
  })
})
