import { expect, type Locator } from "@playwright/test"

import {
  holdRecordButton,
  LANDSCAPE_PHOTO,
  SAMPLE_VIDEO,
  sendFromGallery,
  sendSampleGif,
  sendVoiceNote,
} from "./support/attachmentFlows"
import { type BrowserDevice, test } from "./support/BrowserDevice"
import { getMessage, openChatPair } from "./support/chatFlows"

const SAMPLE_PHOTO_WIDTH = 1200

function getViewerPhoto({ page }: BrowserDevice): Locator {
  return page.getByRole("dialog").getByRole("img", { name: "Photo" })
}

function getVideoPositionSec({ page }: BrowserDevice): Promise<number> {
  return page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime)
}

/** Sends the press and the first move together, since a pause between them is a long press. */
async function dragRight(locator: Locator): Promise<void> {
  const { mouse } = locator.page()
  await locator.hover({ position: { x: 10, y: 20 } })
  const { x = 0, y = 0 } = (await locator.boundingBox()) ?? {}
  await Promise.all([mouse.down(), mouse.move(x + 18, y + 20), mouse.move(x + 22, y + 20)])
  await mouse.move(x + 150, y + 20, { steps: 6 })
  await mouse.up()
}

test("every media type reaches the other phone", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)

  await test.step("a photo opens at full size", async () => {
    await sendFromGallery(mira, LANDSCAPE_PHOTO)
    await jonas.pressButton("Open photo")
    await expect(getViewerPhoto(jonas)).toHaveJSProperty("naturalWidth", SAMPLE_PHOTO_WIDTH)
    await jonas.pressButton("Back")
  })

  await test.step("a video plays", async () => {
    await sendFromGallery(mira, SAMPLE_VIDEO)
    await jonas.pressButton("Play video")
    await expect.poll(() => getVideoPositionSec(jonas)).toBeGreaterThan(0.5)
    await jonas.pressButton("Back")
  })

  await test.step("a GIF is still a GIF in its bubble", async () => {
    await sendSampleGif(mira)
    await expect(jonas.getButton("Open GIF").locator('img[src^="data:image/gif"]')).toBeVisible()
  })

  await test.step("a voice note plays", async () => {
    await sendVoiceNote(mira, 7)
    await jonas.pressButton("Play voice note")
    await expect(jonas.getButton("Pause voice note")).toBeVisible()
  })
})

test("a view-once photo is shown once", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await sendFromGallery(mira, LANDSCAPE_PHOTO, { isViewOnce: true })

  await jonas.pressButton(/^Tap to view/)
  await expect(getViewerPhoto(jonas)).toHaveJSProperty("naturalWidth", SAMPLE_PHOTO_WIDTH)
  await jonas.pressButton("Close")

  await expect(jonas.getText("Opened")).toBeVisible()
})

test("sliding left discards a held recording", async ({ openDevice }) => {
  const { mira } = await openChatPair(openDevice)
  const { x, y } = await holdRecordButton(mira)

  await mira.page.mouse.move(x - 160, y, { steps: 8 })
  await mira.page.mouse.up()

  await expect(mira.page.getByRole("timer")).toHaveCount(0)
  await expect(getMessage(mira, "You:")).toHaveCount(0)
})

test("dragging over a waveform seeks instead of replying", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await sendVoiceNote(mira, 4)
  const waveform = jonas.page.getByRole("slider", { disabled: false })

  await dragRight(waveform)

  await expect(waveform).not.toHaveAttribute("aria-valuenow", "0")
  await expect(jonas.getText(/^Replying to/)).toHaveCount(0)
})

test("a long press on a waveform opens the message menu", async ({ openDevice }) => {
  const { mira, jonas } = await openChatPair(openDevice)
  await sendVoiceNote(mira)

  await jonas.longPress(jonas.page.getByRole("slider", { disabled: false }))

  await expect(jonas.getButton("Reply")).toBeVisible()
})
