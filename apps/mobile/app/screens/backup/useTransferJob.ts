import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import type { JobOptions } from "@/core/async/job"
import { createTimeEstimator, type EstimatedProgress } from "@/core/backup/timeEstimator"
import { useDialogs } from "@/hooks/useDialogs"
import { type Job, useJob } from "@/hooks/useJob"
import { useServices } from "@/hooks/useSession"
import { waitForPaint } from "@/hooks/waitForPaint"

export interface TransferJob extends Omit<Job<EstimatedProgress>, "runJob"> {
  runTransfer: <Result>(operation: (options: JobOptions) => Promise<Result>) => Promise<Result>
}

/** A job that estimates its remaining time, and asks before leaving the screen cancels it. */
export function useTransferJob(): TransferJob {
  const { t } = useTranslation()
  const { clock } = useServices()
  const { confirmAction } = useDialogs()
  const navigation = useNavigation()
  const { runJob, ...job } = useJob<EstimatedProgress>()

  usePreventRemove(job.isRunning, ({ data }) => {
    void confirmAction({
      title: t("backup.transfer.stop.title"),
      message: t("backup.transfer.stop.message"),
      confirmLabel: t("backup.transfer.stop.confirm"),
      cancelLabel: t("backup.transfer.stop.cancel"),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action)
    })
  })

  const runTransfer: TransferJob["runTransfer"] = (operation) =>
    runJob(async ({ signal, onProgress }) => {
      await waitForPaint()
      const addEstimate = createTimeEstimator(clock)
      return operation({ signal, onProgress: (progress) => onProgress(addEstimate(progress)) })
    })
  return { ...job, runTransfer }
}
