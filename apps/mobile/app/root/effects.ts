import { useEffect } from "react"

import { manageNotifications } from "@/core/notifications/notifications"
import { useDeviceSettings, useServices } from "@/hooks/useSession"
import { useVault } from "@/hooks/useVault"

/** What runs from launch, on any screen. */
export function AppEffects(): null {
  const { crashReporter } = useServices()
  const { sendCrashReports } = useDeviceSettings()

  useEffect(() => crashReporter.setEnabled(sendCrashReports), [crashReporter, sendCrashReports])
  return null
}

/** What runs for as long as a vault is open, on any screen. */
export function VaultEffects(): null {
  const vault = useVault()

  useEffect(() => manageNotifications(vault), [vault])
  return null
}
