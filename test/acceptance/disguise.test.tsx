import { screen } from "@testing-library/react-native"

import { setDecoyPin } from "@/core/auth/pinSettings"
import { createAlbum } from "@/core/vault/albumCommands"
import { DECOY_PIN } from "@dev/testPins"
import {
  createDisguiseFixture,
  getCalculatorDisplay,
  launchDisguise,
  longPressTitle,
  pressCalculatorKeys,
} from "@test/support/disguise/renderDisguise"
import { launchApp } from "@test/support/renderApp"

describe("the Calculator disguise after a relaunch", () => {
  it("opens the vault for 4826 =", async () => {
    await launchDisguise("calculator")

    pressCalculatorKeys("4826=")

    expect(await screen.findByRole("button", { name: "Lock" })).toBeOnTheScreen()
  })

  it("shows 4 for 2 + 2 =", async () => {
    await launchDisguise("calculator")

    pressCalculatorKeys("2+2=")

    expect(getCalculatorDisplay()).toHaveTextContent("4")
  })

  it("opens the empty decoy vault for the decoy PIN", async () => {
    const { device, vault } = await createDisguiseFixture("calculator")
    await createAlbum(vault, "Holiday")
    await setDecoyPin(vault, DECOY_PIN)
    await launchApp(device)

    pressCalculatorKeys(`${DECOY_PIN}=`)

    expect(await screen.findByText("Nothing hidden yet")).toBeOnTheScreen()
    expect(screen.queryByText("Holiday")).toBeNull()
  })

  it("opens a vault whose PIN has leading zeros", async () => {
    await launchDisguise("calculator", "0042")

    pressCalculatorKeys("0042=")

    expect(await screen.findByRole("button", { name: "Lock" })).toBeOnTheScreen()
  })
})

describe.each([
  ["notes", "Notes"],
  ["reminders", "Reminders"],
  ["sketch", "Sketch pad"],
] as const)("the %s disguise after a relaunch", (disguise, title) => {
  it("opens Lock on a long press of the title", async () => {
    await launchDisguise(disguise)

    await longPressTitle(title)

    expect(await screen.findByText("Enter your PIN")).toBeOnTheScreen()
  })

  it("has no text, label or role that hints at a vault", async () => {
    await launchDisguise(disguise)
    const hint = /alcove|vault|\bpin\b|lock|hold/i

    expect(screen.queryAllByText(hint)).toEqual([])
    expect(screen.queryAllByLabelText(hint)).toEqual([])
    expect(screen.queryAllByHintText(/./)).toEqual([])
    expect(screen.queryByRole("button", { name: title })).toBeNull()
  })
})
