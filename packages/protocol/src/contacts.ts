import { z } from "zod"

import { relayUserIdSchema } from "./fields"

/**
 * `DELETE /contacts/PEER_ID` (204) ends the pairing and drops what the peer has queued for the
 * caller. It also succeeds if there is no pairing. Later envelopes of both sides get `notPaired`.
 */
export const CONTACTS_PATH = "/contacts"

/** `POST` a `ReportRequest` (204). It removes the contact too. A repeat adds no second report. */
export const REPORTS_PATH = "/reports"

export const REPORT_REASONS = [
  "spam",
  "harassment",
  "impersonation",
  "illegalContent",
  "other",
] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

export const reportRequestSchema = z.object({
  peerId: relayUserIdSchema,
  reason: z.enum(REPORT_REASONS),
})
export type ReportRequest = z.infer<typeof reportRequestSchema>
