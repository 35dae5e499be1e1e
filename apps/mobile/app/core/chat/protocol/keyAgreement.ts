import { x25519 } from "@noble/curves/ed25519.js"
import { z } from "zod"

import type { Sodium } from "@/services/sodium"

import { base64Bytes } from "../../crypto/encoding"
import { generateKey, KEY_BYTES } from "../../crypto/primitives"

export const keySchema = base64Bytes.refine((key) => key.length === KEY_BYTES)
export const keyPairSchema = z.object({ publicKey: keySchema, secretKey: keySchema })

export type KeyPair = z.output<typeof keyPairSchema>

export function deriveKeyPair(secretKey: Uint8Array): KeyPair {
  return { secretKey, publicKey: x25519.getPublicKey(secretKey) }
}

export function generateKeyPair(sodium: Sodium): KeyPair {
  return deriveKeyPair(generateKey(sodium))
}

/** X25519. Returns null for a low-order `peerKey`, which would force a known result. */
export function computeSharedSecret(ownKeys: KeyPair, peerKey: Uint8Array): Uint8Array | null {
  try {
    return x25519.getSharedSecret(ownKeys.secretKey, peerKey)
  } catch {
    return null
  }
}
