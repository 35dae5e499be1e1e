import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { confirmPin } from "@/core/auth/pinChecks"
import { useVault } from "@/hooks/useVault"

import { describePinRefusal } from "./describePinRefusal"
import { PinEntry } from "./PinEntry"

interface ConfirmPinEntryProps {
  /** Says what the PIN is needed for. */
  message: string
  onConfirmed: (confirmation: { pin: string; pinKey: Uint8Array }) => void
  onBack: () => void
}

/** Asks for the open vault's own PIN before a sensitive action. */
export function ConfirmPinEntry({
  message,
  onConfirmed,
  onBack,
}: ConfirmPinEntryProps): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()

  async function submitPin(pin: string): Promise<string | null> {
    const result = await confirmPin(vault, pin)
    if (result.status !== "accepted") return describePinRefusal(result)
    onConfirmed({ pin, pinKey: result.value })
    return null
  }

  return (
    <PinEntry
      title={t("unlock.pin.enter")}
      message={message}
      onSubmit={submitPin}
      onBack={onBack}
    />
  )
}
