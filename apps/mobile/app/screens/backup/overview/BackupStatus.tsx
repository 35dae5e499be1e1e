import CloudAlert from "lucide-react-native/icons/cloud-alert"
import CloudCheck from "lucide-react-native/icons/cloud-check"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import FileLock from "lucide-react-native/icons/file-lock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import type { BackupState } from "@/core/backup/backupState"
import { useServices } from "@/hooks/useSession"

import type { BackupActions, BackupTarget } from "./useBackupActions"
import { StatusCard } from "../StatusCard"
import { TransferCard } from "../TransferCard"

const STATUS_ICONS = {
  notConfigured: FileLock,
  signedOut: CloudUpload,
  noBackup: CloudUpload,
  backedUp: CloudCheck,
  missing: CloudAlert,
}

export interface BackupSectionProps {
  state: BackupState
  /** The connected account does not hold `state.driveBackup`. */
  isMissing: boolean
  actions: BackupActions
  onBackUp: (target: BackupTarget) => void
}

/** The vault's backup status, with the one action that it calls for. */
export function BackupStatus({
  state,
  isMissing,
  actions,
  onBackUp,
}: BackupSectionProps): ReactElement {
  const { t } = useTranslation()
  const { isConfigured } = useServices().backupProvider
  const { backUp, job, signIn } = actions

  if (backUp.drive.isPending) {
    return <TransferCard icon={CloudUpload} title={t("backup.transfer.backingUp")} job={job} />
  }
  if (backUp.file.isPending) {
    return <TransferCard icon={FileLock} title={t("backup.transfer.savingFile")} job={job} />
  }

  const status = isConfigured ? getDriveStatus(state, isMissing) : "notConfigured"
  return (
    <StatusCard
      icon={STATUS_ICONS[status]}
      title={t(`backup.status.${status}.title`)}
      message={t(`backup.status.${status}.message`)}
      isBusy={actions.isBusy}
    >
      {status === "signedOut" ? (
        <Button label={t("backup.drive.connect")} isBusy={signIn.isPending} onPress={signIn.run} />
      ) : (
        <Button
          label={isConfigured ? t("backup.backUpNow") : t("backup.file.title")}
          isDisabled={actions.isBusy}
          onPress={() => onBackUp(isConfigured ? "drive" : "file")}
        />
      )}
    </StatusCard>
  )
}

function getDriveStatus(state: BackupState, isMissing: boolean): keyof typeof STATUS_ICONS {
  if (state.refreshToken === null) return "signedOut"
  if (state.driveBackup === null) return "noBackup"
  return isMissing ? "missing" : "backedUp"
}
