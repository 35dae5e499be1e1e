import { concatBytes } from "@noble/hashes/utils.js"

import type { Sodium } from "@/services/sodium"

import type { ArchiveHeader } from "./header"
import { decodeUint64, encodeUint64, UINT64_BYTES } from "./uint64"
import type { StreamSecret } from "../../crypto/encryptedStream"
import { derivePasswordKey, KEY_BYTES } from "../../crypto/primitives"
import { decryptBox, encryptBox } from "../../crypto/secretBox"

export interface ArchiveCredentials {
  pin: string
  recoveryKey: string | null
}

/** The encrypted part of the header: what Restore needs before it reads the body. */
export interface ArchiveManifest {
  masterKey: Uint8Array
  createdAt: number
  /** The size of the whole archive, header included. */
  sizeBytes: number
}

/**
 * The PIN and the recovery key form one password. Nothing in an archive depends on the PIN alone,
 * since that would let whoever holds the archive find the PIN that also unlocks the phone's vault.
 */
export function deriveArchiveKey(
  sodium: Sodium,
  { pin, recoveryKey }: ArchiveCredentials,
  { salt, kdfParams }: Pick<ArchiveHeader, "salt" | "kdfParams">,
): Uint8Array {
  return derivePasswordKey(sodium, `${pin}/${recoveryKey ?? ""}`, salt, kdfParams)
}

export function getBodySecret(key: Uint8Array): StreamSecret {
  return { key, streamId: "backup" }
}

export function encryptManifest(
  sodium: Sodium,
  { masterKey, createdAt, sizeBytes }: ArchiveManifest,
  version: number,
  key: Uint8Array,
): Uint8Array {
  const plaintext = concatBytes(masterKey, encodeUint64(createdAt), encodeUint64(sizeBytes))
  const box = encryptBox(sodium, plaintext, { key, associatedData: getAssociatedData(version) })
  plaintext.fill(0)
  return box
}

/** Returns null when `key` is not the archive's. */
export function decryptManifest(
  sodium: Sodium,
  { manifestBox, version }: ArchiveHeader,
  key: Uint8Array,
): ArchiveManifest | null {
  const associatedData = getAssociatedData(version)
  const plaintext = decryptBox(sodium, manifestBox, { key, associatedData })
  if (!plaintext) return null
  return {
    masterKey: plaintext.subarray(0, KEY_BYTES),
    createdAt: decodeUint64(plaintext, KEY_BYTES),
    sizeBytes: decodeUint64(plaintext, KEY_BYTES + UINT64_BYTES),
  }
}

function getAssociatedData(version: number): string {
  return `alcove/backup/${version}/manifest`
}
