import { expect } from "@playwright/test"

import { DECOY_PIN, REAL_PIN, WRONG_PIN } from "@dev/testPins"

import { captureState } from "./captureState"
import { connectDrive, createFirstBackup, openBackupScreen } from "../browser/support/backupFlows"
import { type BrowserDevice, test } from "../browser/support/BrowserDevice"
import { importAssets } from "../browser/support/vaultFlows"

async function openSettings(device: BrowserDevice): Promise<void> {
  await device.completeOnboarding()
  await device.selectTab("Settings")
}

async function captureWithText(device: BrowserDevice, text: string | RegExp, name: string) {
  await device.getText(text).first().waitFor()
  await captureState(device, name)
}

test("onboarding", async ({ device }) => {
  await captureWithText(device, "Create my vault", "unlock/welcome")
  await device.pressButton("Create my vault")
  await captureWithText(device, "Choose a PIN", "unlock/choose-pin")
  await device.enterPin(REAL_PIN)
  await captureWithText(device, "Enter it again", "unlock/repeat-pin")
  await device.enterPin(WRONG_PIN)
  await captureWithText(device, /didn’t match/, "unlock/pin-mismatch")
  await device.enterNewPin(REAL_PIN)
  await captureWithText(device, "Not now", "unlock/biometric-offer")
})

test("lock", async ({ device }) => {
  await device.completeOnboarding()
  await device.pressButton("Lock")
  for (const digit of REAL_PIN) await device.pressButton(digit)
  await captureState(device, "unlock/lock")
  await device.pressButton("Unlock with fingerprint")
  await captureWithText(device, /Use your PIN/, "unlock/biometrics-off")
  for (let attempt = 0; attempt < 4; attempt++) await device.enterPin(WRONG_PIN, "Unlock")
  await captureWithText(device, /1 more try/, "unlock/wrong-pin")
  await device.enterPin(WRONG_PIN, "Unlock")
  await captureWithText(device, "Too many tries", "unlock/lockout")
})

test("missing keys", async ({ device }) => {
  await device.completeOnboarding()
  await device.runOnDevice(({ services }) => {
    const { entries } = services.secureStorage
    for (const name of [...entries.keys()]) entries.delete(name)
  })
  await device.page.reload()
  await captureWithText(device, "Check again", "unlock/keys-missing")
  await device.pressButton("Erase and start over")
  await captureWithText(device, "Erase everything", "unlock/keys-missing-reset")
})

test("corrupt database", async ({ device }) => {
  await device.completeOnboarding()
  await device.pressButton("Lock")
  await device.runOnDevice(({ services }) => {
    services.databaseDriver.openConnection = () =>
      Promise.reject(new Error("file is not a database"))
  })
  await device.enterPin(REAL_PIN, "Unlock")
  await captureWithText(device, "Erase this vault", "unlock/corrupt-database")
  await device.pressButton("Erase this vault")
  await captureWithText(device, /^Erased/, "unlock/corrupt-database-erased")
})

test("settings", async ({ device }) => {
  await openSettings(device)
  await captureWithText(device, "Fingerprint", "settings/top")
  await device.pressButton(/^Auto-lock/)
  await captureWithText(device, "5 minutes", "settings/auto-lock")
  await device.getText("30 seconds").click()
  await device.getButton(/30 seconds/).waitFor()
  await captureState(device, "settings/auto-lock-delayed")
  await device.getButton("Emergency clear").evaluate((row) => row.scrollIntoView())
  const row = await device.getButton("Emergency clear").boundingBox()
  const tab = await device.page.getByRole("tab", { name: "Settings" }).boundingBox()
  expect(row!.y + row!.height).toBeLessThan(tab!.y)
  await captureState(device, "settings/bottom")
  await device.pressButton(/^Appearance/)
  await captureWithText(device, "Dark", "settings/appearance")
  await device.pressButton("Back")
  await device.pressButton("What’s protected")
  await captureWithText(device, "The chat server", "settings/protection")
})

test("change PIN", async ({ device }) => {
  await openSettings(device)
  await device.pressButton("Change PIN")
  await captureWithText(device, "Enter your PIN", "settings/change-pin")
  await device.enterPin(REAL_PIN)
  await device.getText("Choose a new PIN").waitFor()
  await device.enterNewPin(REAL_PIN)
  await captureWithText(device, "Choose a different PIN", "settings/pin-in-use")
})

test("decoy", async ({ device }) => {
  await openSettings(device)
  await device.getText("Fingerprint").click()
  await device.enterPin(REAL_PIN)
  await device.answerSystemPrompt("Match")
  await device.pressButton(/^Decoy PIN/)
  await captureWithText(device, "Set a decoy PIN", "settings/decoy-off")
  await device.pressButton("Set a decoy PIN")
  await device.enterPin(REAL_PIN)
  await captureWithText(device, "New decoy PIN", "settings/decoy-choose")
  await device.enterNewPin(DECOY_PIN)
  await captureWithText(device, "Keep it on", "settings/decoy-biometrics")
  await device.pressButton("Keep it on")
  await captureWithText(device, "Decoy PIN set", "settings/decoy-warning")
  await device.pressButton("Turn off fingerprint")
  await captureState(device, "settings/decoy-on")
  await device.pressButton("Remove decoy")
  await captureWithText(device, "Erase and remove", "settings/decoy-remove")
})

test("panic shake", async ({ device }) => {
  await openSettings(device)
  await device.pressButton(/^Panic shake/)
  await captureWithText(device, "Try it", "settings/shake")
  await device.pressButton("Try it")
  await device.getText("Shake your phone").waitFor()
  await device.runOnDevice(({ services }) => services.accelerometer.playFirmShake())
  await captureWithText(device, "That would do it", "settings/shake-detected")
  await device.getText("Shake to hide").click()
  await captureState(device, "settings/shake-off")
})

test("storage and emergency clear", async ({ device }) => {
  await device.completeOnboarding()
  await importAssets(device, 6)
  await device.pressButton("Back")
  await openBackupScreen(device)
  await connectDrive(device)
  await createFirstBackup(device)
  await device.pressButton("Back")
  await device.pressButton(/^Storage/)
  await captureWithText(device, "Photos", "settings/storage")
  await device.pressButton("Back")
  await device.pressButton("Emergency clear")
  await device.page.getByLabel("Your PIN").fill(WRONG_PIN)
  await device.page.getByLabel("Type DELETE to confirm").fill("DELETE")
  await captureState(device, "settings/clear")
  await device.pressButton("Erase everything")
  await captureWithText(device, /Wrong PIN/, "settings/clear-wrong-pin")
})
