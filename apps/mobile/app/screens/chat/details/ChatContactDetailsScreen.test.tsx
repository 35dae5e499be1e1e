import { REPORTS_PATH } from "@alcove/protocol"
import { screen } from "@testing-library/react-native"

import { resetChatKeys } from "@/core/chat/identity/resetIdentity"
import { countRenderedMatches, renderConversation } from "@test/support/chat/chatScreens"
import { createChatPair } from "@test/support/chat/createChatPair"
import { pressButton, pressControl, typeText } from "@test/support/interactions"
import { waitUntil } from "@test/support/waitUntil"

async function renderDetails() {
  const pair = await createChatPair()
  await pair.alice.waitForMessage(await pair.bob.sendText("Private words"))
  await renderConversation(pair.alice)
  await pressButton("Contact details")
  return pair
}

async function submitName(name: string) {
  await pressButton("Rename")
  await typeText("Name", name)
  await pressButton("Save")
}

describe("contact details", () => {
  it("marks a verified contact in the conversation", async () => {
    await renderDetails()

    await pressControl("switch", "Mark verified")
    await pressButton("Back")

    expect(await screen.findByLabelText("Verified")).toBeOnTheScreen()
  })

  it("turns Mark verified off when the contact's key changes", async () => {
    const { bob } = await renderDetails()
    await pressControl("switch", "Mark verified")
    await screen.findByRole("switch", { checked: true })

    await resetChatKeys(bob.vault)

    expect(await screen.findByRole("switch", { checked: false })).toBeOnTheScreen()
  })

  it("renames the contact", async () => {
    await renderDetails()

    await submitName("  Robert  ")

    expect(await screen.findByRole("heading", { name: "Robert" })).toBeOnTheScreen()
  })

  it.each([
    ["   ", "Enter a name."],
    ["x".repeat(41), "Use 40 characters or fewer."],
  ])("refuses the name %j", async (name, expectedError) => {
    await renderDetails()

    await submitName(name)

    expect(screen.getByText(expectedError)).toBeOnTheScreen()
  })

  it("leaves nothing of a removed contact's chat on screen", async () => {
    await renderDetails()

    await pressButton("Remove")
    await screen.findByText("Remove Bob?")
    await pressButton("Remove")

    expect(await screen.findByText("No chats yet")).toBeOnTheScreen()
    expect(countRenderedMatches(/Private words/)).toBe(0)
  })

  it("sends the chosen reason of a report to the relay", async () => {
    const { relay } = await renderDetails()

    await pressButton("Report")
    await pressControl("radio", "Harassment or threats")
    await pressButton("Report and remove")

    await waitUntil(() =>
      expect(relay.traffic.requests.find(({ url }) => url === REPORTS_PATH)).toMatchObject({
        body: expect.stringContaining(`"reason":"harassment"`),
      }),
    )
  })
})
