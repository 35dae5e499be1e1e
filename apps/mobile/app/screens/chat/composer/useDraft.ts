import { useEffect, useState } from "react"

import { saveDraft } from "@/core/chat/contacts/contactCommands"
import { sendText } from "@/core/chat/messages/sendMessage"
import type { ChatContact } from "@/core/chat/types"
import { runInBackground } from "@/core/session/backgroundTask"
import { useAction } from "@/hooks/useAction"
import { useVault } from "@/hooks/useVault"

export interface ComposerInput {
  text: string
  changeText: (text: string) => void
  submitText: () => void
}

/** The next message's text. Every change is stored at once, because locking is synchronous. */
export function useDraft(
  contact: ChatContact,
  replyToId: string | null,
  onSent: () => void,
): ComposerInput {
  const vault = useVault()
  const [text, setText] = useState(contact.draft)
  const sending = useAction(async (body: string) => {
    try {
      const { status } = await sendText(vault, contact.id, body, replyToId)
      if (status === "queued") onSent()
    } catch (error) {
      setText((laterText) => body + laterText)
      throw error
    }
  })

  useEffect(
    () => () => {
      vault.chat.reportTyping(contact.id, false)
      // `saveDraft` emits no change, so the chats list shows the draft only from here on.
      vault.changes.emit(["chats"])
    },
    [contact.id, vault],
  )

  return {
    text,
    changeText(nextText) {
      setText(nextText)
      vault.chat.reportTyping(contact.id, nextText !== "")
      runInBackground(vault, saveDraft(vault, contact.id, nextText))
    },
    submitText() {
      setText("")
      vault.chat.reportTyping(contact.id, false)
      sending.run(text)
    },
  }
}
