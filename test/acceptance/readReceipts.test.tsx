import { getUnreadTotal } from "@/core/chat/contacts/contactQueries"
import { findMessage, renderConversation } from "@test/support/chat/chatScreens"
import { type ChatPair, createChatPair, waitUntilSettled } from "@test/support/chat/createChatPair"
import { pressControl } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { waitUntil } from "@test/support/waitUntil"

async function readOnRecipientScreen(pair: ChatPair) {
  await pair.alice.sendText("Hello")
  await renderConversation(pair.bob)
  await findMessage(/^Alice: Hello/)
  await waitUntil(async () => expect(await getUnreadTotal(pair.bob.vault)).toBe(0))
  await waitUntilSettled(pair)
}

describe("a message that its recipient has opened", () => {
  it("shows as read while read receipts are on", async () => {
    const pair = await createChatPair()

    await readOnRecipientScreen(pair)

    await renderConversation(pair.alice)
    expect(await findMessage(/^You: Hello, .*, Read$/)).toBeOnTheScreen()
  })

  it("stays delivered after the recipient turns read receipts off", async () => {
    const pair = await createChatPair()
    await renderSession(pair.bob.device)
    await pressControl("tab", "Settings")
    await pressControl("switch", "Read receipts")

    await readOnRecipientScreen(pair)

    await renderConversation(pair.alice)
    expect(await findMessage(/^You: Hello, .*, Delivered$/)).toBeOnTheScreen()
  })
})
