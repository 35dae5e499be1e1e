import { expect, type Locator } from "@playwright/test"

import type { BrowserDevice } from "./BrowserDevice"

const INVITE_CODE_PATTERN = /^[0-9A-Z]{5}-[0-9A-Z]{5}$/

export interface BrowserChatPair {
  /** The inviter. */
  mira: BrowserDevice
  jonas: BrowserDevice
}

/** Onboards and pairs two phones, and leaves each in its empty conversation with the other. */
export async function openChatPair(
  openDevice: (name: string) => Promise<BrowserDevice>,
): Promise<BrowserChatPair> {
  const [mira, jonas] = [await openDevice("Mira"), await openDevice("Jonas")]
  await Promise.all([mira.completeOnboarding(), jonas.completeOnboarding()])
  await enterCode(jonas, await createInviteCode(mira, "Mira"), "Jonas")
  await expect(getComposer(mira)).toBeVisible()
  await expect(getComposer(jonas)).toBeVisible()
  return { mira, jonas }
}

/** Starts at any tab, and leaves the new code on screen. */
async function createInviteCode(device: BrowserDevice, ownName: string): Promise<string> {
  await device.selectTab("Chats")
  await device.pressButton("Invite")
  await device.page.getByLabel("Your name (optional)").fill(ownName)
  await device.pressButton("Create code")
  await expect(device.getButton("Share")).toBeVisible()
  return device.getText(INVITE_CODE_PATTERN).first().innerText()
}

/** Starts at any tab. */
async function enterCode(device: BrowserDevice, code: string, ownName: string) {
  await device.selectTab("Chats")
  await device.pressButton("Enter code")
  await device.page.getByLabel("Invite code").fill(code)
  await device.page.getByLabel("Your name (optional)").fill(ownName)
  await device.pressButton("Connect")
}

export function getComposer({ page }: BrowserDevice): Locator {
  return page.getByRole("textbox", { name: "Message", exact: true })
}

/** Finds a message by part of its spoken label, such as `You: Hello, 9:40, Read`. */
export function getMessage({ page }: BrowserDevice, label: string | RegExp): Locator {
  return page.getByRole("group", { name: label })
}

export async function sendText(device: BrowserDevice, text: string): Promise<void> {
  await getComposer(device).fill(text)
  await device.pressButton("Send")
  await expect(getMessage(device, `You: ${text},`)).toBeVisible()
}

/** Long-presses a message, and presses a button of its menu. */
export async function chooseMessageAction(device: BrowserDevice, label: string, action: string) {
  await device.longPress(getMessage(device, label))
  await device.pressButton(action)
}

export async function setOnline({ page }: BrowserDevice, isOnline: boolean): Promise<void> {
  await page.evaluate((value) => window.previewDevice?.services.network.setOnline(value), isOnline)
}
