import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ProgressSheet } from "@/components/overlays/ProgressSheet"
import type { FileJobProgress } from "@/core/vault/fileJob"
import type { Job } from "@/hooks/useJob"

interface FileJobSheetProps {
  title: string
  job: Job<FileJobProgress>
}

export function FileJobSheet({ title, job }: FileJobSheetProps): ReactElement | null {
  const { t } = useTranslation()
  const { isRunning, progress, cancelJob } = job
  if (!isRunning) return null

  const message = progress
    ? t("vault.position", { position: progress.fileIndex + 1, total: progress.fileCount })
    : t("vault.preparing")
  return (
    <ProgressSheet
      title={title}
      message={message}
      fraction={progress?.fraction ?? 0}
      onCancel={cancelJob}
    />
  )
}
