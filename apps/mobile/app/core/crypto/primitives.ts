import { v4 as formatUuid } from "uuid"

import type { KdfParams } from "@/config/kdf"
import type { Sodium } from "@/services/sodium"

import { KIBIBYTE } from "../units"
import { encodeUtf8 } from "./encoding"

export const KEY_BYTES = 32
export const NONCE_BYTES = 24
export const TAG_BYTES = 16
export const SALT_BYTES = 16

const UUID_BYTES = 16
const ARGON2ID_ALGORITHM = 2
const STANDARD_BASE64_VARIANT = 1

export interface AeadParams {
  key: Uint8Array
  nonce: Uint8Array
  /** A string, because the native binding rejects bytes here. */
  associatedData: string
}

/** XChaCha20-Poly1305. The result is `TAG_BYTES` longer than `plaintext`. */
export function encryptAead(sodium: Sodium, plaintext: Uint8Array, params: AeadParams): Uint8Array {
  const { key, nonce, associatedData } = params
  assertAeadLengths(params)
  return sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
    plaintext,
    associatedData,
    null,
    nonce,
    key,
  )
}

/** Returns null when `ciphertext` does not authenticate. */
export function decryptAead(
  sodium: Sodium,
  ciphertext: Uint8Array,
  params: AeadParams,
): Uint8Array | null {
  const { key, nonce, associatedData } = params
  assertAeadLengths(params)
  // The native binding subtracts the tag length without checking for underflow.
  if (ciphertext.length < TAG_BYTES) return null
  try {
    return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      ciphertext,
      associatedData,
      nonce,
      key,
    )
  } catch {
    return null
  }
}

/** BLAKE2b with a 32-byte result. With `key` it is a message authentication code. */
export function hashBytes(sodium: Sodium, message: Uint8Array, key?: Uint8Array): Uint8Array {
  if (key) assertLength("key", key, KEY_BYTES)
  return sodium.crypto_generichash(KEY_BYTES, message, key ?? null)
}

/** Derives an independent key for each distinct `label`. */
export function deriveSubkey(sodium: Sodium, key: Uint8Array, label: string): Uint8Array {
  return hashBytes(sodium, encodeUtf8(`alcove/${label}`), key)
}

/** Argon2id. It blocks the JS thread, so render the busy state before calling it. */
export function derivePasswordKey(
  sodium: Sodium,
  password: string,
  salt: Uint8Array,
  { memKiB, iters }: KdfParams,
): Uint8Array {
  assertLength("salt", salt, SALT_BYTES)
  return sodium.crypto_pwhash(
    KEY_BYTES,
    encodeUtf8(password),
    salt,
    iters,
    memKiB * KIBIBYTE,
    ARGON2ID_ALGORITHM,
  )
}

export function generateKey(sodium: Sodium): Uint8Array {
  return sodium.randombytes_buf(KEY_BYTES)
}

/** Returns a random UUID. */
export function generateId(sodium: Sodium): string {
  return formatUuid({ random: sodium.randombytes_buf(UUID_BYTES) })
}

/** Encodes in native code, which a photo-sized input needs. */
export function encodeDataUri(sodium: Sodium, bytes: Uint8Array, mime: string): string {
  return `data:${mime};base64,${sodium.to_base64(bytes, STANDARD_BASE64_VARIANT)}`
}

function assertAeadLengths({ key, nonce }: AeadParams): void {
  assertLength("key", key, KEY_BYTES)
  assertLength("nonce", nonce, NONCE_BYTES)
}

function assertLength(name: string, bytes: Uint8Array, expectedLength: number): void {
  if (bytes.length !== expectedLength) {
    throw new RangeError(`${name} must be ${expectedLength} bytes, received ${bytes.length}`)
  }
}
