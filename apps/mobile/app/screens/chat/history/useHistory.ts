import { keepPreviousData, useQuery } from "@tanstack/react-query"
import { useState } from "react"

import { useVault } from "@/hooks/useVault"

import {
  createRange,
  extendRange,
  type LoadedRange,
  loadRange,
  type PagingDirection,
  shouldExtendRange,
} from "./historyRange"

interface RangeRequest extends Pick<LoadedRange, "range"> {
  /** Changes when the range was replaced instead of extended. */
  jumpCount: number
  /** The range dropped rows while the latest message was on screen. */
  followsLatest?: boolean
}

export interface PagedHistory {
  loaded?: LoadedRange & RangeRequest
  isError: boolean
  reloadRange: () => Promise<unknown>
  loadPage: (direction: PagingDirection, isAtLatest: boolean) => void
  jumpToAnchor: (anchor: number) => void
}

export function useHistory(contactId: string, initialAnchor: number): PagedHistory {
  const vault = useVault()
  const [request, setRequest] = useState<RangeRequest>({
    range: createRange(initialAnchor),
    jumpCount: 0,
  })
  const { range, jumpCount } = request
  const { data, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: ["messages", contactId, "history", request],
    queryFn: async () => ({ ...(await loadRange(vault, contactId, range)), ...request }),
    placeholderData: keepPreviousData,
    // Only the rows on screen are compared, by `MessageRow`.
    structuralSharing: false,
  })

  return {
    loaded: data,
    isError,
    reloadRange: refetch,
    loadPage(direction, isAtLatest) {
      if (!data || isPlaceholderData || !shouldExtendRange(data, direction)) return
      const nextRange = extendRange(data, direction)
      const dropsRows = nextRange.anchor !== range.anchor
      setRequest({ range: nextRange, jumpCount, followsLatest: isAtLatest && dropsRows })
    },
    jumpToAnchor: (anchor) => setRequest({ range: createRange(anchor), jumpCount: jumpCount + 1 }),
  }
}
