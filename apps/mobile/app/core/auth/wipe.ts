import { z } from "zod"

import type { Services } from "@/services/services"

import { findSlotChain, removeSlots, type SlotContent, type SlotList } from "./keySlots"
import { LOCKOUT_STORAGE_KEY } from "./PinThrottle"
import { deleteSlotList, requireSlotList, writeSlotList } from "./slotStorage"
import { deleteUnreferencedVaults } from "./vaultDirectories"
import { base64Bytes, parseJson, serializeJson } from "../crypto/encoding"
import type { DeviceContext } from "../session/context"

const PENDING_WIPE_STORAGE_KEY = "pendingWipe"

/** A null `decoySeed` erases every vault. */
const pendingWipeSchema = z.object({ decoySeed: base64Bytes.nullable() })

/**
 * Commits to a wipe: from here on, `finishPendingWipe` completes it even after a relaunch. A decoy
 * erases itself and the decoys below it. The real vault, or a null `slot`, erases everything.
 */
export function markPendingWipe({ keyValueStorage }: Services, slot: SlotContent | null): void {
  const decoySeed = slot?.isDecoy ? slot.slotSeed : null
  keyValueStorage.setItem(PENDING_WIPE_STORAGE_KEY, serializeJson(pendingWipeSchema, { decoySeed }))
}

/** Deletes keys, then files, then the device-wide state. Every step can be repeated. */
export async function finishPendingWipe(device: DeviceContext): Promise<void> {
  const { services } = device
  const marker = services.keyValueStorage.getItem(PENDING_WIPE_STORAGE_KEY)
  if (marker === null) return

  const remainingList = await deleteSlots(services, parseJson(pendingWipeSchema, marker).decoySeed)
  await services.biometrics.deleteSecret()
  await deleteUnreferencedVaults(services.fileSystem, remainingList)
  // While any slot remains, so does the lockout: wiping a decoy must not buy more guesses.
  deleteDeviceState(device, remainingList ? [LOCKOUT_STORAGE_KEY] : [])
}

async function deleteSlots(
  { secureStorage, sodium }: Services,
  decoySeed: Uint8Array | null,
): Promise<SlotList | null> {
  if (!decoySeed) {
    await deleteSlotList(secureStorage)
    return null
  }
  const list = await requireSlotList(secureStorage)
  const remainingList = removeSlots(list, findSlotChain(sodium, list, decoySeed))
  await writeSlotList(secureStorage, { ...remainingList, vacantSlotSeed: decoySeed })
  return remainingList
}

function deleteDeviceState(
  { services, biometricState, deviceSettings, throttle }: DeviceContext,
  retainedKeys: string[],
): void {
  const { keyValueStorage } = services
  for (const key of keyValueStorage.listKeys()) {
    if (key !== PENDING_WIPE_STORAGE_KEY && !retainedKeys.includes(key))
      keyValueStorage.deleteItem(key)
  }
  keyValueStorage.deleteItem(PENDING_WIPE_STORAGE_KEY)
  keyValueStorage.compactFile()
  biometricState.reloadValue()
  deviceSettings.reloadValue()
  throttle.state.reloadValue()
}
