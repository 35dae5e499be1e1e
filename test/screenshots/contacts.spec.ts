import { expect } from "@playwright/test"

import { captureState } from "./captureState"
import { type BrowserDevice, test } from "../browser/support/BrowserDevice"
import { hideContact, pickContact } from "../browser/support/contactFlows"

async function captureText(
  device: BrowserDevice,
  name: string,
  text: string | RegExp,
): Promise<void> {
  await device.getText(text).last().scrollIntoViewIfNeeded()
  await captureState(device, `contacts/${name}`)
}

async function waitForToastToClose(device: BrowserDevice): Promise<void> {
  await expect(device.getText("Deleted from your phone’s contacts")).toBeHidden()
}

test.beforeEach(async ({ device }) => {
  await device.completeOnboarding()
  await device.pressButton(/^Contacts, /)
})

test("hiding", async ({ device }) => {
  await captureText(device, "empty", "No private contacts yet")
  await device.runOnDevice(({ system }) => void system.deniedPermissions.add("contacts"))
  await device.pressButton("Add a contact")
  await captureText(device, "permission-denied", "Allow access to your contacts")
  await device.pressButton("Not now")
  await device.runOnDevice(({ system }) => system.deniedPermissions.clear())
  await pickContact(device, "Arjun Mehta")
  await captureText(device, "deletion-offer", "Keep on phone")
  await device.pressButton("Keep on phone")
  await captureText(device, "still-on-phone", "Arjun Mehta")
})

test("list", async ({ device }) => {
  for (const name of [
    "Amélie Laurent",
    "Arjun Mehta",
    "Hana Okafor",
    "Mateo Núñez",
    "Søren Dahl",
  ]) {
    await hideContact(device, name)
    await device.pressButton("Back")
  }
  await pickContact(device, "Marlow & Finch Legal")
  await device.pressButton("Keep on phone")
  await device.pressButton("Back")
  await waitForToastToClose(device)
  await captureText(device, "list", "6 hidden")
  await device.page.getByLabel("Search contacts").fill("nunez")
  await captureText(device, "search", "Mateo Núñez")
  await device.page.getByLabel("Search contacts").fill("zed")
  await captureText(device, "no-matches", "No matches")
})

test("details", async ({ device }) => {
  await hideContact(device, "Amélie Laurent")
  await waitForToastToClose(device)
  await captureText(device, "details", "Amélie Laurent")
  await device.pressButton("Call")
  await captureText(device, "choose-number", "Call")
  await device.pressButton(/^\+1 \(202\) 555-0178/)
  await device.pressButton("Delete contact")
  await captureText(device, "delete", "Delete Amélie Laurent?")
  await device.pressButton("Cancel")
  await device.runOnDevice(({ services }) => services.addressBook.unsupportedFields.push("note"))
  await device.pressButton("Restore to phone")
  await captureText(device, "restore", "Restore Amélie Laurent?")
  await device.pressButton("Restore")
  await captureText(device, "partial-restore", "Restored, but not all of it")
})

test("editing", async ({ device }) => {
  await hideContact(device, "Amélie Laurent")
  await waitForToastToClose(device)
  await device.pressButton("Edit")
  await captureText(device, "edit", "Edit contact")
  await device.page.getByLabel("Day", { exact: true }).fill("39")
  await device.pressButton("Save")
  await captureText(device, "edit-invalid", /^Enter a real day/)
  await device.pressButton("Close")
  await captureText(device, "edit-discard", "Discard your changes?")
})

test("long name and interrupted note", async ({ device }) => {
  await hideContact(device, "Amélie Laurent")
  await device.pressButton("Edit")
  await device.page.getByLabel("Last name").fill("Laurent-Featherstonehaugh de la Cruz نور 🌙")
  await device.pressButton("Save")
  await device.pressButton(/^Note/)
  await device.page.getByRole("textbox", { name: "Note" }).fill("Back from Lisbon on the 14th.")
  await captureText(device, "edit-note", "Edit note")
  await device.runOnDevice(({ services }) => {
    services.appLifecycle.setState("background")
    services.appLifecycle.setState("active")
  })
  await device.unlockVault()
  await device.pressButton(/^Contacts, /)
  await device.pressButton(/^Amélie/)
  await captureText(device, "unsaved-draft", "You have unsaved changes")
})
