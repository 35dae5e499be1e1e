import { openViewOnce, type OpenViewOnceResult } from "../chat/messages/viewOnce"
import type { MessageKey } from "../chat/types"
import { runInBackground } from "../session/backgroundTask"
import type { VaultContext } from "../session/context"

type ProtectedViewingResult = OpenViewOnceResult | { status: "unprotected" }

/**
 * Opens a view-once item only once screen capture is blocked; otherwise the item stays unopened.
 * Unlocking blocks capture too, but goes on after a failure, and Android can lose the block.
 */
export async function openProtectedViewing(
  vault: VaultContext,
  key: MessageKey,
): Promise<ProtectedViewingResult> {
  const { crashReporter, display } = vault.services
  try {
    await display.setCaptureBlocked(true)
  } catch (error) {
    crashReporter.reportError(error)
    return { status: "unprotected" }
  }

  const result = await openViewOnce(vault, key)
  if (result.status === "opened") {
    const clearImageCaches = (): void => runInBackground(vault, display.clearImageCaches())
    result.viewing.signal.addEventListener("abort", clearImageCaches)
  }
  return result
}
