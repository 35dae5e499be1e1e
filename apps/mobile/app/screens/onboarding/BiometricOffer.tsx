import { usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useCallback } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Hero } from "@/components/Hero"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { enableBiometricUnlock } from "@/core/auth/biometricUnlock"
import type { SlotContent } from "@/core/auth/keySlots"
import { useAction } from "@/hooks/useAction"
import type { SensorDescription } from "@/hooks/useBiometricSensor"
import { useScreenAutoLock } from "@/hooks/useScreenAutoLock"
import { useSession } from "@/hooks/useSession"
import { useToast } from "@/hooks/useToast"

interface BiometricOfferProps {
  /** Already stored under the new PIN. Either answer opens it; leaving the app leads to Lock. */
  slot: SlotContent
  sensor: SensorDescription
}

export function BiometricOffer({
  slot,
  sensor: { icon, name },
}: BiometricOfferProps): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const showToast = useToast()
  const autoLock = useScreenAutoLock(
    useCallback(() => void session.discardSlot(slot), [session, slot]),
  )

  const skip = useAction(() => session.unlockWithSlot(slot))
  const enable = useAction(async () => {
    const result = await autoLock.runWithSystemUi(() =>
      enableBiometricUnlock(session.device, slot, t("unlock.biometrics.prompt")),
    )
    if (result.status === "stored") {
      await session.unlockWithSlot(slot, { isAfterSystemUi: true })
    } else if (result.status === "failed") {
      showToast({ message: t("unlock.biometrics.enableFailed", { name }), tone: "danger" })
    }
  })
  // The PIN is already set, so there is no earlier step to return to.
  usePreventRemove(true, () => skip.run())

  const footer = (
    <>
      <Button
        label={t("unlock.biometrics.enable", { name })}
        isBusy={enable.isPending}
        isDisabled={skip.isPending}
        onPress={enable.run}
      />
      <Button
        variant="plain"
        label={t("common.notNow")}
        isBusy={skip.isPending}
        isDisabled={enable.isPending}
        onPress={skip.run}
      />
    </>
  )
  return (
    <ScrollScreen footer={footer}>
      <Hero
        icon={icon}
        title={t("unlock.biometrics.offerTitle", { name })}
        message={t("unlock.biometrics.offerMessage")}
      />
    </ScrollScreen>
  )
}
