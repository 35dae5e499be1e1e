import { clamp, withTiming } from "react-native-reanimated"
import type { VerticalPullOptions } from "react-native-zoom-toolkit"

import { useViewerControls } from "./viewerContext"

const DISMISS_DISTANCE = 120

interface PullHandlers {
  /** A worklet. */
  trackPull: (pull: VerticalPullOptions) => void
  finishPull: (isFlickDown: boolean) => void
}

export function usePullToClose(): PullHandlers {
  const { dismissFraction, closeViewer } = useViewerControls()

  function trackPull({ translateY, released }: VerticalPullOptions): void {
    "worklet"
    if (!released) dismissFraction.set(clamp(translateY / DISMISS_DISTANCE, 0, 1))
  }

  // `trackPull` cannot decide this: under reduced motion it never sees the release.
  function finishPull(isFlickDown: boolean): void {
    const fraction = dismissFraction.get()
    if (fraction === 1 || (isFlickDown && fraction > 0)) closeViewer()
    dismissFraction.set(withTiming(0))
  }

  return { trackPull, finishPull }
}
