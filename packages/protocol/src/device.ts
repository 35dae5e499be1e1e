import { z } from "zod"

import {
  createBytesSchema,
  inviteIdSchema,
  REGISTRATION_SECRET_BYTES,
  relayUserIdSchema,
  tokenSchema,
  uuidSchema,
} from "./fields"

const MAX_CLAIMED_IDS = 5000

/**
 * Identifies the device in every invite and redemption. The client generates both values once and
 * stores them before its first request. The first success registers the device. Credentials are
 * derived from these values, so repeating a request after a lost response returns the same ones.
 */
export const registrationSchema = z.object({
  deviceId: uuidSchema,
  registrationSecret: createBytesSchema(REGISTRATION_SECRET_BYTES),
})
export type Registration = z.infer<typeof registrationSchema>

export const credentialsSchema = z.object({
  relayUserId: relayUserIdSchema,
  token: tokenSchema,
  /** Accepted only by `PENDING_MESSAGES_PATH`, so it may be stored outside the vault. */
  pollToken: tokenSchema,
})
export type Credentials = z.infer<typeof credentialsSchema>

export const DEVICE_ID_HEADER = "x-device-id"

/** Returns the headers of every request that carries neither a `registration` nor a `pollToken`. */
export function createAuthHeaders(device: {
  token: string
  deviceId: string
}): Record<string, string> {
  return { authorization: `Bearer ${device.token}`, [DEVICE_ID_HEADER]: device.deviceId }
}

/**
 * `DELETE` (204) removes the registration, its pairings and all that `DEVICE_QUEUES_PATH` removes.
 * A repeat gets `deviceUnknown`.
 */
export const DEVICE_PATH = "/device"

/**
 * `DELETE` (204) removes the envelopes and blobs to and from the device, its unused invites and its
 * last-seen time. The registration and pairings stay, so a restored backup can resume its chats.
 */
export const DEVICE_QUEUES_PATH = "/device/queues"

/**
 * `POST` a `ClaimRequest`, with the restored `token` and a new `deviceId` in the headers; returns
 * `Credentials` with a new `pollToken`. The previous device is disconnected and from then on gets
 * `deviceSuperseded`. A repeat by the current `deviceId` changes nothing.
 */
export const DEVICE_CLAIM_PATH = "/device/claim"

export const claimRequestSchema = z.object({
  /** The archive's contacts. Other pairings are removed, except those made through `inviteIds`. */
  peerIds: z.array(relayUserIdSchema).max(MAX_CLAIMED_IDS),
  /** The invites whose secrets the archive holds. Other unused invites are revoked. */
  inviteIds: z.array(inviteIdSchema).max(MAX_CLAIMED_IDS),
})
export type ClaimRequest = z.infer<typeof claimRequestSchema>

/** `GET` with the single header `Authorization: Bearer POLL_TOKEN`; returns `PendingMessages`. */
export const PENDING_MESSAGES_PATH = "/device/pending"

export const pendingMessagesSchema = z.object({
  /** Whether an envelope of `NOTIFYING_KIND` is queued. */
  hasPendingMessages: z.boolean(),
  /**
   * The queue sequence of the newest such envelope, or 0. Sequences only grow, so notify only when
   * this exceeds the value stored at the previous notification.
   */
  latestSequence: z.int().nonnegative(),
})
export type PendingMessages = z.infer<typeof pendingMessagesSchema>
