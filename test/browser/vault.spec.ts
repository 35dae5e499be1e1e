import { expect, type Locator } from "@playwright/test"
import fs from "node:fs"
import path from "node:path"

import { type BrowserDevice, test } from "./support/BrowserDevice"
import { getCell, importAssets, openGalleryGrid, pickFiles } from "./support/vaultFlows"

const CENTER = { x: 195, y: 422 }
const DRAG_STEP_COUNT = 20
const DRAG_DURATION_SEC = 0.3

/** Opens the first of two photos, and returns its picture. */
async function openPhoto(device: BrowserDevice): Promise<Locator> {
  await importAssets(device, ["IMG_2040.jpg", "IMG_2039.jpg"])
  await getCell(device, "IMG_2040.jpg").click()
  const photo = device.page.getByRole("img", { name: "IMG_2040.jpg" })
  await expect(photo).toHaveJSProperty("naturalWidth", 900)
  return photo
}

async function getWidth(locator: Locator) {
  return (await locator.boundingBox())?.width
}

/** Moves each finger by its offset. Explicit timestamps keep the velocity the same under load. */
async function dragFingers(
  { page }: BrowserDevice,
  ...fingers: { x: number; y: number; deltaX?: number; deltaY?: number }[]
) {
  const devTools = await page.context().newCDPSession(page)
  const startSec = Date.now() / 1000
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT
    await devTools.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      timestamp: startSec + fraction * DRAG_DURATION_SEC,
      touchPoints: fingers.map(({ x, y, deltaX = 0, deltaY = 0 }, id) => ({
        id,
        x: x + deltaX * fraction ** 2,
        y: y + deltaY * fraction ** 2,
      })),
    })
  }
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
}

test.beforeEach(({ device }) => device.completeOnboarding())

test("a file comes back byte for byte after a relaunch", async ({ device }) => {
  const buffer = fs.readFileSync(path.join(__dirname, "../../dev/samples/sunrise.gif"))
  await pickFiles(device, [{ name: "Dawn 山.gif", mimeType: "image/gif", buffer }])
  await getCell(device, "Dawn 山.gif").waitFor()
  await device.page.reload()
  await device.unlockVault()
  await device.pressButton("My photos, 1 item")
  await getCell(device, "Dawn 山.gif").click()
  await expect(device.page.getByRole("img", { name: "Dawn 山.gif" })).not.toHaveJSProperty(
    "naturalWidth",
    0,
  )

  await device.pressButton("Unhide")
  await device.page.getByRole("dialog").getByRole("button", { name: "Unhide" }).click()
  await device.getText("1 item is back in your gallery").waitFor()

  const galleryBytes = await device.runOnDevice(async ({ services: { gallery } }) => [
    ...(await gallery.readAssetBytes(gallery.getAssets()[0].id)),
  ])
  expect(Buffer.from(galleryBytes).equals(buffer)).toBe(true)
})

test("a sideways swipe shows the next item", async ({ device }) => {
  await openPhoto(device)

  await dragFingers(device, { ...CENTER, x: 370, deltaX: -350 })

  await expect(device.getText("2 of 2")).toBeVisible()
})

for (const reducedMotion of ["no-preference", "reduce"] as const) {
  test.describe(`with reducedMotion=${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } })

    test("a swipe down closes the viewer", async ({ device }) => {
      await openPhoto(device)

      await dragFingers(device, { ...CENTER, deltaY: 300 })

      await expect(device.getText("1 of 2")).toBeHidden()
      await expect(getCell(device, "IMG_2040.jpg")).toBeVisible()
    })
  })
}

test("a double tap zooms in", async ({ device }) => {
  const photo = await openPhoto(device)

  await device.page.mouse.dblclick(CENTER.x, CENTER.y)

  await expect.poll(() => getWidth(photo)).toBeGreaterThan(1000)
})

test("a pinch zooms in", async ({ device }) => {
  const photo = await openPhoto(device)

  await dragFingers(device, { ...CENTER, x: 165, deltaX: -120 }, { ...CENTER, x: 225, deltaX: 120 })

  await expect.poll(() => getWidth(photo)).toBeGreaterThan(600)
})

test("a video plays", async ({ device }) => {
  await importAssets(device, ["valley.mp4"])

  await getCell(device, "valley.mp4").click()

  await expect(device.page.getByRole("slider")).toHaveAttribute("aria-valuenow", /[2-6]/)
})

test("the scrubber seeks", async ({ device }) => {
  await importAssets(device, ["valley.mp4"])
  await getCell(device, "valley.mp4").click()
  await device.getButton("Play").waitFor()

  await device.page.getByRole("slider").click()

  const video = device.page.locator("video")
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeCloseTo(3, 0)
})

test("a drag across the grid selects a range", async ({ device }) => {
  await openGalleryGrid(device)
  await device.page.getByRole("radio", { name: "Camera" }).hover()

  await dragFingers(device, { x: 60, y: 200, deltaX: 270, deltaY: 100 })

  await expect(device.getButton("Hide 6 items")).toBeVisible()
})
