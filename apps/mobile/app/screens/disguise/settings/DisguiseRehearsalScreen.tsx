import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/layout/Screen"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { describePinRefusal } from "@/components/pin/describePinRefusal"
import { Text } from "@/components/Text"
import { confirmPin } from "@/core/auth/pinChecks"
import { useVault } from "@/hooks/useVault"
import type { RouteProps } from "@/navigators/stack"

import type { PinAttempt } from "../calculator/useCalculator"
import { DisguiseApp } from "../DisguiseApp"
import { useDisguiseChange } from "./useDisguiseChange"

/** The real disguise below an instruction. Only its unlock gesture offers to turn it on. */
export function DisguiseRehearsalScreen({
  navigation,
  route,
}: RouteProps<"DisguiseRehearsal">): ReactElement {
  const { disguise } = route.params
  const { t } = useTranslation()
  const vault = useVault()
  const change = useDisguiseChange(disguise)
  const [refusal, setRefusal] = useState<string | null>(null)
  const instruction =
    disguise === "calculator"
      ? t("disguise.rehearsal.typePin")
      : t("disguise.rehearsal.holdTitle", { name: t(`disguise.names.${disguise}`) })

  function completeRehearsal(): void {
    vault.services.haptics.playEffect("success")
    setRefusal(null)
    change.run()
  }

  async function checkPin({ pin, clearDisplay }: PinAttempt): Promise<void> {
    const result = await confirmPin(vault, pin)
    clearDisplay()
    if (result.status === "accepted") {
      result.value.fill(0)
      completeRehearsal()
    } else {
      vault.services.haptics.playEffect("failure")
      setRefusal(describePinRefusal(result) ?? t("disguise.rehearsal.lockedOut"))
    }
  }

  return (
    <Screen>
      <ScreenHeader
        leadingAction="close"
        onLeadingPress={() => navigation.popTo("DisguiseSettings")}
      >
        <Text role="heading" variant="bodyStrong">
          {t("disguise.rehearsal.title")}
        </Text>
        <Text aria-live="polite" variant="caption" color={refusal ? "danger" : "accent"}>
          {refusal ?? instruction}
        </Text>
      </ScreenHeader>
      <DisguiseApp
        disguise={disguise}
        isFullScreen={false}
        onPinEntry={checkPin}
        onTitleLongPress={completeRehearsal}
      />
    </Screen>
  )
}
