import { concatBytes } from "@noble/hashes/utils.js"

import type { Sodium } from "@/services/sodium"

import { type AeadParams, decryptAead, encryptAead, NONCE_BYTES } from "./primitives"

type SecretBoxParams = Omit<AeadParams, "nonce">

/** Encrypts a small value under a random nonce, and returns the nonce followed by the ciphertext. */
export function encryptBox(
  sodium: Sodium,
  plaintext: Uint8Array,
  params: SecretBoxParams,
): Uint8Array {
  const nonce = sodium.randombytes_buf(NONCE_BYTES)
  return concatBytes(nonce, encryptAead(sodium, plaintext, { ...params, nonce }))
}

/** Returns null when `box` does not authenticate. */
export function decryptBox(
  sodium: Sodium,
  box: Uint8Array,
  params: SecretBoxParams,
): Uint8Array | null {
  if (box.length < NONCE_BYTES) return null
  const nonce = box.subarray(0, NONCE_BYTES)
  return decryptAead(sodium, box.subarray(NONCE_BYTES), { ...params, nonce })
}
