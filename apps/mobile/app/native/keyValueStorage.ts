import { createMMKV, type MMKV } from "react-native-mmkv"

import { KIBIBYTE } from "@/core/units"
import type { KeyValueStorage } from "@/services/keyValueStorage"

const PADDING_KEY = "padding"
const MAX_PAGE_BYTES = 16 * KIBIBYTE

export function createNativeKeyValueStorage(): KeyValueStorage {
  const storage = createMMKV()
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    deleteItem: (key) => void storage.remove(key),
    listKeys: () => storage.getAllKeys(),
    compactFile: () => overwriteDeletedValues(storage),
  }
}

/**
 * MMKV's file is an append-only log, and `trim` only shrinks it to one page or to twice its content.
 * A value that does not fit makes MMKV move the live entries to the start, and then covers the rest.
 */
function overwriteDeletedValues(storage: MMKV): void {
  storage.trim()
  storage.set(PADDING_KEY, new ArrayBuffer(2 * storage.byteSize + MAX_PAGE_BYTES))
  storage.remove(PADDING_KEY)
  storage.trim()
}
