import { DELETE_WINDOW_MS, EDIT_WINDOW_MS } from "../limits"
import type { ChatContact, MessagePreview } from "../types"

const MESSAGE_ACTIONS = [
  "retry",
  "reply",
  "react",
  "edit",
  "copy",
  "save",
  "deleteForEveryone",
  "deleteForMe",
] as const

export type MessageAction = (typeof MESSAGE_ACTIONS)[number]

/** Returns what the user may do with `message` at `nowMs`, in menu order. Commands check it too. */
export function getMessageActions(
  message: MessagePreview,
  contact: Pick<ChatContact, "disconnected">,
  nowMs: number,
): MessageAction[] {
  if (message.type === "system" || message.deletedForAll) return ["deleteForMe"]

  const { type, attachment } = message
  const hasFailed = message.state === "failed"
  const isShared = !contact.disconnected && !hasFailed
  const isChangeable = isShared && message.direction === "out"
  const ageMs = nowMs - message.sentAt
  const isAllowed: Record<MessageAction, boolean> = {
    retry: hasFailed && !contact.disconnected && attachment?.state !== "removed",
    reply: isShared,
    react: isShared,
    edit: isChangeable && type === "text" && ageMs <= EDIT_WINDOW_MS,
    copy: message.body !== null,
    save: (type === "photo" || type === "video") && Boolean(attachment?.file),
    deleteForEveryone: isChangeable && ageMs <= DELETE_WINDOW_MS,
    deleteForMe: true,
  }
  return MESSAGE_ACTIONS.filter((action) => isAllowed[action])
}
