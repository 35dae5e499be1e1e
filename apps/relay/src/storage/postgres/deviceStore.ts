import { eq } from "drizzle-orm"
import type { NodePgDatabase } from "drizzle-orm/node-postgres"

import type { DeviceStore } from "../RelayStore"
import { matchAny } from "./conditions"
import { devices } from "./schema"

export function createDeviceStore(database: NodePgDatabase): DeviceStore {
  return {
    async insert(device) {
      await database.insert(devices).values(device).onConflictDoNothing()
    },

    async findByHash(column, hash) {
      const [device] = await database.select().from(devices).where(eq(devices[column], hash))
      return device
    },

    async findMany(relayUserIds) {
      return database.select().from(devices).where(matchAny(devices.relayUserId, relayUserIds))
    },

    async update(relayUserId, changes) {
      await database.update(devices).set(changes).where(eq(devices.relayUserId, relayUserId))
    },

    async delete(relayUserId) {
      await database.delete(devices).where(eq(devices.relayUserId, relayUserId))
    },
  }
}
