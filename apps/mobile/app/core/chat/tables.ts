import type { Credentials, QueuedEnvelope, ReportReason } from "@alcove/protocol"
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core"

import type { AttachmentState, MessageState, MessageType, SystemEvent } from "./types"
import { bytes } from "../storage/columns"

/** At most one row, created with the first invite or redemption. */
export const chatIdentity = sqliteTable("chat_identity", {
  deviceId: text().notNull(),
  registrationSecret: text().notNull(),
  identityPublicKey: bytes().notNull(),
  identitySecretKey: bytes().notNull(),
  credentials: text({ mode: "json" }).$type<Credentials>(),
  /** An archive holds `restored`; `claiming` has its new `deviceId` and awaits the relay. */
  state: text({ enum: ["active", "restored", "claiming"] }).notNull(),
  displayName: text(),
})

/** An invite's secrets, stored until its pairing commits or `INVITE_RETENTION_MS` has passed. */
export const invites = sqliteTable("invites", {
  id: text().primaryKey(),
  code: text().notNull(),
  inviteKey: bytes().notNull(),
  kemSecretKey: bytes().notNull(),
  /** The key that the invite announced, which "Reset chat keys" may have replaced since. */
  identitySecretKey: bytes().notNull(),
  createdAt: integer().notNull(),
  expiresAt: integer().notNull(),
})

/** Redemptions whose outcome is unknown, so that entering the code again repeats the request. */
export const redemptions = sqliteTable("redemptions", {
  inviteId: text().primaryKey(),
  redemptionId: text().notNull(),
})

export const chatContacts = sqliteTable("chat_contacts", {
  id: text().primaryKey(),
  relayUserId: text().notNull(),
  inviteId: text().notNull(),
  alias: text(),
  peerPublicKey: bytes().notNull(),
  sharedKey: bytes().notNull(),
  /** Still opens envelopes, because two people can redeem each other's codes at the same time. */
  previousSharedKey: bytes(),
  verified: integer({ mode: "boolean" }).notNull().default(false),
  disconnected: integer({ mode: "boolean" }).notNull().default(false),
  draft: text().notNull().default(""),
  createdAt: integer().notNull(),
})

/** All that remains of a removed or reported contact, until the relay has been told. */
export const blockedContacts = sqliteTable("blocked_contacts", {
  relayUserId: text().primaryKey(),
  reportReason: text().$type<ReportReason>(),
})

/** Every ratchet id that was ever seen. Only the last few keep their `state`. */
export const ratchets = sqliteTable("ratchets", {
  contactId: text().notNull(),
  id: text().notNull(),
  state: text(),
  /** This phone's identity key, sent in every header of a ratchet it started until a reply. */
  starterKey: bytes(),
  /** Highest for the ratchet that was most recently started or decrypted with. */
  recency: integer().notNull().default(0),
  /** This phone has started a later ratchet, so this one only decrypts. */
  isRetired: integer({ mode: "boolean" }).notNull().default(false),
  hasFailed: integer({ mode: "boolean" }).notNull().default(false),
})

export const messages = sqliteTable("messages", {
  sequence: integer().primaryKey({ autoIncrement: true }),
  contactId: text().notNull(),
  id: text().notNull(),
  direction: text({ enum: ["in", "out"] }).notNull(),
  type: text().$type<MessageType>().notNull(),
  body: text(),
  systemEvent: text().$type<SystemEvent>(),
  replyToId: text(),
  viewOnce: integer({ mode: "boolean" }).notNull().default(false),
  viewedAt: integer(),
  deletedForAll: integer({ mode: "boolean" }).notNull().default(false),
  state: text().$type<MessageState>().notNull(),
  isUnread: integer({ mode: "boolean" }).notNull().default(false),
  storedAt: integer().notNull(),
  /** The displayed time. */
  sentAt: integer().notNull(),
  /** By the author's clock, as is `editedAt`. The edit and delete windows start here. */
  authoredAt: integer().notNull(),
  editedAt: integer(),
  ownReaction: text(),
  ownReactedAt: integer().notNull().default(0),
  peerReaction: text(),
  peerReactedAt: integer().notNull().default(0),
})

export const attachments = sqliteTable("attachments", {
  messageSequence: integer().primaryKey(),
  state: text().$type<AttachmentState>().notNull(),
  /** Holds a partial download until `state` is `stored`. */
  fileId: text(),
  fileKey: bytes(),
  /** The `msgId` of the unacknowledged envelope whose blob is still needed. */
  blobId: text(),
  mime: text().notNull(),
  sizeBytes: integer().notNull(),
  width: real(),
  height: real(),
  durationSec: real(),
  waveform: text({ mode: "json" }).$type<number[]>(),
  thumbnail: bytes(),
})

/** Messages deleted on this phone alone, which a retransmission must not bring back. */
export const messageTombstones = sqliteTable("message_tombstones", {
  contactId: text().notNull(),
  messageId: text().notNull(),
})

/** Edits, reactions and deletes that arrived before their message. */
export const earlyControls = sqliteTable("early_controls", {
  contactId: text().notNull(),
  messageId: text().notNull(),
  payload: text().notNull(),
  receivedAt: integer().notNull(),
})

export const receivedEnvelopes = sqliteTable("received_envelopes", {
  contactId: text().notNull(),
  msgId: text().notNull(),
  /** What a receipt for this envelope names; null if it gets none. */
  payloadId: text(),
  receivedAt: integer().notNull(),
})

export const outbox = sqliteTable("outbox", {
  sequence: integer().primaryKey({ autoIncrement: true }),
  contactId: text().notNull(),
  type: text({
    enum: ["pairing", "start", "message", "edit", "delete", "react", "delivered", "read", "viewed"],
  }).notNull(),
  /** What the peer's receipt will name; null for a row that gets none. */
  payloadId: text(),
  /** The message that this row carries or changes. */
  messageId: text(),
  /** JSON. Null for a message, whose text and file key are stored only in its own rows. */
  payload: text(),
  /** Encrypts a `pairing` row. */
  inviteKey: bytes(),
  hasBlob: integer({ mode: "boolean" }).notNull().default(false),
  state: text({ enum: ["uploading", "queued", "accepted", "failed"] }).notNull(),
  /** Names the current transmission. */
  msgId: text().notNull(),
  /** Repeated unchanged until the relay accepts it. */
  envelope: text({ mode: "json" }).$type<QueuedEnvelope>(),
  /** Whether any transmission may have left this phone. */
  wasTransmitted: integer({ mode: "boolean" }).notNull().default(false),
  queuedAt: integer().notNull(),
  uploadedAt: integer(),
  acceptedAt: integer(),
})

export type IdentityRow = typeof chatIdentity.$inferSelect
export type ContactRow = typeof chatContacts.$inferSelect
export type MessageRow = typeof messages.$inferSelect
export type AttachmentRow = typeof attachments.$inferSelect
export type OutboxRow = typeof outbox.$inferSelect
