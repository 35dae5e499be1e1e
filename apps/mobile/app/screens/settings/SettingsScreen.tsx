import { useIsFocused } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import HardDrive from "lucide-react-native/icons/hard-drive"
import KeyRound from "lucide-react-native/icons/key-round"
import Layers from "lucide-react-native/icons/layers"
import Share from "lucide-react-native/icons/share"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import SunMoon from "lucide-react-native/icons/sun-moon"
import Trash2 from "lucide-react-native/icons/trash-2"
import Vibrate from "lucide-react-native/icons/vibrate"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ScrollScreen } from "@/components/layout/ScrollScreen"
import { TabHeader } from "@/components/layout/TabHeader"
import { Row } from "@/components/rows/Row"
import { RowGroup } from "@/components/rows/RowGroup"
import type { RowContentProps } from "@/components/rows/RowLayout"
import { getStoredBytes } from "@/core/storage/fileRecords"
import { useDeviceSettings } from "@/hooks/useSession"
import { useVault, useVaultSettings } from "@/hooks/useVault"
import { formatBytes } from "@/i18n/formatQuantity"
import { useStackNavigation } from "@/navigators/stack"

import { AutoLockRow } from "./AutoLockRow"
import { BiometricRow } from "./BiometricRow"
import { useHasDecoy } from "./decoy/useHasDecoy"
import { findSensitivity } from "./panicShake/sensitivity"
import type { SettingsRouteParams } from "./routeParams"
import { ChatSettingsGroup } from "../chat/ChatSettingsGroup"
import { CrashReportsRow } from "../crashReports/CrashReportsRow"
import { DisguiseRow } from "../disguise/DisguiseRow"

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const { panicShake, shakeThreshold } = useVaultSettings()
  const { appearance } = useDeviceSettings()
  const sensitivityTitle = t(`settings.panicShake.${findSensitivity(shakeThreshold)}.title`)

  return (
    <ScrollScreen hasTabBar header={<TabHeader title={t("common.tabs.settings")} />}>
      <UnlockGroup />
      <RowGroup title={t("settings.groups.hidden")}>
        <DisguiseRow />
        <RouteRow
          route="PanicShake"
          icon={Vibrate}
          title={t("settings.panicShake.title")}
          value={panicShake ? sensitivityTitle : t("common.off")}
        />
      </RowGroup>
      <ChatSettingsGroup />
      <DataGroup />
      <RowGroup title={t("settings.groups.app")}>
        <RouteRow
          route="Appearance"
          icon={SunMoon}
          title={t("settings.appearance.title")}
          value={t(`settings.appearance.${appearance}`)}
        />
        <RouteRow route="Protection" icon={ShieldCheck} title={t("settings.protection.title")} />
        <CrashReportsRow />
      </RowGroup>
      <RowGroup>
        <RouteRow
          isDestructive
          route="EmergencyClear"
          icon={Trash2}
          title={t("settings.emergencyClear.title")}
        />
      </RowGroup>
    </ScrollScreen>
  )
}

function UnlockGroup(): ReactElement {
  const { t } = useTranslation()
  const decoy = useHasDecoy()

  return (
    <RowGroup title={t("settings.groups.unlock")}>
      <RouteRow route="ChangePin" icon={KeyRound} title={t("settings.changePin.title")} />
      <RouteRow
        route="Decoy"
        icon={Layers}
        title={t("settings.decoy.title")}
        value={decoy.isSuccess ? t(decoy.data ? "common.on" : "common.off") : undefined}
      />
      <BiometricRow />
      <AutoLockRow />
    </RowGroup>
  )
}

function DataGroup(): ReactElement {
  const { t } = useTranslation()
  const { database } = useVault()
  const { data: storedSize } = useQuery({
    queryKey: ["items", "storedBytes"],
    queryFn: () => getStoredBytes(database.queries),
    select: formatBytes,
    // Chat media counts too, so the total is read each time the tab is shown, and only then.
    enabled: useIsFocused(),
    staleTime: 0,
  })

  return (
    <RowGroup title={t("settings.groups.data")}>
      <RouteRow route="Backup" icon={CloudUpload} title={t("settings.backup")} />
      <RouteRow route="Export" icon={Share} title={t("settings.export")} />
      <RouteRow
        route="Storage"
        icon={HardDrive}
        title={t("settings.storage.title")}
        value={storedSize}
      />
    </RowGroup>
  )
}

interface RouteRowProps extends RowContentProps {
  route: Exclude<keyof SettingsRouteParams, "EnableBiometrics"> | "Backup" | "Export"
  value?: string
}

function RouteRow({ route, ...props }: RouteRowProps): ReactElement {
  const navigation = useStackNavigation()
  return <Row onPress={() => navigation.navigate(route)} {...props} />
}
