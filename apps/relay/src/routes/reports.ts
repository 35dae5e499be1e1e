import { reportRequestSchema, REPORTS_PATH } from "@alcove/protocol"

import { authenticateRequest } from "./authentication"
import type { RoutePlugin } from "./RoutePlugin"

export const registerReportRoutes: RoutePlugin = async (app, { services, limits }) => {
  app.post(
    REPORTS_PATH,
    {
      schema: { body: reportRequestSchema },
      config: { rateLimit: { max: limits.maxReportsPerHour, timeWindow: "1 hour" } },
    },
    async (request, reply) => {
      const reporterId = await authenticateRequest(request, services.auth)
      await services.contacts.reportContact(reporterId, request.body)
      return reply.code(204).send()
    },
  )
}
