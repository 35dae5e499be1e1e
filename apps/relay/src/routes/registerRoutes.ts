import rateLimit from "@fastify/rate-limit"
import type { FastifyError, FastifyInstance } from "fastify"
import { validatorCompiler } from "fastify-type-provider-zod"

import type { RelayContext } from "../RelayContext"
import { RelayError } from "../RelayError"
import { registerContactRoutes } from "./contacts"
import { registerDeviceRoutes } from "./device"
import { registerHealthRoutes } from "./health"
import { registerInviteRoutes } from "./invites"
import { registerMediaRoutes } from "./media"
import { sendRefusal, translateClientError } from "./refusals"
import { registerReportRoutes } from "./reports"

export async function registerRoutes(app: FastifyInstance, context: RelayContext): Promise<void> {
  const { limits, telemetry } = context
  app.setValidatorCompiler(validatorCompiler)
  app.setNotFoundHandler(() => {
    throw new RelayError("routeNotFound", "the method and path match no route")
  })
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const operation = `${request.method} ${request.routeOptions.url}`
    sendRefusal(reply, telemetry.recordRefusal(translateClientError(error, request), operation))
  })
  app.addHook("onRequest", async (_request, reply) => {
    // A phone's HTTP cache is outside the vault.
    reply.header("cache-control", "no-store")
  })
  app.addHook("onResponse", async ({ method, routeOptions }, { statusCode }) => {
    telemetry.requests.inc({ method, route: routeOptions.url ?? "unknown", status: statusCode })
  })

  await app.register(rateLimit, {
    max: limits.maxRequestsPerMinute,
    timeWindow: "1 minute",
    errorResponseBuilder: (_request, { max, ttl }) =>
      new RelayError("rateLimited", `more than ${max} requests from this address`, ttl),
  })
  await app.register(registerContactRoutes, context)
  await app.register(registerDeviceRoutes, context)
  await app.register(registerHealthRoutes, context)
  await app.register(registerInviteRoutes, context)
  await app.register(registerMediaRoutes, context)
  await app.register(registerReportRoutes, context)
}
