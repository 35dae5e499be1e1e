import { screen, waitFor } from "@testing-library/react-native"

import { recordPinChange } from "@/core/backup/backupState"
import { HOUR_MS } from "@/core/units"
import { WRONG_PIN } from "@dev/testPins"
import {
  createBackedUpFixture,
  createConnectedFixture,
  enableRecoveryKey,
  findArchives,
  uploadBackup,
} from "@test/support/backup/backupFixtures"
import {
  confirmVaultPin,
  readDisplayedRecoveryKey,
  renderBackupScreen,
  startDriveBackup,
} from "@test/support/backup/backupScreens"
import { pressButton, typeText } from "@test/support/interactions"
import { createVaultFixture } from "@test/support/TestDevice"
import { findHeading } from "@test/support/unlock/settingsInteractions"

/** Starts a second backup that stays in progress. */
async function renderStalledBackup() {
  const fixture = await createBackedUpFixture()
  fixture.services.backupProvider.requestDelayMs = HOUR_MS
  await renderBackupScreen(fixture.device)
  await startDriveBackup()
  await findHeading("Backing up…")
  return fixture
}

/** Starts the first backup, and stops where the new key is typed back. */
async function renderRecoveryKeyEntry() {
  const fixture = await createConnectedFixture()
  await renderBackupScreen(fixture.device)
  await pressButton("Back up now")
  await confirmVaultPin()
  await pressButton("Create recovery key")
  const spelledKey = await readDisplayedRecoveryKey()
  await pressButton("I’ve saved it")
  return { ...fixture, spelledKey }
}

describe("BackupScreen", () => {
  it("displays the time and size of the last backup", async () => {
    await renderBackupScreen((await createBackedUpFixture()).device)

    expect(await screen.findByText(/^\d+ \w+, \d+:\d\d.* · \d+ KB$/)).toBeOnTheScreen()
  })

  it("makes no backup under a PIN that is not the vault's", async () => {
    const { device, archives } = await createConnectedFixture()
    await renderBackupScreen(device)

    await pressButton("Back up now")
    await confirmVaultPin(WRONG_PIN)

    expect(await screen.findByText(/^Wrong PIN/)).toBeOnTheScreen()
    expect(archives.size).toBe(0)
  })

  it("returns to the last backup after Cancel", async () => {
    const { archives, archiveId } = await renderStalledBackup()

    await pressButton("Cancel")

    expect(await findHeading("Backed up")).toBeOnTheScreen()
    expect([...archives.keys()]).toEqual([archiveId])
  })

  it("asks before leaving stops a backup", async () => {
    await renderStalledBackup()

    await pressButton("Back")
    await pressButton("Stop")

    expect(await findHeading("Settings")).toBeOnTheScreen()
  })

  it.each([
    ["offline", "Can’t reach Google Drive"],
    ["quotaExceeded", "Your Google Drive is full"],
  ] as const)("explains a backup that fails as %s", async (status, expectedTitle) => {
    const { device, services } = await createBackedUpFixture()
    services.backupProvider.failure = { status }
    await renderBackupScreen(device)

    await startDriveBackup()

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  })

  it("says that the last backup needs the earlier PIN", async () => {
    const { device, vault } = await createBackedUpFixture()
    await recordPinChange(vault)

    await renderBackupScreen(device)

    expect(await screen.findByText("Your last backup needs your earlier PIN")).toBeOnTheScreen()
  })

  it("says when Drive no longer holds the last backup", async () => {
    const { device, archives } = await createBackedUpFixture()
    archives.clear()

    await renderBackupScreen(device)

    expect(await findHeading("Backup not found")).toBeOnTheScreen()
  })

  it("deletes the backup after a confirmation", async () => {
    const { device, archives } = await createBackedUpFixture()
    await renderBackupScreen(device)

    await pressButton("Delete backup")
    await pressButton("Delete")

    expect(await findHeading("No backup yet")).toBeOnTheScreen()
    expect(archives.size).toBe(0)
  })

  it("signs out after a confirmation", async () => {
    await renderBackupScreen((await createConnectedFixture()).device)

    await pressButton(/^Google Drive/)
    await pressButton("Sign out")

    expect(await screen.findByRole("button", { name: "Connect Google Drive" })).toBeOnTheScreen()
  })

  it("offers a file in a build with no Google client id", async () => {
    const { device, services } = await createVaultFixture()
    services.backupProvider.isConfigured = false
    await renderBackupScreen(device)
    await screen.findByText(/^Google Drive isn’t set up/)

    await pressButton("Save as a file")
    await confirmVaultPin()
    await pressButton("Use my PIN only")

    await waitFor(() =>
      expect(services.sharing.sharedFileUris).toEqual([expect.stringMatching(/\.alcove$/)]),
    )
  })
})

describe("the recovery key", () => {
  it("protects the first backup once it is typed back", async () => {
    const { device, spelledKey } = await renderRecoveryKeyEntry()

    await typeText("Your key", spelledKey.toLowerCase())
    await pressButton("Continue")
    await findHeading("Backed up")

    const recoveryKey = spelledKey.replace(/\W/g, "")
    expect(await findArchives(device)).toMatchObject({ status: "wrongPin" })
    expect(await findArchives(device, { recoveryKey })).toMatchObject({ status: "accepted" })
  })

  it("names a typing mistake", async () => {
    const { spelledKey } = await renderRecoveryKeyEntry()

    await typeText("Your key", (spelledKey.startsWith("7") ? "8" : "7") + spelledKey.slice(1))
    await pressButton("Continue")

    expect(await screen.findByText(/^There’s a typo/)).toBeOnTheScreen()
  })

  it("is displayed again after the PIN", async () => {
    const { device, vault } = await createVaultFixture()
    const recoveryKey = await enableRecoveryKey(vault)
    await renderBackupScreen(device)

    await pressButton(/^Recovery key/)
    await confirmVaultPin()

    expect((await readDisplayedRecoveryKey()).replace(/\W/g, "")).toBe(recoveryKey)
  })

  it("is said to be needed for the last backup after it is turned off", async () => {
    const { device, vault } = await createVaultFixture()
    await enableRecoveryKey(vault)
    await uploadBackup(vault)
    await renderBackupScreen(device)
    await pressButton(/^Recovery key/)
    await confirmVaultPin()

    await pressButton("Turn off recovery key")
    await pressButton("Turn off")

    expect(await screen.findByText(/needs your earlier recovery key$/)).toBeOnTheScreen()
  })
})
