import { act, screen } from "@testing-library/react-native"

import { REAL_PIN } from "@dev/testPins"
import { pressButton } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"

describe("PinEntry", () => {
  it("clears a typed PIN when the app leaves the foreground", async () => {
    const { device } = await createVaultFixture()
    await launchApp(device)
    for (const digit of REAL_PIN) await pressButton(digit)

    act(() => device.services.appLifecycle.setState("background"))

    expect(screen.getByRole("button", { name: "Unlock" })).toBeDisabled()
  })
})
