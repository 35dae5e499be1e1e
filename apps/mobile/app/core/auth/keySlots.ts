import { hex } from "@scure/base"
import { z } from "zod"

import type { Sodium } from "@/services/sodium"

import { base64Bytes } from "../crypto/encoding"
import { deriveSubkey, generateId, generateKey, KEY_BYTES } from "../crypto/primitives"
import { decryptBox, encryptBox } from "../crypto/secretBox"

const keySlotSchema = z.object({ slotId: z.string(), vaultId: z.string(), box: base64Bytes })

export const slotListSchema = z.object({
  version: z.literal(1),
  revision: z.int(),
  /** Shared by all slots, so that any PIN costs one KDF run. */
  salt: base64Bytes,
  kdfParams: z.object({ memKiB: z.int(), iters: z.int() }),
  slots: z.array(keySlotSchema),
  /** The `slotSeed` of a decoy that was wiped. While it is set, the app shows onboarding. */
  vacantSlotSeed: base64Bytes.nullable(),
})

type KeySlot = z.output<typeof keySlotSchema>
export type SlotList = z.output<typeof slotListSchema>

export interface VaultKeys {
  /** The name of the vault's directory. */
  vaultId: string
  masterKey: Uint8Array
}

export interface SlotContent extends VaultKeys {
  /**
   * Determines this slot's id and, through a one-way derivation, its decoy's seed. A vault can
   * therefore find the slots below it, and none above it.
   */
  slotSeed: Uint8Array
  isDecoy: boolean
}

export function generateVaultKeys(sodium: Sodium): VaultKeys {
  return { vaultId: generateId(sodium), masterKey: generateKey(sodium) }
}

export function eraseSlotKeys({ masterKey, slotSeed }: SlotContent): void {
  masterKey.fill(0)
  slotSeed.fill(0)
}

function deriveSlotId(sodium: Sodium, slotSeed: Uint8Array): string {
  return hex.encode(deriveSubkey(sodium, slotSeed, "slot-id"))
}

export function deriveDecoySeed(sodium: Sodium, slotSeed: Uint8Array): Uint8Array {
  return deriveSubkey(sodium, slotSeed, "decoy-seed")
}

/** Returns the ids of the slot at `slotSeed`, its decoy, that decoy's decoy, and so on. */
export function findSlotChain(sodium: Sodium, list: SlotList, slotSeed: Uint8Array): string[] {
  const slotId = deriveSlotId(sodium, slotSeed)
  if (!list.slots.some((slot) => slot.slotId === slotId)) return []
  return [slotId, ...findSlotChain(sodium, list, deriveDecoySeed(sodium, slotSeed))]
}

/** Tries every slot, also after a match, so that the time taken is the same for every PIN. */
export function openSlot(sodium: Sodium, list: SlotList, pinKey: Uint8Array): SlotContent | null {
  const contents = list.slots.map((slot) => decryptSlot(sodium, slot, pinKey))
  return contents.find((content) => content !== null) ?? null
}

/** Adds or replaces the slot for `content`. Sorting by the random ids hides the order of creation. */
export function putSlot(
  sodium: Sodium,
  list: SlotList,
  content: SlotContent,
  pinKey: Uint8Array,
): SlotList {
  const slot = encryptSlot(sodium, content, pinKey)
  const slots = [...removeSlots(list, [slot.slotId]).slots, slot]
  return { ...list, slots: slots.sort((first, second) => (first.slotId < second.slotId ? -1 : 1)) }
}

export function removeSlots(list: SlotList, slotIds: string[]): SlotList {
  return { ...list, slots: list.slots.filter(({ slotId }) => !slotIds.includes(slotId)) }
}

function encryptSlot(sodium: Sodium, content: SlotContent, key: Uint8Array): KeySlot {
  const { vaultId, masterKey, slotSeed, isDecoy } = content
  const slotId = deriveSlotId(sodium, slotSeed)
  const plaintext = Uint8Array.of(...masterKey, ...slotSeed, Number(isDecoy))
  const associatedData = getAssociatedData(slotId, vaultId)
  const box = encryptBox(sodium, plaintext, { key, associatedData })
  plaintext.fill(0)
  return { slotId, vaultId, box }
}

function decryptSlot(sodium: Sodium, slot: KeySlot, key: Uint8Array): SlotContent | null {
  const associatedData = getAssociatedData(slot.slotId, slot.vaultId)
  const plaintext = decryptBox(sodium, slot.box, { key, associatedData })
  if (!plaintext) return null
  return {
    vaultId: slot.vaultId,
    masterKey: plaintext.subarray(0, KEY_BYTES),
    slotSeed: plaintext.subarray(KEY_BYTES, 2 * KEY_BYTES),
    isDecoy: plaintext[2 * KEY_BYTES] === 1,
  }
}

function getAssociatedData(slotId: string, vaultId: string): string {
  return `alcove/slot/${slotId}/${vaultId}`
}
