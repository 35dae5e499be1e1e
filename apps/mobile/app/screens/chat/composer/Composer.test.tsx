import { act, screen } from "@testing-library/react-native"

import { removeContact } from "@/core/chat/contacts/contactCommands"
import { sendRemovals } from "@/core/chat/contacts/sendRemovals"
import { MAX_TEXT_LENGTH } from "@/core/chat/limits"
import { MINUTE_MS } from "@/core/units"
import {
  chooseMessageAction,
  findMessage,
  renderConversation,
  sendFromComposer,
} from "@test/support/chat/chatScreens"
import { createChatPair } from "@test/support/chat/createChatPair"
import { pressButton, typeText } from "@test/support/interactions"
import { waitUntil } from "@test/support/waitUntil"

async function renderComposer() {
  const pair = await createChatPair()
  await renderConversation(pair.alice)
  return pair
}

describe("the composer", () => {
  it("is empty again after sending", async () => {
    await renderComposer()

    await sendFromComposer("Hello")
    await findMessage(/^You: Hello/)

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("")
  })

  it("does not send blank text", async () => {
    await renderComposer()

    await typeText("Message", " \n ")

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  })

  it("says by how much a text is too long", async () => {
    await renderComposer()

    await typeText("Message", "x".repeat(MAX_TEXT_LENGTH + 12))

    expect(screen.getByText("This message is 12 characters too long.")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  })

  it("keeps a text that could not be stored", async () => {
    const { alice } = await renderComposer()
    jest.spyOn(alice.vault.database, "runTransaction").mockRejectedValue(new Error("SQLITE_FULL"))

    await sendFromComposer("Hello")
    await screen.findByText(/^That didn’t work/)

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Hello")
  })

  it("tells the peer that the user is typing", async () => {
    const { bob } = await renderComposer()
    const { relayUserId } = await bob.getContact()

    await typeText("Message", "H")

    await waitUntil(() => expect(bob.vault.chat.typingStore.getState()[relayUserId]).toBe(true))
  })

  it("is replaced by a notice once the peer has removed the user", async () => {
    const { alice, bob } = await renderComposer()
    await removeContact(bob.vault, bob.contactId)
    await sendRemovals(bob.vault)

    await alice.sendText("Hello?")

    expect(await screen.findByText("This chat has ended")).toBeOnTheScreen()
    expect(screen.queryByLabelText("Message")).toBeNull()
  })

  it("quotes a message in the next reply only", async () => {
    const { bob } = await renderComposer()
    await bob.sendText("Question")
    await chooseMessageAction(/^Bob: Question/, "Reply")

    await sendFromComposer("Answer")
    await findMessage(/^You: Answer, In reply to Question/)
    await sendFromComposer("More")

    expect(await findMessage(/^You: More/)).not.toHaveAccessibleName(/In reply/)
  })
})

describe("a draft", () => {
  it("appears in the chats list", async () => {
    await renderComposer()
    await typeText("Message", "Half a thought")

    await pressButton("Back")

    expect(await screen.findByText("Draft: Half a thought")).toBeOnTheScreen()
  })

  it("survives a lock", async () => {
    const { alice } = await renderComposer()
    await typeText("Message", "Half a thought")
    await screen.findByRole("button", { name: "Send" })

    await act(() => alice.device.unlockVault())
    await renderConversation(alice)

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought")
  })

  it("returns after a cancelled edit", async () => {
    await renderComposer()
    await sendFromComposer("Sent earlier")
    await typeText("Message", "Half a thought")
    await chooseMessageAction(/^You: Sent earlier/, "Edit")
    await screen.findByDisplayValue("Sent earlier")

    await pressButton("Cancel edit")

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought")
  })
})

describe("an edit that is saved too late", () => {
  it("keeps what was typed", async () => {
    const { alice } = await renderComposer()
    await sendFromComposer("Original")
    await chooseMessageAction(/^You: Original/, "Edit")
    await typeText("Message", "Corrected")
    act(() => alice.services.clock.advanceTime(16 * MINUTE_MS))

    await pressButton("Save edit")
    await screen.findByText("A message can only be edited for 15 minutes.")

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Corrected")
  })
})
