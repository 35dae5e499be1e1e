import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"

import { useIsAppActive, useServices } from "@/hooks/useSession"

import type { VideoPlayback } from "./VideoPlayback"
import { ViewerMessage } from "./ViewerMessage"

interface VideoPictureProps {
  /** A plaintext file. */
  uri: string
  playback: VideoPlayback
}

/** Fills its parent with a video that starts by itself, and pauses when the app is left. */
export function VideoPicture({ uri, playback }: VideoPictureProps): ReactElement {
  const { t } = useTranslation()
  const { VideoSurface } = useServices()
  const { store, controlsRef } = playback
  const status = useStore(store, (state) => state.status)
  const isScrubbing = useStore(store, (state) => state.isScrubbing)
  const isMuted = useStore(store, (state) => state.isMuted)
  const isAppActive = useIsAppActive()

  useEffect(() => {
    playback.setStatus("playing")
    return () => playback.setStatus("idle")
  }, [playback, uri])

  useEffect(() => {
    if (!isAppActive) playback.pauseIfPlaying()
  }, [isAppActive, playback, uri])

  if (status === "failed") {
    return <ViewerMessage {...t("vault.viewer.unsupportedVideo", { returnObjects: true })} />
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <VideoSurface
        uri={uri}
        isPlaying={status === "playing" && !isScrubbing}
        isMuted={isMuted}
        controlsRef={controlsRef}
        onProgress={(progress) => playback.reportProgress(progress)}
        onEnd={() => playback.setStatus("ended")}
        onError={() => playback.setStatus("failed")}
      />
    </View>
  )
}
