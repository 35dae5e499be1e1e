import { expect } from "@playwright/test"

import { REAL_PIN } from "@dev/testPins"

import type { BrowserDevice } from "./BrowserDevice"

export async function openBackupScreen(device: BrowserDevice): Promise<void> {
  await device.selectTab("Settings")
  await device.pressButton(/^Backup/)
}

export async function connectDrive(device: BrowserDevice): Promise<void> {
  await device.pressButton("Connect Google Drive")
  await device.answerSystemPrompt("Allow")
  await expect(device.getButton("Back up now")).toBeVisible()
}

/** From the Backup screen of a connected vault. Declines the recovery key. */
export async function createFirstBackup(device: BrowserDevice): Promise<void> {
  await device.pressButton("Back up now")
  await device.enterPin(REAL_PIN)
  await device.pressButton("Use my PIN only")
  await expect(device.getText("Backed up")).toBeVisible()
}

export async function pickBackupFile(device: BrowserDevice, buffer: Buffer): Promise<void> {
  const fileChooser = device.page.waitForEvent("filechooser")
  await device.pressButton("From a file")
  await (
    await fileChooser
  ).setFiles({ name: "backup.alcove", mimeType: "application/octet-stream", buffer })
}
