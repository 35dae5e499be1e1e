import { z } from "zod"

/** Every refusal. `retryable` means that the same request can succeed later with no user action. */
export const RELAY_ERRORS = {
  /** The request or event does not match its schema. */
  invalidRequest: { httpStatus: 400, retryable: false },
  /** A body, ciphertext or blob exceeds its size limit. */
  tooLarge: { httpStatus: 413, retryable: false },
  routeNotFound: { httpStatus: 404, retryable: false },
  /** Comes with `retryAfterMs`. */
  rateLimited: { httpStatus: 429, retryable: true },
  /** Storage failed. The request may have taken effect; every request is safe to repeat. */
  unavailable: { httpStatus: 503, retryable: true },

  /** The token is missing or wrong, or the registration was deleted. */
  deviceUnknown: { httpStatus: 401, retryable: false },
  deviceBanned: { httpStatus: 403, retryable: false },
  /** Another `deviceId` has claimed this identity. */
  deviceSuperseded: { httpStatus: 409, retryable: false },

  /** The invite never existed, was revoked, or is older than `INVITE_RETENTION_MS`. */
  inviteInvalid: { httpStatus: 404, retryable: false },
  inviteExpired: { httpStatus: 410, retryable: false },
  inviteUsed: { httpStatus: 409, retryable: false },
  /** The redeemer created this invite. It stays open. */
  inviteOwn: { httpStatus: 409, retryable: false },
  /** The device already has `MAX_OPEN_INVITES`. */
  inviteLimitReached: { httpStatus: 409, retryable: false },

  /** `from` is not the authenticated `relayUserId`. */
  senderMismatch: { httpStatus: 403, retryable: false },
  /** The recipient was never paired with the sender, or one of them removed the other. */
  notPaired: { httpStatus: 403, retryable: false },
  /** The recipient must acknowledge some of this sender's envelopes first. */
  queueFull: { httpStatus: 429, retryable: true },

  /** No such blob is addressed to this device. */
  mediaNotFound: { httpStatus: 404, retryable: false },
  /** The id belongs to a blob with another sender or recipient. */
  mediaConflict: { httpStatus: 409, retryable: false },
  /** Recipients must acknowledge some of this sender's blobs first. */
  mediaQuotaExceeded: { httpStatus: 429, retryable: true },
  rangeNotSatisfiable: { httpStatus: 416, retryable: false },
} as const

export type RelayErrorCode = keyof typeof RELAY_ERRORS

/**
 * The JSON body of an HTTP error, the `error` of a refused event, and the `data` of a
 * `connect_error`. A failure of any other shape comes from the network or a proxy: retry it.
 */
export const relayRefusalSchema = z.object({
  code: z.enum(Object.keys(RELAY_ERRORS) as RelayErrorCode[]),
  /** For developers, never for display. */
  message: z.string(),
  retryable: z.boolean(),
  retryAfterMs: z.number().optional(),
})
export type RelayRefusal = z.infer<typeof relayRefusalSchema>
