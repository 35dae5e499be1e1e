import { useState } from "react"
import { createStore, useStore } from "zustand"

interface Versions<Value> {
  past: Value[]
  value: Value
  future: Value[]
}

interface UndoHistory<Value> {
  value: Value
  canUndo: boolean
  canRedo: boolean
  /** Discards the versions that were undone. */
  applyChange: (getNextValue: (value: Value) => Value) => void
  undoChange: () => void
  redoChange: () => void
}

/** Uses a store, because two quick strokes can both end before React renders the first. */
export function useUndoHistory<Value>(
  initialValue: Value,
  onChange: (value: Value) => void,
): UndoHistory<Value> {
  const [store] = useState(() =>
    createStore<Versions<Value>>(() => ({ past: [], value: initialValue, future: [] })),
  )
  const versions = useStore(store)

  function updateVersions(update: (current: Versions<Value>) => Versions<Value>): void {
    store.setState(update)
    onChange(store.getState().value)
  }

  return {
    value: versions.value,
    canUndo: versions.past.length > 0,
    canRedo: versions.future.length > 0,
    applyChange: (getNextValue) =>
      updateVersions(({ past, value }) => ({
        past: [value, ...past],
        value: getNextValue(value),
        future: [],
      })),
    undoChange: () => updateVersions(selectPreviousVersion),
    redoChange: () => updateVersions(selectNextVersion),
  }
}

function selectPreviousVersion<Value>(versions: Versions<Value>): Versions<Value> {
  const [value, ...past] = versions.past
  return value === undefined
    ? versions
    : { past, value, future: [versions.value, ...versions.future] }
}

function selectNextVersion<Value>(versions: Versions<Value>): Versions<Value> {
  const [value, ...future] = versions.future
  return value === undefined
    ? versions
    : { past: [versions.value, ...versions.past], value, future }
}
