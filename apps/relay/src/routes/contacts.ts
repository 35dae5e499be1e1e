import { CONTACTS_PATH, relayUserIdSchema } from "@alcove/protocol"
import { z } from "zod"

import { authenticateRequest } from "./authentication"
import type { RoutePlugin } from "./RoutePlugin"

export const registerContactRoutes: RoutePlugin = async (app, { services }) => {
  app.delete(
    `${CONTACTS_PATH}/:peerId`,
    { schema: { params: z.object({ peerId: relayUserIdSchema }) } },
    async (request, reply) => {
      const relayUserId = await authenticateRequest(request, services.auth)
      await services.contacts.removeContact(relayUserId, request.params.peerId)
      return reply.code(204).send()
    },
  )
}
