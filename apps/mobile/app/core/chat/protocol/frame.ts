import { uuidSchema } from "@alcove/protocol"
import { concatBytes } from "@noble/hashes/utils.js"
import { z } from "zod"

import { keySchema } from "./keyAgreement"
import { ratchetHeaderSchema } from "./ratchet"
import { decodeJsonBytes } from "./wireEncoding"
import { encodeUtf8, serializeJson } from "../../crypto/encoding"

/** Fixed, so that an envelope's size shows neither a counter's digits nor a ratchet start. */
const FRAME_HEADER_BYTES = 256

const frameHeaderSchema = z.object({
  ratchetId: uuidSchema,
  /** The starter's identity key, present until the starter has received a reply. */
  starterKey: keySchema.nullable(),
  header: ratchetHeaderSchema,
})

/** What the outer layer encrypts: one ratchet message, and the ratchet that it belongs to. */
export type Frame = z.output<typeof frameHeaderSchema> & { ciphertext: Uint8Array }

export function encodeFrame({ ciphertext, ...frameHeader }: Frame): Uint8Array {
  const headerText = serializeJson(frameHeaderSchema, frameHeader).padEnd(FRAME_HEADER_BYTES)
  return concatBytes(encodeUtf8(headerText), ciphertext)
}

export function decodeFrame(bytes: Uint8Array): Frame | null {
  const frameHeader = decodeJsonBytes(frameHeaderSchema, bytes.subarray(0, FRAME_HEADER_BYTES))
  return frameHeader && { ...frameHeader, ciphertext: bytes.subarray(FRAME_HEADER_BYTES) }
}
