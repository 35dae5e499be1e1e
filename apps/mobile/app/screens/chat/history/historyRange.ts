import { listMessages } from "@/core/chat/messages/history"
import type { Message } from "@/core/chat/types"
import type { VaultContext } from "@/core/session/context"

export const PAGE_SIZE = 50
/** Every change reloads the whole range, so its size bounds the cost of a new message. */
export const MAX_LOADED_COUNT = 4 * PAGE_SIZE

/**
 * Up to `olderCount` messages below the sequence `anchor`, and `newerCount` from it on. The anchor
 * is fixed, so a new message is appended and moves no row that is on screen.
 */
interface HistoryRange {
  anchor: number
  olderCount: number
  newerCount: number
}

export interface LoadedRange {
  range: HistoryRange
  /** Oldest first. */
  messages: Message[]
  hasOlder: boolean
  hasNewer: boolean
}

export type PagingDirection = "older" | "newer"

export function createRange(anchor: number): HistoryRange {
  return { anchor, olderCount: PAGE_SIZE, newerCount: PAGE_SIZE }
}

/** Returns an anchor just past the chat's last message. */
export async function getLatestAnchor(vault: VaultContext, contactId: string): Promise<number> {
  const [lastMessage] = (await listMessages(vault, contactId, null, 1)).messages
  return (lastMessage?.sequence ?? 0) + 1
}

export async function loadRange(
  vault: VaultContext,
  contactId: string,
  range: HistoryRange,
): Promise<LoadedRange> {
  const older = await listMessages(vault, contactId, { before: range.anchor }, range.olderCount)
  const newer = await listMessages(vault, contactId, { after: range.anchor - 1 }, range.newerCount)
  return {
    range,
    messages: [...older.messages, ...newer.messages],
    hasOlder: older.olderCursor !== null,
    hasNewer: newer.newerCursor !== null,
  }
}

/** The newer side is extended before it is full, so that it has room for arriving messages. */
export function shouldExtendRange(
  { range, messages, hasOlder }: LoadedRange,
  direction: PagingDirection,
): boolean {
  if (direction === "older") return hasOlder
  const newerMessages = messages.filter(({ sequence }) => sequence >= range.anchor)
  return range.newerCount - newerMessages.length < PAGE_SIZE / 2
}

/**
 * Adds a page, or drops the far end of a full range. Either way the row count changes, which
 * FlashList requires before it searches for the row that it keeps in position.
 */
export function extendRange(
  { range, messages }: LoadedRange,
  direction: PagingDirection,
): HistoryRange {
  const edgeMessage = messages.at(direction === "older" ? 0 : -1)
  if (edgeMessage && messages.length >= MAX_LOADED_COUNT) return createRange(edgeMessage.sequence)
  return direction === "older"
    ? { ...range, olderCount: range.olderCount + PAGE_SIZE }
    : { ...range, newerCount: range.newerCount + PAGE_SIZE }
}
