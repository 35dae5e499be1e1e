import type { Unsubscribe } from "@/services/subscription"

import { runInBackground } from "../../session/backgroundTask"
import type { VaultContext } from "../../session/context"

interface InterruptionHandlers {
  onBackground: () => Promise<void>
  onLock: () => Promise<void>
}

/** With an auto-lock delay, the app can be in the background while its vault is still open. */
export function watchInterruptions(
  vault: VaultContext,
  { onBackground, onLock }: InterruptionHandlers,
): Unsubscribe {
  const handleLock = (): void => runInBackground(vault, onLock())
  vault.signal.addEventListener("abort", handleLock)
  const unsubscribe = vault.services.appLifecycle.subscribe((state) => {
    if (state === "background") runInBackground(vault, onBackground())
  })
  return () => {
    vault.signal.removeEventListener("abort", handleLock)
    unsubscribe()
  }
}
