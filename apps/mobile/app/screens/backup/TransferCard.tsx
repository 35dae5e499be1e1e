import { formatDistance } from "date-fns/formatDistance"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ProgressBar } from "@/components/ProgressBar"
import { Text } from "@/components/Text"
import type { EstimatedProgress } from "@/core/backup/timeEstimator"
import { formatBytes } from "@/i18n/formatQuantity"
import { i18n } from "@/i18n/i18n"

import { StatusCard } from "./StatusCard"
import type { TransferJob } from "./useTransferJob"

interface TransferCardProps {
  icon: LucideIcon
  title: string
  job: TransferJob
}

export function TransferCard({ icon, title, job }: TransferCardProps): ReactElement {
  const { t } = useTranslation()
  const { progress, cancelJob } = job
  const fraction = progress ? progress.completedBytes / progress.totalBytes : 0

  return (
    <StatusCard icon={icon} title={title} message={describeProgress(progress)} isBusy>
      <ProgressBar fraction={fraction} label={title} />
      <Button label={t("common.cancel")} variant="secondary" onPress={cancelJob} />
      <Text variant="caption" isCentered>
        {t("backup.transfer.keepOpen")}
      </Text>
    </StatusCard>
  )
}

function describeProgress(progress: EstimatedProgress | null): string {
  if (!progress) return i18n.t("backup.transfer.preparing")
  const { completedBytes, totalBytes, remainingMs } = progress
  if (completedBytes >= totalBytes) return i18n.t("backup.transfer.finishing")
  const sizes = { completed: formatBytes(completedBytes), total: formatBytes(totalBytes) }
  if (remainingMs === null) return i18n.t("backup.transfer.progress", sizes)
  const remaining = formatDistance(0, remainingMs)
  return i18n.t("backup.transfer.progressWithEstimate", { ...sizes, remaining })
}
