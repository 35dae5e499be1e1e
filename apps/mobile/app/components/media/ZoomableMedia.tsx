import type { ReactElement, ReactNode } from "react"

import type { ImageSize } from "@/services/mediaProcessor"

import { MediaPager } from "./MediaPager"

interface ZoomableMediaProps {
  /** The picture's upright size, which limits panning to its edges. */
  size?: ImageSize | null
  /** A `PhotoPicture` or a `VideoPicture`. */
  children: ReactNode
}

/** One picture inside a `ViewerFrame`, with pinch, double-tap, and swipe down to close. */
export function ZoomableMedia({ size, children }: ZoomableMediaProps): ReactElement {
  const page = { id: "media", width: size?.width ?? null, height: size?.height ?? null }
  return <MediaPager pages={[page]} renderPage={() => children} />
}
