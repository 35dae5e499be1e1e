import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { takeRestoredBackupTime } from "@/core/backup/backupState"
import { resumeDriveSignIn } from "@/core/backup/driveAccount"
import { runInBackground } from "@/core/session/backgroundTask"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import { formatDateTime } from "@/i18n/formatDate"

/** Reports, when a vault opens, a restore or a sign-in whose own screen no longer exists. */
export function useBackupAnnouncements(): void {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()

  useEffect(() => {
    async function announceResults(): Promise<void> {
      if (await resumeDriveSignIn(vault)) {
        showToast({ message: t("backup.drive.connectedToast"), tone: "success" })
      }
      const createdAt = await takeRestoredBackupTime(vault)
      if (createdAt === null) return
      const date = formatDateTime(createdAt, vault.services.clock.getCurrentTimeMs())
      showToast({ message: t("backup.restore.done", { date }), tone: "success" })
    }
    runInBackground(vault, announceResults())
  }, [showToast, t, vault])
}
