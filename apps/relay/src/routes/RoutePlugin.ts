import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod"

import type { RelayContext } from "../RelayContext"

export type RoutePlugin = FastifyPluginAsyncZod<RelayContext>
