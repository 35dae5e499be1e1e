import { createElement, type ReactElement, useImperativeHandle } from "react"

import type { VideoSurfaceProps } from "@/services/videoSurface"

const DURATION_SEC = 24

/** A host element that carries the surface's props, so a test can read them and fire its events. */
export function FakeVideoSurface({ controlsRef, ...props }: VideoSurfaceProps): ReactElement {
  useImperativeHandle(controlsRef, () => ({
    seekTo: (positionSec) => props.onProgress({ positionSec, durationSec: DURATION_SEC }),
  }))
  return createElement("VideoSurface", { testID: "video-surface", ...props })
}
