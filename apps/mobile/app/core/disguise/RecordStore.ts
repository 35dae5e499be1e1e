import type { z } from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { Services } from "@/services/services"

import { parseJson, serializeJson } from "../crypto/encoding"

export interface StoredRecord {
  id: string
}

export interface RecordType<Value extends StoredRecord> {
  keyPrefix: string
  schema: z.ZodType<Value>
  isBlank: (record: Value) => boolean
}

/** A disguise's own content: unencrypted, outside every vault, one storage key per record. */
export class RecordStore<Value extends StoredRecord> {
  readonly store: StoreApi<Value[]>

  constructor(
    private readonly services: Pick<Services, "keyValueStorage" | "crashReporter">,
    private readonly type: RecordType<Value>,
  ) {
    const keys = services.keyValueStorage.listKeys().filter((key) => key.startsWith(type.keyPrefix))
    this.store = createStore(() => keys.flatMap((key) => this.readRecord(key) ?? []))
  }

  /** Saving a blank record deletes it. */
  saveRecord(record: Value): void {
    const { keyPrefix, schema, isBlank } = this.type
    if (isBlank(record)) return this.deleteRecord(record.id)
    this.services.keyValueStorage.setItem(keyPrefix + record.id, serializeJson(schema, record))
    this.store.setState([record, ...this.listRecordsExcept(record.id)], true)
  }

  deleteRecord(recordId: string): void {
    this.services.keyValueStorage.deleteItem(this.type.keyPrefix + recordId)
    this.store.setState(this.listRecordsExcept(recordId), true)
  }

  private listRecordsExcept(recordId: string): Value[] {
    return this.store.getState().filter(({ id }) => id !== recordId)
  }

  /** Skips a damaged record: a disguise that cannot render would block the way to the vault. */
  private readRecord(key: string): Value | null {
    try {
      return parseJson(this.type.schema, this.services.keyValueStorage.getItem(key) ?? "")
    } catch (error) {
      this.services.crashReporter.reportError(error)
      return null
    }
  }
}
