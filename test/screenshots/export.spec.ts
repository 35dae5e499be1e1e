import { REAL_PIN } from "@dev/testPins"

import { captureState } from "./captureState"
import { type BrowserDevice, test } from "../browser/support/BrowserDevice"
import { hideContact } from "../browser/support/contactFlows"
import { importAssets } from "../browser/support/vaultFlows"

async function captureText(device: BrowserDevice, name: string, text: string): Promise<void> {
  await device.getText(text).waitFor()
  await captureState(device, `export/${name}`)
}

async function openExport(device: BrowserDevice): Promise<void> {
  await device.selectTab("Settings")
  await device.pressButton("Export")
}

async function addContent(device: BrowserDevice): Promise<void> {
  await device.pressButton(/^Contacts, /)
  await hideContact(device, "Amélie Laurent")
  await device.pressButton("Back")
  await device.pressButton("Back")
  await importAssets(device, 4)
  await device.pressButton("Back")
}

async function startExport(device: BrowserDevice): Promise<void> {
  await device.pressButton(/^Export about/)
  await device.enterPin(REAL_PIN)
}

test.beforeEach(({ device }) => device.completeOnboarding())

test("empty vault", async ({ device }) => {
  await openExport(device)
  await captureText(device, "empty", "Nothing to export yet")
})

test("successful export", async ({ device }) => {
  await addContent(device)
  await openExport(device)
  await captureText(device, "selection", "The zip is not encrypted")
  await device.pressButton(/^Export about/)
  await captureText(device, "pin", "Enter your PIN")
  await device.enterPin(REAL_PIN)
  await captureText(device, "ready", "Your zip is ready")
  await device.pressButton("Save or share")
  await device.answerSystemPrompt("Send")
  await captureText(device, "shared", "Check that it arrived")
})

test("damaged file, then no space", async ({ device }) => {
  await addContent(device)
  await openExport(device)
  await device.runOnDevice(({ services: { fileSystem } }) => {
    const { getFileSize } = fileSystem
    fileSystem.getFileSize = async () => {
      fileSystem.getFileSize = getFileSize
      return null
    }
  })
  await startExport(device)
  await captureText(device, "damaged", "1 file was left out")
  await device.pressButton("Back")
  await captureText(device, "leave", "Leave without saving the zip?")
  await device.pressButton("Leave")
  await device.runOnDevice(({ services }) => (services.fileSystem.availableBytes = 0))
  await device.pressButton("Export")
  await startExport(device)
  await captureText(device, "no-space", "Not enough space")
})

test("running", async ({ device }) => {
  await addContent(device)
  await openExport(device)
  await device.runOnDevice(({ services: { fileSystem } }) => {
    const getFileSize = fileSystem.getFileSize.bind(fileSystem)
    let callCount = 0
    fileSystem.getFileSize = (uri) => (++callCount > 2 ? new Promise(() => {}) : getFileSize(uri))
  })
  await startExport(device)
  await captureText(device, "running", "Making your zip…")
})
