import { concatBytes } from "@noble/hashes/utils.js"

import type { Sodium } from "@/services/sodium"

import { computeSharedSecret, type KeyPair } from "./keyAgreement"
import { createInitiatorState, createResponderState, type RatchetState } from "./ratchet"
import { deriveSubkey, hashBytes } from "../../crypto/primitives"

interface RatchetStartParams {
  ratchetId: string
  sharedKey: Uint8Array
  identityKeys: KeyPair
  peerIdentityKey: Uint8Array
}

/**
 * The starter's first ratchet key is the ephemeral key, and the peer's identity key serves as the
 * peer's first one. Returns null when `peerIdentityKey` is not a usable public key.
 */
export function createStartedRatchet(
  sodium: Sodium,
  params: RatchetStartParams,
): RatchetState | null {
  const { identityKeys, peerIdentityKey } = params
  const secret = deriveStartSecret(sodium, params, [identityKeys.publicKey, peerIdentityKey])
  return secret && createInitiatorState(sodium, secret, peerIdentityKey)
}

/** The counterpart of `createStartedRatchet`, for a ratchet that the peer started. */
export function createAcceptedRatchet(
  sodium: Sodium,
  params: RatchetStartParams,
): RatchetState | null {
  const { identityKeys, peerIdentityKey } = params
  const secret = deriveStartSecret(sodium, params, [peerIdentityKey, identityKeys.publicKey])
  return secret && createResponderState(secret, identityKeys)
}

function deriveStartSecret(
  sodium: Sodium,
  { ratchetId, sharedKey, identityKeys, peerIdentityKey }: RatchetStartParams,
  publicKeys: [starterKey: Uint8Array, responderKey: Uint8Array],
): Uint8Array | null {
  const identitySecret = computeSharedSecret(identityKeys, peerIdentityKey)
  const startKey = deriveSubkey(sodium, sharedKey, `ratchet/start/${ratchetId}`)
  return identitySecret && hashBytes(sodium, concatBytes(identitySecret, ...publicKeys), startKey)
}
