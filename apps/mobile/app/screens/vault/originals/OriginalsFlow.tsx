import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import type { FileJobProgress } from "@/core/vault/fileJob"
import { deleteOriginals, type OriginalResult } from "@/core/vault/originals/deleteOriginals"
import { untrackOriginals } from "@/core/vault/originals/remainingOriginals"
import { useAction } from "@/hooks/useAction"
import { useJob } from "@/hooks/useJob"
import { usePermissionPrompt } from "@/hooks/usePermissionPrompt"
import { useVault } from "@/hooks/useVault"
import { i18n } from "@/i18n/i18n"

import { type ConsentRequest, ConsentSheet } from "./ConsentSheet"
import { OriginalsDeletedSheet } from "./OriginalsDeletedSheet"
import { type FailureReport, FailureSheet } from "../actions/FailureSheet"
import { FileJobSheet } from "../actions/FileJobSheet"

interface DeletionSummary {
  deletedCount: number
  report: FailureReport | null
}

interface OriginalsFlowProps {
  request: ConsentRequest
  onFinish: () => void
}

/** Asks for consent, deletes the originals, and reports what remains and what was deleted. */
export function OriginalsFlow({ request, onFinish }: OriginalsFlowProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const explainPermission = usePermissionPrompt()
  const job = useJob<FileJobProgress>()
  const [summary, setSummary] = useState<DeletionSummary | null>(null)
  const { itemIds } = request.originals

  const untracking = useAction(() => untrackOriginals(vault, itemIds).then(onFinish))
  const deletion = useAction(async () => {
    const result = await job.runJob((options) => deleteOriginals(vault, itemIds, options))
    if (result.status === "accessDenied") {
      await explainPermission({
        title: t("vault.access.title"),
        message: t("vault.access.deleteOriginals"),
      })
    } else if (result.results.length === 0) onFinish()
    else setSummary(summarizeDeletion(result.results))
  })

  if (summary?.report) {
    const showDeleted = (): void => setSummary({ ...summary, report: null })
    return (
      <FailureSheet
        {...summary.report}
        onClose={summary.deletedCount > 0 ? showDeleted : onFinish}
      />
    )
  }
  if (summary)
    return <OriginalsDeletedSheet deletedCount={summary.deletedCount} onClose={onFinish} />
  if (deletion.isPending) return <FileJobSheet title={t("vault.originals.checking")} job={job} />
  return (
    <ConsentSheet
      request={request}
      onDelete={deletion.run}
      onKeep={onFinish}
      onUntrack={untracking.run}
    />
  )
}

function summarizeDeletion(results: OriginalResult[]): DeletionSummary {
  const failures = results.flatMap(({ item, status }) =>
    status === "deleted"
      ? []
      : { fileName: item.fileName, reason: i18n.t(`vault.originals.failure.${status}`) },
  )
  const title = i18n.t("vault.originals.noticeTitle", { count: failures.length })
  const message = i18n.t("vault.originals.remainingMessage")
  return {
    deletedCount: results.length - failures.length,
    report: failures.length > 0 ? { title, message, failures } : null,
  }
}
