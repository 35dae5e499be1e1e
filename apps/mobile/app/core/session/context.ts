import type { Mutex } from "async-mutex"

import type { Services } from "@/services/services"

import type { AutoLock } from "./AutoLock"
import type { DeferredResults } from "./DeferredResults"
import type { Emitter } from "../async/Emitter"
import type { BiometricState } from "../auth/biometricState"
import type { SlotContent } from "../auth/keySlots"
import type { PinThrottle } from "../auth/PinThrottle"
import type { DeviceSettings } from "../settings/deviceSettings"
import type { VaultSettingsStore } from "../settings/vaultSettings"
import type { FileStore } from "../storage/FileStore"
import type { PersistedValue } from "../storage/PersistedValue"
import type { VaultDatabase } from "../storage/VaultDatabase"

type ChangeTopic =
  "albums" | "items" | "contacts" | "chats" | "messages" | "invites" | "backup" | "decoy"

/** Names stored data from the general to the particular, such as `["messages", contactId]`. */
export type ChangeKey = readonly [ChangeTopic, ...(string | number | boolean | null)[]]

/** What exists from launch, whether or not a vault is open. */
export interface DeviceContext {
  services: Services
  deviceSettings: PersistedValue<DeviceSettings>
  biometricState: PersistedValue<BiometricState>
  throttle: PinThrottle
  /** Held from reading the key slot list until its next revision is written. */
  slotMutex: Mutex
  deferredResults: DeferredResults
}

/** What exists from unlock until lock. Every feature's functions take it as their first argument. */
export interface VaultContext extends DeviceContext {
  /** Its keys are zeroed at lock: after an `await`, check `signal` before using them. */
  slot: SlotContent
  database: VaultDatabase
  files: FileStore
  settings: VaultSettingsStore
  autoLock: AutoLock
  /** Emit after a commit. Screens reload every query whose key starts with the emitted one. */
  changes: Emitter<ChangeKey>
  /** Aborts when the vault locks. */
  signal: AbortSignal
}
