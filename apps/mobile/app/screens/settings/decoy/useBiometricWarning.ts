import { useTranslation } from "react-i18next"

import { disableBiometricUnlock } from "@/core/auth/biometricUnlock"
import { useAction } from "@/hooks/useAction"
import { useBiometricSensor } from "@/hooks/useBiometricSensor"
import { useVault } from "@/hooks/useVault"

import { useIsBiometricUnlockEnabled } from "../useIsBiometricUnlockEnabled"

interface BiometricWarningContent {
  title: string
  message: string
  confirmLabel: string
  disableBiometrics: () => void
}

/** Explains that biometric unlock bypasses a decoy. Returns null while it is off. */
export function useBiometricWarning(): BiometricWarningContent | null {
  const { t } = useTranslation()
  const vault = useVault()
  const sensor = useBiometricSensor()
  const isEnabled = useIsBiometricUnlockEnabled()
  const disable = useAction(() => disableBiometricUnlock(vault))
  if (!sensor || !isEnabled) return null

  const { title, name } = sensor
  return {
    title: t("settings.decoy.biometricsTitle", { title }),
    message: t("settings.decoy.biometricsMessage", { title }),
    confirmLabel: t("settings.decoy.disableBiometrics", { name }),
    disableBiometrics: disable.run,
  }
}
