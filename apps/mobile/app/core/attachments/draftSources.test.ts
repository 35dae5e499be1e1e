import { GIF_FILE, PHOTO_FILE } from "@test/support/attachments/draftFixtures"
import { createVaultFixture } from "@test/support/TestDevice"

import { listGalleryGifs, pickGallerySources } from "./draftSources"

/** Creates a gallery of `assetCount` photos, except for GIFs at `gifIndexes`. */
async function createGalleryFixture(assetCount: number, gifIndexes: number[]) {
  const { vault, services } = await createVaultFixture()
  const photo = await services.gallery.addAsset(PHOTO_FILE)
  const assets = Array.from({ length: assetCount }, (_, index) => ({
    ...photo,
    id: String(index),
    fileName: gifIndexes.includes(index) ? "IMG_0001.GIF" : "IMG_0001.HEIC",
  }))
  services.gallery.index.updateValue({ assets })
  return vault
}

describe("listGalleryGifs", () => {
  it("scans past pages that hold no GIF", async () => {
    const vault = await createGalleryFixture(1800, [1200, 1700])

    expect(await listGalleryGifs(vault, 0)).toMatchObject({
      assets: [{ id: "1200" }],
      nextOffset: 1500,
    })
  })

  it("ends with an empty page in a gallery with no GIF", async () => {
    const vault = await createGalleryFixture(1000, [])

    expect(await listGalleryGifs(vault, 0)).toEqual({ assets: [], nextOffset: null })
  })
})

describe("pickGallerySources", () => {
  it("keeps the vault open while the picker covers the app", async () => {
    const { vault } = await createVaultFixture()

    await pickGallerySources(vault)

    expect(vault.signal.aborted).toBe(false)
  })

  it("needs no gallery permission", async () => {
    const { vault, services } = await createVaultFixture()
    await services.gallery.addAsset(GIF_FILE)
    services.system.deniedPermissions.add("gallery")

    expect(await pickGallerySources(vault)).toHaveLength(1)
  })
})
