import { hex } from "@scure/base"
import { z } from "zod"

import type { BiometricRefusal, BiometricWriteResult } from "@/services/biometrics"

import { eraseSlotKeys, type SlotContent } from "./keySlots"
import { requireSlotList } from "./slotStorage"
import { isVaultReferenced } from "./vaultDirectories"
import { base64Bytes, parseJson, serializeJson } from "../crypto/encoding"
import { deriveSubkey } from "../crypto/primitives"
import type { DeviceContext, VaultContext } from "../session/context"

const MAX_FAILED_PROMPT_COUNT = 3

/** A decoy writes null, only so that it shows the same prompt as the real vault. */
const secretSchema = z
  .object({ vaultId: z.string(), masterKey: base64Bytes, slotSeed: base64Bytes })
  .nullable()

type BiometricUnlockResult =
  | { status: "accepted"; slot: SlotContent }
  | { status: "disabled" | "pinRequired" }
  | BiometricRefusal

export function isBiometricUnlockEnabled(vault: VaultContext): boolean {
  return vault.biometricState.getValue().ownerTag === deriveOwnerTag(vault, vault.slot)
}

/** Prompts, and stores the real vault's keys. A decoy shows as enabled but leaves no entry. */
export async function enableBiometricUnlock(
  device: DeviceContext,
  slot: SlotContent,
  promptTitle: string,
): Promise<BiometricWriteResult> {
  const { biometrics } = device.services
  // A lock during the prompt zeroes `slot`, so everything is derived from it first.
  const ownerTag = deriveOwnerTag(device, slot)
  const secret = serializeJson(secretSchema, slot.isDecoy ? null : slot)

  const result = await biometrics.storeSecret(secret, promptTitle)
  if (result.status !== "stored") return result
  if (slot.isDecoy) await biometrics.deleteSecret()
  device.biometricState.updateValue({ ownerTag, failedPromptCount: 0 })
  return result
}

export async function disableBiometricUnlock(device: DeviceContext): Promise<void> {
  await device.services.biometrics.deleteSecret()
  device.biometricState.updateValue({ ownerTag: null, failedPromptCount: 0 })
}

/** Prompts, and returns the real vault's slot. */
export async function checkBiometrics(
  device: DeviceContext,
  promptTitle: string,
): Promise<BiometricUnlockResult> {
  const { biometricState, services, throttle } = device
  const { ownerTag, failedPromptCount } = biometricState.getValue()
  if (ownerTag === null) return { status: "disabled" }
  if (isPinRequired(device) || throttle.getLockout()) return { status: "pinRequired" }

  // The system does not report single failed touches, so a dismissed or killed prompt counts too.
  biometricState.updateValue({ failedPromptCount: failedPromptCount + 1 })
  const result = await services.biometrics.readSecret(promptTitle)
  if (result.status === "cancelled" || result.status === "failed") {
    return isPinRequired(device) ? { status: "pinRequired" } : result
  }

  const slot = result.status === "read" ? await parseSlot(device, result.secret) : null
  if (!slot) {
    await disableBiometricUnlock(device)
    return { status: "disabled" }
  }
  throttle.resetFailedAttempts()
  return { status: "accepted", slot }
}

export function resetFailedPrompts({ biometricState }: DeviceContext): void {
  if (biometricState.getValue().failedPromptCount > 0) {
    biometricState.updateValue({ failedPromptCount: 0 })
  }
}

function isPinRequired({ biometricState }: DeviceContext): boolean {
  return biometricState.getValue().failedPromptCount >= MAX_FAILED_PROMPT_COUNT
}

/** Returns null unless `secret` holds the keys of a vault that still has a slot. */
async function parseSlot({ services }: DeviceContext, secret: string): Promise<SlotContent | null> {
  const list = await requireSlotList(services.secureStorage)
  const keys = parseJson(secretSchema, secret)
  if (!keys) return null
  const slot = { ...keys, isDecoy: false }
  if (isVaultReferenced(list, slot.vaultId)) return slot
  eraseSlotKeys(slot)
  return null
}

/** A restored vault keeps its master key but not its id, so it starts with biometrics off. */
function deriveOwnerTag({ services }: DeviceContext, slot: SlotContent): string {
  return hex.encode(deriveSubkey(services.sodium, slot.masterKey, `biometrics/${slot.vaultId}`))
}
