import { act, screen } from "@testing-library/react-native"

import { pressButton, unlockWithPin } from "@test/support/interactions"
import { launchApp, renderSession } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"

describe("SessionRoot", () => {
  it("covers the screen while the app is inactive", async () => {
    const { device, services } = await createVaultFixture()
    await renderSession(device)

    act(() => services.appLifecycle.setState("inactive"))

    expect(screen.getByTestId("privacy-overlay")).toBeOnTheScreen()
  })

  it("unmounts the vault's screens in the render that locks it", async () => {
    const { device } = await createVaultFixture()
    await renderSession(device)

    act(() => device.session.lockVault())

    expect(screen.queryAllByRole("tab", { includeHiddenElements: true })).toEqual([])
  })

  it("reaches the vault through Retry after a failed keychain read", async () => {
    const { device, services } = await createVaultFixture()
    services.secureStorage.isReadFailing = true
    await launchApp(device)
    services.secureStorage.isReadFailing = false

    await pressButton("Retry")
    await unlockWithPin()

    expect(screen.getByRole("heading", { name: "Vault" })).toBeOnTheScreen()
  })
})
