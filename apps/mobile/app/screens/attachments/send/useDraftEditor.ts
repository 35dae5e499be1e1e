import { useRef, useState } from "react"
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

interface SenderOptions {
  items: DraftItem[]
  isViewOnce: boolean
  target: SendTarget
  onQueued: (draft: AttachmentDraft) => void
  onFinished: () => void
}

interface Sender {
  isSending: boolean
  job: Job<number>
  sendItems: () => void
}

export interface DraftEditor extends Sender {
  /** The drafts that have been neither sent nor removed. */
  items: DraftItem[]
  selectedIndex: number
  isViewOnce: boolean
  selectIndex: (index: number) => void
  setIsViewOnce: (isViewOnce: boolean) => void
  setCaption: (draft: AttachmentDraft, caption: string) => void
  removeItem: (draft: AttachmentDraft) => void
  requestClose: () => void
}

/** The send preview's state. A refusal or a cancel leaves the unsent items and their captions. */
export function useDraftEditor({ drafts, target, onClose }: DraftEditorOptions): DraftEditor {
  const [items, setItems] = useState(() => drafts.map((draft) => ({ draft, caption: "" })))
  const [requestedIndex, selectIndex] = useState(0)
  const [isViewOnce, setIsViewOnce] = useState(false)
  const requestClose = useCloseConfirmation(items, onClose)

  function removeItem(draft: AttachmentDraft): void {
    setItems((current) => current.filter((item) => item.draft !== draft))
  }

  function setCaption(draft: AttachmentDraft, caption: string): void {
    setItems((current) => current.map((item) => (item.draft === draft ? { draft, caption } : item)))
  }

  const sender = useSender({ items, isViewOnce, target, onQueued: removeItem, onFinished: onClose })
  const selectedIndex = Math.min(requestedIndex, items.length - 1)
  const commands = { selectIndex, setIsViewOnce, setCaption, removeItem, requestClose }
  return { items, selectedIndex, isViewOnce, ...sender, ...commands }
}

function useSender({ items, isViewOnce, target, onQueued, onFinished }: SenderOptions): Sender {
  const vault = useVault()
  const showToast = useToast()
  const job = useJob<number>()
  // A second tap can arrive before the render that disables Send.
  const isSendingRef = useRef(false)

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
      if (result.status !== "queued") {
        return showToast({ message: describeRefusal(result), tone: "danger" })
      }
      onQueued(draft)
      target.onSent()
    }
    onFinished()
  }

  const send = useAction(async () => {
    if (isSendingRef.current) return
    isSendingRef.current = true
    Keyboard.dismiss()
    try {
      await job.runJob(sendInOrder)
    } finally {
      isSendingRef.current = false
    }
  })
  return { job, isSending: send.isPending, sendItems: () => send.run() }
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
