import type { PickedFile } from "./documentPicker"
import type { Unsubscribe } from "./subscription"

/** Android rejects a larger deletion request. */
export const MAX_DELETION_COUNT = 2000

export type MediaKind = "photo" | "video"

/** With `limited` access the app sees only the assets that the user selected for it. */
export type GalleryAccess = "full" | "limited" | "denied"

export interface GalleryAsset {
  id: string
  kind: MediaKind
  fileName: string
  durationSec: number | null
  takenAt: number | null
  modifiedAt: number | null
  /** A source that the image view can draw as a thumbnail. */
  previewUri: string
}

/** One of the phone's own albums, such as Camera or Screenshots. */
export interface GalleryAlbum {
  id: string
  name: string
}

export interface PickedMedia extends PickedFile {
  assetId: string | null
}

export interface Gallery {
  /** False on Android, where an original chosen in the system picker can never be deleted. */
  readonly pickerReturnsAssetIds: boolean
  /** True on iOS, where an edited asset has two versions and nothing says which assets are edited. */
  readonly storesEditHistory: boolean

  /** Never prompts. Access that has not been requested yet is `denied`. */
  getAccess(): Promise<GalleryAccess>
  /** Shows the permission prompt if it has not been answered yet. */
  requestAccess(): Promise<GalleryAccess>
  /** Lets the user change which assets limited access covers. iOS resolves before the choice. */
  extendAccess(): Promise<void>
  /** Reports every change to the assets that the app can see. */
  subscribe(listener: () => void): Unsubscribe
  /** Needs no permission. Returns temporary copies, or none when the user cancels. */
  openPicker(options: { kinds: MediaKind[]; maxCount?: number }): Promise<PickedMedia[]>
  /** Most recently used first. Empty on iOS, whose system picker has its own album list. */
  listAlbums(): Promise<GalleryAlbum[]>
  /** Newest first. */
  listAssets(offset: number, limit: number, galleryAlbumId?: string): Promise<GalleryAsset[]>
  /** Returns null when the asset is deleted, or outside the granted access. */
  findAsset(assetId: string): Promise<GalleryAsset | null>
  /** Returns a read-only `file://` URI of the asset's content. */
  getAssetUri(assetId: string): Promise<string>
  /** True when the asset holds more than its one file, such as a Live Photo's motion. */
  hasExtraContent(assetId: string): Promise<boolean>
  /** Asks for consent once. Success proves nothing: query the assets again. */
  deleteAssets(assetIds: string[]): Promise<"requested" | "refused">
  /** Copies the file into the gallery under its own name, and returns the new asset's id. */
  createAsset(uri: string): Promise<string>
}
