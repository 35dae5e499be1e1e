import { z } from "zod"

import type { KeyValueStorage } from "@/services/keyValueStorage"

import { PersistedValue } from "../storage/PersistedValue"

const biometricStateSchema = z.object({
  /** Only the vault that last enabled biometric unlock can derive this value. Null means off. */
  ownerTag: z.string().nullable().default(null),
  /** Prompts without success since the last unlock. */
  failedPromptCount: z.int().default(0),
})

export type BiometricState = z.output<typeof biometricStateSchema>

export function loadBiometricState(storage: KeyValueStorage): PersistedValue<BiometricState> {
  return new PersistedValue(storage, "biometrics", biometricStateSchema)
}
