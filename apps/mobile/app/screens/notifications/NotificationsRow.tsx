import Bell from "lucide-react-native/icons/bell"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SwitchRow } from "@/components/rows/SwitchRow"
import { useAction } from "@/hooks/useAction"
import { useVault, useVaultSettings } from "@/hooks/useVault"

import { useEnableNotifications } from "./useEnableNotifications"

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation()
  const { settings } = useVault()
  const { notificationsEnabled } = useVaultSettings()
  const enabling = useEnableNotifications()
  const disabling = useAction(() => settings.updateValue({ notificationsEnabled: false }))

  return (
    <SwitchRow
      icon={Bell}
      title={t("notifications.title")}
      description={t("notifications.description")}
      isOn={notificationsEnabled}
      onChange={(isOn) => (isOn ? enabling.run() : disabling.run())}
    />
  )
}
