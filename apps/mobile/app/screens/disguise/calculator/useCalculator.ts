import { useEffect, useState } from "react"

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
  const [state, setState] = useState(INITIAL_STATE)
  const isShowingAttempt = state.outcome !== null && getTypedPin(state) !== null

  // During a lockout the refused number can be the right PIN, so it must not stay on display.
  useEffect(
    () => (isShowingAttempt ? appLifecycle.subscribe(() => setState(INITIAL_STATE)) : undefined),
    [appLifecycle, isShowingAttempt],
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
        clearDisplay: () => setState(INITIAL_STATE),
      })
    } finally {
      unsubscribe()
    }
  }

  function pressKey(key: CalculatorKey): void {
    const nextState = applyKey(state, key)
    haptics.playEffect("key")
    setState(nextState)
    if (key !== "equals" || isShowingAttempt) return

    const pin = getTypedPin(state)
    if (pin === null) onEvaluate(nextState)
    else runInBackground({ services }, submitPin(pin))
  }

  return { state, pressKey, recallValue: (value) => setState(insertValue(state, value)) }
}
