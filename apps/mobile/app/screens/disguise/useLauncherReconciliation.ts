import { useEffect } from "react"
import { useStore } from "zustand"

import { reconcileLauncher } from "@/core/disguise/changeDisguise"
import { runInBackground } from "@/core/session/backgroundTask"
import { useIsAppActive, useSession } from "@/hooks/useSession"

/** Makes the launcher match the setting. A launch and a wipe both pass through `starting`. */
export function useLauncherReconciliation(): void {
  const { device, store } = useSession()
  const hasStarted = useStore(store, ({ status }) => status !== "starting")
  const isAppActive = useIsAppActive()

  useEffect(() => {
    if (hasStarted && isAppActive) runInBackground(device, reconcileLauncher(device))
  }, [device, hasStarted, isAppActive])
}
