import { act, screen, waitFor } from "@testing-library/react-native"

import { enableBiometricUnlock } from "@/core/auth/biometricUnlock"
import {
  createDisguiseFixture,
  launchDisguise,
  longPressTitle,
  setLifecycleStates,
} from "@test/support/disguise/renderDisguise"
import { pressButton, typeText, unlockWithPin } from "@test/support/interactions"
import { launchApp, renderSession } from "@test/support/renderApp"
import type { TestDevice } from "@test/support/TestDevice"

async function openLock(): Promise<TestDevice> {
  const device = await launchDisguise("notes")
  await longPressTitle("Notes")
  await screen.findByText("Enter your PIN")
  return device
}

const leaveAndReturn = (device: TestDevice) => setLifecycleStates(device, "background", "active")

async function shakeAndReturn(device: TestDevice): Promise<void> {
  await act(async () => device.services.accelerometer.playFirmShake())
  await setLifecycleStates(device, "active")
}

describe("returning to the disguise", () => {
  it.each([
    ["the Lock button", () => pressButton("Lock")],
    ["auto-lock", leaveAndReturn],
    ["a shake", shakeAndReturn],
  ])("follows %s in the vault", async (_name, closeVault) => {
    const device = await openLock()
    await unlockWithPin()

    await closeVault(device)

    expect(await screen.findByRole("button", { name: "New note" })).toBeOnTheScreen()
  })

  it.each([
    ["Back", () => pressButton("Back")],
    ["leaving the app", leaveAndReturn],
  ])("follows %s on Lock", async (_name, closeLock) => {
    const device = await openLock()

    await closeLock(device)

    expect(await screen.findByRole("button", { name: "New note" })).toBeOnTheScreen()
    expect(screen.queryByText("Enter your PIN")).toBeNull()
  })

  it("does not follow the biometric prompt", async () => {
    const { device, vault, services } = await createDisguiseFixture("notes")
    await vault.autoLock.runWithSystemUi(() => enableBiometricUnlock(vault, vault.slot, "Confirm"))
    await launchApp(device)
    await longPressTitle("Notes")
    services.prompts.dismissNextPrompt("biometrics")

    await pressButton(/fingerprint/)

    await waitFor(() => expect(services.prompts.shownPrompts).toHaveLength(2))
    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen()
  })
})

describe("screen capture", () => {
  it("is allowed on the disguise after the vault locks", async () => {
    const { services } = await openLock()
    await unlockWithPin()

    await pressButton("Lock")

    await waitFor(() => expect(services.display.isCaptureBlocked).toBe(false))
  })

  it("is blocked on Lock", async () => {
    const { services } = await openLock()

    expect(services.display.isCaptureBlocked).toBe(true)
  })

  it("stays blocked when the vault locks in the background", async () => {
    const device = await openLock()
    await unlockWithPin()

    await setLifecycleStates(device, "background")

    expect(device.services.display.isCaptureBlocked).toBe(true)
  })
})

it("shows an error screen without the app's name when storage cannot be read", async () => {
  const { device, services } = await createDisguiseFixture("notes")
  jest.spyOn(services.fileSystem, "listDirectory").mockRejectedValue(new Error("Read failed"))

  await launchApp(device)

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen()
  expect(screen.queryByText(/Alcove|keys/)).toBeNull()
})

it("finishes an interrupted icon switch at launch", async () => {
  const { device, services } = await createDisguiseFixture("notes")
  await services.launcher.enableIcon("none")

  await launchApp(device)

  await waitFor(async () => expect(await services.launcher.listEnabledIcons()).toEqual(["notes"]))
})

describe("emergency clear", () => {
  async function writeNoteAndWipe() {
    const { device, services } = await createDisguiseFixture("notes")
    await renderSession(device)
    await pressButton("Lock")
    await pressButton("New note")
    await typeText("Title", "Groceries")
    await act(() => device.unlockVault())
    await act(() => device.session.wipeVault())
    return services
  }

  it("erases the disguise's content", async () => {
    const { keyValueStorage } = await writeNoteAndWipe()

    expect([...keyValueStorage.entries].join()).not.toContain("Groceries")
  })

  it("restores the original icon", async () => {
    const { launcher } = await writeNoteAndWipe()

    await waitFor(async () => expect(await launcher.listEnabledIcons()).toEqual(["none"]))
  })
})
