import type { Lockout, PinRefusal } from "@/core/auth/PinThrottle"
import { MINUTE_MS, SECOND_MS } from "@/core/units"
import { i18n } from "@/i18n/i18n"

const WARNING_ATTEMPT_COUNT = 2

/** A lockout needs no text of its own: `PinEntry` shows the countdown in place of the message. */
export function describePinRefusal(refusal: PinRefusal | { status: "pinInUse" }): string | null {
  if (refusal.status === "pinInUse") return i18n.t("unlock.pin.inUse")
  if (refusal.status === "lockedOut" || refusal.remainingAttemptCount === 0) return null
  const count = refusal.remainingAttemptCount
  return count > WARNING_ATTEMPT_COUNT
    ? i18n.t("unlock.pin.wrong")
    : i18n.t("unlock.pin.wrongNearLockout", { count })
}

export function describeLockout({ remainingMs }: Lockout): string {
  return remainingMs > MINUTE_MS
    ? i18n.t("unlock.lockout.minutes", { count: Math.ceil(remainingMs / MINUTE_MS) })
    : i18n.t("unlock.lockout.seconds", { count: Math.ceil(remainingMs / SECOND_MS) })
}
