import { findMessage, renderConversation, sendFromComposer } from "@test/support/chat/chatScreens"
import { createChatPair } from "@test/support/chat/createChatPair"
import { waitUntil } from "@test/support/waitUntil"

async function sendToOfflinePhone() {
  const pair = await createChatPair()
  await pair.bob.setOnline(false)
  await renderConversation(pair.alice)
  await sendFromComposer("See you at eight")
  await waitUntil(() => expect(pair.relay.listQueuedEnvelopes()).toHaveLength(1))
  return pair
}

describe("a text sent to an offline phone", () => {
  it("shows the sent tick", async () => {
    await sendToOfflinePhone()

    expect(await findMessage(/^You: See you at eight, .*, Sent$/)).toBeOnTheScreen()
  })

  it("is delivered once that phone is online", async () => {
    const { bob } = await sendToOfflinePhone()

    await bob.setOnline(true)

    expect(await findMessage(/^You: See you at eight, .*, Delivered$/)).toBeOnTheScreen()
    expect(await bob.listTexts()).toEqual(["See you at eight"])
  })

  it("is removed from the relay after delivery", async () => {
    const { relay, bob } = await sendToOfflinePhone()

    await bob.setOnline(true)

    await waitUntil(() => expect(relay.listQueuedEnvelopes()).toEqual([]))
  })
})
