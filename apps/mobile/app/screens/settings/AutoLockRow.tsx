import Timer from "lucide-react-native/icons/timer"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Row } from "@/components/rows/Row"
import { AUTO_LOCK_DELAYS_SEC } from "@/core/settings/vaultSettings"
import { useAction } from "@/hooks/useAction"
import { useDialogs } from "@/hooks/useDialogs"
import { useVault, useVaultSettings } from "@/hooks/useVault"
import { i18n } from "@/i18n/i18n"

const MINUTE_SEC = 60

export function AutoLockRow(): ReactElement {
  const { t } = useTranslation()
  const { settings } = useVault()
  const { autoLockSec } = useVaultSettings()
  const { showMenu } = useDialogs()
  const update = useAction(settings.updateValue)

  function showDelayMenu(): void {
    showMenu({
      title: t("settings.autoLock.title"),
      message: t("settings.autoLock.message"),
      items: AUTO_LOCK_DELAYS_SEC.map((delaySec) => ({
        label: formatDelay(delaySec),
        isSelected: delaySec === autoLockSec,
        onPress: () => update.run({ autoLockSec: delaySec }),
      })),
    })
  }

  return (
    <Row
      icon={Timer}
      title={t("settings.autoLock.title")}
      value={formatDelay(autoLockSec)}
      onPress={showDelayMenu}
    />
  )
}

function formatDelay(delaySec: number): string {
  if (delaySec === 0) return i18n.t("settings.autoLock.immediately")
  return delaySec < MINUTE_SEC
    ? i18n.t("settings.autoLock.seconds", { count: delaySec })
    : i18n.t("settings.autoLock.minutes", { count: delaySec / MINUTE_SEC })
}
