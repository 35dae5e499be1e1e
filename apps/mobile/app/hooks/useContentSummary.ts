import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { type ContentSummary, getContentSummary } from "@/core/settings/contentSummary"

import { useVault } from "./useVault"

export function useContentSummary(): UseQueryResult<ContentSummary> {
  const vault = useVault()
  // While a confirmation is on screen, only a chat can appear by itself.
  return useQuery({
    queryKey: ["chats", "contentSummary"],
    queryFn: () => getContentSummary(vault),
  })
}
