import { File, Paths } from "expo-file-system"
import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker"
import {
  addListener,
  Album,
  Asset,
  AssetField,
  type AssetMetadata,
  getPermissionsAsync,
  MediaSubtype,
  MediaType,
  type PermissionResponse,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
} from "expo-media-library"
import { Platform } from "react-native"

import type {
  Gallery,
  GalleryAccess,
  GalleryAlbum,
  GalleryAsset,
  MediaKind,
  PickedMedia,
} from "@/services/gallery"

import { AlcoveSystem } from "../../modules/alcove-system"

const IS_IOS = Platform.OS === "ios"
const MEDIA_KINDS: MediaKind[] = ["photo", "video"]
const MISSING_ASSET_CODES = ["ERR_ASSET_NOT_FOUND", "ERR_ASSET_PROPERTY_NOT_FOUND"]
const ANDROID_REFUSAL_CODE = "ERR_PERMISSIONS"
const ANDROID_TRASH_PREFIX = ".trashed-"
/** `PHPhotosError.userCancelled`, which reaches JS only inside the message. */
const IOS_REFUSAL_PATTERN = /PHPhotosErrorDomain\D+3072/
const EXTRA_CONTENT_SUBTYPES = [
  MediaSubtype.LIVE_PHOTO,
  MediaSubtype.DEPTH_EFFECT,
  MediaSubtype.HIGH_FRAME_RATE,
  MediaSubtype.VIDEO_CINEMATIC,
]

export const nativeGallery: Gallery = {
  pickerReturnsAssetIds: IS_IOS,
  storesEditHistory: IS_IOS,

  getAccess: async () => convertPermission(await getPermissionsAsync(false, MEDIA_KINDS)),
  requestAccess: async () => convertPermission(await requestPermissionsAsync(false, MEDIA_KINDS)),
  extendAccess: () => presentPermissionsPicker(MEDIA_KINDS),

  subscribe(listener) {
    const subscription = addListener(() => listener())
    return () => subscription.remove()
  },

  async openPicker({ kinds, maxCount = 0 }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kinds.map((kind) => (kind === "photo" ? "images" : "videos")),
      allowsMultipleSelection: maxCount !== 1,
      selectionLimit: maxCount,
      // Any lower quality re-encodes the file.
      quality: 1,
      shouldDownloadFromNetwork: true,
    })
    return assets?.map(convertPickedAsset) ?? []
  },

  listAssets,
  listAlbums: async () => (IS_IOS ? [] : listAndroidAlbums()),

  async findAsset(assetId) {
    try {
      return (await isAssetTrashed(assetId)) ? null : await readAsset(assetId)
    } catch (error) {
      if (MISSING_ASSET_CODES.includes(getErrorCode(error))) return null
      throw error
    }
  },

  getAssetUri: async (assetId) => new Asset(assetId).getUri(),

  async hasExtraContent(assetId) {
    // An Android motion photo keeps its video inside the same file.
    const subtypes = IS_IOS ? await new Asset(assetId).getMediaSubtypes() : []
    return subtypes.some((subtype) => EXTRA_CONTENT_SUBTYPES.includes(subtype))
  },

  async deleteAssets(assetIds) {
    try {
      await Asset.delete(assetIds.map((assetId) => new Asset(assetId)))
      return "requested"
    } catch (error) {
      const isRefusal =
        getErrorCode(error) === ANDROID_REFUSAL_CODE || IOS_REFUSAL_PATTERN.test(String(error))
      if (isRefusal) return "refused"
      throw error
    }
  },

  createAsset: async (uri) => (IS_IOS ? (await Asset.create(uri)).id : createAndroidAsset(uri)),
}

async function listAssets(
  offset: number,
  limit: number,
  galleryAlbumId?: string,
): Promise<GalleryAsset[]> {
  // Android has no capture date for downloads and received photos, and would list them last.
  const key = IS_IOS ? AssetField.CREATION_TIME : AssetField.MODIFICATION_TIME
  const query = galleryAlbumId ? new Query().album(new Album(galleryAlbumId)) : new Query()
  const rows = await query
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .orderBy({ key, ascending: false })
    .offset(offset)
    .limit(limit)
    .exeForMetadata()
  return rows.map(convertMetadata)
}

async function listAndroidAlbums(): Promise<GalleryAlbum[]> {
  const albums: (GalleryAlbum & { modifiedAt: number })[] = []
  // The library lists every directory, including those with no photo and the unnamed storage root.
  for (const album of await Album.getAll()) {
    const [newestAsset] = await listAssets(0, 1, album.id)
    const name = newestAsset && (await album.getTitle().catch(() => null))
    if (name) albums.push({ id: album.id, name, modifiedAt: newestAsset.modifiedAt ?? 0 })
  }
  return albums.sort((first, second) => second.modifiedAt - first.modifiedAt)
}

/** Android's lookup by id also matches the system trash, where only the file's name differs. */
async function isAssetTrashed(id: string): Promise<boolean> {
  return !IS_IOS && Paths.basename(await new Asset(id).getUri()).startsWith(ANDROID_TRASH_PREFIX)
}

/** `Asset.getInfo` also resolves the URI, which on iOS downloads or exports the whole file. */
async function readAsset(id: string): Promise<GalleryAsset> {
  const asset = new Asset(id)
  return convertMetadata({
    id,
    filename: await asset.getFilename(),
    mediaType: await asset.getMediaType(),
    duration: await asset.getDuration(),
    creationTime: await asset.getCreationTime(),
    modificationTime: await asset.getModificationTime(),
  })
}

async function createAndroidAsset(uri: string): Promise<string> {
  // `MimeTypeMap` finds no extension in a URL that holds one of these characters unescaped.
  const escapedUri = uri.replace(
    /[!'~*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  )
  const asset = await Asset.create(escapedUri)
  const assetUri = await asset.getUri()
  // The library publishes an empty asset when it cannot open a stream, and never syncs the file.
  const [sizeBytes, expectedBytes] = [new File(assetUri).size, new File(uri).size]
  if (sizeBytes !== expectedBytes) {
    throw new Error(`The new asset has sizeBytes=${sizeBytes}, expected ${expectedBytes}`)
  }
  // Some shared volumes refuse to sync a directory, which happens after the file itself is synced.
  await Promise.allSettled([AlcoveSystem.syncFile(assetUri)])
  return asset.id
}

function convertPermission({ granted, accessPrivileges }: PermissionResponse): GalleryAccess {
  if (accessPrivileges === "limited") return "limited"
  return granted ? "full" : "denied"
}

function convertMetadata(
  metadata: Omit<AssetMetadata, "width" | "height" | "isFavorite">,
): GalleryAsset {
  return {
    id: metadata.id,
    kind: metadata.mediaType === MediaType.VIDEO ? "video" : "photo",
    fileName: metadata.filename ?? "",
    durationSec: metadata.duration ? metadata.duration / 1000 : null,
    takenAt: metadata.creationTime ?? null,
    modifiedAt: metadata.modificationTime ?? null,
    previewUri: metadata.id,
  }
}

function convertPickedAsset({
  uri,
  assetId,
  fileName,
  mimeType,
  fileSize,
}: ImagePickerAsset): PickedMedia {
  return {
    uri,
    fileName: fileName ?? new File(uri).name,
    mime: mimeType ?? null,
    sizeBytes: fileSize ?? null,
    assetId: IS_IOS && assetId ? `ph://${assetId}` : null,
  }
}

function getErrorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : ""
}
