import FolderDown from "lucide-react-native/icons/folder-down"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/IconButton"
import { VideoControlBar } from "@/components/media/VideoControlBar"
import { useVideoPlayback } from "@/components/media/VideoPlayback"
import { ViewerFrame } from "@/components/media/ViewerFrame"
import { ZoomableMedia } from "@/components/media/ZoomableMedia"
import type { Message } from "@/core/chat/types"
import { useNow } from "@/hooks/useNow"
import { formatRelativeDay, formatTime } from "@/i18n/formatDate"
import { useCurrentMessage } from "@/screens/chat/chatQueries"
import { getAuthorName } from "@/screens/chat/describeMessage"

import { SaveToAlbumSheet } from "../SaveToAlbumSheet"
import { AttachmentPicture } from "./AttachmentPicture"
import { getImageSize } from "./getImageSize"
import { ViewerCaption } from "./ViewerCaption"

interface AttachmentViewerProps {
  message: Message
  contactName: string
  onClose: () => void
}

/** Shows a photo, video or GIF full screen, and closes when its message is deleted. */
export function AttachmentViewer({
  message,
  contactName,
  onClose,
}: AttachmentViewerProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow()
  const playback = useVideoPlayback()
  const [isSaving, setIsSaving] = useState(false)
  const isDeleted = !useCurrentMessage(message)?.attachment

  useEffect(() => {
    if (isDeleted) onClose()
  }, [isDeleted, onClose])

  return (
    <ViewerFrame
      title={getAuthorName(message, contactName)}
      subtitle={`${formatRelativeDay(message.sentAt, nowMs)}, ${formatTime(message.sentAt)}`}
      actions={
        message.type !== "gif" && (
          <IconButton
            icon={FolderDown}
            label={t("attachments.save.action")}
            onPress={() => setIsSaving(true)}
          />
        )
      }
      footer={
        <>
          <ViewerCaption caption={message.body} />
          <VideoControlBar playback={playback} />
        </>
      }
      onClose={onClose}
    >
      <ZoomableMedia size={getImageSize(message.attachment)}>
        <AttachmentPicture message={message} playback={playback} />
      </ZoomableMedia>
      {isSaving && <SaveToAlbumSheet message={message} onClose={() => setIsSaving(false)} />}
    </ViewerFrame>
  )
}
