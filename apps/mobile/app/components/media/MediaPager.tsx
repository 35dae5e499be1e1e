import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type PanGestureEvent,
} from "react-native-zoom-toolkit"

import type { ImageSize } from "@/services/mediaProcessor"
import { TRANSITION_MS } from "@/theme/theme"

import { computePageStep } from "./computePageStep"
import { usePullToClose } from "./usePullToClose"
import { useViewerControls } from "./viewerContext"

const MAX_SCALE = 4
const PAGE_GAP = 24
/** The current page and its two neighbors. */
const MOUNTED_PAGE_COUNT = 3
const SLIDE_TIMING = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) }

interface MediaPage {
  id: string
  /** Null makes the page fill the frame. */
  width: number | null
  height: number | null
}

interface MediaPagerProps<Page extends MediaPage> {
  /** A page that is not loaded is null. */
  pages: (Page | null)[]
  index?: number
  /** The content fills a box of the page's aspect ratio, and receives no touches. */
  renderPage: (page: Page) => ReactNode
  /** Must keep its identity, because `Gallery` holds on to the first one. */
  onIndexChange?: (index: number) => void
}

/** Pages inside a `ViewerFrame`, with swipe, pinch, double-tap, and swipe down to close. */
export function MediaPager<Page extends MediaPage>({
  pages,
  index = 0,
  renderPage,
  onIndexChange,
}: MediaPagerProps<Page>): ReactElement {
  const { toggleBars } = useViewerControls()
  const pullHandlers = usePullToClose()
  const [frameSize, setFrameSize] = useState<ImageSize>(useWindowDimensions())
  const slideOffset = useSharedValue(0)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: slideOffset.get() }] }))
  const galleryRef = useRef<GalleryRefType>(null)
  const pageId = pages[index]?.id
  const [galleryIndex, setGalleryIndex] = useState(index)

  useEffect(() => {
    if (index !== galleryIndex) galleryRef.current?.setIndex(index)
  }, [galleryIndex, index])
  // A page that replaces a removed one must not inherit its zoom.
  useEffect(() => galleryRef.current?.reset(false), [pageId])

  function handleIndexChange(nextIndex: number): void {
    setGalleryIndex(nextIndex)
    onIndexChange?.(nextIndex)
  }

  function handlePanEnd(pan: PanGestureEvent): void {
    const pageWidth = frameSize.width + PAGE_GAP
    const step = computePageStep(pan, pageWidth)
    if (step === 0 || !pages[index + step] || galleryRef.current?.getState().scale !== 1) return
    galleryRef.current.setIndex(index + step)
    slideOffset.set(step * pageWidth + pan.translationX)
    slideOffset.set(withTiming(0, SLIDE_TIMING))
  }

  function renderPageAt(pageIndex: number): ReactElement {
    const page = pages[pageIndex]
    return page ? <View style={fitPage(page, frameSize)}>{renderPage(page)}</View> : <View />
  }

  return (
    <View onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)} style={styles.frame}>
      <Animated.View style={[styles.frame, slideStyle]}>
        <Gallery
          ref={galleryRef}
          // A worklet in `Gallery` captures `data`, which copies every element to the UI thread.
          data={new Array<null>(pages.length).fill(null)}
          initialIndex={index}
          keyExtractor={(_, pageIndex) => pages[pageIndex]?.id ?? String(pageIndex)}
          renderItem={(_, pageIndex) => renderPageAt(pageIndex)}
          gap={PAGE_GAP}
          maxScale={MAX_SCALE}
          windowSize={MOUNTED_PAGE_COUNT}
          tapOnEdgeToItem={false}
          onIndexChange={handleIndexChange}
          onTap={toggleBars}
          onPanEnd={handlePanEnd}
          {...pullHandlers}
        />
      </Animated.View>
    </View>
  )
}

function fitPage({ width, height }: MediaPage, frameSize: ImageSize): ImageSize {
  if (width && height) return fitContainer(width / height, frameSize)
  return { width: frameSize.width, height: frameSize.height }
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } })
