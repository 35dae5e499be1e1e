import Fastify, { type FastifyInstance } from "fastify"
import { collectDefaultMetrics, type Registry } from "prom-client"

import type { RelayConfig } from "./config"
import { createRelay } from "./server"
import { connectPostgres } from "./storage/postgres/connectPostgres"

export interface RelayNode {
  url: string
  stop: () => Promise<void>
}

function createMetricsServer(registry: Registry): FastifyInstance {
  collectDefaultMetrics({ register: registry })
  const app = Fastify()
  app.get("/metrics", async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  )
  return app
}

/** Starts one production node: the relay on PostgreSQL, and its metrics on a separate port. */
export async function startNode(config: RelayConfig): Promise<RelayNode> {
  const postgres = await connectPostgres(config.DATABASE_URL)
  const relay = await createRelay({
    store: postgres.store,
    adapter: postgres.createAdapter(),
    mediaDirectory: config.MEDIA_DIRECTORY,
    logLevel: config.LOG_LEVEL,
    trustedProxies: config.TRUSTED_PROXIES,
    limits: {
      maxInvitesPerHour: config.MAX_INVITES_PER_HOUR,
      maxRedemptionsPerHour: config.MAX_REDEMPTIONS_PER_HOUR,
      maxRequestsPerMinute: config.MAX_REQUESTS_PER_MINUTE,
    },
  })
  const metricsApp = createMetricsServer(relay.context.telemetry.registry)
  const metricsUrl = await metricsApp.listen({
    host: config.METRICS_HOST,
    port: config.METRICS_PORT,
  })
  const url = await relay.app.listen({ host: config.HOST, port: config.PORT })
  relay.app.log.info({ url, metricsUrl }, "relay started")

  return {
    url,
    async stop() {
      await relay.close()
      await Promise.all([metricsApp.close(), postgres.close()])
      relay.app.log.info("relay stopped")
    },
  }
}
