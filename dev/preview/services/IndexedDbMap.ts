import { createStore, del, entries, set, type UseStore } from "idb-keyval"

/** A map of byte arrays that mirrors itself to an IndexedDB database. */
export class IndexedDbMap extends Map<string, Uint8Array> {
  /** Settles once every change so far is stored. */
  lastWrite = Promise.resolve()

  private constructor(
    private readonly store: UseStore,
    storedEntries: [string, Uint8Array][],
  ) {
    super()
    for (const [key, value] of storedEntries) super.set(key, value)
  }

  static async load(databaseName: string): Promise<IndexedDbMap> {
    const store = createStore(databaseName, "entries")
    return new IndexedDbMap(store, await entries<string, Uint8Array>(store))
  }

  override set(key: string, value: Uint8Array): this {
    this.lastWrite = set(key, value, this.store)
    return super.set(key, value)
  }

  override delete(key: string): boolean {
    this.lastWrite = del(key, this.store)
    return super.delete(key)
  }
}
