import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { THUMBNAIL_CACHE_MS } from "@/components/EncryptedThumbnail"
import { EncryptedVideo } from "@/components/media/EncryptedVideo"
import { PhotoPicture } from "@/components/media/PhotoPicture"
import type { VideoPlayback } from "@/components/media/VideoPlayback"
import { ViewerMessage } from "@/components/media/ViewerMessage"
import { MAX_DISPLAYED_BYTES } from "@/core/vault/import/renditions"
import { getTypedFileName } from "@/core/vault/mediaTypes"
import type { VaultItem } from "@/core/vault/tables"
import { useDataUri } from "@/hooks/useDataUri"

interface ItemPageProps {
  item: VaultItem
  /** False for the two neighbors, whose photos load ahead but whose videos do not. */
  isCurrent: boolean
  playback: VideoPlayback
}

export function ItemPage({ item, isCurrent, playback }: ItemPageProps): ReactElement {
  const thumbnailFile = item.thumbnailFileId === null ? null : { fileId: item.thumbnailFileId }
  const { data: thumbnailUri } = useDataUri(thumbnailFile, "image/jpeg", THUMBNAIL_CACHE_MS)

  if (item.kind === "photo") return <ItemPhoto item={item} thumbnailUri={thumbnailUri} />
  if (!isCurrent) return <PhotoPicture uri={thumbnailUri} label={item.fileName} />
  const file = { ...item, fileName: getTypedFileName(item) }
  return <EncryptedVideo file={file} thumbnailUri={thumbnailUri} playback={playback} />
}

function ItemPhoto({
  item,
  thumbnailUri,
}: {
  item: VaultItem
  thumbnailUri?: string
}): ReactElement {
  const { t } = useTranslation()
  const previewFile = item.previewFileId === null ? null : { fileId: item.previewFileId }
  const preview = useDataUri(previewFile, "image/jpeg")
  const needsContent = !previewFile || preview.isError
  const isTooLarge = item.sizeBytes > MAX_DISPLAYED_BYTES
  const content = useDataUri(needsContent && !isTooLarge ? item : null, item.mime)

  if (content.isError)
    return <ViewerMessage {...t("vault.viewer.damaged", { returnObjects: true })} />
  if (needsContent && isTooLarge) {
    return <ViewerMessage {...t("vault.viewer.unsupportedPhoto", { returnObjects: true })} />
  }
  return (
    <PhotoPicture
      uri={preview.data ?? content.data}
      thumbnailUri={thumbnailUri}
      label={item.fileName}
    />
  )
}
