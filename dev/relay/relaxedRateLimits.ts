import type { RelayLimits } from "@alcove/protocol"

const UNREACHABLE_COUNT = 1_000_000

/** In development and tests every device has the same address, and a fake clock may stand still. */
export const RELAXED_RATE_LIMITS: Partial<RelayLimits> = {
  sendRate: { count: UNREACHABLE_COUNT, windowMs: 1000 },
  maxInvitesPerHour: UNREACHABLE_COUNT,
  maxRedemptionsPerHour: UNREACHABLE_COUNT,
  maxReportsPerHour: UNREACHABLE_COUNT,
  maxRequestsPerMinute: UNREACHABLE_COUNT,
}
