import { useEventListener } from "expo"
import { useVideoPlayer, type VideoPlayer, VideoView } from "expo-video"
import { type ReactElement, useEffect, useImperativeHandle } from "react"
import { StyleSheet } from "react-native"

import type { VideoSurfaceProps } from "@/services/videoSurface"

const PROGRESS_INTERVAL_SEC = 0.1

export function NativeVideoSurface({
  uri,
  isPlaying,
  isMuted,
  controlsRef,
  onProgress,
  onEnd,
  onError,
}: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) =>
    configurePlayer(newPlayer, {
      allowsExternalPlayback: false,
      timeUpdateEventInterval: PROGRESS_INTERVAL_SEC,
    }),
  )

  useImperativeHandle(controlsRef, () => ({
    seekTo: (positionSec) => configurePlayer(player, { currentTime: positionSec }),
  }))
  useEffect(() => configurePlayer(player, { muted: isMuted }), [isMuted, player])
  useEffect(() => {
    if (isPlaying) player.play()
    else player.pause()
  }, [isPlaying, player])

  useEventListener(player, "sourceLoad", ({ duration }) =>
    onProgress({ positionSec: 0, durationSec: duration }),
  )
  useEventListener(player, "timeUpdate", ({ currentTime }) =>
    onProgress({ positionSec: currentTime, durationSec: player.duration }),
  )
  useEventListener(player, "playToEnd", onEnd)
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError()
  })

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      // Android's default surface cannot be zoomed or dragged, and its shutter hides the thumbnail.
      surfaceType="textureView"
      useExoShutter={false}
      // Each of these shows frames where screenshot blocking and the lock cannot reach.
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  )
}

function configurePlayer(player: VideoPlayer, properties: Partial<VideoPlayer>): void {
  Object.assign(player, properties)
}
