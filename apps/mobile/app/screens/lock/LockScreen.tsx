import { type ReactElement, useCallback } from "react"
import { useTranslation } from "react-i18next"

import { describePinRefusal } from "@/components/pin/describePinRefusal"
import { PinEntry } from "@/components/pin/PinEntry"
import { useScreenAutoLock } from "@/hooks/useScreenAutoLock"
import { useSession } from "@/hooks/useSession"
import type { RouteProps } from "@/navigators/stack"

import { useBiometricKey } from "./useBiometricKey"

export function LockScreen({ navigation }: RouteProps<"Lock">): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const returnToDisguise = useCallback(() => {
    if (navigation.canGoBack()) navigation.popToTop()
  }, [navigation])
  const { extraKey, message } = useBiometricKey(useScreenAutoLock(returnToDisguise))

  async function submitPin(pin: string): Promise<string | null> {
    try {
      const result = await session.unlockWithPin(pin)
      return result.status === "accepted" ? null : describePinRefusal(result)
    } catch (error) {
      // Without this message the owner would doubt the PIN, and guess into a lockout.
      session.device.services.crashReporter.reportError(error)
      return t("unlock.openFailed")
    }
  }

  return (
    <PinEntry
      title={t("unlock.pin.enter")}
      message={message}
      submitLabel={t("unlock.unlock")}
      extraKey={extraKey}
      onSubmit={submitPin}
      onBack={navigation.canGoBack() ? returnToDisguise : undefined}
    />
  )
}
