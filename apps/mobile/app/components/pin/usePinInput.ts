import { useEffect, useState } from "react"
import { AccessibilityInfo } from "react-native"

import { isValidPin, MAX_PIN_LENGTH } from "@/core/auth/pin"
import { runInBackground } from "@/core/session/backgroundTask"
import { useAction } from "@/hooks/useAction"
import { useServices } from "@/hooks/useSession"
import { waitForPaint } from "@/hooks/waitForPaint"

/** Resolves to the message that explains a refusal, or to null when the PIN was accepted. */
export type SubmitPin = (pin: string) => Promise<string | null>

interface PinInput {
  digitCount: number
  error: string | null
  canSubmit: boolean
  isBusy: boolean
  appendDigit: (digit: string) => void
  deleteDigit: () => void
  submitPin: () => void
}

export function usePinInput(onSubmit: SubmitPin): PinInput {
  const services = useServices()
  const { appLifecycle, haptics } = services
  const [pin, setPin] = useState("")
  // A refused PIN is cleared at once; its dots stay until the next key.
  const [refusal, setRefusal] = useState<{ message: string; digitCount: number } | null>(null)

  // A screen recording would show which keys are pressed.
  useEffect(
    () => runInBackground({ services }, services.display.setCaptureBlocked(true)),
    [services],
  )
  // Whoever opens the app next must not find a PIN that is ready to submit.
  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === "background") setPin("")
      }),
    [appLifecycle],
  )

  const submission = useAction(async () => {
    await waitForPaint()
    const message = await onSubmit(pin)
    setPin("")
    if (message === null) return
    haptics.playEffect("failure")
    AccessibilityInfo.announceForAccessibility(message)
    setRefusal({ message, digitCount: pin.length })
  })

  function editPin(getNextPin: (currentPin: string) => string): void {
    if (submission.isPending) return
    haptics.playEffect("key")
    setRefusal(null)
    setPin(getNextPin)
  }

  return {
    digitCount: refusal?.digitCount ?? pin.length,
    error: refusal?.message ?? null,
    canSubmit: isValidPin(pin),
    isBusy: submission.isPending,
    appendDigit: (digit) => editPin((currentPin) => (currentPin + digit).slice(0, MAX_PIN_LENGTH)),
    deleteDigit: () => editPin((currentPin) => currentPin.slice(0, -1)),
    submitPin: submission.run,
  }
}
