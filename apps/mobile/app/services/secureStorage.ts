/** Small secrets in the system keychain, bound to this device. */
export interface SecureStorage {
  /** Returns null only when the entry is missing. A failed read rejects. */
  getItem(name: string): Promise<string | null>
  /** Not atomic: an existing entry is deleted before the new value is inserted. */
  setItem(name: string, value: string): Promise<void>
  deleteItem(name: string): Promise<void>
}
