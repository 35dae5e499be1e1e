import Layers from "lucide-react-native/icons/layers"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmPinEntry } from "@/components/pin/ConfirmPinEntry"
import { describePinRefusal } from "@/components/pin/describePinRefusal"
import { NewPinEntry } from "@/components/pin/NewPinEntry"
import { setDecoyPin } from "@/core/auth/pinSettings"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import type { RouteProps } from "@/navigators/stack"

import { useBiometricWarning } from "./useBiometricWarning"

export function SetDecoyPinScreen({ navigation }: RouteProps<"SetDecoyPin">): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const { confirmAction } = useDialogs()
  const warning = useBiometricWarning()
  const [isConfirmed, setIsConfirmed] = useState(false)

  async function warnAboutBiometrics(): Promise<void> {
    if (!warning) return
    const { disableBiometrics, ...text } = warning
    const cancelLabel = t("settings.decoy.keepBiometrics")
    if (await confirmAction({ ...text, cancelLabel })) disableBiometrics()
  }

  async function submitPin(pin: string): Promise<string | null> {
    const hadNotifications = vault.settings.getValue().notificationsEnabled
    const result = await setDecoyPin(vault, pin)
    if (result.status !== "accepted") return describePinRefusal(result)
    navigation.popTo("Decoy")
    const message = t(`settings.decoy.${hadNotifications ? "savedWithoutNotifications" : "saved"}`)
    await warnAboutBiometrics()
    showToast({ message })
    return null
  }

  return isConfirmed ? (
    <NewPinEntry
      icon={Layers}
      title={t("settings.decoy.choose")}
      message={t("settings.decoy.chooseHint")}
      onSubmit={submitPin}
      onBack={() => navigation.goBack()}
    />
  ) : (
    <ConfirmPinEntry
      message={t("settings.decoy.confirm")}
      onConfirmed={() => setIsConfirmed(true)}
      onBack={() => navigation.goBack()}
    />
  )
}
