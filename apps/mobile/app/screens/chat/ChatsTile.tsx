import MessageCircle from "lucide-react-native/icons/message-circle"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ShortcutTile } from "@/components/ShortcutTile"
import { useStackNavigation } from "@/navigators/stack"

import { useChatSummaries, useUnreadTotal } from "./chatQueries"

export function ChatsTile(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const chatCount = useChatSummaries().data?.length
  const unreadCount = useUnreadTotal()

  function getSummary(): string {
    if (unreadCount > 0) return t("chat.unread", { count: unreadCount })
    if (chatCount === undefined) return t("common.loading")
    return chatCount > 0 ? t("chat.list.tileCount", { count: chatCount }) : t("chat.list.tileEmpty")
  }

  return (
    <ShortcutTile
      icon={MessageCircle}
      title={t("common.tabs.chats")}
      summary={getSummary()}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Tabs", { screen: "Chats" })}
    />
  )
}
