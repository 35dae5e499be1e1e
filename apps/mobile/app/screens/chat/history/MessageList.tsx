import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, type Ref } from "react"
import { type NativeScrollEvent, StyleSheet } from "react-native"

import type { HistoryItem } from "./historyItems"
import { ChatIntro, DaySeparator, UnreadSeparator } from "./HistoryLabels"
import type { PagingDirection } from "./historyRange"
import { MessageRow } from "../message/MessageRow"
import { SystemMessage } from "../message/SystemMessage"

/** Both are fractions of the list's height. */
const AT_END_THRESHOLD = 0.2
const PAGING_THRESHOLD = 1

interface MessageListProps {
  items: HistoryItem[]
  /** The list opens at the first item from this sequence on, or at its end if there is none. */
  initialSequence: number
  highlightedSequence: number | null
  /** False while newer pages remain, since appending one must not scroll past it. */
  followsNewMessages: boolean
  onEdgeReached: (direction: PagingDirection) => void
  onAtEndChange: (isAtEnd: boolean) => void
  ref: Ref<FlashListRef<HistoryItem>>
}

export function MessageList({
  items,
  initialSequence,
  highlightedSequence,
  followsNewMessages,
  onEdgeReached,
  onAtEndChange,
  ref,
}: MessageListProps): ReactElement {
  const initialIndex = items.findIndex(({ sequence }) => sequence >= initialSequence)

  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={({ type, sequence }) => `${type}-${sequence}`}
      getItemType={(item) => (item.type === "message" ? item.message.type : item.type)}
      renderItem={({ item }) => renderItem(item, item.sequence === highlightedSequence)}
      initialScrollIndex={initialIndex < 0 ? undefined : initialIndex}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: followsNewMessages ? AT_END_THRESHOLD : undefined,
      }}
      onStartReached={() => onEdgeReached("older")}
      onStartReachedThreshold={PAGING_THRESHOLD}
      onEndReached={() => onEdgeReached("newer")}
      onEndReachedThreshold={PAGING_THRESHOLD}
      onScroll={({ nativeEvent }) => onAtEndChange(isScrolledToEnd(nativeEvent))}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

function renderItem(item: HistoryItem, isHighlighted: boolean): ReactElement {
  switch (item.type) {
    case "intro":
      return <ChatIntro />
    case "day":
      return <DaySeparator timeMs={item.timeMs} />
    case "unread":
      return <UnreadSeparator count={item.count} />
    case "message": {
      const { message, isGroupStart } = item
      if (message.type === "system") return <SystemMessage message={message} />
      return (
        <MessageRow message={message} isGroupStart={isGroupStart} isHighlighted={isHighlighted} />
      )
    }
  }
}

function isScrolledToEnd(event: NativeScrollEvent): boolean {
  const visibleHeight = event.layoutMeasurement.height
  const distance = event.contentSize.height - event.contentOffset.y - visibleHeight
  return distance <= AT_END_THRESHOLD * visibleHeight
}

const styles = StyleSheet.create({ content: { paddingBottom: 6 } })
