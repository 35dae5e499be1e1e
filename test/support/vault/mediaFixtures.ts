import type { VaultContext } from "@/core/session/context"
import { getFilesDirectory } from "@/core/storage/paths"
import { createAlbum } from "@/core/vault/albumCommands"
import { importMedia, type ImportResult, type SourceResult } from "@/core/vault/import/importMedia"
import { createAssetSource } from "@/core/vault/import/mediaSource"
import { findActiveItems, iterateAlbumItems } from "@/core/vault/itemQueries"
import { untrackOriginals } from "@/core/vault/originals/remainingOriginals"
import type { VaultItem } from "@/core/vault/tables"
import type { GalleryAsset } from "@/services/gallery"
import type { AssetOptions } from "@dev/fakes/FakeGallery"

import type { TestServices } from "../createTestServices"
import { listFilePaths } from "../storedContent"
import { createVaultFixture } from "../TestDevice"

interface VaultFixture {
  vault: VaultContext
  services: TestServices
}

/** Either a number of photos with random content, or the options of each asset. */
type AssetList = number | AssetOptions[]

/** Creates a phone whose unlocked vault has one empty album, named Trip. */
export async function createAlbumFixture() {
  const fixture = await createVaultFixture()
  return { ...fixture, albumId: await createAlbum(fixture.vault, "Trip") }
}

export async function addAssets(services: TestServices, list: AssetList): Promise<GalleryAsset[]> {
  const assets: GalleryAsset[] = []
  for (const options of typeof list === "number" ? Array<AssetOptions>(list).fill({}) : list) {
    assets.push(await services.gallery.addAsset(options))
  }
  return assets
}

export function getSourceResults(result: ImportResult): SourceResult[] {
  if (result.status !== "finished") throw new Error(`importMedia returned status=${result.status}`)
  return result.results
}

/** Imports new gallery assets and leaves their originals. Items are in the order of `list`. */
export async function importNewAssets(
  { vault, services }: VaultFixture,
  albumId: string,
  list: AssetList,
) {
  const assets = await addAssets(services, list)
  const results = getSourceResults(await importMedia(vault, albumId, assets.map(createAssetSource)))
  const itemIds = results.flatMap((result) => ("itemId" in result ? result.itemId : []))
  return { assets, itemIds, items: await findActiveItems(vault, itemIds) }
}

/** Creates an album of items that exist only in the vault. Items are in the order of `list`. */
export async function addAlbumWithItems(fixture: VaultFixture, name: string, list: AssetList) {
  const albumId = await createAlbum(fixture.vault, name)
  const { assets, itemIds } = await importNewAssets(fixture, albumId, list)
  await fixture.services.gallery.removeAssets(assets.map(({ id }) => id))
  await untrackOriginals(fixture.vault, itemIds)
  return { albumId, itemIds, items: await findActiveItems(fixture.vault, itemIds) }
}

export async function listAlbumItems(vault: VaultContext, albumId: string): Promise<VaultItem[]> {
  const albumItems: VaultItem[] = []
  for await (const item of iterateAlbumItems(vault, albumId)) albumItems.push(item)
  return albumItems
}

export function listEncryptedFiles({ services, slot }: VaultContext): string[] {
  return listFilePaths(getFilesDirectory(services.fileSystem, slot.vaultId))
}

export function listTemporaryFiles({ fileSystem }: TestServices): string[] {
  return listFilePaths(fileSystem.cacheDirectory)
}
