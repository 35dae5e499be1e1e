import type { FlashListRef } from "@shopify/flash-list"
import { type RefObject, useEffect, useEffectEvent, useState } from "react"
import { Keyboard } from "react-native"

import { useAction } from "@/hooks/useAction"
import { useVault } from "@/hooks/useVault"
import { waitForPaint } from "@/hooks/waitForPaint"

import type { HistoryItem } from "./historyItems"
import { getLatestAnchor } from "./historyRange"
import type { PagedHistory } from "./useHistory"

const HIGHLIGHT_MS = 2000
/** FlashList ignores scroll events for 100 ms after it corrects its offset. */
const OFFSET_CORRECTION_MS = 200
const SCROLL_ANIMATION_MS = 500

interface HistoryScrollParams {
  contactId: string
  history: PagedHistory
  items: HistoryItem[]
  listRef: RefObject<FlashListRef<HistoryItem> | null>
}

export interface HistoryScroller {
  scrollToLatest: () => void
  /** Loads the message first if necessary, and highlights it. */
  scrollToMessage: (sequence: number) => void
}

interface HistoryScroll extends HistoryScroller {
  isAtLatest: boolean
  highlightedSequence: number | null
  setIsAtEnd: (isAtEnd: boolean) => void
}

export function useHistoryScroll({
  contactId,
  history,
  items,
  listRef,
}: HistoryScrollParams): HistoryScroll {
  const vault = useVault()
  const [isAtEnd, setIsAtEnd] = useState(true)
  const [highlightedSequence, setHighlightedSequence] = useState<number | null>(null)
  const { hasNewer, jumpCount, range, followsLatest } = history.loaded ?? {}
  const isAtLatest = isAtEnd && hasNewer === false

  // `jumpCount` restarts the timeout once the highlighted message has loaded.
  useEffect(() => {
    if (highlightedSequence === null) return undefined
    return vault.services.clock.scheduleTimeout(() => setHighlightedSequence(null), HIGHLIGHT_MS)
  }, [highlightedSequence, jumpCount, vault])

  // FlashList's offset correction for dropped rows can cancel its own scroll to the end.
  useEffect(() => {
    if (!followsLatest) return undefined
    const scrollToEnd = (): void => listRef.current?.scrollToEnd({ animated: false })
    return vault.services.clock.scheduleTimeout(scrollToEnd, OFFSET_CORRECTION_MS)
  }, [followsLatest, listRef, range, vault])

  // After such a correction, FlashList's scroll to a new message can also end a row short.
  const latestSequence = items.at(-1)?.sequence
  const completeScroll = useEffectEvent(() => {
    if (isAtLatest) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
  })
  useEffect(
    () => vault.services.clock.scheduleTimeout(() => completeScroll(), SCROLL_ANIMATION_MS),
    [latestSequence, vault],
  )

  const { run: scrollToLatest } = useAction(async () => {
    // At the end, the list follows new messages by itself.
    if (isAtLatest) return
    if (hasNewer) return history.jumpToAnchor(await getLatestAnchor(vault, contactId))
    // A message that was just sent must be in the list before its end is measured.
    await history.reloadRange()
    await waitForPaint()
    listRef.current?.scrollToEnd({ animated: true })
  })

  function scrollToMessage(sequence: number): void {
    const index = items.findIndex((item) => item.type === "message" && item.sequence === sequence)
    const visible = listRef.current?.computeVisibleIndices()
    const isFullyVisible = visible && index > visible.startIndex && index < visible.endIndex
    // An open keyboard moves the top of the list out of view.
    Keyboard.dismiss()
    setHighlightedSequence(sequence)
    // From the end of the list, FlashList's own scroll to the bottom would undo `scrollToIndex`.
    if (!isFullyVisible) history.jumpToAnchor(sequence)
  }

  return { isAtLatest, highlightedSequence, setIsAtEnd, scrollToLatest, scrollToMessage }
}
