import { REAL_PIN } from "@dev/testPins"

import { captureState } from "./captureState"
import {
  connectDrive,
  createFirstBackup,
  openBackupScreen,
  pickBackupFile,
} from "../browser/support/backupFlows"
import { type BrowserDevice, test } from "../browser/support/BrowserDevice"
import { importAssets } from "../browser/support/vaultFlows"

async function captureText(
  device: BrowserDevice,
  name: string,
  text: string | RegExp,
): Promise<void> {
  await device.getText(text).scrollIntoViewIfNeeded()
  await captureState(device, `backup/${name}`)
}

async function createBackedUpVault(device: BrowserDevice): Promise<void> {
  await device.completeOnboarding()
  await importAssets(device, 6)
  await device.pressButton("Back")
  await openBackupScreen(device)
  await connectDrive(device)
  await createFirstBackup(device)
}

function stallUploadMidway(device: BrowserDevice): Promise<void> {
  return device.runOnDevice(({ services: { backupProvider } }) => {
    const uploadArchive = backupProvider.uploadArchive.bind(backupProvider)
    backupProvider.requestDelayMs = 1200
    backupProvider.uploadArchive = (upload, signal) => {
      function onProgress(storedBytes: number): void {
        upload.onProgress?.(storedBytes)
        if (storedBytes > upload.sizeBytes / 3) backupProvider.requestDelayMs = 600_000
      }
      return uploadArchive({ ...upload, onProgress }, signal)
    }
  })
}

test("first backup", async ({ device }) => {
  await device.completeOnboarding()
  await openBackupScreen(device)
  await captureText(device, "signed-out", "Keep a copy safe")
  await connectDrive(device)
  await captureText(device, "no-backup", "No backup yet")
  await device.pressButton("Back up now")
  await captureText(device, "pin", "Enter your PIN")
  await device.enterPin(REAL_PIN)
  await captureText(device, "key-offer", "Add a recovery key?")
  await device.pressButton("Use my PIN only")
  await captureText(device, "done", "Backed up")
})

test("backup in progress and failing", async ({ device }) => {
  await createBackedUpVault(device)
  await stallUploadMidway(device)
  await device.pressButton("Back up now")
  await device.enterPin(REAL_PIN)
  await captureText(device, "running", /KB of .* left$/)
  await device.pressButton("Back")
  await captureText(device, "stop", "Stop and leave?")
  await device.pressButton("Keep going")
  await device.pressButton("Cancel")
  await device.runOnDevice(
    ({ services }) =>
      void Object.assign(services.backupProvider, {
        requestDelayMs: 0,
        failure: { status: "quotaExceeded" },
      }),
  )
  await device.pressButton("Back up now")
  await device.enterPin(REAL_PIN)
  await captureText(device, "quota", "Your Google Drive is full")
})

test("managing a backup", async ({ device }) => {
  await createBackedUpVault(device)
  await device.pressButton(/^Google Drive/)
  await captureText(device, "sign-out", "Sign out of Google Drive?")
  await device.pressButton("Cancel")
  await device.pressButton("Delete backup")
  await captureText(device, "delete", "Delete your backup?")
  await device.pressButton("Cancel")
  await device.pressButton("Back")
  await device.pressButton("Change PIN")
  await device.enterPin(REAL_PIN)
  await device.enterNewPin("7391")
  await device.pressButton("Go to Backup")
  await captureText(device, "earlier-pin", "Your last backup needs your earlier PIN")
  await device.pressButton("Back")
  await device.runOnDevice(({ services }) => services.backupProvider.archives.clear())
  await openBackupScreen(device)
  await captureText(device, "missing", "Backup not found")
})

test("a build without Google Drive", async ({ device }) => {
  await device.completeOnboarding()
  await device.runOnDevice(({ services }) => void (services.backupProvider.isConfigured = false))
  await openBackupScreen(device)
  await captureText(device, "not-configured", "Keep a copy safe")
  await device.pressButton("Restore")
  await pickBackupFile(device, Buffer.from("not an archive"))
  await captureText(device, "restore-not-archive", "That isn’t an Alcove backup")
})

test("recovery key", async ({ device }) => {
  await createBackedUpVault(device)
  await device.pressButton(/^Recovery key/)
  await device.enterPin(REAL_PIN)
  await device.pressButton("Create recovery key")
  await captureText(device, "key-display", "Write this down")
  await device.pressButton("Copy")
  await device.pressButton("I’ve saved it")
  await device.page.getByLabel("Your key").fill("7KQ4 MX9T 2D")
  await device.pressButton("Continue")
  await captureText(device, "key-incomplete", /^A key has 32/)
  await device.pressButton("Paste")
  await device.pressButton("Continue")
  await captureText(device, "key-added", "Your last backup has no recovery key")
  await device.pressButton(/^Recovery key/)
  await device.enterPin(REAL_PIN)
  await captureText(device, "key-saved", "Your recovery key")
})

test("restore on a new phone", async ({ device, openDevice }) => {
  await createBackedUpVault(device)
  const newDevice = await openDevice("B")
  await newDevice.pressButton("Restore from a backup")
  await captureText(newDevice, "restore-source", "Bring it all back")
  await newDevice.pressButton("From Google Drive")
  await newDevice.answerSystemPrompt("Allow")
  await captureText(newDevice, "restore-pin", "Enter the backup’s PIN")
  await newDevice.enterPin("9999")
  await captureText(newDevice, "restore-no-match", "Cannot decrypt backup")
  await newDevice.pressButton("Enter recovery key")
  await captureText(newDevice, "restore-key", "Your key")
  await newDevice.pressButton("Back")
  await newDevice.enterPin(REAL_PIN)
  await captureText(newDevice, "restore-review", "Backup found")
  await newDevice.pressButton("Restore this backup")
  await captureText(newDevice, "restore-done", /^Restored your backup/)
})

test("restore in an open vault", async ({ device }) => {
  await createBackedUpVault(device)
  await device.runOnDevice(({ services: { backupProvider } }) => {
    for (const bytes of [...backupProvider.archives.values()])
      backupProvider.archives.set("copy/1", bytes.slice(0, -1))
  })
  await device.pressButton("Restore")
  await device.pressButton("From Google Drive")
  await device.enterPin(REAL_PIN)
  await captureText(device, "restore-truncated", "This backup is incomplete")
  await device.page.getByRole("radio").last().click()
  await captureText(device, "restore-choice", "2 backups found")
  await device.pressButton("Restore this backup")
  await captureText(device, "restore-replace", "Replace this vault?")
  await device.runOnDevice(({ services }) => void (services.fileSystem.writeDelayMs = 600_000))
  await device.pressButton("Replace vault")
  await device.enterPin(REAL_PIN)
  await captureText(device, "restore-running", /KB of /)
})
