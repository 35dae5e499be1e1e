import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, StyleSheet } from "react-native"

import { PhotoPicture } from "@/components/media/PhotoPicture"
import { VideoControlBar } from "@/components/media/VideoControlBar"
import { VideoPicture } from "@/components/media/VideoPicture"
import { useVideoPlayback } from "@/components/media/VideoPlayback"
import { ViewerFrame } from "@/components/media/ViewerFrame"
import { ZoomableMedia } from "@/components/media/ZoomableMedia"
import type { ViewOnceViewing } from "@/core/chat/messages/viewOnce"
import type { ImageSize } from "@/services/mediaProcessor"
import { darkColors } from "@/theme/palette"

import { ViewOnceBadge } from "../ViewOnceBadge"
import { ViewerCaption } from "./ViewerCaption"

interface ViewOnceViewerProps {
  /** Null while the item is being decrypted. */
  viewing: ViewOnceViewing | null
  size: ImageSize | null
  onClose: () => void
}

/** Offers nothing but closing: no save, share or forward, and no selectable caption. */
export function ViewOnceViewer({ viewing, size, onClose }: ViewOnceViewerProps): ReactElement {
  const { t } = useTranslation()
  const playback = useVideoPlayback()

  return (
    <ViewerFrame
      title={t("attachments.viewOnce.label")}
      subtitle={t("attachments.viewOnce.viewerNote")}
      leadingAction="close"
      actions={<ViewOnceBadge size={38} color={darkColors.accent} />}
      footer={
        <>
          <ViewerCaption caption={viewing?.caption ?? null} />
          <VideoControlBar playback={playback} />
        </>
      }
      onClose={onClose}
    >
      {viewing ? (
        <ZoomableMedia size={size}>
          {viewing.type === "video" ? (
            <VideoPicture uri={viewing.uri} playback={playback} />
          ) : (
            <PhotoPicture uri={viewing.uri} label={t("attachments.types.photo")} />
          )}
        </ZoomableMedia>
      ) : (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={darkColors.primaryText}
          size="large"
          style={StyleSheet.absoluteFill}
        />
      )}
    </ViewerFrame>
  )
}
