import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import type { JobOptions } from "@/core/async/job"
import type { AttachmentDraft } from "@/core/attachments/drafts"
import { sendDraft } from "@/core/attachments/sendDraft"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { type Job, useJob } from "@/hooks/useJob"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { describeRefusal } from "../describeRefusal"
import type { SendTarget } from "../sendTarget"

export interface DraftItem {
  draft: AttachmentDraft
  caption: string
}

export interface DraftEditorOptions {
  drafts: AttachmentDraft[]
  target: SendTarget
  onClose: () => void
}

export interface DraftEditor {
  /** The drafts that have been neither sent nor removed. */
  items: DraftItem[]
  isViewOnce: boolean
  isSending: boolean
  job: Job<number>
  setIsViewOnce: (isViewOnce: boolean) => void
  setCaption: (draft: AttachmentDraft, caption: string) => void
  removeItem: (draft: AttachmentDraft) => void
  sendItems: () => void
  requestClose: () => void
}

/** The send preview's state. A refusal or a cancel leaves the unsent items and their captions. */
export function useDraftEditor({ drafts, target, onClose }: DraftEditorOptions): DraftEditor {
  const vault = useVault()
  const showToast = useToast()
  const job = useJob<number>()
  const [items, setItems] = useState(() => drafts.map((draft) => ({ draft, caption: "" })))
  const [isViewOnce, setIsViewOnce] = useState(false)

  function removeItem(draft: AttachmentDraft): void {
    setItems((current) => current.filter((item) => item.draft !== draft))
  }

  function setCaption(draft: AttachmentDraft, caption: string): void {
    setItems((current) => current.map((item) => (item.draft === draft ? { draft, caption } : item)))
  }

  async function sendInOrder({ signal, onProgress }: Required<JobOptions<number>>): Promise<void> {
    for (const [index, { draft, caption }] of items.entries()) {
      const result = await sendDraft(vault, draft, {
        caption,
        signal,
        contactId: target.contactId,
        viewOnce: isViewOnce,
        replyToId: index === 0 ? target.replyToId : null,
        onProgress: (fraction) => onProgress((index + fraction) / items.length),
      })
      if (result.status !== "queued")
        return showToast({ message: describeRefusal(result), tone: "danger" })
      removeItem(draft)
      target.onSent()
    }
    onClose()
  }

  const send = useAction(() => {
    Keyboard.dismiss()
    return job.runJob(sendInOrder)
  })
  const requestClose = useCloseConfirmation(items, onClose)
  const commands = {
    setIsViewOnce,
    setCaption,
    removeItem,
    requestClose,
    sendItems: () => send.run(),
  }
  return { items, isViewOnce, isSending: send.isPending, job, ...commands }
}

function useCloseConfirmation(items: DraftItem[], onClose: () => void): () => void {
  const { t } = useTranslation()
  const { confirmAction } = useDialogs()

  const close = useAction(async () => {
    const hasCaption = items.some(({ caption }) => caption.trim() !== "")
    const question = t("attachments.preview.discard", { returnObjects: true })
    if (!hasCaption || (await confirmAction({ ...question, isDestructive: true }))) onClose()
  })
  return () => close.run()
}
