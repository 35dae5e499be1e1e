import { pressControl } from "@test/support/interactions"
import { renderSession } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"

describe("crash reporting", () => {
  it("is off on a new install", async () => {
    const { device, services } = await createVaultFixture()

    await renderSession(device)

    expect(services.crashReporter.isEnabled).toBe(false)
  })

  it("starts when its switch is turned on", async () => {
    const { device, services } = await createVaultFixture()
    await renderSession(device)
    await pressControl("tab", "Settings")

    await pressControl("switch", /^Crash reports/)

    expect(services.crashReporter.isEnabled).toBe(true)
  })
})
