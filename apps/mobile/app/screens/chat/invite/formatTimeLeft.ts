import type { Invite } from "@/core/chat/types"
import { HOUR_MS, MINUTE_MS } from "@/core/units"
import { i18n } from "@/i18n/i18n"

/** Examples: `24 hours`, `40 minutes`. */
export function formatTimeLeft({ expiresAt }: Invite, nowMs: number): string {
  const remainingMs = expiresAt - nowMs
  return remainingMs >= HOUR_MS
    ? i18n.t("chat.invite.hours", { count: Math.round(remainingMs / HOUR_MS) })
    : i18n.t("chat.invite.minutes", { count: Math.ceil(remainingMs / MINUTE_MS) })
}
