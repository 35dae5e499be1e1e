import { useQuery } from "@tanstack/react-query"
import FolderDown from "lucide-react-native/icons/folder-down"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/IconButton"
import { VideoControlBar } from "@/components/media/VideoControlBar"
import { useVideoPlayback } from "@/components/media/VideoPlayback"
import { ViewerFrame } from "@/components/media/ViewerFrame"
import { ZoomableMedia } from "@/components/media/ZoomableMedia"
import { getMessage } from "@/core/chat/messages/history"
import type { Message } from "@/core/chat/types"
import { useNow } from "@/hooks/useNow"
import { useVault } from "@/hooks/useVault"
import { formatRelativeDay, formatTime } from "@/i18n/formatDate"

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
  const vault = useVault()
  const nowMs = useNow()
  const playback = useVideoPlayback()
  const [isSaving, setIsSaving] = useState(false)
  const { data: isDeleted } = useQuery({
    queryKey: ["messages", message.contactId, "isDeleted", message.id],
    queryFn: async () => !(await getMessage(vault, message))?.attachment,
  })

  useEffect(() => {
    if (isDeleted) onClose()
  }, [isDeleted, onClose])

  return (
    <ViewerFrame
      title={message.direction === "out" ? t("attachments.you") : contactName}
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
