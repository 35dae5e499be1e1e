import { useEffect } from "react"
import { useStore } from "zustand"

import { reconcileLauncher } from "@/core/disguise/changeDisguise"
import { runInBackground } from "@/core/session/backgroundTask"
import { useIsAppActive, useSession } from "@/hooks/useSession"

/** Makes the launcher match the setting after an interrupted switch or an emergency clear. */
export function useLauncherReconciliation(): void {
  const { device, store } = useSession()
  const { status } = useStore(store)
  const isAppActive = useIsAppActive()

  useEffect(() => {
    if (status !== "starting" && isAppActive) runInBackground(device, reconcileLauncher(device))
  }, [device, isAppActive, status])
}
