import { concatBytes } from "@noble/hashes/utils.js"
import { base32crockford } from "@scure/base"

import type { Sodium } from "@/services/sodium"

import { hashBytes } from "../crypto/primitives"

const SECRET_BYTES = 16
const CHECKSUM_BYTES = 4
export const RECOVERY_KEY_LENGTH = 32

type ParsedRecoveryKey =
  | { status: "valid"; recoveryKey: string }
  | { status: "wrongLength"; characterCount: number }
  | { status: "mistyped" }

/** Returns 128 random bits and their checksum in Crockford base32. */
export function generateRecoveryKey(sodium: Sodium): string {
  return encodeRecoveryKey(sodium, sodium.randombytes_buf(SECRET_BYTES))
}

/** Returns the groups of four characters in which a key is displayed. */
export function splitRecoveryKey(recoveryKey: string): string[] {
  return recoveryKey.match(/.{4}/g) ?? []
}

/**
 * Finds a key in what was typed or pasted, ignoring case, separators, look-alike characters and
 * surrounding words. The checksum tells a typing mistake apart from the key of another backup.
 */
export function parseRecoveryKey(sodium: Sodium, text: string): ParsedRecoveryKey {
  const characters = text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1")
    .replace(/U/g, "V")

  for (let end = RECOVERY_KEY_LENGTH; end <= characters.length; end++) {
    const recoveryKey = characters.slice(end - RECOVERY_KEY_LENGTH, end)
    const secret = base32crockford.decode(recoveryKey).subarray(0, SECRET_BYTES)
    if (encodeRecoveryKey(sodium, secret) === recoveryKey) return { status: "valid", recoveryKey }
  }
  return characters.length === RECOVERY_KEY_LENGTH
    ? { status: "mistyped" }
    : { status: "wrongLength", characterCount: characters.length }
}

function encodeRecoveryKey(sodium: Sodium, secret: Uint8Array): string {
  const checksum = hashBytes(sodium, secret).subarray(0, CHECKSUM_BYTES)
  return base32crockford.encode(concatBytes(secret, checksum))
}
