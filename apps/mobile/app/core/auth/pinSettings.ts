import { disableBiometricUnlock, isBiometricUnlockEnabled } from "./biometricUnlock"
import {
  deriveDecoySeed,
  eraseSlotKeys,
  findSlotChain,
  generateVaultKeys,
  putSlot,
  removeSlots,
  type SlotContent,
  type SlotList,
  type VaultKeys,
} from "./keySlots"
import { eraseTrialKeys, proposePin } from "./pinChecks"
import type { PinRefusal, PinResult } from "./PinThrottle"
import { requireSlotList, writeSlotList } from "./slotStorage"
import { commitStagedVault, deleteUnreferencedVaults } from "./vaultDirectories"
import { throwIfAborted } from "../async/abort"
import type { VaultContext } from "../session/context"

type NewPinResult = { status: "accepted" } | { status: "pinInUse" } | PinRefusal

/** Encrypts the vault's slot under `newPin`. No media is touched. */
export function changePin(vault: VaultContext, newPin: string): Promise<NewPinResult> {
  return runWithSlotList(vault, async (list) => {
    const result = await putSlotUnderNewPin(vault, list, vault.slot, newPin)
    if (result.status !== "accepted") return result
    await writeSlotList(vault.services.secureStorage, result.value)
    return { status: "accepted" }
  })
}

/** Points the vault's slot at a staged vault, keeping its PIN and its decoys. */
export function replaceSlotKeys(
  vault: VaultContext,
  stagedKeys: VaultKeys,
  pinKey: Uint8Array,
): Promise<{ slot: SlotContent; list: SlotList }> {
  const { services } = vault
  return runWithSlotList(vault, async (currentList) => {
    const slot = { ...vault.slot, ...stagedKeys, slotSeed: vault.slot.slotSeed.slice() }
    const list = putSlot(services.sodium, currentList, slot, pinKey)
    if (isBiometricUnlockEnabled(vault)) await disableBiometricUnlock(vault)
    await writeSlotList(services.secureStorage, list)
    commitStagedVault(services)
    return { slot, list }
  })
}

export function hasDecoy(vault: VaultContext): Promise<boolean> {
  return runWithSlotList(vault, async (list) => findDecoySlotIds(vault, list).length > 0)
}

/**
 * Creates an empty decoy vault for `pin`, erasing the current decoy if there is one. It turns
 * notifications off, since "New message" beside an empty decoy would expose this vault.
 */
export function setDecoyPin(vault: VaultContext, pin: string): Promise<NewPinResult> {
  const { sodium } = vault.services
  return runWithSlotList(vault, async (fullList) => {
    const list = removeSlots(fullList, findDecoySlotIds(vault, fullList))
    const slotSeed = deriveDecoySeed(sodium, vault.slot.slotSeed)
    const decoySlot = { ...generateVaultKeys(sodium), slotSeed, isDecoy: true }
    const result = await putSlotUnderNewPin(vault, list, decoySlot, pin)
    eraseSlotKeys(decoySlot)
    if (result.status !== "accepted") return result

    if (vault.settings.getValue().notificationsEnabled) {
      await vault.settings.updateValue({ notificationsEnabled: false })
    }
    await commitDecoyChange(vault, result.value)
    return { status: "accepted" }
  })
}

export function removeDecoy(vault: VaultContext): Promise<void> {
  return runWithSlotList(vault, (list) =>
    commitDecoyChange(vault, removeSlots(list, findDecoySlotIds(vault, list))),
  )
}

/** Calls `operation` with the current list, while the vault is open and no other update runs. */
function runWithSlotList<Result>(
  { services, signal, slotMutex }: VaultContext,
  operation: (list: SlotList) => Promise<Result>,
): Promise<Result> {
  return slotMutex.runExclusive(async () => {
    const list = await requireSlotList(services.secureStorage)
    throwIfAborted(signal)
    return operation(list)
  })
}

async function putSlotUnderNewPin(
  vault: VaultContext,
  list: SlotList,
  slot: SlotContent,
  pin: string,
): Promise<PinResult<SlotList> | { status: "pinInUse" }> {
  const result = await proposePin(vault, list, pin)
  if (result.status !== "accepted") return result
  const trial = result.value
  try {
    if (trial.slot) return { status: "pinInUse" }
    // Locking zeroes `vault.slot`; storing it after that would lose the master key.
    throwIfAborted(vault.signal)
    return { status: "accepted", value: putSlot(vault.services.sodium, list, slot, trial.pinKey) }
  } finally {
    eraseTrialKeys(trial)
  }
}

function findDecoySlotIds({ services, slot }: VaultContext, list: SlotList): string[] {
  return findSlotChain(services.sodium, list, deriveDecoySeed(services.sodium, slot.slotSeed))
}

async function commitDecoyChange(
  { services, changes }: VaultContext,
  list: SlotList,
): Promise<void> {
  await writeSlotList(services.secureStorage, list)
  changes.emit(["decoy"])
  // The old decoy's key is already erased, and the next launch repeats a deletion that fails here.
  await Promise.allSettled([deleteUnreferencedVaults(services.fileSystem, list)])
}
