import {
  createInviteRequestSchema,
  inviteIdSchema,
  INVITES_PATH,
  type ListInvitesResponse,
  REDEEM_INVITE_PATH,
  redeemInviteRequestSchema,
} from "@alcove/protocol"
import { z } from "zod"

import { authenticateRequest } from "./authentication"
import type { RoutePlugin } from "./RoutePlugin"

export const registerInviteRoutes: RoutePlugin = async (app, { services, limits }) => {
  app.post(
    INVITES_PATH,
    {
      schema: { body: createInviteRequestSchema },
      config: { rateLimit: { max: limits.maxInvitesPerHour, timeWindow: "1 hour" } },
    },
    (request) => services.invites.createInvite(request.body),
  )

  app.post(
    REDEEM_INVITE_PATH,
    {
      schema: { body: redeemInviteRequestSchema },
      config: { rateLimit: { max: limits.maxRedemptionsPerHour, timeWindow: "1 hour" } },
    },
    (request) => services.invites.redeemInvite(request.body),
  )

  app.get(INVITES_PATH, async (request): Promise<ListInvitesResponse> => {
    const inviterId = await authenticateRequest(request, services.auth)
    return { invites: await services.invites.listInvites(inviterId) }
  })

  app.delete(
    `${INVITES_PATH}/:inviteId`,
    { schema: { params: z.object({ inviteId: inviteIdSchema }) } },
    async (request, reply) => {
      const inviterId = await authenticateRequest(request, services.auth)
      await services.invites.revokeInvite(inviterId, request.params.inviteId)
      return reply.code(204).send()
    },
  )
}
