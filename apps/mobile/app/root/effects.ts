import { useEffect } from "react"

import { manageNotifications } from "@/core/notifications/notifications"
import { useDeviceSettings, useServices } from "@/hooks/useSession"
import { useVault } from "@/hooks/useVault"
import { useBackupAnnouncements } from "@/screens/backup/useBackupAnnouncements"
import { useLauncherReconciliation } from "@/screens/disguise/useLauncherReconciliation"

/** What runs from launch, on any screen. */
export function AppEffects(): null {
  const { crashReporter } = useServices()
  const { sendCrashReports } = useDeviceSettings()

  useLauncherReconciliation()
  useEffect(() => crashReporter.setEnabled(sendCrashReports), [crashReporter, sendCrashReports])
  return null
}

/** What runs for as long as a vault is open, on any screen. */
export function VaultEffects(): null {
  const vault = useVault()

  useBackupAnnouncements()
  useEffect(() => manageNotifications(vault), [vault])
  return null
}
