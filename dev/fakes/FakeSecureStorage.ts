import type { SecureStorage } from "@/services/secureStorage"

export class FakeSecureStorage implements SecureStorage {
  isReadFailing = false

  constructor(readonly entries = new Map<string, string>()) {}

  async getItem(name: string): Promise<string | null> {
    if (this.isReadFailing) throw new Error("E_STORAGE_ACCESS_ERROR")
    return this.entries.get(name) ?? null
  }

  async setItem(name: string, value: string): Promise<void> {
    await this.deleteItem(name)
    this.insertItem(name, value)
  }

  async deleteItem(name: string): Promise<void> {
    this.entries.delete(name)
  }

  /** A step of its own, so that a fault can fall between the deletion and the insertion. */
  insertItem(name: string, value: string): void {
    this.entries.set(name, value)
  }
}
