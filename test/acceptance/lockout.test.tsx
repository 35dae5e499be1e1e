import { act, screen } from "@testing-library/react-native"

import { SECOND_MS } from "@/core/units"
import { WRONG_PIN } from "@dev/testPins"
import { enterPin, unlockWithPin } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"
import { findHeading } from "@test/support/unlock/settingsInteractions"

async function launchAndEnterWrongPins(attemptCount: number) {
  const fixture = await createVaultFixture()
  await launchApp(fixture.device)
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterPin(WRONG_PIN, "Unlock")
    await screen.findByText(/^Wrong PIN|^Too many tries/)
  }
  return fixture
}

describe("Lockout", () => {
  it("warns before the last try", async () => {
    await launchAndEnterWrongPins(4)

    expect(screen.getByText("Wrong PIN. 1 more try before a wait.")).toBeOnTheScreen()
  })

  it("shows a 30 s countdown after five wrong PINs", async () => {
    await launchAndEnterWrongPins(5)

    expect(screen.getByText("0:30")).toBeOnTheScreen()
  })

  it("disables every key", async () => {
    await launchAndEnterWrongPins(5)

    expect(screen.queryAllByRole("button", { disabled: false })).toEqual([])
  })

  it("counts down", async () => {
    const { services } = await launchAndEnterWrongPins(5)

    act(() => services.clock.advanceTime(6 * SECOND_MS))

    expect(await screen.findByText("You can try again in 24 seconds.")).toBeOnTheScreen()
  })

  it("continues after a relaunch", async () => {
    const { device, services } = await launchAndEnterWrongPins(5)
    services.clock.advanceSuspendedTime(10 * SECOND_MS)

    await launchApp(device)

    expect(screen.getByText("0:20")).toBeOnTheScreen()
  })

  it("accepts the PIN when the countdown ends", async () => {
    const { services } = await launchAndEnterWrongPins(5)

    act(() => services.clock.advanceTime(30 * SECOND_MS))
    await unlockWithPin()

    expect(await findHeading("Vault")).toBeOnTheScreen()
  })
})
