import type { RelayEnvelope } from "@alcove/protocol"

import type { Sodium } from "@/services/sodium"

import { decodeBase64Url, encodeBase64Url } from "./wireEncoding"
import {
  type AeadParams,
  decryptAead,
  deriveSubkey,
  encryptAead,
  NONCE_BYTES,
} from "../../crypto/primitives"

type EncryptedFields = Pick<RelayEnvelope, "nonce" | "ciphertext">
type Route = Omit<RelayEnvelope, keyof EncryptedFields>

/** `key` is the contact's `sharedKey`, or `inviteKey` for a pairing envelope. */
export function encryptEnvelope<Fields extends Route>(
  sodium: Sodium,
  key: Uint8Array,
  route: Fields,
  plaintext: Uint8Array,
): Fields & EncryptedFields {
  const nonce = sodium.randombytes_buf(NONCE_BYTES)
  const ciphertext = encryptAead(sodium, plaintext, getAeadParams(sodium, key, route, nonce))
  return { ...route, nonce: encodeBase64Url(nonce), ciphertext: encodeBase64Url(ciphertext) }
}

/** Returns null when `key` is wrong, or when any field but `ts` was altered. */
export function decryptEnvelope(
  sodium: Sodium,
  key: Uint8Array,
  envelope: RelayEnvelope,
): Uint8Array | null {
  const nonce = decodeBase64Url(envelope.nonce)
  const ciphertext = decodeBase64Url(envelope.ciphertext)
  if (nonce?.length !== NONCE_BYTES || !ciphertext) return null
  return decryptAead(sodium, ciphertext, getAeadParams(sodium, key, envelope, nonce))
}

function getAeadParams(
  sodium: Sodium,
  key: Uint8Array,
  { to, from, msgId, kind }: Route,
  nonce: Uint8Array,
): AeadParams {
  return {
    key: deriveSubkey(sodium, key, "envelope"),
    nonce,
    associatedData: `alcove/envelope/1/${to}/${from}/${msgId}/${kind}`,
  }
}
