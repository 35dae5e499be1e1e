import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmPinEntry } from "@/components/pin/ConfirmPinEntry"
import { removeDecoy } from "@/core/auth/pinSettings"
import { useAction } from "@/hooks/useAction"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"
import type { RouteProps } from "@/navigators/stack"

export function RemoveDecoyScreen({ navigation }: RouteProps<"RemoveDecoy">): ReactElement {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()

  const removal = useAction(async () => {
    navigation.popTo("Decoy")
    await removeDecoy(vault)
    showToast({ message: t("settings.decoy.removed") })
  })

  return (
    <ConfirmPinEntry
      message={t("settings.decoy.removePin")}
      onConfirmed={() => removal.run()}
      onBack={() => navigation.goBack()}
    />
  )
}
