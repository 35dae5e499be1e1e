import Vibrate from "lucide-react-native/icons/vibrate"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { ChoiceRow } from "@/components/rows/ChoiceRow"
import { RowGroup } from "@/components/rows/RowGroup"
import { SwitchRow } from "@/components/rows/SwitchRow"
import { SHAKE_THRESHOLDS } from "@/core/settings/vaultSettings"
import { useAction } from "@/hooks/useAction"
import { useVault, useVaultSettings } from "@/hooks/useVault"

import { findSensitivity, SENSITIVITIES } from "./sensitivity"
import { ShakeTrialCard } from "./ShakeTrialCard"

export function PanicShakeScreen(): ReactElement {
  const { t } = useTranslation()
  const { panicShake, shakeThreshold } = useVaultSettings()
  const update = useAction(useVault().settings.updateValue)

  return (
    <ScrollScreen header={<ScreenHeader title={t("settings.panicShake.title")} />}>
      <RowGroup footnote={t("settings.panicShake.footnote")}>
        <SwitchRow
          icon={Vibrate}
          title={t("settings.panicShake.toggle")}
          isOn={panicShake}
          onChange={(isOn) => update.run({ panicShake: isOn })}
        />
      </RowGroup>
      {panicShake && (
        <>
          <RowGroup title={t("settings.panicShake.sensitivity")}>
            {SENSITIVITIES.map((name) => (
              <ChoiceRow
                key={name}
                role="radio"
                isSelected={name === findSensitivity(shakeThreshold)}
                onPress={() => update.run({ shakeThreshold: SHAKE_THRESHOLDS[name] })}
                {...t(`settings.panicShake.${name}`, { returnObjects: true })}
              />
            ))}
          </RowGroup>
          <ShakeTrialCard threshold={shakeThreshold} />
        </>
      )}
    </ScrollScreen>
  )
}
