import { z } from "zod"

import { createBytesSchema, relayUserIdSchema, timestampSchema, uuidSchema } from "./fields"
import { ENVELOPE_NONCE_BYTES, MAX_CIPHERTEXT_BYTES, MAX_TYPING_CIPHERTEXT_BYTES } from "./limits"

/**
 * The only kind that counts toward `hasPendingMessages`. A control payload that must raise no
 * notification, such as a ratchet start, travels as `receipt`.
 */
export const NOTIFYING_KIND = "msg"

/** An envelope that the relay stores until its recipient acknowledges it. */
export const queuedEnvelopeSchema = z.object({
  to: relayUserIdSchema,
  from: relayUserIdSchema,
  /** Names one transmission, and its media blob if it has one. */
  msgId: uuidSchema,
  kind: z.enum(["msg", "edit", "delete", "react", "receipt"]),
  nonce: createBytesSchema(ENVELOPE_NONCE_BYTES),
  ciphertext: createBytesSchema(1, MAX_CIPHERTEXT_BYTES),
  /** By the sender's clock. The relay passes it on and bases nothing on it. */
  ts: timestampSchema,
})
export type QueuedEnvelope = z.infer<typeof queuedEnvelopeSchema>

/** An envelope that is forwarded if its recipient is connected, and otherwise dropped. */
export const typingEnvelopeSchema = queuedEnvelopeSchema.extend({
  kind: z.literal("typing"),
  ciphertext: createBytesSchema(1, MAX_TYPING_CIPHERTEXT_BYTES),
})
export type TypingEnvelope = z.infer<typeof typingEnvelopeSchema>

export type RelayEnvelope = QueuedEnvelope | TypingEnvelope
