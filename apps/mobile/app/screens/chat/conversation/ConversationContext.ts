import { createContext, type RefObject, useContext } from "react"
import type { View } from "react-native"

import { getMessageActions, type MessageAction } from "@/core/chat/messages/messageActions"
import type { Message } from "@/core/chat/types"
import { useServices } from "@/hooks/useSession"

/** The actions that need no further input. */
export type MenuAction = Exclude<MessageAction, "react">

export type MessageCommand = { message: Message } & (
  { action: MenuAction } | { action: "react"; emoji: string | null }
)

export interface MenuTarget {
  message: Message
  /** The menu opens at this view's position. */
  bubbleRef: RefObject<View | null>
}

/** What every message needs from its conversation. A change renders all of them again. */
export interface ConversationValue {
  contactName: string
  isReadOnly: boolean
  runCommand: (command: MessageCommand) => void
  openMenu: (target: MenuTarget) => void
  openLink: (url: string) => void
  scrollToMessage: (sequence: number) => void
}

export const ConversationContext = createContext<ConversationValue | null>(null)

export function useConversation(): ConversationValue {
  const conversation = useContext(ConversationContext)
  if (!conversation) throw new Error("useConversation was called outside ConversationContext")
  return conversation
}

export function useAllowedActions(message: Message): MessageAction[] {
  const { isReadOnly } = useConversation()
  const { clock } = useServices()
  return getMessageActions(message, { disconnected: isReadOnly }, clock.getCurrentTimeMs())
}
