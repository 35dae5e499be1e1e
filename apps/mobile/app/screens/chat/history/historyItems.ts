import { isSameDay } from "date-fns/isSameDay"

import type { UnreadMarker } from "@/core/chat/messages/unread"
import type { Message } from "@/core/chat/types"
import { MINUTE_MS } from "@/core/units"

import type { LoadedRange } from "./historyRange"

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS

/** A label has the `sequence` of the message below it. */
export type HistoryItem = { sequence: number } & (
  | { type: "intro" }
  | { type: "day"; timeMs: number }
  | { type: "unread"; count: number }
  | { type: "message"; message: Message; isGroupStart: boolean }
)

export function buildHistoryItems(
  { messages, hasOlder }: Pick<LoadedRange, "messages" | "hasOlder">,
  unreadMarker: UnreadMarker | null,
): HistoryItem[] {
  return messages.flatMap((message, index) => {
    const { sequence, sentAt } = message
    const previous = messages[index - 1]
    const isChatStart = !previous && !hasOlder
    const isDayStart = previous ? !isSameDay(previous.sentAt, sentAt) : isChatStart

    const labels: HistoryItem[] = []
    if (isChatStart) labels.push({ type: "intro", sequence })
    if (isDayStart) labels.push({ type: "day", sequence, timeMs: sentAt })
    if (sequence === unreadMarker?.sequence) labels.push({ type: "unread", ...unreadMarker })
    const isGroupStart = labels.length > 0 || !previous || !isSameGroup(previous, message)
    return [...labels, { type: "message", sequence, message, isGroupStart }]
  })
}

function isSameGroup(previous: Message, message: Message): boolean {
  return (
    previous.type !== "system" &&
    previous.direction === message.direction &&
    message.sentAt - previous.sentAt <= MAX_GROUP_GAP_MS
  )
}
