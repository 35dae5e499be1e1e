import { RELAY_ERRORS, type RelayErrorCode, type RelayRefusal } from "@alcove/protocol"

/** A refusal that the protocol defines. Any other error reaches the client as `unavailable`. */
export class RelayError extends Error {
  constructor(
    readonly code: RelayErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message)
  }

  toRefusal(): RelayRefusal {
    const { code, message, retryAfterMs } = this
    return { code, message, retryable: RELAY_ERRORS[code].retryable, retryAfterMs }
  }
}
