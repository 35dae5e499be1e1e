import type { FlashListRef } from "@shopify/flash-list"
import { memo, type ReactElement, type Ref, useImperativeHandle, useMemo, useRef } from "react"
import { StyleSheet, View } from "react-native"

import type { UnreadMarker } from "@/core/chat/messages/unread"

import { buildHistoryItems, type HistoryItem } from "./historyItems"
import { HistoryPlaceholder } from "./HistoryPlaceholder"
import { JumpToLatestButton } from "./JumpToLatestButton"
import { MessageList } from "./MessageList"
import { useHistory } from "./useHistory"
import { type HistoryScroller, useHistoryScroll } from "./useHistoryScroll"
import { useReadTracking } from "./useReadTracking"

interface HistoryProps {
  contactId: string
  /** The sequence at which the list opens. */
  initialAnchor: number
  unreadMarker: UnreadMarker | null
  ref: Ref<HistoryScroller>
}

export const History = memo(function History({
  contactId,
  initialAnchor,
  unreadMarker,
  ref,
}: HistoryProps): ReactElement {
  const listRef = useRef<FlashListRef<HistoryItem>>(null)
  const history = useHistory(contactId, initialAnchor)
  const { loaded } = history
  const items = useMemo(
    () => (loaded ? buildHistoryItems(loaded, unreadMarker) : []),
    [loaded, unreadMarker],
  )
  const scroll = useHistoryScroll({ contactId, history, items, listRef })
  const unreadCount = useReadTracking(contactId, scroll.isAtLatest)
  useImperativeHandle(ref, () => scroll)

  if (!loaded || items.length === 0 || history.isError) {
    return <HistoryPlaceholder history={history} />
  }
  return (
    <View style={styles.fill}>
      <MessageList
        key={loaded.jumpCount}
        ref={listRef}
        items={items}
        initialSequence={loaded.range.anchor}
        highlightedSequence={scroll.highlightedSequence}
        followsNewMessages={!loaded.hasNewer}
        onEdgeReached={(direction) => history.loadPage(direction, scroll.isAtLatest)}
        onAtEndChange={scroll.setIsAtEnd}
      />
      {!scroll.isAtLatest && (
        <JumpToLatestButton unreadCount={unreadCount} onPress={scroll.scrollToLatest} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({ fill: { flex: 1 } })
