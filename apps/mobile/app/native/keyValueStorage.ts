import { createMMKV } from "react-native-mmkv"

import type { KeyValueStorage } from "@/services/keyValueStorage"

export function createNativeKeyValueStorage(): KeyValueStorage {
  const storage = createMMKV()
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    deleteItem: (key) => void storage.remove(key),
    listKeys: () => storage.getAllKeys(),
    compactFile: () => storage.trim(),
  }
}
