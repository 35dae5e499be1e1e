import { pressButton } from "@test/support/interactions"
import { launchApp } from "@test/support/renderApp"
import { createVaultFixture } from "@test/support/TestDevice"
import { findHeading } from "@test/support/unlock/settingsInteractions"
import { listVaultIds } from "@test/support/unlock/unlockFixtures"

async function launchWithoutKeys() {
  const { device, services } = await createVaultFixture()
  const keychainEntries = new Map(services.secureStorage.entries)
  services.secureStorage.entries.clear()
  await launchApp(device)
  return { services, keychainEntries }
}

describe("KeysMissingScreen", () => {
  it("leads to onboarding after a confirmed reset", async () => {
    await launchWithoutKeys()

    await pressButton("Erase and start over")
    await pressButton("Erase everything")

    expect(await findHeading("Some things are just for you")).toBeOnTheScreen()
  })

  it("keeps the files when the reset is cancelled", async () => {
    const { services } = await launchWithoutKeys()

    await pressButton("Erase and start over")
    await pressButton("Cancel")

    expect(await listVaultIds(services)).toHaveLength(1)
  })

  it("leads to Lock when another check finds the keys", async () => {
    const { services, keychainEntries } = await launchWithoutKeys()
    for (const [name, value] of keychainEntries) services.secureStorage.insertItem(name, value)

    await pressButton("Check again")

    expect(await findHeading("Enter your PIN")).toBeOnTheScreen()
  })
})
