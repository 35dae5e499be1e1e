import { sql } from "drizzle-orm"
import { z } from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"

import { settings } from "../storage/tables"
import type { VaultDatabase } from "../storage/VaultDatabase"

export const AUTO_LOCK_DELAYS_SEC = [0, 30, 60, 300]

/** In g, with gravity removed. */
export const SHAKE_THRESHOLDS = { light: 1.8, firm: 2.5, hard: 3.2 }

const vaultSettingsSchema = z.object({
  autoLockSec: z.number().default(0),
  panicShake: z.boolean().default(true),
  shakeThreshold: z.number().default(SHAKE_THRESHOLDS.firm),
  sendReadReceipts: z.boolean().default(true),
  sendTyping: z.boolean().default(true),
  sharePresence: z.boolean().default(true),
  notificationsEnabled: z.boolean().default(false),
  notificationsOffered: z.boolean().default(false),
})

export type VaultSettings = z.output<typeof vaultSettingsSchema>

/** A vault's settings: stored in its database, and observable in memory. */
export interface VaultSettingsStore {
  store: StoreApi<VaultSettings>
  getValue: () => VaultSettings
  updateValue: (changes: Partial<VaultSettings>) => Promise<void>
}

export async function loadVaultSettings({ queries }: VaultDatabase): Promise<VaultSettingsStore> {
  const rows = await queries.select().from(settings)
  const storedValues = Object.fromEntries(rows.map(({ name, value }) => [name, value]))
  const store = createStore(() => vaultSettingsSchema.parse(storedValues))

  return {
    store,
    getValue: store.getState,
    async updateValue(changes) {
      await queries
        .insert(settings)
        .values(Object.entries(changes).map(([name, value]) => ({ name, value })))
        .onConflictDoUpdate({ target: settings.name, set: { value: sql`excluded.value` } })
      store.setState(changes)
    },
  }
}
