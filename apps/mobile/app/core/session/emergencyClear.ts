import type { Session } from "./Session"
import type { UnlockedVault } from "./unlockedVault"
import { confirmPin } from "../auth/pinChecks"
import type { PinRefusal } from "../auth/PinThrottle"
import { hasBackup } from "../backup/backupState"

/** Erases `vault` if `pin` is its own. The request to the relay is never waited for. */
export async function runEmergencyClear(
  session: Session,
  vault: UnlockedVault,
  pin: string,
): Promise<{ status: "wiped" } | PinRefusal> {
  // A backup's chats resume only if the registration stays. A failed read must not stop the wipe.
  const keepRegistration = await hasBackup(vault).catch(() => true)
  const result = await confirmPin(vault, pin)
  if (result.status !== "accepted") return result
  result.value.fill(0)
  vault.chat.requestRelayWipe({ keepRegistration })
  await session.wipeVault()
  return { status: "wiped" }
}
