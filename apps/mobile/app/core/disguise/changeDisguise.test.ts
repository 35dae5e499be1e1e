import { FAULT_KINDS, forEachFault } from "@test/support/forEachFault"
import { createVaultFixture } from "@test/support/TestDevice"

import { changeDisguise, reconcileLauncher } from "./changeDisguise"

describe("changeDisguise", () => {
  it("leaves only the icon of the new disguise", async () => {
    const { vault, services } = await createVaultFixture()

    await changeDisguise(vault, "notes")

    expect(await services.launcher.listEnabledIcons()).toEqual(["notes"])
  })

  it.each([
    ["notes", false],
    ["none", true],
  ] as const)("to %s leaves notificationsEnabled=%s", async (disguise, expected) => {
    const { vault } = await createVaultFixture()
    await vault.settings.updateValue({ notificationsEnabled: true })

    await changeDisguise(vault, disguise)

    expect(vault.settings.getValue().notificationsEnabled).toBe(expected)
  })

  it("reports an icon that the phone refused", async () => {
    const { vault, services } = await createVaultFixture()
    jest.spyOn(services.launcher, "enableIcon").mockRejectedValue(new Error("Icon unavailable"))

    expect(await changeDisguise(vault, "notes")).toEqual({ status: "iconUnchanged" })
  })
})

describe.each(FAULT_KINDS)("a switch with a %s fault at any write", (kind) => {
  async function createScenario() {
    const { device, vault, services } = await createVaultFixture()
    await changeDisguise(vault, "notes")
    await vault.settings.updateValue({ notificationsEnabled: true })
    return {
      device,
      launcher: services.launcher,
      runOperation: () => changeDisguise(vault, "calculator"),
    }
  }

  it("never leaves the launcher without an icon", () =>
    forEachFault(kind, async () => {
      const scenario = await createScenario()
      async function verifyState() {
        expect(await scenario.launcher.listEnabledIcons()).not.toEqual([])
      }
      return { ...scenario, verifyState }
    }))

  it("leaves exactly the setting's icon after the next launch", () =>
    forEachFault(kind, async () => {
      const scenario = await createScenario()
      async function verifyState() {
        const { device } = await scenario.device.launchSession()
        await reconcileLauncher(device)
        const { disguise } = device.deviceSettings.getValue()
        expect(await scenario.launcher.listEnabledIcons()).toEqual([disguise])
      }
      return { ...scenario, verifyState }
    }))
})

describe("reconcileLauncher", () => {
  it("does not set a matching icon again, which shows an alert on iOS", async () => {
    const { vault, services } = await createVaultFixture()
    const enableIcon = jest.spyOn(services.launcher, "enableIcon")

    await reconcileLauncher(vault)

    expect(enableIcon).not.toHaveBeenCalled()
  })
})
