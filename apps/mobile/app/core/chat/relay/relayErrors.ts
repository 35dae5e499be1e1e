import { RELAY_ERRORS, type RelayErrorCode, relayRefusalSchema } from "@alcove/protocol"

import { NetworkError } from "../../http/sendRequest"
import type { RelayFailure } from "../types"

/** The relay answered, and refused. Its own wording is untrusted and is not kept. */
export class RelayRefusalError extends Error {
  override name = "RelayRefusalError"

  constructor(
    readonly code: RelayErrorCode,
    readonly retryAfterMs = 0,
  ) {
    super(`The relay refused with code=${code}`)
  }
}

/** A failure that is not shaped like a refusal comes from the network or a proxy. */
export function createRelayError(body: unknown): RelayRefusalError | NetworkError {
  const { data: refusal } = relayRefusalSchema.safeParse(body)
  return refusal
    ? new RelayRefusalError(refusal.code, refusal.retryAfterMs)
    : new NetworkError("The response is neither a result nor a relay refusal")
}

/** Whether `error` is an expected result of using the network, as opposed to a defect. */
export function isRelayError(error: unknown): error is RelayRefusalError | NetworkError {
  return error instanceof RelayRefusalError || error instanceof NetworkError
}

export function getRefusalCode(error: unknown): RelayErrorCode | null {
  return error instanceof RelayRefusalError ? error.code : null
}

/** Whether repeating the request cannot succeed. */
export function isPermanentRefusal(error: unknown): error is RelayRefusalError {
  return error instanceof RelayRefusalError && !RELAY_ERRORS[error.code].retryable
}

/** Maps a failed request to what the user is told, and rethrows any other error. */
export function getRelayFailure(error: unknown): RelayFailure {
  if (!isRelayError(error)) throw error
  switch (getRefusalCode(error)) {
    case "rateLimited":
      return { status: "rateLimited" }
    case "deviceSuperseded":
      return { status: "moved" }
    case "deviceUnknown":
    case "deviceBanned":
      return { status: "revoked" }
    default:
      return { status: "offline" }
  }
}
