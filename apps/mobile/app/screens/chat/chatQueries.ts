import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { useStore } from "zustand"

import {
  getChatContact,
  getUnreadTotal,
  listChatSummaries,
} from "@/core/chat/contacts/contactQueries"
import { getMessage } from "@/core/chat/messages/history"
import type { ChatContact, ChatSummary, ConnectionState, Message } from "@/core/chat/types"
import { useVault } from "@/hooks/useVault"

export type UnavailableState = Extract<ConnectionState, "unconfigured" | "moved" | "revoked">

export function useChatSummaries(): UseQueryResult<ChatSummary[]> {
  const vault = useVault()
  return useQuery({ queryKey: ["chats", "summaries"], queryFn: () => listChatSummaries(vault) })
}

export function useUnreadTotal(): number {
  const vault = useVault()
  const query = useQuery({ queryKey: ["chats", "unread"], queryFn: () => getUnreadTotal(vault) })
  return query.data ?? 0
}

export function useChatContact(contactId: string): UseQueryResult<ChatContact | null> {
  const vault = useVault()
  return useQuery({
    queryKey: ["chats", "contact", contactId],
    queryFn: () => getChatContact(vault, contactId),
  })
}

/** Follows the changes to a message that was captured earlier. Returns null once it is removed. */
export function useCurrentMessage(message: Message | null): Message | null {
  const vault = useVault()
  return useQuery({
    queryKey: ["messages", message?.contactId, "single", message?.id],
    queryFn: () => message && getMessage(vault, message),
    initialData: message,
  }).data
}

export function useConnectionState(): ConnectionState {
  return useStore(useVault().chat.connectionStore)
}

/** Returns why no chat can be written to, or null when waiting for the network is enough. */
export function useUnavailableState(): UnavailableState | null {
  return useStore(useVault().chat.connectionStore, (state) =>
    state === "unconfigured" || state === "moved" || state === "revoked" ? state : null,
  )
}

export function useIsPeerTyping({ relayUserId, disconnected }: ChatContact): boolean {
  return useStore(
    useVault().chat.typingStore,
    (typingByPeer) => !disconnected && Boolean(typingByPeer[relayUserId]),
  )
}
