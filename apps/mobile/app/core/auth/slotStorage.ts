import type { SecureStorage } from "@/services/secureStorage"

import { type SlotList, slotListSchema } from "./keySlots"
import { parseJson, serializeJson } from "../crypto/encoding"

/**
 * A keychain write deletes its entry before inserting it. Revisions therefore alternate between two
 * entries, and the current one is never the one being written.
 */
const EVEN_ENTRY_NAME = "key-slots-even"
const ODD_ENTRY_NAME = "key-slots-odd"

/** Returns the highest revision, or null when there is none. A failed read rejects. */
export async function readSlotList(storage: SecureStorage): Promise<SlotList | null> {
  const texts = await Promise.all([
    storage.getItem(EVEN_ENTRY_NAME),
    storage.getItem(ODD_ENTRY_NAME),
  ])
  const lists = texts.filter((text) => text !== null).map((text) => parseJson(slotListSchema, text))
  return lists.sort((first, second) => second.revision - first.revision)[0] ?? null
}

/** For callers that know a vault exists, where a missing list is a storage fault. */
export async function requireSlotList(storage: SecureStorage): Promise<SlotList> {
  const list = await readSlotList(storage)
  if (!list) throw new Error("Secure storage holds no key slot list")
  return list
}

/** Stores a changed copy of the current list as the next revision. Hold `slotMutex` from the read. */
export async function writeSlotList(storage: SecureStorage, list: SlotList): Promise<void> {
  const revision = list.revision + 1
  const text = serializeJson(slotListSchema, { ...list, revision })
  try {
    await storage.setItem(getEntryName(revision), text)
    if ((await storage.getItem(getEntryName(revision))) !== text) {
      throw new Error(`Key slot list with revision=${revision} did not read back as written`)
    }
  } catch (error) {
    // The user is told that nothing changed, so the new revision must not win at the next launch.
    await storage.deleteItem(getEntryName(revision))
    throw error
  }
  await deleteSupersededSlotList(storage, revision)
}

/** The previous revision still opens with a replaced PIN. A failure is retried at each launch. */
export async function deleteSupersededSlotList(
  storage: SecureStorage,
  currentRevision: number,
): Promise<void> {
  await Promise.allSettled([storage.deleteItem(getEntryName(currentRevision - 1))])
}

export async function deleteSlotList(storage: SecureStorage): Promise<void> {
  await storage.deleteItem(EVEN_ENTRY_NAME)
  await storage.deleteItem(ODD_ENTRY_NAME)
}

function getEntryName(revision: number): string {
  return revision % 2 === 0 ? EVEN_ENTRY_NAME : ODD_ENTRY_NAME
}
