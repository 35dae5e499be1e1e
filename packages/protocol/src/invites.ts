import { z } from "zod"

import { credentialsSchema, registrationSchema } from "./device"
import {
  createBytesSchema,
  inviteIdSchema,
  relayUserIdSchema,
  timestampSchema,
  uuidSchema,
} from "./fields"
import { MAX_INVITE_PAYLOAD_BYTES } from "./limits"

/**
 * - `POST` a `CreateInviteRequest`; returns `CreateInviteResponse`. Repeating an `inviteId` returns
 *   the first result. Refusals: `inviteLimitReached`; `inviteUsed` if another device holds the id.
 * - `GET` returns `ListInvitesResponse`.
 * - `DELETE /invites/INVITE_ID` (204) revokes, and also succeeds if the invite is already gone.
 *   `inviteUsed` means that it was redeemed first, so the redeemer is already paired.
 */
export const INVITES_PATH = "/invites"

/**
 * `POST` a `RedeemInviteRequest`; returns `RedeemInviteResponse` and pairs the two devices.
 * Refusals: `inviteInvalid`, `inviteExpired`, `inviteUsed`, `inviteOwn`.
 */
export const REDEEM_INVITE_PATH = "/invites/redeem"

/** The inviter's public keys and name, encrypted under `inviteKey`, with the nonce included. */
const invitePayloadSchema = createBytesSchema(1, MAX_INVITE_PAYLOAD_BYTES)

export const createInviteRequestSchema = z.object({
  registration: registrationSchema,
  inviteId: inviteIdSchema,
  payload: invitePayloadSchema,
})
export type CreateInviteRequest = z.infer<typeof createInviteRequestSchema>

export const createInviteResponseSchema = z.object({
  credentials: credentialsSchema,
  /** By the relay's clock. */
  expiresAt: timestampSchema,
})
export type CreateInviteResponse = z.infer<typeof createInviteResponseSchema>

export const redeemInviteRequestSchema = z.object({
  registration: registrationSchema,
  inviteId: inviteIdSchema,
  /** Stored before the request. The same device with the same id repeats a success. */
  redemptionId: uuidSchema,
})
export type RedeemInviteRequest = z.infer<typeof redeemInviteRequestSchema>

export const redeemInviteResponseSchema = z.object({
  credentials: credentialsSchema,
  inviterId: relayUserIdSchema,
  payload: invitePayloadSchema,
})
export type RedeemInviteResponse = z.infer<typeof redeemInviteResponseSchema>

const inviteSummarySchema = z.object({
  inviteId: inviteIdSchema,
  state: z.enum(["open", "used", "expired"]),
  expiresAt: timestampSchema,
  /** Set once used. Tells the inviter which `inviteKey` opens an unknown sender's first envelope. */
  redeemerId: relayUserIdSchema.nullable(),
})
export type InviteSummary = z.infer<typeof inviteSummarySchema>

/** The caller's own invites of the last `INVITE_RETENTION_MS`, without the revoked ones. */
export const listInvitesResponseSchema = z.object({ invites: z.array(inviteSummarySchema) })
export type ListInvitesResponse = z.infer<typeof listInvitesResponseSchema>
