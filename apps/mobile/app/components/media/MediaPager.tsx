import { type ReactElement, type ReactNode, type Ref, useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { clamp, useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from "react-native-zoom-toolkit"

import type { ImageSize } from "@/services/mediaProcessor"

import { useViewerControls } from "./viewerContext"

const DISMISS_DISTANCE = 120
const DISMISS_VELOCITY = 900
const MAX_SCALE = 4
const PAGE_GAP = 24
/** The current page and its two neighbors. */
const MOUNTED_PAGE_COUNT = 3

export interface MediaPage {
  id: string
  /** Null makes the page fill the frame. */
  width: number | null
  height: number | null
}

interface MediaPagerProps<Page extends MediaPage> {
  pages: Page[]
  /** The content fills a box of the page's aspect ratio, and receives no touches. */
  renderPage: (page: Page) => ReactNode
  initialIndex?: number
  onIndexChange?: (index: number) => void
  ref?: Ref<GalleryRefType>
}

/** Pages inside a `ViewerFrame`, with swipe, pinch, double-tap, and swipe down to close. */
export function MediaPager<Page extends MediaPage>({
  pages,
  renderPage,
  ...props
}: MediaPagerProps<Page>): ReactElement {
  const { dismissFraction, toggleBars, closeViewer } = useViewerControls()
  const [frameSize, setFrameSize] = useState<ImageSize>(useWindowDimensions())
  const hasClosed = useSharedValue(false)

  function handlePull({ translateY, velocityY, released }: VerticalPullOptions): void {
    "worklet"
    dismissFraction.set(clamp(translateY / DISMISS_DISTANCE, 0, 1))
    const isDismissal = translateY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY
    // `released` is reported on every frame while the page animates back.
    if (!released || !isDismissal || hasClosed.get()) return
    hasClosed.set(true)
    scheduleOnRN(closeViewer)
  }

  return (
    <View onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)} style={styles.fill}>
      <Gallery
        data={pages}
        keyExtractor={({ id }) => id}
        renderItem={(page) => <View style={fitPage(page, frameSize)}>{renderPage(page)}</View>}
        gap={PAGE_GAP}
        maxScale={MAX_SCALE}
        windowSize={MOUNTED_PAGE_COUNT}
        tapOnEdgeToItem={false}
        onTap={toggleBars}
        onVerticalPull={handlePull}
        {...props}
      />
    </View>
  )
}

function fitPage({ width, height }: MediaPage, frameSize: ImageSize): ImageSize {
  if (width && height) return fitContainer(width / height, frameSize)
  return { width: frameSize.width, height: frameSize.height }
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
