import { act, screen } from "@testing-library/react-native"

import { getUnreadTotal } from "@/core/chat/contacts/contactQueries"
import { DAY_MS } from "@/core/units"
import type { ChatDevice } from "@test/support/chat/ChatDevice"
import { findMessage, renderConversation } from "@test/support/chat/chatScreens"
import {
  type ChatPair,
  createChatPair,
  exchangeTexts,
  waitUntilSettled,
} from "@test/support/chat/createChatPair"
import { pressButton, pressControl, typeText } from "@test/support/interactions"
import { waitUntil } from "@test/support/waitUntil"

import * as bubbleModule from "../message/MessageBubble"

async function renderEmptyChat() {
  const pair = await createChatPair()
  await renderConversation(pair.alice)
  return pair
}

function waitUntilRead({ vault }: ChatDevice) {
  return waitUntil(async () => expect(await getUnreadTotal(vault)).toBe(0))
}

describe("an incoming message", () => {
  async function receiveText(pair: ChatPair) {
    await pair.bob.sendText("Hello")
    await screen.findByLabelText(/^Bob: Hello/, { includeHiddenElements: true })
    await waitUntilSettled(pair)
  }

  it("stays unread while another screen covers the conversation", async () => {
    const pair = await renderEmptyChat()
    await pressButton("Contact details")

    await receiveText(pair)

    expect(await getUnreadTotal(pair.alice.vault)).toBe(1)
  })

  it("stays unread while the app is inactive", async () => {
    const pair = await renderEmptyChat()
    act(() => pair.alice.services.appLifecycle.setState("inactive"))

    await receiveText(pair)

    expect(await getUnreadTotal(pair.alice.vault)).toBe(1)
  })

  it("is read when the user returns to the conversation", async () => {
    const pair = await renderEmptyChat()
    await pressButton("Contact details")
    await receiveText(pair)

    await pressButton("Back")

    await waitUntil(async () => expect(await getUnreadTotal(pair.alice.vault)).toBe(0))
  })

  it("keeps its unread marker after it is marked read", async () => {
    const { alice, bob } = await createChatPair()
    await bob.sendText("One")
    await alice.waitForMessage(await bob.sendText("Two"))

    await renderConversation(alice)
    await waitUntilRead(alice)
    await bob.sendText("Three")
    await findMessage(/^Bob: Three/)

    expect(screen.getByText("2 unread messages")).toBeOnTheScreen()
  })
})

describe("a conversation without a connection", () => {
  async function renderQueuedMessage() {
    const pair = await renderEmptyChat()
    await pair.alice.setOnline(false)
    await pair.alice.sendText("Hello")
    return pair
  }

  it("shows that the message is waiting", async () => {
    await renderQueuedMessage()

    expect(await findMessage(/^You: Hello, .*, Waiting to send$/)).toBeOnTheScreen()
    expect(screen.getByText("Offline. Messages will send later.")).toBeOnTheScreen()
  })

  it("delivers a failed message after Retry", async () => {
    const { alice } = await renderQueuedMessage()
    act(() => alice.services.clock.advanceTime(7 * DAY_MS))
    await alice.setOnline(true)

    await pressButton("Not sent. Retry")

    expect(await findMessage(/^You: Hello, .*, Delivered$/)).toBeOnTheScreen()
  })
})

describe("a link in a message", () => {
  it.each([
    ["Open link", ["https://example.org/trail"]],
    ["Cancel", []],
  ])("after %s has opened %j", async (answer, expectedUrls) => {
    const { alice, bob } = await renderEmptyChat()
    await bob.sendText("The route is on example.org/trail.")

    await pressControl("link", "example.org/trail")
    await pressButton(answer)

    expect(alice.services.linking.openedUrls).toEqual(expectedUrls)
  })
})

describe("earlier messages", () => {
  afterEach(() => jest.restoreAllMocks())

  /** Returns the pair, and the text of each bubble that renders from now on. */
  async function renderSettledChat() {
    const bubbleSpy = jest.spyOn(bubbleModule, "MessageBubble")
    const pair = await createChatPair()
    await exchangeTexts(pair, "One", "Two")
    await renderConversation(pair.alice)
    await findMessage(/^Bob: Two/)
    bubbleSpy.mockClear()
    const listRenderedTexts = () => bubbleSpy.mock.calls.map(([{ message }]) => message.body)
    return { ...pair, listRenderedTexts }
  }

  it("do not render again on a keystroke", async () => {
    const { alice, listRenderedTexts } = await renderSettledChat()

    await typeText("Message", "T")
    await waitUntil(async () => expect((await alice.getContact()).draft).toBe("T"))

    expect(listRenderedTexts()).toEqual([])
  })

  it("do not render again for a new message", async () => {
    const { alice, bob, listRenderedTexts } = await renderSettledChat()

    await bob.sendText("Three")
    await findMessage(/^Bob: Three/)
    await waitUntilRead(alice)

    expect(listRenderedTexts()).toEqual(["Three"])
  })
})
