import { act, fireEvent, screen, within } from "@testing-library/react-native"

import { deleteForEveryone } from "@/core/chat/messages/changeMessage"
import { DAY_MS, MINUTE_MS } from "@/core/units"
import {
  chooseMessageAction,
  countRenderedMatches,
  findMessage,
  openMessageMenu,
  renderConversation,
} from "@test/support/chat/chatScreens"
import { createChatPair } from "@test/support/chat/createChatPair"
import { pressButton } from "@test/support/interactions"
import { waitUntil } from "@test/support/waitUntil"

/** Alice sends "Secret", and `viewerName` has the conversation open. */
async function renderMessage(viewerName: "alice" | "bob") {
  const pair = await createChatPair()
  const id = await pair.alice.sendText("Secret")
  await pair.bob.waitForMessage(id)
  await renderConversation(pair[viewerName])
  return { ...pair, id }
}

function listMenuLabels(): string[] {
  const menu = within(screen.getByLabelText("Message options"))
  return menu.getAllByText(/^[A-Z]/).map(({ props }) => props.children)
}

describe("the message menu", () => {
  it.each([
    ["alice", 0, ["Reply", "Edit", "Copy", "Delete for everyone", "Delete for me"]],
    ["alice", 16 * MINUTE_MS, ["Reply", "Copy", "Delete for everyone", "Delete for me"]],
    ["alice", DAY_MS + MINUTE_MS, ["Reply", "Copy", "Delete for me"]],
    ["bob", 0, ["Reply", "Copy", "Delete for me"]],
  ] as const)("offers %s only the allowed actions after %i ms", async (name, ageMs, expected) => {
    const pair = await renderMessage(name)
    act(() => pair[name].services.clock.advanceTime(ageMs))

    await openMessageMenu(/Secret/)

    expect(listMenuLabels()).toEqual(expected)
  })

  it("copies the text", async () => {
    const { bob } = await renderMessage("bob")

    await chooseMessageAction(/Secret/, "Copy")

    expect(bob.services.clipboard.text).toBe("Secret")
  })

  it.each([
    ["replaces", "React with 😂", [{ by: "peer", emoji: "😂" }]],
    ["removes", "Remove 👍", []],
  ])("%s the user's reaction", async (_outcome, buttonName, reactions) => {
    const { alice, id } = await renderMessage("bob")
    await chooseMessageAction(/Secret/, "React with 👍")
    await alice.waitForMessage(id, { reactions: [{ by: "peer", emoji: "👍" }] })

    await pressButton("You reacted 👍")
    await pressButton(buttonName)

    await waitUntil(async () => expect((await alice.getMessage(id))?.reactions).toEqual(reactions))
  })

  it("leaves the peer's copy after Delete for me", async () => {
    const { alice } = await renderMessage("bob")

    await chooseMessageAction(/Secret/, "Delete for me")
    await pressButton("Delete")

    expect(await screen.findByRole("heading", { name: "Say hello" })).toBeOnTheScreen()
    expect(await alice.listTexts()).toEqual(["Secret"])
  })

  it("says so when the time to delete ends during the confirmation", async () => {
    const { alice } = await renderMessage("alice")
    await chooseMessageAction(/Secret/, "Delete for everyone")
    act(() => alice.services.clock.advanceTime(DAY_MS + MINUTE_MS))

    await pressButton("Delete")

    expect(await screen.findByText("It’s too late to change this message.")).toBeOnTheScreen()
  })

  it("is available to a screen reader as actions", async () => {
    await renderMessage("bob")
    const message = await findMessage(/Secret/)

    fireEvent(message, "accessibilityAction", { nativeEvent: { actionName: "reply" } })

    expect(message.props.accessibilityActions).toContainEqual({ name: "reply", label: "Reply" })
    expect(await screen.findByText("Replying to Alice")).toBeOnTheScreen()
  })
})

describe("a text that its author deletes", () => {
  it("leaves the chats list", async () => {
    const { alice, id } = await renderMessage("bob")
    await pressButton("Back")

    await deleteForEveryone(alice.vault, alice.getKey(id))

    expect(await screen.findByText("Message deleted")).toBeOnTheScreen()
    expect(countRenderedMatches(/Secret/)).toBe(0)
  })

  it("leaves the quote in a reply", async () => {
    const { alice, bob, id } = await renderMessage("bob")
    await bob.sendText("Really?", id)
    await findMessage(/^You: Really\?, In reply to Secret/)

    await deleteForEveryone(alice.vault, alice.getKey(id))

    await waitUntil(() => expect(countRenderedMatches(/Secret/)).toBe(0))
  })

  it("leaves a reply that is being written", async () => {
    const { alice, id } = await renderMessage("bob")
    await chooseMessageAction(/Secret/, "Reply")

    await deleteForEveryone(alice.vault, alice.getKey(id))

    await waitUntil(() => expect(countRenderedMatches(/Secret/)).toBe(0))
  })

  it("leaves a menu that is open", async () => {
    const { alice, id } = await renderMessage("bob")
    await openMessageMenu(/Secret/)

    await deleteForEveryone(alice.vault, alice.getKey(id))

    await waitUntil(() => expect(countRenderedMatches(/Secret/)).toBe(0))
  })
})
