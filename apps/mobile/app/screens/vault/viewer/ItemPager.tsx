import { type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { GalleryRefType } from "react-native-zoom-toolkit"

import { MediaPager } from "@/components/media/MediaPager"
import type { VideoPlayback } from "@/components/media/VideoPlayback"
import type { VaultItem } from "@/core/vault/tables"

import { ItemPage } from "./ItemPage"

interface ItemPagerProps {
  items: VaultItem[]
  index: number
  playback: VideoPlayback
  onIndexChange: (index: number) => void
}

export function ItemPager({ items, index, playback, onIndexChange }: ItemPagerProps): ReactElement {
  const { t } = useTranslation()
  const pagerRef = useRef<GalleryRefType>(null)
  const swipedItemIdRef = useRef(items[index]?.id)
  const currentItem = items[index]

  // After a removal or a screen reader's action, the pager must follow and drop its zoom.
  useEffect(() => {
    if (currentItem?.id === swipedItemIdRef.current) return
    swipedItemIdRef.current = currentItem?.id
    pagerRef.current?.setIndex(index)
  }, [currentItem?.id, index])

  function handleSwipe(nextIndex: number): void {
    swipedItemIdRef.current = items[nextIndex]?.id
    onIndexChange(nextIndex)
  }

  return (
    <View
      accessible
      accessibilityActions={[
        { name: "next", label: t("vault.viewer.next") },
        { name: "previous", label: t("vault.viewer.previous") },
      ]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        const nextIndex = actionName === "next" ? index + 1 : index - 1
        if (items[nextIndex]) onIndexChange(nextIndex)
      }}
      style={styles.fill}
    >
      <MediaPager
        ref={pagerRef}
        pages={items}
        initialIndex={index}
        onIndexChange={handleSwipe}
        renderPage={(item) => (
          <View aria-hidden={item !== currentItem} style={styles.fill}>
            <ItemPage item={item} isCurrent={item === currentItem} playback={playback} />
          </View>
        )}
      />
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
