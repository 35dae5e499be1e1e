import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { MediaPager } from "@/components/media/MediaPager"
import type { VideoPlayback } from "@/components/media/VideoPlayback"
import type { VaultItem } from "@/core/vault/tables"

import { ItemPage } from "./ItemPage"

interface ItemPagerProps {
  items: (VaultItem | null)[]
  index: number
  playback: VideoPlayback
  onIndexChange: (index: number) => void
}

export function ItemPager({ items, index, playback, onIndexChange }: ItemPagerProps): ReactElement {
  const { t } = useTranslation()
  const currentItem = items[index]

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
        pages={items}
        index={index}
        onIndexChange={onIndexChange}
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
