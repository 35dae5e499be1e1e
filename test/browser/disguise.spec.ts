import { expect } from "@playwright/test"

import { REAL_PIN } from "@dev/testPins"

import { test } from "./support/BrowserDevice"
import {
  dragPointer,
  getCanvas,
  installWithDisguise,
  pressCalculatorKeys,
  writeNote,
} from "./support/disguiseFlows"

test("the PIN opens the vault through the calculator after a relaunch", async ({ device }) => {
  await installWithDisguise(device, "Calculator")
  await device.page.reload()

  await pressCalculatorKeys(device, `${REAL_PIN}=`)

  await expect(device.getButton("Lock")).toBeVisible()
})

test("a drawn sketch is still there after a relaunch", async ({ device }) => {
  await installWithDisguise(device, "Sketch pad")
  await dragPointer(getCanvas(device), [
    [0.2, 0.6],
    [0.5, 0.2],
    [0.8, 0.6],
  ])

  await device.page.reload()

  await expect(getCanvas(device).locator("path")).toHaveAttribute("d", /^M78\.0 .+Q.+L312\.0 /)
})

test("a swipe deletes a note", async ({ device }) => {
  await installWithDisguise(device, "Notes")
  await writeNote(device, "Groceries", "Lemons")

  await dragPointer(device.getButton(/^Groceries/), [
    [0.9, 0.5],
    [0.7, 0.5],
    [0.1, 0.5],
  ])

  await expect(device.getText("No notes yet")).toBeVisible()
})
