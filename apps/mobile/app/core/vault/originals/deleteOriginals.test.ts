import fs from "node:fs"
import { fileURLToPath } from "node:url"

import { corruptFile } from "@test/support/storedContent"
import {
  addAssets,
  createAlbumFixture,
  getSourceResults,
  importNewAssets,
  listAlbumItems,
} from "@test/support/vault/mediaFixtures"

import { deleteOriginals } from "./deleteOriginals"
import { untrackMissingOriginals, summarizeOriginals } from "./remainingOriginals"
import { encodeUtf8 } from "../../crypto/encoding"
import type { VaultContext } from "../../session/context"
import { DAY_MS } from "../../units"
import { getMediaTotals } from "../albumQueries"
import { importMedia } from "../import/importMedia"
import { createAssetSource } from "../import/mediaSource"
import { pickGalleryMedia } from "../import/pickMedia"
import { trashItems } from "../trash"

async function createOriginalFixture() {
  const fixture = await createAlbumFixture()
  const { assets, items } = await importNewAssets(fixture, fixture.albumId, [
    { bytes: encodeUtf8("first") },
  ])
  return { ...fixture, gallery: fixture.services.gallery, asset: assets[0], item: items[0] }
}

async function createPickerFixture(pickerReturnsAssetIds: boolean) {
  const { vault, services, albumId } = await createAlbumFixture()
  services.gallery.pickerReturnsAssetIds = pickerReturnsAssetIds
  const [asset] = await addAssets(services, 1)
  await importMedia(vault, albumId, await pickGalleryMedia(vault, albumId))
  const [item] = await listAlbumItems(vault, albumId)
  return { vault, gallery: services.gallery, asset, item }
}

async function deleteAllOriginals(vault: VaultContext) {
  const result = await deleteOriginals(vault, (await summarizeOriginals(vault, "all")).itemIds)
  return result.status === "finished" ? result.results.map(({ status }) => status) : result.status
}

async function countOriginals(vault: VaultContext) {
  return (await getMediaTotals(vault)).originalCount
}

describe.each([
  ["read in place", createOriginalFixture],
  ["copied by the system picker", () => createPickerFixture(true)],
])("deleteOriginals for an asset %s", (_source, createFixture) => {
  it("deletes the original", async () => {
    const { vault, gallery } = await createFixture()

    expect(await deleteAllOriginals(vault)).toEqual(["deleted"])
    expect(gallery.getAssets()).toEqual([])
    expect(await countOriginals(vault)).toBe(0)
  })

  it("keeps the original of a damaged copy", async () => {
    const { vault, gallery, asset, item } = await createFixture()
    corruptFile(vault.files.getFileUri(item.fileId))

    expect(await deleteAllOriginals(vault)).toEqual(["damaged"])
    expect(gallery.hasAsset(asset.id)).toBe(true)
  })

  it("keeps the original of a missing copy", async () => {
    const { vault, item } = await createFixture()
    await vault.services.fileSystem.deleteEntry(vault.files.getFileUri(item.fileId))

    expect(await deleteAllOriginals(vault)).toEqual(["damaged"])
  })

  it("keeps an original that was edited since", async () => {
    const { vault, gallery, asset } = await createFixture()
    await gallery.editAsset(asset.id, { modifiedAt: 1 })

    expect(await deleteAllOriginals(vault)).toEqual(["different"])
    expect(gallery.hasAsset(asset.id)).toBe(true)
  })

  it("keeps the original of a trashed item", async () => {
    const { vault, gallery, asset, item } = await createFixture()
    await trashItems(vault, [item.id])

    await deleteOriginals(vault, [item.id])

    expect(gallery.hasAsset(asset.id)).toBe(true)
  })
})

describe("deleteOriginals", () => {
  it("works days later, after a relaunch", async () => {
    const { device, services } = await createOriginalFixture()
    services.clock.advanceTime(9 * DAY_MS)

    expect(await deleteAllOriginals(await device.relaunchAndUnlock())).toEqual(["deleted"])
  })

  it("keeps an original that was rewritten with the same date and size", async () => {
    const { vault, gallery, asset } = await createOriginalFixture()
    await gallery.editAsset(asset.id, { bytes: encodeUtf8("other") })

    expect(await deleteAllOriginals(vault)).toEqual(["different"])
  })

  it("keeps an original that is edited while the copies are being checked", async () => {
    const { vault, gallery, asset, item } = await createOriginalFixture()

    await deleteOriginals(vault, [item.id], {
      onProgress: ({ fraction }) => fraction > 0 && gallery.editAsset(asset.id, { modifiedAt: 1 }),
    })

    expect(gallery.hasAsset(asset.id)).toBe(true)
  })

  it("keeps an identical asset that has another id", async () => {
    const { vault, gallery, asset } = await createOriginalFixture()
    const otherAsset = await gallery.addAsset({
      fileName: asset.fileName,
      bytes: encodeUtf8("first"),
    })

    await deleteAllOriginals(vault)

    expect(gallery.getAssets()).toEqual([otherAsset])
  })

  it("deletes nothing when cancelled", async () => {
    const { vault, gallery, asset, item } = await createOriginalFixture()
    const controller = new AbortController()

    const deletion = deleteOriginals(vault, [item.id], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })

    await expect(deletion).rejects.toMatchObject({ name: "AbortError" })
    expect(gallery.hasAsset(asset.id)).toBe(true)
  })

  it("counts an original as remaining when consent is refused", async () => {
    const { vault, services } = await createOriginalFixture()
    services.prompts.dismissNextPrompt("deleteConsent")

    expect(await deleteAllOriginals(vault)).toEqual(["refused"])
    expect(await countOriginals(vault)).toBe(1)
  })

  it("counts an original as remaining when deletion only claims success", async () => {
    const { vault, gallery } = await createOriginalFixture()
    gallery.isDeletionIgnored = true

    expect(await deleteAllOriginals(vault)).toEqual(["ignored"])
    expect(await countOriginals(vault)).toBe(1)
  })

  it("counts an original as remaining when it has no id", async () => {
    const { vault } = await createPickerFixture(false)

    expect(await deleteAllOriginals(vault)).toEqual(["unidentified"])
    expect(await countOriginals(vault)).toBe(1)
  })

  it("counts an original as remaining when it is outside limited access", async () => {
    const { vault, gallery } = await createOriginalFixture()
    gallery.isAccessLimited = true
    jest.spyOn(gallery, "findAsset").mockResolvedValue(null)

    expect(await deleteAllOriginals(vault)).toEqual(["missing"])
    expect(await countOriginals(vault)).toBe(1)
  })

  it("reports revoked access", async () => {
    const { vault, services } = await createOriginalFixture()
    services.system.deniedPermissions.add("gallery")

    expect(await deleteAllOriginals(vault)).toBe("accessDenied")
  })

  it("leaves only file 50 of 400 in the gallery when it is unreadable", async () => {
    const { vault, services, albumId } = await createAlbumFixture()
    const assets = await addAssets(services, 400)
    const unreadablePath = fileURLToPath(await services.gallery.getAssetUri(assets[49].id))
    fs.rmSync(unreadablePath)
    fs.mkdirSync(unreadablePath)

    const results = getSourceResults(
      await importMedia(vault, albumId, assets.map(createAssetSource)),
    )
    await deleteAllOriginals(vault)

    expect(results.filter(({ status }) => status !== "imported")).toEqual([
      { status: "unreadable", fileName: assets[49].fileName },
    ])
    expect(await getMediaTotals(vault)).toMatchObject({ itemCount: 399 })
    expect(services.gallery.getAssets()).toEqual([assets[49]])
  })
})

describe("untrackMissingOriginals", () => {
  it("untracks only the originals that were deleted in the gallery app", async () => {
    const fixture = await createOriginalFixture()
    await importNewAssets(fixture, fixture.albumId, 1)
    await fixture.gallery.removeAssets([fixture.asset.id])

    await untrackMissingOriginals(fixture.vault)

    expect(await countOriginals(fixture.vault)).toBe(1)
  })

  it("untracks nothing while access is denied", async () => {
    const { vault, services } = await createOriginalFixture()
    services.system.deniedPermissions.add("gallery")

    await untrackMissingOriginals(vault)

    expect(await countOriginals(vault)).toBe(1)
  })
})
