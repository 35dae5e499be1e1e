import { createRef, useState } from "react"
import { createStore } from "zustand/vanilla"

import type { VideoControls } from "@/services/videoSurface"

interface PlaybackState {
  /** `idle` means that no video is mounted. */
  status: "idle" | "playing" | "paused" | "ended" | "failed"
  positionSec: number
  durationSec: number
  isScrubbing: boolean
  isMuted: boolean
}

const IDLE_STATE = { status: "idle", positionSec: 0, durationSec: 0, isScrubbing: false } as const

/** Connects a `VideoPicture` to its `VideoControlBar`, without rendering what lies between them. */
export class VideoPlayback {
  readonly store = createStore<PlaybackState>(() => ({ ...IDLE_STATE, isMuted: false }))
  readonly controlsRef = createRef<VideoControls>()

  setStatus(status: PlaybackState["status"]): void {
    this.store.setState(status === "idle" ? IDLE_STATE : { status })
  }

  reportProgress(progress: Pick<PlaybackState, "positionSec" | "durationSec">): void {
    // The player lags behind the finger, and would pull the scrubber back.
    if (!this.store.getState().isScrubbing) this.store.setState(progress)
  }

  pauseIfPlaying(): void {
    if (this.store.getState().status === "playing") this.setStatus("paused")
  }

  togglePlaying(): void {
    const { status } = this.store.getState()
    if (status === "ended") this.seekTo(0)
    this.setStatus(status === "playing" ? "paused" : "playing")
  }

  toggleMuted(): void {
    this.store.setState(({ isMuted }) => ({ isMuted: !isMuted }))
  }

  setScrubbing(isScrubbing: boolean): void {
    this.store.setState({ isScrubbing })
  }

  seekTo(requestedSec: number): void {
    const { status, durationSec } = this.store.getState()
    const positionSec = Math.min(Math.max(requestedSec, 0), durationSec)
    this.store.setState({ positionSec, status: status === "ended" ? "paused" : status })
    this.controlsRef.current?.seekTo(positionSec)
  }
}

export function useVideoPlayback(): VideoPlayback {
  return useState(() => new VideoPlayback())[0]
}
