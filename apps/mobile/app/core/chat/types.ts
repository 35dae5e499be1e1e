import type { FileReference } from "../storage/FileStore"

export const ATTACHMENT_TYPES = ["photo", "video", "gif", "voice"] as const

export type AttachmentType = (typeof ATTACHMENT_TYPES)[number]
export type MessageType = "text" | "system" | AttachmentType
export type MessageState = "queued" | "sent" | "delivered" | "read" | "failed"
export type SystemEvent = "peerKeyChanged" | "ownKeyChanged"

/**
 * `downloading` includes waiting for the network. `paused`, `noSpace` and `failed` wait for
 * `retryDownload`. `removed` is a view-once file that is no longer on this phone.
 */
export type AttachmentState = "downloading" | "paused" | "noSpace" | "failed" | "stored" | "removed"

export interface ChatContact {
  id: string
  /** The key of this contact in the presence and typing stores. */
  relayUserId: string
  /** Null when the peer gave no display name and the user has not renamed it. */
  alias: string | null
  verified: boolean
  /** The pairing has ended, so the chat is read-only until a new code connects the two again. */
  disconnected: boolean
  /** The `Invite.id` of the latest pairing. */
  inviteId: string
  draft: string
  createdAt: number
}

export interface ChatSummary {
  contact: ChatContact
  lastMessage: MessagePreview | null
  unreadCount: number
}

export interface Invite {
  id: string
  /** As displayed, such as `7KQ4M-X9T2D`. */
  code: string
  createdAt: number
  /** By this phone's clock. */
  expiresAt: number
}

/** The author chooses `id`, so it is unique only within a chat. A `Message` is its own key. */
export interface MessageKey {
  contactId: string
  id: string
}

/** What a quote or a row of the chats list shows. */
export interface MessagePreview extends MessageKey {
  /** The order in which this phone stored its messages. Unique across chats. */
  sequence: number
  direction: "in" | "out"
  type: MessageType
  /** The text or caption. Always null for a deleted, view-once or system message. */
  body: string | null
  systemEvent: SystemEvent | null
  /** Null for a text, system or deleted message. */
  attachment: Attachment | null
  viewOnce: boolean
  /** When the recipient opened a view-once item. Its sender needs read receipts to know. */
  viewedAt: number | null
  editedAt: number | null
  deletedForAll: boolean
  /** Meaningful for an outgoing message. Never `read` while read receipts are off. */
  state: MessageState
  /** A received message's time is clamped between the previous message's and its arrival. */
  sentAt: number
}

export interface Message extends MessagePreview {
  replyToId: string | null
  /** Null when the message that `replyToId` names is not on this phone. */
  quote: MessagePreview | null
  reactions: Reaction[]
}

export interface Reaction {
  by: "self" | "peer"
  emoji: string
}

export interface AttachmentMetadata {
  mime: string
  sizeBytes: number
  width: number | null
  height: number | null
  durationSec: number | null
  /** At most `MAX_WAVEFORM_LENGTH` levels from 0 to 1. */
  waveform: number[] | null
}

export interface Attachment extends AttachmentMetadata {
  state: AttachmentState
  /** A JPEG data URI, available before the download. Never set for a view-once item. */
  thumbnailUri: string | null
  /** For `vault.files`. Set while `state` is `stored`, and never for a view-once item. */
  file: Required<FileReference> | null
}

/** A file that is already compressed and has no location metadata. */
export interface PreparedAttachment extends Partial<AttachmentMetadata> {
  /** The plaintext. The caller deletes it once `sendAttachment` has settled. */
  uri: string
  type: AttachmentType
  mime: string
  sizeBytes: number
  /** A JPEG. It is left out of a view-once item, and when it exceeds `MAX_THUMBNAIL_BYTES`. */
  thumbnail?: Uint8Array | null
  caption?: string | null
  /** Only for a photo or video. */
  viewOnce?: boolean
  replyToId?: string | null
}

/**
 * - `unconfigured`: this build has no relay.
 * - `idle`: the user has not invited or redeemed yet, so the relay is not contacted.
 * - `moved`: a restore on another phone claimed this identity.
 * - `revoked`: the relay no longer knows this identity, or has banned it.
 *
 * `resetChatIdentity` leaves the last two.
 */
export type ConnectionState =
  "unconfigured" | "idle" | "connecting" | "online" | "offline" | "moved" | "revoked"

/** Why a request to the relay failed, where the request has no more specific outcome. */
export interface RelayFailure {
  status: "offline" | "rateLimited" | "moved" | "revoked"
}
