import type { MediaSource } from "@/core/vault/import/mediaSource"
import type { SortOrder } from "@/core/vault/tables"

export type VaultRouteParams = {
  /** `sources` are imported on arrival. */
  Album: { albumId: string; sources?: MediaSource[] }
  AlbumCover: { albumId: string; sortOrder: SortOrder }
  /** With a null `albumId`, an album is created for the chosen assets. */
  GalleryPicker: { albumId: string | null }
  Viewer: { albumId: string; sortOrder: SortOrder; initialIndex: number }
  Trash: undefined
}
