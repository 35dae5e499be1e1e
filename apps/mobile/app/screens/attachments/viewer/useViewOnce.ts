import { useCallback, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { openProtectedViewing } from "@/core/attachments/openProtectedViewing"
import type { ViewOnceViewing } from "@/core/chat/messages/viewOnce"
import type { Message } from "@/core/chat/types"
import { runInBackground } from "@/core/session/backgroundTask"
import { useAction } from "@/hooks/useAction"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

interface ViewOnce {
  /** Set from the tap until the viewing ends. */
  message: Message | null
  /** Null while the item is being decrypted. */
  viewing: ViewOnceViewing | null
  openMessage: (message: Message) => void
  closeViewing: () => void
}

/** Holds the one viewing of a view-once item, which unmounting ends. */
export function useViewOnce(): ViewOnce {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const [message, setMessage] = useState<Message | null>(null)
  const [viewing, setViewing] = useState<ViewOnceViewing | null>(null)
  // A second tap before the next render would use up an item that is never shown.
  const isBusyRef = useRef(false)
  const closeViewing = useCallback(() => {
    if (viewing) runInBackground(vault, viewing.close())
  }, [vault, viewing])
  useEffect(() => closeViewing, [closeViewing])

  async function showUntilClosed(target: Message): Promise<void> {
    const result = await openProtectedViewing(vault, target)
    if (result.status !== "opened") {
      return showToast({
        message: t(`attachments.viewOnce.refusals.${result.status}`),
        tone: "danger",
      })
    }
    const { signal } = result.viewing
    if (signal.aborted) return
    setViewing(result.viewing)
    await new Promise((resolve) => signal.addEventListener("abort", resolve))
  }

  const opening = useAction(async (target: Message) => {
    if (isBusyRef.current) return
    isBusyRef.current = true
    setMessage(target)
    try {
      await showUntilClosed(target)
    } finally {
      isBusyRef.current = false
      setMessage(null)
      setViewing(null)
    }
  })

  return { message, viewing, openMessage: opening.run, closeViewing }
}
