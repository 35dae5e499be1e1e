import { z } from "zod"

import type { KeyValueStorage } from "@/services/keyValueStorage"

import { PersistedValue } from "../storage/PersistedValue"

export const DISGUISES = ["none", "calculator", "notes", "reminders", "sketch"] as const
export const APPEARANCES = ["system", "light", "dark"] as const

export type Disguise = (typeof DISGUISES)[number]

const deviceSettingsSchema = z.object({
  disguise: z.enum(DISGUISES).default("none"),
  appearance: z.enum(APPEARANCES).default("system"),
  sendCrashReports: z.boolean().default(false),
})

/** Settings that apply before unlock. They are unencrypted, and the same in every vault. */
export type DeviceSettings = z.output<typeof deviceSettingsSchema>

export function loadDeviceSettings(storage: KeyValueStorage): PersistedValue<DeviceSettings> {
  return new PersistedValue(storage, "settings", deviceSettingsSchema)
}
