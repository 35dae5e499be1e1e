import { type ReactElement, useCallback, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/overlays/ConfirmSheet"
import { describePinRefusal } from "@/components/pin/describePinRefusal"
import { PinEntry } from "@/components/pin/PinEntry"
import { CorruptVaultError } from "@/core/session/corruptVault"
import { useAction } from "@/hooks/useAction"
import { useScreenAutoLock } from "@/hooks/useScreenAutoLock"
import { useSession } from "@/hooks/useSession"
import type { RouteProps } from "@/navigators/stack"

import { useBiometricKey } from "./useBiometricKey"

export function LockScreen({ navigation }: RouteProps<"Lock">): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const [corruption, setCorruption] = useState<CorruptVaultError | null>(null)
  const [isErased, setIsErased] = useState(false)
  const cancelUnlock = useCallback(() => {
    setCorruption(null)
    setIsErased(false)
    if (navigation.canGoBack()) navigation.popToTop()
  }, [navigation])
  const { extraKey, message } = useBiometricKey(useScreenAutoLock(cancelUnlock))

  const erasure = useAction(async (isConfirmed: boolean) => {
    setCorruption(null)
    if (!corruption || !isConfirmed) return
    await session.resetCorruptVault(corruption)
    setIsErased(true)
  })

  async function submitPin(pin: string): Promise<string | null> {
    try {
      const result = await session.unlockWithPin(pin)
      return result.status === "accepted" ? null : describePinRefusal(result)
    } catch (error) {
      session.device.services.crashReporter.reportError(error)
      // Without this message the owner would doubt the PIN, and guess into a lockout.
      if (!(error instanceof CorruptVaultError)) return t("unlock.openFailed")
      setCorruption(error)
      return null
    }
  }

  return (
    <>
      <PinEntry
        title={t("unlock.pin.enter")}
        message={message ?? (isErased ? t("unlock.corruptVault.erased") : undefined)}
        submitLabel={t("unlock.unlock")}
        extraKey={extraKey}
        onSubmit={submitPin}
        onBack={navigation.canGoBack() ? cancelUnlock : undefined}
      />
      {corruption && (
        <ConfirmSheet
          isDestructive
          title={t("unlock.corruptVault.title")}
          message={t("unlock.corruptVault.message")}
          confirmLabel={t("unlock.corruptVault.erase")}
          cancelLabel={t("common.notNow")}
          onAnswer={erasure.run}
        />
      )}
    </>
  )
}
