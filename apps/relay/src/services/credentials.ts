import type { Credentials, Registration } from "@alcove/protocol"
import { createHash, createHmac } from "node:crypto"

import type { DeviceRow } from "../storage/RelayStore"

const RELAY_USER_ID_BYTES = 16

function deriveBytes(secret: string, label: string): Buffer {
  return createHmac("sha256", secret).update(label).digest()
}

/** Depends on `deviceId`, so that a claim also ends the previous phone's notifications. */
export function derivePollToken(token: string, deviceId: string): string {
  return deriveBytes(token, `pollToken:${deviceId}`).toString("base64url")
}

/** Derivation lets a repeated request return the same credentials while only hashes are stored. */
export function deriveCredentials({ registrationSecret, deviceId }: Registration): Credentials {
  const token = deriveBytes(registrationSecret, "token").toString("base64url")
  return {
    relayUserId: deriveBytes(token, "relayUserId").toString("hex", 0, RELAY_USER_ID_BYTES),
    token,
    pollToken: derivePollToken(token, deviceId),
  }
}

/** Tokens have 256 bits of entropy, so a fast unsalted hash is sufficient. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url")
}

export function createDeviceRow(registration: Registration): DeviceRow {
  const { relayUserId, token, pollToken } = deriveCredentials(registration)
  return {
    relayUserId,
    deviceId: registration.deviceId,
    tokenHash: hashToken(token),
    pollTokenHash: hashToken(pollToken),
    isBanned: false,
    lastSequence: 0,
  }
}
