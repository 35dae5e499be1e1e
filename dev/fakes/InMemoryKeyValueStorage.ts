import type { KeyValueStorage } from "@/services/keyValueStorage"

export class InMemoryKeyValueStorage implements KeyValueStorage {
  constructor(readonly entries = new Map<string, string>()) {}

  getItem(key: string): string | null {
    return this.entries.get(key) ?? null
  }

  setItem(key: string, value: string): void {
    this.entries.set(key, value)
  }

  deleteItem(key: string): void {
    this.entries.delete(key)
  }

  listKeys(): string[] {
    return [...this.entries.keys()]
  }

  compactFile(): void {
    // A map keeps no deleted values.
  }
}
