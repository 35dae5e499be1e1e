import { RELAY_ERRORS, type RelayRefusal } from "@alcove/protocol"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"

import { RelayError } from "../RelayError"

/** Turns an error that the client caused into a `RelayError`, and returns any other unchanged. */
export function translateClientError(error: FastifyError, request: FastifyRequest): Error {
  if (error.code === "ECONNRESET" && request.raw.errored === error) {
    return new RelayError("invalidRequest", "the client aborted the request")
  }
  const { statusCode = 500 } = error
  if (statusCode >= 500) return error
  return new RelayError(statusCode === 413 ? "tooLarge" : "invalidRequest", error.message)
}

export function sendRefusal(reply: FastifyReply, refusal: RelayRefusal): void {
  if (refusal.retryAfterMs !== undefined) {
    reply.header("retry-after", Math.ceil(refusal.retryAfterMs / 1000))
  }
  reply.code(RELAY_ERRORS[refusal.code].httpStatus).send(refusal)
}

/** Answers a request that fails before routing, where the error handler does not apply. */
export function refuseMalformedUrl(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  sendRefusal(reply, new RelayError("invalidRequest", error.message).toRefusal())
}
