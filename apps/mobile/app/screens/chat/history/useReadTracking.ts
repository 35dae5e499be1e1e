import { useIsFocused } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

import { getUnreadMarker, markChatRead } from "@/core/chat/messages/unread"
import { runInBackground } from "@/core/session/backgroundTask"
import { useIsAppActive } from "@/hooks/useSession"
import { useVault } from "@/hooks/useVault"
import { i18n } from "@/i18n/i18n"

/** Marks the chat read while the user can see its latest message. Returns the unread count. */
export function useReadTracking(contactId: string, isAtLatest: boolean): number {
  const vault = useVault()
  const isFocused = useIsFocused()
  const isAppActive = useIsAppActive()
  const isReading = isAtLatest && isFocused && isAppActive
  const { data: marker } = useQuery({
    queryKey: ["messages", contactId, "unread"],
    queryFn: () => getUnreadMarker(vault, contactId),
  })

  useEffect(() => {
    if (!marker || !isReading) return
    const announcement = i18n.t("chat.conversation.newMessages", { count: marker.count })
    AccessibilityInfo.announceForAccessibility(announcement)
    runInBackground(vault, markChatRead(vault, contactId))
  }, [contactId, isReading, marker, vault])
  return marker?.count ?? 0
}
