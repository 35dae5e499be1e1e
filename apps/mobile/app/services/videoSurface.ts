import type { ComponentType, Ref } from "react"

export interface VideoControls {
  seekTo(positionSec: number): void
}

export interface VideoSurfaceProps {
  uri: string
  isPlaying: boolean
  isMuted: boolean
  controlsRef: Ref<VideoControls>
  onProgress: (progress: { positionSec: number; durationSec: number }) => void
  onEnd: () => void
  onError: () => void
}

/** Fills its parent with a video's picture, and draws no controls. */
export type VideoSurface = ComponentType<VideoSurfaceProps>
