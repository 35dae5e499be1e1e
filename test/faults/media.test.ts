import { decodeUtf8, encodeUtf8 } from "@/core/crypto/encoding"
import type { VaultContext } from "@/core/session/context"
import { createAlbum, deleteAlbum } from "@/core/vault/albumCommands"
import { getAlbum, getMediaTotals } from "@/core/vault/albumQueries"
import { exportToGallery } from "@/core/vault/exportToGallery"
import { importMedia } from "@/core/vault/import/importMedia"
import { createAssetSource } from "@/core/vault/import/mediaSource"
import { moveItems } from "@/core/vault/itemCommands"
import { deleteOriginals } from "@/core/vault/originals/deleteOriginals"
import { summarizeOriginals } from "@/core/vault/originals/remainingOriginals"
import { items } from "@/core/vault/tables"
import { purgeItems, trashItems } from "@/core/vault/trash"
import { FAULT_KINDS, forEachFault } from "@test/support/forEachFault"
import { createVaultFixture, type TestDevice } from "@test/support/TestDevice"
import {
  addAlbumWithItems,
  addAssets,
  createAlbumFixture,
  listEncryptedFiles,
  listTemporaryFiles,
} from "@test/support/vault/mediaFixtures"

const CONTENTS = ["first photo", "second photo"]
const ASSETS = CONTENTS.map((content) => ({ bytes: encodeUtf8(content) }))

async function createItemsFixture() {
  const fixture = await createVaultFixture()
  return { ...fixture, ...(await addAlbumWithItems(fixture, "Trip", ASSETS)) }
}

/** Relaunches, asserts that rows, totals and files agree, and returns what the vault holds. */
async function recoverVault(device: TestDevice) {
  const vault = await device.relaunchAndUnlock()
  await vault.files.deleteReleasedFiles()
  const rows = await vault.database.queries.select().from(items)
  const fileIds = rows.flatMap((row) => [row.fileId, row.thumbnailFileId]).filter(Boolean)
  const { itemCount, trashedCount } = await getMediaTotals(vault)

  expect(listEncryptedFiles(vault)).toHaveLength(fileIds.length)
  expect(listTemporaryFiles(device.services)).toEqual([])
  expect(itemCount + trashedCount).toBe(rows.length)
  return { vault, contents: await Promise.all(rows.map((row) => vault.files.decryptBytes(row))) }
}

async function expectNothingLost(device: TestDevice) {
  const { gallery } = device.services
  const { contents } = await recoverVault(device)
  for (const { id } of gallery.getAssets()) contents.push(await gallery.readAssetBytes(id))

  expect(new Set(contents.map(decodeUtf8))).toEqual(new Set(CONTENTS))
}

describe.each(FAULT_KINDS)('a "%s" fault at any write', (kind) => {
  it("loses nothing while importing and deleting the originals", () =>
    forEachFault(kind, async () => {
      const { device, services, vault, albumId } = await createAlbumFixture()
      const assets = await addAssets(services, ASSETS)
      async function runOperation() {
        await importMedia(vault, albumId, assets.map(createAssetSource))
        await deleteOriginals(vault, (await summarizeOriginals(vault, "all")).itemIds)
      }
      return { device, runOperation, verifyState: () => expectNothingLost(device) }
    }))

  it.each<[string, (vault: VaultContext, itemIds: string[], albumId: string) => Promise<unknown>]>([
    ["exporting to the gallery", (vault, itemIds) => exportToGallery(vault, itemIds)],
    ["trashing items", trashItems],
    ["deleting an album", (vault, _itemIds, albumId) => deleteAlbum(vault, albumId)],
  ])("loses nothing while %s", (_name, operation) =>
    forEachFault(kind, async () => {
      const { device, vault, itemIds, albumId } = await createItemsFixture()
      return {
        device,
        runOperation: () => operation(vault, itemIds, albumId),
        verifyState: () => expectNothingLost(device),
      }
    }),
  )

  it("moves all of the items or none", () =>
    forEachFault(kind, async () => {
      const { device, vault, itemIds, albumId } = await createItemsFixture()
      const targetId = await createAlbum(vault, "Target")
      async function verifyState() {
        const recovery = await recoverVault(device)
        const albums = await Promise.all(
          [albumId, targetId].map((id) => getAlbum(recovery.vault, id)),
        )
        expect(albums.map((album) => album?.itemCount).sort()).toEqual([0, 2])
      }
      return { device, runOperation: () => moveItems(vault, itemIds, targetId), verifyState }
    }))

  it("spares the other items while erasing one", () =>
    forEachFault(kind, async () => {
      const { device, vault, itemIds } = await createItemsFixture()
      await trashItems(vault, itemIds)
      async function verifyState() {
        expect((await recoverVault(device)).contents.map(decodeUtf8)).toContain(CONTENTS[1])
      }
      return { device, runOperation: () => purgeItems(vault, [itemIds[0]]), verifyState }
    }))
})
