import type { RelayRefusal } from "@alcove/protocol"
import type { FastifyBaseLogger } from "fastify"
import { Counter, Gauge, Registry } from "prom-client"

import { RelayError } from "./RelayError"

/** The metrics and error log of one node. */
export class Telemetry {
  readonly registry = new Registry()
  readonly connections = new Gauge({
    name: "relay_connections",
    help: "Authenticated sockets on this node",
    registers: [this.registry],
  })
  readonly events = new Counter({
    name: "relay_events_total",
    help: "Socket events that succeeded",
    labelNames: ["event"],
    registers: [this.registry],
  })
  readonly requests = new Counter({
    name: "relay_http_requests_total",
    help: "HTTP responses",
    labelNames: ["method", "route", "status"],
    registers: [this.registry],
  })
  private readonly refusals = new Counter({
    name: "relay_refusals_total",
    help: "Refused requests, events and connections",
    labelNames: ["code"],
    registers: [this.registry],
  })
  /** A failed batch rejects each of its callers with the same error, which is logged once. */
  private lastLoggedError: unknown

  constructor(private readonly logger: FastifyBaseLogger) {}

  logError(error: unknown, operation: string): void {
    if (error === this.lastLoggedError) return
    this.lastLoggedError = error
    this.logger.error({ err: error }, `${operation} failed`)
  }

  /** Counts the failure of `operation`, logs it if unexpected, and returns the client's refusal. */
  recordRefusal(error: unknown, operation: string): RelayRefusal {
    const isExpected = error instanceof RelayError
    if (!isExpected) this.logError(error, operation)
    const relayError = isExpected ? error : new RelayError("unavailable", `${operation} failed`)
    this.refusals.inc({ code: relayError.code })
    return relayError.toRefusal()
  }
}
