import { eraseSlotKeys, openSlot, type SlotContent, type SlotList } from "./keySlots"
import { isValidPin } from "./pin"
import type { PinResult } from "./PinThrottle"
import { requireSlotList } from "./slotStorage"
import { throwIfAborted } from "../async/abort"
import { derivePasswordKey } from "../crypto/primitives"
import type { DeviceContext, VaultContext } from "../session/context"

interface PinTrial {
  /** The key that encrypts a slot for this PIN. */
  pinKey: Uint8Array
  /** The slot that the PIN already opens, if any. */
  slot: SlotContent | null
}

/** Accepts the PIN of any vault, and returns that vault's slot. */
export async function checkUnlockPin(
  device: DeviceContext,
  pin: string,
): Promise<PinResult<SlotContent>> {
  const list = await requireSlotList(device.services.secureStorage)
  return device.throttle.runAttempt<SlotContent>(() => {
    const { slot, pinKey } = tryPin(device, list, pin)
    pinKey.fill(0)
    return slot ? { outcome: "accepted", value: slot } : { outcome: "rejected" }
  })
}

/** Accepts only the open vault's own PIN, and returns the key that encrypts its slot. */
export async function confirmPin(vault: VaultContext, pin: string): Promise<PinResult<Uint8Array>> {
  const list = await requireSlotList(vault.services.secureStorage)
  return vault.throttle.runAttempt<Uint8Array>(() => {
    throwIfAborted(vault.signal)
    const { slot, pinKey } = tryPin(vault, list, pin)
    if (slot) eraseSlotKeys(slot)
    if (slot?.vaultId === vault.slot.vaultId) return { outcome: "accepted", value: pinKey }
    pinKey.fill(0)
    return { outcome: "rejected" }
  })
}

/** Checks a new PIN against `list`. The answer reveals whether it is in use, so it is throttled. */
export function proposePin(
  device: DeviceContext,
  list: SlotList,
  pin: string,
): Promise<PinResult<PinTrial>> {
  if (!isValidPin(pin)) throw new RangeError("pin must be 4 to 8 decimal digits")
  return device.throttle.runAttempt(() => ({
    outcome: "proposed",
    value: tryPin(device, list, pin),
  }))
}

export function eraseTrialKeys({ pinKey, slot }: PinTrial): void {
  pinKey.fill(0)
  if (slot) eraseSlotKeys(slot)
}

function tryPin({ services }: DeviceContext, list: SlotList, pin: string): PinTrial {
  const pinKey = derivePasswordKey(services.sodium, pin, list.salt, list.kdfParams)
  return { pinKey, slot: openSlot(services.sodium, list, pinKey) }
}
