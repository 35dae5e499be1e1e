import { and, eq, gt, isNull, lt, sql } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { InviteStore } from "../RelayStore"
import { matchAny } from "./conditions"
import { invites } from "./schema"

const IS_UNUSED = isNull(invites.redeemerId)

export function createInviteStore(database: NodePgDatabase): InviteStore {
  return {
    async insert(invite, maxOpenCount) {
      const { inviterId, createdAt } = invite
      await database.transaction(async (transaction) => {
        await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${inviterId}))`)
        const openCount = await transaction.$count(
          invites,
          and(eq(invites.inviterId, inviterId), IS_UNUSED, gt(invites.expiresAt, createdAt)),
        )
        if (openCount >= maxOpenCount) return
        await transaction.insert(invites).values(invite).onConflictDoNothing()
      })
    },

    async find(inviteId) {
      const [invite] = await database.select().from(invites).where(eq(invites.inviteId, inviteId))
      return invite
    },

    async listByInviter(inviterId) {
      return database.select().from(invites).where(eq(invites.inviterId, inviterId))
    },

    async redeem(inviteId, redeemerId, redemptionId) {
      await database.execute(sql`
        with redeemed as (
          update invites set redeemer_id = ${redeemerId}, redemption_id = ${redemptionId}
          where invite_id = ${inviteId} and redeemer_id is null
          returning inviter_id, redeemer_id
        )
        insert into pairings (lower_id, higher_id)
        select least(inviter_id, redeemer_id), greatest(inviter_id, redeemer_id) from redeemed
        on conflict do nothing
      `)
    },

    async deleteUnused(inviterId, inviteIds) {
      const isSelected = matchAny(invites.inviteId, inviteIds)
      await database
        .delete(invites)
        .where(and(eq(invites.inviterId, inviterId), isSelected, IS_UNUSED))
    },

    async deleteCreatedBefore(cutoff) {
      await database.delete(invites).where(lt(invites.createdAt, cutoff))
    },
  }
}
