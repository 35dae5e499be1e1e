import { base64 } from "@scure/base"
import { z } from "zod"

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text)
}

export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes)
}

/** A schema field that is bytes in memory and base64 in JSON. It runs in JS: keep values small. */
export const base64Bytes = z.codec(z.base64(), z.custom<Uint8Array>(), {
  decode: (text) => base64.decode(text),
  encode: (bytes) => base64.encode(bytes),
})

export function serializeJson<Schema extends z.ZodType>(
  schema: Schema,
  value: z.output<Schema>,
): string {
  return JSON.stringify(schema.encode(value))
}

/** Throws when `text` is not JSON or does not match `schema`. */
export function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
): z.output<Schema> {
  return schema.parse(JSON.parse(text))
}
