/** Unencrypted, synchronous storage for what is needed before a vault is unlocked. */
export interface KeyValueStorage {
  getItem(key: string): string | null
  setItem(key: string, value: string): void
  deleteItem(key: string): void
  listKeys(): string[]
  /** Rewrites the backing file so that deleted values are no longer in it. */
  compactFile(): void
}
