import {
  deriveDecoySeed,
  findSlotChain,
  generateVaultKeys,
  putSlot,
  removeSlots,
  type SlotList,
} from "./keySlots"
import { proposePin } from "./pinChecks"
import type { PinRefusal } from "./PinThrottle"
import { requireSlotList, writeSlotList } from "./slotStorage"
import { deleteUnreferencedVaults } from "./vaultDirectories"
import { throwIfAborted } from "../async/abort"
import type { VaultContext } from "../session/context"

export type NewPinResult = { status: "accepted" } | { status: "pinInUse" } | PinRefusal

/** Encrypts the vault's slot under `newPin`. No media is touched. */
export async function changePin(vault: VaultContext, newPin: string): Promise<NewPinResult> {
  const { secureStorage, sodium } = vault.services
  const list = await requireSlotList(secureStorage)
  const result = await proposePin(vault, list, newPin)
  if (result.status !== "accepted") return result
  if (result.value.slot) return { status: "pinInUse" }

  // Locking zeroes `vault.slot`; storing it after that would lose the master key.
  throwIfAborted(vault.signal)
  await writeSlotList(secureStorage, putSlot(sodium, list, vault.slot, result.value.pinKey))
  return { status: "accepted" }
}

export async function hasDecoy(vault: VaultContext): Promise<boolean> {
  return findDecoySlotIds(vault, await requireSlotList(vault.services.secureStorage)).length > 0
}

/** Creates an empty decoy vault for `pin`, erasing the current decoy if there is one. */
export async function setDecoyPin(vault: VaultContext, pin: string): Promise<NewPinResult> {
  const { secureStorage, sodium } = vault.services
  const fullList = await requireSlotList(secureStorage)
  const list = removeSlots(fullList, findDecoySlotIds(vault, fullList))
  const slotSeed = deriveDecoySeed(sodium, vault.slot.slotSeed)
  const result = await proposePin(vault, list, pin)
  if (result.status !== "accepted") return result
  if (result.value.slot) return { status: "pinInUse" }

  const decoySlot = { ...generateVaultKeys(sodium), slotSeed, isDecoy: true }
  await commitDecoyChange(vault, putSlot(sodium, list, decoySlot, result.value.pinKey))
  return { status: "accepted" }
}

export async function removeDecoy(vault: VaultContext): Promise<void> {
  const list = await requireSlotList(vault.services.secureStorage)
  await commitDecoyChange(vault, removeSlots(list, findDecoySlotIds(vault, list)))
}

function findDecoySlotIds({ services, slot, signal }: VaultContext, list: SlotList): string[] {
  throwIfAborted(signal)
  return findSlotChain(services.sodium, list, deriveDecoySeed(services.sodium, slot.slotSeed))
}

async function commitDecoyChange(
  { services, changes }: VaultContext,
  list: SlotList,
): Promise<void> {
  await writeSlotList(services.secureStorage, list)
  changes.emit(["decoy"])
  await deleteUnreferencedVaults(services.fileSystem, list)
}
