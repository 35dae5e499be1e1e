/** A map that mirrors itself to one `localStorage` entry. */
export class LocalStorageMap extends Map<string, string> {
  constructor(private readonly storageKey: string) {
    super()
    const entries = JSON.parse(localStorage.getItem(storageKey) ?? "[]") as [string, string][]
    for (const [key, value] of entries) super.set(key, value)
  }

  override set(key: string, value: string): this {
    super.set(key, value)
    this.saveEntries()
    return this
  }

  override delete(key: string): boolean {
    const wasPresent = super.delete(key)
    this.saveEntries()
    return wasPresent
  }

  private saveEntries(): void {
    localStorage.setItem(this.storageKey, JSON.stringify([...this]))
  }
}
