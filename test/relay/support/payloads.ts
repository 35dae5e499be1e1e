import {
  ENVELOPE_NONCE_BYTES,
  type QueuedEnvelope,
  type Registration,
  REGISTRATION_SECRET_BYTES,
} from "@alcove/protocol"
import { randomBytes, randomUUID } from "node:crypto"

export function createRandomText(sizeBytes: number): string {
  return randomBytes(sizeBytes).toString("base64url")
}

export function createRegistration(): Registration {
  return { deviceId: randomUUID(), registrationSecret: createRandomText(REGISTRATION_SECRET_BYTES) }
}

export function createEnvelope(
  from: string,
  to: string,
  overrides: Partial<QueuedEnvelope> = {},
): QueuedEnvelope {
  return {
    to,
    from,
    msgId: randomUUID(),
    kind: "msg",
    nonce: createRandomText(ENVELOPE_NONCE_BYTES),
    ciphertext: createRandomText(64),
    ts: Date.now(),
    ...overrides,
  }
}
