import { useState } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"

import type { ExtraKey } from "@/components/pin/PinPad"
import { checkBiometrics } from "@/core/auth/biometricUnlock"
import type { AutoLock } from "@/core/session/AutoLock"
import { useAction } from "@/hooks/useAction"
import { useBiometricSensor } from "@/hooks/useBiometricSensor"
import { useSession } from "@/hooks/useSession"

interface BiometricKey {
  extraKey?: ExtraKey
  /** Says why the last press did not unlock. */
  message?: string
}

/**
 * The key shows on every phone with a sensor, so that it says nothing about the settings. It never
 * prompts by itself: a glance would otherwise open the real vault before a decoy PIN is typed.
 */
export function useBiometricKey(autoLock: AutoLock): BiometricKey {
  const { t } = useTranslation()
  const session = useSession()
  const sensor = useBiometricSensor()
  const [message, setMessage] = useState<string>()

  const unlock = useAction(async (name: string) => {
    setMessage(undefined)
    const result = await autoLock.runWithSystemUi(() =>
      checkBiometrics(session.device, t("unlock.biometrics.prompt")),
    )
    if (result.status === "accepted") {
      await session.unlockWithSlot(result.slot, { isAfterSystemUi: true })
    } else if (result.status !== "cancelled") {
      const refusal = t(`unlock.biometrics.${result.status}`, { name })
      AccessibilityInfo.announceForAccessibility(refusal)
      setMessage(refusal)
    }
  })

  if (!sensor) return {}
  const { icon, name } = sensor
  function handlePress(): void {
    if (!unlock.isPending) unlock.run(name)
  }
  return {
    extraKey: { icon, label: t("unlock.biometrics.unlock", { name }), onPress: handlePress },
    message,
  }
}
