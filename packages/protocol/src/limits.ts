const KIBIBYTE = 1024
const MEBIBYTE = 1024 * KIBIBYTE
const DAY_MS = 24 * 60 * 60 * 1000

export const INVITE_TTL_MS = DAY_MS
/** How long after its creation an invite is still reported as used or expired. */
export const INVITE_RETENTION_MS = 31 * DAY_MS
export const MAX_OPEN_INVITES = 10
export const MAX_INVITE_PAYLOAD_BYTES = 4 * KIBIBYTE

export const ENVELOPE_TTL_MS = 30 * DAY_MS
export const ENVELOPE_NONCE_BYTES = 24
export const MAX_CIPHERTEXT_BYTES = 128 * KIBIBYTE
export const MAX_TYPING_CIPHERTEXT_BYTES = KIBIBYTE
/** A larger WebSocket message closes the connection without a refusal. */
export const MAX_SOCKET_MESSAGE_BYTES = 256 * KIBIBYTE
/** Delivery pauses at this many unacknowledged envelopes. Those with a media blob do not count. */
export const MAX_UNACKNOWLEDGED_ENVELOPES = 256

export const MAX_MEDIA_PLAINTEXT_BYTES = 100 * MEBIBYTE
/** The plaintext limit plus room for the file header and authentication tags. */
export const MAX_MEDIA_BLOB_BYTES = MAX_MEDIA_PLAINTEXT_BYTES + MEBIBYTE
/** How long a blob is kept when no queued envelope names it. */
export const ORPHANED_BLOB_TTL_MS = DAY_MS

/** A token bucket: `count` operations at once, refilled at `count` per `windowMs`. */
export interface RateLimit {
  count: number
  windowMs: number
}

export interface RelayLimits {
  /** Undelivered envelopes from one sender to one recipient. */
  maxQueuedEnvelopes: number
  /** Total length of the encoded `ciphertext` of those envelopes. */
  maxQueuedBytes: number
  /** Undelivered blobs of one sender. */
  maxStoredBlobs: number
  maxStoredBlobBytes: number
  /** Uploads in progress from one device. */
  maxConcurrentUploads: number
  /** Events per connection. The `ack` of a delivered envelope is not counted. */
  sendRate: RateLimit
  /** The remaining limits apply per client address. */
  maxInvitesPerHour: number
  maxRedemptionsPerHour: number
  maxReportsPerHour: number
  maxRequestsPerMinute: number
}

export const DEFAULT_RELAY_LIMITS: RelayLimits = {
  maxQueuedEnvelopes: 20_000,
  maxQueuedBytes: 64 * MEBIBYTE,
  maxStoredBlobs: 1000,
  maxStoredBlobBytes: 2048 * MEBIBYTE,
  maxConcurrentUploads: 4,
  sendRate: { count: 1000, windowMs: 10_000 },
  maxInvitesPerHour: 60,
  maxRedemptionsPerHour: 60,
  maxReportsPerHour: 20,
  maxRequestsPerMinute: 600,
}
