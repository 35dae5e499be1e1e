import { hex } from "@scure/base"

import type { Sodium } from "@/services/sodium"

import { encodeUtf8 } from "../../crypto/encoding"
import { hashBytes } from "../../crypto/primitives"

const GROUP_COUNT = 12
const GROUP_DIGITS = 5
/** 40 bits per group make the bias of the remainder negligible. */
const GROUP_BYTES = 5

/** Returns 12 groups of 5 digits. The keys are sorted, so both phones get the same result. */
export function computeSafetyNumber(sodium: Sodium, identityKeys: Uint8Array[]): string[] {
  const sortedKeys = identityKeys.map((key) => hex.encode(key)).sort()
  return Array.from({ length: GROUP_COUNT }, (_value, groupIndex) => {
    const input = encodeUtf8(`alcove/safety-number/1/${groupIndex}/${sortedKeys.join("/")}`)
    const value = parseInt(hex.encode(hashBytes(sodium, input).subarray(0, GROUP_BYTES)), 16)
    return String(value % 10 ** GROUP_DIGITS).padStart(GROUP_DIGITS, "0")
  })
}
