import type { ChatContact, MessagePreview } from "@/core/chat/types"
import { formatDuration } from "@/i18n/formatQuantity"
import { i18n } from "@/i18n/i18n"

export function getContactName({ alias }: ChatContact): string {
  return alias ?? i18n.t("chat.unnamedContact")
}

export function getAuthorName({ direction }: MessagePreview, contactName: string): string {
  return direction === "out" ? i18n.t("chat.you") : contactName
}

/** Returns the one line that stands for `message` in a quote, the chats list or a screen reader. */
export function describeMessage(message: MessagePreview): string {
  const { type, attachment } = message
  const text = message.body?.replace(/\s+/g, " ")
  if (message.deletedForAll) return i18n.t("chat.message.deleted")
  if (type === "system") return i18n.t("chat.message.safetyNumberChanged")
  if (type === "text") return text ?? ""
  if (message.viewOnce) return i18n.t(`chat.message.viewOnce.${type === "video" ? type : "photo"}`)

  const detail = type === "voice" ? formatDuration(attachment?.durationSec ?? 0) : text
  return [i18n.t(`chat.message.types.${type}`), detail].filter(Boolean).join(" · ")
}
