import { corruptFile } from "@test/support/storedContent"
import { createVaultFixture } from "@test/support/TestDevice"
import {
  addAlbumWithItems,
  createAlbumFixture,
  importNewAssets,
  listAlbumItems,
  listEncryptedFiles,
  listTemporaryFiles,
} from "@test/support/vault/mediaFixtures"

import { exportToGallery } from "./exportToGallery"
import { getTypedFileName } from "./mediaTypes"
import { CHUNK_BYTES } from "../crypto/encryptedStream"

async function createItemFixture() {
  const fixture = await createVaultFixture()
  const bytes = fixture.services.sodium.randombytes_buf(CHUNK_BYTES + 7)
  const album = await addAlbumWithItems(fixture, "Trip", [{ fileName: "Café #1 100%.heic", bytes }])
  return { ...fixture, ...album, bytes, gallery: fixture.services.gallery }
}

describe("exportToGallery", () => {
  it("returns the same file to the gallery", async () => {
    const { vault, gallery, itemIds, bytes } = await createItemFixture()

    await exportToGallery(vault, itemIds)

    const [asset] = gallery.getAssets()
    expect(asset.fileName).toBe("Café #1 100%.heic")
    expect(Buffer.compare(await gallery.readAssetBytes(asset.id), bytes)).toBe(0)
  })

  it("leaves nothing of the item in the app", async () => {
    const { vault, services, albumId, itemIds } = await createItemFixture()

    await exportToGallery(vault, itemIds)

    expect(await listAlbumItems(vault, albumId)).toEqual([])
    expect([...listEncryptedFiles(vault), ...listTemporaryFiles(services)]).toEqual([])
  })

  it("keeps the item when the gallery does not list the new asset", async () => {
    const { vault, gallery, albumId, itemIds } = await createItemFixture()
    jest.spyOn(gallery, "createAsset").mockResolvedValue("unlisted")

    expect(await exportToGallery(vault, itemIds)).toMatchObject({
      results: [{ status: "rejected" }],
    })
    expect(await listAlbumItems(vault, albumId)).toHaveLength(1)
  })

  it("keeps the item when there is too little space", async () => {
    const { vault, services, albumId, itemIds } = await createItemFixture()
    services.fileSystem.availableBytes = 0

    expect(await exportToGallery(vault, itemIds)).toMatchObject({
      results: [{ status: "noSpace" }],
    })
    expect(await listAlbumItems(vault, albumId)).toHaveLength(1)
  })

  it("reports denied access", async () => {
    const { vault, services, itemIds } = await createItemFixture()
    services.system.deniedPermissions.add("gallery")

    expect(await exportToGallery(vault, itemIds)).toEqual({ status: "accessDenied" })
  })

  it("continues past a damaged item", async () => {
    const fixture = await createVaultFixture()
    const { items, itemIds } = await addAlbumWithItems(fixture, "Trip", 2)
    corruptFile(fixture.vault.files.getFileUri(items[0].fileId))

    const result = await exportToGallery(fixture.vault, itemIds)

    expect(result).toMatchObject({ results: [{ status: "damaged" }, { status: "exported" }] })
    expect(fixture.services.gallery.getAssets()).toHaveLength(1)
  })

  it("adds no second copy beside an unchanged original", async () => {
    const fixture = await createAlbumFixture()
    const { assets, itemIds } = await importNewAssets(fixture, fixture.albumId, 1)

    await exportToGallery(fixture.vault, itemIds)

    expect(fixture.services.gallery.getAssets()).toEqual(assets)
  })

  it("adds its own copy beside an edited original", async () => {
    const fixture = await createAlbumFixture()
    const { assets, itemIds } = await importNewAssets(fixture, fixture.albumId, 1)
    await fixture.services.gallery.editAsset(assets[0].id, { bytes: new Uint8Array(512) })

    await exportToGallery(fixture.vault, itemIds)

    expect(fixture.services.gallery.getAssets()).toHaveLength(2)
  })
})

describe("getTypedFileName", () => {
  it.each([
    ["IMG_1.JPG", "image/jpeg", "IMG_1.JPG"],
    ["scan", "image/png", "scan.png"],
    ["2024.06.01", "video/quicktime", "2024.06.01.mov"],
    ["raw.xyz1", "application/octet-stream", "raw.xyz1"],
  ])("names %s of type %s as %s", (fileName, mime, expectedName) => {
    expect(getTypedFileName({ fileName, mime })).toBe(expectedName)
  })
})
