import CloudDownload from "lucide-react-native/icons/cloud-download"
import FileLock from "lucide-react-native/icons/file-lock"
import HardDrive from "lucide-react-native/icons/hard-drive"
import History from "lucide-react-native/icons/history"
import KeyRound from "lucide-react-native/icons/key-round"
import Trash from "lucide-react-native/icons/trash-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"
import { useNow } from "@/hooks/useNow"
import { useServices } from "@/hooks/useSession"
import { formatDateTime } from "@/i18n/formatDate"
import { useStackNavigation } from "@/navigators/stack"

import type { BackupSectionProps } from "./BackupStatus"
import { describeArchive } from "../describeArchive"

export function BackupRows(props: BackupSectionProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { isConfigured } = useServices().backupProvider
  const hasRecoveryKey = props.state.recoveryKey !== null
  const { isBusy } = props.actions
  const footnote = hasRecoveryKey ? t("backup.footnoteWithKey") : t("backup.footnote")

  const restoreRow = (
    <Row
      icon={CloudDownload}
      title={t("backup.restore.title")}
      isDisabled={isBusy}
      onPress={() => navigation.navigate("Restore")}
    />
  )
  const recoveryKeyRow = (
    <Row
      icon={KeyRound}
      title={t("backup.recoveryKey.title")}
      value={hasRecoveryKey ? t("common.on") : t("common.off")}
      isDisabled={isBusy}
      onPress={() => navigation.navigate("RecoveryKey")}
    />
  )

  if (!isConfigured) {
    return (
      <RowGroup footnote={footnote}>
        {recoveryKeyRow}
        {restoreRow}
      </RowGroup>
    )
  }
  return (
    <>
      <RowGroup footnote={footnote}>
        <AccountRows {...props} />
        {restoreRow}
      </RowGroup>
      <RowGroup>
        {recoveryKeyRow}
        <ArchiveRows {...props} />
      </RowGroup>
    </>
  )
}

function AccountRows({ state, actions }: BackupSectionProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow()
  const { driveBackup, refreshToken } = state

  return (
    <>
      <Row
        icon={HardDrive}
        title={t("backup.drive.title")}
        value={refreshToken ? t("backup.drive.connected") : t("common.off")}
        isDisabled={actions.isBusy}
        onPress={refreshToken ? actions.signOut.run : actions.signIn.run}
      />
      <Row
        icon={History}
        title={t("backup.lastBackup.title")}
        description={driveBackup ? describeArchive(driveBackup, nowMs) : undefined}
        value={driveBackup ? undefined : t("backup.lastBackup.never")}
      />
    </>
  )
}

function ArchiveRows({ state, isMissing, actions, onBackUp }: BackupSectionProps): ReactElement {
  const { t } = useTranslation()
  const nowMs = useNow()
  const { driveBackup, fileSavedAt, refreshToken } = state
  const fileDate = fileSavedAt === null ? undefined : formatDateTime(fileSavedAt, nowMs)

  return (
    <>
      <Row
        icon={FileLock}
        title={t("backup.file.title")}
        description={fileDate && t("backup.file.lastSaved", { date: fileDate })}
        isDisabled={actions.isBusy}
        onPress={() => onBackUp("file")}
      />
      {driveBackup && refreshToken !== null && !isMissing && (
        <Row
          icon={Trash}
          title={t("backup.deletion.row")}
          isDestructive
          isDisabled={actions.isBusy}
          onPress={() => actions.deleteBackup.run(driveBackup)}
        />
      )}
    </>
  )
}
