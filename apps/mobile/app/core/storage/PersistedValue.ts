import type { z } from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { KeyValueStorage } from "@/services/keyValueStorage"

import { parseJson, serializeJson } from "../crypto/encoding"

/** An observable record in key-value storage. Every field of `schema` needs a default. */
export class PersistedValue<Value extends object> {
  readonly store: StoreApi<Value>

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {
    this.store = createStore(() => this.readValue())
  }

  getValue(): Value {
    return this.store.getState()
  }

  updateValue(changes: Partial<Value>): void {
    const value = { ...this.getValue(), ...changes }
    this.storage.setItem(this.key, serializeJson(this.schema, value))
    this.store.setState(value, true)
  }

  /** Call after the stored entry was changed or deleted by other means. */
  reloadValue(): void {
    this.store.setState(this.readValue(), true)
  }

  private readValue(): Value {
    return parseJson(this.schema, this.storage.getItem(this.key) ?? "{}")
  }
}
