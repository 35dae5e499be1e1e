import type { Services } from "@/services/services"

import { putSlot, type SlotContent, type SlotList, type VaultKeys } from "./keySlots"
import { proposePin } from "./pinChecks"
import type { PinResult } from "./PinThrottle"
import { readSlotList, writeSlotList } from "./slotStorage"
import { isVaultReferenced } from "./vaultDirectories"
import { generateKey, SALT_BYTES } from "../crypto/primitives"
import type { DeviceContext } from "../session/context"

/**
 * Stores `vaultKeys` under `pin`, and returns the slot to open.
 *
 * Onboarding also follows the wipe of a decoy, when other slots remain. A PIN that opens one of
 * those returns that slot; any other PIN takes the wiped decoy's position.
 */
export async function completeOnboarding(
  device: DeviceContext,
  pin: string,
  vaultKeys: VaultKeys,
): Promise<PinResult<SlotContent>> {
  const { secureStorage, sodium } = device.services
  const list = await loadUsableSlotList(device.services)
  const result = await proposePin(device, list, pin)
  if (result.status !== "accepted") return result

  const slot = result.value.slot ?? {
    ...vaultKeys,
    slotSeed: list.vacantSlotSeed ?? generateKey(sodium),
    isDecoy: list.slots.length > 0,
  }
  const newList = result.value.slot ? list : putSlot(sodium, list, slot, result.value.pinKey)
  await writeSlotList(secureStorage, { ...newList, vacantSlotSeed: null })
  return { status: "accepted", value: slot }
}

/** The iOS keychain outlives an uninstall, so stored slots count only if a vault of theirs exists. */
async function loadUsableSlotList(services: Services): Promise<SlotList> {
  const { biometrics, config, fileSystem, secureStorage, sodium } = services
  const storedList = await readSlotList(secureStorage)
  const vaultIds = await fileSystem.listDirectory(fileSystem.storageDirectory)
  if (storedList && vaultIds.some((id) => isVaultReferenced(storedList, id))) return storedList

  await biometrics.deleteSecret()
  return {
    version: 1,
    revision: storedList?.revision ?? 0,
    salt: sodium.randombytes_buf(SALT_BYTES),
    kdfParams: config.kdf.pin,
    slots: [],
    vacantSlotSeed: null,
  }
}
