import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmPinEntry } from "@/components/pin/ConfirmPinEntry"
import { describePinRefusal } from "@/components/pin/describePinRefusal"
import { NewPinEntry } from "@/components/pin/NewPinEntry"
import { changePin } from "@/core/auth/pinSettings"
import { hasBackup, recordPinChange } from "@/core/backup/backupState"
import { runInBackground } from "@/core/session/backgroundTask"
import { useDialogs } from "@/hooks/useDialogs"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import type { RouteProps } from "@/navigators/stack"

export function ChangePinScreen({ navigation }: RouteProps<"ChangePin">): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()
  const { confirmAction } = useDialogs()
  const [isConfirmed, setIsConfirmed] = useState(false)

  async function suggestNewBackup(): Promise<void> {
    await recordPinChange(vault)
    if (!(await hasBackup(vault))) return
    const isAccepted = await confirmAction({
      title: t("settings.changePin.backupTitle"),
      message: t("settings.changePin.backupMessage"),
      confirmLabel: t("settings.changePin.openBackup"),
      cancelLabel: t("common.notNow"),
    })
    if (isAccepted) navigation.navigate("Backup")
  }

  async function submitPin(pin: string): Promise<string | null> {
    const result = await changePin(vault, pin)
    if (result.status !== "accepted") return describePinRefusal(result)
    navigation.popTo("Tabs")
    showToast({ message: t("settings.changePin.changed") })
    // The PIN has changed, so no later failure may suggest that it has not.
    runInBackground(vault, suggestNewBackup())
    return null
  }

  return isConfirmed ? (
    <NewPinEntry
      title={t("settings.changePin.choose")}
      message={t("unlock.choosePinHint")}
      onSubmit={submitPin}
      onBack={() => navigation.goBack()}
    />
  ) : (
    <ConfirmPinEntry
      message={t("settings.changePin.confirm")}
      onConfirmed={() => setIsConfirmed(true)}
      onBack={() => navigation.goBack()}
    />
  )
}
