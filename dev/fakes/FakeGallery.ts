import { z } from "zod"

import { collectBytes } from "@/core/crypto/byteStream"
import { generateId } from "@/core/crypto/primitives"
import { readFileChunks, writeFileChunks } from "@/core/storage/fileChunks"
import { getMimeType } from "@/core/storage/mimeTypes"
import { joinUri } from "@/core/storage/paths"
import { PersistedValue } from "@/core/storage/PersistedValue"
import {
  type Gallery,
  type GalleryAccess,
  type GalleryAlbum,
  type GalleryAsset,
  MAX_DELETION_COUNT,
  type MediaKind,
  type PickedMedia,
} from "@/services/gallery"
import type { Unsubscribe } from "@/services/subscription"

import { copyToCache } from "./copyToCache"
import type { FakeSystem } from "./FakeSystem"

const DEFAULT_CONTENT_BYTES = 512

const indexSchema = z.object({ assets: z.array(z.custom<GalleryAsset>()).default([]) })

export type AssetOptions = Partial<GalleryAsset> & { bytes?: Uint8Array }

export class FakeGallery implements Gallery {
  pickerReturnsAssetIds = false
  storesEditHistory = false
  isAccessLimited = false
  /** Makes deletion report success and do nothing, as some phones do. */
  isDeletionIgnored = false
  readonly livePhotoIds = new Set<string>()
  readonly index: PersistedValue<z.output<typeof indexSchema>>

  constructor(
    private readonly system: FakeSystem,
    private readonly createPreviewUri = async (uri: string, _kind: MediaKind): Promise<string> =>
      uri,
  ) {
    this.index = new PersistedValue(system.params.systemStorage, "gallery", indexSchema)
  }

  getAssets(): GalleryAsset[] {
    return this.index.getValue().assets
  }

  hasAsset(assetId: string): boolean {
    return this.getAssets().some(({ id }) => id === assetId)
  }

  /** Adds a photo with random content, unless `options` say otherwise. */
  async addAsset({ bytes, ...options }: AssetOptions = {}): Promise<GalleryAsset> {
    const { clock, fileSystem, sodium } = this.system.params
    const id = generateId(sodium)
    const fileName = options.fileName ?? `IMG_${id.slice(0, 8)}.jpg`
    const kind = getMimeType(fileName)?.startsWith("video/") ? "video" : "photo"
    const uri = joinUri(this.getAssetDirectory(id), fileName)
    await fileSystem.createDirectory(this.getAssetDirectory(id))
    await writeFileChunks(fileSystem, uri, [bytes ?? sodium.randombytes_buf(DEFAULT_CONTENT_BYTES)])

    const previewUri = await this.createPreviewUri(uri, kind)
    const nowMs = clock.getCurrentTimeMs()
    const asset: GalleryAsset = {
      id,
      kind,
      fileName,
      previewUri,
      durationSec: null,
      takenAt: nowMs,
      modifiedAt: nowMs,
      ...options,
    }
    this.index.updateValue({ assets: [asset, ...this.getAssets()] })
    return asset
  }

  async readAssetBytes(assetId: string): Promise<Uint8Array> {
    return collectBytes(
      readFileChunks(this.system.params.fileSystem, await this.getAssetUri(assetId)),
    )
  }

  /** Changes an asset as another app would. Its `modifiedAt` changes only if `options` say so. */
  async editAsset(assetId: string, { bytes, ...changes }: AssetOptions): Promise<void> {
    const { fileSystem } = this.system.params
    if (bytes) await writeFileChunks(fileSystem, await this.getAssetUri(assetId), [bytes])
    this.index.updateValue({
      assets: this.getAssets().map((asset) =>
        asset.id === assetId ? { ...asset, ...changes } : asset,
      ),
    })
  }

  async getAccess(): Promise<GalleryAccess> {
    if (this.system.deniedPermissions.has("gallery")) return "denied"
    return this.isAccessLimited ? "limited" : "full"
  }

  async requestAccess(): Promise<GalleryAccess> {
    await this.system.requestPermission("gallery")
    return this.getAccess()
  }

  async extendAccess(): Promise<void> {
    await this.system.requestPermission("gallery")
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.index.store.subscribe(listener)
  }

  async openPicker({
    kinds,
    maxCount,
  }: {
    kinds: MediaKind[]
    maxCount?: number
  }): Promise<PickedMedia[]> {
    const assets = this.getAssets().filter(({ kind }) => kinds.includes(kind))
    const chosenIds = await this.system.showPrompt({
      name: "galleryPicker",
      title: "Select photos and videos",
      options: assets.map(({ id, fileName, previewUri }) => ({
        id,
        label: fileName,
        imageUri: previewUri,
      })),
      isMultiple: maxCount !== 1,
    })
    const chosenAssets = assets.filter(({ id }) => chosenIds.includes(id)).slice(0, maxCount)
    return Promise.all(
      chosenAssets.map(async ({ id, fileName }) => ({
        ...(await copyToCache(this.system, { fileName, bytes: await this.readAssetBytes(id) })),
        assetId: this.pickerReturnsAssetIds ? id : null,
      })),
    )
  }

  async listAlbums(): Promise<GalleryAlbum[]> {
    this.assertAccess()
    return [...new Set(this.getAssets().map(getAlbumName))].map((name) => ({ id: name, name }))
  }

  async listAssets(offset: number, limit: number, albumId?: string): Promise<GalleryAsset[]> {
    this.assertAccess()
    return this.getAssets()
      .filter((asset) => albumId === undefined || getAlbumName(asset) === albumId)
      .slice(offset, offset + limit)
  }

  async findAsset(assetId: string): Promise<GalleryAsset | null> {
    if (this.system.deniedPermissions.has("gallery")) return null
    return this.getAssets().find(({ id }) => id === assetId) ?? null
  }

  async getAssetUri(assetId: string): Promise<string> {
    const asset = this.getAssets().find(({ id }) => id === assetId)
    if (!asset) throw new Error(`No asset with assetId=${assetId}`)
    return joinUri(this.getAssetDirectory(assetId), asset.fileName)
  }

  async hasExtraContent(assetId: string): Promise<boolean> {
    return this.livePhotoIds.has(assetId)
  }

  async deleteAssets(assetIds: string[]): Promise<"requested" | "refused"> {
    this.assertAccess()
    if (assetIds.length > MAX_DELETION_COUNT) {
      throw new RangeError(
        `assetIds may hold ${MAX_DELETION_COUNT} ids, received ${assetIds.length}`,
      )
    }
    const answer = await this.system.showPrompt({
      name: "deleteConsent",
      title: `Allow this app to delete ${assetIds.length} items?`,
      options: [{ id: "allow", label: "Allow" }],
    })
    if (answer.length === 0) return "refused"
    if (!this.isDeletionIgnored) await this.removeAssets(assetIds)
    return "requested"
  }

  async createAsset(uri: string): Promise<string> {
    this.assertAccess()
    const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1))
    if (!/^(image|video)\//.test(getMimeType(fileName) ?? "")) {
      throw new Error(`The extension of uri=${uri} names no media type`)
    }
    const bytes = await collectBytes(readFileChunks(this.system.params.fileSystem, uri))
    return (await this.addAsset({ fileName, bytes })).id
  }

  async removeAssets(assetIds: string[]): Promise<void> {
    this.index.updateValue({ assets: this.getAssets().filter(({ id }) => !assetIds.includes(id)) })
    for (const id of assetIds)
      await this.system.params.fileSystem.deleteEntry(this.getAssetDirectory(id))
  }

  private getAssetDirectory(assetId: string): string {
    return joinUri(this.system.params.systemDirectory, assetId)
  }

  private assertAccess(): void {
    if (this.system.deniedPermissions.has("gallery"))
      throw new Error("Media library permission is missing")
  }
}

function getAlbumName({ fileName }: GalleryAsset): string {
  return fileName.startsWith("IMG_") ? "Camera" : "Download"
}
