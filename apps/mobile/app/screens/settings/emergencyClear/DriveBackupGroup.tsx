import Cloud from "lucide-react-native/icons/cloud"
import Trash2 from "lucide-react-native/icons/trash-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"
import { deleteDriveBackup } from "@/core/backup/driveBackup"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

import { useBackupState } from "../../backup/useBackupState"

/** Deleting the backup is a step of its own, so it never delays the wipe and a failure is seen. */
export function DriveBackupGroup(): ReactElement | null {
  const { t } = useTranslation()
  const vault = useVault()
  const { data: backupState } = useBackupState()
  const { confirmAction } = useDialogs()
  const showToast = useToast()

  const deletion = useAction(async () => {
    const { status } = await deleteDriveBackup(vault)
    if (status === "deleted") return showToast({ message: t("settings.driveBackup.deleted") })
    const cause =
      status === "offline" || status === "signedOut" || status === "archiveMissing"
        ? status
        : "failed"
    showToast({ message: t(`settings.driveBackup.${cause}`), tone: "danger" })
  })
  const confirmation = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("settings.driveBackup.deleteTitle"),
      message: t("settings.driveBackup.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    })
    if (isConfirmed) deletion.run()
  })

  if (!backupState?.driveBackup) return null
  return (
    <RowGroup>
      <Row
        icon={Cloud}
        title={t("settings.driveBackup.title")}
        description={t("settings.driveBackup.description")}
      />
      <Row
        isDestructive
        icon={Trash2}
        title={t(
          deletion.isPending ? "settings.driveBackup.deleting" : "settings.driveBackup.delete",
        )}
        onPress={deletion.isPending ? undefined : confirmation.run}
      />
    </RowGroup>
  )
}
