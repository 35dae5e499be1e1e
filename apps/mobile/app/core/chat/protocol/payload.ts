import { MAX_MEDIA_PLAINTEXT_BYTES, timestampSchema, uuidSchema } from "@alcove/protocol"
import { z } from "zod"

import { keySchema } from "./keyAgreement"
import { base64Bytes } from "../../crypto/encoding"
import {
  MAX_TEXT_LENGTH,
  MAX_THUMBNAIL_BYTES,
  MAX_VIEW_ONCE_PHOTO_BYTES,
  MAX_WAVEFORM_LENGTH,
} from "../limits"
import { ATTACHMENT_TYPES } from "../types"

export const MAX_RECEIPT_IDS = 200

const MAX_DIMENSION_PIXELS = 100_000
const MAX_DURATION_SEC = 1_000_000
const MAX_EMOJI_LENGTH = 32
/** The type selects a decoder, and a playlist or SVG could make that fetch a peer's address. */
const MIME_TYPES = ["image/jpeg", "image/gif", "video/mp4", "audio/mp4"]

export const attachmentSchema = z
  .object({
    type: z.enum(ATTACHMENT_TYPES),
    viewOnce: z.boolean(),
    fileKey: keySchema,
    mime: z.string().refine((mime) => MIME_TYPES.includes(mime)),
    sizeBytes: z.int().min(0).max(MAX_MEDIA_PLAINTEXT_BYTES),
    width: z.number().min(1).max(MAX_DIMENSION_PIXELS).nullable(),
    height: z.number().min(1).max(MAX_DIMENSION_PIXELS).nullable(),
    durationSec: z.number().min(0).max(MAX_DURATION_SEC).nullable(),
    waveform: z.array(z.number().min(0).max(1)).max(MAX_WAVEFORM_LENGTH).nullable(),
    thumbnail: base64Bytes.refine((bytes) => bytes.length <= MAX_THUMBNAIL_BYTES).nullable(),
  })
  .refine(
    ({ viewOnce, type, sizeBytes }) =>
      !viewOnce || type === "video" || (type === "photo" && sizeBytes <= MAX_VIEW_ONCE_PHOTO_BYTES),
    "viewOnce requires a video, or a photo of at most MAX_VIEW_ONCE_PHOTO_BYTES",
  )

const bodySchema = z.string().min(1).max(MAX_TEXT_LENGTH)

/** Every time in a payload is by its author's clock. */
const messageSchema = z.object({
  type: z.literal("message"),
  id: uuidSchema,
  sentAt: timestampSchema,
  body: bodySchema.nullable(),
  replyToId: uuidSchema.nullable(),
  attachment: attachmentSchema.nullable(),
})

const controlFields = { id: uuidSchema, messageId: uuidSchema, sentAt: timestampSchema }

export const controlSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("edit"), ...controlFields, body: bodySchema }),
  z.object({ type: z.literal("delete"), ...controlFields }),
  z.object({
    type: z.literal("react"),
    ...controlFields,
    emoji: z.string().min(1).max(MAX_EMOJI_LENGTH).nullable(),
  }),
])

const receiptSchema = z.object({
  type: z.enum(["delivered", "read", "viewed"]),
  ids: z.array(uuidSchema).max(MAX_RECEIPT_IDS),
})

/** Announces the ratchet `id`. The frame around it carries what the peer needs. */
const startSchema = z.object({ type: z.literal("start"), id: uuidSchema })

/** Everything that travels inside a ratchet. */
export const payloadSchema = z.discriminatedUnion("type", [
  messageSchema,
  controlSchema,
  receiptSchema,
  startSchema,
])

export type Payload = z.output<typeof payloadSchema>
export type MessagePayload = z.output<typeof messageSchema>
export type AttachmentPayload = z.output<typeof attachmentSchema>
export type ControlPayload = z.output<typeof controlSchema>
export type ReceiptPayload = z.output<typeof receiptSchema>
