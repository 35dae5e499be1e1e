import { sql } from "drizzle-orm"
import { z } from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"

import { settings } from "../storage/tables"
import type { VaultDatabase } from "../storage/VaultDatabase"

const vaultSettingsSchema = z.object({
  autoLockSec: z.number().default(0),
  biometricEnabled: z.boolean().default(false),
  panicShake: z.boolean().default(true),
  /** In g, with gravity removed. */
  shakeThreshold: z.number().default(2.5),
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
