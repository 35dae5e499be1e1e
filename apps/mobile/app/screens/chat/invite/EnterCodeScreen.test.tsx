import { act, screen } from "@testing-library/react-native"

import { DAY_MS } from "@/core/units"
import { REAL_PIN } from "@dev/testPins"
import { renderChatsTab, submitInviteCode } from "@test/support/chat/chatScreens"
import {
  createOpenInvite,
  createUnpairedDevices,
  waitForRedemption,
} from "@test/support/chat/createChatPair"
import { FakeClock } from "@test/support/FakeClock"
import { enterPin, pressButton, typeText, unlockWithPin } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"

const CODE = "70Q4M-X1T2D"
const LINK = `alcove://invite/${CODE}`

async function renderEnterCodeScreen() {
  const pair = await createUnpairedDevices()
  await renderChatsTab(pair.bob)
  await pressButton("Enter code")
  return pair
}

describe("the code field", () => {
  it.each([
    ["lower case", "70q4m-x1t2d"],
    ["spaces", " 70Q4M X1T2D "],
    ["no dash", "70Q4MX1T2D"],
    ["O for 0", "7OQ4M-X1T2D"],
    ["I for 1", "70Q4M-XIT2D"],
    ["L for 1", "70Q4M-XlT2D"],
    ["a link", LINK],
    ["a whole invitation", `Let’s talk privately. Enter this code: ${CODE}\n\n${LINK}`],
  ])("accepts %s", async (_description, text) => {
    await renderEnterCodeScreen()

    await typeText("Invite code", text)

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue(CODE)
  })

  it("is filled from the clipboard by Paste", async () => {
    const { bob } = await renderEnterCodeScreen()
    bob.services.clipboard.text = `My code is ${CODE}.`

    await pressButton("Paste")

    expect(await screen.findByDisplayValue(CODE)).toBeOnTheScreen()
  })
})

describe("connecting", () => {
  it("gives the inviter the typed display name", async () => {
    const { alice } = await renderEnterCodeScreen()
    const invite = await createOpenInvite(alice)
    await typeText("Invite code", invite.code)
    await typeText("Your name (optional)", "Zoë")

    await pressButton("Connect")
    await waitForRedemption(alice, invite)

    expect((await alice.getContact()).alias).toBe("Zoë")
  })

  it.each([
    ["70Q4M", /^A code has 10 letters and digits/],
    [CODE, /^Code not recognized/],
  ])("refuses %s with its own message", async (text, expectedMessage) => {
    await renderChatsTab((await createUnpairedDevices()).bob)

    await submitInviteCode(text)

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })

  it("says that a code has expired", async () => {
    const clock = new FakeClock()
    const { alice, bob } = await createUnpairedDevices({ clock })
    const { code } = await createOpenInvite(alice)
    clock.advanceTime(DAY_MS)
    await renderChatsTab(bob)

    await submitInviteCode(code)

    expect(await screen.findByText(/^Code expired/)).toBeOnTheScreen()
  })

  it("says that a code is the user's own", async () => {
    const { alice } = await createUnpairedDevices()
    const { code } = await createOpenInvite(alice)
    await renderChatsTab(alice)

    await submitInviteCode(code)

    expect(await screen.findByText(/^That’s your own code/)).toBeOnTheScreen()
  })

  it("keeps the code while the phone is offline", async () => {
    const { bob } = await createUnpairedDevices()
    bob.services.network.setOnline(false)
    await renderChatsTab(bob)

    await submitInviteCode(CODE)
    await screen.findByText("You’re offline")

    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue(CODE)
  })
})

describe("an invite link", () => {
  async function launchWithLink() {
    const { bob } = await createUnpairedDevices()
    bob.services.linking.initialUrl = LINK
    await launchApp(bob.device)
  }

  it("fills in the code without contacting the relay", async () => {
    const { relay, bob } = await createUnpairedDevices()
    await renderChatsTab(bob)

    act(() => bob.services.linking.emit(LINK))

    expect(await screen.findByDisplayValue(CODE)).toBeOnTheScreen()
    expect(relay.traffic.requests).toEqual([])
  })

  it("leaves a locked app at the Lock screen", async () => {
    await launchWithLink()

    expect(await screen.findByRole("button", { name: "Unlock" })).toBeOnTheScreen()
    expect(screen.queryByDisplayValue(CODE, { includeHiddenElements: true })).toBeNull()
  })

  it("opens after the unlock", async () => {
    await launchWithLink()

    await enterPin(REAL_PIN, "Unlock")

    expect(await screen.findByDisplayValue(CODE)).toBeOnTheScreen()
  })

  it("does not open again at the next unlock", async () => {
    await launchWithLink()
    await enterPin(REAL_PIN, "Unlock")
    await pressButton("Back")

    await pressButton("Lock")
    await unlockWithPin()

    expect(screen.queryByDisplayValue(CODE)).toBeNull()
  })
})
