import { useState } from "react"
import { useTranslation } from "react-i18next"

import { editMessage } from "@/core/chat/messages/changeMessage"
import type { Message } from "@/core/chat/types"
import { useAction } from "@/hooks/useAction"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import type { ComposerInput } from "./useDraft"

/** The new text of `message`, separate from the draft. A refused edit keeps what was typed. */
export function useMessageEdit(message: Message | null, onSaved: () => void): ComposerInput {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const [edit, setEdit] = useState({ message, text: message?.body ?? "" })
  if (edit.message !== message) setEdit({ message, text: message?.body ?? "" })
  const { text } = edit

  const saving = useAction(async () => {
    if (!message) return
    const { status } = await editMessage(vault, message, text)
    if (status === "done") onSaved()
    else showToast({ message: t("chat.composer.editExpired"), tone: "danger" })
  })

  return {
    text,
    changeText: (nextText) => setEdit({ message, text: nextText }),
    submitText: saving.run,
  }
}
