import { act, fireEvent, screen } from "@testing-library/react-native"

import { navigateToRoute, pressButton, pressControl, typeText } from "../interactions"
import { renderSession } from "../renderApp"
import type { ChatDevice } from "./ChatDevice"

export async function renderChatsTab({ device }: Pick<ChatDevice, "device">): Promise<void> {
  await renderSession(device)
  await pressControl("tab", "Chats")
}

/** Renders the phone's conversation, with the Chats tab behind it. */
export async function renderConversation(chatDevice: ChatDevice): Promise<void> {
  await renderChatsTab(chatDevice)
  await navigateToRoute("Conversation", { contactId: chatDevice.contactId })
  await screen.findByRole("button", { name: "Contact details" })
}

/** Finds a message by its spoken label, such as `You: Hello, 9:40, Read`. */
export function findMessage(label: RegExp) {
  return screen.findByRole("group", { name: label })
}

export async function sendFromComposer(text: string): Promise<void> {
  await typeText("Message", text)
  await pressButton("Send")
}

export async function openMessageMenu(label: RegExp): Promise<void> {
  const message = await findMessage(label)
  await act(async () => fireEvent(message, "longPress"))
}

export async function chooseMessageAction(label: RegExp, actionName: string): Promise<void> {
  await openMessageMenu(label)
  await pressButton(actionName)
}

/** Starts at the Chats tab. */
export async function submitInviteCode(text: string): Promise<void> {
  await pressButton("Enter code")
  await typeText("Invite code", text)
  await pressButton("Connect")
}

/** Counts the texts and labels that match, on covered screens too. */
export function countRenderedMatches(pattern: RegExp): number {
  const options = { includeHiddenElements: true }
  return (
    screen.queryAllByText(pattern, options).length +
    screen.queryAllByLabelText(pattern, options).length
  )
}
