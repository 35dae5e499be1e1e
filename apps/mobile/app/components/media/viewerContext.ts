import { createContext, useContext } from "react"
import type { SharedValue } from "react-native-reanimated"

/** What a `ViewerFrame` offers to the media inside it. */
interface ViewerControls {
  /** True while the media is dragged vertically. */
  isPulling: SharedValue<boolean>
  toggleBars: () => void
  closeViewer: () => void
}

export const ViewerContext = createContext<ViewerControls | null>(null)

export function useViewerControls(): ViewerControls {
  const controls = useContext(ViewerContext)
  if (!controls) throw new Error("useViewerControls was called outside ViewerFrame")
  return controls
}
