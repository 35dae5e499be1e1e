import { MINUTE_MS } from "@/core/units"
import {
  chooseMessageAction,
  countRenderedMatches,
  findMessage,
  renderConversation,
} from "@test/support/chat/chatScreens"
import { createChatPair } from "@test/support/chat/createChatPair"
import { pressButton, typeText } from "@test/support/interactions"

async function editSentMessage() {
  const pair = await createChatPair()
  await pair.bob.waitForMessage(await pair.alice.sendText("Meet at eight"))
  pair.alice.services.clock.advanceTime(14 * MINUTE_MS)
  await renderConversation(pair.alice)
  await chooseMessageAction(/^You: Meet at eight/, "Edit")
  await typeText("Message", "Meet at nine")
  await pressButton("Save edit")
  return pair
}

async function deleteEditedMessage() {
  const pair = await editSentMessage()
  await chooseMessageAction(/^You: Meet at nine/, "Delete for everyone")
  await pressButton("Delete")
  return pair
}

describe("a message edited within 15 minutes", () => {
  it("reaches the recipient marked as edited", async () => {
    const { bob } = await editSentMessage()

    await renderConversation(bob)

    expect(await findMessage(/^Alice: Meet at nine, Edited/)).toBeOnTheScreen()
  })
})

describe("a message deleted for everyone after an edit", () => {
  it.each(["alice", "bob"] as const)("shows as deleted on the phone of %s", async (name) => {
    const pair = await deleteEditedMessage()

    await renderConversation(pair[name])

    expect(await findMessage(/Message deleted/)).toHaveTextContent(/^Message deleted/)
    expect(countRenderedMatches(/Meet at/)).toBe(0)
  })
})
