import { useState } from "react"
import { useTranslation } from "react-i18next"

import { connectDrive, disconnectDrive } from "@/core/backup/driveAccount"
import { backUpToDrive, deleteDriveBackup } from "@/core/backup/driveBackup"
import type { BackupFailure } from "@/core/backup/failures"
import { backUpToFile } from "@/core/backup/fileBackup"
import type { DriveBackup } from "@/core/backup/tables"
import { type Action, useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import { formatDateTime } from "@/i18n/formatDate"

import { type TransferJob, useTransferJob } from "../useTransferJob"

export type BackupTarget = "drive" | "file"

export interface BackupActions {
  /** The outcome of the last action, if it failed. */
  failure: BackupFailure | null
  isBusy: boolean
  job: TransferJob
  /** Each takes the confirmed PIN. */
  backUp: Record<BackupTarget, Action<string>>
  signIn: Action<void>
  signOut: Action<void>
  deleteBackup: Action<DriveBackup>
}

type SetFailure = (failure: BackupFailure | null) => void

export function useBackupActions(): BackupActions {
  const [failure, setFailure] = useState<BackupFailure | null>(null)
  const job = useTransferJob()
  const backUp = useBackUpActions(job, setFailure)
  const { signIn, signOut } = useAccountActions(setFailure)
  const deleteBackup = useDeleteAction(setFailure)
  const isBusy = [backUp.drive, backUp.file, signIn, deleteBackup].some(
    ({ isPending }) => isPending,
  )
  return { failure, isBusy, job, backUp, signIn, signOut, deleteBackup }
}

function useBackUpActions(job: TransferJob, setFailure: SetFailure): BackupActions["backUp"] {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()

  const drive = useAction(async (pin: string) => {
    setFailure(null)
    const result = await job.runTransfer((options) => backUpToDrive(vault, pin, options))
    if (result.status !== "uploaded") setFailure(result)
    else if (result.isPreviousDeleted)
      showToast({ message: t("backup.completed"), tone: "success" })
    else showToast({ message: t("backup.previousRemains") })
  })
  const file = useAction(async (pin: string) => {
    setFailure(null)
    const result = await job.runTransfer((options) => backUpToFile(vault, pin, options))
    if (result.status !== "shared") setFailure(result)
  })
  return { drive, file }
}

function useAccountActions(setFailure: SetFailure): Pick<BackupActions, "signIn" | "signOut"> {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()

  const signIn = useAction(async () => {
    setFailure(null)
    const result = await connectDrive(vault)
    if (result.status !== "connected" && result.status !== "cancelled") setFailure(result)
  })
  const signOut = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("backup.drive.signOut.title"),
      message: t("backup.drive.signOut.message"),
      confirmLabel: t("backup.drive.signOut.confirm"),
    })
    if (!isConfirmed) return
    setFailure(null)
    await disconnectDrive(vault)
  })
  return { signIn, signOut }
}

function useDeleteAction(setFailure: SetFailure): BackupActions["deleteBackup"] {
  const { t } = useTranslation()
  const vault = useVault()
  const { confirmAction } = useDialogs()
  const showToast = useToast()

  return useAction(async ({ createdAt }: DriveBackup) => {
    const date = formatDateTime(createdAt, vault.services.clock.getCurrentTimeMs())
    const isConfirmed = await confirmAction({
      title: t("backup.deletion.title"),
      message: t("backup.deletion.message", { date }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (!isConfirmed) return
    setFailure(null)
    const result = await deleteDriveBackup(vault)
    if (result.status !== "deleted") setFailure(result)
    else showToast({ message: t("backup.deletion.done"), tone: "success" })
  })
}
