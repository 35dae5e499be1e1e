import { screen } from "@testing-library/react-native"

import { setDecoyPin } from "@/core/auth/pinSettings"
import { DECOY_PIN, REAL_PIN } from "@dev/testPins"
import { createChatPair } from "@test/support/chat/createChatPair"
import {
  enterNewPin,
  enterPin,
  pressButton,
  pressControl,
  unlockWithPin,
} from "@test/support/interactions"
import { launchApp, renderSession } from "@test/support/renderApp"
import { findHeading, openSettingsRow } from "@test/support/unlock/settingsInteractions"
import { createDecoyFixture, createRealVaultFixture } from "@test/support/unlock/unlockFixtures"

describe("Decoy PIN", () => {
  it("opens an empty vault once it is set in Settings", async () => {
    const { device } = await createRealVaultFixture()
    await renderSession(device)
    await openSettingsRow(/^Decoy PIN/)
    await pressButton("Set a decoy PIN")
    await enterPin(REAL_PIN)
    await findHeading("New decoy PIN")
    await enterNewPin(DECOY_PIN)
    await findHeading("Your decoy is ready")

    await launchApp(device)
    await unlockWithPin(DECOY_PIN)

    expect(await screen.findByText("Nothing hidden yet")).toBeOnTheScreen()
  })

  it("shows no album of the real vault that was open just before", async () => {
    const { device } = await createDecoyFixture()
    await renderSession(device)
    await screen.findByText("Trip")

    await pressButton("Lock")
    await unlockWithPin(DECOY_PIN)

    expect(screen.queryByText("Trip", { includeHiddenElements: true })).toBeNull()
    expect(await screen.findByText("Nothing hidden yet")).toBeOnTheScreen()
  })

  it("shows no chat of the real vault", async () => {
    const { alice } = await createChatPair()
    await setDecoyPin(alice.vault, DECOY_PIN)
    await launchApp(alice.device)

    await unlockWithPin(DECOY_PIN)
    await pressControl("tab", "Chats")

    expect(await screen.findByText(/Invite someone with a code/)).toBeOnTheScreen()
  })

  it("leaves the real vault to the real PIN", async () => {
    const { device } = await createDecoyFixture()
    await launchApp(device)
    await unlockWithPin(DECOY_PIN)

    await pressButton("Lock")
    await unlockWithPin(REAL_PIN)

    expect(await screen.findByRole("button", { name: "Trip, 1 item" })).toBeOnTheScreen()
  })
})
