import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { type AttachmentDraft, createDrafts, deleteFiles } from "@/core/attachments/drafts"
import type { DraftSource } from "@/core/attachments/draftSources"
import { runInBackground } from "@/core/session/backgroundTask"
import type { VaultContext } from "@/core/session/context"
import { useAction } from "@/hooks/useAction"
import { type Job, useJob } from "@/hooks/useJob"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { describeRefusal } from "../describeRefusal"

export type PickSources = (vault: VaultContext) => Promise<DraftSource[]>

interface DraftSelection {
  drafts: AttachmentDraft[]
  /** Includes the time that the system picker takes to copy what was chosen. */
  isSelecting: boolean
  job: Job<number>
  selectSources: (pickSources: PickSources) => void
  clearDrafts: () => void
}

/** Turns picked files into drafts, and deletes the drafts' files when they leave the screen. */
export function useDraftSelection(onSelected: () => void): DraftSelection {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const job = useJob<number>()
  const [drafts, setDrafts] = useState<AttachmentDraft[]>([])
  useEffect(() => () => runInBackground(vault, deleteFiles(drafts)), [drafts, vault])

  const selection = useAction(async (pickSources: PickSources) => {
    const sources = await pickSources(vault)
    const batch = await job.runJob((options) => createDrafts(vault, sources, options))
    if (batch.drafts.length > 0) {
      setDrafts(batch.drafts)
      onSelected()
    }

    const [refusal] = batch.refusals
    if (!refusal) return
    const reason = describeRefusal(refusal)
    const count = batch.refusals.length
    const message =
      sources.length === 1 ? reason : t("attachments.refusals.skipped", { count, reason })
    showToast({ message, tone: "danger" })
  })

  return {
    drafts,
    job,
    isSelecting: selection.isPending,
    selectSources: selection.run,
    clearDrafts: () => setDrafts([]),
  }
}
