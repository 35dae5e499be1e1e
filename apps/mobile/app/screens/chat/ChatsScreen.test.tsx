import { screen } from "@testing-library/react-native"

import { renderChatsTab, renderConversation } from "@test/support/chat/chatScreens"
import { createChatSnapshot } from "@test/support/chat/chatSnapshot"
import { createChatPair, createUnpairedDevices } from "@test/support/chat/createChatPair"
import { pressButton } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"

async function createMovedDevice() {
  const { relay, alice } = await createChatPair()
  await (await createChatSnapshot(relay, alice)).restoreDevice()
  await alice.waitForConnection("offline")
  await alice.device.relaunchAndUnlock()
  await alice.waitForConnection("moved")
  return alice
}

describe("the Chats tab", () => {
  it("suggests an invite while it is empty", async () => {
    const { alice } = await createUnpairedDevices()

    await renderChatsTab(alice)

    expect(await screen.findByText("Invite someone with a code.")).toBeOnTheScreen()
  })

  it("shows a chat's unread count with its last message", async () => {
    const { alice, bob } = await createChatPair()
    await renderChatsTab(bob)

    await alice.sendText("One")
    await alice.sendText("Two")

    expect(await screen.findByRole("button", { name: /^Alice, 2 unread, Two/ })).toBeOnTheScreen()
  })

  it("keeps a view-once caption out of the preview", async () => {
    const { alice, bob } = await createChatPair()
    await renderChatsTab(bob)

    await alice.sendAttachment({ viewOnce: true, caption: "Private" })

    expect(await screen.findByText("View-once photo")).toBeOnTheScreen()
  })

  it("offers no pairing in a build without a relay", async () => {
    await renderChatsTab(await createVaultFixture())

    expect(await screen.findByText("Chats aren’t available")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Invite" })).toBeNull()
  })
})

describe("a phone whose chats have moved", () => {
  it("shows the reason instead of the composer", async () => {
    await renderConversation(await createMovedDevice())

    expect(screen.getByText("Your chats have moved")).toBeOnTheScreen()
    expect(screen.queryByLabelText("Message")).toBeNull()
  })

  it("can invite again after starting over", async () => {
    await renderChatsTab(await createMovedDevice())

    await pressButton("Start over")
    await screen.findByText("Start over on this phone?")
    await pressButton("Start over")

    expect(await screen.findByRole("button", { name: "Invite" })).toBeOnTheScreen()
  })
})

describe("the Chats tile", () => {
  it("leads from its unread count to the chat", async () => {
    const { alice, bob } = await createChatPair()
    await alice.sendText("Hello")
    await renderSession(bob.device)

    await pressButton("Chats, 1 unread")

    expect(await screen.findByText("Hello")).toBeOnTheScreen()
  })
})
