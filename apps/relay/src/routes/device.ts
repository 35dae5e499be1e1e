import {
  claimRequestSchema,
  DEVICE_CLAIM_PATH,
  DEVICE_PATH,
  DEVICE_QUEUES_PATH,
  PENDING_MESSAGES_PATH,
} from "@alcove/protocol"

import { authenticateRequest, readBearerToken, readDeviceId } from "./authentication"
import type { RoutePlugin } from "./RoutePlugin"

const MAX_CLAIM_BODY_BYTES = 512 * 1024

export const registerDeviceRoutes: RoutePlugin = async (app, { services }) => {
  app.post(
    DEVICE_CLAIM_PATH,
    { schema: { body: claimRequestSchema }, bodyLimit: MAX_CLAIM_BODY_BYTES },
    (request) =>
      services.devices.claimIdentity(readBearerToken(request), readDeviceId(request), request.body),
  )

  app.get(PENDING_MESSAGES_PATH, async (request) => {
    const { relayUserId } = await services.auth.authenticatePollToken(readBearerToken(request))
    return services.queue.getPendingMessages(relayUserId)
  })

  app.delete(DEVICE_QUEUES_PATH, async (request, reply) => {
    await services.devices.deleteQueues(await authenticateRequest(request, services.auth))
    return reply.code(204).send()
  })

  app.delete(DEVICE_PATH, async (request, reply) => {
    await services.devices.deleteRegistration(await authenticateRequest(request, services.auth))
    return reply.code(204).send()
  })
}
