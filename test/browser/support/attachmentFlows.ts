import { expect, type Locator } from "@playwright/test"

import type { BrowserDevice } from "./BrowserDevice"

export const LANDSCAPE_PHOTO = "IMG_2039.jpg"
export const PORTRAIT_PHOTO = "IMG_2037.jpg"
export const SAMPLE_VIDEO = "valley.mp4"
export const SAMPLE_GIF = "sunrise.gif"

interface PreviewOptions {
  caption?: string
  isViewOnce?: boolean
}

function getSendPreview({ page }: BrowserDevice): Locator {
  return page.getByRole("dialog", { name: /^Send to/, includeHidden: true })
}

/** Starts in a conversation, and ends in the send preview. */
export async function pickFromGallery(
  device: BrowserDevice,
  ...fileNames: string[]
): Promise<void> {
  await device.pressButton("Attach")
  await device.pressButton(/^Photo or video/)
  await device.answerSystemPrompt(...fileNames, "Done")
  await expect(getSendPreview(device)).toBeVisible()
}

export async function openGifPicker(device: BrowserDevice): Promise<void> {
  await device.pressButton("Attach")
  await device.pressButton(/^GIF/)
}

export async function fillSendPreview(
  { page }: BrowserDevice,
  { caption, isViewOnce }: PreviewOptions,
): Promise<void> {
  if (caption) await page.getByLabel("Caption").fill(caption)
  if (isViewOnce) await page.getByRole("switch", { name: "View once" }).click()
}

export async function submitSendPreview(device: BrowserDevice): Promise<void> {
  await expect(getSendPreview(device)).toBeVisible()
  await device.pressButton("Send")
  await expect(getSendPreview(device)).toHaveCount(0)
}

export async function sendFromGallery(
  device: BrowserDevice,
  fileName: string,
  options: PreviewOptions = {},
): Promise<void> {
  await pickFromGallery(device, fileName)
  await fillSendPreview(device, options)
  await submitSendPreview(device)
}

export async function sendSampleGif(device: BrowserDevice): Promise<void> {
  await openGifPicker(device)
  await device.pressButton(SAMPLE_GIF)
  await submitSendPreview(device)
}

/** Leaves the pointer down once `durationSec` seconds are recorded, and returns its position. */
export async function holdRecordButton(device: BrowserDevice, durationSec = 2) {
  const button = device.getButton("Record voice note")
  await button.hover()
  const { x = 0, y = 0, width = 0, height = 0 } = (await button.boundingBox()) ?? {}
  await device.page.mouse.down()
  await waitForRecordedTime(device, durationSec)
  return { x: x + width / 2, y: y + height / 2 }
}

/** `durationSec` is from 1 to 9. */
export async function waitForRecordedTime(
  { page }: BrowserDevice,
  durationSec: number,
): Promise<void> {
  await expect(page.getByRole("timer")).not.toHaveText(new RegExp(`^0:0[0-${durationSec - 1}]$`))
}

export async function sendVoiceNote(device: BrowserDevice, durationSec?: number): Promise<void> {
  await holdRecordButton(device, durationSec)
  await device.page.mouse.up()
  await expect(device.page.getByRole("timer")).toHaveCount(0)
}
