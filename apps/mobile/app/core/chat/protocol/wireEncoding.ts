import { base64urlnopad } from "@scure/base"
import type { z } from "zod"

import { decodeUtf8, encodeUtf8, parseJson, serializeJson } from "../../crypto/encoding"

export function encodeBase64Url(bytes: Uint8Array): string {
  return base64urlnopad.encode(bytes)
}

/** Returns null for malformed `text`. */
export function decodeBase64Url(text: string): Uint8Array | null {
  try {
    return base64urlnopad.decode(text)
  } catch {
    return null
  }
}

export function encodeJsonBytes<Schema extends z.ZodType>(
  schema: Schema,
  value: z.output<Schema>,
): Uint8Array {
  return encodeUtf8(serializeJson(schema, value))
}

/** Returns null unless `bytes` is JSON that matches `schema`. */
export function decodeJsonBytes<Schema extends z.ZodType>(
  schema: Schema,
  bytes: Uint8Array,
): z.output<Schema> | null {
  try {
    return parseJson(schema, decodeUtf8(bytes))
  } catch {
    return null
  }
}
