import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmPinEntry } from "@/components/pin/ConfirmPinEntry"
import { enableBiometricUnlock } from "@/core/auth/biometricUnlock"
import { useAction } from "@/hooks/useAction"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import type { RouteProps } from "@/navigators/stack"

/** Asks for the PIN, so that a moment with the open vault does not give a finger lasting access. */
export function EnableBiometricsScreen({
  navigation,
  route,
}: RouteProps<"EnableBiometrics">): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const name = route.params.sensorName

  const enable = useAction(async () => {
    navigation.popTo("Tabs")
    const { status } = await vault.autoLock.runWithSystemUi(() =>
      enableBiometricUnlock(vault, vault.slot, t("unlock.biometrics.prompt")),
    )
    if (status === "failed") {
      showToast({ message: t("unlock.biometrics.enableFailed", { name }), tone: "danger" })
    }
  })

  return (
    <ConfirmPinEntry
      message={t("settings.biometrics.confirm", { name })}
      onConfirmed={() => enable.run()}
      onBack={() => navigation.goBack()}
    />
  )
}
