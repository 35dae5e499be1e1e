import { equalBytes } from "@noble/curves/utils.js"
import { concatBytes, createView } from "@noble/hashes/utils.js"

import type { KdfParams } from "@/config/kdf"
import type { Sodium } from "@/services/sodium"

import { encodeUtf8 } from "../../crypto/encoding"
import { hashBytes } from "../../crypto/primitives"
import { BackupError } from "../failures"

/**
 * Describes the body. The header's layout is the same in every version, so that an older release
 * can check the PIN before it says that an archive is too new.
 */
export const ARCHIVE_VERSION = 1
export const HEADER_BYTES = 154

const MAGIC = encodeUtf8("ALCOVEBK")
const OFFSETS = { version: 8, flags: 9, memKiB: 10, iters: 14, salt: 18, box: 34, checksum: 122 }

/** The header is read before anything is authenticated, so it must not choose an arbitrary cost. */
const MIN_KDF_PARAMS: KdfParams = { memKiB: 8, iters: 1 }
const MAX_KDF_PARAMS: KdfParams = { memKiB: 512 * 1024, iters: 8 }

export interface ArchiveHeader {
  version: number
  usesRecoveryKey: boolean
  kdfParams: KdfParams
  salt: Uint8Array
  manifestBox: Uint8Array
}

export function encodeHeader(sodium: Sodium, header: ArchiveHeader): Uint8Array {
  const fields = new Uint8Array(OFFSETS.checksum)
  const view = createView(fields)
  fields.set(MAGIC)
  view.setUint8(OFFSETS.version, header.version)
  view.setUint8(OFFSETS.flags, Number(header.usesRecoveryKey))
  view.setUint32(OFFSETS.memKiB, header.kdfParams.memKiB)
  view.setUint32(OFFSETS.iters, header.kdfParams.iters)
  fields.set(header.salt, OFFSETS.salt)
  fields.set(header.manifestBox, OFFSETS.box)
  return concatBytes(fields, hashBytes(sodium, fields))
}

/** The checksum needs no key, which is what tells a damaged header apart from a wrong PIN. */
export function decodeHeader(sodium: Sodium, bytes: Uint8Array): ArchiveHeader {
  if (!equalBytes(bytes.subarray(0, MAGIC.length), MAGIC)) {
    throw new BackupError({ status: "notArchive" })
  }
  if (bytes.length < HEADER_BYTES) throw new BackupError({ status: "truncated" })
  const checksum = hashBytes(sodium, bytes.subarray(0, OFFSETS.checksum))
  if (!equalBytes(bytes.subarray(OFFSETS.checksum, HEADER_BYTES), checksum)) {
    throw new BackupError({ status: "damaged" })
  }

  const view = createView(bytes)
  const header = {
    version: view.getUint8(OFFSETS.version),
    usesRecoveryKey: view.getUint8(OFFSETS.flags) === 1,
    kdfParams: { memKiB: view.getUint32(OFFSETS.memKiB), iters: view.getUint32(OFFSETS.iters) },
    salt: bytes.subarray(OFFSETS.salt, OFFSETS.box),
    manifestBox: bytes.subarray(OFFSETS.box, OFFSETS.checksum),
  }
  if (!isSupportedCost(header.kdfParams)) {
    throw new BackupError({ status: header.version > ARCHIVE_VERSION ? "newerVersion" : "damaged" })
  }
  return header
}

function isSupportedCost({ memKiB, iters }: KdfParams): boolean {
  return (
    memKiB >= MIN_KDF_PARAMS.memKiB &&
    memKiB <= MAX_KDF_PARAMS.memKiB &&
    iters >= MIN_KDF_PARAMS.iters &&
    iters <= MAX_KDF_PARAMS.iters
  )
}
