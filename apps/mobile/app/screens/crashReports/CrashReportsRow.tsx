import Bug from "lucide-react-native/icons/bug"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SwitchRow } from "@/components/rows/SwitchRow"
import { useDeviceSettings, useSession } from "@/hooks/useSession"

export function CrashReportsRow(): ReactElement | null {
  const { t } = useTranslation()
  const { deviceSettings, services } = useSession().device
  const { sendCrashReports } = useDeviceSettings()
  if (!services.crashReporter.isConfigured) return null

  return (
    <SwitchRow
      icon={Bug}
      title={t("crashReports.title")}
      description={t("crashReports.description")}
      isOn={sendCrashReports}
      onChange={(isOn) => deviceSettings.updateValue({ sendCrashReports: isOn })}
    />
  )
}
