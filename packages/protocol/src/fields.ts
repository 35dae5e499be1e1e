import { z } from "zod"

const INVITE_ID_BYTES = 32
export const REGISTRATION_SECRET_BYTES = 32
const TOKEN_BYTES = 32

function computeBase64Length(sizeBytes: number): number {
  return Math.ceil((sizeBytes * 4) / 3)
}

/** Bytes travel as URL-safe base64 without padding, which is libsodium's default variant. */
export function createBytesSchema(minBytes: number, maxBytes = minBytes): z.ZodString {
  return z
    .string()
    .min(computeBase64Length(minBytes))
    .max(computeBase64Length(maxBytes))
    .regex(/^[\w-]*$/, "expected URL-safe base64 without padding")
}

/** Lower case only, so that an id has one spelling in a row, a file name and an AEAD binding. */
export const uuidSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "expected a lower-case UUID")

export const relayUserIdSchema = z
  .string()
  .regex(/^[0-9a-f]{32}$/, "expected 32 lower-case hexadecimal digits")

export const inviteIdSchema = createBytesSchema(INVITE_ID_BYTES)

export const tokenSchema = createBytesSchema(TOKEN_BYTES)

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative()
