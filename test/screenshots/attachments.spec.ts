import { expect } from "@playwright/test"

import { captureState } from "./captureState"
import {
  fillSendPreview,
  holdRecordButton,
  LANDSCAPE_PHOTO,
  openGifPicker,
  pickFromGallery,
  PORTRAIT_PHOTO,
  SAMPLE_GIF,
  SAMPLE_VIDEO,
  sendFromGallery,
  sendVoiceNote,
  submitSendPreview,
  waitForRecordedTime,
} from "../browser/support/attachmentFlows"
import { type BrowserDevice, test } from "../browser/support/BrowserDevice"
import { openChatPair } from "../browser/support/chatFlows"

const MEDIA_URL_PATTERN = "**/media/*"

/** Sends a photo, a view-once photo and a voice note. */
async function sendEachBubbleType(device: BrowserDevice): Promise<void> {
  await sendFromGallery(device, LANDSCAPE_PHOTO)
  await sendFromGallery(device, PORTRAIT_PHOTO, { isViewOnce: true })
  await sendVoiceNote(device)
}

test("photos and videos", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await mira.pressButton("Attach")
  await captureState(mira, "attachments/menu")
  await mira.pressButton(/^Photo or video/)
  await mira.answerSystemPrompt(SAMPLE_VIDEO, LANDSCAPE_PHOTO, "Done")
  await expect(mira.getText("1 of 2")).toBeVisible()
  await captureState(mira, "attachments/preview-video")

  await mira.page.getByRole("tab", { name: "Photo 2 of 2" }).click()
  await fillSendPreview(mira, { caption: "Made it to the top" })
  await mira.runOnDevice(({ services }) => (services.videoCompressor.isStalled = true))
  await mira.pressButton("Send")
  await captureState(mira, "attachments/compressing")
  await mira.pressButton("Cancel")
  await mira.runOnDevice(({ services }) => (services.videoCompressor.isStalled = false))
  await submitSendPreview(mira)
  await expect(jonas.getButton("Open photo")).toBeVisible()
  await captureState(jonas, "attachments/media-received")

  await jonas.pressButton("Open photo")
  await captureState(jonas, "attachments/viewer")
  await jonas.pressButton("Save to album")
  await captureState(jonas, "attachments/save-to-album")
})

test("view once", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await pickFromGallery(mira, PORTRAIT_PHOTO)
  await fillSendPreview(mira, { caption: "Just for you", isViewOnce: true })
  await captureState(mira, "attachments/view-once-preview")
  await submitSendPreview(mira)

  await jonas.pressButton(/^Tap to view/)
  await expect(jonas.getText("Just for you")).toBeVisible()
  await captureState(jonas, "attachments/view-once-viewer")
  await jonas.pressButton("Close")

  await sendFromGallery(jonas, LANDSCAPE_PHOTO, { isViewOnce: true })
  await sendFromGallery(mira, SAMPLE_VIDEO, { isViewOnce: true })
  await expect(jonas.getButton(/^Tap to view/)).toBeVisible()
  await captureState(jonas, "attachments/view-once-bubbles")
  await jonas.pressButton(/^Tap to view/)
  await captureState(jonas, "attachments/view-once-video")
})

test("GIFs", async ({ openDevice }) => {
  const { mira } = await openChatPair(openDevice)
  await openGifPicker(mira)
  await expect(mira.getButton(SAMPLE_GIF)).toBeVisible()
  await captureState(mira, "attachments/gif-picker")
  await mira.pressButton(SAMPLE_GIF)
  await submitSendPreview(mira)
  await captureState(mira, "attachments/gif-sent")

  await mira.runOnDevice(({ services }) => services.gallery.index.updateValue({ assets: [] }))
  await openGifPicker(mira)
  await captureState(mira, "attachments/gif-empty")
  await mira.pressButton("Close")
  await mira.runOnDevice(({ system }) => void system.deniedPermissions.add("gallery"))
  await openGifPicker(mira)
  await captureState(mira, "attachments/gif-denied")
})

test("voice notes", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await holdRecordButton(mira, 4)
  await captureState(mira, "attachments/voice-held")
  await mira.page.mouse.up()

  await jonas.pressButton("Record voice note")
  await waitForRecordedTime(jonas, 4)
  await captureState(jonas, "attachments/voice-hands-free")
  await jonas.pressButton("Send voice note")
  await expect(jonas.getButton("Play voice note")).toHaveCount(2)
  await jonas.page.getByRole("slider").first().click()
  await captureState(jonas, "attachments/voice-bubbles")

  await jonas.runOnDevice(({ system }) => void system.deniedPermissions.add("microphone"))
  await jonas.pressButton("Record voice note")
  await captureState(jonas, "attachments/voice-denied")
})

test("stopped recordings", async ({ openDevice }) => {
  const { mira } = await openChatPair(openDevice)
  await mira.pressButton("Record voice note")
  await waitForRecordedTime(mira, 2)
  await mira.pressButton("Contact details")
  await mira.pressButton("Back")
  await captureState(mira, "attachments/voice-stopped")
  await mira.pressButton("Discard voice note")

  await mira.pressButton("Record voice note")
  await waitForRecordedTime(mira, 1)
  await mira.runOnDevice(({ services }) => {
    services.clock.getElapsedRealtimeMs = () => Date.now() + 5 * 60_000
  })
  await expect(mira.getText("Time limit")).toBeVisible()
  await captureState(mira, "attachments/voice-limit")
  await mira.pressButton("Back")
  await captureState(mira, "attachments/voice-leave")
})

test("transfers", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await mira.runOnDevice(({ services }) => {
    const { network } = services
    const uploadFile = network.uploadFile.bind(network)
    const reconnection = new Promise((resolve) => network.subscribe(resolve))
    network.uploadFile = (upload) => {
      upload.onProgress(20_000)
      return reconnection.then(() => uploadFile(upload))
    }
  })
  await jonas.runOnDevice(({ services }) => (services.fileSystem.availableBytes = 50_000_000))
  await sendEachBubbleType(mira)
  await captureState(mira, "attachments/transfer-uploading")

  await mira.runOnDevice(({ services }) => services.network.setOnline(true))
  await expect(jonas.getText("Not enough space")).toHaveCount(3)
  await captureState(jonas, "attachments/transfer-no-space")
})

test("paused downloads", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await jonas.page.route(MEDIA_URL_PATTERN, (route) => route.abort())
  await sendEachBubbleType(mira)
  await expect(jonas.getButton("Pause download")).toHaveCount(2)

  await jonas.getButton("Pause download").first().click()
  await jonas.pressButton("Pause download")
  await jonas.pressButton(/^View once/)
  await expect(jonas.getText(/^Paused/)).toHaveCount(3)
  await captureState(jonas, "attachments/transfer-paused")
})

test("failed transfers", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await jonas.page.route(MEDIA_URL_PATTERN, (route) =>
    route.fulfill({ status: 400, json: { code: "invalidRequest", message: "", retryable: false } }),
  )
  await sendEachBubbleType(mira)
  await expect(jonas.getText("Download failed")).toHaveCount(3)
  await captureState(jonas, "attachments/transfer-download-failed")

  await sendEachBubbleType(jonas)
  await expect(jonas.getText("Not sent")).toHaveCount(3)
  await captureState(jonas, "attachments/transfer-upload-failed")
})
