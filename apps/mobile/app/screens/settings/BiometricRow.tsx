import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SwitchRow } from "@/components/rows/SwitchRow"
import { disableBiometricUnlock } from "@/core/auth/biometricUnlock"
import { hasDecoy } from "@/core/auth/pinSettings"
import { useAction } from "@/hooks/useAction"
import { type SensorDescription, useBiometricSensor } from "@/hooks/useBiometricSensor"
import { useDialogs } from "@/hooks/useDialogs"
import { useVault } from "@/hooks/useVault"
import { useStackNavigation } from "@/navigators/stack"

import { useIsBiometricUnlockEnabled } from "./useIsBiometricUnlockEnabled"

export function BiometricRow(): ReactElement | null {
  const { t } = useTranslation()
  const vault = useVault()
  const sensor = useBiometricSensor()
  const isEnabled = useIsBiometricUnlockEnabled()
  const { confirmAction } = useDialogs()
  const navigation = useStackNavigation()

  function confirmDespiteDecoy(title: string): Promise<boolean> {
    return confirmAction({
      title: t("settings.decoy.biometricsTitle", { title }),
      message: t("settings.decoy.biometricsMessage", { title }),
      confirmLabel: t("settings.decoy.enableBiometrics"),
    })
  }

  const disable = useAction(() => disableBiometricUnlock(vault))
  const enable = useAction(async ({ title, name }: SensorDescription) => {
    if ((await hasDecoy(vault)) && !(await confirmDespiteDecoy(title))) return
    navigation.navigate("EnableBiometrics", { sensorName: name })
  })

  if (!sensor) return null
  const needsEnrollment = !sensor.isEnrolled && !isEnabled
  return (
    <SwitchRow
      icon={sensor.icon}
      title={sensor.title}
      description={needsEnrollment ? t("settings.biometrics.notEnrolled") : undefined}
      isOn={isEnabled}
      isDisabled={needsEnrollment}
      onChange={(isOn) => (isOn ? enable.run(sensor) : disable.run())}
    />
  )
}
