import { useEffect, useMemo } from "react"

import { AutoLock } from "@/core/session/AutoLock"

import { useServices } from "./useSession"

/**
 * Auto-lock for a screen outside a vault: calls `onLock`, which must keep its identity, when the
 * user leaves the app. A prompt inside `runWithSystemUi` does not count as leaving.
 */
export function useScreenAutoLock(onLock: () => void): AutoLock {
  const { appLifecycle, clock } = useServices()
  const autoLock = useMemo(
    () => new AutoLock({ clock, getDelayMs: () => 0, lockVault: onLock }),
    [clock, onLock],
  )

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe((state) => autoLock.handleLifecycleState(state))
    return () => {
      unsubscribe()
      autoLock.stopTimer()
    }
  }, [appLifecycle, autoLock])
  return autoLock
}
