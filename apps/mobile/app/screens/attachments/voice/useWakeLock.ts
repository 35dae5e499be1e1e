import { useEffect } from "react"

import { runInBackground } from "@/core/session/backgroundTask"
import { useVault } from "@/hooks/useVault"

/** A screen that timed out would lock the vault, and so end a recording or its playback. */
export function useWakeLock(isEnabled: boolean): void {
  const vault = useVault()

  useEffect(() => {
    if (!isEnabled) return undefined
    const acquisition = vault.services.display.acquireWakeLock()
    return () =>
      runInBackground(
        vault,
        acquisition.then((releaseWakeLock) => releaseWakeLock()),
      )
  }, [isEnabled, vault])
}
