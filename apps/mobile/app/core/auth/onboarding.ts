import type { Services } from "@/services/services"

import { disableBiometricUnlock } from "./biometricUnlock"
import { putSlot, type SlotContent, type SlotList, type VaultKeys } from "./keySlots"
import { proposePin } from "./pinChecks"
import type { PinResult } from "./PinThrottle"
import { readSlotList, writeSlotList } from "./slotStorage"
import { commitStagedVault, isVaultReferenced, stageVault } from "./vaultDirectories"
import { generateKey, SALT_BYTES } from "../crypto/primitives"
import type { DeviceContext } from "../session/context"

/**
 * Stores a new vault under `pin`, and returns the slot to open. The vault is empty unless
 * `stagedKeys` name one from `stageVault`.
 *
 * Onboarding also follows the wipe of a decoy, when other slots remain. A PIN that opens one of
 * those returns that slot; any other PIN takes the wiped decoy's position.
 */
export function completeOnboarding(
  device: DeviceContext,
  pin: string,
  stagedKeys?: VaultKeys,
): Promise<PinResult<SlotContent>> {
  const { services } = device
  return device.slotMutex.runExclusive(async () => {
    const list = await loadUsableSlotList(device)
    const result = await proposePin(device, list, pin)
    if (result.status !== "accepted") return result

    const { pinKey, slot: existingSlot } = result.value
    const slot = existingSlot ?? (await createSlot(services, list, stagedKeys))
    const newList = existingSlot ? list : putSlot(services.sodium, list, slot, pinKey)
    pinKey.fill(0)
    await writeSlotList(services.secureStorage, { ...newList, vacantSlotSeed: null })
    if (!existingSlot) commitStagedVault(services)
    return { status: "accepted", value: slot }
  })
}

async function createSlot(
  services: Services,
  { slots, vacantSlotSeed }: SlotList,
  stagedKeys: VaultKeys | undefined,
): Promise<SlotContent> {
  if (slots.length > 0 && !vacantSlotSeed) {
    throw new Error("Onboarding is already complete: slots exist and vacantSlotSeed is null")
  }
  const { sodium } = services
  return {
    ...(stagedKeys ?? (await stageVault(services, async () => generateKey(sodium)))),
    slotSeed: vacantSlotSeed ?? generateKey(sodium),
    isDecoy: vacantSlotSeed !== null,
  }
}

/** The iOS keychain outlives an uninstall, so stored slots count only if a vault of theirs exists. */
async function loadUsableSlotList(device: DeviceContext): Promise<SlotList> {
  const { config, fileSystem, secureStorage, sodium } = device.services
  const storedList = await readSlotList(secureStorage)
  const vaultIds = await fileSystem.listDirectory(fileSystem.storageDirectory)
  if (storedList && vaultIds.some((id) => isVaultReferenced(storedList, id))) return storedList

  await disableBiometricUnlock(device)
  return {
    version: 1,
    revision: storedList?.revision ?? 0,
    salt: sodium.randombytes_buf(SALT_BYTES),
    kdfParams: config.kdf.pin,
    slots: [],
    vacantSlotSeed: null,
  }
}
