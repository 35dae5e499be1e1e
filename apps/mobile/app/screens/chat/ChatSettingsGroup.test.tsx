import { act, screen } from "@testing-library/react-native"

import { reactToMessage } from "@/core/chat/messages/changeMessage"
import { markChatRead } from "@/core/chat/messages/unread"
import { TYPING_TIMEOUT_MS } from "@/core/chat/signals/Typing"
import { findMessage, renderConversation } from "@test/support/chat/chatScreens"
import { type ChatPair, createChatPair } from "@test/support/chat/createChatPair"
import { navigateToRoute, pressButton, pressControl } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"

const COMBINATIONS = [
  { isOwnOn: true, isPeerOn: true, isShown: true },
  { isOwnOn: true, isPeerOn: false, isShown: false },
  { isOwnOn: false, isPeerOn: true, isShown: false },
  { isOwnOn: false, isPeerOn: false, isShown: false },
]

/** Sets Alice's switch in Settings, then opens her conversation, which holds one message of hers. */
async function renderWithSwitch(name: string, isOn: boolean) {
  const pair = await createChatPair()
  await pair.bob.waitForMessage(await pair.alice.sendText("Hello"))
  await renderSession(pair.alice.device)
  await pressControl("tab", "Settings")
  if (!isOn) await pressControl("switch", name)
  await screen.findByRole("switch", { name, checked: isOn })
  await navigateToRoute("Conversation", { contactId: pair.alice.contactId })
  return pair
}

/** Events keep their order, so a reaction on screen proves that earlier signals have arrived. */
async function waitForPeerSignals({ bob }: ChatPair) {
  const [message] = await bob.listMessages()
  await reactToMessage(bob.vault, message!, "👍")
  await screen.findByRole("button", { name: "Bob reacted 👍" })
}

describe.each(COMBINATIONS)("own switch $isOwnOn, peer's switch $isPeerOn", (combination) => {
  const { isOwnOn, isPeerOn, isShown } = combination
  const outcome = isShown ? "shows" : "hides"

  it(`${outcome} the read tick`, async () => {
    const pair = await renderWithSwitch("Read receipts", isOwnOn)
    await pair.bob.vault.settings.updateValue({ sendReadReceipts: isPeerOn })

    await markChatRead(pair.bob.vault, pair.bob.contactId)
    await waitForPeerSignals(pair)

    expect(await findMessage(/^You: Hello/)).toHaveAccessibleName(isShown ? /Read$/ : /Delivered$/)
  })

  it(`${outcome} that the peer is typing`, async () => {
    const pair = await renderWithSwitch("Typing indicator", isOwnOn)
    await pair.bob.vault.settings.updateValue({ sendTyping: isPeerOn })

    pair.bob.vault.chat.reportTyping(pair.bob.contactId, true)
    await waitForPeerSignals(pair)

    expect(screen.queryAllByText("typing…")).toHaveLength(Number(isShown))
  })

  it(`${outcome} that the peer is online`, async () => {
    const pair = await renderWithSwitch("Online and last seen", isOwnOn)

    await pair.bob.vault.settings.updateValue({ sharePresence: isPeerOn })
    await waitForPeerSignals(pair)

    expect(screen.queryAllByText(/^(online|last seen)/)).toHaveLength(Number(isShown))
  })
})

describe("the conversation's header", () => {
  it("stops showing typing when no further signal arrives", async () => {
    const { alice, bob } = await createChatPair()
    await renderConversation(alice)
    bob.vault.chat.reportTyping(bob.contactId, true)
    await screen.findByText("typing…")

    act(() => alice.services.clock.advanceTime(TYPING_TIMEOUT_MS))

    expect(screen.queryByText("typing…")).toBeNull()
  })

  it("shows when an offline peer was last seen", async () => {
    const { alice, bob } = await createChatPair()
    await renderConversation(alice)

    bob.lockVault()

    expect(await screen.findByText(/^last seen \d/)).toBeOnTheScreen()
  })
})

describe("Reset chat keys", () => {
  it("tells the contact that the safety number changed", async () => {
    const { alice, bob } = await createChatPair()
    await renderSession(alice.device)
    await pressControl("tab", "Settings")

    await pressButton("Reset chat keys")
    await pressButton("Reset keys")

    await renderConversation(bob)
    expect(await screen.findByText(/Your safety number with Alice changed/)).toBeOnTheScreen()
  })
})
