import type { QueuedEnvelope, ReportReason } from "@alcove/protocol"
import { bigint, boolean, integer, pgTable, text, uuid } from "drizzle-orm/pg-core"

// Column types for queries. Keys, indexes and constraints are in migrations.ts.

export const devices = pgTable("devices", {
  relayUserId: text().notNull(),
  deviceId: uuid().notNull(),
  tokenHash: text().notNull(),
  pollTokenHash: text().notNull(),
  isBanned: boolean().notNull(),
  lastSequence: bigint({ mode: "number" }).notNull(),
})

export const invites = pgTable("invites", {
  inviteId: text().notNull(),
  inviterId: text().notNull(),
  payload: text().notNull(),
  createdAt: bigint({ mode: "number" }).notNull(),
  expiresAt: bigint({ mode: "number" }).notNull(),
  redeemerId: text(),
  redemptionId: uuid(),
})

export const pairings = pgTable("pairings", {
  lowerId: text().notNull(),
  higherId: text().notNull(),
})

export const envelopes = pgTable("envelopes", {
  recipientId: text().notNull(),
  sequence: bigint({ mode: "number" }).notNull(),
  senderId: text().notNull(),
  msgId: uuid().notNull(),
  kind: text().$type<QueuedEnvelope["kind"]>().notNull(),
  nonce: text().notNull(),
  ciphertext: text().notNull(),
  sentAt: bigint({ mode: "number" }).notNull(),
  acceptedAt: bigint({ mode: "number" }).notNull(),
  hasBlob: boolean().notNull(),
})

export const blobs = pgTable("blobs", {
  blobId: uuid().notNull(),
  senderId: text().notNull(),
  recipientId: text().notNull(),
  sizeBytes: integer().notNull(),
  createdAt: bigint({ mode: "number" }).notNull(),
})

export const presence = pgTable("presence", {
  relayUserId: text().notNull(),
  connectionId: text(),
  isOnline: boolean().notNull(),
  lastSeenAt: bigint({ mode: "number" }).notNull(),
})

export const reports = pgTable("reports", {
  reporterId: text().notNull(),
  reportedId: text().notNull(),
  reason: text().$type<ReportReason>().notNull(),
  createdAt: bigint({ mode: "number" }).notNull(),
})
