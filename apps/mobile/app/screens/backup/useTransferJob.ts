import { useTranslation } from "react-i18next"

import type { JobOptions } from "@/core/async/job"
import { createTimeEstimator, type EstimatedProgress } from "@/core/backup/timeEstimator"
import { type Job, useJob } from "@/hooks/useJob"
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation"
import { useServices } from "@/hooks/useSession"
import { waitForPaint } from "@/hooks/waitForPaint"

export interface TransferJob extends Omit<Job<EstimatedProgress>, "runJob"> {
  runTransfer: <Result>(operation: (options: JobOptions) => Promise<Result>) => Promise<Result>
}

/** A job that estimates its remaining time, and asks before leaving the screen cancels it. */
export function useTransferJob(): TransferJob {
  const { t } = useTranslation()
  const { clock } = useServices()
  const { runJob, ...job } = useJob<EstimatedProgress>()

  useLeaveConfirmation(job.isRunning, {
    title: t("backup.transfer.stop.title"),
    message: t("backup.transfer.stop.message"),
    confirmLabel: t("backup.transfer.stop.confirm"),
    cancelLabel: t("backup.transfer.stop.cancel"),
  })

  const runTransfer: TransferJob["runTransfer"] = (operation) =>
    runJob(async ({ signal, onProgress }) => {
      await waitForPaint()
      const addEstimate = createTimeEstimator(clock)
      return operation({ signal, onProgress: (progress) => onProgress(addEstimate(progress)) })
    })
  return { ...job, runTransfer }
}
