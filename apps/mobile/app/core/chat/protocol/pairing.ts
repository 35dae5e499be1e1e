import { concatBytes } from "@noble/hashes/utils.js"
import { ml_kem768_x25519 as kem } from "@noble/post-quantum/hybrid.js"
import { z } from "zod"

import type { KdfParams } from "@/config/kdf"
import type { Sodium } from "@/services/sodium"

import { computeSharedSecret, type KeyPair, keySchema } from "./keyAgreement"
import { padJsonBytes } from "./padding"
import { decodeBase64Url, decodeJsonBytes, encodeBase64Url, encodeJsonBytes } from "./wireEncoding"
import { base64Bytes, encodeUtf8 } from "../../crypto/encoding"
import { derivePasswordKey, deriveSubkey, generateKey, hashBytes } from "../../crypto/primitives"
import { decryptBox, encryptBox } from "../../crypto/secretBox"

const INVITE_SALT = "alcove/invite/v1"
const OFFER_ASSOCIATED_DATA = "alcove/invite/offer/1"
const KEM_RANDOM_BYTES = 64

/** `kemValue` is the inviter's one-time public key in an offer, and the ciphertext in an answer. */
const handshakeSchema = z.object({
  identityKey: keySchema,
  kemValue: base64Bytes,
  displayName: z.string().nullable(),
})

interface PairingParty {
  inviteKey: Uint8Array
  identityKeys: KeyPair
  displayName: string | null
}

export interface Pairing {
  sharedKey: Uint8Array
  peerPublicKey: Uint8Array
  peerName: string | null
}

/** The relay sees `inviteId`, and never `inviteKey`. */
export function deriveInviteSecrets(
  sodium: Sodium,
  code: string,
  kdfParams: KdfParams,
): { inviteId: string; inviteKey: Uint8Array } {
  const codeKey = derivePasswordKey(sodium, code, encodeUtf8(INVITE_SALT), kdfParams)
  return {
    inviteId: encodeBase64Url(deriveSubkey(sodium, codeKey, "invite/id")),
    inviteKey: deriveSubkey(sodium, codeKey, "invite/key"),
  }
}

/** Step 1, on the inviter's phone. The relay stores `offer` until the redemption. */
export function createOffer(
  sodium: Sodium,
  inviter: PairingParty,
): { offer: string; kemSecretKey: Uint8Array } {
  const kemKeys = kem.keygen(generateKey(sodium))
  const params = { key: inviter.inviteKey, associatedData: OFFER_ASSOCIATED_DATA }
  const box = encryptBox(sodium, encodeHandshake(inviter, kemKeys.publicKey), params)
  return { offer: encodeBase64Url(box), kemSecretKey: kemKeys.secretKey }
}

/**
 * Step 2, on the redeemer's phone. `answer` is the plaintext of its first envelope. Returns null
 * when `offer` is malformed or was not made with this code.
 */
export function answerOffer(
  sodium: Sodium,
  redeemer: PairingParty,
  offer: string,
): { answer: Uint8Array; pairing: Pairing } | null {
  const box = decodeBase64Url(offer)
  const params = { key: redeemer.inviteKey, associatedData: OFFER_ASSOCIATED_DATA }
  const plaintext = box && decryptBox(sodium, box, params)
  const inviter = plaintext && decodeJsonBytes(handshakeSchema, plaintext)
  if (!inviter) return null

  const randomBytes = sodium.randombytes_buf(KEM_RANDOM_BYTES)
  const kemResult = runKemOperation(() => kem.encapsulate(inviter.kemValue, randomBytes))
  if (!kemResult) return null
  const transcript = [kemResult.sharedSecret, inviter.identityKey, redeemer.identityKeys.publicKey]
  const pairing = derivePairing(sodium, redeemer, inviter, transcript)
  return pairing && { pairing, answer: encodeHandshake(redeemer, kemResult.cipherText) }
}

/** Step 3, on the inviter's phone. Returns null when `answer` is malformed. */
export function acceptAnswer(
  sodium: Sodium,
  inviter: Omit<PairingParty, "displayName"> & { kemSecretKey: Uint8Array },
  answer: Uint8Array,
): Pairing | null {
  const redeemer = decodeJsonBytes(handshakeSchema, answer)
  if (!redeemer) return null
  const kemSecret = runKemOperation(() => kem.decapsulate(redeemer.kemValue, inviter.kemSecretKey))
  if (!kemSecret) return null
  const transcript = [kemSecret, inviter.identityKeys.publicKey, redeemer.identityKey]
  return derivePairing(sodium, inviter, redeemer, transcript)
}

function encodeHandshake(
  { identityKeys, displayName }: PairingParty,
  kemValue: Uint8Array,
): Uint8Array {
  const handshake = { identityKey: identityKeys.publicKey, kemValue, displayName }
  return padJsonBytes(encodeJsonBytes(handshakeSchema, handshake))
}

/** `transcript` is the KEM secret, then the inviter's and the redeemer's identity keys. */
function derivePairing(
  sodium: Sodium,
  { inviteKey, identityKeys }: Omit<PairingParty, "displayName">,
  peer: z.output<typeof handshakeSchema>,
  transcript: Uint8Array[],
): Pairing | null {
  const identitySecret = computeSharedSecret(identityKeys, peer.identityKey)
  if (!identitySecret) return null
  const pairingKey = deriveSubkey(sodium, inviteKey, "pairing")
  return {
    sharedKey: hashBytes(sodium, concatBytes(identitySecret, ...transcript), pairingKey),
    peerPublicKey: peer.identityKey,
    peerName: peer.displayName,
  }
}

/** The KEM throws on a malformed public key or ciphertext, and the peer supplies both. */
function runKemOperation<Result>(operation: () => Result): Result | null {
  try {
    return operation()
  } catch {
    return null
  }
}
