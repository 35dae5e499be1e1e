import { screen } from "@testing-library/react-native"

import { REAL_PIN, WRONG_PIN } from "@dev/testPins"
import {
  createBackedUpFixture,
  createConnectedFixture,
  createSecondDevice,
  enableRecoveryKey,
  saveBackupFile,
  uploadBackup,
} from "@test/support/backup/backupFixtures"
import {
  confirmVaultPin,
  pickArchiveFile,
  renderRestoreScreen,
  unlockDriveArchive,
} from "@test/support/backup/backupScreens"
import { editArchive, flipBit } from "@test/support/backup/editArchive"
import { enterPin, pressButton, typeText } from "@test/support/interactions"
import { createTestDevice } from "@test/support/TestDevice"
import { findHeading, leaveAndReturn } from "@test/support/unlock/settingsInteractions"
import { addAlbumWithItems } from "@test/support/vault/mediaFixtures"

async function renderOnFreshInstall() {
  const fixture = await createBackedUpFixture()
  const secondDevice = await createSecondDevice(fixture.device)
  await renderRestoreScreen(secondDevice)
  return { ...fixture, secondDevice }
}

async function createRecoveryKeyFixture() {
  const fixture = await createConnectedFixture()
  const recoveryKey = await enableRecoveryKey(fixture.vault)
  await uploadBackup(fixture.vault)
  return { ...fixture, recoveryKey }
}

describe("RestoreScreen on a fresh install", () => {
  it("restores a picked file", async () => {
    const { secondDevice, archiveBytes } = await renderOnFreshInstall()

    await pickArchiveFile(secondDevice, archiveBytes)
    await enterPin(REAL_PIN)
    await pressButton("Restore this backup")

    expect(await screen.findByText(/^Restored your backup from /)).toBeOnTheScreen()
    expect(await screen.findByRole("button", { name: "Trip, 1 item" })).toBeOnTheScreen()
  })

  it("cannot decrypt a file with a wrong PIN", async () => {
    const { secondDevice, archiveBytes } = await renderOnFreshInstall()

    await pickArchiveFile(secondDevice, archiveBytes)
    await enterPin(WRONG_PIN)

    expect(await screen.findByText("Cannot decrypt backup")).toBeOnTheScreen()
  })

  it("treats an empty account like a wrong PIN", async () => {
    await renderRestoreScreen(await createTestDevice())

    await unlockDriveArchive()

    expect(await screen.findByText("Cannot decrypt backup")).toBeOnTheScreen()
  })

  it.each<[string, (bytes: Uint8Array) => Uint8Array | Promise<Uint8Array>]>([
    ["This backup is incomplete", (bytes) => bytes.slice(0, -1)],
    ["This backup needs a newer Alcove", (bytes) => editArchive(bytes, { header: { version: 2 } })],
  ])('says "%s" before any download', async (expectedTitle, alterArchive) => {
    const { archives, archiveId, archiveBytes } = await renderOnFreshInstall()
    archives.set(archiveId, await alterArchive(archiveBytes))

    await unlockDriveArchive()

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Restore this backup" })).toBeDisabled()
  })

  it("says that an altered archive is damaged", async () => {
    const { archives, archiveId, archiveBytes } = await renderOnFreshInstall()
    archives.set(archiveId, flipBit(archiveBytes, -1))

    await unlockDriveArchive()
    await pressButton("Restore this backup")

    expect(await screen.findByText("This backup is damaged")).toBeOnTheScreen()
  })

  it("says how much space to free", async () => {
    const { secondDevice } = await renderOnFreshInstall()
    secondDevice.services.fileSystem.availableBytes = 0

    await unlockDriveArchive()
    await pressButton("Restore this backup")

    expect(await screen.findByText(/Free up 200 MB/)).toBeOnTheScreen()
  })

  it("asks for the PIN again after the app was left", async () => {
    const { secondDevice } = await renderOnFreshInstall()
    await unlockDriveArchive()
    await findHeading("Backup found")

    await leaveAndReturn(secondDevice.services)

    expect(await findHeading("Enter the backup’s PIN")).toBeOnTheScreen()
  })

  it("asks for the PIN again after cancelling a restore during which the app was left", async () => {
    const { services } = (await renderOnFreshInstall()).secondDevice
    await unlockDriveArchive()
    await findHeading("Backup found")
    services.backupProvider.requestDelayMs = 1
    await pressButton("Restore this backup")
    await screen.findByRole("button", { name: "Cancel" })

    await leaveAndReturn(services)
    await pressButton("Cancel")

    expect(await findHeading("Enter the backup’s PIN")).toBeOnTheScreen()
  })

  it("takes the recovery key of a Drive archive after its PIN", async () => {
    const { device, recoveryKey } = await createRecoveryKeyFixture()
    await renderRestoreScreen(await createSecondDevice(device))
    await unlockDriveArchive()

    await pressButton("Enter recovery key")
    await typeText("Your key", recoveryKey)
    await pressButton("Continue")

    expect(await findHeading("Backup found")).toBeOnTheScreen()
  })

  it("asks for the recovery key of a file that has one", async () => {
    const file = await saveBackupFile((await createRecoveryKeyFixture()).device)
    const secondDevice = await createTestDevice()
    await renderRestoreScreen(secondDevice)

    await pickArchiveFile(secondDevice, file)
    await enterPin(REAL_PIN)

    expect(await screen.findByLabelText("Your key")).toBeOnTheScreen()
  })
})

describe("RestoreScreen in an open vault", () => {
  async function renderReplaceConfirmation() {
    const fixture = await createBackedUpFixture()
    await addAlbumWithItems(fixture, "Later", 2)
    await renderRestoreScreen(fixture.device)
    await unlockDriveArchive()
    await pressButton("Restore this backup")
  }

  it("names what would be lost", async () => {
    await renderReplaceConfirmation()

    expect(await screen.findByText(/^3 photos and videos on this phone/)).toBeOnTheScreen()
  })

  it("replaces the vault after the confirmation and its PIN", async () => {
    await renderReplaceConfirmation()

    await pressButton("Replace vault")
    await confirmVaultPin()

    expect(await screen.findByRole("button", { name: "Trip, 1 item" })).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: /^Later/ })).toBeNull()
  })

  it("does not ask for the vault's own recovery key", async () => {
    await renderRestoreScreen((await createRecoveryKeyFixture()).device)

    await unlockDriveArchive()

    expect(await findHeading("Backup found")).toBeOnTheScreen()
  })
})
