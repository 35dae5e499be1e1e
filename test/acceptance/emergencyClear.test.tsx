import { screen } from "@testing-library/react-native"

import { REAL_PIN, WRONG_PIN } from "@dev/testPins"
import { createBackedUpFixture } from "@test/support/backup/backupFixtures"
import { createChatPair } from "@test/support/chat/createChatPair"
import { pressButton, typeText, unlockWithPin } from "@test/support/interactions"
import { launchApp, renderSession } from "@test/support/renderApp"
import type { TestDevice } from "@test/support/TestDevice"
import { findHeading, openSettingsRow } from "@test/support/unlock/settingsInteractions"
import {
  createDecoyFixture,
  createOpenDecoyFixture,
  createRealVaultFixture,
  listVaultIds,
} from "@test/support/unlock/unlockFixtures"
import { waitUntil } from "@test/support/waitUntil"

const WELCOME_TITLE = "Some things are just for you"

async function openEmergencyClear(device: TestDevice): Promise<void> {
  await renderSession(device)
  await openSettingsRow("Emergency clear")
}

async function fillForm(pin: string, phrase: string): Promise<void> {
  await typeText("Your PIN", pin)
  await typeText("Type DELETE to confirm", phrase)
}

async function submitForm(pin = REAL_PIN): Promise<void> {
  await fillForm(pin, "DELETE")
  await pressButton("Erase everything")
}

describe("Emergency clear", () => {
  it("returns to onboarding with the storage directory empty", async () => {
    const { device, services } = await createOpenDecoyFixture()
    await launchApp(device)
    await unlockWithPin()
    await openSettingsRow("Emergency clear")

    await submitForm()

    expect(await findHeading(WELCOME_TITLE)).toBeOnTheScreen()
    expect(await listVaultIds(services)).toEqual([])
  })

  it("names what will be lost", async () => {
    const { device } = await createDecoyFixture()

    await openEmergencyClear(device)

    const warning = "1 photo or video will be erased from this phone. So will your decoy."
    expect(await screen.findByText(warning)).toBeOnTheScreen()
  })

  it.each([
    { pin: REAL_PIN, phrase: "", disabled: true },
    { pin: REAL_PIN, phrase: "DELET", disabled: true },
    { pin: "", phrase: "DELETE", disabled: true },
    { pin: REAL_PIN, phrase: "Delete ", disabled: false },
  ])('has disabled=$disabled for "$pin" and "$phrase"', async ({ pin, phrase, disabled }) => {
    const { device } = await createRealVaultFixture()
    await openEmergencyClear(device)

    await fillForm(pin, phrase)

    expect(screen.getByRole("button", { name: "Erase everything", disabled })).toBeOnTheScreen()
  })

  it("erases nothing for a wrong PIN", async () => {
    const { device, services, realVaultId } = await createRealVaultFixture()
    await openEmergencyClear(device)

    await submitForm(WRONG_PIN)

    expect(await screen.findByText("Wrong PIN. Try again.")).toBeOnTheScreen()
    expect(await listVaultIds(services)).toEqual([realVaultId])
  })

  it("shows the lockout after five wrong PINs", async () => {
    const { device } = await createRealVaultFixture()
    await openEmergencyClear(device)

    for (let attempt = 0; attempt < 5; attempt++) {
      await submitForm(WRONG_PIN)
      await screen.findByText(/^Wrong PIN|^You can try again/)
    }

    expect(screen.getByText("You can try again in 30 seconds.")).toBeOnTheScreen()
  })

  it("deletes the device from the relay", async () => {
    const { relay, alice, bob } = await createChatPair()
    const { relayUserId } = await bob.getContact()
    await openEmergencyClear(alice.device)

    await submitForm()

    await waitUntil(async () =>
      expect(await relay.store.devices.findMany([relayUserId])).toEqual([]),
    )
  })

  it("still wipes the phone when it is offline", async () => {
    const { alice } = await createChatPair()
    await alice.setOnline(false)
    await openEmergencyClear(alice.device)

    await submitForm()

    await findHeading(WELCOME_TITLE)
    expect(await listVaultIds(alice.services)).toEqual([])
  })

  it("leaves a Drive backup, as the screen says", async () => {
    const { device, archives } = await createBackedUpFixture()
    await openEmergencyClear(device)
    await screen.findByText("Your Drive backup stays")

    await submitForm()

    await findHeading(WELCOME_TITLE)
    expect(archives.size).toBe(1)
  })

  it.each([
    { isOnline: true, message: "Backup deleted", archiveCount: 0 },
    { isOnline: false, message: "You’re offline, so the backup is still there.", archiveCount: 1 },
  ])("reports deleting the Drive backup with isOnline=$isOnline", async (example) => {
    const { device, services, archives } = await createBackedUpFixture()
    services.network.setOnline(example.isOnline)
    await openEmergencyClear(device)

    await pressButton("Delete the backup")
    await pressButton("Delete")

    expect(await screen.findByText(example.message)).toBeOnTheScreen()
    expect(archives.size).toBe(example.archiveCount)
  })
})
