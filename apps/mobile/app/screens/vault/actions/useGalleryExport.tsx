import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { exportToGallery, type ItemExportResult } from "@/core/vault/exportToGallery"
import type { FileJobProgress } from "@/core/vault/fileJob"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useJob } from "@/hooks/useJob"
import { usePermissionPrompt } from "@/hooks/usePermissionPrompt"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { type FailureReport, FailureSheet } from "./FailureSheet"
import { FileJobSheet } from "./FileJobSheet"

interface GalleryExport {
  exportItems: (itemIds: string[]) => void
  sheet: ReactElement
}

export function useGalleryExport(onFinish?: () => void): GalleryExport {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const explainPermission = usePermissionPrompt()
  const showToast = useToast()
  const job = useJob<FileJobProgress>()
  const [report, setReport] = useState<FailureReport | null>(null)

  function reportResults(results: ItemExportResult[]): void {
    const failures = results.flatMap(({ item, status }) =>
      status === "exported"
        ? []
        : { fileName: item.fileName, reason: t(`vault.unhide.failure.${status}`) },
    )
    const count = results.length - failures.length
    if (failures.length > 0) {
      const title = t("vault.unhide.failedTitle", { count: failures.length })
      setReport({ title, message: t("vault.unhide.failedMessage", { count }), failures })
    } else if (count > 0) showToast({ message: t("vault.unhide.done", { count }) })
  }

  const { run: exportItems } = useAction(async (itemIds: string[]) => {
    const isConfirmed = await confirmAction({
      title: t("vault.unhide.title", { count: itemIds.length }),
      message: t("vault.unhide.message", { count: itemIds.length }),
      confirmLabel: t("vault.unhide.action"),
    })
    if (!isConfirmed) return
    const result = await job.runJob((options) => exportToGallery(vault, itemIds, options))
    if (result.status === "accessDenied") {
      return explainPermission({
        title: t("vault.access.title"),
        message: t("vault.access.unhide"),
      })
    }
    reportResults(result.results)
    onFinish?.()
  })

  const sheet = report ? (
    <FailureSheet {...report} onClose={() => setReport(null)} />
  ) : (
    <FileJobSheet title={t("vault.unhide.progressTitle")} job={job} />
  )
  return { exportItems, sheet }
}
