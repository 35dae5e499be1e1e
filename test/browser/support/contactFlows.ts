import { expect } from "@playwright/test"

import type { BrowserDevice } from "./BrowserDevice"

/** Starts on the contact list, and ends at the offer to delete the system entry. */
export async function pickContact(device: BrowserDevice, name: string): Promise<void> {
  await device.pressButton("Add a contact")
  await device.answerSystemPrompt(name)
  await expect(device.getButton("Delete from phone")).toBeVisible()
}

/** Starts on the contact list, and ends on the contact's details. */
export async function hideContact(device: BrowserDevice, name: string): Promise<void> {
  await pickContact(device, name)
  await device.pressButton("Delete from phone")
  await expect(device.getText("Finish hiding")).toBeHidden()
}
