import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { THUMBNAIL_CACHE_MS } from "@/components/EncryptedThumbnail"
import { EncryptedVideo } from "@/components/media/EncryptedVideo"
import { PhotoPicture, type PhotoPictureProps } from "@/components/media/PhotoPicture"
import type { VideoPlayback } from "@/components/media/VideoPlayback"
import { ViewerMessage } from "@/components/media/ViewerMessage"
import type { Message } from "@/core/chat/types"
import { getExtension } from "@/core/storage/mimeTypes"
import { MAX_DISPLAYED_BYTES } from "@/core/vault/import/renditions"
import { useDataUri } from "@/hooks/useDataUri"
import { type EncryptedMediaFile, useDecryptedFile } from "@/hooks/useDecryptedFile"

interface AttachmentPictureProps {
  message: Message
  playback: VideoPlayback
}

interface EncryptedImageProps extends Omit<PhotoPictureProps, "uri"> {
  file: EncryptedMediaFile
}

export function AttachmentPicture({
  message: { attachment, type },
  playback,
}: AttachmentPictureProps): ReactElement {
  const { t } = useTranslation()

  if (!attachment?.file) return <UnavailableMessage />
  const { mime, sizeBytes } = attachment
  const file = { ...attachment.file, sizeBytes, fileName: type + getExtension(mime) }
  const props = { file, thumbnailUri: attachment.thumbnailUri ?? undefined }
  if (type === "video") return <EncryptedVideo {...props} playback={playback} />

  const label = t(`attachments.types.${type === "gif" ? "gif" : "photo"}`)
  if (sizeBytes > MAX_DISPLAYED_BYTES) return <TemporaryFileImage {...props} label={label} />
  return <InMemoryImage {...props} label={label} mime={mime} />
}

function InMemoryImage({
  file,
  mime,
  ...props
}: EncryptedImageProps & { mime: string }): ReactElement {
  const image = useDataUri(file, mime, THUMBNAIL_CACHE_MS)
  return image.isError ? <UnavailableMessage /> : <PhotoPicture uri={image.data} {...props} />
}

/** For a GIF that is too large to hold in memory as base64. */
function TemporaryFileImage({ file, ...props }: EncryptedImageProps): ReactElement {
  const state = useDecryptedFile(file)
  if (state.status === "failed" || state.status === "noSpace") return <UnavailableMessage />
  return <PhotoPicture uri={state.status === "ready" ? state.uri : undefined} {...props} />
}

function UnavailableMessage(): ReactElement {
  const { t } = useTranslation()
  return <ViewerMessage {...t("attachments.viewer.unavailable", { returnObjects: true })} />
}
