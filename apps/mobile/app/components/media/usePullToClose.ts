import { useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { GalleryProps } from "react-native-zoom-toolkit"

import { useViewerControls } from "./viewerContext"

const DISMISS_DISTANCE = 120
const DISMISS_VELOCITY = 900

/** Returns the `Gallery` worklets that close the viewer after a long or fast pull downward. */
export function usePullToClose(): Pick<GalleryProps, "onVerticalPull" | "onUpdate"> {
  const { isPulling, closeViewer } = useViewerControls()
  const shouldClose = useSharedValue(false)

  function endPull(): void {
    "worklet"
    if (shouldClose.get()) scheduleOnRN(closeViewer)
    shouldClose.set(false)
    isPulling.set(false)
  }

  return {
    onVerticalPull: ({ translateY, velocityY, released }) => {
      "worklet"
      if (released) return endPull()
      isPulling.set(translateY !== 0)
      shouldClose.set(
        translateY > DISMISS_DISTANCE || (translateY > 0 && velocityY > DISMISS_VELOCITY),
      )
    },
    // Under reduced motion the page jumps back at once, and `released` is never reported.
    onUpdate: ({ translateY }) => {
      "worklet"
      if (translateY === 0) endPull()
    },
  }
}
