import { captureState } from "./captureState"
import { type BrowserDevice, test } from "../browser/support/BrowserDevice"
import {
  confirmOriginalDeletion,
  createAlbum,
  getCell,
  importAssets,
  openGalleryGrid,
  pickAssets,
  pickFiles,
} from "../browser/support/vaultFlows"

async function captureWithText(device: BrowserDevice, text: string | RegExp, name: string) {
  await device.getText(text).last().waitFor()
  await captureState(device, `vault/${name}`)
}

test.beforeEach(({ device }) => device.completeOnboarding())

test("empty states", async ({ device }) => {
  await captureWithText(device, "Nothing hidden yet", "home-empty")
  await device.pressButton("New album")
  await device.pressButton("Create")
  await captureWithText(device, "Give the album a name.", "album-name-error")
  await device.page.getByLabel("Album name").fill("Alps trip")
  await device.pressButton("Create")
  await captureWithText(device, "This album is empty", "album-empty")
  await device.pressButton("Add")
  await captureWithText(device, "From gallery", "add-menu")
  await device.pressButton("Close")
  await device.pressButton("Back")
  await device.pressButton("Recently deleted")
  await captureWithText(device, "Nothing deleted", "trash-empty")
})

test("import", async ({ device }) => {
  await createAlbum(device, "Alps trip")
  await openGalleryGrid(device)
  for (const index of [1, 3, 7]) await device.page.getByRole("checkbox").nth(index).click()
  await captureWithText(device, "Hide 3 items", "gallery-grid")
  await device.pressButton("Select all")
  await device.runOnDevice(({ services }) => (services.fileSystem.writeDelayMs = 1500))
  await device.pressButton("Hide 18 items")
  await captureWithText(device, "2 of 18", "import-progress")
  await device.runOnDevice(({ services }) => (services.fileSystem.writeDelayMs = 0))
  await captureWithText(device, "Keep them", "consent")
  await device.pressButton("Keep them")
  await captureState(device, "vault/album-notice")
  await device.pressButton("Back")
  await captureWithText(device, "Albums", "home-notice")
  await device.pressButton(/^18 originals/)
  await captureWithText(device, "Keep and stop reminding me", "consent-from-notice")
  await confirmOriginalDeletion(device)
  await captureWithText(device, "18 originals deleted", "originals-deleted")
})

test("home", async ({ device }) => {
  const names = ["رحلة الصحراء 🏜️", "Keepsakes from the old house by the lake", "Alps trip", "Us"]
  for (const [index, name] of names.entries()) {
    await createAlbum(device, name)
    await importAssets(device, index + 1)
    await device.pressButton("Back")
  }
  await captureWithText(device, "4 items", "home")
})

test("album", async ({ device }) => {
  await createAlbum(device, "Keepsakes")
  await importAssets(device, ["IMG_2025.jpg"])
  await device.pressButton("Back")
  await createAlbum(device, "Alps trip")
  await importAssets(device, 17)
  await captureState(device, "vault/album")
  await device.pressButton("More options")
  await captureWithText(device, "Rename album", "album-menu")
  await device.pressButton("Choose cover")
  await captureWithText(device, "Tap a photo or video", "album-cover")
  await device.pressButton("Close")
  await device.longPress(getCell(device, "valley.mp4"))
  for (const index of [4, 8]) await device.page.getByRole("checkbox").nth(index).click()
  await captureWithText(device, "3 selected", "album-selecting")
  await device.pressButton("Unhide")
  await captureWithText(device, "Unhide 3 items?", "unhide-confirm")
  await device.pressButton("Cancel")
  await device.pressButton("Move")
  await captureWithText(device, "Keepsakes", "move")
})

test("trash", async ({ device }) => {
  await importAssets(device, 5)
  await device.pressButton("More options")
  await device.pressButton("Delete album")
  await captureWithText(device, "Delete “My photos”?", "album-delete")
  await device.pressButton("Delete album")
  await device.pressButton(/^Recently deleted/)
  await device.getText("Album deleted").waitFor({ state: "hidden" })
  await captureWithText(device, "30 days", "trash")
  await getCell(device, "IMG_2040.jpg").click()
  await device.pressButton("Delete now")
  await captureWithText(device, "Erase this item for good?", "trash-erase")
})

test("viewer", async ({ device }) => {
  await importAssets(device, 4)
  await getCell(device, "IMG_2040.jpg").click()
  await captureWithText(device, "2 of 4", "viewer-photo")
  await device.pressButton("Details")
  await captureWithText(device, "900 × 1200", "viewer-details")
  await device.runOnDevice(({ services }) => services.backButton.pressButton())
  await device.pressButton("Back")
  await getCell(device, "valley.mp4").click()
  await device.pressButton("Pause")
  await device.page.getByRole("slider").click()
  await captureState(device, "vault/viewer-video")
  await device.pressButton("Back")
  await device.runOnDevice(({ services }) => (services.fileSystem.writeDelayMs = 120_000))
  await getCell(device, "valley.mp4").click()
  await captureWithText(device, "0%", "viewer-decrypting")
  await device.pressButton("Back")
  await device.runOnDevice(({ services }) => (services.fileSystem.availableBytes = 0))
  await getCell(device, "valley.mp4").click()
  await captureWithText(device, "Not enough free space", "viewer-no-space")
})

test("bad input", async ({ device }) => {
  await pickFiles(device, [
    { name: "scan.heic", mimeType: "image/heic", buffer: Buffer.from("undecodable") },
    { name: "empty.jpg", mimeType: "image/jpeg", buffer: Buffer.alloc(0) },
    { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("text") },
  ])
  await captureWithText(device, "2 items weren’t hidden", "import-failures")
  await device.pressButton("Continue")
  await getCell(device, "scan.heic").click()
  await captureWithText(device, "Can’t show this photo", "viewer-unsupported")
  await device.pressButton("Back")
  await device.runOnDevice(({ services: { gallery } }) => {
    gallery.isDeletionIgnored = true
    gallery.livePhotoIds.add(gallery.getAssets()[1].id)
  })
  await pickAssets(device, 2)
  await captureWithText(device, /Live Photo/, "consent-live-photo")
  await confirmOriginalDeletion(device)
  await captureWithText(device, /^Your phone didn’t delete it/, "originals-remain")
  await device.pressButton("Continue")
  await device.runOnDevice(({ services }) => (services.fileSystem.availableBytes = 0))
  await pickAssets(device, 3)
  await captureWithText(device, "Not enough free space", "import-no-space")
})

test("permissions", async ({ device }) => {
  await device.runOnDevice(({ system }) => void system.deniedPermissions.add("gallery"))
  await openGalleryGrid(device)
  await captureWithText(device, "Allow access to your photos", "access-denied")
  await device.pressButton("Not now")
  await device.runOnDevice(({ system, services }) => {
    system.deniedPermissions.clear()
    services.gallery.isAccessLimited = true
  })
  await openGalleryGrid(device)
  await captureWithText(device, "Choose more", "access-limited")
  await device.runOnDevice(({ services: { gallery } }) =>
    gallery.removeAssets(gallery.getAssets().map(({ id }) => id)),
  )
  await captureWithText(device, "No photos or videos", "gallery-empty")
})
