import KeyRound from "lucide-react-native/icons/key-round"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { useBackButton } from "@/hooks/useBackButton"

import { PinEntry, type PinEntryProps } from "./PinEntry"

/** Asks for a new PIN twice, and calls `onSubmit` when both entries match. */
export function NewPinEntry({
  title,
  message,
  onSubmit,
  onBack,
  ...props
}: PinEntryProps): ReactElement {
  const { t } = useTranslation()
  const [firstPin, setFirstPin] = useState<string | null>(null)
  const isRepeating = firstPin !== null
  useBackButton(() => setFirstPin(null), isRepeating)

  async function submitPin(pin: string): Promise<string | null> {
    if (!isRepeating) {
      setFirstPin(pin)
      return null
    }
    const refusal = pin === firstPin ? await onSubmit(pin) : t("unlock.pin.mismatch")
    setFirstPin(null)
    return refusal
  }

  return (
    <PinEntry
      icon={KeyRound}
      title={isRepeating ? t("unlock.pin.repeat") : title}
      message={isRepeating ? t("unlock.pin.repeatHint") : (message ?? t("unlock.pin.length"))}
      onSubmit={submitPin}
      onBack={isRepeating ? () => setFirstPin(null) : onBack}
      {...props}
    />
  )
}
