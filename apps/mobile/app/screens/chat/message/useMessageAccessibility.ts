import { useTranslation } from "react-i18next"
import type { AccessibilityProps } from "react-native"

import type { Message } from "@/core/chat/types"
import { formatTime } from "@/i18n/formatDate"
import { i18n } from "@/i18n/i18n"

import { useAllowedActions, useConversation } from "../conversation/ConversationContext"
import { describeMessage, getAuthorName } from "../describeMessage"
import { splitLinks } from "./splitLinks"

interface ScreenReaderAction {
  name: string
  label: string
  run: () => void
}

/** Reads a message as one sentence, and offers its menu, quote and links as actions. */
export function useMessageAccessibility(
  message: Message,
  openMenu: () => void,
): AccessibilityProps {
  const { t } = useTranslation()
  const { contactName, runCommand, openLink, scrollToMessage } = useConversation()
  const { quote, body } = message

  const actions = useAllowedActions(message).map((action): ScreenReaderAction => ({
    name: action,
    label: t(`chat.menu.actions.${action}`),
    run: action === "react" ? openMenu : () => runCommand({ action, message }),
  }))
  if (quote) {
    const label = t("chat.message.showQuote")
    actions.push({ name: "showQuote", label, run: () => scrollToMessage(quote.sequence) })
  }
  for (const url of new Set(splitLinks(body ?? "").flatMap((segment) => segment.url ?? []))) {
    actions.push({ name: url, label: t("chat.link.openUrl", { url }), run: () => openLink(url) })
  }

  return {
    accessible: true,
    role: "group",
    "aria-label": getSpokenLabel(message, contactName),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  }
}

/** Example: `You: See you at eight, Edited, 9:40, Delivered`. */
function getSpokenLabel(message: Message, contactName: string): string {
  const { quote, direction, editedAt, deletedForAll, state } = message
  const name = getAuthorName(message, contactName)
  return [
    i18n.t("chat.message.summary", { name, text: describeMessage(message) }),
    quote && i18n.t("chat.message.quoteSummary", { text: describeMessage(quote) }),
    editedAt !== null && !deletedForAll && i18n.t("chat.message.edited"),
    formatTime(message.sentAt),
    direction === "out" && !deletedForAll && i18n.t(`chat.message.states.${state}`),
  ]
    .filter(Boolean)
    .join(", ")
}
