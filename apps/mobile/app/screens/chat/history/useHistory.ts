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

export interface PagedHistory {
  /** `jumpCount` changes when the range was replaced instead of extended. */
  loaded?: LoadedRange & { jumpCount: number }
  isError: boolean
  reloadRange: () => Promise<unknown>
  loadPage: (direction: PagingDirection) => void
  jumpToAnchor: (anchor: number) => void
}

export function useHistory(contactId: string, initialAnchor: number): PagedHistory {
  const vault = useVault()
  const [request, setRequest] = useState({ range: createRange(initialAnchor), jumpCount: 0 })
  const { range, jumpCount } = request
  const { data, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: ["messages", contactId, "history", request],
    queryFn: async () => ({ ...(await loadRange(vault, contactId, range)), jumpCount }),
    placeholderData: keepPreviousData,
    // Only the rows on screen are compared, by `MessageRow`.
    structuralSharing: false,
  })

  return {
    loaded: data,
    isError,
    reloadRange: refetch,
    loadPage(direction) {
      if (!data || isPlaceholderData || !shouldExtendRange(data, direction)) return
      setRequest({ range: extendRange(data, direction), jumpCount })
    },
    jumpToAnchor: (anchor) => setRequest({ range: createRange(anchor), jumpCount: jumpCount + 1 }),
  }
}
