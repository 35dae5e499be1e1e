import { MAX_TEXT_LENGTH } from "@/core/chat/limits"
import type { ChatContact, Message } from "@/core/chat/types"

import { useCurrentMessage } from "../chatQueries"
import { type ComposerInput, useDraft } from "./useDraft"
import { useMessageEdit } from "./useMessageEdit"

export interface ComposerTarget {
  mode: "reply" | "edit"
  message: Message
}

export interface ComposerProps {
  contact: ChatContact
  target: ComposerTarget | null
  onClearTarget: () => void
  onSent: () => void
}

interface ComposerState extends ComposerInput {
  /** Null once the target's message is deleted. */
  target: ComposerTarget | null
  replyToId: string | null
  isEditing: boolean
  /** By how many characters the text exceeds `MAX_TEXT_LENGTH`. */
  excessLength: number
  canSubmit: boolean
}

export function useComposer({
  contact,
  target,
  onClearTarget,
  onSent,
}: ComposerProps): ComposerState {
  const message = useCurrentMessage(target?.message ?? null)
  const mode = message && !message.deletedForAll ? target?.mode : undefined
  const replyToId = message && mode === "reply" ? message.id : null
  const isEditing = mode === "edit"
  const draft = useDraft(contact, replyToId, onSent)
  const edit = useMessageEdit(target && isEditing ? target.message : null, onClearTarget)
  const input = isEditing ? edit : draft
  const { length } = input.text.trim()

  return {
    ...input,
    target: message && mode ? { mode, message } : null,
    replyToId,
    isEditing,
    excessLength: Math.max(0, length - MAX_TEXT_LENGTH),
    canSubmit: length > 0 && length <= MAX_TEXT_LENGTH,
  }
}
