import { useEffect, useState } from "react"
import { createStore, useStore } from "zustand"

import {
  applyKey,
  type CalculatorKey,
  type CalculatorState,
  getTypedPin,
  INITIAL_STATE,
  insertValue,
} from "@/core/disguise/calculator/calculatorState"
import { runInBackground } from "@/core/session/backgroundTask"
import { useServices } from "@/hooks/useSession"
import { waitForPaint } from "@/hooks/waitForPaint"

export interface PinAttempt {
  pin: string
  /** Aborts when the app goes to the background: whoever returns to it may be somebody else. */
  signal: AbortSignal
  clearDisplay: () => void
}

export type PinEntryHandler = (attempt: PinAttempt) => Promise<void>

interface CalculatorHandlers {
  onPinEntry: PinEntryHandler
  onEvaluate: (state: CalculatorState) => void
}

interface CalculatorInput {
  state: CalculatorState
  pressKey: (key: CalculatorKey) => void
  recallValue: (value: string) => void
}

export function useCalculator({ onPinEntry, onEvaluate }: CalculatorHandlers): CalculatorInput {
  const services = useServices()
  const { appLifecycle, haptics } = services
  // Presses that queue up behind key derivation arrive together, with no render between them.
  const [store] = useState(() => createStore(() => INITIAL_STATE))
  const state = useStore(store)

  // Whoever opens the app next must not find a PIN that was not submitted, or was locked out.
  useEffect(
    () =>
      appLifecycle.subscribe(() => {
        if (getTypedPin(store.getState()) !== null) store.setState(INITIAL_STATE)
      }),
    [appLifecycle, store],
  )

  async function submitPin(pin: string): Promise<void> {
    const controller = new AbortController()
    const unsubscribe = appLifecycle.subscribe((lifecycleState) => {
      if (lifecycleState === "background") controller.abort()
    })
    try {
      await waitForPaint()
      await onPinEntry({
        pin,
        signal: controller.signal,
        clearDisplay: () => store.setState(INITIAL_STATE),
      })
    } finally {
      unsubscribe()
    }
  }

  function pressKey(key: CalculatorKey): void {
    const previousState = store.getState()
    const nextState = applyKey(previousState, key)
    haptics.playEffect("key")
    store.setState(nextState)
    if (key !== "equals") return

    const pin = getTypedPin(previousState)
    if (pin === null) onEvaluate(nextState)
    else if (previousState.outcome === null) runInBackground({ services }, submitPin(pin))
  }

  function recallValue(value: string): void {
    store.setState((previousState) => insertValue(previousState, value))
  }

  return { state, pressKey, recallValue }
}
