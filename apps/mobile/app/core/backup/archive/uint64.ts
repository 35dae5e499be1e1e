import { createView } from "@noble/hashes/utils.js"

export const UINT64_BYTES = 8

/** Big-endian. */
export function encodeUint64(value: number): Uint8Array {
  const bytes = new Uint8Array(UINT64_BYTES)
  createView(bytes).setBigUint64(0, BigInt(value))
  return bytes
}

export function decodeUint64(bytes: Uint8Array, offset: number): number {
  return Number(createView(bytes).getBigUint64(offset))
}
